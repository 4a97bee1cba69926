import { addTo } from '@storm/core/group-by';
import { decide, type PushDecision, type Pushable } from '@storm/core/push/decision';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { ProviderName } from '@storm/core/push/registration';
import { DAY } from '@storm/core/time';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { Profiles } from '../devices/profiles.ts';
import type { Machinery } from '../machinery.ts';
import type { StoredNotice } from '../notices.ts';
import { noteEvent, noteRation, rationKey, type Book, type Verdict } from './once.ts';
import { CAUGHT_UP, recheckRows, storeRechecks, type Recipient } from './rechecks.ts';
import type { Candidate } from './scan.ts';

type Ruling = PushDecision & { provider: ProviderName };

/** What each profile decides about one notice, worked out when the profile is first met. */
export class Rulings extends Map<number, Ruling> {
  readonly #decide: (profile: Parameters<typeof decide>[1]) => PushDecision;

  /** Without a pushable, everyone wants it. */
  constructor(pushable: Pushable | undefined, now: () => number) {
    super();
    this.#decide = (rules) => (pushable ? decide(pushable, rules, now()) : { send: true, because: 'wanted' });
  }

  async meet(candidates: readonly Candidate[], profiles: Profiles): Promise<void> {
    const unmet = new Set<number>();
    for (const { profile } of candidates) if (!this.has(profile)) unmet.add(profile);
    for (const [id, rules] of await profiles.load(unmet))
      this.set(id, { ...this.#decide(rules), provider: rules.provider });
  }
}

/** Those who are singled out get a notice whatever they chose, but for an ending from a source that they switched off. */
function judgedAs(notice: StoredNotice): Pushable | undefined {
  if (notice.kind === 'ended') return { ...notice, severity: 'extreme' };
  return notice.to && !notice.heedsChoices ? undefined : notice;
}

interface OnceRule {
  keys: string[];
  note(bookOf: (key: string) => Book, place: number): Verdict;
}

function onceRuleOf(notice: StoredNotice, now: number): OnceRule {
  const { ration } = PUSH_KINDS[notice.kind];
  if (!ration) {
    return {
      keys: [notice.eventKey],
      note: (bookOf, place) => noteEvent(bookOf(notice.eventKey), deviceOf(place), slotOf(place), notice),
    };
  }
  const [today, yesterday] = [rationKey(ration, now), rationKey(ration, now - DAY)];
  return {
    keys: [today, yesterday],
    note: (bookOf, place) =>
      noteRation({ today: bookOf(today), yesterday: bookOf(yesterday) }, deviceOf(place), ration, now),
  };
}

/** Turns one notice's covered places into queued pushes, a chunk at a time. */
export class Claim {
  /** Places that were not notified, by reason. */
  readonly passedOver: Record<string, number> = {};
  readonly notice: StoredNotice;
  readonly #machinery: Machinery;
  readonly #rulings: Rulings;

  constructor(notice: StoredNotice, machinery: Machinery) {
    this.notice = notice;
    this.#machinery = machinery;
    this.#rulings = new Rulings(judgedAs(notice), () => machinery.clock.now());
  }

  /** Resolves to false once the notice has been stopped. */
  async take(candidates: readonly Candidate[]): Promise<boolean> {
    if (!candidates.length) return true;
    const { ledger, outbox, profiles, clock, bells } = this.#machinery;
    const { notice } = this;
    await this.#rulings.meet(candidates, profiles);
    const rule = onceRuleOf(notice, clock.now());
    const { stopped } = await ledger.update(rule.keys, async (db, bookOf) => {
      const queued = new Map<ProviderName, Recipient[]>();
      const held = new Map<number, Recipient[]>();
      for (const candidate of candidates) {
        const ruling = this.#rulings.get(candidate.profile)!;
        const verdict = ruling.send ? rule.note(bookOf, candidate.place) : ruling;
        if (verdict.send) addTo(queued, ruling.provider, candidate);
        else this.passedOver[verdict.because] = (this.passedOver[verdict.because] ?? 0) + 1;
        if (verdict.because === 'quiet-hours') addTo(held, verdict.until, candidate);
      }
      const rechecks = [...held].flatMap(([until, recipients]) => this.#holding(recipients, until));
      await storeRechecks(db, rechecks);
      const count = await outbox.add(db, notice, queued);
      return db
        .updateTable('push_notices')
        .set((is) => ({ matched: is('matched', '+', count) }))
        .where('id', '=', notice.id)
        .returning('stopped')
        .executeTakeFirstOrThrow();
    });
    bells.send.ring();
    return !stopped;
  }

  #holding(recipients: Recipient[], until: number): ReturnType<typeof recheckRows> {
    const { kind, id, parts } = this.notice;
    // An alert or order may be updated, lifted or joined by others before morning, so the phone is looked at anew.
    if (CAUGHT_UP.includes(kind))
      return recheckRows(
        recipients.map(({ place }) => ({ device: deviceOf(place), newSlots: 0 })),
        until,
      );
    if (PUSH_KINDS[kind].ration) return [];
    const lasting = recipients.filter(({ part }) => parts[part]!.expiresAt > until);
    return recheckRows(
      lasting.map(({ place, part }) => ({ place, part })),
      until,
      id,
    );
  }
}
