// Baron publishes no reference for these records. Only `coordinates` is known, so the other names are settings.
import { LatLon, roundPoint } from '@storm/core/geo/point';
import type { LightningStrike } from '@storm/core/lightning/strike';
import { SECOND, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { readEnv, type Env } from '../../runtime/settings.ts';

export interface FieldNames {
  time: string;
  polarity: string;
  ground: string;
}

export function readFieldNames(env: Env): FieldNames {
  const given = readEnv(env, {
    BARON_LIGHTNING_TIME_FIELD: z.string().default('time'),
    BARON_LIGHTNING_POLARITY_FIELD: z.string().default('polarity'),
    BARON_LIGHTNING_GROUND_FIELD: z.string().default('type'),
  });
  return {
    time: given.BARON_LIGHTNING_TIME_FIELD,
    polarity: given.BARON_LIGHTNING_POLARITY_FIELD,
    ground: given.BARON_LIGHTNING_GROUND_FIELD,
  };
}

const BaronStrike = z.looseObject({ coordinates: z.tuple([z.number(), z.number()], z.number()) });
const Time = z.union([
  z.iso.datetime({ offset: true }).transform(Date.parse),
  z.number().transform((seconds) => seconds * SECOND),
]);

const POLARITIES = new Map<string, LightningStrike['polarity']>([
  ['positive', 'positive'],
  ['+', 'positive'],
  ['negative', 'negative'],
  ['-', 'negative'],
]);
const REACHES_GROUND = new Map([
  ['cg', true],
  ['true', true],
  ['ic', false],
  ['cc', false],
  ['false', false],
]);

/** From a word, or from the sign of a peak current. */
function polarityOf(value: unknown): LightningStrike['polarity'] {
  const word = String(value).toLowerCase();
  if (Number(word)) return Number(word) > 0 ? 'positive' : 'negative';
  return POLARITIES.get(word) ?? 'unknown';
}

export function strikeOf(raw: unknown, fields: FieldNames): LightningStrike {
  const record = BaronStrike.parse(raw);
  const [lon, lat] = record.coordinates;
  const point = roundPoint(LatLon.parse({ lat, lon }));
  const time = Time.safeParse(record[fields.time]).data;
  if (time === undefined) throw new Error(`a strike has no time under "${fields.time}"`);
  return {
    id: `${Math.round(time).toString(36)}_${point.lat}_${point.lon}`,
    time: toInstant(time),
    ...point,
    polarity: polarityOf(record[fields.polarity]),
    cloudToGround: REACHES_GROUND.get(String(record[fields.ground]).toLowerCase()) ?? null,
  };
}
