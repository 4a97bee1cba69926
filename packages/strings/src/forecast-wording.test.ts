import { dangersOf } from '@storm/core/forecast/dangers';
import { stillAhead } from '@storm/core/forecast/forecast';
import { headlineOf } from '@storm/core/forecast/headline';
import { HOUR, MINUTE } from '@storm/core/time';
import { describe, expect, test } from 'vitest';
import { forecastOf } from '../../core/test/forecast.mjs';
import { dangerWords, dayName, headlineWords, hourWords, joinPhrases, skyWords } from './forecast-wording.ts';

/** Wednesday, 1:10 PM in Tampa. */
const NOW = Date.parse('2024-10-09T17:10:00Z');
const READER = { language: 'en', timeZone: 'America/New_York', now: NOW };
const [DRY, UNKNOWN] = [{ kind: 'dry', forTheHour: true }, { kind: 'unknown' }];
const COMING = { kind: 'coming', rain: 'moderate', at: NOW + 20 * MINUTE };
const RAINING = { kind: 'raining', rain: 'light' };

const rain = (rainChance) => ({ rainChance, sky: 'rain' });
const storms = (rainChance) => ({ rainChance, sky: 'storms' });
/** The same weather from one hour ahead until another. */
const during = (from, to, weather) =>
  Object.fromEntries(Array.from({ length: to - from }, (_, at) => [from + at, weather]));

function line(outlook, changes, reader = READER) {
  const forecast = stillAhead(forecastOf(NOW, changes), reader.now);
  return headlineWords(outlook, headlineOf(outlook, forecast, reader.now), reader).line;
}

describe('the first line', () => {
  const showers = { hours: { ...during(0, 3, rain(70)), ...during(24, 28, storms(60)) } };

  // prettier-ignore
  test.each([
    [COMING,  showers, 'Rain in about 20 minutes, ending by 4 PM. Storms again tomorrow afternoon.'],
    [RAINING, { hours: during(0, 11, rain(70)), periods: { 6: storms(40) } }, 'Light rain now, ending by midnight. Storms possible again Saturday.'],
    [RAINING, { hours: during(0, 20, rain(70)) }, 'Light rain now, ending by 9 AM tomorrow'],
    [RAINING, { hours: during(0, 40, rain(90)) }, 'Light rain now'],
    [RAINING, {}, 'Light rain now'],
    [RAINING, { hours: { ...during(0, 2, rain(70)), 2: { rainChance: null } }, periods: { 0: rain(70), 1: rain(null) } }, 'Light rain now'],
    [{ ...RAINING, endsAt: NOW + 30 * MINUTE }, { hours: during(6, 9, storms(30)) }, 'Light rain now. Ending in about 30 minutes. Storms possible again tonight.'],
    [DRY, { hours: { ...during(20, 24, rain(30)), ...during(24, 27, storms(70)) } }, 'Dry for now. Storms likely tomorrow afternoon.'],
    [DRY, { hours: during(14, 16, rain(40)) }, 'Dry for now. Rain possible tonight.'],
    [DRY, { hours: during(44, 46, rain(40)) }, 'Dry for now. Rain possible Friday morning.'],
    [DRY, {}, 'Little or no rain through Tuesday night'],
    [DRY, { periods: { 7: rain(null) } }, 'Little or no rain through Saturday'],
    [DRY, { ...showers, periods: { 9: { sky: 'tropical-storm' }, 10: { sky: 'hurricane' } } }, 'Dry for now. Hurricane conditions possible Monday.'],
    [DRY, { periods: { 1: { sky: 'hurricane', text: 'Tropical storm conditions expected, with hurricane conditions possible.' } } }, 'Dry for now. Hurricane conditions possible tonight.'],
    [RAINING, { periods: { 1: { sky: 'hurricane', text: 'Hurricane conditions expected. Showers.' } } }, 'Light rain now. Hurricane conditions expected tonight.'],
    [UNKNOWN, showers, 'Rain likely this afternoon. Could not check for rain.'],
  ])('case %#', (outlook, changes, words) => expect(line(outlook, changes)).toBe(words));

  test('is in the language and on the clock of its reader', () => {
    expect(line(COMING, showers, { ...READER, timeZone: 'America/Chicago' })).toMatch(/ending by 3 PM\./);
    expect(line(COMING, showers, { ...READER, language: 'es' })).toBe(
      'Lluvia en unos 20 minutos, hasta las 4 PM. Tormentas de nuevo mañana por la tarde.',
    );
    expect(line(COMING, showers, { ...READER, language: 'ht' })).toBe(
      'Lapli nan anviwon 20 minit, jiska 4 PM. Loraj ankò demen apremidi.',
    );
  });

  test('from a saved copy, speaks only of what is still ahead', () => {
    const at = (hours) => ({ ...READER, now: NOW + hours * HOUR });
    expect(line(DRY, showers, at(20))).toBe('Dry for now. Storms likely this afternoon.');
    expect(line(DRY, { hours: during(14, 16, rain(40)) }, at(12))).toBe(
      'Dry for now. Rain possible before dawn.',
    );
    expect(line(DRY, showers, at(200))).toBe('No rain expected within the hour');
  });
});

