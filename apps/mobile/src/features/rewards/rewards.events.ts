import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyRewardEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'rewards_updated') dispatch(api.util.invalidateTags([{ type: 'Rewards', id: event.deviceId }]));
  };
}
