export interface SerializedError {
  type: string;
  code?: string;
  /** Innermost call first, as V8 formats them after "at". */
  stackFrames?: string[];
  cause?: SerializedError;
}

/** A log entry of level `error` or `fatal`, after the logger's filter. */
export interface ErrorLogEntry {
  msg: string;
  err?: SerializedError;
  reqId?: string;
  req?: { method: string; route?: string };
  userId?: string;
  taskName?: string;
  jobName?: string;
  errorCode?: string;
}

/** Only the logger calls `report`. To report an error, log it. */
export interface ErrorReporter {
  report(entry: ErrorLogEntry): void;
  /** Sends the pending reports. Resolves within a few seconds, also if they cannot be sent. */
  close(): Promise<void>;
}
