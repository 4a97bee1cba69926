// The water in words, for the app and the text page alike.
import { floorTo, HOUR } from '@storm/core/time';
import { isHighWater, type FloodCategory } from '@storm/core/water/flood';
import { RAIN_HOURS, type FallenRain } from '@storm/core/water/rain';
import type { WaterReply } from '@storm/core/water/reply';
import { isRiverSilent, RIVER_REACH_MILES, riverAt, type RiverGauge } from '@storm/core/water/river';
import { stormTides, type StormAtPlace, type StormTide } from '@storm/core/water/storm-tide';
import {
  isTideSilent,
  nextHighTide,
  TIDE_NEAR_KM,
  tideCategory,
  type Tide,
  type TideGauge,
} from '@storm/core/water/tide';
import { formatAge, formatMiles, formatWhen, type Reader } from './format.ts';
import { waterStrings } from './water.ts';

/** Wind and pressure move the water this much on most days. */
const USUAL_OFF_TABLE_FEET = 0.5;

export const formatFeet = (feet: number): string => `${(Math.round(feet * 10) / 10).toFixed(1)} ft`;
export const formatInches = (inches: number): string =>
  `${inches.toFixed(inches > 0 && inches < 0.95 ? 2 : 1)} in`;

/** "2.1 ft above normal high tide". */
export function formatTideHeight(feet: number, { language }: Reader): string {
  const t = waterStrings[language].tide;
  if (Math.abs(feet) < 0.05) return t.at;
  return (feet > 0 ? t.above : t.below)(formatFeet(Math.abs(feet)));
}

export interface PhrasedGauge {
  category: FloodCategory;
  /** The category in a word or two, or that the gauge is silent. */
  status: string;
  /** Whole sentences. */
  facts: string[];
}

const present = (sentences: (string | false | null | undefined)[]): string[] =>
  sentences.filter((text) => !!text) as string[];

function lastTideReading({ time, feetAboveHighTide }: TideGauge, reader: Reader): string | undefined {
  if (!time || feetAboveHighTide === null) return undefined;
  return waterStrings[reader.language].lastRead(
    formatTideHeight(feetAboveHighTide, reader),
    formatWhen(time, reader),
  );
}

export function phraseTide(gauge: TideGauge, reader: Reader): PhrasedGauge & { headline: string } {
  const { tide: t, categories, silent, mayBeHigher } = waterStrings[reader.language];
  const { feetAboveHighTide: feet, feetAbovePredicted: surge, trend, floodsAtFeet } = gauge;
  const category = tideCategory(gauge, reader.now);
  const status = categories[category];
  const floods = floodsAtFeet === null ? t.noFloodLevel : t.floodsAt(formatFeet(floodsAtFeet));
  if (feet === null || isTideSilent(gauge, reader.now))
    return {
      category,
      status,
      headline: silent,
      facts: present([lastTideReading(gauge, reader), feet !== null && mayBeHigher, floods]),
    };
  const offTable =
    surge !== null &&
    Math.abs(surge) >= USUAL_OFF_TABLE_FEET &&
    (surge > 0 ? t.overTable : t.underTable)(formatFeet(Math.abs(surge)));
  const headline = present([formatTideHeight(feet, reader), trend && t.trends[trend]]).join(', ');
  return { category, status, headline, facts: present([offTable, floods]) };
}

/** Why the tide that is shown may not be the tide at the place. */
export function tideDoubts({ tide, silentTideGauge }: WaterReply, reader: Reader): string[] {
  const t = waterStrings[reader.language].tide;
  return present([
    silentTideGauge && t.nearestSilent(silentTideGauge.station),
    silentTideGauge && lastTideReading(silentTideGauge, reader),
    tide && tide.distanceKm > TIDE_NEAR_KM && t.far(tide.station, formatMiles(tide.distanceKm)),
  ]);
}

export function tideSource({ station, distanceKm, time }: Tide, reader: Reader): string {
  const gauge = waterStrings[reader.language].tide.gauge(station, formatMiles(distanceKm));
  return time ? `${gauge}, ${formatAge(time, reader)}` : gauge;
}

export function phraseStormTide(
  { storm, closestAt, highTide }: StormTide,
  reader: Reader,
): { title: string; detail: string } {
  const t = waterStrings[reader.language].tide;
  const closestHour = floorTo(Date.parse(closestAt) + HOUR / 2, HOUR);
  return {
    title: t.stormTitle(storm),
    detail: t.stormDetail(formatWhen(highTide.time, reader), formatWhen(closestHour, reader)),
  };
}

