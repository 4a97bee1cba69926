import { expect, test } from 'vitest';
import { ORLANDO, pushServer, TAMPA, titles, tokenOf } from '../../test/phones.ts';
import { playWebPush } from '../../test/push-providers.ts';
import { emptyStore, testServer } from '../../test/server.ts';

const pref = (more) => ({ prefs: [{ locationId: 'orlando', source: 'nws', ...more }] });
const places = (count) => Array.from({ length: count }, (_, index) => ({ ...ORLANDO, id: `place-${index}` }));

test('a bad registration is refused by field, and leaves the stored record as it was', async () => {
  const server = await pushServer();
  await server.register('ana');
  const cases = [
    [{ locations: places(11) }, 'locations: expected at most 10 places'],
    [{ locations: [{ ...ORLANDO, lat: 91 }] }, 'locations.0.lat'],
    [{ locations: [{ ...ORLANDO, name: ' \n' }] }, 'locations.0.name'],
    [{ locations: [{ ...ORLANDO, id: 'a\tb' }] }, 'locations.0.id: expected no control characters'],
    [{ locations: [ORLANDO, ORLANDO] }, 'locations.1.id'],
    [pref({ quietStart: '25:00', quietEnd: '07:00' }), 'prefs.0.quietStart: expected a time like 22:00'],
    [pref({ quietStart: '22:00' }), 'prefs.0: give both'],
    [pref({ locationId: 'nowhere' }), 'prefs.0.locationId'],
    [{ timeZone: 'Florida' }, 'timeZone: expected a time zone'],
    [{ pushToken: 'fcm:not-set-up' }, 'pushToken'],
    [{ pushToken: 'canary:0123456789abcdef' }, 'pushToken'],
  ];
  for (const [change, message] of cases) {
    const reply = await server.post('/devices', {
      pushToken: tokenOf('ana'),
      locations: [ORLANDO],
      ...change,
    });
    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining(message)]);
  }
  const huge = await server.post('/devices', {
    pushToken: tokenOf('ana'),
    locations: [],
    more: 'x'.repeat(33_000),
  });
  expect(huge.statusCode).toBe(413);

  expect(titles(await server.issue([server.alert('TO.W')]))).toEqual(['ana: Tornado Warning: Tampa']);
});

test('a registration replaces the record, takes untidy input, and can be deleted', async () => {
  const server = await pushServer();
  await server.register('moved');
  await server.register('moved', [...places(10), { ...ORLANDO, isCurrentGps: true }]);
  await server.register('deleted');
  await server.register('untidy', [{ ...TAMPA, name: ' Mamá’s\0\r\n house 🌀' }], {
    prefs: [{ locationId: 'tampa', source: 'nws', quietStart: '7:00', quietEnd: '07:30:00' }],
  });
  const remove = () =>
    server.api.inject({ method: 'DELETE', url: '/devices', payload: { pushToken: tokenOf('deleted') } });
  expect([(await remove()).statusCode, (await remove()).statusCode]).toEqual([204, 204]);

  expect(titles(await server.issue([server.alert('TO.W')]))).toEqual([
    'untidy: Tornado Warning: Mamá’s house 🌀',
  ]);
  await server.register('newcomer');
  expect(titles(await server.delivered())).toEqual(['newcomer: Tornado Warning: Tampa']);
  expect(JSON.stringify(server.logs)).not.toMatch(/ExponentPushToken|27\.95/);
});

test('one address may register only so often', async () => {
  const server = await pushServer({ env: { REGISTRATIONS_PER_MINUTE: '2' } });
  const from = (remoteAddress) =>
    server.api.inject({
      method: 'POST',
      url: '/devices',
      remoteAddress,
      payload: { pushToken: tokenOf('ana'), locations: [] },
    });
  const replies = [
    await from('127.0.0.2'),
    await from('127.0.0.2'),
    await from('127.0.0.2'),
    await from('127.0.0.3'),
  ];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429, 200]);
  expect([replies[2].json().code, replies[2].headers['retry-after']]).toEqual(['too_many_requests', '60']);
});

test('a test push goes to one phone, whatever its preferences, three times a minute', async () => {
  const server = await pushServer();
  const ask = () => server.post('/devices/test', { pushToken: tokenOf('ana') });
  expect((await ask()).statusCode).toBe(404);
  await server.register('ana', [ORLANDO], {
    ...pref({ source: 'storm_center', enabled: false }),
    language: 'ht',
  });
  await server.register('bo', [ORLANDO]);

  const { alertId } = (await ask()).json();

  expect(await server.delivered()).toMatchObject([
    { phone: 'ana', title: 'Tès: alèt yo rive sou aparèy sa a', data: { alertId } },
  ]);
  expect([(await ask()).statusCode, (await ask()).statusCode, (await ask()).statusCode]).toEqual([
    202, 202, 429,
  ]);
});

test('Web Push keys last across restarts, and only known push services are accepted', async () => {
  const store = await emptyStore();
  const server = await pushServer({ store });
  const { webPushKey } = await server.json('/devices/config');
  expect((await (await testServer({ store })).json('/devices/config')).webPushKey).toBe(webPushKey);
  const webPush = playWebPush(server.mirror, webPushKey);
  const token = webPush.subscribe('ana');
  const register = async (pushToken) =>
    (await server.post('/devices', { pushToken, locations: [TAMPA] })).statusCode;

  const host = 'updates.push.services.mozilla.com';
  for (const other of ['127.0.0.1', `${host}.invalid`, `${host}@127.0.0.1`, `user@${host}`, `${host}:8443`]) {
    expect(await register(token.replace(host, other))).toBe(400);
  }
  expect(await register(token.replace('https:', 'http:'))).toBe(400);
  expect(await register(token.replace(/"p256dh":"B..../, '"p256dh":"BAAAA'))).toBe(400);
  expect(await register(token)).toBe(200);
  await server.issue([server.alert('TO.W')]);
  expect(webPush.accepted).toMatchObject([{ payload: { title: 'Tornado Warning: Tampa' } }]);
});

test('a drill offers the app only its mailbox, and says DRILL', async () => {
  const server = await testServer({ drill: true });
  const pushToken = 'mailbox:0123456789abcdef';
  expect((await server.json('/devices/config')).providers).toEqual(['mailbox']);
  await server.post('/devices', { pushToken, locations: [TAMPA] });
  await server.sources.poll('nws-alerts');
  await server.push.drain();

  const { messages } = (await server.post('/devices/mailbox', { pushToken })).json();

  expect(messages.map(({ title }) => title)).toContain('DRILL: Hurricane Warning: Tampa');
  expect(messages.filter(({ title }) => !title.startsWith('DRILL: '))).toEqual([]);
  expect((await server.post('/devices/mailbox', { pushToken })).json()).toEqual({ messages: [] });
});

test('ten thousand phones behind one address may each register twice in a minute', async () => {
  const server = await pushServer();
  const payload = { pushToken: tokenOf('ana'), locations: [] };
  const reply = await server.api.inject({
    method: 'POST',
    url: '/devices',
    remoteAddress: '192.0.2.1',
    payload,
  });
  expect(Number(reply.headers['x-ratelimit-remaining'])).toBeGreaterThanOrEqual(20_000);
});
