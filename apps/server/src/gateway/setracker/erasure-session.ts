import { addMilliseconds } from '@family-safety/contract/time';
import { completeErasure } from '../../features/watch-settings/pending-erasures';
import { ECHO_TIMEOUT_MS } from './command-queue';
import { decodeMessage } from './decode-message';
import { encodeReply } from './encode-reply';
import { encodeErasureCommands } from './encode-settings';
import { buildCommandHeader, encodeFrame, type FrameHeader } from './frame';
import type { SetrackerDependencies } from './setracker-dependencies';
import type { SessionSocket, WatchSession } from './watch-session';

/**
 * Erases the settings on a watch whose binding has ended, and closes the socket. It stores nothing that the watch sends.
 * Without an echo of the last command, the erasure stays pending for the next connection.
 */
export function openErasureSession(
  { database, clock, limitWrites }: SetrackerDependencies,
  socket: SessionSocket,
  shortId: string,
  firstHeader: FrameHeader,
): WatchSession {
  const deadline = addMilliseconds(clock.now(), ECHO_TIMEOUT_MS);
  for (const content of encodeErasureCommands()) socket.write(encodeFrame(buildCommandHeader(firstHeader), content));

  return {
    wireIds: [firstHeader.wireId, shortId],

    async handleFrame(frame) {
      const message = decodeMessage(frame);
      const reply = encodeReply(message, { isHandled: false, isBound: false });
      if (reply !== null) socket.write(encodeFrame(frame, reply));
      if (message.kind === 'echo' && message.keyword.startsWith('SOS')) {
        await limitWrites(completeErasure, database, shortId).catch((error: unknown) => socket.log.recordError(error));
        socket.close();
      }
    },

    runTimers(now) {
      if (deadline <= now) socket.close();
    },
  };
}
