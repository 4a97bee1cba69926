import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ApiError } from '@storm/core/server-info';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { StoreUnavailable } from '../store/unavailable.ts';
import type { Traffic } from './traffic.ts';

/** Throw it from a route to answer `{ code, message }`. The message says what to change. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    { retryAfterSeconds }: { retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** For a costly read that there is no room for. It is never an answer: the app asks again. */
export const BUSY = new HttpError(503, 'busy', 'The server is busy. Try again in a few seconds.', {
  retryAfterSeconds: 5,
});

const NO_DATABASE = new HttpError(
  503,
  'database_unavailable',
  'The database is unavailable. Try again in a moment.',
  {
    retryAfterSeconds: 10,
  },
);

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

const UNREADABLE: Record<string, [status: number, ApiError]> = {
  HPE_HEADER_OVERFLOW: [
    431,
    { code: 'too_large', message: 'The address and headers may have 16 kB together.' },
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    { code: 'timeout', message: 'The request did not arrive within a minute.' },
  ],
};

/** Answers a request that Node could not read, and that so has no route or reply object. */
export function refuseUnreadable({ code = '' }: NodeJS.ErrnoException, socket: Socket): void {
  const [status, error] = UNREADABLE[code] ?? [
    400,
    { code: 'bad_request', message: 'This is not valid HTTP.' },
  ];
  const body = JSON.stringify(error);
  const headers = `content-type: application/json\r\ncontent-length: ${body.length}\r\nconnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

export function errorHandler(
  log: Logger,
  traffic: Traffic,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (thrown, request, reply) => {
    const error = thrown instanceof StoreUnavailable ? NO_DATABASE : thrown;
    const status = error.statusCode && error.statusCode >= 400 ? error.statusCode : 500;
    if (status === 429) traffic.noteRefusal('overLimit', request);
    else if (error === BUSY) traffic.noteRefusal('shed', request);
    // The route's pattern, never the address: that can hold coordinates. The store logs its own outage, once.
    else if (status >= 500 && error !== NO_DATABASE)
      log.error({ route: request.routeOptions.url, err: error }, 'A request failed');
    if (error instanceof HttpError && error.retryAfterSeconds) {
      reply.headers({
        'retry-after': error.retryAfterSeconds,
        'access-control-expose-headers': 'retry-after',
      });
    }
    void reply.code(status).header('cache-control', 'no-store').send(explain(error, status));
  };
}
