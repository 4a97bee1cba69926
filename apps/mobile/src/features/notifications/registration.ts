import { PushConfig, RegistrationReply } from '@storm/core/push/registration';
import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { atom, getDefaultStore } from 'jotai';
import { AppState } from 'react-native';
import { z } from 'zod';
import { callServer } from '@/data/api.ts';
import { knownServer, now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/features/places/saved-places.ts';
import type { Permission, PushChannel } from '@/platform/push/channel.ts';
import { deviceChannel, tray } from '@/platform/push/device';
import { channelAtom, registered } from './channels.ts';
import { choices, registrationOf } from './choices.ts';

/** Registering again tells the server that the phone still exists, and restores a record that it has lost. */
const RENEW_AFTER_MS = DAY;
/** Several switches flipped in a row make one request. */
const SETTLE_MS = SECOND / 2;
/** Without a connection, a request for a token may never be answered. */
const TOKEN_PATIENCE_MS = 30 * SECOND;
const RETRY_MS = { first: 10 * SECOND, most: 5 * MINUTE };

const store = getDefaultStore();

export const permissionAtom = atom<Permission | undefined>(undefined);
/** Whether the server has this device's present places and choices. */
export const standingAtom = atom<'checking' | 'current' | 'behind'>('checking');

let held: { channel: PushChannel; token: string } | undefined;

async function tokenOf(channel: PushChannel): Promise<string> {
  const config = (): Promise<PushConfig> => callServer({ path: '/devices/config', schema: PushConfig });
  if (held?.channel === channel) return held.token;
  const token = await new Promise<string>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The push service gave no token')), TOKEN_PATIENCE_MS);
    void channel
      .register(config)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  held = { channel, token };
  return token;
}

async function tellServer(pushToken: string, force: boolean): Promise<void> {
  const [body, before] = [registrationOf(pushToken), registered.get()];
  const prefsHash = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    JSON.stringify([body, knownServer.get()?.mode]),
  );
  if (!force && before?.prefsHash === prefsHash && now() - Date.parse(before.updatedAt) < RENEW_AFTER_MS)
    return;
  // A request can arrive although its reply is lost, so from here on the server may hold either version.
  if (before && before.prefsHash !== prefsHash) await registered.set({ ...before, prefsHash: '' });
  const reply = await callServer({ path: '/devices', body, schema: RegistrationReply });
  if (before && before.pushToken !== pushToken) {
    await callServer({
      path: '/devices',
      method: 'DELETE',
      body: { pushToken: before.pushToken },
      schema: z.undefined(),
    });
  }
  await registered.set({ pushToken, locationIds: body.locations.map(({ id }) => id), prefsHash, ...reply });
}

async function register(force: boolean): Promise<void> {
  const permission = await tray.permission();
  store.set(permissionAtom, permission);
  if (permission !== 'granted') return;
  const channel = store.get(channelAtom);
  if (!channel) throw new Error('The server has not been reached yet');
  if (force) held = undefined;
  const token = await tokenOf(channel);
  if (!channel.replay) await tellServer(token, force);
  store.set(standingAtom, 'current');
}

let latest = Promise.resolve(true);

/** Brings the server's record up to date, one attempt at a time. Resolves to false if that failed. */
export function syncRegistration({ force = false } = {}): Promise<boolean> {
  function failed(): false {
    store.set(standingAtom, 'behind');
    return false;
  }
  return (latest = latest.then(() => register(force).then(() => true, failed)));
}

/** Resolves to whether they are allowed. Registering goes on behind it. */
export async function askForNotifications(): Promise<boolean> {
  store.set(permissionAtom, await tray.ask().catch(() => 'unsupported' as const));
  return store.get(permissionAtom) === 'granted';
}

/** Follows every change of places, choices, language, token and permission. Returns a function that stops it. */
export function keepRegistered(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function syncAfter(waitMs: number, retryMs = RETRY_MS.first): void {
    clearTimeout(timer);
    if (isStopped) return;
    const retry = (): void =>
      syncAfter(retryMs * (1 + Math.random() / 2), Math.min(2 * retryMs, RETRY_MS.most));
    timer = setTimeout(() => void syncRegistration().then((done) => done || retry()), waitMs);
  }
  const sync = (): void => syncAfter(SETTLE_MS);

  // At once, because a phone stops the timers of an app that leaves the screen.
  const leavesOrReturns = AppState.addEventListener(
    'change',
    () => void syncRegistration().then((done) => done || sync()),
  );
  const subscriptions = [leavesOrReturns, addNetworkStateListener(sync)];
  const stops = [
    ...[savedPlaces.atom, choices.atom, language.atom, channelAtom, permissionAtom].map((watched) =>
      store.sub(watched, sync),
    ),
    deviceChannel.onNewToken?.(() => {
      held = undefined;
      sync();
    }),
  ];
  syncAfter(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    for (const stop of stops) stop?.();
  };
}
