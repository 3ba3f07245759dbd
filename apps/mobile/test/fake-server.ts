import type { AppEvent } from '@family-safety/contract/app-socket';
import { ERROR_STATUSES, type ErrorCode } from '@family-safety/contract/errors';
import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { act } from '@testing-library/react-native';
import { advanceTime } from './advance-time';

export interface RecordedRequest {
  /** "METHOD /path" */
  route: string;
  url: URL;
  headers: Headers;
  /** Parsed JSON, the bytes of an upload, or undefined. */
  body: unknown;
  signal: AbortSignal;
}

/** A JSON body, null for 204, or a function that returns either of these or a `Response`. */
export type FakeResponse = object | null | ((request: RecordedRequest) => unknown);

export function respondWithError(code: ErrorCode) {
  return () => Response.json({ error: { code, message: code } }, { status: ERROR_STATUSES[code] });
}

/** Keeps a request pending, for a loading or busy state. */
export function withholdResponse() {
  return new Promise(() => undefined);
}

/** Keeps the requests to `route` pending, and returns a function that answers the oldest of them. */
export function deferResponse(server: FakeServer, route: string) {
  const resolvers: ((body: object) => void)[] = [];
  server.setResponse(route, () => new Promise((resolve) => resolvers.push(resolve)));
  return async (body: object) => {
    resolvers.shift()?.(body);
    await advanceTime();
  };
}

/** Keeps a request pending until the app aborts it, as its timeout does. */
export function stallUntilAborted({ signal }: { signal: AbortSignal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

async function readBody(request: Request) {
  if (request.headers.get('Content-Type') === 'application/json') return request.json();
  const bytes = new Uint8Array(await request.arrayBuffer());
  return bytes.length === 0 ? undefined : bytes;
}

/** Stands in for the HTTP API and the socket. It answers with what the test has set, and has no logic of its own. */
export class FakeServer {
  readonly requests: RecordedRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  isReachable = true;
  /** While set, a request stalls without reaching the server, and a socket receives no answer. */
  isDroppingPackets = false;

  /** A key is "METHOD /path", in which "*" stands for one path segment. An exact key wins. */
  constructor(private readonly responses: Record<string, FakeResponse>) {}

  setResponse(route: string, response: FakeResponse) {
    this.responses[route] = response;
  }

  getRequests(route: string) {
    return this.requests.filter((request) => isRouteMatch(route, request.route));
  }

  /** Sends `event` on the newest socket. */
  async emitEvent(event: AppEvent) {
    act(() => this.sockets.at(-1)?.emitFrame(event));
    await advanceTime();
  }

  fetch = async (input: RequestInfo, init?: RequestInit) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const request = new Request(input, init);
    if (this.isDroppingPackets) await stallUntilAborted(request);
    const url = new URL(request.url);
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      url,
      headers: request.headers,
      body: await readBody(request),
      signal: request.signal,
    };
    this.requests.push(recordedRequest);

    const response = this.findResponse(recordedRequest.route);
    const result = typeof response === 'function' ? await response(recordedRequest) : response;
    if (result instanceof Response) return result;
    return result === null ? new Response(null, { status: 204 }) : Response.json(result);
  };

  openSocket = () => {
    const socket = new FakeSocket();
    socket.onSend = ({ type }) => {
      if (!this.isReachable || this.isDroppingPackets) return;
      if (type === 'authenticate') socket.emitFrame({ type: 'authenticated' });
      if (type === 'ping') socket.emitFrame({ type: 'pong' });
    };
    this.sockets.push(socket);
    void Promise.resolve().then(() => (this.isReachable ? socket.emitOpen() : socket.emitClose(1006)));
    return socket;
  };

  private findResponse(route: string) {
    const key =
      route in this.responses ? route : Object.keys(this.responses).find((pattern) => isRouteMatch(pattern, route));
    return key === undefined ? respondWithError('not_found') : this.responses[key];
  }
}

function isRouteMatch(pattern: string, route: string) {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}
