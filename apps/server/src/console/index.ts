import type { Alerts } from '../alerts/index.ts';
import type { Push } from '../push/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Storms } from '../storms/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Context } from '../context.ts';

export async function serveConsole(
  _context: Context,
  _uses: { alerts: Alerts; push: Push; cells: Cells; storms: Storms; evac: Evac; feeds: Feeds },
): Promise<void> {}
