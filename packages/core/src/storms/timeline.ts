import { toInstant, type Instant } from '../time.ts';
import type { ForecastImpact } from './forecast-impact.ts';
import { WIND_THRESHOLDS_KT, type WindThresholdKt } from './strength.ts';

type What =
  | { what: 'now' | 'prepare' | 'closest' | 'winds-end' }
  | { what: 'winds-under-way'; kt: WindThresholdKt }
  | { what: 'winds-begin'; kt: WindThresholdKt; isForecast: boolean };

export type Milestone = What & {
  time: Instant;
  /** The fastest winds that may be blowing from this milestone to the next. */
  windsKt: WindThresholdKt | undefined;
};

/** A place's storm in order of time, with the present among it. */
export function timelineOf({ prepareBy, closestApproach, winds }: ForecastImpact, now: number): Milestone[] {
  const events: [Instant, What][] = [];
  if (prepareBy) events.push([prepareBy, { what: 'prepare' }]);
  for (const kt of WIND_THRESHOLDS_KT) {
    const window = winds[kt];
    if (window?.isUnderWay) events.push([window.from, { what: 'winds-under-way', kt }]);
    else if (window) events.push([window.from, { what: 'winds-begin', kt, isForecast: window.isForecast }]);
  }
  if (closestApproach.when !== 'moving_away') events.push([closestApproach.time, { what: 'closest' }]);
  if (winds[34]) events.push([winds[34].until, { what: 'winds-end' }]);
  events.push([toInstant(now), { what: 'now' }]);
  const blowingAt = (time: Instant): WindThresholdKt | undefined =>
    WIND_THRESHOLDS_KT.filter((kt) => winds[kt] && winds[kt].from <= time && time < winds[kt].until).at(-1);
  return events
    .sort(([a], [b]) => Date.parse(a) - Date.parse(b))
    .map(([time, what]) => ({ ...what, time, windsKt: blowingAt(time) }));
}
