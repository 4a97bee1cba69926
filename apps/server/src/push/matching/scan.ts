import type { Bounds } from '@storm/core/geo/geometry';
import { PUSH_KINDS, type PushKind } from '@storm/core/push/kinds';
import { sql } from 'kysely';
import { TimeSlice } from '../../runtime/time-slice.ts';
import { cellAt, LAYERS, type Layer } from '../devices/grid.ts';
import { ENTRY_LENGTH } from '../devices/record.ts';
import type { Coverage } from '../notice.ts';
import type { PushDb } from '../tables.ts';
import { CoverIndex } from './cover-index.ts';
import type { Recipient } from './rechecks.ts';

export interface Candidate extends Recipient {
  profile: number;
}

/** The unread rest of a run: from just after `place` in `cell`, up to `last`. */
interface Cursor {
  cell: number;
  place: number;
  last: number;
}

const READS_AT_ONCE = 4;
/**
 * The first chunk is small so that the first phones hear at once. Later ones are larger to spare the database,
 * but not so large that they outlive the garbage collector's young generation.
 */
const CHUNK_ROWS = { first: 400, most: 6000 };
const PLACES_PER_CELL = 2 ** 36;

function layersOf(kind: PushKind): Layer[] {
  if (kind === 'canary') return [LAYERS.canary];
  return PUSH_KINDS[kind].onlyWhereYouAre ? [LAYERS.here] : [LAYERS.here, LAYERS.saved];
}

/** Most runs of most alerts hold nobody, and one query finds those that do. */
async function occupiedRuns(db: PushDb, index: CoverIndex, layer: Layer): Promise<Cursor[]> {
  const runs = index
    .runs()
    .map(({ row, from, to }) => `(${cellAt(layer, row, from)},${cellAt(layer, row, to)})`);
  if (!runs.length) return [];
  const { rows } = await sql<{ cell: number | null; last: number }>`
    with runs(low, high) as (values ${sql.raw(runs.join())})
    select (select cell from push_places where cell between low and high order by cell limit 1) as cell, high as last
    from runs`.execute(db);
  return rows.flatMap(({ cell, last }) => (cell === null ? [] : { cell, place: -1, last }));
}

async function readPage(
  db: PushDb,
  { cell, place, last }: Cursor,
  limit: number,
): Promise<{ entries: string; rest?: Cursor }> {
  const { rows } = await sql<{ entries: string | null; count: number; end: number }>`
    select string_agg(entry, ',') as entries, count(*) as count,
      max((cell - ${cell}) * ${sql.lit(PLACES_PER_CELL)} + place) as "end"
    from (
      select * from push_places where (cell, place) > (${cell}, ${place}) and cell <= ${last}
      order by cell, place limit ${limit}
    ) as page`.execute(db);
  const { entries, count, end } = rows[0]!;
  const rest = { cell: cell + Math.floor(end / PLACES_PER_CELL), place: end % PLACES_PER_CELL, last };
  return { entries: entries ?? '', ...(count === limit && { rest }) };
}

/** Takes about `wanted` entries from the cursors, and leaves the rest of them in the list. */
async function readChunk(db: PushDb, cursors: Cursor[], wanted: number): Promise<number[][]> {
  const chunk: number[][] = [];
  for (let read = 0; cursors.length && read < wanted * ENTRY_LENGTH;) {
    const limit = Math.ceil(wanted / READS_AT_ONCE);
    const pages = await Promise.all(
      cursors.splice(0, READS_AT_ONCE).map((cursor) => readPage(db, cursor, limit)),
    );
    for (const { entries, rest } of pages) {
      if (rest) cursors.unshift(rest);
      chunk.push(JSON.parse(`[${entries}]`));
      read += chunk.at(-1)!.length;
    }
  }
  return chunk;
}

async function coveredAmong(chunk: number[][], index: CoverIndex): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  // A subject's own test of a place can be slow.
  const slice = new TimeSlice();
  let [lat, lon, tests] = [NaN, NaN, 0];
  let part: number | undefined;
  for (const entries of chunk) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      // Everyone who saved a city has the same point.
      if (entries[at + 2] !== lat || entries[at + 3] !== lon) {
        lat = entries[at + 2]!;
        lon = entries[at + 3]!;
        part = index.partAt(lat, lon);
        if (tests++ % 64 === 0 && slice.isOver) await slice.yield();
      }
      if (part !== undefined) candidates.push({ place: entries[at]!, part, profile: entries[at + 1]! });
    }
  }
  return candidates;
}

/** Every covered place, in chunks. The next chunk is read while the caller deals with the last. */
export async function* scan(
  db: PushDb,
  kind: PushKind,
  coverages: readonly Coverage[],
): AsyncGenerator<Candidate[]> {
  const index = new CoverIndex(coverages);
  let wanted = CHUNK_ROWS.first;
  for (const layer of layersOf(kind)) {
    const cursors = await occupiedRuns(db, index, layer);
    let chunk = await readChunk(db, cursors, wanted);
    while (chunk.length) {
      wanted = Math.min(4 * wanted, CHUNK_ROWS.most);
      const next = readChunk(db, cursors, wanted);
      // If the caller stops here, nobody else hears of a failure.
      next.catch(() => {});
      yield await coveredAmong(chunk, index);
      chunk = await next;
    }
  }
}

/** The entries of every place in the cells that a box touches. Each list is from one row of the grid. */
export async function* entriesWithin(db: PushDb, box: Bounds): AsyncGenerator<number[][]> {
  const index = new CoverIndex([{ nearby: { boxes: [box], covers: () => true } }]);
  for (const layer of layersOf('alert')) {
    const cursors = await occupiedRuns(db, index, layer);
    while (cursors.length) yield await readChunk(db, cursors, CHUNK_ROWS.most / 2);
  }
}

/** Whether any phone has a place in the cells that the boxes touch. */
export async function anyoneNear(db: PushDb, boxes: Bounds[]): Promise<boolean> {
  const index = new CoverIndex([{ nearby: { boxes, covers: () => true } }]);
  for (const layer of layersOf('alert')) if ((await occupiedRuns(db, index, layer)).length) return true;
  return false;
}
