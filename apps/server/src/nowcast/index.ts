import type { Radar } from '../radar/index.ts';
import type { Context } from '../context.ts';

export async function serveNowcast(_context: Context, _uses: { radar: Radar }): Promise<void> {}
