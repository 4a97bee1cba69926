// The fictional hurricane as a radar would see it: an eye, its wall, and bands that spiral in counterclockwise.
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { STORM, type Scene } from '../../drill/scene.ts';
import { noise, smoothStep } from './noise.ts';

export const RAIN_REACH_KM = 430;
const TURN = 2 * Math.PI;
/** How far a band winds, in radians, while its distance from the eye falls by a factor of e. */
const WINDING = 2.7;
/** Radians an hour. The bands turn slowly, and the showers run along them much faster. */
const SPIN = { bands: 0.1, showers: 0.3, core: 1.3 };

/** `phase` places a band around the storm, and it rains between `fromKm` and `toKm` of the eye. */
const BANDS = [
  { phase: 3.05, width: 0.62, dbz: 41, fromKm: 40, toKm: 430 },
  { phase: 1.45, width: 0.42, dbz: 40, fromKm: 55, toKm: 290 },
  { phase: 4.55, width: 0.3, dbz: 39, fromKm: 90, toKm: 420 },
  { phase: 6.05, width: 0.46, dbz: 37, fromKm: 35, toKm: 250 },
];

/** Thunderstorms in the outer bands. Each lives for two hours, and then forms again where it began. */
const CORES = [
  { band: 0, km: 325, dbz: 60, age: 0.45 },
  { band: 0, km: 268, dbz: 57, age: 0.3 },
  { band: 0, km: 215, dbz: 54, age: 0.62 },
  { band: 0, km: 375, dbz: 56, age: 0.05 },
  { band: 2, km: 350, dbz: 58, age: 0.52 },
  { band: 2, km: 295, dbz: 55, age: 0.85 },
  { band: 1, km: 190, dbz: 53, age: 0.2 },
];
const CORE_LIFE_HOURS = 2;
const CORE_RADIUS_KM = 9;

export interface Core extends LatLon {
  /** Stays the same for one life of the core. */
  id: number;
  dbz: number;
}

export interface Hurricane {
  centre: LatLon;
  cores: Core[];
  /** Under 5 is no echo. */
  dbzAt(lat: number, lon: number): number;
  /** The speed of the wind around the centre, in m/s. */
  windAt(km: number): number;
}

const kmPerDegreeEast = (lat: number): number => KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
const windingAt = (km: number): number => WINDING * Math.log(km / 100);
const bump = (offset: number): number => Math.max(0, 1 - (offset * offset) / 4) ** 4;

function coresAt(centre: LatLon, hours: number): Core[] {
  return CORES.map(({ band, km: midlifeKm, dbz, age: firstAge }, index) => {
    const lives = firstAge + hours / CORE_LIFE_HOURS;
    const age = lives - Math.floor(lives);
    const km =
      midlifeKm * Math.exp((-(age - 0.5) * CORE_LIFE_HOURS * (SPIN.showers - SPIN.bands)) / WINDING / 2);
    const angle = BANDS[band]!.phase + SPIN.bands * hours - windingAt(km);
    return {
      id: 1000 + Math.floor(lives) * CORES.length + index,
      lat: centre.lat + (km * Math.sin(angle)) / KM_PER_DEGREE,
      lon: centre.lon + (km * Math.cos(angle)) / kmPerDegreeEast(centre.lat),
      dbz: dbz * Math.sin(Math.PI * age) ** 0.3,
    };
  });
}

function bandsAt(km: number, spiral: number): number {
  let dbz = 0;
  for (const band of BANDS) {
    const offset = spiral - band.phase - TURN * Math.round((spiral - band.phase) / TURN);
    // A band has a sharp inner edge and trails lighter rain outward, and it spans less of the circle far out.
    const width = band.width * (offset > 0 ? 1.35 : 0.75) * (1.25 - km / 620);
    const reach = smoothStep(band.fromKm * 0.5, band.fromKm, km) * smoothStep(band.toKm, band.toKm * 0.8, km);
    dbz = Math.max(dbz, band.dbz * reach * bump(offset / width));
  }
  return dbz;
}

export function hurricaneAt(scene: Scene, time: number): Hurricane {
  const centre = scene.centreAt(time);
  const hours = (time - scene.timeOf('outer-bands')) / HOUR;
  const decay = smoothStep(0, 26, (time - scene.timeOf('landfall')) / HOUR);
  const cores = coresAt(centre, hours);
  const kmEast = kmPerDegreeEast(centre.lat);
  const wallKm = STORM.eyeRadiusKm * 1.55;
  const [cos, sin] = [Math.cos(SPIN.showers * hours), Math.sin(SPIN.showers * hours)];

  function dbzAt(lat: number, lon: number): number {
    const x = (lon - centre.lon) * kmEast;
    const y = (lat - centre.lat) * KM_PER_DEGREE;
    const km = Math.sqrt(x * x + y * y) + 0.01;
    if (km > RAIN_REACH_KM) return 0;
    const angle = Math.atan2(y, x);
    const winding = windingAt(km);
    const u = x * cos + y * sin;
    const v = y * cos - x * sin;
    const patches = noise(u / 46, v / 46 + hours / 3);
    const spiral = angle + winding - SPIN.bands * hours + 0.13 * patches;
    // The rain is heaviest ahead and to the right of the storm's path.
    const side = (0.85 * x + 0.53 * y) / km;
    const shield = 33 * smoothStep(235 + 60 * side, 35, km) ** 0.6;
    const bands = bandsAt(km, spiral) * (0.94 + 0.08 * side);
    let dbz = Math.max(shield, bands) + 0.12 * Math.min(shield, bands);

    if (dbz > 0.5) {
      const outer = smoothStep(60, 260, km);
      const streaks = noise(((angle + winding - SPIN.bands * hours) / TURN) * 64, km / 55 + 2 * hours, 64);
      const showers = 0.62 * noise(u / 13, v / 13) + 0.38 * noise(u / 5.2 + 90, v / 5.2 + hours);
      const texture = (4.5 - 1.5 * outer) * streaks + (3 + 11 * outer) * showers + 4.5 * outer * patches;
      dbz += (texture + 1.8 * noise(u / 2.3, v / 2.3)) * smoothStep(0, 14, dbz);
    }
    if (km < 4 * wallKm) {
      const around = ((angle + winding / 3 - SPIN.core * hours) / TURN) * 8;
      const ragged = km + 0.9 * noise(around, 3 + hours, 8) + 1.3 * noise(u / 3.5, v / 3.5);
      const wall = (49 + 3 * side + 4 * noise(2 * around, km / 5, 16)) * bump((ragged - wallKm) / 27);
      const eye = smoothStep(STORM.eyeRadiusKm * 0.7, STORM.eyeRadiusKm * 1.35, ragged);
      dbz = Math.max(dbz, wall * (1 - 0.3 * decay)) * Math.max(eye, 0.8 * decay);
    }
    for (const core of cores) {
      const north = (lat - core.lat) * KM_PER_DEGREE;
      if (Math.abs(north) > 2 * CORE_RADIUS_KM) continue;
      const shape = bump(
        (Math.hypot(north, (lon - core.lon) * kmEast) / CORE_RADIUS_KM) * (1 + 0.3 * noise(u / 4, v / 4)),
      );
      dbz += Math.max(0, core.dbz - dbz) * shape;
    }
    return dbz * (1 - 0.15 * decay);
  }

  const peakWind = scene.windKtAt(time) * 0.5144;
  const windAt = (km: number): number => peakWind * (km < wallKm ? km / wallKm : (wallKm / km) ** 0.45);
  return { centre, cores, dbzAt, windAt };
}
