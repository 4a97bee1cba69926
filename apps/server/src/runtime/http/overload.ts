import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import underPressure from '@fastify/under-pressure';
import { SECOND } from '@storm/core/time';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import pLimit from 'p-limit';
import type { Clock } from '../clock.ts';
import type { Api } from './api.ts';
import { BUSY } from './errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The reply is worked out for whoever asks. It waits behind all other work, and may be refused with a 503. */
    isCostly?: boolean | ((request: FastifyRequest) => boolean);
  }
}

/** This many may always wait, however busy the process is. */
const ORDINARY_BURST = 500;
const MOST_WAITING = 2000;
/** Less than the app's patience, so that it hears "try again" and not silence. */
const LONGEST_WAIT_MS = 8 * SECOND;
/** With the event loop this late on average, a long line would not be served in time. */
const BEHIND_MS = 100;

/**
 * How long costly reads may run once the rest of the process has had a turn of `othersMs`. A push is dozens of
 * short steps, and each waits for one slice. The slice grows with the turn so that a busy process still answers.
 */
const sliceAfter = (othersMs: number): number => Math.min(Math.max(othersMs / 4, 0.5), 10);

function isCostly(request: FastifyRequest): boolean {
  const { isCostly: rule = false } = request.routeOptions.config;
  return typeof rule === 'function' ? rule(request) : rule;
}

/** Lines costly reads up, so that polls, pushes and every other route go first. */
export async function putWarningsFirst(api: Api, clock: Clock): Promise<void> {
  const line = pLimit(1);
  let sliceEndsAt = 0;

  async function giveWay(): Promise<void> {
    const since = performance.now();
    await yieldToEventLoop();
    const now = performance.now();
    sliceEndsAt = now + sliceAfter(now - since);
  }

  const waitInLine: onRequestHookHandler = (request, _reply, proceed) => {
    if (!isCostly(request)) return proceed();
    if (line.pendingCount >= (api.isUnderPressure() ? ORDINARY_BURST : MOST_WAITING)) return proceed(BUSY);
    const deadline = clock.now() + LONGEST_WAIT_MS;
    void line(async () => {
      if (performance.now() > sliceEndsAt) await giveWay();
      if (request.socket.destroyed) return;
      // This runs the route's handler, so its time counts against the slice.
      proceed(clock.now() > deadline ? BUSY : undefined);
    });
  };

  // Without a handler the plug-in would refuse every route, warnings too.
  await api.register(underPressure, { maxEventLoopDelay: BEHIND_MS, pressureHandler: () => {} });
  api.addHook('onRequest', waitInLine);
}
