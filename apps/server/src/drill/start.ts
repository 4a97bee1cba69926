import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { readEnv, type Env } from '../runtime/settings.ts';
import { StartupError } from '../runtime/startup-error.ts';
import type { DrillStart } from './drill.worker.ts';
import { STAGE_NAMES, USUAL_STAGE, type Stage } from './stages.ts';

const DRILL_STAGE = z.enum(STAGE_NAMES, { error: `expected one of ${STAGE_NAMES.join(', ')}` }).optional();

/** A store has seen its drill's warnings and orders, so it can only go on from where it is. */
async function firstStageOf(store: Context['store'], env: Env): Promise<Stage> {
  const asked = readEnv(env, { DRILL_STAGE }).DRILL_STAGE;
  const first = (await store.fact('drill-stage', () => asked ?? USUAL_STAGE)) as Stage;
  if (asked && asked !== first) {
    throw new StartupError(
      `This store's drill began at ${first}. For DRILL_STAGE=${asked}, give an empty store or leave DATA_DIR unset.`,
    );
  }
  return first;
}

/**
 * Starts the loopback mirror that plays every outside service, and returns its address. The drill thus
 * crosses the same adapters as live weather, and no real push provider can be reached from it.
 */
export async function startDrill({
  distDir,
  env,
  store,
  clock,
  jobs,
}: Pick<Context, 'distDir' | 'env' | 'store' | 'clock' | 'jobs'>): Promise<string> {
  const stage = await firstStageOf(store, env);
  const startedAt = Number(await store.fact('drill-started-at', () => String(clock.now())));
  const workerData: DrillStart = { stage, startedAt, clockStart: clock.now() };
  const worker = new Worker(join(distDir, 'workers', 'drill.js'), { workerData });
  jobs.onStop(() => worker.terminate());
  const [address] = await once(worker, 'message');
  return address;
}
