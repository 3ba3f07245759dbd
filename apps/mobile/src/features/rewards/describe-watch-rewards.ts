import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { DeviceSummary } from '../devices/device-summary';

/** What the watch does with the points that were just sent. */
export function describeRewardDelivery(device: DeviceSummary): string {
  if (getCapabilities(device).hasRewardScreen) {
    return device.online
      ? 'The watch is celebrating too.'
      : 'The watch is offline. It will celebrate as soon as it is back online.';
  }
  return device.online
    ? 'The new total is on its way to the watch.'
    : 'The watch is offline. It will get the new total when it is back online.';
}

export function describeGoalVisibility(device: DeviceSummary): string {
  return getCapabilities(device).hasRewardScreen
    ? `${device.childName} sees the goal on the watch, and how many points are still to go.`
    : `This watch can't show a goal, so choose it together with ${device.childName}.`;
}
