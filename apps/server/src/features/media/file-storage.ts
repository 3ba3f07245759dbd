import type { Readable } from 'node:stream';

/** Byte offsets; `end` is inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Every `key` is a UUID that the server generated. */
export interface FileStorage {
  write(key: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if no file has `key`. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Resolves also if no file has `key`. */
  delete(key: string): Promise<void>;
}
