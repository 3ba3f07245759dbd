import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyHealthEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'health_updated') dispatch(api.util.invalidateTags([{ type: 'Health', id: event.deviceId }]));
  };
}
