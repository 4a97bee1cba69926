// The National Water Prediction Service.
import type { Bounds } from '@storm/core/geo/geometry';
import { LatLon } from '@storm/core/geo/point';
import { HOUR, SECOND, toInstant } from '@storm/core/time';
import { FloodCategory } from '@storm/core/water/flood';
import { worseOf, type RiverGauge } from '@storm/core/water/river';
import { z } from 'zod';
import { convertEach, type Poll } from '../../runtime/polling/source.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';

const GAUGES = 'https://api.water.noaa.gov/nwps/v1/gauges';
/** A list can take a minute. */
const LIMITS = { maxBytes: 4 * 2 ** 20, timeoutMs: 70 * SECOND };

/** Missing is -999 or -9999. A stage a little below zero is real. */
const Measure = z.number().gt(-999).nullable().catch(null);
/** Missing is the year 1. */
const Time = z.string().transform(Date.parse).pipe(z.number().positive()).nullable().catch(null);
/** Such words as `not_defined`, `obs_not_current` and `out_of_service` mean unknown. */
const Category = z.preprocess(
  (word) => (word === 'low_threshold' ? 'no_flooding' : word),
  FloodCategory.catch('unknown'),
);

const Report = z
  .object({
    primary: Measure,
    primaryUnit: z.string().catch(''),
    secondary: Measure,
    secondaryUnit: z.string().catch(''),
    floodCategory: Category,
    validTime: Time,
  })
  .transform(({ primary, primaryUnit, secondary, secondaryUnit, floodCategory, validTime }) =>
    validTime === null || (primary ?? secondary) === null
      ? null
      : {
          at: validTime,
          // Some gauges give the flow first.
          stageFeet: primaryUnit === 'ft' ? primary : secondaryUnit === 'ft' ? secondary : null,
          category: floodCategory,
        },
  )
  .nullable()
  .catch(null);

const Row = z.object({
  lid: z.string().regex(/^\w+$/),
  name: z.string(),
  latitude: LatLon.shape.lat,
  longitude: LatLon.shape.lon,
  pedts: z.object({ observed: z.string() }).catch({ observed: '' }),
  status: z.object({ observed: Report, forecast: Report }).catch({ observed: null, forecast: null }),
});

/** By what a gauge measures, in the first two letters of its SHEF code. */
const KINDS: Record<string, RiverGauge['kind']> = { HP: 'lake', HL: 'lake', HM: 'tidal' };

export function gaugeOf(row: unknown, now: number): RiverGauge {
  const { lid, name, latitude, longitude, pedts, status } = Row.parse(row);
  // A reading from the future would never grow old.
  const observed = status.observed && status.observed.at < now + HOUR ? status.observed : null;
  const { forecast } = status;
  const observedCategory = observed?.category ?? 'unknown';
  return {
    id: lid,
    name,
    lat: Number(latitude.toFixed(4)),
    lon: Number(longitude.toFixed(4)),
    kind: KINDS[pedts.observed.slice(0, 2)] ?? 'river',
    time: observed && toInstant(observed.at),
    stageFeet: observed?.stageFeet ?? null,
    category: worseOf(observedCategory, forecast?.category),
    observedCategory,
    crest: forecast && {
      time: toInstant(forecast.at),
      stageFeet: forecast.stageFeet,
      category: forecast.category,
    },
    floodStageFeet: null,
    impact: null,
  };
}

export async function gaugesIn(
  [west, south, east, north]: Bounds,
  { upstream, now, reject }: Pick<Poll<unknown>, 'upstream' | 'now' | 'reject'>,
): Promise<RiverGauge[]> {
  const box = `bbox.xmin=${west}&bbox.ymin=${south}&bbox.xmax=${east}&bbox.ymax=${north}`;
  const reply = await upstream.json(`${GAUGES}?${box}&srid=EPSG_4326`, LIMITS);
  const rows = z.object({ gauges: z.array(z.unknown()) }).parse(reply).gauges;
  const gauges = convertEach(rows, (row) => gaugeOf(row, now), reject);
  if (rows.length && !gauges.length) throw new Error('no gauge of a list could be read');
  return gauges;
}

export interface FloodFacts {
  floodStageFeet: number | null;
  /** Highest first. */
  impacts: NonNullable<RiverGauge['impact']>[];
}

const Impact = z
  .object({ stage: z.number().gt(-999), statement: z.string().trim().min(1).max(1000) })
  .transform(({ stage, statement }) => ({ stageFeet: stage, statement }));
const Details = z.object({
  flood: z.object({
    stageUnits: z.string(),
    categories: z.object({ minor: z.object({ stage: Measure }) }).catch({ minor: { stage: null } }),
    impacts: z.array(z.unknown()).catch([]),
  }),
});

export async function floodFacts(upstream: Upstream, id: string): Promise<FloodFacts> {
  const { stageUnits, categories, impacts } = Details.parse(await upstream.json(`${GAUGES}/${id}`)).flood;
  if (stageUnits !== 'ft') return { floodStageFeet: null, impacts: [] };
  return {
    floodStageFeet: categories.minor.stage,
    impacts: impacts
      .flatMap((impact) => Impact.safeParse(impact).data ?? [])
      .sort((a, b) => b.stageFeet - a.stageFeet),
  };
}
