import type { Context } from '../context.ts';

export type Radar = object;

export async function serveRadar(_context: Context): Promise<Radar> {
  return {};
}
