import type { WarningAlert } from '../alerts/alert.ts';
import type { Freshness } from '../freshness.ts';
import type { CoastSurge, SurgeAnswer, ZoneAnswer } from './findings.ts';
import { MINUTE } from '../time.ts';

/** The peak surge map draws open coast as a line, so the homes that it is about lie beside it. */
const ON_COAST_KM = 3;
/** The deepest evacuation zones reach about this far from the coast whose surge they are drawn for. */
export const COAST_REACH_KM = 30;
/** One failed poll does not take back "outside". A longer silence does. */
const OUTSIDE_HOLDS_MS = 10 * MINUTE;

type SurgeLevel = 'warning' | 'watch' | undefined;

export function surgeLevel({ hazard, level }: WarningAlert): SurgeLevel {
  if (hazard !== 'surge' || level === 'advisory') return undefined;
  return level === 'watch' ? 'watch' : 'warning';
}

export const highestSurgeLevel = (levels: SurgeLevel[]): SurgeLevel =>
  levels.find((level) => level === 'warning') ?? levels.find(Boolean);

export interface SurgeEvidence {
  /** The highest storm surge alert that covers the point. */
  alert: SurgeLevel;
  /** Peak surge forecasts within `COAST_REACH_KM`. */
  coasts: CoastSurge[];
  zone: ZoneAnswer;
  /** Whether any surge product is in force, anywhere. */
  isForecastAnywhere: boolean;
  /** Of the weather service's alerts and of the hurricane center's surge products. */
  sources: Freshness[];
}

/** The highest of the coasts that the point is on, or else the nearest. */
function coastThatCounts(coasts: CoastSurge[]): CoastSurge | undefined {
  const beside = coasts.filter(({ distanceKm }) => distanceKm <= ON_COAST_KM);
  return beside.length
    ? beside.sort((a, b) => b.highFt - a.highFt || a.distanceKm - b.distanceKm)[0]
    : [...coasts].sort((a, b) => a.distanceKm - b.distanceKm)[0];
}

function decidingProduct(
  { alert, zone }: SurgeEvidence,
  coast: CoastSurge | undefined,
): SurgeAnswer['decidedBy'] {
  if (alert || !coast) return alert;
  if (coast.distanceKm === 0) return 'peak-area';
  if (coast.distanceKm <= ON_COAST_KM) return 'peak-coast';
  return zone.result === 'in' ? 'peak-zone' : undefined;
}

/** The peak forecast, if it is about the point and is not only that of the nearest coast. */
export function peakAt({ result, decidedBy, forecast }: SurgeAnswer): CoastSurge | undefined {
  const isBeside = forecast !== undefined && forecast.distanceKm <= ON_COAST_KM;
  return result === 'in' && (isBeside || decidedBy === 'peak-zone') ? forecast : undefined;
}

/** Old data can put a point in the surge area. Only current data can put it outside. */
export function surgeAnswer(evidence: SurgeEvidence, now: number): SurgeAnswer {
  const { zone, sources, isForecastAnywhere } = evidence;
  const coast = coastThatCounts(evidence.coasts);
  const forecast = coast && { forecast: coast };
  const decidedBy = decidingProduct(evidence, coast);
  if (decidedBy) return { result: 'in', decidedBy, ...forecast };
  if (!isForecastAnywhere) {
    return { result: sources.every(({ state }) => state === 'fresh') ? 'no_forecast' : 'unknown' };
  }
  const isCurrent = ({ state, checkedAt }: Freshness): boolean =>
    state === 'fresh' || (checkedAt !== null && now - Date.parse(checkedAt) <= OUTSIDE_HOLDS_MS);
  const hingesOnZone = coast !== undefined && zone.result === 'unknown';
  return { result: sources.every(isCurrent) && !hingesOnZone ? 'outside' : 'unknown', ...forecast };
}
