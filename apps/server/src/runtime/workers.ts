import { join } from 'node:path';
import { Piscina } from 'piscina';
import type { Context } from './context.ts';

/** V8's default lets each thread hold 48 MB of garbage. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8 };
/** Requests in flight would outlive a small young generation, and be copied again and again. */
const NETWORK_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 48 };

type Task = (input: never) => unknown;
type TaskName<Module> = { [Name in keyof Module]: Module[Name] extends Task ? Name : never }[keyof Module];

export interface WorkerPool<Module> {
  run<Name extends TaskName<Module> & string>(
    task: Name,
    input: Parameters<Extract<Module[Name], Task>>[0],
    options?: { signal?: AbortSignal; transferList?: ArrayBuffer[] },
  ): Promise<Awaited<ReturnType<Extract<Module[Name], Task>>>>;
}

interface PoolOptions {
  /** Its tasks come now and then, keep nothing in between and can wait. All such pools share one thread. */
  occasional?: boolean;
  threads?: number;
  /** An idle thread ends after this long and gives its memory back. */
  idleMs?: number;
  /** Tasks beyond this many waiting ones are refused. */
  maxQueue?: number;
  /** Its tasks mostly wait for answers, so a thread takes any number at once. */
  waitsOnNetwork?: boolean;
  /** What the module finds as piscina's `workerData`. */
  workerData?: unknown;
}

/**
 * Opens a pool on the exports of `<name>.worker.ts`, which the build bundles into `dist/workers/`:
 * `workers<typeof import('./tiles.worker.ts')>('tiles').run('render', input)`.
 */
export type OpenWorkers = <Module>(name: string, options?: PoolOptions) => WorkerPool<Module>;

export const workerFile = (distDir: string, name: string): string => join(distDir, 'workers', `${name}.js`);

export function workersIn({ distDir, jobs, log }: Pick<Context, 'distDir' | 'jobs' | 'log'>): OpenWorkers {
  function openPool(
    name: string,
    { threads = 1, idleMs = 30_000, maxQueue = Infinity, waitsOnNetwork, workerData }: PoolOptions,
  ): Piscina {
    const pool = new Piscina({
      minThreads: 0,
      maxThreads: threads,
      idleTimeout: idleMs,
      maxQueue,
      workerData,
      resourceLimits: waitsOnNetwork ? NETWORK_RESOURCE_LIMITS : RESOURCE_LIMITS,
      ...(waitsOnNetwork && { concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER, atomics: 'disabled' }),
    });
    // Without a listener, a thread that dies between tasks takes the server with it.
    pool.on('error', (error) => log.error({ job: name, err: error }, 'A worker thread failed'));
    jobs.onStop(() => pool.destroy());
    return pool;
  }
  const shared = openPool('occasional', { idleMs: 2000 });
  return (name, options = {}) => {
    const pool = options.occasional ? shared : openPool(name, options);
    const filename = workerFile(distDir, name);
    return { run: (task, input, how) => pool.run(input, { ...how, filename, name: task }) };
  };
}
