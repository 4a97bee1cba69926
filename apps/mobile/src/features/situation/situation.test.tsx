import { SECOND } from '@storm/core/time';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { order } from '../../../../../packages/core/test/evac.mjs';
import { alertOf, evacOf, statusOf, statusWith } from '../../../test/alerts.mjs';
import { openApp, refusal } from '../../../test/app.tsx';
import { SIESTA_KEY } from '../../../test/places.mjs';

const HOME = [{ ...SIESTA_KEY, lat: 27.268, lon: -82.545 }];
const ITS_ALERT = alertOf('Evacuation Immediate', { eventKey: 'local.order', isOrder: true });
const COMING = {
  stormName: 'Milton',
  mayHaveBegun: false,
  from: '2024-10-12T10:00:00.000Z',
  until: '2024-10-13T10:00:00.000Z',
  prepareBy: '2024-10-12T04:00:00.000Z',
};

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const banner = () => screen.queryByText('New for Siesta Key');
const bannerText = () => screen.getByRole('button', { name: 'New for Siesta Key' });
const ordered = (...directives) => order({ eventKey: 'local.order', directives });
const statusUnder = (orders, ...alerts) => statusWith({ orders }, [HOME[0], ...alerts]);
const open = (path, status, facts) =>
  openApp(path, { places: HOME, routes: { '/status': status, '/evac': evacOf(facts) } });

test('the banner speaks when an order comes to ask more of this place, and not for other zones', async () => {
  const { routes } = await open('/settings', statusOf());
  async function next(...status) {
    routes['/status'] = statusUnder(...status);
    await wait(31 * SECOND);
  }
  await wait(31 * SECOND);
  await next([ordered({ action: 'mandatory', zone: 'B' })], ITS_ALERT);
  expect(banner()).toBeNull();

  const leave = ordered({ action: 'mandatory', zone: 'A' });
  await next([leave], ITS_ALERT);
  expect(bannerText()).toHaveTextContent(/Leave now.*Zone A/);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await next([leave], ITS_ALERT);
  expect(banner()).toBeNull();

  const tooLate = order({
    id: 'late',
    issuedAt: '2024-10-09T20:00:00.000Z',
    directives: [{ action: 'shelter' }],
  });
  await next([tooLate, leave], ITS_ALERT, alertOf('Flash Flood Warning'));
  expect(bannerText()).toHaveTextContent(/Shelter in place now/);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(bannerText()).toHaveTextContent(/Flash Flood Warning.*Shelter in place now/);
  expect(screen.queryByText(/Move to higher ground/)).toBeNull();
});

test("the county's deadline leads on the Map, whose sign opens Evacuation, and a lift ends it everywhere", async () => {
  const leave = ordered({ action: 'mandatory', zone: 'A', deadline: '2024-10-10T00:00:00.000Z' });
  const { routes } = await open('/', statusUnder([leave], ITS_ALERT), { winds: COMING });
  fireEvent.press(await screen.findByRole('button', { name: /Leave by 8 PM EDT/ }));
  expect(await screen.findByRole('heading', { name: 'Leave by 8 PM EDT' })).toBeOnTheScreen();

  const lift = order({ id: 'lift', issuedAt: '2024-10-09T20:00:00.000Z', directives: [{ action: 'lift' }] });
  routes['/status'] = statusUnder([lift, leave], ITS_ALERT);
  await wait(31 * SECOND);
  expect(screen.getByRole('heading', { name: 'Get ready for Milton' })).toBeOnTheScreen();
  act(() => router.navigate('/alerts'));
  const listed = within(await screen.findByLabelText('Siesta Key'));
  expect(listed.getByText('Get ready for Milton')).toBeOnTheScreen();
  expect(listed.queryByText(/Leave|No watches or warnings/)).toBeNull();
});

test('once it is too late to drive, that stands above a warning whose advice is to move', async () => {
  const winds = { ...COMING, mayHaveBegun: true, from: null, prepareBy: null };
  await open('/alert/Flash.Flood Warning', statusUnder([], alertOf('Flash Flood Warning')), { winds });
  await screen.findByText('Too late to drive');
  expect(screen.getAllByText(/^(Too late to drive|Move to higher ground)/)[0]).toHaveTextContent(
    'Too late to drive',
  );
  expect(screen.getByText(/^Move to higher ground/)).toBeOnTheScreen();
});

test('an order whose message has run out still leads Alerts', async () => {
  await open('/alerts', statusUnder([order({ expires: '2024-10-09T18:00:00.000Z' })]));
  expect(await screen.findByRole('button', { name: 'Leave now' })).toHaveTextContent(
    /not known to be lifted/,
  );
});

test('a report that is on its way is being checked, and one that is refused could not be', async () => {
  let answer;
  const routes = { '/status': statusOf(), '/evac': () => new Promise((resolve) => (answer = resolve)) };
  await openApp('/alerts', { places: HOME, routes });
  await wait(SECOND);
  expect(screen.getByText('Checking for alerts')).toBeOnTheScreen();
  expect(screen.queryByText(/Could not check the|No watches/)).toBeNull();
  await act(async () => answer(refusal(500)));
  expect(await screen.findByText('Could not check the hurricane forecast.')).toBeOnTheScreen();
});

test('a place that no source covers gets no all-clear', async () => {
  const locations = [{ alerts: [], approximate: [], partial: true, isCovered: false }];
  await open('/alerts', statusWith({ locations }), { isCovered: false });
  expect(await screen.findByText('No warnings are available here')).toBeOnTheScreen();
  expect(screen.queryByText(/No watches|could not be read/)).toBeNull();
});

test('a warning over part of a town says so', async () => {
  const locations = [{ alerts: [0, 1], approximate: [], partOfTown: [1], partial: false }];
  const alerts = [alertOf('Tornado Warning'), alertOf('Flood Advisory')];
  await open('/alerts', statusWith({ locations, alerts }));
  expect(await screen.findByRole('button', { name: 'Flood Advisory' })).toHaveTextContent(
    /Covers part of Siesta Key/,
  );
});

test("the storm center's update is on the Map's sign, and whole on Alerts and Evacuation, also offline", async () => {
  const update = {
    id: 'bands',
    title: 'Bands by 6 PM',
    body: 'Stay off the bridges.',
    translations: {},
    severity: 'severe',
    author: 'Ana Ruiz',
    areaDesc: 'Sarasota County',
    publishedAt: '2024-10-09T20:00:00.000Z',
    correctedAt: null,
    expiresAt: '2024-10-10T02:00:00.000Z',
  };
  const locations = [{ alerts: [], approximate: [], partial: false, updates: [0] }];
  const { routes } = await open('/', statusWith({ locations, updates: [update] }));
  const sign = await screen.findByRole('button', { name: /Storm center update/ });
  expect(sign).toHaveTextContent(/Bands by 6 PM/);

  for (const path of ['/status', '/evac']) delete routes[path];
  await wait(31 * SECOND);
  fireEvent.press(sign);
  const listed = within(await screen.findByLabelText('Siesta Key'));
  expect(listed.getByRole('button', { expanded: false })).toHaveTextContent(/Stay off the bridges.*Ana Ruiz/);
  act(() => router.navigate('/evacuation'));
  expect(await screen.findByRole('heading', { name: 'Storm center update' })).toBeOnTheScreen();
  expect(screen.getByText('Stay off the bridges.')).toBeOnTheScreen();
});
