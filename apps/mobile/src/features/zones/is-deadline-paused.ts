/** The deadline applies again on the date `pausedUntil`. `today` is in the watch's time zone. */
export function isDeadlinePaused(pausedUntil: string | null, today: string): pausedUntil is string {
  return pausedUntil !== null && pausedUntil > today;
}
