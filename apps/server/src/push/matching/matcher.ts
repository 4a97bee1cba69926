import { setImmediate as breathe } from 'node:timers/promises';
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
  renewAt: number;
}

const candidateAt = (device: number, place: DevicePlace | undefined): Candidate[] =>
  place ? [{ place: placeNumber(device, place.slot), part: 0, profile: place.profile }] : [];

/** Finds the recipients of stored notices. After each chunk it turns to whichever notice is most urgent. */
export class Matcher {
  readonly #machinery: Machinery;

  constructor(machinery: Machinery) {
    this.#machinery = machinery;
  }

  /** Resolves when no notice is left for this process to match. */
  async run(): Promise<void> {
    const { jobs, log, db } = this.#machinery;
    const begun: Match[] = [];
    while (!jobs.signal.aborted) {
      const overtaking = await this.#begin(begun.at(-1)?.claim.notice.priority);
      if (overtaking) begun.push(overtaking);
      const match = begun.at(-1);
      if (!match) return;
      try {
        if (await this.#advance(match)) continue;
      } catch (error) {
        // One subject's fault must not hold up the others' notices. This one is tried again when its lease ends.
        log.error({ kind: match.claim.notice.kind, err: error }, 'Could not match a notice');
      }
      begun.pop();
    }
    const unfinished = begun.map(({ claim }) => claim.notice.id);
    if (unfinished.length)
      await db.updateTable('push_notices').set({ match_due_at: 0 }).where('id', 'in', unfinished).execute();
  }

  async #begin(moreUrgentThan = 2 ** 30): Promise<Match | undefined> {
    const { db, notices, kinds, clock } = this.#machinery;
    const waiting = await db
      .selectFrom('push_notices')
      .select('id')
      .where('match_due_at', '<=', Date.now())
      .where('expires_at', '>', clock.now())
      .where('stopped', '=', 0)
      .where('priority', '<', moreUrgentThan)
      .orderBy('priority')
      .orderBy('id')
      .execute();
    for (const { id } of waiting) {
      const notice = await notices.get(id);
      const rules = kinds.get(notice.kind);
      if (!rules || rules.knows?.(notice) === false) continue;
      const { numUpdatedRows } = await this.#lease(id)
        .where('match_due_at', '<=', Date.now())
        .executeTakeFirst();
      if (!numUpdatedRows) continue;
      return {
        claim: new Claim(notice, this.#machinery),
        chunks: this.#candidates(notice),
        renewAt: Date.now() + LEASE_MS / 2,
      };
    }
    return undefined;
  }

  #lease(id: number) {
    return this.#machinery.db
      .updateTable('push_notices')
      .set({ match_due_at: Date.now() + LEASE_MS })
      .where('id', '=', id);
  }

  /** Resolves to false when the notice is finished. */
  async #advance(match: Match): Promise<boolean> {
    const { db, metrics } = this.#machinery;
    const { claim, chunks } = match;
    const next = await chunks.next();
    if (!next.done && (await claim.take(next.value))) {
      if (Date.now() > match.renewAt) {
        await this.#lease(claim.notice.id).execute();
        match.renewAt = Date.now() + LEASE_MS / 2;
      }
      return true;
    }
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
