import { localTime } from '@storm/core/forecast/local-time';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { DAY } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { STORM, type Scene } from '../../drill/scene.ts';

/** In the weather service's units: °C, km/h, mm and percent. */
export interface DrillHour {
  temperature: number;
  apparentTemperature: number;
  windSpeed: number;
  windGust: number;
  skyCover: number;
  probabilityOfPrecipitation: number;
  quantitativePrecipitation: number;
}

/** The chance of afternoon storms on each day of the week, away from the hurricane. */
const AFTERNOON_CHANCES = [20, 60, 40, 10, 30, 70, 50];
/** The hurricane's rain reaches this far, and is certain within half of it. */
const RAIN_REACH_KM = 500;

/** From 0 up to 1 at `peak`, and back within `hours` on either side. */
const around = (hour: number, peak: number, hours: number): number =>
  Math.cos(
    (Math.PI / 2) * Math.min(1, Math.min(Math.abs(hour - peak), 24 - Math.abs(hour - peak)) / hours),
  ) ** 2;

/** A summer's day, which the hurricane takes over as it nears. */
export function weatherAt(point: LatLon, time: number, timeZone: string, scene: Scene): DrillHour {
  const { day, hour } = localTime(time, timeZone);
  const km = distanceKm(point, scene.centreAt(time));
  const storm = Math.max(0, Math.min(1, 2 - (2 * km) / RAIN_REACH_KM));
  const closeness = Math.min(1, (2 * STORM.eyeRadiusKm) / km) ** 0.75;
  const sun = around(hour, 15, 12) * (1 - 0.75 * storm);
  const showers = AFTERNOON_CHANCES[(day / DAY) % 7]! * around(hour, 16, 6);
  const chance = Math.max(5, showers, 100 * storm);
  const temperature = 24.5 + (8 + ((day / DAY) % 3) / 2) * sun;
  const windSpeed = Math.max(8 + 8 * sun, scene.windKtAt(time) * KM_PER_NAUTICAL_MILE * closeness * 0.8);
  return {
    temperature,
    apparentTemperature: temperature + 1 + 7 * sun,
    windSpeed,
    windGust: 1.4 * windSpeed,
    skyCover: Math.min(100, 15 + 25 * sun + chance),
    probabilityOfPrecipitation: Math.round(chance),
    quantitativePrecipitation: 25 * storm * closeness + (showers > 20 ? showers / 20 : 0),
  };
}
