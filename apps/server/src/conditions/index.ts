import type { Context } from '../context.ts';

export async function serveConditions(_context: Context): Promise<void> {}
