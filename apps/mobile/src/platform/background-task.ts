/** A task that the system runs periodically while the phone has a network and the app is not in the foreground. */
export interface BackgroundTask {
  /** The schedule survives a restart of the app or the phone. Has no effect if the task is scheduled. */
  schedule(): Promise<void>;
  /** Has no effect if the task is not scheduled. */
  cancel(): Promise<void>;
}
