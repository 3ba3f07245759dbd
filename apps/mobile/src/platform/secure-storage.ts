/** Encrypted key-value storage for values of up to about 2,000 bytes. */
export interface SecureStorage {
  /** Rejects, instead of returning null, if the value exists but cannot be read now. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
