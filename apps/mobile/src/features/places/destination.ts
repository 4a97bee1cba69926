import { LatLon } from '@storm/core/geo/point';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import { savedValue } from '@/data/saved-value.ts';

const Destination = LatLon.extend({
  name: z.string(),
  isCityCentre: z.boolean(),
  /** If it is a shelter, whose status can change after it is chosen. */
  shelterId: z.string().optional(),
  /** The drive's length from each saved place that it has been worked out for, by the place's id. */
  kmFrom: z.record(z.string(), z.number()).optional(),
});
export type Destination = z.infer<typeof Destination>;

/** Where the household means to go. Kept, so that the drive is still there after a restart on the road. */
export const destination = savedValue<Destination | null>({
  key: 'drive-destination',
  schema: Destination.nullable(),
  initial: null,
});

export function useDriveKm(placeId: string): number | undefined {
  return useAtomValue(destination.atom)?.kmFrom?.[placeId];
}

/** It is dropped if another destination has been chosen meanwhile. */
export function noteDriveKm(placeId: string, to: LatLon, km: number): Promise<boolean> {
  return destination.update((chosen) =>
    chosen?.lat === to.lat && chosen.lon === to.lon
      ? { ...chosen, kmFrom: { ...chosen.kmFrom, [placeId]: km } }
      : chosen,
  );
}
