import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { finishWording } from '@storm/core/push/message';
import { MINUTE } from '@storm/core/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { pushServer, tokenOf } from '../../../test/phones.ts';
import { playApns, playExpo, playFcm, playWebPush, relayTo } from '../../../test/push-providers.ts';
import { emptyStore, testServer } from '../../../test/server.ts';
import { clockFrom } from '../../runtime/clock.ts';
import { Upstream } from '../../runtime/upstream/upstream.ts';
import { apnsProvider } from './apns.ts';
import { expoProvider } from './expo.ts';
import { fcmProvider } from './fcm.ts';
import { http2 } from './http2.ts';
import { http1 } from './transports.ts';
import { createWebPushKeys, webPushProvider } from './web-push.ts';

const data = {
  alertId: 'urn:oid:1',
  locationId: 'home',
  kind: 'alert',
  eventKey: 'KTBW.TO.W.0001.2024',
  pushId: 'p',
};
const pushTo = (to, more) => ({
  to,
  title: 'Title',
  body: 'Body',
  data,
  tone: 'warning',
  collapseId: 'thread',
  ttlSeconds: 600,
  ...more,
});

/** Every field at its limit, in characters that take the most bytes. */
const largest = (to) =>
  pushTo(to, {
    ...finishWording({ title: '風'.repeat(999), body: '\u0001'.repeat(9999) }, 'drill'),
    data: { ...data, alertId: 'x'.repeat(200), eventKey: 'x'.repeat(200), locationId: '風'.repeat(64) },
    subtitle: '風'.repeat(140),
    ttlSeconds: 10 ** 8,
  });

const clock = clockFrom();
const upstreamTo = ({ url }) => new Upstream({ mirror: url }, new AbortController().signal);
const results = (outcomes) => outcomes.map(({ result }) => result);

function skipAhead(ms) {
  const now = Date.now() + ms;
  const spy = vi.spyOn(Date, 'now').mockReturnValue(now);
  onTestFinished(() => spy.mockRestore());
}

describe('Expo', () => {
  test('past 600 a second, a batch is put off together with all the others', async () => {
    const mirror = await testMirror();
    const expo = playExpo(mirror, { perSecond: 600 });
    const provider = expoProvider(http1(upstreamTo(mirror), clock), {});
    const batch = Array.from({ length: 100 }, (_, phone) => pushTo(tokenOf(phone)));
    // The clock stands still from here on.
    skipAhead(0);
    for (let sent = 0; sent < 6; sent++) await provider.send(batch);

    expect((await provider.send(batch))[99]).toMatchObject({ result: 'retry', overQuota: true });
    expect([expo.accepted.length, expo.refusals]).toEqual([600, ['TOO_MANY_REQUESTS']]);
  });

  test('needs the right access token, and fits the largest push', async () => {
    const mirror = await testMirror();
    const expo = playExpo(mirror, { accessToken: 'right' });
    const open = (accessToken) =>
      expoProvider(http1(upstreamTo(mirror), clock), { accessToken, criticalAlerts: true });

    await expect(open('wrong').check()).rejects.toThrow('Expo answered 401');
    expect(await open('wrong').send([pushTo(tokenOf('a'))])).toMatchObject([
      { result: 'retry', reason: 'UNAUTHORIZED' },
    ]);
    const provider = open('right');
    await provider.check();
    expect(expo.accepted).toEqual([]);
    const [{ ticket }] = await provider.send([{ ...largest(tokenOf('a')), tone: 'emergency' }]);
    expect((await provider.receiptsFor([ticket])).get(ticket).result).toBe('sent');
    expect(expo.accepted).toMatchObject([
      { interruptionLevel: 'critical', sound: { critical: true, name: 'warning.wav' } },
    ]);
  });

  test('a service that never answers costs a retry after ten seconds', async () => {
    const mirror = await testMirror();
    const asked = new Promise((resolve) => mirror.serve('exp.host', () => resolve()));
    const provider = expoProvider(http1(upstreamTo(mirror), clock), {});
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const sending = provider.send([pushTo(tokenOf('a'))]);
    await asked;
    vi.advanceTimersByTime(10_000);
    expect(results(await sending)).toEqual(['retry']);
  });
});

