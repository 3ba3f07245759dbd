const FATAL_FAULTS = [
  'encrypted_firmware',
  'frame_too_long',
  'unknown_id',
  'changed_id',
  'idle_timeout',
  'write_buffer_full',
  'too_many_unidentified',
] as const;

/** Something wrong with a peer. It is logged as `errorCode`, and docs/watches.md explains each value. */
export type Fault =
  (typeof FATAL_FAULTS)[number] | 'garbage' | 'wrong_length' | 'truncated_frame' | 'unreadable_report';

/** A fatal fault closes its connection. */
export function isFatalFault(fault: Fault): boolean {
  return FATAL_FAULTS.some((fatalFault) => fatalFault === fault);
}
