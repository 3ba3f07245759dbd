import type { Message } from '@family-safety/contract/chat';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import type { AppThunk } from '../../store/store';
import { UPLOAD_TIMEOUT_MS } from '../media/build-upload-request';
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

/** A timeout and a failed connection share the code `unreachable`, so the duration distinguishes them. */
function isUploadTimeout({ content }: OutboxEntry, durationMs: number): boolean {
  return content.kind === 'voice' && durationMs >= UPLOAD_TIMEOUT_MS;
}

/**
 * Makes one attempt. Resolves with false if the server was unreachable; such an attempt is counted only if it was an
 * upload that timed out.
 */
export function deliverEntry(entryId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), entryId);
    if (!entry) return true;
    const startedAtMs = Date.now();
    try {
      dispatch(cacheMessage(await dispatch(sendEntry(entry, signal))));
      dispatch(deleteEntry(entry.id));
      return true;
    } catch (error) {
      if (signal.aborted) return true;
      const errorCode = getErrorCode(error);
      const hasReachedServer = errorCode !== 'unreachable';
      if (hasReachedServer || isUploadTimeout(entry, Date.now() - startedAtMs)) {
        dispatch(recordFailedAttempt(entry, errorCode));
      }
      return hasReachedServer;
    }
  };
}
