import { roundPoint, type LatLon } from '@storm/core/geo/point';
import { DriveReport } from '@storm/core/situation/drive';
import { nothingKnown } from '@storm/core/situation/known';
import { packPoint } from '@storm/core/situation/offline-pack';
import { MINUTE } from '@storm/core/time';
import { z } from 'zod';
import { pointQuery } from '@/data/api.ts';
import type { ServerQuery } from '@/data/server-data.ts';

/** A copy that release 0.1.0 saved has no highways. */
const SavedDrive = DriveReport.partial({
  roads: true,
  legs: true,
  line: true,
  distanceKm: true,
  offHighwayKm: true,
  hours: true,
});
export type SavedDrive = z.infer<typeof SavedDrive>;

/** A place, or else a destination, which has no id. */
export type Start = LatLon & { id?: string };

export function driveQuery(from: Start, to: LatLon): ServerQuery<SavedDrive> {
  const point = roundPoint(to);
  const [start, end] = [pointQuery(packPoint(from)), `toLat=${point.lat}&toLon=${point.lon}`];
  // That copy also has only some of the destination's facts.
  const destination = z.preprocess(
    (given) => (typeof given === 'object' ? { ...nothingKnown(point, null), ...given } : given),
    DriveReport.shape.destination,
  );
  // One slot for the whole drive, so that a phone which loses its signal on the road keeps the last reply.
  return {
    path: `/evac/drive?${start}&${end}`,
    schema: SavedDrive.extend({ destination }),
    refreshMs: MINUTE,
    cacheAs: `evac-drive ${from.id ?? start} ${end}`,
  };
}
