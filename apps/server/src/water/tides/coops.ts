// NOAA's tide service. A reply names neither datum, unit nor time zone, so every request does.
import { LatLon } from '@storm/core/geo/point';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import type { Level } from '@storm/core/water/series';
import { roundFeet, type FloodLevels } from '@storm/core/water/tide';
import { z } from 'zod';
import { stamp } from '../../formats/s3-listing.ts';
import { convertEach } from '../../runtime/polling/source.ts';
import { UpstreamError, type Upstream } from '../../runtime/upstream/upstream.ts';

const HOST = 'https://api.tidesandcurrents.noaa.gov';
const STATIONS = `${HOST}/mdapi/prod/webapi/stations`;
const LIMITS = { maxBytes: 4 * 2 ** 20, timeoutMs: 20_000 };
/** The highest surge on record in the country is under this. */
const MOST_FEET = 35;
const METRES_PER_FOOT = 0.3048;

export interface Station extends LatLon {
  id: string;
  name: string;
}

export const NO_FLOOD_LEVELS: FloodLevels = { minor: null, moderate: null, major: null };

/** A row that cannot be read is a gap. */
const skip = (): void => {};

const StationRow = z.object({
  id: z.string().regex(/^\w+$/),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
});

/** A few names are listed in capitals. */
const titleCased = (name: string): string =>
  /[a-z]/.test(name) ? name : name.replace(/\B[A-Z]+/g, (rest) => rest.toLowerCase());

export async function floridaStations(upstream: Upstream): Promise<Station[]> {
  const reply = z
    .object({ stations: z.array(z.unknown()) })
    .parse(await upstream.json(`${STATIONS}.json`, LIMITS));
  const [west, south, east, north] = FLORIDA_BOUNDS;
  const stations = convertEach(reply.stations, (row) => StationRow.parse(row), skip)
    .filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east)
    .map(({ id, name, lat, lng }) => ({ id, name: titleCased(name), lat, lon: lng }));
  if (!stations.length) throw new UpstreamError(HOST, 'listed no station in Florida');
  return stations;
}

const Height = z.number().nullable().catch(null);
const Datums = z.object({
  units: z.enum(['feet', 'meters']),
  datums: z.array(z.object({ name: z.string(), value: Height })).nullable(),
});
const Thresholds = z.record(z.string(), Height);

/** They are published above the station's own zero, which can be many feet under water. */
export function floodLevelsOf(datumsReply: unknown, thresholdsReply: unknown): FloodLevels {
  const [{ units, datums }, thresholds] = [Datums.parse(datumsReply), Thresholds.parse(thresholdsReply)];
  const highTide = datums?.find(({ name }) => name === 'MHHW')?.value ?? null;
  // The weather service's scale is the one in its warnings. The ocean service's is another, so they are not mixed.
  const scale = typeof thresholds.nws_minor === 'number' ? 'nws' : 'nos';
  function levelOf(name: keyof FloodLevels): number | null {
    const threshold = thresholds[`${scale}_${name}`] ?? null;
    if (threshold === null || highTide === null) return null;
    const feet = roundFeet((threshold - highTide) / (units === 'feet' ? 1 : METRES_PER_FOOT));
    // No place floods with every normal tide.
    return feet > 0 && feet < MOST_FEET ? feet : null;
  }
  return { minor: levelOf('minor'), moderate: levelOf('moderate'), major: levelOf('major') };
}

export async function floodLevels(upstream: Upstream, station: string): Promise<FloodLevels> {
  const read = (name: string): Promise<unknown> =>
    upstream.json(`${STATIONS}/${station}/${name}.json?units=english`, LIMITS);
  try {
    return floodLevelsOf(await read('datums'), await read('floodlevels'));
  } catch (error) {
    // Small stations have none.
    if (error instanceof UpstreamError && error.status === 404) return NO_FLOOD_LEVELS;
    throw error;
  }
}

/** Numbers come as text, and a gap as empty text, which `Number` would make 0. */
const Row = z.object({
  t: z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
  v: z.union([
    z.number(),
    z
      .string()
      .regex(/^\s*[+-]?(\d+\.?\d*|\.\d+)\s*$/)
      .transform(Number),
  ]),
  type: z.string().optional(),
});
const Rows = z.array(z.unknown());
/** "No data" comes as an error with HTTP 200. */
const DataReply = z.union([
  z.object({ data: Rows }).transform(({ data }) => data),
  z.object({ predictions: Rows }).transform(({ predictions }) => predictions),
  z.object({ error: z.object({ message: z.string() }) }).transform(() => []),
]);

/** Flags are ignored: a real surge trips the ones for a fast rise and for a level out of bounds. */
export function levelsIn(reply: unknown): (Level & { isHigh: boolean })[] {
  return convertEach(DataReply.parse(reply), (row) => Row.parse(row), skip)
    .map(({ t, v, type }) => ({
      at: Date.parse(`${t.replace(' ', 'T')}Z`),
      feet: v,
      isHigh: !!type?.startsWith('H'),
    }))
    .filter(({ at, feet }) => Number.isFinite(at) && Math.abs(feet) < MOST_FEET)
    .sort((a, b) => a.at - b.at);
}

async function ask(upstream: Upstream, what: Record<string, string>): Promise<ReturnType<typeof levelsIn>> {
  const how = {
    datum: 'MHHW',
    units: 'english',
    time_zone: 'gmt',
    format: 'json',
    application: 'StormRadarAlert',
  };
  const query = new URLSearchParams({ ...what, ...how });
  return levelsIn(await upstream.json(`${HOST}/api/prod/datagetter?${query.toString()}`, LIMITS));
}

/** The past 24 hours, every 6 minutes. */
export const readings = (upstream: Upstream, station: string): Promise<Level[]> =>
  ask(upstream, { product: 'water_level', station, range: '24' });

/** For the whole days from one time to another: every 6 minutes, or with `hilo` only the turns of the tide. */
export function predictions(
  upstream: Upstream,
  station: string,
  { from, until, interval }: { from: number; until: number; interval: '6' | 'hilo' },
): ReturnType<typeof ask> {
  const days = { begin_date: stamp(from, 'YYYYMMDD'), end_date: stamp(until, 'YYYYMMDD') };
  return ask(upstream, { product: 'predictions', station, ...days, interval });
}
