// A deck is the center's comma-separated record of one storm: where it has been, or where each model takes it.
import type { LatLon } from '@storm/core/geo/point';
import type { ModelCycle, ModelTrack } from '@storm/core/storms/models';
import type { PastPoint } from '@storm/core/storms/storm';
import { windMph } from '@storm/core/storms/strength';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';

export interface DeckRow extends LatLon {
  model: string;
  cycle: number;
  hoursAhead: number;
  windKt: number | null;
  pressureMb: number | null;
}

/** Basin, number, cycle, sorting number, model, hours ahead, and the position in tenths. Rows end anywhere after it. */
const ROW =
  /^\w\w, *\d+, *(\d{4})(\d\d)(\d\d)(\d\d), *(\d*) *, *(\w+), *(-?\d+), *(\d+)([NS]), *(\d+)([EW]) *(?:,([^,]*)(?:,([^,]*))?|$)/;

/** Zero means missing. */
const figureIn = (field: string | undefined, most: number): number | null =>
  Number(field) > 0 && Number(field) <= most ? Number(field) : null;

function readRow(line: string): DeckRow | undefined {
  const [, year, month, day, hour, sorting, model, hoursAhead, north, pole, east, side, wind, pressure] =
    ROW.exec(line.trim()) ?? [];
  const lat = Number(north) / (pole === 'S' ? -10 : 10);
  const lon = Number(east) / (side === 'W' ? -10 : 10);
  // In the past track the sorting number is minutes, for a landfall between the hours.
  const cycle =
    Date.parse(`${year}-${month}-${day}T${hour}:00Z`) + (model === 'BEST' ? Number(sorting) * MINUTE : 0);
  // Aids that forecast only strength sit at 0N 0W.
  if (!model || Number.isNaN(cycle) || !lat || Math.abs(lat) > 90 || Math.abs(lon) > 180) return undefined;
  const [windKt, pressureMb] = [figureIn(wind, 250), figureIn(pressure, 1100)];
  return { model, cycle, hoursAhead: Number(hoursAhead), lat, lon: lon || 0, windKt, pressureMb };
}

/** The rows that have a position. */
export function readDeck(text: string): DeckRow[] {
  const rows = text.split('\n').flatMap((line) => readRow(line) ?? []);
  if (!rows.length) throw new Error('a deck has no row that we can read');
  return rows;
}

const timeOf = ({ cycle, hoursAhead }: DeckRow): number => cycle + hoursAhead * HOUR;

/** A position is repeated for each wind speed that has radii. */
function onceEach(rows: DeckRow[]): DeckRow[] {
  const firsts = new Map(rows.toReversed().map((row) => [timeOf(row), row]));
  return [...firsts.values()].sort((a, b) => timeOf(a) - timeOf(b));
}

export function pastTrackOf(rows: DeckRow[]): PastPoint[] {
  return onceEach(rows.filter(({ model }) => model === 'BEST')).map(({ cycle, lat, lon, windKt }) => ({
    time: toInstant(cycle),
    lat,
    lon,
    windMph: windKt && windMph(windKt),
  }));
}

/**
 * The models worth drawing, by their early ids, which are all that the newest cycle has. One ending in "I" is a
 * run six hours old moved to the storm's position, and in "2" twelve. The other ids include baselines and
 * intensity aids, whose positions are no forecast.
 */
const MODELS: Record<string, string[]> = {
  TVCN: ['TVCN', 'TVCA'],
  HCCA: ['HCCA'],
  GFS: ['AVNI', 'AVN2'],
  GEFS: ['AEMI', 'AEM2'],
  'HAFS-A': ['HFAI', 'HFA2'],
  'HAFS-B': ['HFBI', 'HFB2'],
  HWRF: ['HWFI', 'HWF2'],
  HMON: ['HMNI', 'HMN2'],
  'COAMPS-TC': ['CTCI', 'CTC2'],
  UKMET: ['UKXI', 'UKX2', 'EGRI', 'EGR2'],
  CMC: ['CMCI', 'CMC2'],
  DeepMind: ['GDMI', 'GDM2'],
};

/** As far as the official forecast goes. */
const MOST_HOURS_AHEAD = 120;

function cycleOf(rows: DeckRow[], cycle: number): ModelCycle {
  const ahead = rows.filter(
    (row) => row.cycle === cycle && row.hoursAhead >= 0 && row.hoursAhead <= MOST_HOURS_AHEAD,
  );
  const trackOf = (name: string, id: string): ModelTrack => ({
    id,
    name,
    points: onceEach(ahead.filter(({ model }) => model === id)).map((row) => ({
      time: toInstant(timeOf(row)),
      lat: row.lat,
      lon: row.lon,
    })),
  });
  const tracks = Object.entries(MODELS).flatMap(
    ([name, ids]) => ids.map((id) => trackOf(name, id)).find(({ points }) => points.length > 1) ?? [],
  );
  return { startsAt: toInstant(cycle), tracks };
}

/** The newest cycle, unless it is still filling: its first few tracks would look like models that agree. */
export function newestCycleOf(rows: DeckRow[]): ModelCycle | null {
  const [newest, before] = [...new Set(rows.map(({ cycle }) => cycle))]
    .sort((a, b) => b - a)
    .slice(0, 2)
    .map((cycle) => cycleOf(rows, cycle));
  const chosen = before && 2 * newest!.tracks.length < before.tracks.length ? before : newest;
  return chosen?.tracks.length ? chosen : null;
}
