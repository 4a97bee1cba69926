import type { Push } from '../push/index.ts';
import type { Radar } from '../radar/index.ts';
import type { Context } from '../context.ts';

export async function serveLightning(_context: Context, _uses: { push: Push; radar: Radar }): Promise<void> {}
