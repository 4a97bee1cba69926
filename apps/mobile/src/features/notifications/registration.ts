import { PushConfig, RegistrationReply } from '@storm/core/push/registration';
import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { atom, getDefaultStore } from 'jotai';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { z } from 'zod';
import { callServer, SERVER_URL } from '@/data/api.ts';
import { knownServer, now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { areSavedValuesLoaded } from '@/data/saved-value.ts';
import { deviceId } from '@/platform/device-id';
import type { Permission, PushChannel } from '@/platform/push/channel.ts';
import { deviceChannel, tray } from '@/platform/push/device';
import { channelAtom, registered } from './channels.ts';
import { choices, registrationOf } from './choices.ts';

/** Registering again tells the server that the phone still exists, and restores a record that it has lost. */
const RENEW_AFTER_MS = DAY;
/** Several switches flipped in a row make one request. */
const SETTLE_MS = SECOND / 2;
/** Without a connection, a request for a token may never be answered. */
const TOKEN_TIMEOUT_MS = 30 * SECOND;
const RETRY_MS = { first: 10 * SECOND, most: 5 * MINUTE };

const store = getDefaultStore();

export const permissionAtom = atom<Permission | undefined>(undefined);
/** Whether the server has this device's present places and choices. */
export const registrationStateAtom = atom<'checking' | 'current' | 'behind'>('checking');
/** A change has failed to reach the server. Being offline with nothing new to say does not count. */
export const unsentAtom = atom(false);

let held: { channel: PushChannel; token: string } | undefined;

function inTime<Answer>(asked: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The push service gave no token')), TOKEN_TIMEOUT_MS);
    void asked.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function tokenOf(channel: PushChannel): Promise<string> {
  const config = (): Promise<PushConfig> => callServer({ path: '/devices/config', schema: PushConfig });
  if (held?.channel === channel) return held.token;
  const token = await inTime(channel.register(config, language.get()));
  held = { channel, token };
  return token;
}

function hashOf(pushToken: string): Promise<string> {
  const record = [registrationOf(pushToken), knownServer.get()?.mode];
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(record));
}

function removeFromServer(pushToken: string): Promise<undefined> {
  return callServer({ path: '/devices', method: 'DELETE', body: { pushToken }, schema: z.undefined() });
}

async function tellServer(channel: PushChannel, pushToken: string, force: boolean): Promise<void> {
  const [body, before] = [registrationOf(pushToken), registered.get()];
  const prefsHash = await hashOf(pushToken);
  if (!force && before?.prefsHash === prefsHash && now() - Date.parse(before.updatedAt) < RENEW_AFTER_MS)
    return;
  // A request can arrive although its reply is lost, so from here on the server may hold either version.
  if (before && before.prefsHash !== prefsHash) await registered.set({ ...before, prefsHash: '' });
  // Given the old token, the server moves its record, and does not push the alerts in effect a second time.
  const previousToken = before?.pushToken === pushToken ? undefined : before?.pushToken;
  const reply = await callServer({
    path: '/devices',
    body: { ...body, previousToken },
    schema: RegistrationReply,
  });
  // A server of release 0.1.0 ignores that field.
  if (previousToken) await removeFromServer(previousToken);
  const locationIds = body.locations.map(({ id }) => id);
  await registered.set({ pushToken, locationIds, prefsHash, deviceId: await deviceId(), ...reply });
  await channel.keepRecord?.({ url: `${SERVER_URL}/devices`, record: body });
}

/** The server has no reason to hold the places of a device that will show no push. */
async function withdraw(): Promise<void> {
  const before = registered.get();
  held = undefined;
  store.set(registrationStateAtom, 'checking');
  if (!before) return;
  await registered.set({ ...before, prefsHash: '' });
  await deviceChannel.keepRecord?.(undefined);
  await removeFromServer(before.pushToken);
  await registered.set(null);
}

/** A backup brings its phone's record along. That phone may still be in use, so its token is not ours to end. */
async function dropInheritedRecord(): Promise<void> {
  const record = registered.get();
  if (!record) return;
  const id = await deviceId();
  if (record.deviceId === id) return;
  // Release 0.1.0 noted no phone, so only the token can tell.
  const isOwn =
    !record.deviceId && deviceChannel.owns && (await inTime(deviceChannel.owns(record.pushToken)));
  await registered.set(isOwn ? { ...record, deviceId: id } : null);
}

async function register(force: boolean): Promise<void> {
  const permission = await tray.permission();
  store.set(permissionAtom, permission);
  await dropInheritedRecord();
  if (permission !== 'granted') return withdraw();
  // Registering replaces the server's record, which may hold places that cannot be read here.
  if (!areSavedValuesLoaded()) throw new Error('The saved places could not be read');
  if (!savedPlaces.get().length) return;
  const channel = store.get(channelAtom);
  if (!channel) throw new Error('The server has not been reached yet');
  if (force) held = undefined;
  const token = await tokenOf(channel);
  if (!channel.replay) await tellServer(channel, token, force);
  store.set(registrationStateAtom, 'current');
}

async function hasUnsentChange(): Promise<boolean> {
  const record = registered.get();
  if (store.get(permissionAtom) !== 'granted') return false;
  return !record || record.prefsHash !== (await hashOf(record.pushToken));
}

const inTurn = pLimit(1);

/** Brings the server's record up to date, one attempt at a time. Resolves to false if that failed. */
export function syncRegistration({ force = false } = {}): Promise<boolean> {
  function succeeded(): true {
    store.set(unsentAtom, false);
    return true;
  }
  async function failed(): Promise<false> {
    store.set(registrationStateAtom, 'behind');
    store.set(unsentAtom, await hasUnsentChange().catch(() => true));
    return false;
  }
  return inTurn(() => register(force).then(succeeded, failed));
}

/** Resolves to whether they are allowed. Registering goes on behind it. */
export async function askForNotifications(): Promise<boolean> {
  store.set(permissionAtom, await tray.ask(language.get()).catch(() => 'unsupported' as const));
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
