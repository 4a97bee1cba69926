import { MINUTE } from '@storm/core/time';
import type { FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { Counter, Histogram } from 'prom-client';
import { z } from 'zod';
import type { Clock } from '../clock.ts';

export const RecentTraffic = z
  .object({
    overLimit: z.number().describe('Refused with 429: an address was past a limit'),
    shed: z.number().describe('Refused with 503: the process was too busy for a costly read'),
    throughUntrustedProxy: z.number().describe('Forwarded by a proxy that TRUST_PROXY does not name'),
  })
  .describe("This process's troubled requests of the last five minutes");
export type RecentTraffic = z.infer<typeof RecentTraffic>;
type Trouble = keyof RecentTraffic;

const RECENT_MINUTES = 5;

const ADVICE: Record<Trouble, string> = {
  overLimit: 'Requests are being refused because their address is past a limit',
  shed: 'Costly reads are being refused so that warnings come first. Add processes if this lasts',
  throughUntrustedProxy:
    'Requests seem to come through a proxy. If it is yours, name it in TRUST_PROXY, or all its users share one limit',
};

const none = (): RecentTraffic => ({ overLimit: 0, shed: 0, throughUntrustedProxy: 0 });

/** The route's pattern. A URL would hold coordinates, and make a series for each. */
export const routeOf = (request: FastifyRequest): string => request.routeOptions.url ?? 'none';

/** Tells the operator of requests that were slow, refused or miscounted. It keeps no address. */
export class Traffic {
  readonly refusals = new Counter({
    name: 'storm_refused_requests_total',
    help: 'Requests refused because an address was past a limit (overLimit) or the process was too busy (shed)',
    labelNames: ['reason', 'route'],
    registers: [],
  });
  readonly latency = new Histogram({
    name: 'storm_request_duration_seconds',
    help: "Time from a request's arrival to the end of its reply",
    labelNames: ['method', 'route'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [],
  });
  readonly #byMinute = new Map<number, RecentTraffic>();
  readonly #loggedAt = new Map<Trouble, number>();
  readonly #log: Logger;
  readonly #clock: Clock;

  constructor(log: Logger, clock: Clock) {
    this.#log = log;
    this.#clock = clock;
  }

  noteRefusal(reason: 'overLimit' | 'shed', request: FastifyRequest): void {
    this.refusals.inc({ reason, route: routeOf(request) });
    this.#note(reason, request);
  }

  /** A request that names another client, and is still counted under the address that it came from. */
  noteIfProxyIsUntrusted(request: FastifyRequest): void {
    const { 'x-forwarded-for': forwardedFor, 'x-real-ip': realIp, forwarded } = request.headers;
    const named = forwardedFor ?? realIp ?? forwarded;
    if (named && request.ip === request.socket.remoteAddress && named !== request.ip)
      this.#note('throughUntrustedProxy', request);
  }

  recent(): RecentTraffic {
    this.#forgetOld();
    const total = none();
    for (const counts of this.#byMinute.values()) {
      for (const trouble of RecentTraffic.keyof().options) total[trouble] += counts[trouble];
    }
    return total;
  }

  #note(trouble: Trouble, request: FastifyRequest): void {
    this.#forgetOld();
    const now = this.#clock.now();
    const minute = Math.floor(now / MINUTE);
    const counts = this.#byMinute.get(minute) ?? none();
    counts[trouble]++;
    this.#byMinute.set(minute, counts);

    if (now - (this.#loggedAt.get(trouble) ?? -Infinity) < RECENT_MINUTES * MINUTE) return;
    this.#loggedAt.set(trouble, now);
    this.#log.warn({ route: request.routeOptions.url, count: this.recent()[trouble] }, ADVICE[trouble]);
  }

  #forgetOld(): void {
    const oldest = this.#clock.now() / MINUTE - RECENT_MINUTES - 1;
    for (const minute of this.#byMinute.keys()) if (minute < oldest) this.#byMinute.delete(minute);
  }
}
