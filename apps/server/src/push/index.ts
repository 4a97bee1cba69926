import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';

export type Push = object;

export async function servePush(_context: Context, _uses: { alerts: Alerts }): Promise<Push> {
  return {};
}
