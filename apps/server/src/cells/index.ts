import type { StormCell } from '@storm/core/cells/cell';
import type { CellEdit } from '@storm/core/cells/edits';
import type { Context } from '../context.ts';
import type { Push } from '../push/index.ts';

export interface Cells {
  /** The current cells as the algorithms give them, before any edit. */
  detected(): readonly StormCell[];
  /** Replaces the meteorologists' edits in this process. Each one ends by itself at its `expiresAt`. */
  setEdits(edits: readonly CellEdit[]): void;
}

export async function serveCells(_context: Context, _uses: { push: Push }): Promise<Cells> {
  return { detected: () => [], setEdits: () => {} };
}
