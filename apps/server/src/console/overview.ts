import { isStaffPush, type Desk } from '@storm/core/console/desk';
import { needsChecking, type ListedOrder } from '@storm/core/console/order';
import { kindOf } from '@storm/core/orders/summary';
import type { PushProgress } from '@storm/core/push/progress';
import { reworkOf } from '@storm/core/console/rework';
import { isWaiting } from '@storm/core/console/safeguards';
import { line } from '@storm/core/console/text';
import { HOUR } from '@storm/core/time';
import { z } from 'zod';
import type { Evac } from '../evac/index.ts';
import { latestUpdates } from '../feeds/staff.ts';
import type { Orders } from '../orders/index.ts';
import type { Push } from '../push/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { numberParam } from '../runtime/http/query.ts';
import { audit, readAudit } from './audit.ts';
import { restIdOf } from './bulletins/plan-updates.ts';
import { inboxOf } from './inbox.ts';
import { newestFirst } from './record-kinds.ts';
import type { StaffRecords } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';
import type { Db } from './tables.ts';

const SHIFT_MS = 12 * HOUR;

interface Subjects {
  push: Push;
  orders: Orders;
  evac: Evac;
}

function ordersInForce(records: StaffRecords, orders: Orders): ListedOrder[] {
  return orders.all().flatMap((order) => {
    const author = records.get('entry', order.id)?.author;
    const standing = order.counties.flatMap(orders.standingIn).filter((each) => each.order === order);
    const directives =
      author && kindOf(order) === 'lift' ? order.directives : standing.map(({ directive }) => directive);
    return directives.length ? { order, directives, author } : [];
  });
}

function deskAt(records: StaffRecords, subjects: Subjects, now: number): Desk {
  const stands = ({ expiresAt }: { expiresAt: string }): boolean => Date.parse(expiresAt) > now;
  const ofShift = newestFirst(records.all('bulletin'), ({ submittedAt }) => submittedAt).filter(
    ({ submittedAt }) => Date.parse(submittedAt) > now - SHIFT_MS,
  );
  const unreleased = ofShift.filter(({ state }) => state !== 'released');
  return {
    waiting: unreleased.filter((bulletin) => isWaiting(bulletin, now)),
    unsent: unreleased.filter(
      (bulletin) => !isWaiting(bulletin, now) && !reworkOf(bulletin.id, records.all('bulletin')),
    ),
    sent: ofShift.filter(({ state }) => state === 'released'),
    updates: latestUpdates(records).filter((update) => stands(update) && !update.retraction),
    orders: ordersInForce(records, subjects.orders),
    messagesToCheck: inboxOf(records, subjects).filter(needsChecking).length,
    edits: newestFirst(records.all('edit').filter(stands), ({ editedAt }) => editedAt),
  };
}

/** The shift's own are asked for by id: in an outbreak, warnings would crowd them and their stop button out. */
async function pushesAt(records: StaffRecords, push: Push, now: number): Promise<PushProgress[]> {
  const ownIds = records
    .all('bulletin')
    .filter(({ submittedAt }) => Date.parse(submittedAt) > now - SHIFT_MS)
    .flatMap(({ id }) => [id, restIdOf(id)]);
  const [own, latest] = await Promise.all([push.progress(ownIds), push.progress()]);
  return [...own, ...latest.filter(({ id }) => !ownIds.includes(id))].sort(
    (a, b) => b.startedAt - a.startedAt,
  );
}

/** What is in effect, how far each push has come, and who did what. */
export function serveOverview(
  api: Api,
  db: Db,
  records: StaffRecords,
  clock: Clock,
  subjects: Subjects,
): void {
  const { push } = subjects;
  api.get('/desk', async () => deskAt(records, subjects, clock.now()));
  api.get('/updates', async () => latestUpdates(records));
  api.get('/pushes', () => pushesAt(records, push, clock.now()));

  api.post(
    '/pushes/stop',
    { schema: { body: z.object({ id: line(300, 'expected the id of a push') }) } },
    async (request, reply) => {
      const [progress] = await push.progress([request.body.id]);
      if (!progress) throw new HttpError(404, 'not_found', 'There is no such push.');
      if (!isStaffPush(progress))
        throw new HttpError(403, 'not_ours', "Only the storm center's own pushes can be stopped.");
      await push.stop(progress.id);
      await audit(db, accountOf(request).username, 'Stopped a push', `${progress.label} (id ${progress.id})`);
      return reply.code(204).send();
    },
  );

  const querystring = z.object({
    before: numberParam(1, 2 ** 31 - 1)
      .transform(Math.floor)
      .optional(),
  });
  api.get('/audit', { schema: { querystring } }, ({ query }) => readAudit(db, query.before));
}
