import { DriveReport } from '@storm/core/situation/drive';
import { packPoint } from '@storm/core/situation/offline-pack';
import { roundPoint, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { nothingKnown } from '@storm/core/situation/known';
import { MINUTE } from '@storm/core/time';
import { z } from 'zod';
import { pointQuery } from '@/data/api.ts';
import type { ServerQuery } from '@/data/server-data.ts';

export function driveQuery(from: SavedLocation, to: LatLon): ServerQuery<DriveReport> {
  const point = roundPoint(to);
  const end = `toLat=${point.lat}&toLon=${point.lon}`;
  // A copy that release 0.1.0 saved has only some of the destination's facts.
  const destination = z.preprocess(
    (given) => (typeof given === 'object' ? { ...nothingKnown(point, null), ...given } : given),
    DriveReport.shape.destination,
  );
  // One slot for the whole drive, so that a phone which loses its signal on the road keeps the last reply.
  return {
    path: `/evac/drive?${pointQuery(packPoint(from))}&${end}`,
    schema: DriveReport.extend({ destination }),
    refreshMs: MINUTE,
    cacheAs: `evac-drive ${from.id} ${end}`,
  };
}
