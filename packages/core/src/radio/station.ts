import { z } from 'zod';
import { distanceKm, LatLon } from '../geo/point.ts';

export const Station = LatLon.extend({
  id: z.string(),
  callSign: z.string(),
  city: z.string(),
  frequencyMhz: z.number(),
  streamUrl: z.string().describe("A repeater has its parent's"),
  spareStreamUrls: z.array(z.string()),
  isRepeater: z.boolean(),
  parentId: z.string().nullable().describe('The partner that a repeater carries'),
}).meta({ id: 'Station' });
export type Station = z.infer<typeof Station>;

export const StationsReply = z.object({ stations: z.array(Station) });

/** Stations in one city tie, and then the earlier row wins. */
export function byDistanceFrom(point: LatLon, stations: readonly Station[]): Station[] {
  return stations
    .map((station, row) => ({ station, row, km: distanceKm(point, station) }))
    .sort((a, b) => a.km - b.km || a.row - b.row)
    .map(({ station }) => station);
}

/** The station to preselect, which is never a repeater. */
export function nearestPartner(point: LatLon, stations: readonly Station[]): Station | undefined {
  return byDistanceFrom(point, stations).find((station) => !station.isRepeater);
}

/** Translators have call signs like W274BT, and reach little beyond their own town. */
const TRANSLATOR = /^[KW]\d{3}[A-Z]{2}$/;
const TRANSLATOR_REACH_KM = 15;
const STATION_REACH_KM = 130;

/** What to tune a real radio to. Here a repeater counts, since it may be the only signal in reach. */
export function nearestSignal(point: LatLon, stations: readonly Station[]): Station | undefined {
  return byDistanceFrom(point, stations).find(
    (station) =>
      distanceKm(point, station) <=
      (TRANSLATOR.test(station.callSign) ? TRANSLATOR_REACH_KM : STATION_REACH_KM),
  );
}

/** How much nearer another partner must be before a traveller is offered it. */
const WORTH_SWITCHING_KM = 25;

export function nearerPartner(
  point: LatLon,
  current: Station,
  stations: readonly Station[],
): Station | undefined {
  const nearest = nearestPartner(point, stations);
  return nearest && distanceKm(point, current) - distanceKm(point, nearest) > WORTH_SWITCHING_KM
    ? nearest
    : undefined;
}
