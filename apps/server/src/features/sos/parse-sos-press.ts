import type { WatchPosition } from '@family-safety/contract/watch-frame';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';

/** A location point needs an accuracy and a source, which an SOS may omit. */
const ASSUMED_ACCURACY_M = 100;
const ASSUMED_SOURCE = 'gps';

export interface SosPress {
  uplinkId: string | undefined;
  pressedAt: Date;
  /** Null unless the uplink has a position that is valid as a location report. */
  position: WatchPosition | null;
  isAccuracyAssumed: boolean;
}

/** Returns `now` if `t` is missing, in the future or older than the retention period. */
function parsePressTime(t: string | undefined, now: Date): Date {
  const watchTime = new Date(t ?? now);
  return watchTime <= now && watchTime >= calculateRetentionCutoff(now) ? watchTime : now;
}

/** Never throws, because an SOS is never refused. */
export function parseSosPress({ id, t, lat, lng, acc, src }: UplinkOfType<'sos'>, now: Date): SosPress {
  const pressedAt = parsePressTime(t, now);
  const hasPosition = lat !== undefined && lng !== undefined && !(lat === 0 && lng === 0);
  return {
    uplinkId: id,
    pressedAt,
    position: hasPosition
      ? { t: pressedAt.toISOString(), lat, lng, acc: acc ?? ASSUMED_ACCURACY_M, src: src ?? ASSUMED_SOURCE }
      : null,
    isAccuracyAssumed: hasPosition && (acc === undefined || src === undefined),
  };
}
