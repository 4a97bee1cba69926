// Replies of the weather service and the Storm Prediction Center, made to order.
import { HOUR, toInstant } from '@storm/core/time';
import { testMirror } from './mirror.ts';

export const GRIDS = 'api.weather.gov/gridpoints';
export const SPC = 'www.spc.noaa.gov/products/outlook/day1otlk';

export const pointIn = (cell, timeZone = 'America/New_York') => ({
  properties: { type: 'land', forecastGridData: `https://${GRIDS}/${cell}`, timeZone },
});

export const problem = (name) => JSON.stringify({ type: `https://api.weather.gov/problems/${name}` });

/** Takes each layer as `[uom, { validTime: value }]`. By default it is 86 °F with a 40% chance for eight days. */
export function grid(updateTime, layers = {}) {
  const week = `${updateTime.slice(0, 13)}:00:00Z/P8D`;
  const usual = {
    temperature: ['degC', { [week]: 30 }],
    probabilityOfPrecipitation: ['percent', { [week]: 40 }],
  };
  const written = Object.entries({ ...usual, ...layers }).map(([name, [unit, values]]) => [
    name,
    {
      uom: unit && `wmoUnit:${unit as string}`,
      values: Object.entries(values).map(([validTime, value]) => ({ validTime, value })),
    },
  ]);
  return { properties: { updateTime, ...Object.fromEntries(written) } };
}

/** Fourteen periods from `updateTime` on a zone's own clock. A high is 60 and a low 30, plus the day of the month. */
export function periods(updateTime, timeZone = 'America/New_York', change = (period) => period) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const local = (time) => clock.format(time).replace(' ', 'T') + zone.format(time).slice(-6);
  const starts = [Date.parse(`${updateTime.slice(0, 13)}:00:00Z`)];
  for (let time = starts[0] + HOUR; starts.length < 15; time += HOUR)
    if (/T(06|18)/.test(local(time))) starts.push(time);
  const list = starts.slice(0, -1).map((start, at) => {
    const isDaytime = /T18/.test(local(starts[at + 1]));
    const dayOfMonth = Number(local(starts[at + 1] - 9 * HOUR).slice(8, 10));
    const period = {
      startTime: local(start),
      endTime: local(starts[at + 1]),
      isDaytime,
      temperature: (isDaytime ? 60 : 30) + dayOfMonth,
      temperatureUnit: 'F',
      probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: 40 },
      icon: 'https://api.weather.gov/icons/land/day/rain_showers,40?size=medium',
      shortForecast: 'Chance Rain Showers',
      detailedForecast: 'A chance of rain showers.',
    };
    return change(period, at);
  });
  return { properties: { updateTime, periods: list } };
}

/** Takes `{ LABEL: [west, south, east, north] }`. */
export function outlook(until, boxes) {
  const EXPIRE = toInstant(until).replace(/\D/g, '').slice(0, 12);
  const features = Object.entries(boxes).map(([LABEL, [w, s, e, n]]) => ({
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [w, s],
          [e, s],
          [e, n],
          [w, n],
          [w, s],
        ],
      ],
    },
    properties: { LABEL, EXPIRE },
  }));
  return { features };
}

export function serveCell(mirror, cell, gridReply, periodsReply) {
  mirror.serve(`${GRIDS}/${cell}`, gridReply);
  mirror.serve(`${GRIDS}/${cell}/forecast`, periodsReply);
}

/** Every point is in the cell TBW/1,1, which has a forecast issued at `issuedAt`. */
export async function forecastMirror(issuedAt, timeZone = 'America/New_York') {
  const mirror = await testMirror();
  mirror.serve('api.weather.gov/points/', pointIn('TBW/1,1', timeZone));
  serveCell(mirror, 'TBW/1,1', grid(issuedAt), periods(issuedAt, timeZone));
  return mirror;
}
