import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyAlertEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'alert_created' || event.type === 'alerts_read') dispatch(api.util.invalidateTags(['Alerts']));
  };
}
