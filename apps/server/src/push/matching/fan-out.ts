import { addTo } from '@storm/core/group-by';
import { decide, type PushDecision, type Pushable } from '@storm/core/push/decision';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { ProviderName } from '@storm/core/push/registration';
import { DAY } from '@storm/core/time';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { Profiles } from '../devices/profiles.ts';
import type { PushContext } from '../context.ts';
import type { StoredNotice } from '../notices.ts';
import { knowsOfThreat, noteEvent, noteCapped, capKey, type EventLedger, type Verdict } from './once.ts';
import { PhoneSet } from './phone-set.ts';
import { CAUGHT_UP, phonesOf, recheckRows, storeRechecks, type Recipient } from './rechecks.ts';
import type { Candidate } from './scan.ts';

type ProfileDecision = PushDecision & { provider: ProviderName };

/** What each profile decides about one notice, worked out when the profile is first met. */
export class ProfileDecisions extends Map<number, ProfileDecision> {
  readonly #decide: (profile: Parameters<typeof decide>[1]) => PushDecision;

  /** Without a pushable, everyone wants it. */
  constructor(pushable: Pushable | undefined, now: () => number) {
    super();
    this.#decide = (rules) => (pushable ? decide(pushable, rules, now()) : { send: true, because: 'wanted' });
  }

  async load(candidates: readonly Candidate[], profiles: Profiles): Promise<void> {
    const unknown = new Set<number>();
    for (const { profile } of candidates) if (!this.has(profile)) unknown.add(profile);
    for (const [id, rules] of await profiles.load(unknown))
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
  note(ledgerOf: (key: string) => EventLedger, recipient: Recipient): Verdict;
}

function onceRuleOf(notice: StoredNotice, now: number): OnceRule {
  const { frequencyCap } = PUSH_KINDS[notice.kind];
  if (!frequencyCap) {
    return {
      keys: [notice.eventKey],
      note: (ledgerOf, { place, part }) =>
        noteEvent(
          ledgerOf(notice.eventKey),
          deviceOf(place),
          slotOf(place),
          notice,
          notice.parts[part]!.since,
        ),
    };
  }
  const [today, yesterday] = [capKey(frequencyCap, now), capKey(frequencyCap, now - DAY)];
  return {
    keys: [today, yesterday],
    note: (ledgerOf, { place }) =>
      noteCapped(
        { today: ledgerOf(today), yesterday: ledgerOf(yesterday) },
        deviceOf(place),
        frequencyCap,
        now,
      ),
  };
}

/** Turns one notice's covered places into queued pushes, a chunk at a time. */
export class FanOut {
  /** Places that were not notified, by reason. */
  readonly passedOver: Record<string, number> = {};
  readonly notice: StoredNotice;
  readonly #context: PushContext;
  readonly #decisions: ProfileDecisions;
  readonly #heldPhones = new PhoneSet();
  #heldUntil = 0;

  constructor(notice: StoredNotice, context: PushContext) {
    this.notice = notice;
    this.#context = context;
    this.#decisions = new ProfileDecisions(judgedAs(notice), () => context.clock.now());
  }

  /** Resolves to false once the notice has been stopped. With `wereHeld`, their quiet hours have just ended. */
  async queue(candidates: readonly Candidate[], { wereHeld = false } = {}): Promise<boolean> {
    if (!candidates.length) return true;
    const { ledger, outbox, profiles, clock, signals } = this.#context;
    const { notice } = this;
    await this.#decisions.load(candidates, profiles);
    const rule = onceRuleOf(notice, clock.now());
    const { stopped } = await ledger.update(rule.keys, async (db, ledgerOf) => {
      const queued = new Map<ProviderName, Recipient[]>();
      const held = new Map<number, Recipient[]>();
      for (const candidate of candidates) {
        const decision = this.#decisions.get(candidate.profile)!;
        const verdict = decision.send ? rule.note(ledgerOf, candidate) : decision;
        if (verdict.send) addTo(queued, decision.provider, candidate);
        else this.passedOver[verdict.because] = (this.passedOver[verdict.because] ?? 0) + 1;
        if (verdict.because === 'quiet-hours') addTo(held, verdict.until, candidate);
      }
      const rechecks = [...held].flatMap(([until, recipients]) => this.#holding(recipients, until));
      await storeRechecks(db, rechecks);
      const count = await outbox.add(db, notice, queued);
      const moreHeld = wereHeld ? -count : this.#countHeld(held, queued, ledgerOf);
      return db
        .updateTable('push_notices')
        .set((is) => ({
          matched: is('matched', '+', count),
          held: is('held', '+', moreHeld),
          ...(this.#heldUntil > 0 && { held_until: this.#heldUntil }),
        }))
        .where('id', '=', notice.id)
        .returning('stopped')
        .executeTakeFirstOrThrow();
    });
    signals.send.wake();
    return !stopped;
  }

  /** By how many a chunk changes the number of phones that have the notice for none of their places. */
  #countHeld(
    held: Map<number, Recipient[]>,
    queued: Map<ProviderName, Recipient[]>,
    ledgerOf: (key: string) => EventLedger,
  ): number {
    const { kind, eventKey, threat, parts } = this.notice;
    // Such a notice is over in minutes, and is kept for nobody.
    if (PUSH_KINDS[kind].frequencyCap) return 0;
    const [phones, before] = [this.#heldPhones, this.#heldPhones.size];
    if (before)
      for (const recipients of queued.values())
        for (const { place } of recipients) phones.delete(deviceOf(place));
    for (const [until, recipients] of held) {
      for (const { place, part } of recipients) {
        if (knowsOfThreat(ledgerOf(eventKey).get(deviceOf(place)), threat)) continue;
        phones.add(deviceOf(place));
        if (parts[part]!.expiresAt > until) this.#heldUntil = Math.max(this.#heldUntil, until);
      }
    }
    return phones.size - before;
  }

  #holding(recipients: Recipient[], until: number): ReturnType<typeof recheckRows> {
    const { kind, id, parts } = this.notice;
    // An alert or order may be updated, lifted or joined by others before morning, so the phone is rechecked.
    if (CAUGHT_UP.includes(kind)) return recheckRows(phonesOf(recipients), until);
    if (PUSH_KINDS[kind].frequencyCap) return [];
    const lasting = recipients.flatMap(({ place, part }) =>
      parts[part]!.expiresAt > until ? { place, part } : [],
    );
    return recheckRows(lasting, until, id);
  }
}
