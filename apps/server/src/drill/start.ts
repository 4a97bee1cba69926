import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Context } from '../runtime/context.ts';
import type { DrillStart } from './drill.worker.ts';

/**
 * Starts the loopback mirror that plays every outside service, and returns its address. The drill thus
 * crosses the same adapters as live weather, and no real push provider can be reached from it.
 */
export async function startDrill({
  distDir,
  store,
  clock,
  jobs,
}: Pick<Context, 'distDir' | 'store' | 'clock' | 'jobs'>): Promise<string> {
  const firstStartedAt = Number(await store.fact('drill-started-at', () => String(clock.now())));
  const workerData: DrillStart = { firstStartedAt, clockStart: clock.now() };
  const worker = new Worker(join(distDir, 'workers', 'drill.js'), { workerData });
  jobs.onStop(() => worker.terminate());
  const [address] = await once(worker, 'message');
  return address;
}
