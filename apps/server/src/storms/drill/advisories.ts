import { distanceKm, travel, type LatLon } from '@storm/core/geo/point';
import { floorTo, HOUR, MINUTE } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE, knotsToMph } from '@storm/core/units';
import { haveWarningsEnded, STORM, type Scene } from '../../drill/scene.ts';

export interface ForecastPoint extends LatLon {
  time: number;
  windKt: number;
  radiiNm: [kt: number, radii: number[]][];
}

export interface Advisory {
  /** Such as AL502027. */
  stormId: string;
  number: number;
  issuedAt: number;
  points: ForecastPoint[];
  /** How things stand for Florida. Without it, the coast is under warnings. */
  coast?: 'distant' | 'watched' | 'warned' | 'passed';
}

const ADVISORY_EVERY_MS = 6 * HOUR;
const FORECAST_HOURS = [0, 12, 24, 36, 48, 60, 72, 96, 120];
const RADII_NM: ForecastPoint['radiiNm'] = [
  [64, [30, 30, 25, 25]],
  [50, [45, 50, 40, 35]],
  [34, [60, 80, 70, 60]],
];

/** The center writes its last advisory this long after landfall, and forecasts half a day beyond it. */
const LISTED_FOR_MS = 48 * HOUR;
const FORECAST_FOR_MS = LISTED_FOR_MS + 12 * HOUR;
/** Of the advisory in force when the outer bands arrive. */
const BANDS_NUMBER = 19;

/** A special advisory soon corrects that one, so that there is a change to show. */
const SPECIAL_AFTER_MS = 3 * MINUTE;
const FORECAST_ERROR = { kmPerHour: 1.2, pace: 0.75 };

export const isListed = (scene: Scene): boolean => scene.now() < scene.timeOf('landfall') + LISTED_FOR_MS;

/** The advisory in force. */
export function advisoryOf(scene: Scene): Advisory {
  const bandsAt = floorTo(scene.timeOf('outer-bands'), HOUR);
  const specialAt = floorTo(scene.timeOf('outer-bands') + SPECIAL_AFTER_MS, MINUTE);
  const round = Math.floor((scene.now() - bandsAt) / ADVISORY_EVERY_MS);
  const isCorrected = scene.now() >= specialAt;
  const issuedAt = round === 0 && isCorrected ? specialAt : bandsAt + round * ADVISORY_EVERY_MS;
  const { kmPerHour, pace } = round === 0 && !isCorrected ? FORECAST_ERROR : { kmPerHour: 0, pace: 1 };
  const points = FORECAST_HOURS.map((hours) => {
    const time = issuedAt + hours * HOUR;
    const trueTime = issuedAt + pace * hours * HOUR;
    const windKt = scene.windKtAt(trueTime);
    return {
      ...travel(scene.centreAt(trueTime), STORM.headingDegrees + 90, kmPerHour * hours),
      time,
      windKt,
      radiiNm: RADII_NM.filter(([kt]) => windKt >= kt),
    };
  }).filter(({ time }) => time <= scene.timeOf('landfall') + FORECAST_FOR_MS);
  return {
    // Real storms are numbered below 50.
    stormId: `AL${50 + (scene.run() % 30)}${new Date(bandsAt).getUTCFullYear()}`,
    number: BANDS_NUMBER + round + Number(isCorrected),
    issuedAt,
    points,
    coast: coastAt(scene),
  };
}

function coastAt(scene: Scene): Advisory['coast'] {
  if (haveWarningsEnded(scene)) return 'passed';
  return scene.hasReached('orders') ? 'warned' : scene.hasReached('watches') ? 'watched' : 'distant';
}

// prettier-ignore
export const PEAK_SURGE: { name: string; feet: string; isBay?: true; path: [number, number][] }[] = [
  { name: 'Tampa Bay', feet: '8-12', isBay: true, path: [[-82.73, 27.6], [-82.64, 27.7], [-82.62, 27.78], [-82.59, 27.83], [-82.71, 27.94], [-82.68, 28.02], [-82.55, 27.96], [-82.53, 27.85], [-82.47, 27.82], [-82.49, 27.91], [-82.45, 27.94], [-82.39, 27.83], [-82.5, 27.7], [-82.63, 27.53], [-82.73, 27.6]] },
  { name: 'Charlotte Harbor', feet: '5-8', isBay: true, path: [[-82.25, 26.73], [-82.15, 26.79], [-82.18, 26.94], [-82.05, 26.95], [-82.1, 26.9], [-82.06, 26.74], [-82.25, 26.73]] },
  { name: 'Anclote River, FL to Englewood, FL', feet: '8-12', path: [[-82.8, 28.18], [-82.83, 27.98], [-82.85, 27.87], [-82.74, 27.72], [-82.74, 27.53], [-82.69, 27.44], [-82.56, 27.27], [-82.46, 27.1], [-82.37, 26.94]] },
  { name: 'Englewood, FL to Bonita Beach, FL', feet: '5-8', path: [[-82.37, 26.94], [-82.26, 26.72], [-82.18, 26.48], [-82.08, 26.42], [-81.95, 26.45], [-81.85, 26.33]] },
  { name: 'Yankeetown, FL to Anclote River, FL', feet: '3-5', path: [[-82.76, 29.0], [-82.65, 28.7], [-82.68, 28.43], [-82.8, 28.18]] },
];

/** By the center's code for each kind of watch or warning. */
// prettier-ignore
export const COASTS: Record<string, [number, number][]> = {
  HWR: [[-82.76, 29.0], [-82.65, 28.7], [-82.8, 28.18], [-82.85, 27.87], [-82.74, 27.53], [-82.37, 26.94], [-82.18, 26.48], [-81.85, 26.33]],
  TWR: [[-81.85, 26.33], [-81.73, 25.91], [-81.36, 25.81], [-81.1, 25.14]],
  HWA: [[-80.45, 27.86], [-80.6, 28.2], [-80.53, 28.46], [-81.0, 29.22], [-81.15, 29.5]],
};

export const hasCoastalAlerts = ({ coast }: Advisory): boolean => coast !== 'distant' && coast !== 'passed';
export const isHurricane = ({ points }: Advisory): boolean => points[0]!.windKt >= 64;

/** The storm's speed and pressure, as the center would give them beside its wind. */
export function vitalsOf({ points: [centre, next] }: Advisory): { speedMph: number; pressureMb: number } {
  const kmPerHour = distanceKm(centre!, next!) / ((next!.time - centre!.time) / HOUR);
  return {
    speedMph: Math.round(knotsToMph(kmPerHour / KM_PER_NAUTICAL_MILE)),
    pressureMb: Math.round(STORM.pressureMb + 0.8 * (STORM.windKt - centre!.windKt)),
  };
}
