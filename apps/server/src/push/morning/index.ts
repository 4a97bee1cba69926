import { dangersOf, type Danger } from '@storm/core/forecast/dangers';
import { localTime } from '@storm/core/forecast/local-time';
import { isTropical } from '@storm/core/forecast/sky';
import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { MINUTE, toInstant } from '@storm/core/time';
import { morningWords, type DayInBrief } from '@storm/strings/forecast-wording';
import pLimit from 'p-limit';
import type { Alerts } from '../../alerts/index.ts';
import type { Forecasts } from '../../forecast/index.ts';
import { digestOf } from '../../runtime/digest.ts';
import type { PushContext } from '../context.ts';
import { defineKind } from '../define.ts';
import type { DevicePlace } from '../devices/record.ts';
import { placesWantingSummary } from './audience.ts';

/** On the place's clock. A summary that could not be made by the end is left out. */
const HOURS = { from: 7, until: 10 };
/** Those hours, from Puerto Rico to California. At other times no phone need be read. */
const UTC_HOURS = { from: 11, until: 18 };
/** Places within a square of about 5 km share a summary, so all of Florida takes a few thousand forecasts. */
const SQUARES_PER_DEGREE = 20;
const SQUARES_PER_NOTICE = 200;
/** Few, so that people with the app open go first. */
const FORECASTS_AT_ONCE = 3;

/** By square. */
type Summaries = Record<string, { day: DayInBrief; dangers: Danger[] }>;

const squareOf = ({ lat, lon }: LatLon): string =>
  [lon, lat].map((degrees) => Math.floor(degrees * SQUARES_PER_DEGREE)).join();

/** A little wide, so that rounding loses no place on an edge. */
function boundsOf(square: string): Bounds {
  const [x, y] = square.split(',').map(Number) as [number, number];
  return [x - 0.1, y - 0.1, x + 1.1, y + 1.1].map((steps) => steps / SQUARES_PER_DEGREE) as Bounds;
}

const isWithin = ({ from, until }: typeof HOURS, hour: number): boolean => hour >= from && hour < until;

/** Sends the day's forecast, once and without sound, to the phones that asked for it. */
export function pushMornings(
  context: PushContext,
  { forecasts, alerts }: { forecasts: Forecasts; alerts: Alerts },
): void {
  const { clock, jobs } = context;
  const send = defineKind<Summaries>(context, 'morning', {
    locate: (summaries) => ({
      nearby: {
        boxes: Object.keys(summaries).map(boundsOf),
        covers: (point) => squareOf(point) in summaries,
      },
    }),
    word(summaries, place, reader) {
      const summary = summaries[squareOf(place)];
      const onTheBeach = dangersOf({ hours: [], severe: null }, alerts.at(place));
      return summary && morningWords(place.name, summary.day, [...summary.dangers, ...onTheBeach], reader);
    },
  });
  let told = { date: '', squares: new Set<string>() };

  /** One place of each square whose morning it is. */
  async function duePlaces(now: number): Promise<DevicePlace[]> {
    const [due, hours] = [new Map<string, DevicePlace>(), new Map<string, number>()];
    for await (const places of placesWantingSummary(context)) {
      for (const place of places) {
        if (!hours.has(place.timeZone)) hours.set(place.timeZone, localTime(now, place.timeZone).hour);
        if (isWithin(HOURS, hours.get(place.timeZone)!) && !told.squares.has(squareOf(place)))
          due.set(squareOf(place), place);
      }
    }
    return [...due.values()];
  }

  async function tell(places: DevicePlace[], date: string): Promise<void> {
    const about: Summaries = {};
    await pLimit(FORECASTS_AT_ONCE).map(places, async (place) => {
      if (jobs.signal.aborted) return;
      const forecast = await forecasts.at(place);
      const [today] = forecast.days;
      if (forecast.freshness.state !== 'fresh' || today?.date !== date) return;
      const { highF, lowF, sky, rainChance } = today;
      // The forecaster's words are bulky, and needed only to tell an expected hurricane from a possible one.
      const periods = today.periods.filter((period) => isTropical(period.sky));
      about[squareOf(place)] = {
        day: { highF, lowF, sky, rainChance, periods },
        dangers: dangersOf(forecast, []),
      };
    });
    const squares = Object.keys(about).sort();
    if (!squares.length) return;
    const id = `morning-${date}-${digestOf(squares.join())}`;
    await send({ id, about, label: 'Morning forecast', eventKey: `morning-${date}`, thread: 'morning' });
    for (const square of squares) told.squares.add(square);
  }

  jobs.every('push-mornings', 5 * MINUTE, async () => {
    const now = clock.now();
    if (!isWithin(UTC_HOURS, new Date(now).getUTCHours())) return;
    const date = toInstant(now).slice(0, 10);
    if (told.date !== date) told = { date, squares: new Set() };
    const places = await duePlaces(now);
    // Every process does this. Each starts elsewhere in the list, and finds in the database what the others fetched.
    places.push(...places.splice(0, Math.floor(Math.random() * places.length)));
    while (places.length) await tell(places.splice(0, SQUARES_PER_NOTICE), date);
  });
}
