import { setMaxListeners } from 'node:events';
import { SECOND } from '@storm/core/time';
import type { DestinationStream } from 'pino';
import { Registry } from 'prom-client';
import { startDrill } from './drill/start.ts';
import { nwsPace } from './formats/nws/api.ts';
import { clockFrom, type Clock } from './runtime/clock.ts';
import type { Context } from './runtime/context.ts';
import { createApi } from './runtime/http/api.ts';
import { Jobs } from './runtime/jobs.ts';
import { openLog } from './runtime/log.ts';
import { lookupsIn } from './runtime/polling/lookup.ts';
import { Poller } from './runtime/polling/poller.ts';
import { SOURCE_MIGRATIONS } from './runtime/polling/tables.ts';
import { readSettings, type Env } from './runtime/settings.ts';
import { Store } from './runtime/store/store.ts';
import { PACE_MIGRATIONS } from './runtime/upstream/pace-table.ts';
import { Pacer } from './runtime/upstream/pacer.ts';
import { Upstream } from './runtime/upstream/upstream.ts';
import { workersIn } from './runtime/workers.ts';

export interface ServerOptions {
  env: Env;
  distDir: string;
  drill?: boolean;
  clock?: Clock;
  /** Standard output by default. */
  logTo?: DestinationStream;
}

function watchStore(store: Store, jobs: Jobs): void {
  jobs.every('check-database', SECOND, () => store.check());
  // The checks outlast the other jobs, which could not end while they wait for a database that hangs.
  let lastChecks: NodeJS.Timeout | undefined;
  jobs.signal.addEventListener('abort', () => (lastChecks = setInterval(() => void store.check(), SECOND)));
  jobs.onStop(() => {
    clearInterval(lastChecks);
    return store.close();
  });
}

/** Opens the store and everything else that subjects share. `context.jobs.stop()` closes it all. */
export async function openContext({ env, distDir, drill, ...given }: ServerOptions): Promise<Context> {
  const asked = readSettings(env, { drill });
  const clock = given.clock ?? clockFrom(asked.clockStart);
  const log = await openLog(asked, env, given.logTo);
  const jobs = new Jobs(log);
  setMaxListeners(0, jobs.signal);
  // A stop cuts short every request under way, which is no fault of the services.
  jobs.signal.addEventListener('abort', () => log.isLevelEnabled('warn') && (log.level = 'error'));
  const store = new Store(asked, log, distDir);
  // The drill's own time is kept in the store.
  await (drill ? store.openOrRefuse() : store.open());
  watchStore(store, jobs);

  const settings = drill
    ? { ...asked, mirror: await startDrill({ distDir, env, store, clock, jobs }) }
    : asked;
  // The drill plays the weather service itself, and has no limit.
  const paces = drill ? {} : nwsPace(settings.nwsRequestsPerSecond);
  const pacer = new Pacer(await store.tables('paces', PACE_MIGRATIONS), paces, {
    settings,
    store,
    jobs,
    log,
  });
  const upstream = new Upstream(settings, jobs.signal, pacer);
  const db = await store.tables('sources', SOURCE_MIGRATIONS);
  const basics = { settings, env, distDir, clock, log, jobs, store, upstream };
  return {
    ...basics,
    metrics: new Registry(),
    sources: new Poller(db, basics),
    lookup: lookupsIn(db, basics),
    workers: workersIn(basics),
    api: await createApi(basics),
  };
}
