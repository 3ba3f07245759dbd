import { addMilliseconds } from '@family-safety/contract/time';
import { AUTHENTICATION_TIMEOUT_MS, CLOSE_CODES, parseJsonFrame } from '@family-safety/contract/transport';
import type { GenericSchema } from 'valibot';
import type { WebSocket } from '@fastify/websocket';
import type { Clock } from '../clock';
import type { Scheduler } from '../scheduler/scheduler';
import type { EventListener } from './event-listener';
import { decodeFrameText } from './json-socket';

/**
 * Passes the first frame of `socket` to `onAuthenticate`. Closes the socket instead if that frame is late or does not
 * match `schema`, or if this process is not receiving events.
 */
export type AdmitSocket = <Frame>(
  socket: WebSocket,
  schema: GenericSchema<unknown, Frame>,
  onAuthenticate: (frame: Frame) => void,
) => void;

export function createSocketAdmission(clock: Clock, scheduler: Scheduler, events: EventListener): AdmitSocket {
  const deadlines = new Map<WebSocket, Date>();

  scheduler.addTask('closeUnauthenticatedSockets', (now) => {
    for (const [socket, deadline] of deadlines) {
      if (deadline <= now) socket.close(CLOSE_CODES.authenticationTimeout, 'No authenticate frame within 10 s');
    }
  });

  return (socket, schema, onAuthenticate) => {
    deadlines.set(socket, addMilliseconds(clock.now(), AUTHENTICATION_TIMEOUT_MS));
    socket.once('close', () => deadlines.delete(socket));
    socket.once('message', (data) => {
      deadlines.delete(socket);
      const frame = parseJsonFrame(schema, decodeFrameText(data));
      if (frame === null)
        socket.close(CLOSE_CODES.unauthenticated, 'The first frame must be a valid authenticate frame');
      else if (!events.isListening()) socket.close(CLOSE_CODES.reconnect);
      else onAuthenticate(frame);
    });
  };
}
