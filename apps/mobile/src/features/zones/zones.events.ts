import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyZoneEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'zones_updated') dispatch(api.util.invalidateTags([{ type: 'Zones', id: event.deviceId }]));
  };
}
