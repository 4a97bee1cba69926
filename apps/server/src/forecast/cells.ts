import { distanceKm } from '@storm/core/geo/point';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../runtime/context.ts';
import type { Lookup, LookupResult } from '../runtime/polling/lookup.ts';
import { readGrid, type Grid } from './nws/grid.ts';
import { readPeriods, type Periods } from './nws/periods.ts';
import { cellAt, NotFound, openService, type Cell } from './nws/service.ts';
import { middleOf, spotsAshore, type Spot } from './spots.ts';

/** Offices issue at least twice a day, yet the service has served days-old forecasts as if nothing were wrong. */
export const OUTDATED_AFTER_MS = 18 * HOUR;
/** After a 404, a spot is asked again which cell it is in, but no more often than this. */
const DOUBT_AFTER_MS = 5 * MINUTE;
/** At about 20 kB each. The replies made from them have a cache of their own. */
const CELLS_IN_MEMORY = 500;
const SPOTS_IN_MEMORY = 20_000;

/** A spot's own cell, or the nearest on land. */
interface LandCell extends Cell {
  awayKm: number;
}

export interface CellForecast {
  cell: LandCell;
  grid: LookupResult<Grid>;
  periods: LookupResult<Periods | null>;
  /** It is a neighbour's, while the spot's own cannot be had. */
  isBorrowed?: true;
}

/** Null where the service makes no forecast, and undefined while that is not known. */
export type Found = CellForecast | null | undefined;

export interface Cells {
  /** Asks the service for whatever is due. */
  find(spot: Spot): Promise<Found>;
  /** What memory or the database has. */
  kept(spot: Spot): Promise<Found>;
  /** What memory has. */
  known(spot: Spot): Found;
}

/** The weather service's forecasts, fetched once for each cell that somebody asks about. */
export function openCells(context: Context): Cells {
  const { lookup, clock } = context;
  const ask = openService(context);
  /** Cells that answered 404 when last asked. Grids get renumbered, so their spots may now have others. */
  const missing = new LRUCache<string, true>({ max: SPOTS_IN_MEMORY });

  function lookupOf<Value extends { issuedAt: string } | null>(
    kind: string,
    read: (id: string) => Promise<Value>,
  ): Lookup<Value> {
    const values: Lookup<Value> = lookup({
      kind,
      freshForMs: HOUR,
      keepForMs: 4 * DAY,
      keysInMemory: CELLS_IN_MEMORY,
      async load(id) {
        const value = await read(id);
        if (!value || clock.now() - Date.parse(value.issuedAt) < OUTDATED_AFTER_MS) return value;
        const last = (await values.kept(id)).value;
        if (last && last.issuedAt > value.issuedAt)
          throw new Error('api.weather.gov went back to an old forecast');
        return value;
      },
    });
    return values;
  }

  const grids = lookupOf('nws-grid', async (id) => readGrid(await ask(`/gridpoints/${id}`), clock.now()));
  /** Null for a cell over water. */
  const periods = lookupOf('nws-periods', async (id) => {
    try {
      const reply = await ask(`/gridpoints/${id}/forecast`);
      missing.delete(id);
      return readPeriods(reply, clock.now());
    } catch (error) {
      if (!(error instanceof NotFound)) throw error;
      if (error.isMarine) return null;
      missing.set(id, true);
      throw error;
    }
  });

  async function landCellAt(spot: Spot): Promise<Cell | undefined> {
    const cell = await cellAt(ask, spot);
    return cell && (await periods(cell.id)).value !== null ? cell : undefined;
  }

  const landCells: Lookup<LandCell | null> = lookup({
    kind: 'nws-cell',
    freshForMs: DAY,
    keepForMs: 30 * DAY,
    keysInMemory: SPOTS_IN_MEMORY,
    async load(spot) {
      const own = await landCellAt(spot);
      if (own) return { ...own, awayKm: 0 };
      for (const other of spotsAshore(spot)) {
        const cell = await landCellAt(other);
        if (cell) return { ...cell, awayKm: Number(distanceKm(middleOf(spot), middleOf(other)).toFixed(1)) };
      }
      // A place that had a forecast does not lose it to one bad answer.
      if ((await landCells.kept(spot)).value)
        throw new Error('api.weather.gov no longer has a cell for a spot');
      return null;
    },
  });

  return {
    async find(spot) {
      let { value: cell } = await landCells(spot);
      if (cell && ((await periods(cell.id)).value === null || missing.has(cell.id)))
        cell = (await landCells(spot, DOUBT_AFTER_MS)).value;
      if (!cell) return cell;
      const [grid, days] = await Promise.all([grids(cell.id), periods(cell.id)]);
      return { cell, grid, periods: days };
    },
    async kept(spot) {
      const { value: cell } = await landCells.kept(spot);
      return cell && { cell, grid: await grids.kept(cell.id), periods: await periods.kept(cell.id) };
    },
    known(spot) {
      const { value: cell } = landCells.known(spot);
      return cell && { cell, grid: grids.known(cell.id), periods: periods.known(cell.id) };
    },
  };
}
