import { DAY, floorTo, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { levelsOf, seriesOf, type Level, type LevelSeries } from '@storm/core/water/series';
import { isTideSilent, lastReading, type HighTide, type Tide } from '@storm/core/water/tide';
import pLimit from 'p-limit';
import type { Context } from '../../runtime/context.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import {
  floodLevels,
  floridaStations,
  NO_FLOOD_LEVELS,
  predictions,
  readings,
  type Station,
} from './coops.ts';

export type StationTide = Omit<Tide, 'distanceKm'>;

const STEP_MINUTES = 6;
const CHART = { backMs: DAY, aheadMs: 2 * DAY, predictedStepMinutes: 30 };
/** As far as a storm is forecast, and a day more for a saved copy. */
const HIGH_TIDES_AHEAD_MS = 6 * DAY;
const TABLE_KEPT_MS = 2 * DAY;
const STATIONS_AT_ONCE = 4;

/** The tide table has a row every 6 minutes, far more than a smooth curve needs. */
function chartOf(table: LevelSeries, now: number): LevelSeries {
  const stepMinutes = CHART.predictedStepMinutes;
  const levels = levelsOf(table).filter(({ at }) => at % (stepMinutes * MINUTE) === 0);
  const hour = floorTo(now, HOUR);
  return seriesOf(levels, { from: hour - CHART.backMs, until: hour + CHART.aheadMs, stepMinutes });
}

/** Every tide gauge in Florida. What seldom changes is looked up apart, so that a failure there costs no reading. */
export function tidesSource({ lookup, upstream, clock }: Context): Source<StationTide[]> {
  const daily = { freshForMs: DAY, keepForMs: 60 * DAY };
  const stationsIn = lookup({ kind: 'tide-stations', ...daily, load: () => floridaStations(upstream) });
  const floodLevelsAt = lookup({
    kind: 'tide-flood-levels',
    ...daily,
    load: (id) => floodLevels(upstream, id),
  });
  const tableAt = lookup<{ levels: LevelSeries; highTides: HighTide[] }>({
    kind: 'tide-table',
    freshForMs: 6 * HOUR,
    keepForMs: TABLE_KEPT_MS,
    async load(id) {
      const [now, from] = [clock.now(), clock.now() - CHART.backMs];
      const span = { from, until: now + CHART.aheadMs + DAY };
      const levels = await predictions(upstream, id, { ...span, interval: '6' });
      if (!levels.length) throw new Error(`station ${id} has no tide table`);
      const turns = await predictions(upstream, id, {
        from,
        until: now + HIGH_TIDES_AHEAD_MS,
        interval: 'hilo',
      });
      return {
        levels: seriesOf(levels, { ...span, stepMinutes: STEP_MINUTES }),
        highTides: turns.flatMap(({ at, feet, isHigh }) => (isHigh ? { time: toInstant(at), feet } : [])),
      };
    },
  });

  async function tideAt({ name, ...station }: Station, levels: Level[], now: number): Promise<StationTide> {
    const span = { from: now - CHART.backMs, until: now + STEP_MINUTES * MINUTE, stepMinutes: STEP_MINUTES };
    const observed = seriesOf(levels, span);
    const table = (await tableAt(station.id)).value ?? { levels: seriesOf([], span), highTides: [] };
    const floods = (await floodLevelsAt(station.id)).value ?? NO_FLOOD_LEVELS;
    return {
      ...station,
      station: name,
      ...lastReading(observed, table.levels),
      floodsAtFeet: floods.minor,
      floodLevels: floods,
      observed,
      predicted: chartOf(table.levels, now),
      highTides: table.highTides,
    };
  }

  return {
    id: 'tides',
    name: 'Tide gauges',
    pollEveryMs: STEP_MINUTES * MINUTE,
    async poll({ previous, now, reject, publish }) {
      const stations = (await stationsIn('florida')).value;
      if (!stations) throw new Error('the list of stations could not be read');
      const answered: StationTide[] = [];
      const tides = await pLimit(STATIONS_AT_ONCE).map(stations, async (station) => {
        const read = await readings(upstream, station.id).catch((error) =>
          reject(`${station.name}: ${reasonOf(error)}`),
        );
        const before = previous?.find(({ id }) => id === station.id)?.observed;
        const tide = await tideAt(station, read?.length ? read : before ? levelsOf(before) : [], now);
        if (read?.length) answered.push(tide);
        return tide;
      });
      if (answered.some((tide) => !isTideSilent(tide, now))) return tides;
      if (answered.length) await publish(tides);
      throw new Error('no station has a recent reading');
    },
  };
}
