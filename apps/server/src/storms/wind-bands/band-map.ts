import { boundsOf, overlaps, polygonsOf, type Area } from '@storm/core/geo/geometry';
import { NEAR_FLORIDA } from '@storm/core/alerts/status';
import type { ChanceBand } from '@storm/core/storms/impact';
import type { WindThresholdKt } from '@storm/core/storms/strength';
import { toInstant, type Instant } from '@storm/core/time';
import { thinned, unzip } from '../../formats/kml.ts';
import { readLayer } from '../../formats/shapefile.ts';

export interface BandArea {
  band: ChanceBand;
  area: Area;
}

/** The chances of all storms together, near Florida. */
export interface BandMap {
  /** Three hours before the advisories that it belongs to. */
  cycle: Instant;
  /** Highest band first. */
  areas: Record<WindThresholdKt, BandArea[]>;
}

const MEMBER = /(\d{4})(\d\d)(\d\d)(\d\d)_wsp(34|50|64)knt120hr_5km\.(shp|dbf)$/i;

/** Neighbouring bands share their edges, so only points on a straight line may go. */
const TOLERANCE_DEGREES = 0.0001;

/** "<5%", "60-70%" or ">90%". */
function bandOf(label: unknown): ChanceBand {
  const [, under, over, from, to] = String(label).match(/^(?:<(\d+)|>(\d+)|(\d+)-(\d+))%$/) ?? [];
  const band = { from: Number(under ? 0 : (over ?? from)), to: Number(over ? 100 : (under ?? to)) };
  // Leaving the band out would put its people under 5 percent.
  if (!(band.from < band.to && band.to <= 100)) throw new Error('a band of wind chances has no percentage');
  return band;
}

export async function readBandZip(bytes: Uint8Array): Promise<BandMap> {
  const files = unzip(bytes, MEMBER);
  async function areasOf(kt: WindThresholdKt): Promise<BandArea[]> {
    const shapes = await readLayer(files, `_wsp${kt}knt120hr_5km`);
    // Weak storms leave the faster winds' layers empty.
    if (!shapes || (kt === 34 && !shapes.length)) throw new Error(`a map file has no ${kt} kt chances`);
    return shapes
      .flatMap(({ geometry, properties }) => {
        const band = bandOf(properties.PERCENTAGE);
        return polygonsOf(geometry as Area)
          .map((coordinates): Area => ({ type: 'Polygon', coordinates }))
          .filter((area) => overlaps(boundsOf(area), NEAR_FLORIDA))
          .map((area) => ({ band, area: thinned(area, TOLERANCE_DEGREES) }));
      })
      .sort((a, b) => b.band.from - a.band.from);
  }
  const areas = { 34: await areasOf(34), 50: await areasOf(50), 64: await areasOf(64) };
  const [, year, month, day, hour] = Object.keys(files)[0]!.match(MEMBER)!;
  return { cycle: toInstant(`${year}-${month}-${day}T${hour}:00Z`), areas };
}
