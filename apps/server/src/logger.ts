import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { multistream, pino, type DestinationStream } from 'pino';
import type { ErrorLogEntry, ErrorReporter, SerializedError } from './error-reporter';

export type Logger = FastifyBaseLogger;

/** The value of any other field is logged as "[omitted]". Add a field only if it can never hold personal data. */
const ALLOWED_FIELDS = new Set([
  'err',
  'req',
  'res',
  'responseTime',
  'userId',
  'taskName',
  'jobName',
  'kind',
  'errorCode',
  'attemptCount',
]);

function filterFields(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, ALLOWED_FIELDS.has(name) ? value : '[omitted]']),
  );
}

/** Omits `message`: errors from PostgreSQL, SMTP and validation quote values such as coordinates and addresses. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, and neither headers nor the client's address. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

function addErrorReporting(destination: DestinationStream, errorReporter: ErrorReporter): DestinationStream {
  return multistream([
    { level: 'trace', stream: destination },
    { level: 'error', stream: { write: (line) => errorReporter.report(JSON.parse(line) as ErrorLogEntry) } },
  ]);
}

export function createLogger(
  level: string,
  destination: DestinationStream = process.stdout,
  errorReporter?: ErrorReporter,
): Logger {
  return pino(
    {
      level,
      formatters: { log: filterFields },
      serializers: { err: serializeError, req: serializeRequest },
      hooks: {
        // Pino and Fastify use `err.message` as the log message when the caller gives no other.
        logMethod([details, message], writeLog) {
          const error = details instanceof Error ? details : (details as { err?: unknown }).err;
          const isErrorMessage = error instanceof Error && (message === undefined || message === error.message);
          writeLog.call(this, details, isErrorMessage ? 'Unexpected error' : message);
        },
      },
    },
    errorReporter ? addErrorReporting(destination, errorReporter) : destination,
  );
}