describe('FCM', () => {
  async function setUp(limits, settings) {
    const mirror = await testMirror();
    const fcm = await playFcm(mirror, limits);
    const account = {
      projectId: 'storm',
      clientEmail: 'push@example.org',
      privateKey: fcm.privateKey,
      ...settings,
    };
    return {
      fcm,
      provider: fcmProvider(http2(upstreamTo(fcm), 2, clock), upstreamTo(mirror), account, clock),
    };
  }

  test('sends data messages on one access token, and tells each error from the others', async () => {
    const { fcm, provider } = await setUp();
    const tokens = ['ana', 'gone', 'invalid', 'foreign', 'unavailable'];
    const outcomes = await provider.send(tokens.map((token) => pushTo(`fcm:${token}`)));

    expect(results(outcomes)).toEqual(['sent', 'gone', 'refused', 'refused', 'retry']);
    expect(outcomes[4].afterMs).toBe(10_000);
    expect(fcm.accepted).toEqual([
      {
        token: 'ana',
        data: {
          title: 'Title',
          message: 'Body',
          body: JSON.stringify(data),
          channelId: 'warning',
          tag: 'thread',
        },
        android: { priority: 'HIGH', ttl: '600s' },
      },
    ]);
    expect(results(await provider.send([largest('fcm:ana')]))).toEqual(['sent']);
    expect(fcm.granted.size).toBe(1);
  });

  test('obeys the quota’s Retry-After, and renews a revoked access token', async () => {
    const { fcm, provider } = await setUp({ perMinute: 1 });
    await provider.send([pushTo('fcm:ana')]);
    expect(await provider.send([pushTo('fcm:bo')])).toMatchObject([
      { result: 'retry', afterMs: 37_000, overQuota: true },
    ]);

    fcm.granted.clear();
    skipAhead(2 * MINUTE);
    expect(results(await provider.send([pushTo('fcm:bo')]))).toEqual(['retry']);
    expect(results(await provider.send([pushTo('fcm:bo')]))).toEqual(['sent']);
  });

  test('a wrong project fails the check and deletes no token', async () => {
    const { provider } = await setUp({}, { projectId: 'other' });
    await expect(provider.check()).rejects.toThrow('FCM answered NOT_FOUND');
    expect(results(await provider.send([pushTo('fcm:ana')]))).toEqual(['refused']);
    const right = await setUp();
    await right.provider.check();
    expect(right.fcm.accepted).toEqual([]);
  });
});

describe('APNs', () => {
  const device = (digit) => `apns:${String(digit).repeat(64)}`;

  async function setUp(settings) {
    const apns = await playApns();
    const own = {
      key: apns.privateKey,
      keyId: 'KEY',
      teamId: 'TEAM',
      bundleId: 'org.example.storm',
      environment: 'production',
    };
    return {
      apns,
      provider: apnsProvider(http2(upstreamTo(apns), 2, clock), { ...own, ...settings }, clock),
    };
  }

  test('deletes only unregistered tokens, and sends time-sensitive pushes that expire', async () => {
    const { apns, provider } = await setUp();
    skipAhead(0);
    const outcomes = await provider.send([0, 1, 2, 3, 4].map((digit) => pushTo(device(digit))));

    expect(results(outcomes)).toEqual(['refused', 'gone', 'retry', 'retry', 'sent']);
    expect(apns.accepted).toMatchObject([
      {
        headers: {
          'apns-priority': '10',
          'apns-push-type': 'alert',
          'apns-collapse-id': 'thread',
          'apns-expiration': String(Math.floor(Date.now() / 1000) + 600),
        },
        payload: {
          aps: {
            alert: { title: 'Title', body: 'Body' },
            sound: 'warning.wav',
            'interruption-level': 'time-sensitive',
          },
          body: data,
        },
      },
    ]);
    expect(results(await provider.send([largest(device(4))]))).toEqual(['sent']);
  });

  test('a push that must not wait has the one expiration that Apple does not store', async () => {
    const { apns, provider } = await setUp();
    await provider.send([pushTo(device(4), { ttlSeconds: 0, subtitle: 'Subtitle' })]);
    expect(apns.accepted).toMatchObject([
      { headers: { 'apns-expiration': '0' }, payload: { aps: { alert: { subtitle: 'Subtitle' } } } },
    ]);
  });

  test('keeps within the stream limit, outlives GOAWAY, and renews its token neither early nor late', async () => {
    const { apns, provider } = await setUp();
    const hundred = Array.from({ length: 100 }, () => pushTo(device(4)));
    for (let quarter = 0; quarter < 6; quarter++) {
      expect(new Set(results(await provider.send(hundred)))).toEqual(new Set(['sent']));
      const open = [...apns.sessions].filter(({ closed }) => !closed);
      await Promise.all(open.map((session) => new Promise((closed) => session.close(closed))));
      skipAhead(15 * MINUTE);
    }
    expect(apns.issuedAt.size).toBe(2);
  });

  test('the check tells a wrong key from a right one without notifying anyone', async () => {
    const wrong = await setUp({ keyId: 'OTHER' });
    await expect(wrong.provider.check()).rejects.toThrow('APNs answered InvalidProviderToken');
    const { apns, provider } = await setUp();
    await provider.check();
    expect(apns.accepted).toEqual([]);
  });
});

