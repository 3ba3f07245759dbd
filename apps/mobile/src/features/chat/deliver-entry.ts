import type { Message } from '@family-safety/contract/chat';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import type { AppThunk } from '../../store/store';
import { cacheMessage, chatApi } from './chat.api';
import type { OutboxEntry } from './chat.tables';
import { deleteEntry, updateEntry } from './outbox';
import { selectEntry } from './outbox.slice';

const MAX_ATTEMPT_COUNT = 3;

/** Any other error would recur, so it fails the entry at once. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['internal_error', 'rate_limited', 'unexpected_response', 'unreachable'];

interface SendRequest {
  abort(): void;
  unwrap(): Promise<Message>;
}

function awaitResponse(request: SendRequest, signal: AbortSignal): Promise<Message> {
  if (signal.aborted) request.abort();
  else signal.addEventListener('abort', () => request.abort());
  return request.unwrap();
}

function sendEntry({ id, deviceId, content }: OutboxEntry, signal: AbortSignal): AppThunk<Promise<Message>> {
  const { sendTextMessage, sendVoiceMessage } = chatApi.endpoints;
  return async (dispatch, _getState, { voiceAudio }) => {
    if (content.kind === 'text') {
      return awaitResponse(dispatch(sendTextMessage.initiate({ id, deviceId, ...content }, { track: false })), signal);
    }
    const input = { id, deviceId, waveform: content.clip.waveform, upload: await voiceAudio.readClip(content.clip.id) };
    return awaitResponse(dispatch(sendVoiceMessage.initiate(input, { track: false })), signal);
  };
}

function recordFailedAttempt(entry: OutboxEntry, errorCode: ApiErrorCode): AppThunk {
  const failedAttemptCount = entry.failedAttemptCount + 1;
  const canRetry = failedAttemptCount < MAX_ATTEMPT_COUNT && TRANSIENT_ERROR_CODES.includes(errorCode);
  return updateEntry(entry.id, { failedAttemptCount, errorCode: canRetry ? null : errorCode });
}

/**
 * Makes one attempt. Resolves with false if the request did not reach the server. Such an attempt is counted only for a
 * clip, and only if `probeReachability` finds that the server was reachable throughout it.
 */
export function deliverEntry(
  entryId: string,
  signal: AbortSignal,
  probeReachability: () => Promise<boolean>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), entryId);
    if (!entry) return true;
    try {
      dispatch(cacheMessage(await dispatch(sendEntry(entry, signal))));
      dispatch(deleteEntry(entry.id));
      return true;
    } catch (error) {
      if (signal.aborted) return true;
      const errorCode = getErrorCode(error);
      const hasReachedServer = errorCode !== 'unreachable';
      if (hasReachedServer || (entry.content.kind === 'voice' && (await probeReachability()))) {
        dispatch(recordFailedAttempt(entry, errorCode));
      }
      return hasReachedServer;
    }
  };
}
