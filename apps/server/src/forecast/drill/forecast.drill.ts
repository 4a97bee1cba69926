import { circleAround } from '@storm/core/cells/path';
import { localTime } from '@storm/core/forecast/local-time';
import { RAIN_LIKELY, RAIN_POSSIBLE, roundChance } from '@storm/core/forecast/sky';
import { travel, type LatLon } from '@storm/core/geo/point';
import { DAY, floorTo, HOUR, toInstant } from '@storm/core/time';
import { kmToMiles } from '@storm/core/units';
import { timeZoneAt } from '@storm/florida/county-outlines';
import { DRILL_GRID, middleOfDrillCell } from '../../drill/grid-cells.ts';
import { STORM, type DrillPart, type Scene } from '../../drill/scene.ts';
import { weatherAt, type DrillHour } from './weather.ts';

const UNITS: Record<keyof DrillHour, string> = {
  temperature: 'degC',
  apparentTemperature: 'degC',
  windSpeed: 'km_h-1',
  windGust: 'km_h-1',
  skyCover: 'percent',
  probabilityOfPrecipitation: 'percent',
  quantitativePrecipitation: 'mm',
};

interface TimedHour extends DrillHour {
  time: number;
  /** The same instant as the place's clock shows it, counted as if that were UTC. */
  wallClock: number;
}

function weekAt(point: LatLon, scene: Scene): TimedHour[] {
  const timeZone = timeZoneAt(point);
  return Array.from({ length: 8 * 24 }, (_, ahead) => {
    const time = floorTo(scene.now(), HOUR) + ahead * HOUR;
    const { day, hour } = localTime(time, timeZone);
    return { time, wallClock: day + hour * HOUR, ...weatherAt(point, time, timeZone, scene) };
  });
}

function gridOf(hours: TimedHour[]): object {
  const layer = (valueOf: (hour: TimedHour) => unknown): object[] =>
    hours.map((hour) => ({ validTime: `${toInstant(hour.time)}/PT1H`, value: valueOf(hour) }));
  const measured = Object.entries(UNITS).map(([name, unit]) => [
    name,
    { uom: `wmoUnit:${unit}`, values: layer((hour) => hour[name as keyof DrillHour]) },
  ]);
  const weather = layer((hour) => [
    { weather: hour.probabilityOfPrecipitation >= 15 ? 'thunderstorms' : null },
  ]);
  return { ...Object.fromEntries(measured), weather: { values: weather } };
}

function summaryOf(chance: number, windMph: number, isDaytime: boolean, isNear: boolean): string {
  if (windMph >= 39)
    return `${windMph >= 74 ? 'Hurricane' : 'Tropical Storm'} Conditions ${isNear ? 'Expected' : 'Possible'}`;
  if (chance >= RAIN_LIKELY) return 'Showers And Thunderstorms Likely';
  if (chance >= RAIN_POSSIBLE) return 'Chance Showers And Thunderstorms';
  return isDaytime ? 'Mostly Sunny' : 'Mostly Clear';
}

function periodOf(hours: TimedHour[], halfDaysAhead: number): object {
  const { time, wallClock } = hours[0]!;
  const all = (name: keyof DrillHour): number[] => hours.map((hour) => hour[name]);
  const isDaytime = (wallClock - 6 * HOUR) % DAY < 12 * HOUR;
  const temperature = Math.round((isDaytime ? Math.max : Math.min)(...all('temperature')) * 1.8 + 32);
  const [chance, windMph] = [
    Math.max(...all('probabilityOfPrecipitation')),
    Math.round(kmToMiles(Math.max(...all('windSpeed')))),
  ];
  const shortForecast = summaryOf(chance, windMph, isDaytime, halfDaysAhead < 3);
  const hoursBehind = String((time - wallClock) / HOUR).padStart(2, '0');
  return {
    startTime: `${toInstant(wallClock).slice(0, 19)}-${hoursBehind}:00`,
    endTime: toInstant(hours.at(-1)!.time + HOUR),
    isDaytime,
    temperature,
    probabilityOfPrecipitation: { value: chance },
    shortForecast,
    detailedForecast: `DRILL. ${shortForecast}, with a ${isDaytime ? 'high' : 'low'} near ${temperature}. Wind up to ${windMph} mph. Chance of rain ${roundChance(chance)}%.`,
  };
}

function periodsOf(hours: TimedHour[]): object[] {
  const halfDayOf = ({ wallClock }: TimedHour): number => floorTo(wallClock - 6 * HOUR, 12 * HOUR);
  const halves = [...new Set(hours.map(halfDayOf))].slice(0, 14);
  return halves.map((half, ahead) =>
    periodOf(
      hours.filter((hour) => halfDayOf(hour) === half),
      ahead,
    ),
  );
}

/** Radii in km of the areas ahead and to the right of the centre, where a hurricane's tornadoes form. */
const OUTLOOKS: Record<string, Record<string, number>> = {
  cat: { TSTM: 600, MRGL: 330, SLGT: 260, ENH: 170 },
  torn: { '0.02': 330, '0.05': 260, '0.10': 170 },
};

function outlookOf(radii: Record<string, number>, scene: Scene): object {
  const until = floorTo(scene.now() + 12 * HOUR, DAY) + 12 * HOUR;
  const EXPIRE = toInstant(until).replace(/\D/g, '').slice(0, 12);
  const middle = travel(scene.centreAt(scene.now() + 6 * HOUR), STORM.headingDegrees + 15, 150);
  const features = Object.entries(radii).map(([LABEL, km]) => ({
    type: 'Feature',
    geometry: circleAround(middle, km),
    properties: { LABEL, EXPIRE },
  }));
  return { type: 'FeatureCollection', features };
}

export const play: DrillPart = (mirror, scene) => {
  type At = { Params: { cell: string } };
  const updateTime = (): string => toInstant(floorTo(scene.now(), HOUR));
  const hoursAt = (cell: string): TimedHour[] => weekAt(middleOfDrillCell(cell), scene);
  mirror.get<At>(`/api.weather.gov${DRILL_GRID}/:cell`, ({ params }) => ({
    properties: { updateTime: updateTime(), ...gridOf(hoursAt(params.cell)) },
  }));
  mirror.get<At>(`/api.weather.gov${DRILL_GRID}/:cell/forecast`, ({ params }) => ({
    properties: { updateTime: updateTime(), periods: periodsOf(hoursAt(params.cell)) },
  }));
  for (const [name, radii] of Object.entries(OUTLOOKS))
    mirror.get(`/www.spc.noaa.gov/products/outlook/day1otlk_${name}.lyr.geojson`, () =>
      outlookOf(radii, scene),
    );
};
