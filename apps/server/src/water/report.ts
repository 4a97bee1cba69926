import type { LatLon } from '@storm/core/geo/point';
import type { WaterReply } from '@storm/core/water/reply';
import { riversNear, type RiverGauge } from '@storm/core/water/river';
import { chooseTideGauge, type TideGauge } from '@storm/core/water/tide';
import { countyAt } from '@storm/florida/county-outlines';
import { isOnCoast, TIDE_REACH_KM } from './coast.ts';
import { rainAt, type RainTotals } from './rain/totals.ts';
import type { StationTide } from './tides/source.ts';

export interface KnownWater {
  tides: readonly StationTide[] | undefined;
  rivers: readonly RiverGauge[] | undefined;
  rain: RainTotals | undefined;
  sources: WaterReply['sources'];
}

export function withoutChart({
  observed: _o,
  predicted: _p,
  highTides: _h,
  ...gauge
}: StationTide): TideGauge {
  return gauge;
}

export function waterAt(
  { tides = [], rivers = [], rain, sources }: KnownWater,
  point: LatLon,
  now: number,
): Omit<WaterReply, 'freshness'> {
  const county = countyAt(point);
  const reachKm = TIDE_REACH_KM[isOnCoast(county) ? 'coast' : 'inland'];
  const found = chooseTideGauge(tides, point, { reachKm, now });
  const hasAnything = found && (found.chosen.time !== null || found.chosen.predicted.feet.length > 0);
  const silent = hasAnything ? found.silent : found?.chosen;
  return {
    tide: hasAnything ? { ...found.chosen, distanceKm: Math.round(found.km * 10) / 10 } : null,
    silentTideGauge: silent ? withoutChart(silent) : null,
    rivers: riversNear(rivers, point, now),
    rain: rain ? rainAt(rain, point) : null,
    isCovered: !!county,
    isCoastal: isOnCoast(county) || !!found,
    sources,
  };
}
