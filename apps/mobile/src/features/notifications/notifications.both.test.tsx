import { Registration } from '@storm/core/push/registration';
import { focusManager } from '@tanstack/react-query';
import { fireEventAsync } from '@testing-library/react-native';
import { device } from 'expo-application';
import * as Location from 'expo-location';
import { phone } from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { tasks } from 'expo-task-manager';
import { Alert, AppState, DeviceEventEmitter, Linking, Platform, StyleSheet } from 'react-native';
import { savedPlaces } from '@/data/saved-places.ts';
import * as savedValues from '@/data/saved-value.ts';
import { addPlace } from '@/features/places/change-places.ts';
import { tray } from '@/platform/push/device';
import '@/shell/background-work';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { locatedAt, ORLANDO, SIESTA_KEY, TAMPA } from '../../../test/places.mjs';
import { registered } from './channels.ts';
import { choose } from './choices.ts';
import { syncRegistration } from './registration.ts';

jest.mock('expo-location', () => {
  // Android keeps the task through a reboot, but starts its service only for an app that is in front.
  const state = { following: false, hasService: false };
  const granted = async () => ({ granted: true });
  return {
    state,
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ granted: false }),
    requestForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    requestBackgroundPermissionsAsync: jest.fn(granted),
    getCurrentPositionAsync: async () => ({ coords: { latitude: 27.95, longitude: -82.46 } }),
    hasStartedLocationUpdatesAsync: async () => state.following,
    startLocationUpdatesAsync: async () => void (state.following = state.hasService = true),
    stopLocationUpdatesAsync: async () => void (state.following = state.hasService = false),
  };
});

const PATIENTLY = { timeout: 60_000, interval: 250 };
const DISCLOSURE = /collects location data .* even when the app is closed or not in use/;
const DATA = {
  alertId: 'old-id',
  locationId: 'tampa',
  kind: 'alert',
  eventKey: 'KTBW.TO.W.0001.2024',
  pushId: 'p',
};
const notificationOf = (data, more) => ({
  request: { identifier: data.eventKey, content: { title: 'Title', body: 'Body', data } },
  ...more,
});

const routesWith = (providers = ['expo']) => ({
  '/devices/config': { providers, webPushKey: 'key' },
  '/devices': ({ method }) =>
    method === 'POST' ? { phoneCode: 'AAAA-BBBB-CCCC', updatedAt: NOW } : undefined,
  '/status': ({ body }) => ({
    locations: body.locations.map(() => ({ alerts: [], approximate: [], partial: false })),
    alerts: [],
    localAlerts: 'fresh',
    freshness: FRESH,
  }),
});

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }, PATIENTLY));
const devicesCalls = ({ requests }, method = 'POST') =>
  requests.filter((request) => request.path === '/devices' && request.method === method);
const expectRegistered = (server, record) =>
  waitFor(
    () => expect(Registration.parse(devicesCalls(server).at(-1).body)).toMatchObject(record),
    PATIENTLY,
  );

beforeEach(() => phone.reset({ permission: 'granted' }));

test('registration follows choices and the token, rounds points, and catches up after being offline', async () => {
  const server = await openApp('/settings/notifications', {
    places: [SIESTA_KEY, ORLANDO],
    routes: routesWith(['expo', 'fcm', 'apns']),
  });
  const prefix = Platform.OS === 'ios' ? 'apns' : 'fcm';
  const pushToken = `${prefix}:${phone.token}`;
  await expectRegistered(server, {
    pushToken,
    locations: [{ lat: 27.268, lon: -82.545, isActive: true }, { id: 'orlando' }],
    prefs: [],
  });
  expect(Object.keys(phone.channels)).toEqual(
    Platform.OS === 'ios' ? [] : ['quiet', 'watch', 'warning', 'emergency'],
  );

  const { '/devices': devices } = server.routes;
  delete server.routes['/devices'];
  await press(/Rip currents/, 'switch');
  expect(screen.getByRole('switch', { name: /^Morning forecast/ })).not.toBeChecked();
  await press(/^Morning forecast/, 'switch');
  await press(/^Orlando/);
  await press(/^Storm center/, 'switch');
  await screen.findByText(/takes effect when the server can be reached/, {}, PATIENTLY);
  server.requests.length = 0;
  server.routes['/devices'] = devices;
  await expectRegistered(server, {
    mutedHazards: ['rip-current'],
    morningSummary: true,
    prefs: [{ locationId: 'orlando', source: 'storm_center', enabled: false }],
  });

  await act(async () => phone.emit('token', { data: (phone.token = 'b'.repeat(64)) }));
  await expectRegistered(server, { pushToken: `${prefix}:${phone.token}`, previousToken: pushToken });
  await waitFor(() => expect(devicesCalls(server, 'DELETE')[0].body).toEqual({ pushToken }), PATIENTLY);
});

