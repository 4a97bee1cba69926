import { SECOND } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { pushServer, timeTravel, titles } from '../../../test/phones.ts';
import { emptyStore } from '../../../test/server.ts';
import { Devices } from '../devices/devices.ts';
import { Profiles } from '../devices/profiles.ts';
import { Outbox } from './outbox.ts';

const TORNADO = ['ana: Tornado Warning: Tampa'];

/** Stops whoever calls `wait` until `open` is called. */
function gate() {
  let arrive, open;
  const reached = new Promise((resolve) => (arrive = resolve));
  const opened = new Promise((resolve) => (open = resolve));
  return { reached, open, wait: () => (arrive(), opened) };
}

/** Two processes that have heard of a tornado warning for Ana, and have not sent it yet. */
async function twoProcesses() {
  const store = await emptyStore();
  const first = await pushServer({ store });
  const second = await pushServer({ store, after: first });
  const wait = timeTravel(second);
  await first.register('ana');
  await wait(0);
  await wait(20 * SECOND);
  first.serveList([first.alert('TO.W')]);
  for (const server of [first, second]) await server.sources.poll('nws-alerts');
  return { first, second, wait };
}

/** The next call of a method waits at a gate. */
function stallAt(prototype, method) {
  const [stall, original] = [gate(), prototype[method]];
  vi.spyOn(prototype, method).mockImplementationOnce(async function (...given) {
    await stall.wait();
    return original.apply(this, given);
  });
  return stall;
}

test('a batch whose process stalls is sent by another within 15 seconds, and not again on waking', async () => {
  const { first, wait } = await twoProcesses();
  const stall = stallAt(Devices.prototype, 'records');
  const stalled = first.delivered();
  await stall.reached;

  const byTheOther = await wait(14 * SECOND);
  stall.open();
  expect([titles(byTheOther), await stalled]).toEqual([TORNADO, []]);
  expect(await first.push.progress()).toMatchObject([{ matched: 1, sent: 1, failed: 0 }]);
});

test('a late answer does not undo what the process that took over has done', async () => {
  const { first, second, wait } = await twoProcesses();
  const answer = gate();
  first.expo.before = (_, response) => answer.wait().then(() => response.writeHead(503).end());
  const stalled = first.delivered();
  await answer.reached;
  first.expo.before = (_, response) => response.writeHead(503, { 'retry-after': '100' }).end();
  await wait(25 * SECOND);
  first.expo.before = () => undefined;
  answer.open();
  await stalled;

  expect(await wait(90 * SECOND)).toEqual([]);
  expect(titles(await wait(11 * SECOND))).toEqual(TORNADO);
  expect(await second.push.progress()).toMatchObject([{ matched: 1, sent: 1, failed: 0 }]);
});

test('a process keeps its batch for as long as its provider takes to answer', async () => {
  const { first, wait } = await twoProcesses();
  const answer = gate();
  first.expo.before = answer.wait;
  const slow = first.delivered();
  await answer.reached;
  first.expo.before = () => undefined;

  const byTheOther = [];
  for (let turn = 0; turn < 4; turn++) {
    byTheOther.push(...(await wait(8 * SECOND)));
    await first.jobs.run('push-renew-leases');
  }
  answer.open();
  expect([byTheOther, titles(await slow)]).toEqual([[], TORNADO]);
});

test('an answer that cannot be recorded at once is recorded later, and its push is not repeated', async () => {
  const { first, wait } = await twoProcesses();
  vi.spyOn(Outbox.prototype, 'remove').mockRejectedValueOnce(new Error('lock timeout'));

  expect(titles([...(await first.delivered()), ...(await wait(60 * SECOND))])).toEqual(TORNADO);
});

test('matching that the database fails is taken up again within two seconds', async () => {
  const { first, wait } = await twoProcesses();
  vi.spyOn(Outbox.prototype, 'add').mockRejectedValueOnce(new Error('lock timeout'));

  expect(titles([...(await first.delivered()), ...(await wait(2 * SECOND))])).toEqual(TORNADO);
});

test('a notice whose process stalls is matched by another, whose figures then stand', async () => {
  const { first, wait } = await twoProcesses();
  const stall = stallAt(Profiles.prototype, 'load');
  const stalled = first.delivered();
  await stall.reached;

  const byTheOther = await wait(14 * SECOND);
  stall.open();
  expect([titles(byTheOther), await stalled]).toEqual([TORNADO, []]);
  const [{ matched, passedOver }] = await first.push.progress();
  expect([matched, passedOver]).toEqual([1, {}]);
});
