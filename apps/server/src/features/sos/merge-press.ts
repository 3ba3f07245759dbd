import type { SosAlert } from '@family-safety/contract/sos';

type SosPayload = SosAlert['payload'];

function getLocationTimeMs({ location }: SosPayload): number {
  return location ? Date.parse(location.recordedAt) : -Infinity;
}

/**
 * Returns the payload of the `unresolved` SOS after another `press`, which nobody has opened. A press can arrive
 * late or without a position, so the newer time and the newer location are kept.
 */
export function mergePress(unresolved: SosPayload, press: SosPayload): SosPayload {
  const { pressedAt } = Date.parse(press.pressedAt) >= Date.parse(unresolved.pressedAt) ? press : unresolved;
  const { location, isAccuracyAssumed } =
    getLocationTimeMs(press) >= getLocationTimeMs(unresolved) ? press : unresolved;
  return { ...unresolved, pressedAt, pressCount: unresolved.pressCount + 1, location, isAccuracyAssumed, openedBy: [] };
}
