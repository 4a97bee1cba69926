import { MINUTE } from '@storm/core/time';
import type { Source } from '../../runtime/polling/source.ts';
import { UpstreamError } from '../../runtime/upstream/upstream.ts';
import { fetchStormList, isAtlantic } from '../nhc/storm-list.ts';
import { versionOf, type Download, type MapReaders } from '../nhc/storm-maps.ts';
import type { BandMap } from './band-map.ts';

const LIMITS = { maxBytes: 8 * 2 ** 20, timeoutMs: 30_000 };

/** A source of its own, so that a slow or broken file never holds up an advisory or makes it stale. */
export function windBandsSource(readers: MapReaders): Source<{ map?: Download<BandMap> }> {
  return {
    id: 'nhc-wind-bands',
    name: 'NHC wind chances',
    pollEveryMs: 2 * MINUTE,
    async poll({ upstream, reject, previous = {} }) {
      const storms = (await fetchStormList({ upstream, reject })).storms.filter(isAtlantic);
      if (!storms.length) return {};
      // Every storm links to the same file, whose name begins with its time. For a while after an advisory, none does.
      const newest = storms
        .flatMap(({ windSpeedProbabilitiesGIS: product }) =>
          product?.zipFile5km ? { link: product.zipFile5km, version: versionOf(product)! } : [],
        )
        .sort((a, b) => b.version.localeCompare(a.version))[0];
      if (!newest || newest.version === previous.map?.version) return previous;
      try {
        const content = await readers.run('readBandZip', await upstream.bytes(newest.link, LIMITS));
        return { map: { version: newest.version, content } };
      } catch (error) {
        // A new storm has no files for its first hours.
        if (!previous.map && error instanceof UpstreamError && error.status === 404) return previous;
        throw error;
      }
    },
  };
}
