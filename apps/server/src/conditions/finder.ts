import type { Conditions } from '@storm/core/conditions';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { countyAt } from '@storm/florida/county-outlines';
import { nearestTown } from '@storm/florida/towns';
import type { Context } from '../context.ts';
import { reportsOf, stationsNear, type Report } from '../sources/nws/observations.ts';

const STATIONS_TRIED = 4;
/** No further station is asked after this long: when the service hangs, each would cost a whole timeout. */
const PATIENCE_MS = 5 * SECOND;
/** Many stations report once an hour, and late. */
const REPORT_USABLE_MS = 100 * MINUTE;
/** Anyone can name any point, and the weather service must not refuse the alert list because of them. */
const MOST_NEW_AREAS_PER_MINUTE = 120;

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

export type FindConditions = (point: LatLon) => Promise<Omit<Conditions, 'locationId'>>;

/** Takes temperature and wind each from the nearest station that has reported it lately. */
export function conditionsFinder({ lookup, upstream, clock }: Context): FindConditions {
  let budget = { minute: 0, spent: 0 };
  const stationsOf = lookup({
    kind: 'nws-stations',
    freshForMs: DAY,
    keepForMs: 30 * DAY,
    async load(area) {
      const minute = Math.floor(clock.now() / MINUTE);
      budget = { minute, spent: minute === budget.minute ? budget.spent + 1 : 1 };
      if (budget.spent > MOST_NEW_AREAS_PER_MINUTE) throw new Error('too many new places this minute');
      return stationsNear(upstream, area);
    },
  });
  const reportsAt = lookup({
    kind: 'nws-observations',
    freshForMs: 5 * MINUTE,
    keepForMs: 30 * MINUTE,
    load: (stationId) => reportsOf(upstream, stationId),
  });

  return async (point) => {
    const giveUpAt = clock.now() + PATIENCE_MS;
    const { value: stations = [] } = await stationsOf(areaOf(point));
    const nearest = stations
      .map((station) => ({ station, km: distanceKm(point, station) }))
      .sort((a, b) => a.km - b.km);
    let temperature: Reading | undefined;
    let wind: Reading | undefined;
    for (const { station } of nearest.slice(0, STATIONS_TRIED)) {
      const { value: reports = [], freshness } = await reportsAt(station.id);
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
  };
}
