import type { AlertLevel } from '../alerts/alert.ts';
import type { AlertBrief, Facts } from './facts.ts';
import { findingsOf, type Asker, type Findings } from './findings.ts';
import { RULES, type Action, type Reason } from './rules.ts';
import { departureFor, hoursToAllow, type Departure } from './timing.ts';

export interface Situation extends Findings {
  action: Action;
  /** How loudly to say it. Undefined when there is nothing to do, or we do not know. */
  level: AlertLevel | undefined;
  /** The first one decided the action. */
  reasons: Reason[];
  /** The alert that decided, or else the most urgent one. */
  alert: AlertBrief | undefined;
  /** To get away, while leaving is in question. */
  hoursToAllow: number | undefined;
  /** The deadline, counted back by the household's own drive. */
  departure: Departure | undefined;
}

const ABOUT_LEAVING: Action[] = ['leave', 'read-order', 'consider-leaving', 'prepare-to-leave'];

/** The one thing to do now. Every screen, push and page shows this, and works out no answer of its own. */
export function situationOf(facts: Facts, asker: Asker, now: number): Situation {
  const findings = findingsOf(facts, asker, now);
  const applying = RULES.filter(({ applies }) => applies(findings));
  const { action, level, alertIn } = applying[0]!;
  const alert = alertIn?.(findings) ?? findings.alerts[0];
  // Advice to get ready must not tone a warning down to a watch.
  const isUnderWarning = level === 'watch' && alert?.level === 'warning';
  return {
    ...findings,
    action,
    level: isUnderWarning ? 'warning' : (level ?? alert?.level),
    reasons: [...new Set(applying.flatMap(({ reason }) => reason ?? []))],
    alert,
    hoursToAllow:
      findings.deadline && ABOUT_LEAVING.includes(action) ? hoursToAllow(asker.household) : undefined,
    departure:
      findings.deadline && asker.driveKm !== undefined
        ? departureFor(findings.deadline, asker.driveKm, now)
        : undefined,
  };
}
