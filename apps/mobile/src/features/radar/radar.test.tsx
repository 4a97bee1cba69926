import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';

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

async function openMap(frames) {
  await openApp('/', {
    routes: { '/radar': { frames, nowcast: [], site: null, workingSites: [], freshness: FRESH } },
  });
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return screen.findByRole('slider', { name: 'Radar time' });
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
