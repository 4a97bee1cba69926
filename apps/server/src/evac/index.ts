import type { Alerts } from '../alerts/index.ts';
import type { Storms } from '../storms/index.ts';
import type { Context } from '../context.ts';

export type Evac = object;

export async function serveEvac(_context: Context, _uses: { alerts: Alerts; storms: Storms }): Promise<Evac> {
  return {};
}