test("a saved copy's first day becomes its night, without the high or the day's storms", () => {
  const forecast = forecastOf(NOW, { periods: { 0: storms(44) } });
  const firstDay = (now) => {
    const [day] = stillAhead(forecast, now).days;
    return [dayName(day, { ...READER, now }), skyWords(day, READER), day.highF];
  };
  expect([0, 6, 13, 18].map((hours) => firstDay(NOW + hours * HOUR))).toEqual([
    ['Today', 'Storms, 40%', 88],
    ['Tonight', 'Clear', null],
    ['Before dawn', 'Clear', null],
    ['Today', 'Clear', 88],
  ]);
});

test('a day whose hurricane is expected does not call it possible', () => {
  const periods = {
    0: { sky: 'hurricane' },
    3: { sky: 'hurricane', text: 'Hurricane conditions expected.' },
  };
  expect(
    forecastOf(NOW, { periods })
      .days.slice(0, 2)
      .map((day) => skyWords(day, READER)),
  ).toEqual(['Hurricane conditions possible', 'Hurricane conditions expected']);
});

test('an hour is read out whole, without what is not known', () => {
  const wet = { ...storms(64), mayThunder: true, feelsLikeF: 91, rainInches: 0.0017, gustMph: 20 };
  const { hours } = forecastOf(NOW, { hours: { 1: wet, 24: { windMph: null, rainChance: null } } });
  expect(hourWords(hours[1], READER)).toBe(
    '2 PM: 80°. Feels like 91°. Storms. 60% chance of rain. Rain <0.01 in. Thunder possible. Wind 8 mph, gusts 20.',
  );
  expect(hourWords(hours[24], READER)).toBe('Thu 1 PM: 80°. Clear.');
});

describe('the everyday killers', () => {
  const said = (changes, alerts = []) =>
    dangersOf(forecastOf(NOW, changes), alerts)
      .map((danger) => dangerWords(danger, READER))
      .map(({ title, level, facts }) => joinPhrases(title, level, ...facts));
  const beach = (event, description) => ({ hazard: 'rip-current', level: 'advisory', event, description });

  test('are absent on a day that only comes near them', () => {
    const hours = {
      2: { feelsLikeF: 102 },
      3: { temperatureF: null },
      26: { feelsLikeF: 110 },
      40: { temperatureF: 33 },
    };
    expect(
      said({ hours, severe: { risk: 'thunder' } }, [beach('Beach Hazards Statement', 'Red tide.')]),
    ).toEqual([]);
  });

  test('each say when and how bad', () => {
    const hours = {
      1: { feelsLikeF: 103 },
      2: { feelsLikeF: 108 },
      37: { temperatureF: 32 },
      41: { temperatureF: 0 },
    };
    const severe = { risk: 'enhanced', tornadoChance: 10, strongTornadoes: true };
    expect(
      said({ hours, severe }, [beach('Beach Hazards Statement', 'A high risk of rip\ncurrents.')]),
    ).toEqual([
      'Severe storms possible. Level 3 of 5. 10% chance of a tornado within 25 miles. Strong tornadoes are possible. Until Thu 8 AM.',
      'Dangerous heat: feels like 108°. Worst this afternoon.',
      'Freeze: down to 0°. From Fri 2 AM.',
      'Dangerous rip currents',
    ]);
  });
});
