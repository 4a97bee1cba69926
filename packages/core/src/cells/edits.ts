import { distanceKm, type LatLon } from '../geo/point.ts';
import { HOUR, type Instant } from '../time.ts';
import type { CellReview, CellsReply, Motion, StormCell } from './cell.ts';

/** A meteorologist's judgement of one cell: any of a note, a corrected track and hiding it. */
export interface CellEdit {
  cellId: string;
  /** Where the cell was when it was edited. */
  position: LatLon;
  author: string;
  editedAt: Instant;
  expiresAt: Instant;
  note?: string | null;
  motion?: Motion | null;
  hidden?: boolean;
}

const CENTRE_JUMP_KM = 25;
const FASTEST_KM_PER_HOUR = 100;

/** Radars reuse their cell ids, so an edit also has to be within the storm's reach. */
function concerns(edit: CellEdit, cell: StormCell, now: number): boolean {
  if (edit.cellId !== cell.id && !cell.otherIds.includes(edit.cellId)) return false;
  const hours = Math.max(0, now - Date.parse(edit.editedAt)) / HOUR;
  return distanceKm(edit.position, cell) <= CENTRE_JUMP_KM + hours * FASTEST_KM_PER_HOUR;
}

function reviewOf({ author, editedAt, note = null, motion }: CellEdit): CellReview {
  return { author, editedAt, note, correctedTrack: Boolean(motion) };
}

/** Every edit shows under its own author's name. Of several tracks for one cell, the newest counts. */
export function applyEdits(
  detected: readonly StormCell[],
  edits: readonly CellEdit[],
  now: number,
): Omit<CellsReply, 'freshness'> {
  const standing = edits
    .filter((edit) => Date.parse(edit.expiresAt) > now)
    .sort((a, b) => Date.parse(b.editedAt) - Date.parse(a.editedAt));
  const cells: StormCell[] = [];
  const dismissed: CellsReply['dismissed'] = [];
  for (const cell of detected) {
    const own = standing.filter((edit) => concerns(edit, cell, now));
    // A hidden fragment must not take with it the larger storm that it has since merged into.
    const hiding = own.find((edit) => edit.hidden && edit.cellId === cell.id);
    const shown = own.filter((edit) => !edit.hidden);
    const motion = shown.find((edit) => edit.motion)?.motion ?? cell.motion;
    if (hiding) dismissed.push({ lat: cell.lat, lon: cell.lon, review: reviewOf(hiding) });
    else cells.push({ ...cell, motion, reviews: shown.map(reviewOf) });
  }
  return { cells, dismissed };
}
