import { SECOND_MS } from '@family-safety/contract/time';
import type { Event, Exception, makeNodeTransport, StackFrame } from '@sentry/node';
import type { ErrorLogEntry, ErrorReporter, SerializedError } from '../error-reporter';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

type ParseStack = (stack: string) => StackFrame[];

/** Sentry expects a cause before the error that it caused. */
function buildExceptions(
  { type, code, stackFrames = [], cause }: SerializedError,
  parseStack: ParseStack,
): Exception[] {
  const frames = parseStack(stackFrames.map((frame) => `    at ${frame}`).join('\n'));
  return [...(cause ? buildExceptions(cause, parseStack) : []), { type, value: code, stacktrace: { frames } }];
}

/** The allowlist: an event holds only these fields of a log entry. */
function buildEvent(
  { msg, err, reqId, req, userId, taskName, jobName, errorCode }: ErrorLogEntry,
  parseStack: ParseStack,
): Event {
  return {
    level: 'error',
    message: msg,
    exception: err && { values: buildExceptions(err, parseStack) },
    user: userId ? { id: userId } : undefined,
    tags: { requestId: reqId, method: req?.method, route: req?.route, taskName, jobName, errorCode },
  };
}

/** Without a `dsn`, the reporter does nothing. */
export async function createSentryErrorReporter(
  dsn: string | undefined,
  transport?: typeof makeNodeTransport,
): Promise<ErrorReporter> {
  if (dsn === undefined) return { report: () => undefined, close: () => Promise.resolve() };
  // Imported on demand, which saves the SDK's memory on a server that does not use it.
  const sentry = await import('@sentry/node');
  const client = new sentry.NodeClient({
    dsn,
    transport: transport ?? sentry.makeNodeTransport,
    stackParser: sentry.defaultStackParser,
    // Integrations are what attaches requests, queries, breadcrumbs and local variables to an event.
    integrations: [],
    enableRuntimeChannelInjection: false,
    dataCollection: { userInfo: false, hostName: false },
  });

  return {
    report: (entry) => void client.captureEvent(buildEvent(entry, sentry.defaultStackParser)),
    async close() {
      await client.close(CLOSE_TIMEOUT_MS);
    },
  };
}