test('with permission denied, Settings links to the system’s settings and nothing is registered', async () => {
  phone.reset({ permission: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const server = await openApp('/settings', { routes: routesWith() });
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  expect(devicesCalls(server)).toEqual([]);
});

test('a tap opens the alert by its event from a cold start, repeats are dropped and leftovers are dismissed', async () => {
  const date = (Date.parse(NOW) - 600_000) / (Platform.OS === 'ios' ? 1000 : 1);
  const justShown = notificationOf(
    { ...DATA, eventKey: 'new' },
    { date: date + (Platform.OS === 'ios' ? 590 : 590_000) },
  );
  phone.reset({
    permission: 'granted',
    lastResponse: { notification: notificationOf(DATA) },
    tray: [
      notificationOf(DATA, { date }),
      notificationOf({ ...DATA, kind: 'summary', eventKey: 'all' }, { date }),
      justShown,
    ],
  });
  await openApp('/settings', { routes: routesWith() });

  await waitFor(
    () => expect(screen).toHavePathnameWithParams('/alert/KTBW.TO.W.0001.2024?place=tampa'),
    PATIENTLY,
  );
  await waitFor(() => expect(phone.tray).toEqual([justShown]), PATIENTLY);
  const showsBanner = async () =>
    (await phone.handler.handleNotification(notificationOf(DATA))).shouldShowBanner;
  expect([await showsBanner(), await showsBanner()]).toEqual([true, false]);
});

test('a test push that never comes is not called a success', async () => {
  await openApp('/settings/reach', { routes: { ...routesWith(), '/devices/test': { alertId: 'test:1' } } });
  await press('Send a test notification');
  await screen.findByText('Could not confirm', {}, PATIENTLY);

  await press('Send a test notification');
  await act(async () =>
    phone.emit('received', notificationOf({ ...DATA, kind: 'test', alertId: 'test:1', pushId: 'test' })),
  );
  expect(await screen.findByText(/^The test arrived in/, {}, PATIENTLY)).toBeOnTheScreen();
});

test('onboarding offers follow me, and a move while the app is closed reaches the server', async () => {
  phone.reset();
  const server = await openApp('/onboarding', { places: [], routes: routesWith() });
  await press(/Use my location/);
  await press('Turn on notifications');
  await screen.findByText(DISCLOSURE, {}, PATIENTLY);
  await press('Follow me');
  await expectRegistered(server, {
    pushToken: 'ExponentPushToken[phone]',
    locations: [{ lat: TAMPA.lat, isCurrentGps: true }],
  });
  expect(await Location.hasStartedLocationUpdatesAsync('follow-me')).toBe(true);

  screen.unmount();
  await tasks['follow-me']({
    data: { locations: [{ coords: { latitude: 28.54012, longitude: -81.38049, accuracy: 900 } }] },
  });
  expect(devicesCalls(server).at(-1).body.locations).toMatchObject([
    { name: 'Near Orlando', lat: 28.54, lon: -81.38 },
  ]);
  expect(savedPlaces.get()[0].accuracyM).toBe(900);
  server.requests.length = 0;
  jest.setSystemTime(Date.now() + 900_000);
  await tasks['refresh-alerts']();
  expect(server.requests.map(({ path }) => path)).toContain('/status');
});

test('Acceptance 6: quiet hours hold a moderate alert and let an extreme one through, on the local channel', async () => {
  process.env.EXPO_PUBLIC_PUSH_CHANNEL = 'local';
  const shown = () => phone.tray.map(({ request }) => request.content.title);
  await openApp('/settings/reach');
  await press('Send a test notification');
  await waitFor(
    () => expect(shown()).toEqual(['TEST: a moderate alert', 'TEST: an extreme alert']),
    PATIENTLY,
  );

  expect(phone.tray[1].request).toMatchObject({
    content: { sound: 'warning.wav' },
    trigger: Platform.OS === 'android' ? { channelId: 'warning' } : null,
  });

  await press(/^Weather warnings/);
  await press(/^Use quiet hours/, 'switch');
  fireEvent.changeText(await screen.findByLabelText('From', {}, PATIENTLY), '7:01 am');
  await screen.findByText('Quiet from 7:01 AM to 7:00 AM.', {}, PATIENTLY);
  await press('Back');
  phone.tray = [];
  await press('Send a test notification');
  await waitFor(() => expect(shown()).toEqual(['TEST: an extreme alert']), PATIENTLY);
  delete process.env.EXPO_PUBLIC_PUSH_CHANNEL;
});

const sync = () => act(() => syncRegistration());

test('the record is deleted when permission is taken away, and made again when it returns', async () => {
  const server = await openApp('/settings', { routes: routesWith() });
  await expectRegistered(server, { locations: [{ id: 'tampa' }] });
  server.requests.length = 0;
  phone.permission = 'denied';
  await sync();
  await sync();
  expect(devicesCalls(server, 'DELETE').map(({ body }) => body)).toEqual([
    { pushToken: 'ExponentPushToken[phone]' },
  ]);
  phone.permission = 'granted';
  await sync();
  await expectRegistered(server, { locations: [{ id: 'tampa' }] });
});

test("storage that would not open never replaces the server's record", async () => {
  const loaded = jest.spyOn(savedValues, 'areSavedValuesLoaded').mockReturnValue(false);
  const server = await openApp('/settings', { routes: routesWith() });
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await sync();
  expect(devicesCalls(server)).toEqual([]);
  loaded.mockRestore();
  await sync();
  expect(devicesCalls(server)).toHaveLength(1);
});

test('Alerts tells of a place that the server has not heard of, but not of merely being offline', async () => {
  const UNSENT = /takes effect when the server can be reached/;
  const server = await openApp('/alerts', { routes: routesWith() });
  await expectRegistered(server, { locations: [{ id: 'tampa' }] });
  for (const route of ['/devices', '/devices/config']) delete server.routes[route];
  await act(async () => expect(await syncRegistration({ force: true })).toBe(false));
  expect(screen.queryByText(UNSENT)).toBeNull();
  await act(() => addPlace(ORLANDO));
  expect(await screen.findByText(UNSENT, {}, PATIENTLY)).toBeOnTheScreen();
});

test("warnings that are silenced in the phone's settings fail the check", async () => {
  phone.reset({ permission: 'granted', muted: ['warning'], channels: { warning: {} } });
  await openApp('/settings/reach', { routes: routesWith() });
  await screen.findByText(/^Registered for/, {}, PATIENTLY);
  expect(screen.queryAllByText('Warnings are muted')).toHaveLength(2);
});

test('a minimum that leaves out flash flood warnings fails the check', async () => {
  await openApp('/settings/reach', { routes: routesWith() });
  await screen.findByText('Set up to reach you', {}, PATIENTLY);
  await act(() => choose({ minSeverity: 'extreme' }));
  expect(await screen.findByText('Not every warning', {}, PATIENTLY)).toBeOnTheScreen();
});

test('follow me does not hide a GPS that gives no fix, and it ends with the GPS place', async () => {
  await Location.startLocationUpdatesAsync();
  await openApp('/settings', { places: [ORLANDO, locatedAt(TAMPA)], routes: routesWith() });
  await screen.findByRole('switch', { name: /^Follow me/, checked: true }, PATIENTLY);
  expect(await screen.findByText(/No newer location was found/, {}, PATIENTLY)).toBeOnTheScreen();

  await press('Remove Tampa');
  await screen.findByText('Undo');
  expect(await Location.hasStartedLocationUpdatesAsync()).toBe(false);
  fireEvent.press(screen.getByText('Undo'));
  await waitFor(async () => expect(await Location.hasStartedLocationUpdatesAsync()).toBe(true));
});

const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

test('a tap that lands while the app starts to listen is heard, once', () => {
  phone.tapAfterFirstLook = { notification: notificationOf(DATA) };
  const heard = jest.fn();
  for (let mounts = 0; mounts < 2; mounts++) {
    const stop = tray.onTap(heard);
    expect(heard.mock.calls).toEqual([[DATA]]);
    stop();
  }
});

test.each(['granted', 'denied'])(
  'a phone restored from a backup, with notifications %s, leaves the first phone registered',
  async (permission) => {
    const server = await openApp('/settings', { routes: routesWith(['fcm', 'apns']) });
    await act(() => syncRegistration({ force: true }));
    const [{ body: first }] = devicesCalls(server);
    screen.unmount();
    server.requests.length = 0;
    device.id += '-restored';
    phone.reset({ permission, token: 'c'.repeat(64) });
    expect(await syncRegistration({ force: true })).toBe(true);
    expect(JSON.stringify(server.requests)).not.toContain(first.pushToken);
    expect(devicesCalls(server)).toHaveLength(permission === 'granted' ? 1 : 0);
  },
);

test.each([
  ['made here is withdrawn', (own) => own, true],
  ['made here through Expo is withdrawn', () => 'ExponentPushToken[phone]', true],
  ['that came with a backup is left to its phone', (own) => `${own}-other`, false],
])('with notifications off, a registration of release 0.1.0 %s', async (_, tokenFrom, isWithdrawn) => {
  const server = await openApp('/settings', { routes: routesWith(['fcm', 'apns']) });
  await act(() => syncRegistration({ force: true }));
  screen.unmount();
  const pushToken = tokenFrom(registered.get().pushToken);
  await registered.set({ ...registered.get(), pushToken, deviceId: undefined });
  server.requests.length = 0;
  phone.permission = 'denied';
  expect(await syncRegistration()).toBe(true);
  expect(devicesCalls(server, 'DELETE').map(({ body }) => body)).toEqual(isWithdrawn ? [{ pushToken }] : []);
  expect(registered.get()).toBeNull();
});

test('Settings links to the policy, and says what follow me collects before the system asks', async () => {
  await Location.stopLocationUpdatesAsync();
  const [alert, openURL] = [jest.spyOn(Alert, 'alert'), jest.spyOn(Linking, 'openURL').mockResolvedValue()];
  Location.requestBackgroundPermissionsAsync.mockClear();
  await openApp('/settings', { places: [locatedAt(TAMPA)], routes: routesWith() });
  await press('Privacy policy', 'link');
  expect(openURL).toHaveBeenLastCalledWith('http://localhost:8080/privacy?lang=en');

  await press(/^Follow me/, 'switch');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  const [, words, [, agree]] = alert.mock.lastCall;
  expect(words).toMatch(DISCLOSURE);
  await act(async () => agree.onPress());
  await screen.findByRole('switch', { name: /^Follow me/, checked: true }, PATIENTLY);
});

describe('on Android', () => {
  if (Platform.OS !== 'android') return;

  test('follow me gets its service back after a reboot, without a question', async () => {
    const state = Object.assign(jest.requireMock('expo-location').state, {
      following: true,
      hasService: false,
    });
    Location.requestBackgroundPermissionsAsync.mockClear();
    await openApp('/settings', { places: [locatedAt(TAMPA)], routes: routesWith() });
    await waitFor(() => expect(state.hasService).toBe(true));
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the check fails until warnings get through Do Not Disturb, and leads to the setting', async () => {
    phone.hasDoNotDisturbAccess = false;
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    AppState.addEventListener.mockClear();
    await openApp('/settings/reach', { routes: routesWith() });
    await screen.findByText('Not in Do Not Disturb', {}, PATIENTLY);
    await press('Let warnings through');
    expect(sendIntent).toHaveBeenCalledWith('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS');

    phone.hasDoNotDisturbAccess = true;
    await act(async () => focusManager.setFocused(false));
    await returnToApp();
    await screen.findByText('Set up to reach you', {}, PATIENTLY);
    expect([phone.channels.warning.bypassDnd, phone.channels.emergency.bypassDnd]).toEqual([true, true]);
  });

  test('a field ends above the keyboard, although the window does not shrink', async () => {
    await openApp('/places/add', { routes: routesWith() });
    const [field] = await screen.findAllByDisplayValue('', {}, PATIENTLY);
    const around = (element) => (element ? [element, ...around(element.parent)] : []);
    const views = () => around(field).filter(({ type }) => type === 'View');
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    await act(async () => {
      for (const { props } of views()) await props.onLayout?.({ persist() {}, nativeEvent: { layout } });
      const endCoordinates = { screenX: 0, screenY: 520, width: 390, height: 300 };
      DeviceEventEmitter.emit('keyboardDidShow', { duration: 0, easing: 'keyboard', endCoordinates });
    });
    expect(views().map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom)).toContain(844 - 520);
  });
});
