// A server that says "not now" is left alone for as long as it asks, whoever in the app wants the answer.
import { MINUTE, SECOND } from '@storm/core/time';
import { deviceNow, now } from './clock.ts';

/** Whatever a proxy says, nobody goes longer without asking for warnings. */
const WAIT_MS = { least: SECOND, unstated: 15 * SECOND, most: 5 * MINUTE };
/** The phones that were turned away together must not come back together. */
const JITTER = 0.5;

/** The server was reached, and asks to be tried again later. */
export class ServerBusy extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server is busy (${status})`);
    this.status = status;
  }
}

/** The paths whose last answer was "not now". */
const turnedAway = new Map<string, { status: number; at: number; until: number }>();

/** How long a response asks us to wait, with jitter. A 503 that names no time is a server that is down. */
export function retryAfterMs({ status, headers }: Pick<Response, 'status' | 'headers'>): number | undefined {
  if (status !== 503 && status !== 429) return undefined;
  const header = headers.get('retry-after') ?? '';
  const stated = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now();
  if (Number.isNaN(stated) && status === 503) return undefined;
  const asked = Number.isNaN(stated) ? WAIT_MS.unstated : stated;
  return Math.min(Math.max(asked, WAIT_MS.least), WAIT_MS.most) * (1 + JITTER * Math.random());
}

/** The wait that is left, which may be 0. Undefined unless the last answer for the path was "not now". */
export function busyForMs(path: string): number | undefined {
  const [last, time] = [turnedAway.get(path), deviceNow()];
  // A clock that was put back must not stretch the wait.
  return last && (time < last.at ? 0 : Math.max(0, last.until - time));
}

/** Sends a request unless the server has asked us to wait. Then, or if it asks anew, rejects with `ServerBusy`. */
export async function unlessBusy(path: string, send: () => Promise<Response>): Promise<Response> {
  if (busyForMs(path)) throw new ServerBusy(turnedAway.get(path)!.status);
  const response = await send().finally(() => turnedAway.delete(path));
  const waitMs = retryAfterMs(response);
  if (waitMs === undefined) return response;
  turnedAway.set(path, { status: response.status, at: deviceNow(), until: deviceNow() + Math.floor(waitMs) });
  throw new ServerBusy(response.status);
}
