import type { Alerts } from '../../alerts/index.ts';
import type { KindRules, StoredNotice } from '../notices.ts';
import { OVERTAKEN, WITHDRAWN } from '../sending/dropped.ts';

/** An event can grow worse or end in some counties while its pushes wait. Most do neither, and need no test. */
export function outdatedAlert(
  alerts: Alerts,
  { eventKey, threat }: StoredNotice,
): ReturnType<NonNullable<KindRules['outdated']>> {
  const hasWorsened = alerts
    .active()
    .some(({ alert, byStaff }) => alert.eventKey === eventKey && alert.threat > threat && !byStaff);
  const endings = alerts
    .endings()
    .filter((ending) => ending.eventKey === eventKey && ending.reason !== 'expired');
  if (!hasWorsened && !endings.length) return undefined;
  return (place) => {
    const present = alerts.at(place).find((alert) => alert.eventKey === eventKey);
    if (present) return hasWorsened && present.threat > threat ? OVERTAKEN : undefined;
    return endings.some((ending) => ending.appliesTo(place)) ? WITHDRAWN : undefined;
  };
}
