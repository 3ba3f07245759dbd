import type { Message } from '@family-safety/contract/chat';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import type { AppThunk } from '../../store/store';
import { cacheMessage, chatApi } from './chat.api';
import type { OutboxEntry } from './chat.tables';
import { deleteEntry, updateEntry } from './outbox';
import { selectNextEntry } from './outbox.slice';

const MAX_ATTEMPT_COUNT = 3;

/** Any other error would recur, so it fails the entry at once. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['internal_error', 'rate_limited', 'unexpected_response'];

function sendEntry({ id, deviceId, content }: OutboxEntry): AppThunk<Promise<Message>> {
  const { sendTextMessage, sendVoiceMessage } = chatApi.endpoints;
  return async (dispatch, _getState, { voiceAudio }) => {
    if (content.kind === 'text') {
      return dispatch(sendTextMessage.initiate({ id, deviceId, ...content }, { track: false })).unwrap();
    }
    const input = { id, deviceId, waveform: content.clip.waveform, upload: await voiceAudio.readClip(content.clip.id) };
    return dispatch(sendVoiceMessage.initiate(input, { track: false })).unwrap();
  };
}

function recordFailedAttempt(entry: OutboxEntry, errorCode: ApiErrorCode): AppThunk {
  const failedAttemptCount = entry.failedAttemptCount + 1;
  const canRetry = failedAttemptCount < MAX_ATTEMPT_COUNT && TRANSIENT_ERROR_CODES.includes(errorCode);
  return updateEntry(entry.id, { failedAttemptCount, errorCode: canRetry ? null : errorCode });
}

/** Makes one attempt. Resolves with false if it did not reach the server; such an attempt is not counted. */
export function deliverNextEntry(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const entry = selectNextEntry(getState());
    if (!entry) return true;
    try {
      dispatch(cacheMessage(await dispatch(sendEntry(entry))));
      dispatch(deleteEntry(entry.id));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unreachable') return false;
      dispatch(recordFailedAttempt(entry, errorCode));
    }
    return true;
  };
}
