import { RadarProduct } from '@storm/core/radar/frame';
import { DOWN_AFTER_MS } from '@storm/core/radar/loop';
import { RADAR_SITES, type SiteId } from '@storm/core/radar/sites';
import { MINUTE } from '@storm/core/time';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import type { StoredFrame } from '../frame-store.ts';
import { listingSpan, type Ingest } from '../ingest.ts';
import { listLevel3 } from './bucket.ts';

/** The super-resolution products of the lowest tilt. */
const SCAN_PRODUCTS: Record<RadarProduct, string> = { reflectivity: 'N0B', velocity: 'N0G' };

/** The past hour's frames of each series, oldest first. */
export type Scans = Record<string, StoredFrame[]>;

export const scanSeries = (site: SiteId, product: RadarProduct): string => `${site}-${product}`.toLowerCase();

export function hasRecentScan(frames: readonly StoredFrame[] | undefined, now: number): boolean {
  return frames?.some(({ validAt }) => now - validAt <= DOWN_AFTER_MS) ?? false;
}

const EVERY_SERIES = RadarProduct.options.flatMap((product) =>
  RADAR_SITES.map(({ id }) => ({
    site: id,
    name: scanSeries(id, product),
    format: 'level3' as const,
    product,
  })),
);

/** Florida's own radars. One that is down does not fail the poll: they all have their maintenance days. */
export function nexradSource(bucket: string, ingest: Ingest): Source<Scans> {
  return {
    id: 'nexrad',
    name: 'Local radars (NEXRAD)',
    pollEveryMs: 2 * MINUTE,
    async poll(poll) {
      const { upstream, now, reject, publish } = poll;
      const listings = await Promise.allSettled(
        EVERY_SERIES.map(({ site, product }) =>
          listLevel3(upstream, bucket, { site, product: SCAN_PRODUCTS[product], ...listingSpan(now) }),
        ),
      );
      const failures = listings.filter((listing) => listing.status === 'rejected');
      if (failures.length === listings.length) throw failures[0]!.reason;
      for (const { reason } of failures) reject(reasonOf(reason));

      let scans = poll.previous ?? {};
      // The series take turns, so that every radar has its newest scan before any gets its older ones.
      const turns = new Map(
        EVERY_SERIES.map((series, index) => {
          const files = listings[index]!.status === 'fulfilled' ? listings[index]!.value : [];
          return [series.name, ingest.fillLoop(series, files, scans[series.name] ?? [], poll)];
        }),
      );
      while (turns.size) {
        const before = scans;
        for (const [name, loop] of turns) {
          const { done, value } = await loop.next();
          if (done) turns.delete(name);
          else scans = { ...scans, [name]: value };
        }
        if (scans !== before) await publish(scans);
      }
      for (const [name, frames] of Object.entries(scans)) await ingest.frames.retain(name, frames);
      if (!Object.values(scans).some((frames) => hasRecentScan(frames, now))) {
        throw new Error('no radar has a recent scan');
      }
      return scans;
    },
  };
}
