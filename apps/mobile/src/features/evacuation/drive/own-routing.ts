// The highway graph. Load this with `import()`: it is needed only when the server cannot be asked.
import type { RoadEvent } from '@storm/core/evac/features';
import type { LatLon } from '@storm/core/geo/point';
import type { Itinerary } from '@storm/core/roads/itinerary';
import { Router } from '@storm/core/roads/router';
import { highwaysForFewDrives } from '@storm/florida/highways';

export function routeHere(from: LatLon, to: LatLon, closures: RoadEvent[]): Itinerary {
  return new Router(highwaysForFewDrives(), closures).drive(from, to).itinerary;
}
