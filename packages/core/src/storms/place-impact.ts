import type { WarningAlert } from '../alerts/alert.ts';
import { shelterCallsIn } from '../evac/shelter-call.ts';
import type { LatLon } from '../geo/point.ts';
import { forecastImpact, type StormForecast } from './forecast-impact.ts';
import type { StormImpact } from './impact.ts';
import { isAboutStorm, threatsFor } from './local-threats.ts';

/** The forecast and the place's own alerts together. The local office overrules our arithmetic. */
export function placeImpact(
  storm: StormForecast & { id: string },
  place: LatLon,
  alerts: readonly WarningAlert[],
  now: number,
): StormImpact | null {
  const impact = forecastImpact(storm, place, now);
  if (!impact) return null;
  const warning = alerts.find((alert) => isAboutStorm(storm.id, alert));
  if (!warning) return { ...impact, threats: [] };
  // A warning overrules even when its text is not in the form that we can read.
  const { alert, threats } = threatsFor(storm.id, alerts) ?? { alert: warning, threats: [] };
  if (impact.phase !== 'winds' && shelterCallsIn([alert]).length)
    return { ...impact, threats, phase: 'shelter', prepareBy: null };
  const saysLess = ['distant', 'passed', 'outdated'].includes(impact.phase);
  return { ...impact, threats, phase: saysLess ? 'warned' : impact.phase };
}
