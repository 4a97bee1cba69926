// The Storm Prediction Center's day 1 outlook.
import { isThreat } from '@storm/core/forecast/dangers';
import { RISKS, type Risk, type SevereOutlook } from '@storm/core/forecast/forecast';
import { containsIndexed } from '@storm/core/geo/banded-area';
import { Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { DAY, floorTo, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { z } from 'zod';
import {
  convertEach,
  reasonOf,
  type Reject,
  type Source,
  type Watched,
} from '../../runtime/polling/source.ts';

const FILES = 'https://www.spc.noaa.gov/products/outlook/day1otlk';
/** An outlook's day ends at 12:00 UTC. */
const DAY_ENDS_MS = 12 * HOUR;

const RISK_OF_LABEL = new Map<string, Risk>([
  ['TSTM', 'thunder'],
  ['MRGL', 'marginal'],
  ['SLGT', 'slight'],
  ['ENH', 'enhanced'],
  ['MDT', 'moderate'],
  ['HIGH', 'high'],
]);

interface Layer<Value> {
  until: number;
  areas: { value: Value; area: Area }[];
  /** False if an area could not be read, so that being in none says nothing. */
  isWhole: boolean;
}

interface Outlook {
  risks: Layer<Risk>;
  /** A chance in percent, or an area of strong tornadoes. Null if the file could not be had. */
  tornadoes: Layer<number | 'strong'> | null;
}

const Stamp = z
  .string()
  .regex(/^\d{12}$/)
  .transform((digits) => Date.parse(digits.replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5Z')))
  .pipe(z.number());
const Collection = z.object({ features: z.array(z.unknown()) });
const Timed = z.object({ properties: z.object({ EXPIRE: Stamp }) });
/** A quiet day's file has one of these, with the times and no shape. */
const Blank = z.object({
  geometry: z.union([
    z.null(),
    z.object({ geometries: z.tuple([]) }),
    z.object({ coordinates: z.tuple([]) }),
  ]),
});
const Feature = z.object({ geometry: Area, properties: z.object({ LABEL: z.string() }) });

/** `DN` is no guide: that of an intensity area is also a percentage. */
function tornadoValueOf(label: string): number | 'strong' | undefined {
  if (/^(SIGN|CIG\d)$/.test(label)) return 'strong';
  return /^0?\.\d+$/.test(label) ? Math.round(Number(label) * 100) : undefined;
}

function readLayer<Value>(
  reply: unknown,
  valueOf: (label: string) => Value | undefined,
  now: number,
  reject: Reject,
): Layer<Value> {
  const { features } = Collection.parse(reply);
  const ends = features.flatMap((feature) => Timed.safeParse(feature).data?.properties.EXPIRE ?? []);
  if (features.length && !ends.length) throw new Error('www.spc.noaa.gov sent an outlook with no end');
  const until = ends.length ? Math.max(...ends) : floorTo(now - DAY_ENDS_MS, DAY) + DAY_ENDS_MS + DAY;
  if (until <= now) throw new Error('www.spc.noaa.gov sent an outlook that has ended');
  const drawn = features.filter((feature) => !Blank.safeParse(feature).success);
  const areas = convertEach(
    drawn,
    (feature) => {
      const { geometry, properties } = Feature.parse(feature);
      const value = valueOf(properties.LABEL);
      if (value === undefined) throw new Error('LABEL: not one that we know');
      return { value, area: geometry };
    },
    reject,
  );
  return { until, areas, isWhole: areas.length === drawn.length };
}

/** The day's outlook comes out at 06:00 UTC, six hours before the last one ends. Tornadoes kill most at night, so both are kept. */
export const severeOutlooks: Source<Outlook[]> = {
  id: 'spc-outlook',
  name: 'SPC severe weather outlook',
  pollEveryMs: 10 * MINUTE,
  async poll({ upstream, previous = [], now, reject }) {
    const risks = readLayer(
      await upstream.json(`${FILES}_cat.lyr.geojson`),
      (label) => RISK_OF_LABEL.get(label),
      now,
      reject,
    );
    const tornadoes = await upstream
      .json(`${FILES}_torn.lyr.geojson`)
      .then((reply) => readLayer(reply, tornadoValueOf, now, reject))
      .catch((error: unknown) => reject(reasonOf(error)));
    const before = previous.find((outlook) => outlook.risks.until === risks.until);
    return [
      ...previous.filter((outlook) => outlook !== before && outlook.risks.until > now),
      // The two files can be caught on either side of an update.
      { risks, tornadoes: tornadoes?.until === risks.until ? tornadoes : null },
    ];
  },
};

/** Areas nest, so a point is in several. */
const valuesAt = <Value>({ areas }: Layer<Value>, point: LatLon): Value[] =>
  areas.filter(({ area }) => containsIndexed(area, point)).map(({ value }) => value);

function outlookAt({ risks, tornadoes }: Outlook, point: LatLon): SevereOutlook {
  const levels = valuesAt(risks, point).map((risk) => RISKS.indexOf(risk));
  const here = tornadoes ? valuesAt(tornadoes, point) : [];
  const chance = Math.max(0, ...here.filter((value) => value !== 'strong'));
  return {
    risk: RISKS[Math.max(0, ...levels)]!,
    tornadoChance: chance || (tornadoes?.isWhole ? 0 : null),
    strongTornadoes: here.includes('strong'),
    until: toInstant(risks.until),
  };
}

/** The worst that is still in effect at a point. Only a fresh, whole outlook can say that there is no threat. */
export function severeAt(outlooks: Watched<Outlook[]>, point: LatLon, now: number): SevereOutlook | null {
  const current = outlooks.value?.filter(({ risks }) => risks.until > now) ?? [];
  const [worst] = current
    .map((outlook) => outlookAt(outlook, point))
    .sort((a, b) => RISKS.indexOf(b.risk) - RISKS.indexOf(a.risk) || b.until.localeCompare(a.until));
  if (!worst) return null;
  const isSure = outlooks.freshness().state === 'fresh' && current.every(({ risks }) => risks.isWhole);
  return isSure || isThreat(worst) ? worst : null;
}
