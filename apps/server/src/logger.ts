import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Logger = FastifyBaseLogger;

interface SerializedError {
  type: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Omits `message`: errors from PostgreSQL, SMTP and validation quote values such as coordinates and addresses. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, and neither headers nor the client's address. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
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
    destination,
  );
}
