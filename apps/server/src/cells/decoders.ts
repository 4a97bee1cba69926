import type { OpenWorkers, WorkerPool } from '../runtime/workers.ts';

export type CellDecoders = WorkerPool<typeof import('./cells.worker.ts')>;

export const openDecoders = (workers: OpenWorkers): CellDecoders => workers('cells', { occasional: true });
