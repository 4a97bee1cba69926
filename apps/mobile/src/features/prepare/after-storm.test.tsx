import { DAY, SECOND } from '@storm/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { savedPlaces } from '@/data/saved-places.ts';
import { alertOf, evacOf, statusOf } from '../../../test/alerts.mjs';
import { NOW, openApp } from '../../../test/app.tsx';
import { locatedAt, ORLANDO, PENSACOLA, TAMPA } from '../../../test/places.mjs';

const TITLE = 'The danger is not over';
const HURRICANE = alertOf('Hurricane Warning', { untilFurtherNotice: true });
const nextRefresh = () => act(() => jest.advanceTimersByTimeAsync(40 * SECOND));

async function underWarning(alert = HURRICANE) {
  const server = await openApp('/alerts', {
    routes: { '/evac': evacOf(), '/status': statusOf([TAMPA, alert]) },
  });
  await screen.findByText(alert.event);
  await nextRefresh();
  expect(screen.queryByText(TITLE)).toBeNull();
  return server;
}

async function afterItEnds(alert) {
  (await underWarning(alert)).routes['/status'] = statusOf([TAMPA]);
  await nextRefresh();
  await screen.findByText('No watches or warnings');
}

test('when a hurricane warning ends, Alerts and Prepare lead with the dangers that follow', async () => {
  await afterItEnds();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'After the storm' }));
  const phases = await screen.findAllByRole('heading', { name: /^(Before|During|After)$/ });
  expect(phases.map(({ props }) => props.children)).toEqual(['After', 'Before', 'During']);
});

test('a new warning stays above the sign', async () => {
  (await underWarning()).routes['/status'] = statusOf([TAMPA, alertOf('Tornado Warning')]);
  await nextRefresh();
  await screen.findByText(TITLE);
  const headings = screen.getAllByText(new RegExp(`^(Tampa|${TITLE})$`));
  expect(headings.map(({ props }) => props.children)).toEqual(['Tampa', TITLE]);
});

test('Hide puts the sign away', async () => {
  await afterItEnds();
  fireEvent.press(screen.getByRole('button', { name: 'Hide' }));
  await nextRefresh();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the end of a watch brings no sign', async () => {
  await afterItEnds(alertOf('Hurricane Watch', { untilFurtherNotice: true }));
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('with the towers down, the sign comes after two days and leaves after two weeks', async () => {
  const { routes } = await underWarning();
  for (const route of ['/status', '/info']) delete routes[route];
  const shownOn = {};
  for (const day of [1, 3, 13, 15]) {
    jest.setSystemTime(Date.parse(NOW) + day * DAY);
    await nextRefresh();
    shownOn[day] = screen.queryByText(TITLE) !== null;
  }
  expect(shownOn).toEqual({ 1: false, 3: true, 13: true, 15: false });
});

const moveTo = ({ lat, lon }) =>
  act(() => savedPlaces.update((places) => places.map((place) => ({ ...place, lat, lon }))));

test('driving out of a warning does not end it, and the sign waits at home', async () => {
  const { routes } = await openApp('/alerts', {
    places: [locatedAt(TAMPA)],
    routes: { '/evac': evacOf(), '/status': statusOf([TAMPA, HURRICANE]) },
  });
  await nextRefresh();
  await moveTo(PENSACOLA);
  await nextRefresh();
  expect(screen.getByText('No watches or warnings')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();

  routes['/status'] = statusOf([TAMPA]);
  await moveTo(TAMPA);
  await nextRefresh();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('there is no sign while another place is still warned', async () => {
  const { routes } = await openApp('/alerts', {
    places: [TAMPA, ORLANDO],
    routes: { '/evac': evacOf(), '/status': statusOf([TAMPA, HURRICANE], [ORLANDO, HURRICANE]) },
  });
  await nextRefresh();
  routes['/status'] = statusOf([ORLANDO, HURRICANE]);
  await nextRefresh();
  expect(screen.getByText('No watches or warnings')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test("a drill's hurricane leaves no sign in live weather", async () => {
  const { routes } = await openApp('/alerts', {
    routes: {
      '/evac': evacOf(),
      '/info': { mode: 'drill', now: NOW, reachesSources: false },
      '/status': statusOf([TAMPA, HURRICANE]),
    },
  });
  await nextRefresh();
  routes['/info'] = { mode: 'live', now: NOW, reachesSources: true };
  routes['/status'] = statusOf([TAMPA]);
  await nextRefresh();
  expect(screen.getByText('No watches or warnings')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});
