import type { WarningAlert } from '../alerts/alert.ts';
import type { Instant } from '../time.ts';
import { RISKS, type Forecast, type ForecastHour, type SevereOutlook } from './forecast.ts';

/** Where the weather service's heat index chart says "danger". */
const DANGEROUS_HEAT_F = 103;
const FREEZING_F = 32;
/** Heat comes every summer day, so only the next one's is news. Pipes and plants need longer notice. */
const HEAT_WITHIN_HOURS = 24;

export type Danger =
  | ({ kind: 'severe' } & SevereOutlook)
  | { kind: 'heat' | 'freeze'; degreesF: number; time: Instant }
  | { kind: 'rip-current'; alert: WarningAlert };

/** From 1 to 5, as the Storm Prediction Center counts. Ordinary thunderstorms are 0. */
export const levelOf = ({ risk }: Pick<SevereOutlook, 'risk'>): number =>
  Math.max(0, RISKS.indexOf(risk) - RISKS.indexOf('thunder'));

export const isThreat = (outlook: SevereOutlook): boolean => levelOf(outlook) > 0 || !!outlook.tornadoChance;

function heatIn(hours: readonly ForecastHour[]): Danger[] {
  const hot = hours
    .slice(0, HEAT_WITHIN_HOURS)
    .flatMap(({ time, feelsLikeF }) =>
      feelsLikeF !== null && feelsLikeF >= DANGEROUS_HEAT_F ? { time, degreesF: feelsLikeF } : [],
    );
  return hot.length ? [{ kind: 'heat', ...hot.reduce((a, b) => (b.degreesF > a.degreesF ? b : a)) }] : [];
}

/** It has the time of the first freezing hour, since that is when to be ready by. */
function freezeIn(hours: readonly ForecastHour[]): Danger[] {
  const cold = hours.filter(({ temperatureF }) => temperatureF !== null && temperatureF <= FREEZING_F);
  const degreesF = Math.min(...cold.map(({ temperatureF }) => temperatureF!));
  return cold[0] ? [{ kind: 'freeze', degreesF, time: cold[0].time }] : [];
}

/** A beach statement can as well be about red tide. */
function ripCurrentsIn(alerts: readonly WarningAlert[]): Danger[] {
  const alert = alerts.find(
    ({ hazard, event, description }) =>
      hazard === 'rip-current' && /rip\s+current/i.test(`${event} ${description}`),
  );
  return alert ? [{ kind: 'rip-current', alert }] : [];
}

/** The everyday killers that apply at a place, from its forecast and its alerts. */
export function dangersOf(
  { hours, severe }: Pick<Forecast, 'hours' | 'severe'>,
  alerts: readonly WarningAlert[],
): Danger[] {
  return [
    ...(severe && isThreat(severe) ? [{ kind: 'severe' as const, ...severe }] : []),
    ...heatIn(hours),
    ...freezeIn(hours),
    ...ripCurrentsIn(alerts),
  ];
}
