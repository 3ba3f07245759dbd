import type { AppEvent } from '@family-safety/contract/app-socket';
import type { AppThunk } from '../../store/store';
import { callsApi } from './calls.api';

export function applyCallEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    const isIncomingCallUpdate = event.type === 'call_updated' && event.call.direction === 'from_watch';
    if (isIncomingCallUpdate || event.type === 'call_declined') dispatch(callsApi.util.invalidateTags(['Calls']));
  };
}
