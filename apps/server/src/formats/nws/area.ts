import { Area, polygonsOf } from '@storm/core/geo/geometry';
import { z } from 'zod';

/** A zone with islands can come as a collection, which may hold stray lines too. */
export const AnyArea = z
  .union([
    Area,
    z.object({ geometries: z.array(Area.nullable().catch(null)) }).transform(({ geometries }): Area => {
      const coordinates = geometries.flatMap((part) => (part ? polygonsOf(part) : []));
      return { type: 'MultiPolygon', coordinates };
    }),
  ])
  .refine((area) => polygonsOf(area).some(([ring]) => ring && ring.length >= 3), 'expected an area');
