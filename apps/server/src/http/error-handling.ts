import { ERROR_STATUSES, type ErrorResponse } from '@family-safety/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../app-error';
import type { HttpServer } from './http-server';

function convertError(error: FastifyError, request: FastifyRequest): AppError {
  if (error instanceof AppError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new AppError(
      'payload_too_large',
      `Body too large: expected at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode === 429) return new AppError('rate_limited', error.message);
  if (statusCode < 500) return new AppError('invalid_input', error.message);
  return new AppError('internal_error', `Internal error: requestId=${request.id}`);
}

/** Sets the status for `error`, logs a server-side failure, and returns the error as the caller may see it. */
export function applyErrorStatus(error: unknown, reply: FastifyReply): AppError {
  const { request } = reply;
  const appError = convertError(error as FastifyError, request);
  const status = ERROR_STATUSES[appError.code];
  if (status >= 500) request.log.error({ err: error, req: request, userId: request.userId }, 'Request failed');
  reply.code(status);
  return appError;
}

export function sendErrorResponse(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = applyErrorStatus(error, reply);
  reply.type('application/json').send({ error: { code, message } } satisfies ErrorResponse);
}

export function registerErrorHandling(server: HttpServer): void {
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler((request) => {
    throw new AppError('not_found', `Route not found: method=${request.method}, url=${request.url}`);
  });
}
