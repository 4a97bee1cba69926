import type { Conditions } from '@storm/core/conditions';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { countyAt } from '@storm/florida/county-outlines';
import { nearestTown } from '@storm/florida/towns';
import type { Context } from '../runtime/context.ts';
import type { LookupResult, Lookup } from '../runtime/polling/lookup.ts';
import { reportsOf, stationsNear, type Report } from './observations.ts';

const STATIONS_TRIED = 4;
/** The answer is what is known by then. No further station is asked either: each might cost a whole timeout. */
const PATIENCE_MS = 5 * SECOND;
/** Many stations report once an hour, and late. */
const REPORT_USABLE_MS = 100 * MINUTE;

interface Reading {
  report: Report;
  stationName: string;
  freshness: Freshness;
}

/** The spot whose stations serve a point. A town is on land, where a rounded coastal point may not be. */
function areaOf(point: LatLon): string {
  const [{ lat, lon }, decimals] = countyAt(point) ? [nearestTown(point).town, 2] : [point, 1];
  return `${Number(lat.toFixed(decimals))},${Number(lon.toFixed(decimals))}`;
}

type Ask = <Value>(lookup: Lookup<Value>, key: string) => LookupResult<Value> | Promise<LookupResult<Value>>;

export type FindConditions = (point: LatLon) => Promise<Omit<Conditions, 'locationId'>>;

/** Takes temperature and wind each from the nearest station that has reported it lately. */
export function conditionsFinder({ lookup, upstream, clock }: Context): FindConditions {
  const stationsOf = lookup({
    kind: 'nws-stations',
    freshForMs: DAY,
    keepForMs: 30 * DAY,
    load: (area) => stationsNear(upstream, area),
  });
  const reportsAt = lookup({
    kind: 'nws-observations',
    freshForMs: 5 * MINUTE,
    keepForMs: 30 * MINUTE,
    load: (stationId) => reportsOf(upstream, stationId),
  });

  async function find(point: LatLon, ask: Ask): ReturnType<FindConditions> {
    const giveUpAt = clock.now() + PATIENCE_MS;
    const { value: stations = [] } = await ask(stationsOf, areaOf(point));
    const nearest = stations
      .map((station) => ({ station, km: distanceKm(point, station) }))
      .sort((a, b) => a.km - b.km);
    let temperature: Reading | undefined;
    let wind: Reading | undefined;
    for (const { station } of nearest.slice(0, STATIONS_TRIED)) {
      const { value: reports = [], freshness } = await ask(reportsAt, station.id);
      const readings = reports
        .filter(({ observedAt }) => clock.now() - Date.parse(observedAt) <= REPORT_USABLE_MS)
        .map((report) => ({ report, stationName: station.name, freshness }));
      temperature ??= readings.find(({ report }) => report.temperatureF !== null);
      wind ??= readings.find(({ report }) => report.windMph !== null);
      if ((temperature && wind) || clock.now() > giveUpAt) break;
    }
    const used = [temperature, wind].filter((reading) => !!reading);
    return {
      temperatureF: temperature?.report.temperatureF ?? null,
      windMph: wind?.report.windMph ?? null,
      gustMph: wind?.report.gustMph ?? null,
      windFromDegrees: wind?.report.windFromDegrees ?? null,
      observedAt: used.map(({ report }) => report.observedAt).sort()[0] ?? null,
      stationName: [...new Set(used.map(({ stationName }) => stationName))].join('; ') || null,
      freshness: combineFreshness(used.map(({ freshness }) => freshness)),
    };
  }

  // When many places are new, their requests queue. They stay in the queue, for the next time that someone asks.
  return (point) =>
    new Promise((resolve, reject) => {
      const patience = setTimeout(() => resolve(find(point, ({ known }, key) => known(key))), PATIENCE_MS);
      find(point, (look, key) => look(key))
        .then(resolve, reject)
        .finally(() => clearTimeout(patience));
    });
}
