import { phone } from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { choose, chooseAt } from './choices.ts';

const GREEN = 'Set up to reach you';
const PATIENTLY = { timeout: 60_000, interval: 250 };

async function openReach({ localAlerts = 'fresh' } = {}) {
  phone.reset({ permission: 'granted' });
  const locations = [{ alerts: [], approximate: [], partial: false }];
  await openApp('/settings/reach', {
    routes: {
      '/devices/config': { providers: ['expo'], webPushKey: 'key' },
      '/devices': { phoneCode: 'AAAA-BBBB-CCCC', updatedAt: NOW },
      '/status': { locations, alerts: [], localAlerts, freshness: FRESH },
    },
  });
  await screen.findByText(/^Registered for/, {}, PATIENTLY);
}

test("it is not green while local officials' alerts cannot be read", async () => {
  await openReach({ localAlerts: 'stale' });
  expect(screen.queryByText(GREEN)).toBeNull();
  expect(screen.getAllByText(/^Local officials’ alerts.*cannot be fetched/)).toHaveLength(2);
});

test.each([
  ['a hazard', () => choose({ mutedHazards: ['coastal-flood'] }), /^You have turned off: Coastal flood/],
  ['a source', () => chooseAt('tampa', () => ({ sourcesOff: ['nhc'] })), /^Some sources are off for: Tampa/],
])('it is not green with %s muted', async (_, mute, words) => {
  await openReach();
  expect(screen.getByText(GREEN)).toBeOnTheScreen();
  await act(async () => mute());
  expect(screen.queryByText(GREEN)).toBeNull();
  expect(screen.getAllByText(words)).toHaveLength(2);
});

test('it is not green after a test that could not be sent, on a later visit too, until a push arrives', async () => {
  await openReach();
  fireEvent.press(screen.getByRole('button', { name: 'Send a test notification' }));
  await screen.findByText(/^The test could not be sent/, {}, PATIENTLY);
  expect(screen.queryByText(GREEN)).toBeNull();

  await act(async () => router.replace('/settings'));
  await act(async () => router.push('/settings/reach'));
  expect(await screen.findByText(/^The last test did not come through/)).toBeOnTheScreen();

  const data = { alertId: 'a', locationId: 'tampa', kind: 'alert', eventKey: 'e', pushId: 'p' };
  await act(async () => phone.emit('received', { request: { content: { title: 'T', body: 'B', data } } }));
  expect(await screen.findByText(GREEN, {}, PATIENTLY)).toBeOnTheScreen();
});
