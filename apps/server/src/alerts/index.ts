import type { Context } from '../context.ts';

export type Alerts = object;

export async function serveAlerts(_context: Context): Promise<Alerts> {
  return {};
}
