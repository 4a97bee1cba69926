import { MINUTE, SECOND } from '@storm/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { failWith, phonesOf, pushServer, registerMany, timeTravel, titles } from '../../../test/phones.ts';
import { Outbox } from './outbox.ts';

/** Phones in Tampa, and a push service that is down. `pass` gives the pushes of some minutes. */
async function outage(phones) {
  const server = await pushServer();
  const wait = timeTravel(server);
  await registerMany(server, phones);
  await wait(MINUTE);
  server.expo.before = failWith(503);
  async function pass(minutes) {
    const pushes = [];
    for (let step = 0; step < 3 * minutes; step++) pushes.push(...(await wait(20 * SECOND)));
    return pushes;
  }
  return { server, pass, mend: () => (server.expo.before = () => undefined) };
}

test('after an outage of eleven minutes, what still stands is sent once and what has ended is not', async () => {
  const { server, pass, mend } = await outage(1);
  await server.issue([server.alert('HU.W'), server.alert('TO.W', { minutes: 10.5 })]);
  await pass(11);
  expect(server.logs).toContainEqual(
    expect.objectContaining({ msg: 'Dropped pushes after ten minutes of retries' }),
  );
  mend();

  expect(titles(await pass(2))).toEqual(['phone-0: Hurricane Warning: Tampa']);
  expect(await pass(12)).toEqual([]);
});

test('while a provider stays down only a few pushes try it, and all follow the first that it takes', async () => {
  const { server, pass, mend } = await outage(500);
  await server.issue([server.alert('HU.W')]);
  await pass(11);
  server.expo.batches.length = 0;
  await pass(5);
  const tried = new Set(server.expo.batches.flat().map(({ to }) => to));
  expect(tried.size).toBeLessThanOrEqual(100);
  expect(server.expo.batches.length).toBeLessThan(15);
  await pass(10);
  mend();

  const reached = phonesOf(await pass(2));
  expect([reached.length, new Set(reached).size]).toEqual([500, 500]);
});

test('a provider that fails everything is tried with one batch at a time, until it takes one', async () => {
  const { server, pass, mend } = await outage(1);
  await server.issue(Array.from({ length: 30 }, (_, number) => server.alert('FF.W', { number })));
  const lease = vi.spyOn(Outbox.prototype, 'lease');
  onTestFinished(() => lease.mockRestore());
  const largestLease = () => Math.max(...lease.mock.settledResults.map(({ value }) => value.batches.length));

  await pass(1 / 3);
  expect(largestLease()).toBe(1);
  mend();
  expect(await pass(1 / 3)).toHaveLength(30);
  expect(largestLease()).toBeGreaterThan(1);
});

test('/health gives the age of the oldest waiting push, and fails while that is old', async () => {
  const { server, pass, mend } = await outage(1);
  const list = [server.alert('HU.W')];
  async function healthAfter(minutes) {
    await pass(minutes);
    await server.issue(list);
    await server.jobs.run('push-measure-wait');
    const { status, problems, oldestWaitingPushSeconds } = await server.json('/health');
    return [oldestWaitingPushSeconds, status, problems];
  }

  expect(await healthAfter(0)).toEqual([0, 'ok', []]);
  expect(await healthAfter(1)).toEqual([60, 'ok', []]);
  expect(await healthAfter(2)).toEqual([180, 'failing', ['Pushes have been waiting for over two minutes.']]);
  mend();
  expect(await healthAfter(2)).toEqual([0, 'ok', []]);
});

test('a provider stops counting as failing once it takes the pushes that waited', async () => {
  const { server, pass, mend } = await outage(12);
  await server.issue([server.alert('HU.W')]);
  await pass(1);
  expect(server.push.problems()).toEqual(['Pushes through expo are failing.']);
  mend();
  expect(await pass(1)).toHaveLength(12);
  expect(server.push.problems()).toEqual([]);
});
