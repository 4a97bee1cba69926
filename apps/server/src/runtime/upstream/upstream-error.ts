import { SECOND } from '@storm/core/time';

/** `Retry-After` is seconds or a date. A date is read against the service's own clock. */
export function retryAfterOf(headers: Headers): number | undefined {
  const given = headers.get('retry-after') ?? '';
  const now = Date.parse(headers.get('date') ?? '') || Date.now();
  const ms = Number.isNaN(Number(given)) ? Date.parse(given) - now : Number(given) * SECOND;
  return ms > 0 ? ms : undefined;
}

/** Its message names only the host: paths and queries can hold coordinates, tokens and keys. */
export class UpstreamError extends Error {
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(
    url: string,
    problem: string,
    reply?: { status: number; headers?: Headers; retryAfterMs?: number },
  ) {
    super(`${new URL(url).host} ${problem}`);
    this.status = reply?.status;
    this.retryAfterMs = reply?.headers ? retryAfterOf(reply.headers) : reply?.retryAfterMs;
  }
}

export const isRateLimit = (error: unknown): error is UpstreamError =>
  error instanceof UpstreamError && error.status === 429;
