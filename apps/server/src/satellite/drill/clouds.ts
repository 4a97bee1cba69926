// The fictional hurricane from orbit: a cold shield with a warm eye, bands that spiral out, and fair-weather cloud.
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { STORM, type Scene } from '../../drill/scene.ts';
import { noise, smoothStep } from '../../radar/drill/noise.ts';

const SEA_K = 297;
const REACH_KM = 620;

export function cloudsAt(scene: Scene, time: number): (point: LatLon) => number {
  const centre = scene.centreAt(time);
  const hours = (time - scene.timeOf('landfall')) / HOUR;
  const maturity = smoothStep(55, STORM.windKt, scene.windKtAt(time));
  const kmEast = KM_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE);

  return ({ lat, lon }) => {
    const [u, v] = [lon + 0.2 * hours, lat];
    const fair = 0.55 * noise(u / 2.6, v / 1.9) + 0.3 * noise(u * 1.3, v * 1.6) + 0.15 * noise(4 * u, 4 * v);
    const background = SEA_K - 52 * smoothStep(0.1, 1, fair);
    const [x, y] = [(lon - centre.lon) * kmEast, (lat - centre.lat) * KM_PER_DEGREE];
    const km = Math.hypot(x, y) + 0.01;
    if (km > REACH_KM) return background;

    const spiral = Math.atan2(y, x) + 1.9 * Math.log(km / 100 + 0.3) - 0.35 * hours;
    const turns = spiral / (2 * Math.PI);
    const streaks = 0.6 * noise(16 * turns, km / 130, 16) + 0.25 * noise(64 * turns, km / 45 + hours, 64);
    const grain = 0.15 * noise(x / 16, y / 16 + hours);
    const edgeKm = km * (1 + 0.38 * Math.cos(2 * spiral) * smoothStep(70, 220, km) + 0.4 * (streaks + grain));
    const cover = smoothStep(REACH_KM * 0.62, 0, edgeKm) * smoothStep(REACH_KM, REACH_KM * 0.8, km);
    const eye = maturity * smoothStep(STORM.eyeRadiusKm * 1.7, STORM.eyeRadiusKm * 0.6, km);
    const cooling = (88 + 12 * maturity) * Math.sqrt(cover) + 12 * cover * (streaks + grain);
    return Math.min(background + (SEA_K - background) * cover, SEA_K - cooling * (1 - 0.9 * eye));
  };
}
