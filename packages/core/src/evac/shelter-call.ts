import { actionsOf } from '../alerts/actions.ts';
import { isTropical, type Hazard, type WarningAlert } from '../alerts/alert.ts';
import type { ShelterCall } from './findings.ts';

/** Under a warning of these, nobody should be on the road, whatever its text. They pass within the hour. */
const TAKE_COVER_HAZARDS: Hazard[] = ['tornado', 'extreme-wind', 'shelter-in-place'];

// "Move to safe shelter before the wind becomes hazardous" and "be ready to shelter" still leave time.
const SAYS_TO_SHELTER = /now is the time to shelter|remain sheltered|do not venture outside/i;

function callOf(alert: WarningAlert): ShelterCall | undefined {
  const { event, hazard, level, senderName, isPartOfTown } = alert;
  const isBrief = TAKE_COVER_HAZARDS.includes(hazard) && (level === 'warning' || level === 'emergency');
  if (!isBrief && !isTropical(alert)) return undefined;
  const lines = actionsOf(alert)
    .map(({ text }) => text)
    .filter((line) => isBrief || SAYS_TO_SHELTER.test(line));
  if (!isBrief && !lines.length) return undefined;
  return {
    event,
    senderName,
    lines,
    isBrief,
    isPartOfTown,
    until: alert.untilFurtherNotice ? null : alert.expires,
  };
}

// A bulletin runs to pages, and every point under it asks the same question.
const known = new WeakMap<WarningAlert, ShelterCall | undefined>();

function rememberedCallOf(alert: WarningAlert): ShelterCall | undefined {
  if (!known.has(alert)) known.set(alert, callOf(alert));
  return known.get(alert);
}

/** Warnings that share a text count once. */
export const distinctCalls = (calls: ShelterCall[]): ShelterCall[] =>
  calls.filter(
    (call, index) =>
      calls.findIndex(
        ({ lines, isPartOfTown }) =>
          String(lines) === String(call.lines) && isPartOfTown === call.isPartOfTown,
      ) === index,
  );

/** What the alerts at a point say about sheltering now, most urgent first. */
export const shelterCallsIn = (alerts: readonly WarningAlert[]): ShelterCall[] =>
  distinctCalls(alerts.flatMap((alert) => rememberedCallOf(alert) ?? []));
