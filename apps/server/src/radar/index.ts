import type { Context } from '../context.ts';
import type { Watched } from '../sources/source.ts';
import { FrameStore, type StoredFrame } from './frame-store.ts';

export interface Radar {
  /** NOAA's national frames of the past hour, oldest first, 2 to 6 minutes apart. */
  national: Watched<StoredFrame[]>;
  frames: FrameStore;
  /** Puts these frames on `/radar` and `/radar/point` as the nowcast. */
  showNowcast(frames: readonly StoredFrame[]): void;
}

export async function serveRadar({ store, clock, sources }: Context): Promise<Radar> {
  const national = await sources.watch<StoredFrame[]>({
    id: 'mrms',
    pollEveryMs: 60_000,
    poll: async () => [],
  });
  return { national, frames: await FrameStore.open(store, clock), showNowcast() {} };
}
