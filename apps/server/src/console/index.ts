import { ApprovalPolicy } from '@storm/core/console/safeguards';
import { HOUR, SECOND } from '@storm/core/time';
import type { Alerts } from '../alerts/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Counties } from '../counties/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Push } from '../push/index.ts';
import type { Recovery } from '../recovery/index.ts';
import type { Context } from '../runtime/context.ts';
import type { Api } from '../runtime/http/api.ts';
import { readEnv } from '../runtime/settings.ts';
import { ignoreOutage } from '../runtime/store/unavailable.ts';
import { factsAt } from '../situation/facts.ts';
import type { Storms } from '../storms/index.ts';
import type { Water } from '../water/index.ts';
import { pruneAudit } from './audit.ts';
import { PushGateway } from './bulletins/gateway.ts';
import { Publisher } from './bulletins/publisher.ts';
import { serveBulletins } from './bulletins/routes.ts';
import { Clips } from './clips.ts';
import { serveCountyContacts } from './county-contacts.ts';
import { serveCountyOrders } from './county-orders.ts';
import { serveDesk } from './desk/routes.ts';
import { serveEdits } from './edits.ts';
import { serveInbox } from './inbox.ts';
import { serveOpenings } from './openings.ts';
import { explainOutdated } from './outdated.ts';
import { serveOverview } from './overview.ts';
import { servePublicNotices } from './public-notices.ts';
import { StaffRecords } from './staff-records.ts';
import { limitAttempts } from './staff/attempts.ts';
import { printDemoSignIn } from './staff/demo-sign-in.ts';
import { serveOwnAccount } from './staff/own-account.ts';
import { guard, serveSessions } from './staff/sessions.ts';
import { pruneTokens } from './staff/tokens.ts';
import { consoleTables } from './tables.ts';
import { serveTemplates } from './templates/routes.ts';

type Subjects = {
  feeds: Feeds;
  cells: Cells;
  storms: Storms;
  evac: Evac;
  orders: Orders;
  recovery: Recovery;
  counties: Counties;
};

export async function serveConsole(
  context: Context,
  push: Push,
  subjects: Subjects,
  onlyWatched: { alerts: Alerts; water: Water },
): Promise<void> {
  const { api, clock, jobs, settings, sources } = context;
  const { CONSOLE_SECOND_APPROVER: policy } = readEnv(context.env, {
    CONSOLE_SECOND_APPROVER: ApprovalPolicy.default('off'),
  });
  const db = await consoleTables(context.store);
  let isShared = false;
  async function shareRecords(): Promise<void> {
    isShared = false;
    const failures: unknown[] = [];
    // Changes are checked against what the subjects hold, so one that fails must not leave the others behind.
    for (const subject of Object.values(subjects))
      try {
        await subject.readStaffRecords(records);
      } catch (error) {
        failures.push(error);
      }
    if (failures.length) throw failures[0];
    isShared = true;
  }
  // A subject that fails to take its part must not stop staff from publishing. The job tries again, and logs.
  const records = new StaffRecords(db, () => shareRecords().catch(() => {}));
  const gateway = new PushGateway(push, records, subjects.recovery);
  const clips = new Clips(db, settings.dataDir);
  const publisher = new Publisher({
    records,
    gateway,
    clips,
    orders: subjects.orders,
    evac: subjects.evac,
    recovery: subjects.recovery,
    factsAt: (point) => factsAt({ ...subjects, ...onlyWatched, clock }, point),
    clock,
    mode: settings.mode,
    policy,
  });
  await records.sync().catch(ignoreOutage);

  jobs.every('console-sync', SECOND / 2, async () => {
    await records.sync();
    await gateway.flush();
    if (!isShared) await shareRecords();
  });
  jobs.every('console-retention', HOUR, async () => {
    await records.prune(clock.now());
    await clips.prune(new Set(records.all('update').map(({ content }) => content.clipId)));
    await pruneTokens(db);
    await pruneAudit(db);
  });

  clips.serveToPublic(api, (id) =>
    records.all('update').some(({ content, retraction }) => content.clipId === id && !retraction),
  );
  await api.register(
    async (staffApi: Api) => {
      // The public contract leaves these routes out: only the console's own pages call them.
      staffApi.addHook('onRoute', (route) => void (route.schema = { ...route.schema, hide: true }));
      await guard(staffApi, db, context);
      // A balancer may send the next request to a process that has not yet seen the last one's change.
      staffApi.addHook('preHandler', async ({ account, method }) => {
        // Nor the county message that another has just polled, which a change is checked against.
        if (account && method !== 'GET') await sources.sync();
        await records.sync();
      });
      explainOutdated(staffApi);
      const attempt = await limitAttempts(staffApi, db);
      serveSessions(staffApi, db, attempt);
      serveOwnAccount(staffApi, db, attempt);
      serveBulletins(staffApi, db, publisher, gateway);
      serveTemplates(staffApi, records, clock);
      serveOpenings(staffApi, clock, { ...subjects, ...onlyWatched });
      serveEdits(staffApi, records, clock, subjects);
      serveInbox(staffApi, records, clock, subjects);
      serveCountyOrders(staffApi, records, subjects);
      serveCountyContacts(staffApi, records, clock, subjects.counties);
      servePublicNotices(staffApi, records, clock, subjects);
      serveOverview(staffApi, db, records, clock, { ...subjects, push });
      serveDesk(staffApi, context, records, push, { ...subjects, ...onlyWatched });
      clips.serveToStaff(staffApi);
    },
    { prefix: '/console/api' },
  );
  if (settings.mode === 'drill') printDemoSignIn(api, db);
}
