import type { LatLon } from '@storm/core/geo/point';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { postedTimes } from '../../drill/bucket.ts';
import type { DrillPart, Scene } from '../../drill/scene.ts';
import { stamp } from '../../formats/s3-listing.ts';
import { surgeFeet } from './storm-water.ts';

const HOST = '/api.tidesandcurrents.noaa.gov';
const STEP_MS = 6 * MINUTE;
const MHHW_FEET = 5;

/** Real stations. `hours` is how long after landfall one of its high tides comes. */
const STATIONS = [
  { id: '8726520', name: 'St. Petersburg', lat: 27.761, lon: -82.627, rangeFeet: 2.3, hours: 1.5 },
  { id: '8726674', name: 'East Bay', lat: 27.923, lon: -82.421, rangeFeet: 2.6, hours: 2 },
  { id: '8726384', name: 'Port Manatee', lat: 27.639, lon: -82.562, rangeFeet: 2.2, hours: 1 },
  { id: '8725520', name: 'Fort Myers', lat: 26.648, lon: -81.871, rangeFeet: 1.3, hours: 3 },
  { id: '8727520', name: 'Cedar Key', lat: 29.135, lon: -83.032, rangeFeet: 3.8, hours: 0 },
  { id: '8728690', name: 'Apalachicola', lat: 29.724, lon: -84.981, rangeFeet: 1.6, hours: 4 },
  { id: '8729840', name: 'Pensacola', lat: 30.404, lon: -87.211, rangeFeet: 1.3, hours: 8 },
  { id: '8724580', name: 'Key West', lat: 24.556, lon: -81.808, rangeFeet: 1.8, hours: 9 },
  { id: '8723214', name: 'Virginia Key', lat: 25.731, lon: -80.162, rangeFeet: 2.2, hours: 7 },
  {
    id: '8721604',
    name: 'Trident Pier, Port Canaveral',
    lat: 28.416,
    lon: -80.593,
    rangeFeet: 3.9,
    hours: 6,
  },
  { id: '8720218', name: 'Mayport', lat: 30.398, lon: -81.428, rangeFeet: 4.9, hours: 6.5 },
];
/** The storm takes this gauge out, as storms do. */
const LOST_AT_LANDFALL = '8726384';

type Station = LatLon & { id: string; rangeFeet: number; hours: number };

function tideFeet(scene: Scene, { rangeFeet, hours }: Station, time: number): number {
  const turns = (2 * Math.PI * (time - scene.timeOf('landfall') - hours * HOUR)) / (24.84 * HOUR);
  return rangeFeet * (0.33 * Math.cos(2 * turns) + 0.17 * Math.cos(turns) - 0.5);
}

const rowOf = (time: number, feet: number): { t: string; v: string } => ({
  t: stamp(time, 'YYYY-MM-DD hh:mm'),
  v: feet.toFixed(3),
});
const dayOf = (digits = ''): number => Date.parse(digits.replace(/(....)(..)/, '$1-$2-'));

function readingsOf(scene: Scene, station: Station): object {
  const data = postedTimes(scene.now(), STEP_MS, DAY)
    .filter((time) => station.id !== LOST_AT_LANDFALL || time < scene.timeOf('landfall'))
    .map((time) => rowOf(time, tideFeet(scene, station, time) + surgeFeet(scene, station, time)));
  return data.length ? { data } : { error: { message: 'No data was found.' } };
}

function predictionsOf(scene: Scene, station: Station, query: Record<string, string>): object {
  const [from, until] = [dayOf(query.begin_date), dayOf(query.end_date) + DAY];
  const predictions = postedTimes(until, STEP_MS, until - from).flatMap((time) => {
    const [before, feet, after] = [-STEP_MS, 0, STEP_MS].map((ms) => tideFeet(scene, station, time + ms));
    if (query.interval !== 'hilo') return rowOf(time, feet!);
    return feet! > before! === feet! > after!
      ? { ...rowOf(time, feet!), type: feet! > after! ? 'H' : 'L' }
      : [];
  });
  return { predictions };
}

export const play: DrillPart = (mirror, scene) => {
  const stations = `${HOST}/mdapi/prod/webapi/stations`;
  mirror.get(`${stations}.json`, () => ({
    stations: STATIONS.map(({ id, name, lat, lon }) => ({ id, name, lat, lng: lon })),
  }));
  mirror.get(`${stations}/:id/datums.json`, () => ({
    units: 'feet',
    datums: [{ name: 'MHHW', value: MHHW_FEET }],
  }));
  mirror.get(`${stations}/:id/floodlevels.json`, () => ({
    nws_minor: MHHW_FEET + 1.7,
    nws_moderate: MHHW_FEET + 2.7,
    nws_major: MHHW_FEET + 4,
  }));
  mirror.get<{ Querystring: Record<string, string> }>(`${HOST}/api/prod/datagetter`, ({ query }) => {
    const station = STATIONS.find(({ id }) => id === query.station)!;
    return query.product === 'water_level'
      ? readingsOf(scene, station)
      : predictionsOf(scene, station, query);
  });
};