test('connections that died without a word are replaced before any push is lost on them', async () => {
  const mirror = await testMirror();
  const fcm = await playFcm(mirror);
  const network = await relayTo(fcm);
  const account = { projectId: 'storm', clientEmail: 'push@example.org', privateKey: fcm.privateKey };
  const provider = fcmProvider(http2(upstreamTo(network), 2, clock), upstreamTo(mirror), account, clock);
  const pushes = ['ana', 'bo', 'cy'].map((name) => pushTo(`fcm:${name}`));
  await provider.send(pushes);
  skipAhead(MINUTE);
  await provider.send(pushes);
  expect(fcm.sessions.size).toBe(2);

  network.forgetConnections();
  skipAhead(MINUTE);
  expect(results(await provider.send(pushes))).toEqual(['sent', 'sent', 'sent']);
  expect([fcm.accepted.length, fcm.sessions.size]).toEqual([9, 4]);
});

test('Web Push encrypts for the browser, signs, and tells each answer from the others', async () => {
  const [mirror, keys] = [await testMirror(), createWebPushKeys()];
  const service = playWebPush(mirror, keys.publicKey);
  const provider = webPushProvider(
    http1(upstreamTo(mirror), clock),
    { contact: 'mailto:desk@example.org' },
    async () => keys,
  );

  const outcomes = await provider.send(
    ['ana', '404', '410', '403', '429', '502'].map((name) => pushTo(service.subscribe(name))),
  );

  expect(results(outcomes)).toEqual(['sent', 'gone', 'gone', 'refused', 'retry', 'retry']);
  expect(outcomes[4].afterMs).toBe(12_000);
  expect(service.accepted).toMatchObject([
    {
      headers: { ttl: '600', urgency: 'high', topic: 'thread' },
      payload: { title: 'Title', body: 'Body', data, tag: 'thread' },
    },
  ]);
  expect(results(await provider.send([largest(service.subscribe('bo'))]))).toEqual(['sent']);
});

describe('settings', () => {
  async function apnsEnv(key) {
    const APNS_KEY_FILE = join((await emptyStore()).DATA_DIR, 'key.p8');
    writeFileSync(APNS_KEY_FILE, key.export({ type: 'pkcs8', format: 'pem' }));
    return { APNS_KEY_FILE, APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM', APNS_BUNDLE_ID: 'org.example.storm' };
  }

  test('a server with an APNs key offers it, checks it and sends through it', async () => {
    const apns = await playApns();
    const server = await testServer({ mirror: apns.url, env: await apnsEnv(apns.privateKey) });
    const pushToken = `apns:${'a'.repeat(64)}`;
    expect((await server.json('/devices/config')).providers).toContain('apns');
    expect(await server.push.checkProviders()).toMatchObject([
      { provider: 'expo', ok: false },
      { provider: 'webpush', ok: true },
      { provider: 'apns', ok: true },
    ]);

    await server.post('/devices', {
      pushToken,
      locations: [{ id: 'home', name: 'Home', lat: 28, lon: -82 }],
    });
    await server.post('/devices/test', { pushToken });
    await server.push.drain();
    const aps = { sound: 'warning.wav', 'interruption-level': 'time-sensitive' };
    expect(apns.accepted).toMatchObject([{ payload: { aps, body: { kind: 'test', locationId: 'home' } } }]);
  });

  test('half a set-up is refused at start', async () => {
    const { APNS_KEY_FILE } = await apnsEnv(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);
    await expect(pushServer({ env: { APNS_KEY_FILE } })).rejects.toThrow('APNs needs all of');
    await expect(pushServer({ env: { FCM_SERVICE_ACCOUNT_FILE: APNS_KEY_FILE } })).rejects.toThrow(
      "FCM_SERVICE_ACCOUNT_FILE is not valid: expected the path of a service account's JSON key, but that file holds something else.",
    );
    await expect(pushServer({ env: { APNS_KEY_FILE: `${APNS_KEY_FILE}.gone` } })).rejects.toThrow(
      'cannot read that (ENOENT)',
    );
  });
});
