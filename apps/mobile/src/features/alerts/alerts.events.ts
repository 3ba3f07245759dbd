import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

/** `alert_created` can arrive in bursts, so `useIncomingAlerts` handles it in batches. */
const INVALIDATING_EVENT_TYPES: AppEvent['type'][] = ['alert_updated', 'alerts_read', 'device_removed'];

export function applyAlertEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (INVALIDATING_EVENT_TYPES.includes(event.type)) dispatch(api.util.invalidateTags(['Alerts']));
  };
}
