import { MINUTE, SECOND } from '@storm/core/time';
import type { StoredFrame } from '../radar/frame-store.ts';
import type { Radar } from '../radar/index.ts';
import type { Source } from '../runtime/polling/source.ts';
import type { OpenWorkers } from '../runtime/workers.ts';
import { historyOf } from './history.ts';
import type { TimedBytes } from './nowcast.worker.ts';

interface Nowcast {
  /** The ids of the national frames behind it. */
  madeFrom: string;
  frames: StoredFrame[];
}

const OLDEST_START_MS = 20 * MINUTE;

/** The nowcast is a source, so that one process computes it and all of them serve it. */
export function nowcastSource(radar: Radar, workers: OpenWorkers): Source<Nowcast> {
  const pool = workers<typeof import('./nowcast.worker.ts')>('nowcast', { occasional: true });

  async function load({ id, validAt }: StoredFrame): Promise<TimedBytes> {
    const frame = await radar.frames.read(id);
    if (!frame) throw new Error('a radar frame is no longer stored');
    return { validAt, bytes: frame.bytes };
  }

  return {
    id: 'nowcast',
    name: 'Rain in the next hour',
    pollEveryMs: 10 * SECOND,
    staleAfterMs: 5 * MINUTE,
    async poll({ previous, now }) {
      const history = historyOf(radar.national.value ?? []);
      if (now - (history.at(-1)?.validAt ?? 0) > OLDEST_START_MS) {
        throw new Error('there are no two recent radar frames');
      }
      const madeFrom = history.map(({ id }) => id).join();
      if (madeFrom === previous?.madeFrom) return previous;
      const frames: StoredFrame[] = [];
      for (const { validAt, bytes } of await pool.run('nextHour', await Promise.all(history.map(load)))) {
        frames.push(await radar.frames.put('nowcast', validAt, bytes));
      }
      await radar.frames.retain('nowcast', frames);
      return { madeFrom, frames };
    },
  };
}
