import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

/** `alert_created` can arrive in bursts, so `useIncomingAlerts` handles it in batches. */
export function applyAlertEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'alerts_read' || event.type === 'device_removed') dispatch(api.util.invalidateTags(['Alerts']));
  };
}
