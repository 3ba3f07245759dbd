import type { AppEvent } from '@family-safety/contract/app-socket';
import { applyAlertEvent } from '../features/alerts/alerts.events';
import { applyCallEvent } from '../features/calls/calls.events';
import { applyChatEvent } from '../features/chat/chat.events';
import { applyCommandEvent } from '../features/commands/commands.events';
import { applyDeviceEvent } from '../features/devices/devices.events';
import { applyFamilyEvent } from '../features/family/family.events';
import { applyHealthEvent } from '../features/health/health.events';
import { applyPhotoEvent } from '../features/photos/photos.events';
import { applyRewardEvent } from '../features/rewards/rewards.events';
import { applySosEvent } from '../features/sos/sos.events';
import { applySettingsEvent } from '../features/watch-settings/watch-settings.events';
import { applyZoneEvent } from '../features/zones/zones.events';
import type { AppThunk } from '../store/store';

const EVENT_HANDLERS = [
  applyFamilyEvent,
  applyDeviceEvent,
  applyZoneEvent,
  applyCommandEvent,
  applyAlertEvent,
  applySosEvent,
  applyChatEvent,
  applyCallEvent,
  applySettingsEvent,
  applyPhotoEvent,
  applyHealthEvent,
  applyRewardEvent,
];

/** Lets each feature update or invalidate its part of the RTK Query cache. */
export function applyEventToCache(event: AppEvent): AppThunk {
  return (dispatch) => {
    for (const applyEvent of EVENT_HANDLERS) dispatch(applyEvent(event));
  };
}
