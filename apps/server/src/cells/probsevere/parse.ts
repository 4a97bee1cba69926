import type { Motion, StormCell } from '@storm/core/cells/cell';
import { Area, polygonsOf, toLatLon, type Position } from '@storm/core/geo/geometry';
import { LatLon, RADIANS_PER_DEGREE, roundPoint } from '@storm/core/geo/point';
import { isInRegion } from '@storm/core/nowcast/region';
import { toInstant, type Instant } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { z } from 'zod';
import { convertEach } from '../../runtime/polling/source.ts';

const MOST_CELLS = 600;
const MOST_CORNERS = 2000;
const FASTEST_KT = 120;

/** Numbers come as text, with "N/A" or a negative number where there is none. */
const measure = (min: number, max: number) =>
  z
    .union([z.string().trim().min(1), z.number()])
    .transform(Number)
    .pipe(z.number().min(min).max(max))
    .nullable()
    .catch(null);

const Percent = measure(0, 100);
const Model = z.object({ PROB: Percent }).optional();

const Collection = z.object({
  validTime: z.string().regex(/^\d{8}_\d{6} UTC$/),
  features: z.array(z.unknown()),
});

const Feature = z.object({
  geometry: Area,
  properties: z.object({
    ID: z.union([z.string().regex(/^\w{1,20}$/), z.int()]),
    MOTION_EAST: measure(-100, 100),
    MOTION_SOUTH: measure(-100, 100),
    MESH: measure(0, 10),
    FLASH_RATE: measure(0, 10_000),
    // From version 3 on.
    COMPREF: measure(0, 100),
    ProbSevere: Percent,
    ProbHail: Percent,
    ProbWind: Percent,
    ProbTor: Percent,
  }),
  models: z.object({ probsevere: Model, probhail: Model, probwind: Model, probtor: Model }).optional(),
});
type Feature = z.infer<typeof Feature>;

function centreOf(ring: Position[]): LatLon {
  let [area, lon, lat] = [0, 0, 0];
  ring.forEach(([x, y], at) => {
    const [nextX, nextY] = ring[(at + 1) % ring.length]!;
    const cross = x * nextY - nextX * y;
    area += cross;
    lon += (x + nextX) * cross;
    lat += (y + nextY) * cross;
  });
  return Math.abs(area) > 1e-6 ? { lat: lat / (3 * area), lon: lon / (3 * area) } : toLatLon(ring[0]!);
}

function motionOf({ MOTION_EAST: east, MOTION_SOUTH: south }: Feature['properties']): Motion | null {
  if (east === null || south === null) return null;
  const speedKt = Math.round((Math.hypot(east, south) * 3.6) / KM_PER_NAUTICAL_MILE);
  const headingDegrees = Math.round(Math.atan2(east, -south) / RADIANS_PER_DEGREE + 360) % 360;
  return speedKt <= FASTEST_KT ? { headingDegrees, speedKt } : null;
}

function chancesOf({ properties, models }: Feature): StormCell['chances'] {
  const severe = properties.ProbSevere ?? models?.probsevere?.PROB ?? null;
  const hail = properties.ProbHail ?? models?.probhail?.PROB ?? null;
  const wind = properties.ProbWind ?? models?.probwind?.PROB ?? null;
  const tornado = properties.ProbTor ?? models?.probtor?.PROB ?? null;
  if (severe === null || hail === null || wind === null || tornado === null) return null;
  return { severe, hail, wind, tornado };
}

function cellOf(raw: unknown, observedAt: string): StormCell {
  const feature = Feature.parse(raw);
  const { properties } = feature;
  const ring = polygonsOf(feature.geometry)[0]?.[0] ?? [];
  if (ring.length < 3 || ring.length > MOST_CORNERS) throw new Error(`an outline has ${ring.length} corners`);
  return {
    id: `ps-${properties.ID}`,
    otherIds: [],
    trackedBy: ['ProbSevere'],
    observedAt,
    ...roundPoint(LatLon.parse(centreOf(ring))),
    outline: { type: 'Polygon', coordinates: [ring] },
    motion: motionOf(properties),
    maxDbz: properties.COMPREF,
    hailInches: properties.MESH,
    flashesPerMinute: properties.FLASH_RATE,
    chances: chancesOf(feature),
    rotation: null,
    reviews: [],
  };
}

/** The region's storms in a ProbSevere file of version 2 or 3, and how many the whole country has. */
export function parseProbSevere(bytes: Uint8Array): {
  observedAt: Instant;
  cells: StormCell[];
  nationwide: number;
  rejected: string[];
} {
  const { validTime, features } = Collection.parse(JSON.parse(new TextDecoder().decode(bytes)));
  const observedAt = toInstant(validTime.replace(/(....)(..)(..)_(..)(..)(..) UTC/, '$1-$2-$3T$4:$5:$6Z'));
  const rejected: string[] = [];
  const all = convertEach(
    features,
    (raw) => cellOf(raw, observedAt),
    (reason) => rejected.push(reason),
  );
  if (features.length && !all.length) throw new Error(`no storm could be read (${rejected[0]})`);
  const cells = all.filter((cell) => isInRegion(cell));
  if (cells.length > MOST_CELLS) throw new Error(`more than ${MOST_CELLS} storms in the region`);
  return { observedAt, cells, nationwide: all.length, rejected };
}
