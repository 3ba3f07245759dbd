/** The sound and vibration of an SOS while the app is in the foreground. */
export interface Siren {
  /** Repeats until the returned function is called. It takes over the audio session, so never start it in a call. */
  start: () => () => void;
}
