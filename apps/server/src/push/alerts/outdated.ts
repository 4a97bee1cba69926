import { MINUTE } from '@storm/core/time';
import type { Alerts } from '../../alerts/index.ts';
import type { KindRules, StoredNotice } from '../notices.ts';
import { HELD, OVERTAKEN, WITHDRAWN } from '../sending/dropped.ts';

/** Until then a notice is likelier to be newer than this process's list than to have been overtaken by it. */
const LONG_WAIT_MS = 2 * MINUTE;

/** An event can grow worse or end in some counties while its pushes wait. Most do neither, and need no test. */
export function outdatedAlert(
  alerts: Alerts,
  { kind, eventKey, threat, source, parts, createdAt }: StoredNotice,
  now: number,
): ReturnType<NonNullable<KindRules['outdated']>> {
  const hasWaited = now - createdAt > LONG_WAIT_MS;
  if (
    alerts.isCatchingUp(source === 'nws' ? source : 'emergency_mgmt') ||
    (hasWaited && alerts.isMissing(eventKey))
  )
    return () => HELD;

  const messages = alerts.active().filter(({ alert }) => alert.eventKey === eventKey);
  // A summary stands for other alerts too, which a graver push of this one would not tell.
  const hasWorsened =
    kind === 'alert' && messages.some(({ alert }) => alert.threat > threat && !alert.isOrder);
  const hasChanged =
    hasWaited && !parts.every(({ subjectId }) => messages.some(({ alert }) => alert.id === subjectId));
  const endings = alerts
    .endings()
    .filter((ending) => ending.eventKey === eventKey && ending.reason !== 'expired');
  if (!hasWorsened && !hasChanged && !endings.length) return undefined;
  return (place) => {
    const present = alerts.at(place).find((alert) => alert.eventKey === eventKey);
    if (present) return hasWorsened && present.threat > threat ? OVERTAKEN : undefined;
    return hasChanged || endings.some((ending) => ending.appliesTo(place)) ? WITHDRAWN : undefined;
  };
}
