// The center's own files are read, and not its GeoJSON service, which keeps features that have expired.
import type { PeakSurge, SurgeAlertArea } from '@storm/core/storms/surge';
import { reasonOf, type Poll } from '../../runtime/polling/source.ts';
import type { WorkerPool } from '../../runtime/workers.ts';
import type { Cone } from './nhc-maps.worker.ts';
import { isAtlantic, type ListedStorm, type Product } from './storm-list.ts';

export type MapReaders = WorkerPool<typeof import('./nhc-maps.worker.ts')>;
type Needs = Pick<Poll<unknown>, 'upstream' | 'reject'> & { readers: MapReaders };

/** What a file held, and which issue of it that was. */
export interface Download<Content> {
  version: string;
  content: Content;
}

export interface StormMaps {
  cone?: Download<Cone>;
  peakSurge?: Download<PeakSurge[]>;
  surgeAlerts?: Download<SurgeAlertArea[]>;
}

/** Peak surge files reach 3 MB. */
const LIMITS = { maxBytes: 8 * 2 ** 20, timeoutMs: 30_000 };

/** A corrected file keeps its address, so the time of its last change counts too. */
export function versionOf(product: Product): string | undefined {
  const link =
    product?.zipFile ??
    product?.zipFile5km ??
    product?.kmzFile ??
    product?.peakSurgeKMLFile ??
    product?.kmlFile;
  return link ? `${link} ${product?.fileUpdateTime}` : undefined;
}

async function downloadCone({ trackCone, windWatchesWarnings }: ListedStorm, needs: Needs): Promise<Cone> {
  const { upstream, readers } = needs;
  try {
    if (trackCone?.zipFile)
      return await readers.run('readConeZip', await upstream.bytes(trackCone.zipFile, LIMITS));
  } catch (error) {
    if (!trackCone?.kmzFile) throw error;
  }
  const [cone, coasts] = await Promise.all(
    [trackCone?.kmzFile, windWatchesWarnings?.kmzFile].map(async (link) =>
      link ? upstream.bytes(link, LIMITS) : undefined,
    ),
  );
  return readers.run('readConeKmz', { cone: cone!, coasts });
}

/** Downloads the map files that have changed. One that fails leaves its last copy, under that copy's number. */
export async function gatherMaps(storm: ListedStorm, held: StormMaps, needs: Needs): Promise<StormMaps> {
  const { upstream, readers, reject } = needs;
  const { id: stormId, peakSurgeKML, stormSurgeWatchWarningGIS: surgeAlerts } = storm;

  async function refresh<Name extends keyof StormMaps>(
    name: Name,
    product: Product,
    download: () => Promise<NonNullable<StormMaps[Name]>['content']>,
  ): Promise<StormMaps[Name]> {
    const version = versionOf(product);
    if (!version || version === held[name]?.version) return held[name];
    try {
      return { version, content: await download() } as StormMaps[Name];
    } catch (error) {
      reject(`${stormId} ${name}: ${reasonOf(error)}`);
      return held[name];
    }
  }

  const cone = await refresh('cone', storm.trackCone, () => downloadCone(storm, needs));
  if (!isAtlantic(storm)) return { cone };
  return {
    cone,
    peakSurge: await refresh('peakSurge', peakSurgeKML, async () => {
      const bytes = await upstream.bytes(peakSurgeKML!.peakSurgeKMLFile!, LIMITS);
      return readers.run('readPeakSurge', { bytes, stormId });
    }),
    surgeAlerts: await refresh('surgeAlerts', surgeAlerts, async () => {
      const bytes = await upstream.bytes(surgeAlerts!.kmlFile!, LIMITS);
      return readers.run('readSurgeAlerts', { bytes, stormId, advisory: surgeAlerts?.advNum ?? '' });
    }),
  };
}
