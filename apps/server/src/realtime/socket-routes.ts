import { addMilliseconds } from '@family-safety/contract/time';
import { AUTHENTICATION_TIMEOUT_MS, CLOSE_CODES, parseJsonFrame } from '@family-safety/contract/transport';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { GenericSchema } from 'valibot';
import type { Clock } from '../clock';
import type { HttpServer } from '../http/http-server';
import type { Scheduler } from '../scheduler/scheduler';
import type { EventListener } from './event-listener';
import { decodeFrameText } from './json-socket';

/**
 * Accepts WebSockets at `path`, and passes each with its first frame to `serveSocket`. Closes a socket instead if that
 * frame is late or does not match `schema`, or if this process is not receiving events.
 */
export type AddSocketRoute = <Frame>(
  path: string,
  schema: GenericSchema<unknown, Frame>,
  serveSocket: (socket: WebSocket, frame: Frame) => void,
) => void;

/** An open socket would otherwise retain its HTTP request and response, about 3 kB. */
function detachResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  if (request.ws) reply.raw.detachSocket(request.socket);
  done();
}

export function createSocketRoutes(
  server: HttpServer,
  clock: Clock,
  scheduler: Scheduler,
  events: EventListener,
): AddSocketRoute {
  const deadlines = new Map<WebSocket, Date>();

  scheduler.addTask('closeUnauthenticatedSockets', (now) => {
    for (const [socket, deadline] of deadlines) {
      if (deadline > now) continue;
      deadlines.delete(socket);
      socket.close(CLOSE_CODES.authenticationTimeout, 'No authenticate frame within 10 s');
    }
  });

  // ws has already closed the socket with the matching code, such as 1009 for an oversized frame.
  function logSocketError(error: Error): void {
    server.log.warn({ err: error }, 'Socket failed');
  }

  return (path, schema, serveSocket) => {
    server.get(path, { websocket: true, schema: { hide: true }, preHandler: detachResponse }, (socket) => {
      // The listener that @fastify/websocket adds retains Fastify's request and reply, about 2 kB.
      socket.removeAllListeners('error').on('error', logSocketError);
      deadlines.set(socket, addMilliseconds(clock.now(), AUTHENTICATION_TIMEOUT_MS));
      socket.once('message', (data) => {
        deadlines.delete(socket);
        const frame = parseJsonFrame(schema, decodeFrameText(data));
        if (frame === null)
          socket.close(CLOSE_CODES.unauthenticated, 'The first frame must be a valid authenticate frame');
        else if (!events.isListening()) socket.close(CLOSE_CODES.reconnect);
        else serveSocket(socket, frame);
      });
    });
  };
}
