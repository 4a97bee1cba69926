import { circleAround } from '@storm/core/cells/path';
import { travel } from '@storm/core/geo/point';
import { HOUR, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { database } from '@/data/database.ts';
import { returnToPlace, selectOnMap } from '@/features/map-state/selection.ts';
import { order } from '../../../../../packages/core/test/evac.mjs';
import { alertOf, evacOf, statusOf, statusWith } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { PENSACOLA, SIESTA_KEY, TAMPA } from '../../../test/places.mjs';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const after = (ms) => toInstant(Date.parse(NOW) + ms);
const frame = (layer, ms, more) => ({
  layer,
  validTime: after(ms),
  tileUrlTemplate: `/radar/tiles/${more?.site ?? layer}${ms}/{z}/{x}/{y}.png`,
  provider: 'noaa',
  product: 'reflectivity',
  ...more,
});
const loop = (layer, more) => [-62, -32, -2].map((minutes) => frame(layer, minutes * MINUTE, more));
const radarOf = (frames, site = null) => ({
  frames: [...loop('national'), ...frames],
  nowcast: [],
  site,
  workingSites: site ? [site] : [],
  freshness: FRESH,
});
const shapeOf = (alert, centre, km) => ({ ...alert, geometry: circleAround(centre, km), edge: null });

async function openMap(phone) {
  const server = await openApp('/', phone);
  await act(async () => returnToPlace());
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await screen.findByTestId('maplibre-Camera', {}, { timeout: 30_000 });
  await wait(SECOND);
  return server;
}

const drawn = (source) =>
  screen.queryByTestId(source)?.props.data.features.map(({ properties }) => properties);
const said = () => screen.getByRole('slider').props['aria-valuetext'];
const step = (actionName) =>
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
const settle = () => fireEvent(screen.getByTestId('maplibre-Map'), 'didFinishRenderingFrameFully');

test('an evacuation order is on the sign, even while a tornado warning leads it', async () => {
  const home = { ...SIESTA_KEY, lat: 27.268, lon: -82.545 };
  const orders = [order({ directives: [{ action: 'mandatory', zone: 'A' }] })];
  const alerts = ['Tornado Warning', 'Hurricane Warning', 'Flood Watch'].map((event) => alertOf(event));
  await openApp('/', {
    places: [home],
    routes: { '/status': statusWith({ orders }, [home, ...alerts]), '/evac': evacOf() },
  });
  expect(await screen.findByRole('button', { name: /take cover now/ })).toHaveTextContent(
    /Mandatory evacuation: Zone A/,
  );
});

describe('with two tornado warnings over the place', () => {
  const [first, second] = [25, 40].map((minutes) =>
    alertOf('Tornado Warning', {
      id: `${minutes}`,
      eventKey: `TO.W.${minutes}`,
      expires: after(minutes * MINUTE),
    }),
  );
  const hurricane = alertOf('Hurricane Warning', { untilFurtherNotice: true });
  const shapes = [
    shapeOf(first, travel(TAMPA, 90, 10), 15),
    shapeOf(second, TAMPA, 12),
    shapeOf(hurricane, TAMPA, 90),
  ];
  const routes = {
    '/status': statusOf([TAMPA, first, second, hurricane]),
    '/evac': evacOf(),
    '/alerts/shapes': { shapes, freshness: FRESH },
    '/radar': radarOf([1, 2].map((hours) => frame('future', hours * HOUR, { model: 'HRRR' }))),
  };

  test('the map opens on the warning and the place', async () => {
    await openMap({ routes });
    const { center, zoom } = screen.getByTestId('maplibre-Camera').props.initialViewState;
    expect(zoom).toBeGreaterThan(8.5);
    expect(center[0]).toBeGreaterThan(TAMPA.lon);
  });

  test('each has its own name in the sheet, and the chosen one is outlined', async () => {
    await openMap({ routes });
    const properties = { ...TAMPA, messageId: first.id, scope: 'florida' };
    await act(async () => selectOnMap({ kind: 'alert', id: first.eventKey, properties }));
    expect(await screen.findByRole('tab', { name: /^Tornado Warning 1\. Until \d+:15/ })).toBeSelected();
    expect(drawn('alerts-mark')).toEqual([{ eventKey: first.eventKey }]);
    fireEvent.press(screen.getByRole('tab', { name: /^Tornado Warning 2\. Until \d+:30/ }));
    expect(drawn('alerts-mark')).toEqual([{ eventKey: second.eventKey }]);
  });

  test('a forecast drops the warnings that are over by then, and the past says that they are of now', async () => {
    await openMap({ routes });
    const events = () => new Set(drawn('alerts').map(({ eventKey }) => eventKey));
    expect(screen.queryByText(/those of now|already issued/)).toBeNull();
    step('increment');
    expect(events()).toEqual(new Set([hurricane.eventKey]));
    expect(screen.getByText('Forecast. It shows only warnings already issued.')).toBeOnTheScreen();
    step('decrement');
    step('decrement');
    expect(events().size).toBe(3);
    expect(screen.getByText('Warnings, lightning and cells are those of now.')).toBeOnTheScreen();
  });
});

test('the time bar is marked with clock times, and the key gives dBZ only on request', async () => {
  await openMap({ routes: { '/radar': radarOf([frame('future', 130 * MINUTE, { model: 'HRRR' })]) } });
  for (const mark of [/^\d+:48 [AP]M$/, 'Now', /^\d+ [AP]M$/])
    expect(screen.getAllByText(mark, { includeHiddenElements: true })).not.toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Key: Light, Heavy' }));
  expect(await screen.findByText('Very heavy rain, hail possible')).toBeOnTheScreen();
  expect(screen.queryByText(/\d dBZ/)).toBeNull();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Show dBZ' }));
  expect(await screen.findByText('55–70 dBZ')).toBeOnTheScreen();
});

test('at Pensacola a distant stand-in leaves the national picture, until the map goes within its reach', async () => {
  await openMap({
    places: [PENSACOLA],
    saved: { 'map-layers': { localRadar: true } },
    routes: { '/radar': radarOf(loop('local', { site: 'TBW' }), 'TBW') },
  });
  expect(said()).toMatch(/National$/);
  expect(screen.getByText(/^The Tampa Bay radar does not reach here/)).toBeOnTheScreen();
  fireEvent(screen.getByTestId('maplibre-Map'), 'regionDidChange', {
    nativeEvent: { center: [TAMPA.lon, TAMPA.lat], zoom: 6 },
  });
  expect(said()).toMatch(/Tampa Bay$/);
});

test('the chosen site and Wind outlast a restart', async () => {
  const routes = { '/radar': radarOf(loop('local', { site: 'MLB', product: 'velocity' }), 'MLB') };
  await openMap({ saved: { 'map-layers': { localRadar: true } }, routes });
  fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
  for (const name of ['Wind', 'Melbourne']) fireEvent.press(await screen.findByRole('radio', { name }));
  await wait(SECOND);
  const stored = await (await database()).saved.find().exec();
  screen.unmount();

  const saved = Object.fromEntries(stored.map(({ key, json }) => [key, JSON.parse(json)]));
  const { requests } = await openMap({ saved, routes });
  expect(Object.keys(saved)).toEqual(expect.arrayContaining(['radar-site', 'radar-product']));
  expect(String(requests.find(({ query }) => query.has('site')).query)).toMatch(/site=MLB&product=velocity/);
  expect(said()).toMatch(/Melbourne wind$/);
});

describe('the satellite', () => {
  const frames = loop('clouds').map(({ validTime, tileUrlTemplate }) => ({ validTime, tileUrlTemplate }));
  const routes = {
    '/radar': radarOf([frame('future', HOUR, { model: 'HRRR' })]),
    '/satellite': { frames, freshness: FRESH },
  };
  const seen = () =>
    screen.root
      .findAll(({ type, props }) => type === 'MapLibreLayer' && props.paint?.['raster-opacity'] > 0)
      .map(({ props }) => props.id.split('-').slice(1, 4).join(' '));

  test('follows the time bar beneath the radar, and has no forecast', async () => {
    await openMap({ saved: { 'map-layers': { satellite: true } }, routes });
    settle();
    step('decrement');
    settle();
    expect(seen().sort()).toEqual([`national national ${32 * MINUTE}`, `satellite clouds ${32 * MINUTE}`]);
    step('increment');
    step('increment');
    settle();
    expect(seen()).toEqual([expect.stringMatching(/^future/)]);
  });

  test('has the bar to itself while the radar is off', async () => {
    await openMap({ saved: { 'map-layers': { satellite: true, nationalRadar: false } }, routes });
    expect(said()).toMatch(/2 min ago, Satellite$/);
  });

  test('is what the notice names when it fails with the radar off', async () => {
    const saved = { 'map-layers': { satellite: true, nationalRadar: false } };
    await openMap({ saved, routes: { '/satellite': { frames: [], freshness: FRESH } } });
    expect(screen.getByText('An empty map does not mean no cloud.')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: /^Forecast/ }));
    expect(await screen.findByText(/^Satellite unavailable/)).toBeOnTheScreen();
  });

  test('is named when it could not be checked', async () => {
    await openMap({ saved: { 'map-layers': { satellite: true } }, routes: { '/radar': routes['/radar'] } });
    expect(screen.getByText(/^Could not check: Satellite/)).toBeOnTheScreen();
  });
});
