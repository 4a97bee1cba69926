import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Clock } from './clock.ts';
import type { Api } from './http/api.ts';
import type { Jobs } from './jobs.ts';
import type { OpenLookup } from './polling/lookup.ts';
import type { Poller } from './polling/poller.ts';
import type { Env, Settings } from './settings.ts';
import type { Store } from './store/store.ts';
import type { Upstream } from './upstream/upstream.ts';
import type { OpenWorkers } from './workers.ts';

/** What every subject is built on. */
export interface Context {
  settings: Settings;
  /** For a subject's own settings, through `readEnv`. */
  env: Env;
  /** The folder of the built server, app and console. */
  distDir: string;
  clock: Clock;
  log: Logger;
  metrics: Registry;
  store: Store;
  upstream: Upstream;
  sources: Poller;
  lookup: OpenLookup;
  jobs: Jobs;
  workers: OpenWorkers;
  api: Api;
}
