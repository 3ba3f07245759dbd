import { AppRequestSchema } from '@family-safety/contract/app-socket';
import type { CallFrame } from '@family-safety/contract/calls';
import { CLOSE_CODES, parseJsonFrame } from '@family-safety/contract/transport';
import { AppError } from '../app-error';
import { relayPhoneFrame } from '../features/calls/call-relay.service';
import type { ServerContext } from '../server-context';
import type { AppConnection } from './app-connections';
import { closeAfterError } from './close-after-error';
import { decodeFrameText, sendJsonFrame } from './json-socket';

/** Bounds the memory of one socket. A phone sends a few dozen candidates at once at most. */
const MAX_PENDING_FRAMES = 200;

/** Answers the requests of an authenticated socket. Its call frames are relayed one at a time, in order. */
export function serveAppRequests(
  { socket, userId, sessionId }: AppConnection,
  { database, clock, logger }: Pick<ServerContext, 'database' | 'clock' | 'logger'>,
): void {
  let framesRelayed = Promise.resolve();
  let pendingFrameCount = 0;

  async function relayFrame(frame: CallFrame): Promise<void> {
    try {
      await relayPhoneFrame(database, { userId, sessionId }, frame, clock.now());
    } catch (error) {
      if (error instanceof AppError)
        sendJsonFrame(socket, { type: 'call_frame_refused', callId: frame.callId, error: error.code });
      else closeAfterError(socket, error, logger);
    }
    pendingFrameCount -= 1;
  }

  socket.on('message', (data) => {
    const request = parseJsonFrame(AppRequestSchema, decodeFrameText(data));
    if (request === null) return;
    if (request.type === 'ping') {
      sendJsonFrame(socket, { type: 'pong' });
    } else if (pendingFrameCount >= MAX_PENDING_FRAMES) {
      socket.close(CLOSE_CODES.reconnect);
    } else {
      pendingFrameCount += 1;
      framesRelayed = framesRelayed.then(() => relayFrame(request));
    }
  });
}
