import { HOUR, SECOND } from '@storm/core/time';
import type { Alerts } from '../alerts/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Lightning } from '../lightning/index.ts';
import type { Context } from '../runtime/context.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import type { Storms } from '../storms/index.ts';
import { catchUp } from './alerts/catch-up.ts';
import { pushAlerts } from './alerts/index.ts';
import { canaryOf } from './canary.ts';
import { CensusTaker, isMatching } from './census.ts';
import { defineKind, pushableOfKind } from './define.ts';
import { openPushContext } from './context.ts';
import { countAudience } from './matching/audience.ts';
import { Matcher } from './matching/matcher.ts';
import { Rechecker } from './matching/rechecker.ts';
import { pushMornings } from './morning/index.ts';
import type { ProviderCheck, Push } from './notice.ts';
import { pushOrders, type OrderPushes } from './orders/index.ts';
import { progressOf } from './progress.ts';
import type { Provider } from './providers/provider.ts';
import { routeDevices } from './routes.ts';
import { LongestWait } from './sending/longest-wait.ts';
import { readReceipts } from './sending/receipts.ts';
import { Sender } from './sending/sender.ts';
import { pushLightning } from './storm-signs/lightning.ts';
import { pushStrongStorms } from './storm-signs/strong-storms.ts';
import { pushStorms } from './storms/storms.ts';
import { clearOld, weighExpoAudience } from './upkeep.ts';

export type { Composer, Coverage, Push, SendNotice } from './notice.ts';

const check = (provider: Provider): Promise<ProviderCheck> =>
  provider.check().then(
    (detail) => ({ provider: provider.name, ok: true, detail }),
    (error: unknown) => ({ provider: provider.name, ok: false, detail: reasonOf(error) }),
  );

interface Subjects {
  alerts: Alerts;
  storms: Storms;
  cells: Cells;
  lightning: Lightning;
}

export async function servePush(
  context: Context,
  { alerts, storms, cells, lightning }: Subjects,
): Promise<Push> {
  const pushContext = await openPushContext(context);
  const { jobs, signals, notices, devices, providers, settings } = pushContext;
  const matcher = new Matcher(pushContext);
  const sender = new Sender(pushContext);
  const longestWait = new LongestWait(pushContext);
  let orderPushes: OrderPushes | undefined;
  const rechecker = new Rechecker(pushContext, async (rechecks) => {
    // An alert stored before these phones registered may already have been matched without them.
    await context.sources.sync();
    await catchUp(pushContext, alerts, rechecks);
    await orderPushes?.catchUp(rechecks);
  });

  const alertPushes = pushAlerts(pushContext, alerts, (eventKey) =>
    notices.expire(eventKey).then(() => sender.dropStale()),
  );
  await routeDevices(context, pushContext);

  signals.match.runJob(jobs, 'push-match', () => matcher.run());
  signals.recheck.runJob(jobs, 'push-recheck', () => rechecker.run());
  signals.send.runJob(jobs, 'push-send', () => sender.start());
  jobs.every('push-drop-stale', SECOND, () => sender.dropStale());
  jobs.every('push-measure-wait', 2 * SECOND, () => longestWait.measure());
  jobs.every('push-receipts', settings.pollEveryMs ?? 30 * SECOND, () =>
    readReceipts(pushContext, providers.get('expo')!.receiptsFor!),
  );
  jobs.every('push-upkeep', HOUR, () => weighExpoAudience(pushContext).then(() => clearOld(pushContext)));
  jobs.onStop(() => sender.finished());

  const push: Push = {
    define: (kind, composer) => defineKind(pushContext, kind, composer),
    followOrders: (subjects) => void (orderPushes = pushOrders(pushContext, subjects)),
    followForecasts: (forecasts) => pushMornings(pushContext, { forecasts, alerts }),
    count: (kind, coverage, severity, eventKey) =>
      countAudience(pushContext, pushableOfKind(kind, severity), coverage, eventKey),
    startCensus: () => new CensusTaker(pushContext.db),
    isMatching: () => isMatching(pushContext.db),
    knowsPhone: async (phoneCode) => (await devices.find(phoneCode)) !== undefined,
    stop: (id) => notices.stop(id).then(() => sender.dropStale()),
    progress: (ids) => progressOf(pushContext, ids),
    checkProviders: () =>
      Promise.all([...providers.values()].filter(({ name }) => name !== 'mailbox').map(check)),
    problems: () => [
      ...(alertPushes.isFailing() ? ['Some alerts are not being turned into pushes.'] : []),
      ...pushContext.providerHealth.failing().map((provider) => `Pushes through ${provider} are failing.`),
      ...longestWait.problems(),
    ],
    oldestWaitingSeconds: () => longestWait.seconds(),
    canary: canaryOf(pushContext),
    async drain() {
      await alertPushes.announce();
      await orderPushes?.announce();
      for (let hadWork = true; hadWork; await sender.finished()) {
        await matcher.run();
        await sender.dropStale();
        const rechecked = await rechecker.run();
        hadWork = (await sender.start()) || rechecked;
      }
    },
  };
  pushLightning(context, push, lightning);
  pushStrongStorms(context, push, cells);
  pushStorms(context, push, { storms, alerts });
  return push;
}
