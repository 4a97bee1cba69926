// Each of these is a source of its own, so that a slow or broken one never holds up an advisory.
import type { ModelCycle } from '@storm/core/storms/models';
import type { ArrivalMap, PastPoint } from '@storm/core/storms/storm';
import { MINUTE } from '@storm/core/time';
import { reasonOf, type Poll, type Source } from '../../runtime/polling/source.ts';
import { UpstreamError } from '../../runtime/upstream/upstream.ts';
import type { WorkerPool } from '../../runtime/workers.ts';
import { fetchStormList, isAtlantic, type ListedStorm } from '../nhc/storm-list.ts';
import { versionOf, type Download } from '../nhc/storm-maps.ts';
import { pastTrackOf, readDeck } from './deck.ts';

type Readers = WorkerPool<typeof import('./nhc-guidance.worker.ts')>;
export type ByStorm<Held> = Partial<Record<string, Held>>;

const DECKS = 'https://ftp.nhc.noaa.gov/atcf';

/** A source that holds one thing for each listed storm. A storm whose file fails keeps what it had. */
function forEachStorm<Held>(
  names: Pick<Source<unknown>, 'id' | 'name'>,
  pollEveryMs: number,
  read: (storm: ListedStorm, held: Held | undefined, poll: Poll<unknown>) => Promise<Held | undefined>,
): Source<ByStorm<Held>> {
  return {
    ...names,
    pollEveryMs,
    async poll(poll) {
      const { storms, unreadable } = await fetchStormList(poll);
      const value = Object.fromEntries(
        Object.entries(poll.previous ?? {}).filter(([stormId]) => unreadable.includes(stormId)),
      );
      const failures: unknown[] = [];
      async function renew(storm: ListedStorm): Promise<void> {
        const held = poll.previous?.[storm.id];
        try {
          value[storm.id] = await read(storm, held, poll);
        } catch (error) {
          value[storm.id] = held;
          // A new storm has no files for its first hours.
          if (!held && error instanceof UpstreamError && error.status === 404) return;
          failures.push(error);
          poll.reject(`${storm.id}: ${reasonOf(error)}`);
        }
      }
      await Promise.all(storms.map(renew));
      if (failures.length && failures.length >= storms.filter(isAtlantic).length) throw failures[0];
      return value;
    },
  };
}

export const pastTracksSource = forEachStorm<PastPoint[]>(
  { id: 'nhc-past-tracks', name: 'NHC past tracks' },
  10 * MINUTE,
  async ({ id }, _, { upstream }) =>
    pastTrackOf(readDeck(await upstream.text(`${DECKS}/btk/b${id}.dat`, { maxBytes: 2 ** 20 }))),
);

export function modelsSource(readers: Readers): Source<ByStorm<ModelCycle>> {
  return forEachStorm<ModelCycle>(
    { id: 'nhc-models', name: 'Hurricane model tracks' },
    15 * MINUTE,
    async (storm, _, { upstream }) => {
      if (!isAtlantic(storm)) return undefined;
      const bytes = await upstream.bytes(`${DECKS}/aid_public/a${storm.id}.dat.gz`, { timeoutMs: MINUTE });
      return (await readers.run('readModelDeck', bytes)) ?? undefined;
    },
  );
}

const ARRIVAL_PRODUCTS = {
  earliest: 'earliestArrivalTimeTSWindsGIS',
  mostLikely: 'mostLikelyTimeTSWindsGIS',
} as const;

export function arrivalSource(
  kind: keyof typeof ARRIVAL_PRODUCTS,
  readers: Readers,
): Source<ByStorm<Download<ArrivalMap>>> {
  const names =
    kind === 'earliest'
      ? { id: 'nhc-earliest-arrival', name: 'NHC earliest wind arrival' }
      : { id: 'nhc-likely-arrival', name: 'NHC likely wind arrival' };
  return forEachStorm<Download<ArrivalMap>>(names, 2 * MINUTE, async (storm, held, { upstream }) => {
    const product = storm[ARRIVAL_PRODUCTS[kind]];
    const version = versionOf(product);
    if (!isAtlantic(storm) || !product?.kmzFile || !version || version === held?.version) return held;
    const bytes = await upstream.bytes(product.kmzFile, { maxBytes: 4 * 2 ** 20, timeoutMs: 30_000 });
    return { version, content: await readers.run('readArrivalKmz', { bytes, stormId: storm.id }) };
  });
}
