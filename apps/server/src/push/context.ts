import type { ProviderName } from '@storm/core/push/registration';
import type { Context } from '../runtime/context.ts';
import { WakeSignal } from './wake-signal.ts';
import { logErrorsTo, type LogError } from './log-error.ts';
import { Devices } from './devices/devices.ts';
import { Profiles } from './devices/profiles.ts';
import { Ledger } from './matching/ledger.ts';
import { pushMetrics, type PushMetrics } from './metrics.ts';
import { Notices, type Kinds } from './notices.ts';
import { openProviders } from './providers/index.ts';
import type { Provider } from './providers/provider.ts';
import { storedWebPushKeys, type WebPushKeys } from './providers/web-push.ts';
import { Outbox } from './sending/outbox.ts';
import { ProviderHealth } from './sending/provider-health.ts';
import type { Standing } from './sending/waiting.ts';
import { PUSH_MIGRATIONS, type PushDb } from './tables.ts';

/** What the stages of a push share. */
export interface PushContext extends Pick<Context, 'clock' | 'jobs' | 'log' | 'settings'> {
  logError: LogError;
  db: PushDb;
  profiles: Profiles;
  devices: Devices;
  notices: Notices;
  ledger: Ledger;
  outbox: Outbox;
  kinds: Kinds;
  /** Each lists what is in effect now. */
  standing: (() => Standing[])[];
  providers: Map<ProviderName, Provider>;
  providerHealth: ProviderHealth;
  webPushKeys: () => Promise<WebPushKeys>;
  metrics: PushMetrics;
  signals: Record<'match' | 'recheck' | 'send', WakeSignal>;
}

export async function openPushContext(context: Context): Promise<PushContext> {
  const { store, clock, jobs, log, settings } = context;
  const db = await store.tables('push', PUSH_MIGRATIONS);
  const webPushKeys = storedWebPushKeys(store);
  const profiles = new Profiles(db, clock);
  return {
    clock,
    jobs,
    log,
    logError: logErrorsTo(log, clock),
    settings,
    db,
    profiles,
    devices: new Devices(db, profiles, context),
    notices: new Notices(db, clock),
    ledger: new Ledger(db, clock),
    outbox: new Outbox(db, clock),
    kinds: new Map(),
    standing: [],
    providers: openProviders(context, db, webPushKeys),
    providerHealth: new ProviderHealth(clock),
    webPushKeys,
    metrics: pushMetrics(context.metrics, db),
    signals: { match: new WakeSignal(), recheck: new WakeSignal(), send: new WakeSignal() },
  };
}
