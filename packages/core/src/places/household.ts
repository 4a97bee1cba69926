import { z } from 'zod';

/** `mobile` takes in RVs. It is the only part of a household that the server is told. */
export const HomeKind = z.enum(['house', 'apartment', 'mobile', 'boat']);
export type HomeKind = z.infer<typeof HomeKind>;

export const MOST_IN_HOUSEHOLD = 12;
export const HIGHEST_FLOOR = 120;
const count = (least: number): z.ZodInt => z.int().min(least).max(MOST_IN_HOUSEHOLD);

/** Who lives at a saved place. Every question can be skipped, and an answer that is absent is not known. */
export const Household = z
  .object({
    home: HomeKind,
    floor: z.int().min(1).max(HIGHEST_FLOOR).describe('Of an apartment. The ground floor is 1.'),
    people: count(1).describe('Not counting infants'),
    infants: count(0),
    pets: count(0),
    medicalPower: z.boolean(),
    hasCar: z.boolean(),
  })
  .partial();
export type Household = z.infer<typeof Household>;
