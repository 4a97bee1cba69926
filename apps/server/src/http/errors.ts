import type { ApiError } from '@storm/core/server-info';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

/** Throw it from a route to answer `{ code, message }`. The message says what to change. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

const CODES: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'too_many_requests',
};

function explain(error: FastifyError, status: number): ApiError {
  if (error instanceof HttpError) return { code: error.code, message: error.message };
  if (status >= 500) return { code: 'internal_error', message: 'The server failed. Try again in a moment.' };
  const [issue] = error.validation ?? [];
  if (!issue) return { code: CODES[status] ?? 'bad_request', message: error.message };
  const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
  return { code: 'invalid_request', message: `${field}: ${issue.message}` };
}

export function errorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const status = error.statusCode && error.statusCode >= 400 ? error.statusCode : 500;
    // The route's pattern, never the address: that can hold coordinates.
    if (status >= 500) log.error({ route: request.routeOptions.url, err: error }, 'A request failed');
    void reply.code(status).header('cache-control', 'no-store').send(explain(error, status));
  };
}
