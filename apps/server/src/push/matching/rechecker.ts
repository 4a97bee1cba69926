import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { Machinery } from '../machinery.ts';
import { resumeAfterOutage } from '../sending/resume.ts';
import { Claim } from './claims.ts';
import { MOST_PER_RECHECK, type Look, type Recipient } from './rechecks.ts';

interface Recheck {
  id: number;
  dueAt: number;
  noticeId: number | null;
  entries: unknown[];
}

/** Works through the phones that are due another look. A row goes only afterwards, as looking twice is harmless. */
export class Rechecker {
  readonly #machinery: Machinery;
  readonly #catchUp: (looks: Look[]) => Promise<void>;
  /** Each alert of a night holds a phone until the same morning, and one look then covers them all. */
  #woken = { at: 0, devices: new Set<number>() };

  constructor(machinery: Machinery, catchUp: (looks: Look[]) => Promise<void>) {
    this.#machinery = machinery;
    this.#catchUp = catchUp;
  }

  /** Resolves to whether any were due. */
  async run(): Promise<boolean> {
    const { db, jobs } = this.#machinery;
    let foundAny = false;
    for (; !jobs.signal.aborted; await yieldToEventLoop()) {
      const due = await this.#due();
      if (!due.length) {
        if (await resumeAfterOutage(this.#machinery)) continue;
        break;
      }
      foundAny = true;
      const { noticeId } = due[0]!;
      if (noticeId === null) await this.#look(due);
      else
        await this.#release(
          noticeId,
          due.flatMap(({ entries }) => entries as Recipient[]),
        );
      await db
        .deleteFrom('push_rechecks')
        .where(
          'id',
          'in',
          due.map(({ id }) => id),
        )
        .execute();
    }
    return foundAny;
  }

  /** The first rows that are due, as far as they are of one sort and fit in one go. */
  async #due(): Promise<Recheck[]> {
    const { db, clock } = this.#machinery;
    const query = db
      .selectFrom('push_rechecks')
      .selectAll()
      .where('due_at', '<=', clock.now())
      .where('awaits', 'is', null);
    const due: Recheck[] = [];
    let size = 0;
    for (const row of await query
      .orderBy('due_at')
      .orderBy('id')
      .limit(MOST_PER_RECHECK / 2)
      .execute()) {
      const recheck = {
        id: row.id,
        dueAt: row.due_at,
        noticeId: row.notice_id,
        entries: JSON.parse(row.entries),
      };
      size += recheck.entries.length;
      if (due[0] && (size > MOST_PER_RECHECK || recheck.noticeId !== due[0].noticeId)) break;
      due.push(recheck);
    }
    return due;
  }

  async #look(due: Recheck[]): Promise<void> {
    const { at, devices } = this.#woken;
    const isRepeat = (look: Look, dueAt: number): boolean =>
      dueAt > 0 && dueAt === at && devices.has(look.device);
    const looks = due.flatMap(({ dueAt, entries }) =>
      (entries as Look[]).filter((look) => !isRepeat(look, dueAt)),
    );
    if (looks.length) await this.#catchUp(looks);
    for (const { dueAt, entries } of due.filter((recheck) => recheck.dueAt > 0)) {
      if (dueAt !== this.#woken.at) this.#woken = { at: dueAt, devices: new Set() };
      for (const { device } of entries as Look[]) this.#woken.devices.add(device);
    }
  }

  /** Offers a notice again to the places whose quiet hours held it. */
  async #release(noticeId: number, recipients: Recipient[]): Promise<void> {
    const { notices, devices } = this.#machinery;
    // Noting its phones as told would keep from them the notice that replaces it.
    if (await notices.isStopped(noticeId)) return;
    const records = await devices.places(recipients.map(({ place }) => deviceOf(place)));
    const candidates = recipients.flatMap((recipient) => {
      const place = records
        .get(deviceOf(recipient.place))
        ?.find(({ slot }) => slot === slotOf(recipient.place));
      return place ? { ...recipient, profile: place.profile } : [];
    });
    await new Claim(await notices.get(noticeId), this.#machinery).take(candidates);
  }
}
