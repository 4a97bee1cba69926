import type { Push } from '../push/index.ts';
import type { Context } from '../context.ts';

export type Cells = object;

export async function serveCells(_context: Context, _uses: { push: Push }): Promise<Cells> {
  return {};
}
