import { toPosition, type Position } from '@storm/core/geo/geometry';
import { travel } from '@storm/core/geo/point';
import { trackErrorNm } from '@storm/core/storms/track';
import { HOUR } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { STORM } from '../../drill/scene.ts';
import { COASTS, PEAK_SURGE, type Advisory, type ForecastPoint } from './advisories.ts';
import { extendedData, kml, kmz, line, polygon } from './kml.ts';
import { dateLine } from './texts.ts';

/** The drill's track is straight, so its cone is two sides and two rounded ends. */
function coneRing({ points, issuedAt }: Advisory): Position[] {
  const edge = (point: ForecastPoint, turnDegrees: number): Position => {
    const km = trackErrorNm((point.time - issuedAt) / HOUR) * KM_PER_NAUTICAL_MILE;
    return toPosition(travel(point, STORM.headingDegrees + turnDegrees, km));
  };
  const end = (point: ForecastPoint, fromDegrees: number): Position[] =>
    Array.from({ length: 18 }, (_, step) => edge(point, fromDegrees + 10 * (step + 1)));
  return [
    ...points.map((point) => edge(point, -90)),
    ...end(points.at(-1)!, -90),
    ...points.toReversed().map((point) => edge(point, 90)),
    ...end(points[0]!, 90),
  ];
}

export function coneKmz(advisory: Advisory): Buffer {
  const data = extendedData({ advisoryNum: advisory.number, advisoryDate: dateLine(advisory.issuedAt) });
  return kmz(kml('Cone', [polygon(coneRing(advisory)) + data]));
}

export function coastsKmz(isWatch = false): Buffer {
  const coasts = Object.entries(COASTS).map(
    ([code, path]) => `<styleUrl>#${isWatch ? code.replace('WR', 'WA') : code}</styleUrl>${line(path)}`,
  );
  return kmz(kml('Watches and warnings', coasts));
}

export function peakSurgeKml({ stormId, number }: Advisory): string {
  const stretches = PEAK_SURGE.map(
    ({ name, feet, isBay, path }) => `<name>${name}...${feet} ft</name>${(isBay ? polygon : line)(path)}`,
  );
  return kml(`Peak Storm Surge Forecast: ${stormId}, adv: ${number}`, stretches);
}
