import { setImmediate as breathe } from 'node:timers/promises';
import type { PushKind } from '@storm/core/push/kinds';
import { SECOND } from '@storm/core/time';
import { placeNumber } from '../devices/grid.ts';
import type { DevicePlace } from '../devices/record.ts';
import type { Machinery } from '../machinery.ts';
import type { StoredNotice } from '../notices.ts';
import { Claim } from './claims.ts';
import { knewOfSlot } from './once.ts';
import { scan, type Candidate } from './scan.ts';

/** Another process starts over after this long. That wastes work but repeats no push. */
const LEASE_MS = 10 * SECOND;
const RECIPIENTS_PER_CHUNK = 2000;

interface Match {
  claim: Claim;
  chunks: AsyncGenerator<Candidate[]>;
}

const idsOf = (matches: Match[]): number[] => matches.map(({ claim }) => claim.notice.id);

const candidateAt = (device: number, place: DevicePlace | undefined): Candidate[] =>
  place ? [{ place: placeNumber(device, place.slot), part: 0, profile: place.profile }] : [];

/** Finds the recipients of stored notices. After each chunk it turns to whichever notice is most urgent. */
export class Matcher {
  readonly #machinery: Machinery;
  #renewAt = 0;

  constructor(machinery: Machinery) {
    this.#machinery = machinery;
  }

  /** Resolves when no notice is left for this process to match. */
  async run(): Promise<void> {
    const { jobs, log } = this.#machinery;
    const begun: Match[] = [];
    while (!jobs.signal.aborted) {
      const overtaking = await this.#begin(begun.at(-1)?.claim.notice.priority);
      if (overtaking) begun.push(overtaking);
      const match = begun.at(-1);
      if (!match) return;
      try {
        await this.#renew(begun);
        if (await this.#advance(match)) continue;
      } catch (error) {
        // One subject's fault must not hold up the others' notices. This one is tried again when its lease ends.
        log.error({ kind: match.claim.notice.kind, err: error }, 'Could not match a notice');
      }
      begun.pop();
    }
    if (begun.length) await this.#dueAt(0, idsOf(begun)).execute();
  }

  async #begin(moreUrgentThan = 2 ** 30): Promise<Match | undefined> {
    const { db, notices, kinds, clock } = this.#machinery;
    const waiting = await db
      .selectFrom('push_notices')
      .select(['id', 'kind', 'name'])
      .where('match_due_at', '<=', Date.now())
      .where('expires_at', '>', clock.now())
      .where('stopped', '=', 0)
      .where('priority', '<', moreUrgentThan)
      .orderBy('priority')
      .orderBy('id')
      .execute();
    for (const { id, kind, name } of waiting) {
      const rules = kinds.get(kind as PushKind);
      if (!rules || rules.knows?.(name) === false) continue;
      const notice = await notices.get(id);
      if (!(await this.#lease(notice))) continue;
      return { claim: new Claim(notice, this.#machinery), chunks: this.#candidates(notice) };
    }
    return undefined;
  }

  async #lease(notice: StoredNotice): Promise<boolean> {
    if (await this.#mustWait(notice)) return false;
    const { numUpdatedRows } = await this.#dueAt(Date.now() + LEASE_MS, [notice.id])
      .where('match_due_at', '<=', Date.now())
      .executeTakeFirst();
    if (!numUpdatedRows) return false;
    // Another process may have leased the other message in the same moment.
    if (!(await this.#mustWait(notice))) return true;
    await this.#dueAt(0, [notice.id]).execute();
    return false;
  }

  /**
   * Whether another round of the event is being matched. Until that has noted all of a phone's covered places, this
   * one would take them for places that it newly reaches. A rise in the threat is pushed anyway, and never waits.
   */
  async #mustWait({ eventKey, round, threat }: StoredNotice): Promise<boolean> {
    const { db, notices } = this.#machinery;
    if (!round) return false;
    const leased = db
      .selectFrom('push_notices')
      .select('id')
      .where('event_key', '=', eventKey)
      .where('match_due_at', '>', Date.now());
    const others = await Promise.all((await leased.execute()).map(({ id }) => notices.get(id)));
    return others.some((other) => other.round !== round && other.threat >= threat);
  }

  /** Also for the notices that were overtaken. */
  async #renew(begun: Match[]): Promise<void> {
    if (Date.now() < this.#renewAt) return;
    this.#renewAt = Date.now() + LEASE_MS / 4;
    await this.#dueAt(Date.now() + LEASE_MS, idsOf(begun))
      .where('match_due_at', '>', 0)
      .execute();
  }

  #dueAt(time: number, ids: number[]) {
    return this.#machinery.db.updateTable('push_notices').set({ match_due_at: time }).where('id', 'in', ids);
  }

  /** Resolves to false when the notice is finished. */
  async #advance({ claim, chunks }: Match): Promise<boolean> {
    const { db, metrics } = this.#machinery;
    const next = await chunks.next();
    if (!next.done && (await claim.take(next.value))) return true;
    await db
      .updateTable('push_notices')
      .set({ match_due_at: null, passed_over: JSON.stringify(claim.passedOver) })
      .where('id', '=', claim.notice.id)
      .execute();
    for (const [because, places] of Object.entries(claim.passedOver))
      metrics.passedOver.inc({ because }, places);
    return false;
  }

  async *#candidates(notice: StoredNotice): AsyncGenerator<Candidate[]> {
    const { db, devices, ledger, kinds } = this.#machinery;
    const { locate, choose = (_, told) => told[0] } = kinds.get(notice.kind)!;
    if (!notice.to) {
      yield* scan(db, notice.kind, await locate(notice));
    } else if ('phoneCode' in notice.to) {
      const id = await devices.find(notice.to.phoneCode);
      if (id !== undefined) yield candidateAt(id, (await devices.places([id])).get(id)?.[0]);
    } else {
      for await (const told of ledger.recipients(notice.to.recipientsOf, RECIPIENTS_PER_CHUNK)) {
        await breathe();
        yield [...(await devices.places([...told.keys()]))].flatMap(([id, places]) => {
          const known = places.filter(({ slot }) => knewOfSlot(told.get(id)!, slot));
          return candidateAt(id, choose(notice, known.length ? known : places));
        });
      }
    }
  }
}
