import { ApprovalPolicy } from '@storm/core/console/safeguards';
import { HOUR, SECOND } from '@storm/core/time';
import type { Push } from '../push/index.ts';
import type { Context } from '../runtime/context.ts';
import type { Api } from '../runtime/http/api.ts';
import { readEnv } from '../runtime/settings.ts';
import { ignoreOutage } from '../runtime/store/unavailable.ts';
import { pruneAudit } from './audit.ts';
import { Board } from './board.ts';
import { Gateway } from './bulletins/gateway.ts';
import { Publisher } from './bulletins/publisher.ts';
import { serveBulletins } from './bulletins/routes.ts';
import { Clips } from './clips.ts';
import { serveEdits } from './edits.ts';
import { serveInbox } from './inbox.ts';
import { serveOverview } from './overview.ts';
import type { StaffBoard } from './records.ts';
import { share, type Audiences } from './share.ts';
import { limitAttempts } from './staff/attempts.ts';
import { printDemoSignIn } from './staff/demo-sign-in.ts';
import { serveOwnAccount } from './staff/own-account.ts';
import { guard, serveSessions } from './staff/sessions.ts';
import { pruneTokens } from './staff/tokens.ts';
import { consoleTables } from './tables.ts';

export async function serveConsole(context: Context, uses: Audiences & { push: Push }): Promise<void> {
  const { api, clock, jobs, settings } = context;
  const { CONSOLE_SECOND_APPROVER: policy } = readEnv(context.env, {
    CONSOLE_SECOND_APPROVER: ApprovalPolicy.default('off'),
  });
  const db = await consoleTables(context.store);
  let isShared = false;
  async function shareBoard(): Promise<void> {
    isShared = false;
    await share(board, uses);
    isShared = true;
  }
  // A subject that fails to take its part must not stop staff from publishing. The job tries again, and logs.
  const board: StaffBoard = new Board(db, () => shareBoard().catch(() => {}));
  const gateway = new Gateway(uses.push, board);
  const clips = new Clips(db, settings.dataDir);
  const publisher = new Publisher({
    board,
    gateway,
    clips,
    orders: uses.orders,
    evac: uses.evac,
    clock,
    mode: settings.mode,
    policy,
  });
  await board.sync().catch(ignoreOutage);

  jobs.every('console-sync', SECOND / 2, async () => {
    await board.sync();
    await gateway.flush();
    if (!isShared) await shareBoard();
  });
  jobs.every('console-retention', HOUR, async () => {
    await board.prune(clock.now());
    await clips.prune(new Set(board.all('update').map(({ content }) => content.clipId)));
    await pruneTokens(db);
    await pruneAudit(db);
  });

  clips.serveToPublic(api, (id) =>
    board.all('update').some(({ content, retraction }) => content.clipId === id && !retraction),
  );
  await api.register(
    async (staffApi: Api) => {
      // The public contract leaves these routes out: only the console's own pages call them.
      staffApi.addHook('onRoute', (route) => void (route.schema = { ...route.schema, hide: true }));
      await guard(staffApi, db, context);
      // A balancer may send the next request to a process that has not yet seen the last one's change.
      staffApi.addHook('preHandler', () => board.sync());
      const attempt = await limitAttempts(staffApi, db);
      serveSessions(staffApi, db, attempt);
      serveOwnAccount(staffApi, db, attempt);
      serveBulletins(staffApi, db, publisher, gateway);
      serveEdits(staffApi, board, clock, uses);
      serveInbox(staffApi, board, clock, uses);
      serveOverview(staffApi, db, board, clock, uses);
      clips.serveToStaff(staffApi);
    },
    { prefix: '/console/api' },
  );
  if (settings.mode === 'drill') printDemoSignIn(api, db);
}
