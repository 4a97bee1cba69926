import type { StormCenterUpdate } from '@storm/core/feeds/item';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';
import type { Evac } from '../evac/index.ts';
import type { Storms } from '../storms/index.ts';

export interface Feeds {
  setStormCenter(updates: StormCenterUpdate[]): void;
}

export async function serveFeeds(
  _context: Context,
  _uses: { alerts: Alerts; storms: Storms; evac: Evac },
): Promise<Feeds> {
  return { setStormCenter() {} };
}
