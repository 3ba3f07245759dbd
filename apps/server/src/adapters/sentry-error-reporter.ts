import { SECOND_MS } from '@family-safety/contract/time';
import { defaultStackParser, makeNodeTransport, NodeClient, type Event, type Exception } from '@sentry/node';
import type { ErrorLogEntry, ErrorReporter, SerializedError } from '../error-reporter';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

/** Sentry expects a cause before the error that it caused. */
function buildExceptions({ type, code, stackFrames = [], cause }: SerializedError): Exception[] {
  const frames = defaultStackParser(stackFrames.map((frame) => `    at ${frame}`).join('\n'));
  return [...(cause ? buildExceptions(cause) : []), { type, value: code, stacktrace: { frames } }];
}

/** The allowlist: an event holds only these fields of a log entry. */
function buildEvent({ msg, err, reqId, req, userId, taskName, jobName, errorCode }: ErrorLogEntry): Event {
  return {
    level: 'error',
    message: msg,
    exception: err && { values: buildExceptions(err) },
    user: userId ? { id: userId } : undefined,
    tags: { requestId: reqId, method: req?.method, route: req?.route, taskName, jobName, errorCode },
  };
}

/** Without a `dsn`, the SDK sends nothing. */
export function createSentryErrorReporter(dsn: string | undefined, transport = makeNodeTransport): ErrorReporter {
  const client = new NodeClient({
    dsn,
    transport,
    stackParser: defaultStackParser,
    // Integrations are what attaches requests, queries, breadcrumbs and local variables to an event.
    integrations: [],
    enableRuntimeChannelInjection: false,
    dataCollection: { userInfo: false, hostName: false },
  });

  return {
    report: (entry) => void client.captureEvent(buildEvent(entry)),
    async close() {
      await client.close(CLOSE_TIMEOUT_MS);
    },
  };
}
