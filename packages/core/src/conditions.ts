import { z } from 'zod';
import { Freshness } from './freshness.ts';
import { Instant } from './time.ts';

/** A weather station's report. A value that is not known is null: calm is a real 0. */
export const Conditions = z
  .object({
    locationId: z.string().nullable().describe("The request's locationId, if it gave one"),
    temperatureF: z.number().nullable(),
    windMph: z.number().nullable(),
    gustMph: z.number().nullable(),
    windFromDegrees: z.number().nullable(),
    observedAt: Instant.nullable().describe('Of the oldest report that was used'),
    stationName: z.string().nullable(),
    freshness: Freshness,
  })
  .meta({ id: 'Conditions' });
export type Conditions = z.infer<typeof Conditions>;
