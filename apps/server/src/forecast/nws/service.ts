import { SECOND } from '@storm/core/time';
import { TimeZone } from '@storm/core/time-zone';
import { timeZoneAt } from '@storm/florida/county-outlines';
import pLimit from 'p-limit';
import { z } from 'zod';
import { NWS_API, parseReply } from '../../formats/nws/api.ts';
import type { Context } from '../../runtime/context.ts';
import { UpstreamError } from '../../runtime/upstream/upstream.ts';
import { middleOf, type Spot } from '../spots.ts';

/**
 * Stations and zones ask for the same kinds of address, and so never queue behind more than these. With a limit for
 * each, a place that has its cell is finished without waiting for every newer place to get one.
 */
const REQUESTS_AT_ONCE = { points: 2, cells: 6 };
const RETRY_AFTER_MS = SECOND;
const MOST_BYTES = 2 * 2 ** 20;

/** The service has no such thing: a point that it does not cover, or a cell that is gone or over water. */
export class NotFound extends Error {
  readonly isMarine: boolean;
  readonly isUncovered: boolean;

  constructor(problem: string) {
    super('api.weather.gov answered 404');
    this.isMarine = problem.includes('MarineForecastNotSupported');
    this.isUncovered = problem.includes('InvalidPoint');
  }
}

/** Takes a path. Rejects with `NotFound` on a 404. */
export type AskService = (path: string) => Promise<unknown>;

export function openService({ upstream, settings }: Pick<Context, 'upstream' | 'settings'>): AskService {
  const [points, cells] = [pLimit(REQUESTS_AT_ONCE.points), pLimit(REQUESTS_AT_ONCE.cells)];
  return async (path) => {
    const [url, inTurn] = [NWS_API + path, path.startsWith('/points/') ? points : cells];
    const request = () => inTurn(() => upstream.request(url, { maxBytes: MOST_BYTES }));
    let reply = await request();
    // These addresses often fail once and then work. A 503 lasts, and is left to the lookup's longer pause.
    if (reply.status === 500)
      reply = await upstream.wait(Math.min(RETRY_AFTER_MS, settings.pollEveryMs ?? Infinity)).then(request);
    if (reply.status === 404) throw new NotFound(String(reply.body));
    if (reply.status >= 300) throw new UpstreamError(url, `answered ${reply.status}`, reply);
    return parseReply(reply.body);
  };
}

const PointReply = z.object({
  properties: z.object({
    type: z.string().nullish(),
    forecastGridData: z.string().nullish(),
    timeZone: TimeZone.optional().catch(undefined),
  }),
});

export interface Cell {
  /** Such as `TBW/71,98`. */
  id: string;
  timeZone: string;
}

/** Undefined where the service has no cell on land. */
export async function cellAt(ask: AskService, spot: Spot): Promise<Cell | undefined> {
  try {
    const { type, forecastGridData, timeZone } = PointReply.parse(await ask(`/points/${spot}`)).properties;
    const id = forecastGridData?.match(/\/gridpoints\/(\w+\/\d+,\d+)$/)?.[1];
    return id && type !== 'marine' ? { id, timeZone: timeZone ?? timeZoneAt(middleOf(spot)) } : undefined;
  } catch (error) {
    if (error instanceof NotFound && error.isUncovered) return undefined;
    throw error;
  }
}
