import { travel } from '@storm/core/geo/point';
import { expect, test, vi } from 'vitest';
import { targetsAt } from './press.ts';

const FINGER = { lat: 28, lon: -82 };
const AREA = { type: 'Polygon', coordinates: [] };

/** On this map a point of the screen is a kilometre, and a mark is 6 points in radius. */
const mark = (id, km) => {
  const { lat, lon } = travel(FINGER, 90, km);
  return { properties: { id }, geometry: { type: 'Point', coordinates: [lon, lat] }, gap: km - 6 };
};
const area = (id, hold) => ({ properties: { id, hold }, geometry: AREA, gap: 0 });

const overlay = (id, type, level, drawn, more) => ({
  sources: {},
  layers: [{ id, source: id, type, level, pressable: true }],
  drawn,
  nameOf: ([hit]) => hit.id,
  onPress: vi.fn(),
  ...more,
});
const lightning = (...drawn) => overlay('lightning', 'symbol', 'marks', drawn, { yields: true });
const cells = (...drawn) => overlay('cells', 'circle', 'marks', drawn, { yields: true });
const shelters = (...drawn) => overlay('shelters', 'circle', 'marks', drawn);
const zones = (...drawn) => overlay('zones', 'fill', 'areas', drawn);
const alerts = (...drawn) => overlay('alerts', 'fill', 'ground', drawn, { holdOf: ({ hold }) => hold });

const press = (overlays) =>
  targetsAt(overlays, FINGER, (id, reach) =>
    overlays.find(({ layers }) => layers[0].id === id).drawn.filter(({ gap }) => gap <= reach),
  );

// prettier-ignore
test.each([
  ['a tornado warning, over the lightning and the cell within it', [alerts(area('tornado', 'firm')), lightning(mark('strike', 0)), cells(mark('cell', 3))], ['tornado', 'strike', 'cell']],
  ['a county-wide warning, over lightning that is only near', [alerts(area('hurricane', 'loose')), lightning(mark('strike', 12))], ['hurricane', 'strike']],
  ['a cell that is touched, over a county-wide warning', [alerts(area('hurricane', 'loose')), cells(mark('cell', 2))], ['cell', 'hurricane']],
  ['lightning that is near, over a watch', [alerts(area('watch')), lightning(mark('strike', 12))], ['strike', 'watch']],
  ['a shelter, even within a warning', [alerts(area('flash flood', 'firm')), shelters(mark('school', 12))], ['school', 'flash flood']],
  ['the nearer mark, though the other is drawn on top', [lightning(mark('strike', 9)), cells(mark('cell', 15))], ['strike', 'cell']],
  ['the nearest of one layer', [lightning(mark('far', 5), mark('near', 1))], ['near']],
  ['the higher of two areas', [zones(area('zone A')), alerts(area('hurricane', 'loose'))], ['zone A', 'hurricane']],
  ['nothing that is out of reach', [lightning(mark('strike', 40))], []],
])('a press goes to %s', async (_, overlays, names) => {
  expect((await press(overlays)).map(({ name }) => name)).toEqual(names);
});

test('a target opens its own overlay with its hits, and a layer that is not pressable has none', async () => {
  const overlays = [zones(area('zone A')), alerts(area('watch')), shelters(mark('school', 0))];
  overlays[2].layers[0].pressable = false;
  (await press(overlays))[0].open();
  expect(overlays.map(({ onPress }) => onPress.mock.calls)).toEqual([[[[{ id: 'zone A' }], FINGER]], [], []]);
});
