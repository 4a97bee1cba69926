import type { StormCell } from '@storm/core/cells/cell';
import { arrivalAt, centreAt, firstToArrive, PATH_MARGIN_KM, roughMinutes } from '@storm/core/cells/path';
import { isStrong, signsOf } from '@storm/core/cells/signs';
import { boundsAround, boundsOf, isInBounds, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { floorTo, MINUTE, SECOND } from '@storm/core/time';
import { cellStrings } from '@storm/strings/cells';
import type { Cells } from '../../cells/index.ts';
import type { Context } from '../../runtime/context.ts';
import type { Composer, Push } from '../notice.ts';

const DUE_WITHIN_MS = 30 * MINUTE;

interface StrongStorms {
  at: number;
  storms: { cell: StormCell; reach: Bounds }[];
}

/** A box around everything that a storm can touch until `time`. */
function reachOf(cell: StormCell, time: number): Bounds {
  const [west, south, east, north] = boundsOf(cell.outline);
  const [left, bottom, right, top] = boundsAround(centreAt(cell, time), PATH_MARGIN_KM);
  const [, , marginLon, marginLat] = boundsAround(cell, PATH_MARGIN_KM);
  return [
    west + Math.min(left - cell.lon, cell.lon - marginLon),
    south + Math.min(bottom - cell.lat, cell.lat - marginLat),
    east + Math.max(right, marginLon) - cell.lon,
    north + Math.max(top, marginLat) - cell.lat,
  ];
}

function cellsReaching({ storms }: StrongStorms, point: LatLon): StormCell[] {
  return storms.filter(({ reach }) => isInBounds(point, reach)).map(({ cell }) => cell);
}

const composer: Composer<StrongStorms> = {
  locate: (about) => ({
    nearby: {
      boxes: about.storms.map(({ reach }) => reach),
      covers: (point) =>
        cellsReaching(about, point).some(
          (cell) => (arrivalAt(cell, point, about.at) ?? Infinity) <= about.at + DUE_WITHIN_MS,
        ),
    },
  }),
  word(about, place, { language, now }) {
    const first = firstToArrive(cellsReaching(about, place), place, about.at);
    // The phone has moved on since it was matched.
    if (!first) return undefined;
    const { cell, arrivesAt } = first;
    const { push, mayBring } = cellStrings[language];
    const title =
      arrivesAt > now ? push.due(place.name, roughMinutes(arrivesAt - now)) : push.here(place.name);
    return { title, body: [...signsOf(cell).map((sign) => mayBring[sign]), push.advice].join(' ') };
  },
};

/** Offers the strong cells once a minute. The cool-down and the daily cap are the push kind's. */
export function pushStrongStorms({ jobs, clock }: Context, push: Push, cells: Cells): void {
  const send = push.define('strong-storm', composer);
  jobs.every('push-strong-storms', 10 * SECOND, async () => {
    const at = clock.now();
    const storms = cells
      .edited()
      .filter(isStrong)
      .map((cell) => ({ cell, reach: reachOf(cell, at + DUE_WITHIN_MS) }));
    const id = `strong-storm-${floorTo(at, MINUTE)}`;
    if (storms.length)
      await send({ id, about: { at, storms }, label: 'Strong storm due', thread: 'strong-storm' });
  });
}
