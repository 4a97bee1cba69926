import type { Context } from '../context.ts';

export async function serveRadio(_context: Context): Promise<void> {}
