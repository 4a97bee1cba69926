import { isStaffPush, type Desk } from '@storm/core/console/desk';
import type { PushProgress } from '@storm/core/push/progress';
import { isWaiting } from '@storm/core/console/safeguards';
import { line } from '@storm/core/console/text';
import { HOUR } from '@storm/core/time';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import type { Api } from '../http/api.ts';
import { HttpError } from '../http/errors.ts';
import { numberParam } from '../http/query.ts';
import type { Push } from '../push/index.ts';
import { audit, readAudit } from './audit.ts';
import { restIdOf } from './bulletins/plan-updates.ts';
import { latestUpdates, newestFirst, type StaffBoard } from './records.ts';
import { accountOf } from './staff/sessions.ts';
import type { Db } from './tables.ts';

const SHIFT_MS = 12 * HOUR;

function deskAt(board: StaffBoard, now: number): Desk {
  const stands = ({ expiresAt }: { expiresAt: string }): boolean => Date.parse(expiresAt) > now;
  const unreleased = newestFirst(board.all('bulletin'), ({ submittedAt }) => submittedAt).filter(
    ({ state, submittedAt }) => state !== 'released' && Date.parse(submittedAt) > now - SHIFT_MS,
  );
  return {
    waiting: unreleased.filter((bulletin) => isWaiting(bulletin, now)),
    unsent: unreleased.filter((bulletin) => !isWaiting(bulletin, now)),
    updates: latestUpdates(board).filter((update) => stands(update) && !update.retraction),
    orders: newestFirst(board.all('order'), ({ issuedAt }) => issuedAt).map(
      ({ area: _area, push: _push, ...order }) => order,
    ),
    edits: newestFirst(board.all('edit').filter(stands), ({ editedAt }) => editedAt),
  };
}

/** The shift's own are asked for by id: in an outbreak, warnings would crowd them and their stop button out. */
async function pushesAt(board: StaffBoard, push: Push, now: number): Promise<PushProgress[]> {
  const orderPushIds = board.all('order').map((order) => order.push.id);
  const ownIds = board
    .all('bulletin')
    .filter(({ submittedAt }) => Date.parse(submittedAt) > now - SHIFT_MS)
    .flatMap(({ id }) => [id, restIdOf(id), ...orderPushIds.filter((pushId) => pushId.startsWith(id))]);
  const [own, latest] = await Promise.all([push.progress(ownIds), push.progress()]);
  return [...own, ...latest.filter(({ id }) => !ownIds.includes(id))].sort(
    (a, b) => b.startedAt - a.startedAt,
  );
}

/** What is in effect, how far each push has come, and who did what. */
export function serveOverview(api: Api, db: Db, board: StaffBoard, clock: Clock, push: Push): void {
  api.get('/desk', async () => deskAt(board, clock.now()));
  api.get('/updates', async () => latestUpdates(board));
  api.get('/pushes', () => pushesAt(board, push, clock.now()));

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
