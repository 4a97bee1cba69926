import { expect, test } from 'vitest';
import { localThreats, threatsFor } from './local-threats.ts';

const TEXT = `* WIND
- LATEST LOCAL FORECAST: Equivalent Cat 1 Hurricane force wind
- Peak Wind Forecast: 70-
90 mph

- THREAT TO LIFE AND PROPERTY THAT INCLUDES TYPICAL FORECAST
UNCERTAINTY IN TRACK, SIZE AND INTENSITY: Potential for wind 74
to 110 mph
- PLAN: Make a plan.
- ACT: Go to an inner
room.

* TORNADO
- LATEST LOCAL FORECAST:
- THREAT TO LIFE AND PROPERTY: Something new`;

test('each hazard keeps the words of the office, and an unfamiliar threat has no level', () => {
  expect(localThreats(TEXT)).toEqual([
    {
      hazard: 'wind',
      level: 'high',
      threat: 'Potential for wind 74 to 110 mph',
      forecast: ['Equivalent Cat 1 Hurricane force wind', 'Peak Wind Forecast: 70- 90 mph'],
      act: 'Go to an inner room.',
    },
    { hazard: 'tornado', level: null, threat: 'Something new', forecast: [], act: null },
  ]);
  expect(localThreats('* WIND...West 20 mph.')).toEqual([]);
});

test('threats go to the storm whose number the alert carries', () => {
  const alerts = [{ eventKey: 'HU.W.1014.2024', description: TEXT }];
  expect(threatsFor('al142024', alerts).threats).toHaveLength(2);
  expect(threatsFor('al132024', alerts)).toBeUndefined();
  expect(threatsFor('ep142024', alerts)).toBeUndefined();
});
