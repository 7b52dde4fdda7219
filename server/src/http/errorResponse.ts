import type { ErrorCode, ErrorResponse } from '@pacenote/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { ApiError } from '../apiError';
import { type LogWriter, redactError } from '../log';

export const MAX_BODY_BYTES = 1024;
const OVERLOAD_RETRY_AFTER_S = 2;

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  no_road_near_origin: 422,
  no_road_near_destination: 422,
  no_route: 422,
  rate_limited: 429,
  internal_error: 500,
  overloaded: 503,
};

type HttpError = Error & { statusCode?: number };
type ErrorHandler = (error: HttpError, request: FastifyRequest, reply: FastifyReply) => void;

function convertToApiError(error: HttpError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const messages = new Set(error.issues.map(({ message }) => message));
    return new ApiError('invalid_request', [...messages].join('; '));
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode === 415) {
    const received = request.headers['content-type'] ?? 'nothing';
    const message = `Content-Type must be application/json, received ${received}`;
    return new ApiError('invalid_request', message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'internal server error');
}

/** Responds to every error with `{ code, message }`, and logs only `internal_error`. */
export function createErrorHandler(writeLog: LogWriter): ErrorHandler {
  return (error, request, reply) => {
    const { code, message } = convertToApiError(error, request);
    if (code === 'internal_error') {
      writeLog('internal_error', { route: request.routeOptions.url, error: redactError(error) });
    }
    if (code === 'overloaded') reply.header('retry-after', OVERLOAD_RETRY_AFTER_S);
    reply.code(STATUS_CODES[code]).send({ code, message } satisfies ErrorResponse);
  };
}
