import type { Alerts } from '../alerts/index.ts';
import type { Storms } from '../storms/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Context } from '../context.ts';

export type Feeds = object;

export async function serveFeeds(
  _context: Context,
  _uses: { alerts: Alerts; storms: Storms; evac: Evac },
): Promise<Feeds> {
  return {};
}
