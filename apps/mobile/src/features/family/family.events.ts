import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

export function applyFamilyEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'family_updated') dispatch(api.util.invalidateTags(['Family']));
  };
}