export function phraseRiver(saved: RiverGauge, reader: Reader): PhrasedGauge {
  const { river: t, categories, silent, lastRead, mayBeHigher } = waterStrings[reader.language];
  const { time, stageFeet, category, observedCategory, crest, floodStageFeet } = riverAt(saved, reader.now);
  const isSilent = isRiverSilent(saved, reader.now);
  const stage = time && stageFeet !== null && formatFeet(stageFeet);
  const reading =
    stage &&
    (isSilent
      ? `${lastRead(stage, formatWhen(time, reader))} ${mayBeHigher}`
      : t.stage(stage, formatAge(time, reader)));
  // A forecast below the reading may be one that the river has overtaken.
  const crestFeet =
    crest &&
    crest.stageFeet !== null &&
    crest.stageFeet > (stageFeet ?? -Infinity) &&
    formatFeet(crest.stageFeet);
  const status =
    category !== observedCategory
      ? t.forecast(categories[category])
      : isSilent && category === 'unknown'
        ? silent
        : categories[category];
  return {
    category,
    status,
    facts: present([
      reading,
      crestFeet && t.crest(crestFeet, formatWhen(crest.time, reader)),
      floodStageFeet !== null && t.floodStage(formatFeet(floodStageFeet)),
    ]),
  };
}

/** What stands in for a missing tide or an empty list of rivers. That there is no gauge is said only of a list that was read. */
export function phraseMissing(
  water: WaterReply,
  { language }: Reader,
): { tide: string | undefined; rivers: string | undefined } {
  const t = waterStrings[language];
  const hasNoGauge = !water.silentTideGauge && water.sources.tides !== 'unavailable';
  const noRivers = water.sources.rivers === 'fresh' ? t.river.none(RIVER_REACH_MILES) : t.river.unknown;
  return {
    tide: water.tide || !water.isCoastal ? undefined : hasNoGauge ? t.tide.none : t.tide.unknown,
    rivers: water.rivers.length ? undefined : noRivers,
  };
}

export function phraseFallenRain({ until, hoursKnown, lastHourInches }: FallenRain, reader: Reader): string {
  const t = waterStrings[reader.language].rain;
  return present([
    t.until(RAIN_HOURS, formatWhen(until, reader)),
    hoursKnown < RAIN_HOURS
      ? t.partial(hoursKnown)
      : !!lastHourInches && t.lastHour(formatInches(lastHourInches)),
  ]).join('. ');
}

const MOST_RIVERS_IN_BRIEF = 2;

/** The text page's lines, most urgent first: the tide, rivers in high water, and rain that has fallen. */
export function waterInBrief(water: WaterReply, storms: readonly StormAtPlace[], reader: Reader): string[] {
  const t = waterStrings[reader.language];
  const { tide, rain } = water;
  const missing = phraseMissing(water, reader);
  if (!water.isCovered) return [];

  function tideLine(shown: Tide): string {
    const { headline, category, status, facts } = phraseTide(shown, reader);
    const [stormTide] = stormTides(shown.highTides, storms, reader.now);
    const high = stormTide?.highTide ?? nextHighTide(shown, reader.now);
    return present([
      `${tideSource(shown, reader)}: ${headline}.`,
      isHighWater(category) && `${status}.`,
      ...facts,
      high &&
        `${stormTide ? t.tide.stormTitle(stormTide.storm) : t.tide.nextHigh}: ${formatWhen(high.time, reader)}.`,
    ]).join(' ');
  }
  const rivers = water.rivers.flatMap((river) => {
    const { category, status, facts } = phraseRiver(river, reader);
    return isHighWater(category) ? [`${river.name}: ${status}.`, ...facts].join(' ') : [];
  });
  return present([
    present([tide ? tideLine(tide) : missing.tide && `${missing.tide}.`, ...tideDoubts(water, reader)]).join(
      ' ',
    ),
    ...rivers.slice(0, MOST_RIVERS_IN_BRIEF),
    water.sources.rivers !== 'fresh' && !rivers.length && `${t.river.unknown}.`,
    rain &&
      rain.inches > 0 &&
      `${t.rain.fallen}: ${formatInches(rain.inches)} (${phraseFallenRain(rain, reader)}).`,
  ]);
}
