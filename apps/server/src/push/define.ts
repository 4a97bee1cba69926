import type { Pushable } from '@storm/core/push/decision';
import { PUSH_KINDS, toneOfKind, type PushKind } from '@storm/core/push/kinds';
import type { Severity } from '@storm/core/severity';
import type { PushContext } from './context.ts';
import type { Composer, SendNotice } from './notice.ts';

export function pushableOfKind(
  kind: PushKind,
  severity: Severity = PUSH_KINDS[kind].severity,
): Pushable & { kind: PushKind } {
  return { kind, severity, source: PUSH_KINDS[kind].source, tone: toneOfKind(kind, severity) };
}

/** Teaches this process a kind of notice, and returns the way to send one. */
export function defineKind<About>(
  { kinds, notices, db, clock, signals }: PushContext,
  kind: PushKind,
  composer: Composer<About>,
): SendNotice<About> {
  kinds.set(kind, {
    locate: async ({ parts }) => [await composer.locate(parts[0]!.about as About)],
    word: composer.word,
  });
  return async (notice) => {
    const { id, about, label, to, subjectId = id, eventKey = id, thread = eventKey, edition } = notice;
    const { expiresAt = clock.now() + PUSH_KINDS[kind].lifetimeMs } = notice;
    await notices.add(db, {
      ...pushableOfKind(kind, notice.severity),
      name: id,
      label,
      // Those who are singled out get it whatever they have had before.
      eventKey: to ? id : eventKey,
      thread,
      threat: 0,
      round: to ? 0 : (edition ?? 0),
      // No edition is news to a phone for reaching another of its places.
      parts: [{ subjectId, about, expiresAt, since: 0 }],
      to,
      toldBefore: edition,
    });
    signals.match.wake();
  };
}
