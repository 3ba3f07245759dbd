import type { JoinedCall } from '@family-safety/contract/calls';
import { getErrorCode } from '../../errors/api-error';
import type { AppThunk } from '../../store/store';
import type { CallRequest } from './call.slice';
import { callsApi } from './calls.api';

const { createCall, endCall, fetchNewestCalls } = callsApi.endpoints;

/** Resolves with false if the watch's newest call belongs to another session, for which the server refuses the end. */
function endAbandonedCall(deviceId: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { data: calls } = await dispatch(fetchNewestCalls.initiate(deviceId, { track: false }));
    const callId = calls?.items[0]?.id;
    if (callId === undefined) return false;
    const { error } = await dispatch(endCall.initiate({ callId, reason: 'hung_up' }, { track: false }));
    return error === undefined;
  };
}

/** After a lost request or an app restart, the watch can be busy with this session's own call, which is replaced. */
export function placeCall({ deviceId, kind }: CallRequest): AppThunk<Promise<JoinedCall>> {
  return async (dispatch) => {
    const sendRequest = (): Promise<JoinedCall> =>
      dispatch(createCall.initiate({ deviceId, kind }, { track: false })).unwrap();
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) === 'call_busy' && (await dispatch(endAbandonedCall(deviceId)))) return sendRequest();
      throw error;
    }
  };
}
