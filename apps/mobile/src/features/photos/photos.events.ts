import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyPhotoEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'photos_updated') dispatch(api.util.invalidateTags([{ type: 'Photos', id: event.deviceId }]));
  };
}
