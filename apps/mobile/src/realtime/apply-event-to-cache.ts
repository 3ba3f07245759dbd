import type { AppEvent } from '@family-safety/contract/app-socket';
import { applyAlertEvent } from '../features/alerts/alerts.events';
import { applyCommandEvent } from '../features/commands/commands.events';
import { applyDeviceEvent } from '../features/devices/devices.events';
import { applyFamilyEvent } from '../features/family/family.events';
import { applyZoneEvent } from '../features/zones/zones.events';
import type { AppThunk } from '../store/store';

const EVENT_HANDLERS = [applyFamilyEvent, applyDeviceEvent, applyZoneEvent, applyCommandEvent, applyAlertEvent];

/** Lets each feature update or invalidate its part of the RTK Query cache. */
export function applyEventToCache(event: AppEvent): AppThunk {
  return (dispatch) => {
    for (const applyEvent of EVENT_HANDLERS) dispatch(applyEvent(event));
  };
}
