import { LogManager } from '@maplibre/maplibre-react-native';
import { HOUR, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { focusManager } from '@tanstack/react-query';
import { fireEventAsync } from '@testing-library/react-native';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FRESH, NOW, openApp, refusal } from '../../../test/app.tsx';

const frame = (layer, offsetMs, more = {}) => ({
  layer,
  validTime: toInstant(Date.parse(NOW) + offsetMs),
  tileUrlTemplate: `/radar/tiles/${layer}${offsetMs}/{z}/{x}/{y}.png`,
  provider: 'noaa',
  product: 'reflectivity',
  ...more,
});
const PAST = Array.from({ length: 13 }, (_, step) => frame('national', (5 * step - 62) * MINUTE));
const FUTURE = Array.from({ length: 49 }, (_, hours) =>
  frame('future', 10 * MINUTE + hours * HOUR, { model: 'HRRR' }),
);

const listOf = (frames, nowcast = []) => ({
  frames,
  nowcast,
  site: null,
  workingSites: [],
  freshness: FRESH,
});

async function layOutMap() {
  await fireEventAsync(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return screen.findByRole('slider', { name: 'Radar time' });
}

async function openMap(frames, nowcast = [], routes = {}) {
  await openApp('/', { routes: { ...routes, '/radar': listOf(frames, nowcast) } });
  return layOutMap();
}

const said = () => screen.getByRole('slider').props['aria-valuetext'].replace(/^[^,]*, /, '');
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('Acceptance 7: the past loop covers 60 minutes, the future reaches +48 h, and pause holds the frame', async () => {
  const slider = await openMap([...PAST, ...FUTURE]);
  fireEvent.press(screen.getByRole('button', { name: 'Play radar' }));
  const map = await screen.findByLabelText('Weather map around Tampa');
  const played = new Set();
  for (let ticks = 0; ticks < 40 && played.size < 13; ticks++) {
    fireEvent(map, 'didFinishRenderingFrameFully');
    await pass(250);
    played.add(slider.props['aria-valuenow']);
  }
  expect([...played]).toEqual([12, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

  fireEvent.press(screen.getByRole('radio', { name: 'Future' }));
  fireEvent.press(screen.getByRole('button', { name: 'Pause radar' }));
  fireEvent(map, 'didFinishRenderingFrameFully');
  await pass(2000);
  expect(slider.props['aria-valuenow']).toBe(13);
  for (let hours = 0; hours < 50; hours++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
  expect(said()).toBe('in 48 hr, HRRR model');
});

test('one frame is shown with its age, but is no loop', async () => {
  await openMap(PAST.slice(-1));
  expect(said()).toBe('2 min ago, National');
  expect(screen.getByText('Loop unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play radar' })).toBeDisabled();
});

const settle = async () =>
  fireEvent(await screen.findByLabelText('Weather map around Tampa'), 'didFinishRenderingFrameFully');
const radarLayers = () =>
  screen.root.findAll(({ type, props }) => type === 'MapLibreLayer' && props.id.startsWith('radar-'));
const seenSource = () => radarLayers().find(({ props }) => props.paint['raster-opacity'] > 0).props.source;
const sources = () => radarLayers().map(({ props }) => props.source);

test('a resume keeps the newest frame, and hides it only until the list is renewed', async () => {
  const { routes } = await openApp('/', { routes: { '/radar': listOf(PAST) } });
  await layOutMap();
  await settle();
  const newest = seenSource();
  let answer;
  act(() => focusManager.setFocused(false));
  await pass(4 * MINUTE);
  const answered = new Promise((resolve) => (answer = resolve));
  routes['/radar'] = () => answered;
  act(() => focusManager.setFocused(true));
  await pass(SECOND);
  expect(radarLayers().map(({ props }) => [props.source, props.paint['raster-opacity']])).toEqual([
    [newest, 0],
  ]);

  answer(listOf(PAST));
  await pass(SECOND);
  expect(seenSource()).toBe(newest);
  expect(screen.getByText(/^\d min ago, National$/)).toBeOnTheScreen();
});

describe('a frame whose tiles do not come', () => {
  /** In MapLibre Native's own words. */
  const failTile = (source) =>
    act(() =>
      LogManager.handler?.({
        level: 'error',
        tag: 'Mbgl',
        message: `{RenderThread}[Style]: Failed to load tile 7/34/53=>7 for source ${source}: HTTP status code 500`,
      }),
    );
  const stepBack = (slider) =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  test('says so, and is asked for again until they do', async () => {
    await openMap(PAST);
    await screen.findByLabelText('Weather map around Tampa');
    const tried = new Set();
    for (let tries = 1; tries <= 3; tries++) {
      tried.add(seenSource());
      expect(tried.size).toBe(tries);
      await failTile(seenSource());
      await settle();
      expect(screen.queryByText(/min ago/)).toBeNull();
      expect(said()).toBe('Did not load');
      expect(screen.getByText('Trying again. An empty map does not mean no rain.')).toBeOnTheScreen();
      await pass(tries * 10 * SECOND + SECOND);
      expect(said()).toBe('Did not load');
    }
    await settle();
    expect(screen.getByText(/^\d min ago, National$/)).toBeOnTheScreen();
  });

  test('is noticed even when the renderer says nothing, as for a 404', async () => {
    await openMap(PAST, [], { '/radar/tiles': refusal(404) });
    await settle();
    await pass(0);
    expect(said()).toBe('Did not load');
  });

  test('is not taken for loaded however long it takes', async () => {
    await openMap(PAST);
    await screen.findByLabelText('Weather map around Tampa');
    await pass(16 * SECOND);
    expect(said()).toBe('Did not load');
    await settle();
    expect(said()).toMatch(/^\d min ago, National$/);
  });

  test('leaves the last good picture on the map, under its own time, and does not stop the loop', async () => {
    const slider = await openMap(PAST);
    await settle();
    const newest = seenSource();
    stepBack(slider);
    await failTile(sources().find((source) => source !== newest));
    await settle();
    expect(seenSource()).toBe(newest);
    expect(screen.getByText(/^Trying again. The map shows \d+:48/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Play radar' }));
    await pass(300);
    expect(slider.props['aria-valuenow']).toBe(12);
  });
});

test('an old frame does not stand on Now, and the nowcast that was made from it is gone', async () => {
  const old = [-46, -41].map((minutes) => frame('national', minutes * MINUTE));
  const nowcast = [4, 9, 14, 19].map((minutes) => frame('future', minutes * MINUTE, { model: 'nowcast' }));
  const slider = await openMap(old, nowcast);
  const hidden = { includeHiddenElements: true };
  expect(screen.queryByText('Now', hidden)).toBeNull();
  expect(screen.getAllByText(/^\d+:09 [AP]M$/, hidden)).toHaveLength(2);
  expect(slider.props['aria-valuemax']).toBe(1);
});
