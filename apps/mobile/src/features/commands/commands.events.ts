import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyCommandEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'command_updated')
      dispatch(api.util.invalidateTags([{ type: 'Commands', id: event.command.deviceId }]));
  };
}
