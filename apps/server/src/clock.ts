/** Stops a repetition, and resolves when its current run has finished. */
export type StopRepeating = () => Promise<void>;

export interface Clock {
  now(): Date;
  /** Runs `task` repeatedly, with `intervalMs` between the end of one run and the start of the next. */
  repeat(intervalMs: number, task: () => Promise<void>): StopRepeating;
}
