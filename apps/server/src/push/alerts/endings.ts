import { classify } from '@storm/core/alerts/classify';
import type { LatLon } from '@storm/core/geo/point';
import { groupBy } from '@storm/core/group-by';
import { getsEndedNotice } from '@storm/core/push/decision';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { Alerts, Ending } from '../../alerts/index.ts';
import { digestOf } from '../../runtime/digest.ts';
import type { PushContext } from '../context.ts';
import type { Draft } from '../notices.ts';
import { wordEnded, type Ended } from './wording.ts';

const { source, severity, lifetimeMs } = PUSH_KINDS.ended;

function draftOf(name: string, { eventKey, event, reason, endedAt }: Ending): Draft {
  return {
    source,
    severity,
    tone: 'quiet',
    name,
    kind: 'ended',
    label: `${event} ended`,
    eventKey: `${eventKey}:ended`,
    thread: eventKey,
    threat: 0,
    round: 0,
    parts: [
      {
        subjectId: eventKey,
        about: { event, reason, endedAt } satisfies Ended,
        expiresAt: Date.parse(endedAt) + lifetimeMs,
      },
    ],
    to: { recipientsOf: eventKey },
  };
}

/** Stops the pushes of events that are over, and quietly tells those who were sheltering. */
export class Endings {
  readonly #context: PushContext;
  readonly #alerts: Alerts;
  #handled = new Set<string>();

  constructor(context: PushContext, alerts: Alerts) {
    this.#context = context;
    this.#alerts = alerts;
    const isWarned = (place: LatLon): boolean => alerts.at(place).some(getsEndedNotice);
    context.kinds.set('ended', {
      knows: (name) => this.#current().has(name),
      locate: () => [],
      // A new warning overtakes this notice while it waits in the queue.
      word: (ended: Ended, place, reader) => (isWarned(place) ? undefined : wordEnded(ended, place, reader)),
      choose: ({ thread }, notified) => {
        if (notified.some(isWarned)) return undefined;
        const endings = alerts
          .endings()
          .filter((ending) => ending.eventKey === thread && this.#isCertain(ending));
        return notified.find((place) => endings.some((ending) => ending.appliesTo(place)));
      },
    });
  }

  /** Time running out proves nothing until a later list shows that the alert was not extended. */
  #isCertain({ reason, endedAt }: Ending): boolean {
    return reason !== 'expired' || this.#alerts.isListedSince(endedAt);
  }

  /** Each event's latest ending. Its name changes with what is left of the event, which may free more places. */
  #current(): Map<string, { ending: Ending; goesOn: boolean }> {
    const certain = this.#alerts.endings().filter((ending) => this.#isCertain(ending));
    const active = groupBy(this.#alerts.active(), ({ alert }) => alert.eventKey);
    return new Map(
      [...groupBy(certain, ({ eventKey }) => eventKey)].map(([eventKey, endings]) => {
        const left = (active.get(eventKey) ?? []).map(({ alert }) => alert.id).sort();
        const name = `ended:${digestOf([eventKey, endings[0]!.endedAt, endings.length, ...left].join())}`;
        return [name, { ending: endings[0]!, goesOn: left.length > 0 }];
      }),
    );
  }

  async announce(stop: (eventKey: string) => Promise<void>): Promise<void> {
    const { db, ledger, notices, clock, signals } = this.#context;
    const current = this.#current();
    this.#handled = new Set([...this.#handled].filter((name) => current.has(name)));
    for (const [name, { ending, goesOn }] of current) {
      if (this.#handled.has(name)) continue;
      const { eventKey, event, reason, endedAt } = ending;
      if (await ledger.knows(eventKey)) {
        if (!goesOn) await stop(eventKey);
        const isWorthTelling =
          reason !== 'upgraded' &&
          clock.now() < Date.parse(endedAt) + lifetimeMs &&
          getsEndedNotice(classify({ event, severity: null, damageThreat: null }));
        if (isWorthTelling) await notices.add(db, draftOf(name, ending));
        signals.match.wake();
      }
      this.#handled.add(name);
    }
  }
}
