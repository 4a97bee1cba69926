import { expect, test } from 'vitest';
import { at, box, feature } from '../../../test/alerts.ts';
import { readAlertList } from './alert-list.ts';

const read = (...features) => readAlertList(Buffer.from(JSON.stringify({ features })));
const alertOf = (given) => read(feature(given)).messages[0].alert;

test('one malformed alert hides no other, and odd fields do not make an alert malformed', () => {
  const odd = feature({
    event: 'Brand New Warning',
    headline: null,
    description: null,
    geocode: { UGC: null, SAME: ['012057'] },
    references: 7,
    geometry: { type: 'Polygon', coordinates: [] },
  });
  const { messages, unread } = read(null, feature({ sent: 0, expires: 'soon', ends: null }), odd);
  expect(unread).toHaveLength(2);
  expect(messages).toMatchObject([
    { alert: { headline: 'Brand New Warning', description: '', level: 'warning', geometry: null } },
  ]);
});

test('tests and exercises are dropped, whether by status or by VTEC class', () => {
  const tsunami = { event: 'Tsunami Warning', severity: 'Extreme' };
  const parameters = { VTEC: ['/T.NEW.PAAQ.TS.W.0001.241009T2050Z-000000T0000Z/'] };
  expect(
    read(
      feature({ ...tsunami, status: 'Test' }),
      feature({ ...tsunami, status: 'Exercise' }),
      feature({ ...tsunami, parameters }),
    ).messages,
  ).toEqual([]);
});

test('an alert lasts until the hazard ends, and not until its message is due', () => {
  expect(alertOf({ ends: 600, expires: at(60) })).toMatchObject({
    expires: at(600),
    untilFurtherNotice: false,
  });
  expect(alertOf({ ends: null, expires: at(60), onset: at(90) })).toMatchObject({
    expires: at(60),
    onset: null,
    untilFurtherNotice: false,
  });
  expect(alertOf({ ends: null, vtec: 'CON.KTBW.FL.W.0064', onset: at(2000) })).toMatchObject({
    onset: at(2000),
    untilFurtherNotice: true,
  });
  expect(alertOf({ expires: '2024-10-09T16:15:00-05:00', ends: null }).expires).toBe(
    '2024-10-09T21:15:00.000Z',
  );
});

test('motion is turned to where the storm is going', () => {
  const parameters = {
    eventMotionDescription: ['2024-10-09T20:47:00-00:00...storm...190DEG...33KT...26.63,-80.32 26.5,-80.4'],
  };
  expect(alertOf({ parameters }).motion).toEqual({
    observedAt: '2024-10-09T20:47:00.000Z',
    headingDegrees: 10,
    speedKt: 33,
    positions: [
      { lat: 26.63, lon: -80.32 },
      { lat: 26.5, lon: -80.4 },
    ],
  });
});

test('a collection of geometries gives its areas', () => {
  const island = box(-83, 27, -82, 28);
  const geometry = {
    type: 'GeometryCollection',
    geometries: [
      island,
      {
        type: 'LineString',
        coordinates: [
          [0, 0],
          [1, 1],
        ],
      },
    ],
  };
  expect(alertOf({ geometry }).geometry).toEqual({ type: 'MultiPolygon', coordinates: [island.coordinates] });
});
