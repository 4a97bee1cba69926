import { Area, Line, polygonsOf } from '@storm/core/geo/geometry';
import { normalizeAdvisory } from '@storm/core/storms/advisory';
import type { CoastalAlert, Edition } from '@storm/core/storms/storm';
import type { PeakSurge, SurgeAlertArea } from '@storm/core/storms/surge';
import { readKml, readKmz, thinned, unzip, type Shape } from '../../formats/kml.ts';
import { readLayer } from '../../formats/shapefile.ts';
import { readIssueTime } from './bulletin.ts';

export { readBandZip } from '../wind-bands/band-map.ts';

export interface Cone extends Edition {
  polygon: Area;
  coastalAlerts: CoastalAlert[];
}

/** About 550 m for the cone, and 55 m for surge, where a street matters. */
const TOLERANCE_DEGREES = { cone: 0.005, surge: 0.0005 };

const COASTAL_KINDS: Record<string, CoastalAlert['kind']> = {
  HWR: 'hurricaneWarning',
  HWA: 'hurricaneWatch',
  TWR: 'tropicalStormWarning',
  TWA: 'tropicalStormWatch',
};

const isArea = (geometry: Area | Line): geometry is Area => geometry.type.endsWith('Polygon');

function coneOf(parts: Shape[], coasts: Shape[]): Cone {
  const areas = parts.map(({ geometry }) => geometry).filter(isArea);
  const { ADVISNUM, ADVDATE, advisoryNum, advisoryDate } = parts[0]?.properties ?? {};
  const advisory = normalizeAdvisory(String(ADVISNUM ?? advisoryNum));
  if (!areas.length || !advisory) throw new Error('a map file holds no cone');
  // A cone that crosses the date line comes in pieces.
  const whole: Area =
    areas.length > 1 ? { type: 'MultiPolygon', coordinates: areas.flatMap(polygonsOf) } : areas[0]!;
  return {
    advisory,
    issuedAt: readIssueTime(String(ADVDATE ?? advisoryDate)),
    polygon: thinned(whole, TOLERANCE_DEGREES.cone),
    coastalAlerts: coasts.flatMap(({ geometry, properties: { TCWW, styleUrl } }) => {
      const kind = COASTAL_KINDS[String(TCWW ?? styleUrl).replace('#', '')];
      return kind && !isArea(geometry) ? { kind, geometry: thinned(geometry, TOLERANCE_DEGREES.cone) } : [];
    }),
  };
}

export async function readConeZip(bytes: Uint8Array): Promise<Cone> {
  const files = unzip(bytes, /(_5day_pgn|_wwlin)\.(shp|dbf)$/i);
  return coneOf((await readLayer(files, '_5day_pgn')) ?? [], (await readLayer(files, '_wwlin')) ?? []);
}

export function readConeKmz({ cone, coasts }: { cone: Uint8Array; coasts: Uint8Array | undefined }): Cone {
  return coneOf(readKmz(cone), coasts ? readKmz(coasts) : []);
}

interface SurgeFile {
  bytes: Uint8Array;
  stormId: string;
}

export function readPeakSurge({ bytes, stormId }: SurgeFile): PeakSurge[] {
  const { name: title, shapes } = readKml(bytes);
  // The link has pointed at another product before.
  const [, id, number = ''] = title.match(/^Peak Storm Surge.*?(\w\w\d{6}), adv: (\w+)/) ?? [];
  const advisory = normalizeAdvisory(number);
  if (id?.toLowerCase() !== stormId || !advisory)
    throw new Error("a map file is not this storm's peak surge");
  return shapes.map(({ geometry, properties }) => {
    const [, name, low, high] =
      String(properties.name).match(/^(.*?)\.\.\.\D*(?:(\d+) ?- ?)?(\d+)\+? ?f/) ?? [];
    // Leaving the stretch out would tell its people that they are outside the forecast.
    if (name === undefined) throw new Error('a stretch of coast has no surge height that we can read');
    const [lowFt, highFt] = [Number(low ?? high), Number(high)];
    return { stormId, advisory, name, lowFt, highFt, geometry: thinned(geometry, TOLERANCE_DEGREES.surge) };
  });
}

/** We have no sample of this product, so an area counts only if its name or style says which it is. */
export function readSurgeAlerts({
  bytes,
  stormId,
  advisory,
}: SurgeFile & { advisory: string }): SurgeAlertArea[] {
  return readKml(bytes).shapes.flatMap(({ geometry, properties: { name, styleUrl } }) => {
    const label = `${String(name)} ${String(styleUrl)}`;
    const [isWatch, isWarning] = [/watch/i.test(label), /warning/i.test(label)];
    if (!isArea(geometry) || isWatch === isWarning) return [];
    const level = isWatch ? 'watch' : 'warning';
    return { stormId, advisory, level, geometry: thinned(geometry, TOLERANCE_DEGREES.surge) };
  });
}
