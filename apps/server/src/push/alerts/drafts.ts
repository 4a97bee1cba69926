import type { WarningAlert } from '@storm/core/alerts/alert';
import { pushableOf } from '@storm/core/push/decision';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { Draft, Part } from '../notices.ts';
import { gistOf } from './wording.ts';

export function partOf(alert: WarningAlert, now: number): Part {
  const expiresAt = alert.untilFurtherNotice ? now + PUSH_KINDS.alert.lifetimeMs : Date.parse(alert.expires);
  return { subjectId: alert.id, about: gistOf(alert), expiresAt };
}

/** The messages of one event that can share a notice, because preferences treat them alike. */
export const likenessOf = ({ eventKey, threat, level, severity, source, hazard }: WarningAlert): string =>
  [eventKey, threat, level, severity, source, hazard].join();

export function draftOf(name: string, alike: WarningAlert[], round: number, now: number): Draft {
  const first = alike[0]!;
  return {
    ...pushableOf(first),
    name,
    round,
    kind: 'alert',
    label: first.event,
    eventKey: first.eventKey,
    thread: first.eventKey,
    threat: first.threat,
    parts: alike.map((alert) => partOf(alert, now)),
  };
}
