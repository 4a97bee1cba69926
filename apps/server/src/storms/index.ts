import type { Alerts } from '../alerts/index.ts';
import type { Push } from '../push/index.ts';
import type { Context } from '../context.ts';

export type Storms = object;

export async function serveStorms(_context: Context, _uses: { alerts: Alerts; push: Push }): Promise<Storms> {
  return {};
}
