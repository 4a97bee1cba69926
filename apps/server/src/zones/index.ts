import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { outlineOfState } from '@storm/florida/states';
import pLimit from 'p-limit';
import type { Context } from '../runtime/context.ts';
import { zoneSource } from './source.ts';
import { fetchTimes, ZONE_MIGRATIONS } from './tables.ts';
import { floridaShapes, PointZones } from './point-zones.ts';
import { wholeStateOf, type Outline, type ZoneKey } from './zone.ts';

interface FetchedZone {
  fetchedAt: number;
  /** Null for a code that the weather service does not know. */
  outline: Outline | null;
}

/** The outlines in memory: all of Florida's, and elsewhere those that an alert needs. */
export interface Zones {
  /** Undefined until it has been fetched. */
  get(key: ZoneKey): FetchedZone | undefined;
  locate(point: LatLon): PointZones;
  /** Replaces the list of zones to hold. Stored ones are loaded now, and the others by a coming poll. */
  need(keys: Iterable<ZoneKey>): Promise<void>;
  onChange(listener: () => unknown): void;
  /** Any area, as coarse as a zone on the map. */
  sketch: (area: Area) => Promise<Area>;
}

const ROWS_AT_ONCE = 25;

/** The weather service has no outline for a whole state. */
function bundledZone(key: ZoneKey): FetchedZone | undefined {
  const state = wholeStateOf(key);
  const area = state && outlineOfState(state);
  return area ? { fetchedAt: 0, outline: { area, sketch: area, office: undefined } } : undefined;
}

export async function openZones(context: Context): Promise<Zones> {
  const db = await context.store.tables('zones', ZONE_MIGRATIONS);
  // A thread of its own, since matching is only approximate until the outlines are in.
  const pool = context.workers<typeof import('./outlines.worker.ts')>('outlines', { idleMs: 2000 });
  const listeners: (() => unknown)[] = [];
  const oneAtATime = pLimit(1);
  let needed = new Set<ZoneKey>();
  let held = new Map<ZoneKey, FetchedZone>();
  let shapes = floridaShapes([]);
  const catalogue = await context.sources.watch(zoneSource(context, pool, db, () => needed));

  /** Brings memory in line with the table, and says whether that changed it. */
  async function load(): Promise<boolean> {
    const florida = catalogue.value?.florida ?? [];
    const wanted = new Set([...florida, ...needed]);
    const stored = await fetchTimes(db);
    const next = new Map([...held].filter(([key]) => wanted.has(key)));
    const unread = [...wanted].filter((key) => stored.get(key) !== next.get(key)?.fetchedAt);
    for (let at = 0; at < unread.length; at += ROWS_AT_ONCE) {
      const keys = unread.slice(at, at + ROWS_AT_ONCE);
      for (const row of await db.selectFrom('zone_outlines').selectAll().where('key', 'in', keys).execute()) {
        next.set(row.key, { fetchedAt: row.fetched_at, outline: JSON.parse(row.outline ?? 'null') });
      }
      await yieldToEventLoop();
    }
    const changed = unread.length > 0 || next.size !== held.size;
    held = next;
    if (changed) {
      shapes = floridaShapes(
        florida.flatMap((key) => {
          const outline = held.get(key)?.outline;
          return outline ? [[key, outline.area]] : [];
        }),
      );
    }
    return changed;
  }

  async function sync(): Promise<void> {
    if (await oneAtATime(load)) await Promise.all(listeners.map((listener) => listener()));
  }

  catalogue.onChange(sync);
  if (catalogue.value) await sync();
  return {
    get: (key) => held.get(key) ?? bundledZone(key),
    locate: (point) => new PointZones(point, shapes),
    async need(keys) {
      needed = new Set([...keys].filter((key) => !wholeStateOf(key)));
      await sync();
    },
    sketch: (area) => pool.run('sketchOf', area),
    onChange: (listener) => void listeners.push(listener),
  };
}
