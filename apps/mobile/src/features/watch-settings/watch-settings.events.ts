import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applySettingsEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type !== 'settings_updated') return;
    dispatch(api.util.invalidateTags([{ type: 'WatchSettings', id: event.deviceId }]));
  };
}
