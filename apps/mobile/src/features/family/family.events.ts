import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';

/** These queries contain members' names or texts, which change when a member is renamed or deletes the account. */
const MEMBER_CONTENT_TAGS = ['Messages', 'Threads', 'Photos', 'Rewards'] as const;

export function applyFamilyEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'family_updated') dispatch(api.util.invalidateTags(['Family', ...MEMBER_CONTENT_TAGS]));
  };
}
