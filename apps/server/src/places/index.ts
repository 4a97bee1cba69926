import type { Context } from '../context.ts';

export async function servePlaces(_context: Context): Promise<void> {}
