import { HOUR, SECOND } from '@storm/core/time';
import { act, screen } from 'expo-router/testing-library';
import { focusManager } from '@tanstack/react-query';
import { getDefaultStore } from 'jotai';
import { z } from 'zod';
import { evacOf } from '../../test/alerts.mjs';
import { FRESH, NOW, openApp, refusal } from '../../test/app.tsx';
import { retryAfterMs } from './busy.ts';
import { fetchFailureAtom } from './fetch-failure.ts';
import { cachedReply } from './reply-cache.ts';
import { keepServerData } from './server-data.ts';

const CLEAR = {
  locations: [{ alerts: [], approximate: [], partial: false }],
  alerts: [],
  orders: [],
  localAlerts: 'fresh',
  freshness: FRESH,
};
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const resume = () => act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)));

test.each([503, 429])('a %i with Retry-After is neither an answer nor being offline', async (status) => {
  const { routes, requests } = await openApp('/alerts', { routes: { '/status': CLEAR, '/evac': evacOf() } });
  const asked = () => requests.filter(({ path }) => path === '/status').length;
  await screen.findByText(/^No watches/);

  const [store, fetchFailures] = [getDefaultStore(), []];
  const stop = store.sub(fetchFailureAtom, () => fetchFailures.push(store.get(fetchFailureAtom).route));
  routes['/status'] = refusal(status, { 'retry-after': '40' });
  await resume();
  expect(await screen.findByText(/^Updated .*:50.*The server is busy/)).toBeOnTheScreen();
  expect(screen.queryByText(/^No watches|offline/i)).toBeNull();
  expect(fetchFailures).not.toContain('/status');
  stop();

  routes['/status'] = CLEAR;
  const before = asked();
  await pass(20 * SECOND);
  await resume();
  await pass(19 * SECOND);
  expect(asked()).toBe(before);
  await pass(22 * SECOND);
  expect(asked()).toBe(before + 1);
  expect(screen.getByText(/^No watches/)).toBeOnTheScreen();
  expect(screen.queryByText(/busy/)).toBeNull();
});

test('with nothing saved, a busy server is said to be busy and is asked again as soon as it allows', async () => {
  const { routes } = await openApp('/alerts', {
    routes: { '/status': refusal(503, { 'retry-after': '2' }), '/evac': evacOf() },
  });
  expect(await screen.findByText(/^The server is busy/)).toBeOnTheScreen();
  routes['/status'] = CLEAR;
  await pass(3.1 * SECOND);
  expect(screen.getByText(/^No watches/)).toBeOnTheScreen();
});

test('a 503 that names no time is a server that is down', async () => {
  await openApp('/alerts', { routes: { '/status': refusal(503) } });
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('a copy that is kept without a screen is asked for again too', async () => {
  const { routes } = await openApp('/alerts', { routes: { '/pack': refusal(503, { 'retry-after': '5' }) } });
  await keepServerData({ path: '/pack', schema: z.string(), refreshMs: HOUR });
  routes['/pack'] = 'zones';
  await pass(8 * SECOND);
  expect(cachedReply('/pack').json).toBe('"zones"');
});

test.each([
  ['10', 10],
  ['Wed, 09 Oct 2024 20:50:30 GMT', 30],
  ['0', 1],
  ['86400', 300],
])('Retry-After: %s is a wait of %i s and up to half as much again', (header, seconds) => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const response = { status: 503, headers: new Map([['retry-after', header]]) };
  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
  const waits = [retryAfterMs(response), retryAfterMs(response)];
  random.mockRestore();
  expect(waits.map((ms) => Math.round(ms / 500) / 2)).toEqual([seconds, 1.5 * seconds]);
});
