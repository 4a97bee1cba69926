import { boundsAround, type Bounds } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { STRIKING_DISTANCE_KM, strikesSince } from '@storm/core/lightning/strike';
import { floorTo, MINUTE, SECOND } from '@storm/core/time';
import { formatOffset } from '@storm/strings/offset';
import { lightningStrings } from '@storm/strings/lightning';
import type { Lightning } from '../../lightning/index.ts';
import type { Context } from '../../runtime/context.ts';
import { BoxIndex } from '../../zones/box-index.ts';
import type { Composer, Push } from '../notice.ts';

/** An older strike is history, such as after a restart. */
const NEWS_FOR_MS = 5 * MINUTE;
const BOX_DEGREES = 0.25;

const indexes = new WeakMap<LatLon[], BoxIndex<LatLon>>();

function strikesAround(strikes: LatLon[], point: LatLon): LatLon[] {
  if (!indexes.has(strikes))
    indexes.set(strikes, new BoxIndex(strikes, ({ lat, lon }) => [lon, lat, lon, lat]));
  return indexes.get(strikes)!.touching(boundsAround(point, STRIKING_DISTANCE_KM));
}

/** Squares of a fixed grid, since a box for each strike would cover the same town hundreds of times. */
function boxesAround(strikes: LatLon[]): Bounds[] {
  const boxes = new Map<string, Bounds>();
  for (const strike of strikes) {
    const [west, south, east, north] = boundsAround(strike, STRIKING_DISTANCE_KM);
    for (let lon = floorTo(west, BOX_DEGREES); lon <= east; lon += BOX_DEGREES) {
      for (let lat = floorTo(south, BOX_DEGREES); lat <= north; lat += BOX_DEGREES) {
        boxes.set(`${lon} ${lat}`, [lon, lat, lon + BOX_DEGREES, lat + BOX_DEGREES]);
      }
    }
  }
  return [...boxes.values()];
}

const composer: Composer<LatLon[]> = {
  locate: (strikes) => ({
    nearby: {
      boxes: boxesAround(strikes),
      covers: (point) =>
        strikesAround(strikes, point).some((strike) => distanceKm(point, strike) <= STRIKING_DISTANCE_KM),
    },
  }),
  word(strikes, place, reader) {
    const [nearest] = strikesAround(strikes, place).sort(
      (a, b) => distanceKm(place, a) - distanceKm(place, b),
    );
    // The phone has moved on since it was matched.
    if (!nearest) return undefined;
    const { push } = lightningStrings[reader.language];
    return { title: push.title(place.name), body: push.body(formatOffset(place, nearest, reader)) };
  },
};

/** Offers the latest strikes once a minute. The cool-down and the daily cap are the push kind's. */
export function pushLightning({ jobs, clock }: Context, push: Push, lightning: Lightning): void {
  const send = push.define('lightning', composer);
  jobs.every('push-lightning', 10 * SECOND, async () => {
    const about = strikesSince(lightning.strikes(), clock.now() - NEWS_FOR_MS).map(({ lat, lon }) => ({
      lat,
      lon,
    }));
    const id = `lightning-${floorTo(clock.now(), MINUTE)}`;
    if (about.length) await send({ id, about, label: 'Lightning nearby', thread: 'lightning' });
  });
}
