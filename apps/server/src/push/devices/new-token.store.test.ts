import { MINUTE, SECOND } from '@storm/core/time';
import { expect, test } from 'vitest';
import { failWith, pushServer, TAMPA, timeTravel, titles, tokenOf } from '../../../test/phones.ts';

const MAILBOX = 'mailbox:0123456789abcdef';

async function withPhone(name) {
  // Mailboxes, the second provider here, are not offered with live weather.
  const server = await pushServer({ env: { POLL_SECONDS: '30' } });
  const wait = timeTravel(server);
  await server.register(name);
  await wait(MINUTE);
  const replace = (pushToken = tokenOf('new')) =>
    server.post('/devices', { pushToken, previousToken: tokenOf(name), locations: [TAMPA] });
  return { server, wait, replace };
}

test('a phone that names its old token is not told again, and later warnings go only to the new one', async () => {
  const { server, wait, replace } = await withPhone('old');
  const hurricane = server.alert('HU.W');
  await server.issue([hurricane]);

  // The second time, as after a reply that was lost.
  for (let time = 0; time < 2; time++) expect((await replace()).statusCode).toBe(200);
  expect(await wait(MINUTE)).toEqual([]);
  expect(titles(await server.issue([hurricane, server.alert('TO.W')]))).toEqual([
    'new: Tornado Warning: Tampa',
  ]);
});

test('when both tokens are registered, the old one is forgotten', async () => {
  const { server, replace } = await withPhone('old');
  await server.register('new');
  await replace();
  expect(titles(await server.issue([server.alert('TO.W')]))).toEqual(['new: Tornado Warning: Tampa']);
});

test('a token that names itself stays as it is', async () => {
  const { server, wait, replace } = await withPhone('same');
  const hurricane = server.alert('HU.W');
  await server.issue([hurricane]);
  await replace(tokenOf('same'));
  expect(await wait(MINUTE)).toEqual([]);
  expect(await server.issue([hurricane, server.alert('TO.W')])).toHaveLength(1);
});

test('waiting pushes of every kind follow the phone to another provider', async () => {
  const { server, wait, replace } = await withPhone('old');
  const send = server.push.define('storm-center', {
    locate: () => ({ nearby: { boxes: [[-83, 27, -82, 28]], covers: () => true } }),
    word: () => ({ title: 'Update', body: '' }),
  });
  server.expo.before = failWith(503);
  await send({ id: 'update', label: 'Update', about: null });
  await server.issue([server.alert('TO.W')]);
  await replace(MAILBOX);
  server.expo.before = () => undefined;

  expect(await wait(MINUTE)).toEqual([]);
  const { messages } = (await server.post('/devices/mailbox', { pushToken: MAILBOX })).json();
  expect(messages.map(({ title }) => title).sort()).toEqual(['Tornado Warning: Tampa', 'Update']);
  const done = { state: 'done', matched: 1, sent: 1, failed: 0 };
  expect(await server.push.progress()).toMatchObject([done, done]);
});

test.each(['gone', 'malformed'])(
  'a warning that the "%s" token could not take goes to the new one',
  async (name) => {
    const { server, wait, replace } = await withPhone(name);
    await server.register('bo');
    await server.issue([server.alert('HU.W')]);
    await replace();
    expect(titles(await wait(0))).toEqual(['new: Hurricane Warning: Tampa']);
  },
);

test('so does one whose failure is heard of only after the change', async () => {
  const { server, wait, replace } = await withPhone('gone');
  server.expo.before = () => replace().then(() => undefined);
  await server.issue([server.alert('HU.W')]);
  expect(titles(await wait(2 * SECOND))).toEqual(['new: Hurricane Warning: Tampa']);
});

test('so does one whose failure only its receipt reports', async () => {
  const { server, wait, replace } = await withPhone('late-gone');
  await server.issue([server.alert('HU.W')]);
  await replace();
  expect(await wait(15 * MINUTE)).toEqual([]);
  await server.jobs.run('push-receipts');
  expect(titles(await wait(2 * SECOND))).toEqual(['new: Hurricane Warning: Tampa']);
});
