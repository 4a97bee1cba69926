import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import { resumeAfterOutage } from '../sending/resume.ts';
import { FanOut } from './fan-out.ts';
import { MOST_PER_RECHECK, type Recheck, type Recipient } from './rechecks.ts';

interface DueRow {
  id: number;
  dueAt: number;
  noticeId: number | null;
  entries: unknown[];
}

/** Works through the phones that are due a recheck. A row goes only afterwards, as checking twice is harmless. */
export class Rechecker {
  readonly #context: PushContext;
  readonly #catchUp: (rechecks: Recheck[]) => Promise<void>;
  /** Each alert of a night holds a phone until the same morning, and one recheck then covers them all. */
  #woken = { at: 0, devices: new Set<number>() };

  constructor(context: PushContext, catchUp: (rechecks: Recheck[]) => Promise<void>) {
    this.#context = context;
    this.#catchUp = catchUp;
  }

  /** Resolves to whether any were due. */
  async run(): Promise<boolean> {
    const { db, jobs } = this.#context;
    let foundAny = false;
    for (; !jobs.signal.aborted; await yieldToEventLoop()) {
      const due = await this.#due();
      if (!due.length) {
        if (await resumeAfterOutage(this.#context)) continue;
        break;
      }
      foundAny = true;
      const { noticeId } = due[0]!;
      const [ids, entries] = [due.map(({ id }) => id), due.flatMap((row) => row.entries)];
      await (noticeId === null ? this.#recheck(due) : this.#release(noticeId, entries as Recipient[]));
      await db.deleteFrom('push_rechecks').where('id', 'in', ids).execute();
    }
    return foundAny;
  }

  /** The first rows that are due, as far as they are of one sort and fit in one go. */
  async #due(): Promise<DueRow[]> {
    const { db, clock } = this.#context;
    const query = db
      .selectFrom('push_rechecks')
      .selectAll()
      .where('due_at', '<=', clock.now())
      .where('awaits', 'is', null);
    const due: DueRow[] = [];
    let size = 0;
    for (const row of await query
      .orderBy('due_at')
      .orderBy('id')
      .limit(MOST_PER_RECHECK / 2)
      .execute()) {
      const entries: unknown[] = JSON.parse(row.entries);
      size += entries.length;
      if (due[0] && (size > MOST_PER_RECHECK || row.notice_id !== due[0].noticeId)) break;
      due.push({ id: row.id, dueAt: row.due_at, noticeId: row.notice_id, entries });
    }
    return due;
  }

  async #recheck(due: DueRow[]): Promise<void> {
    const { at, devices } = this.#woken;
    const isRepeat = (recheck: Recheck, dueAt: number): boolean =>
      dueAt > 0 && dueAt === at && devices.has(recheck.device);
    const rechecks = due.flatMap(({ dueAt, entries }) =>
      (entries as Recheck[]).filter((recheck) => !isRepeat(recheck, dueAt)),
    );
    if (rechecks.length) await this.#catchUp(rechecks);
    for (const { dueAt, entries } of due.filter((row) => row.dueAt > 0)) {
      if (dueAt !== this.#woken.at) this.#woken = { at: dueAt, devices: new Set() };
      for (const { device } of entries as Recheck[]) this.#woken.devices.add(device);
    }
  }

  /** Offers a notice again to the places whose quiet hours held it. */
  async #release(noticeId: number, recipients: Recipient[]): Promise<void> {
    const { notices, devices } = this.#context;
    // Noting its phones as told would keep from them the notice that replaces it.
    if (await notices.isStopped(noticeId)) return;
    const records = await devices.places(recipients.map(({ place }) => deviceOf(place)));
    const candidates = recipients.flatMap((recipient) => {
      const place = records
        .get(deviceOf(recipient.place))
        ?.find(({ slot }) => slot === slotOf(recipient.place));
      return place ? { ...recipient, profile: place.profile } : [];
    });
    await new FanOut(await notices.get(noticeId), this.#context).queue(candidates, { wereHeld: true });
  }
}
