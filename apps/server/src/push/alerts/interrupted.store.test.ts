import { MINUTE } from '@storm/core/time';
import { afterEach, expect, test, vi } from 'vitest';
import { boxAround, failWith, ORLANDO, pushServer, TAMPA, timeTravel, titles } from '../../../test/phones.ts';
import { FanOut } from '../matching/fan-out.ts';
import { Matcher } from '../matching/matcher.ts';
import { Rechecker } from '../matching/rechecker.ts';
import { REMATCH_AFTER_MS } from './rematch-throttle.ts';

const WORK = { ...TAMPA, id: 'work', name: 'Work', lat: 27.96 };

afterEach(() => vi.restoreAllMocks());

test.each([
  ['the same area repeats nothing', 0.1, [TAMPA, WORK], []],
  ['a wider area is still news', 1.5, [TAMPA, ORLANDO], ['ana: Hurricane Warning: Orlando']],
])('after matching was cut short, an update for %s', async (_, degrees, places, expected) => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana', places);
  await server.register('bo', [ORLANDO, { ...TAMPA, id: 'boat', name: 'Boat' }]);
  await wait(MINUTE);
  // The places where people are now are matched, and the saved ones are not.
  const queue = FanOut.prototype.queue;
  const cut = vi
    .spyOn(FanOut.prototype, 'queue')
    .mockImplementationOnce(queue)
    .mockRejectedValue(new Error('lost'));
  const first = server.alert('HU.W');
  expect(titles(await server.issue([first]))).toEqual(['ana: Hurricane Warning: Tampa']);
  cut.mockRestore();

  const update = server.alert('HU.W', {
    action: 'CON',
    replaces: [first],
    geometry: boxAround(TAMPA, degrees),
  });
  const pushes = titles([...(await server.issue([update])), ...(await wait(MINUTE))]);
  expect(pushes.filter((title) => title.startsWith('ana'))).toEqual(expected);
  expect(pushes.filter((title) => title.startsWith('bo'))).toHaveLength(1);
});

/** Ana has two places under a warning. She has been told of one, and the matching never came to the other. */
async function halfMatched() {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana', [TAMPA, WORK]);
  await wait(MINUTE);
  const { queue } = FanOut.prototype;
  vi.spyOn(FanOut.prototype, 'queue').mockImplementationOnce(queue).mockRejectedValue(new Error('lost'));
  const first = server.alert('HU.W');
  expect(titles(await server.issue([first]))).toEqual(['ana: Hurricane Warning: Tampa']);
  vi.mocked(FanOut.prototype.queue).mockRestore();
  const update = (more) => server.alert('HU.W', { action: 'CON', replaces: [first], ...more });
  return { server, wait, update };
}

test('a half-matched warning that spreads to zones where the phone has no place repeats nothing', async () => {
  const { server, wait, update } = await halfMatched();
  const spread = server.alert('HU.W', { action: 'EXA', geometry: boxAround(ORLANDO), zones: ['FLC095'] });

  expect(titles([...(await server.issue([update(), spread])), ...(await wait(MINUTE))])).toEqual([]);
});

test('nor does catching the phone up before the update is matched', async () => {
  const { server, wait, update } = await halfMatched();
  const spread = server.alert('HU.W', { action: 'EXA', geometry: boxAround(ORLANDO), zones: ['FLC095'] });
  server.serveList([update(), spread]);
  await server.sources.poll('nws-alerts');
  await server.register('ana', [TAMPA, WORK, { id: 'cabin', name: 'Cabin', lat: 30.4, lon: -84.3 }]);
  await server.jobs.run('push-recheck');

  expect(titles(await wait(MINUTE))).toEqual([]);
});

test('a push that is given up halfway through the matching of a reissue comes once', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana', [TAMPA, WORK]);
  await wait(MINUTE);
  server.expo.before = failWith(503);
  const first = server.alert('HU.W');
  await server.issue([first]);
  await wait(9 * MINUTE);
  async function matchReissue() {
    server.serveList([server.alert('HU.W', { action: 'CON', replaces: [first] })]);
    await server.sources.poll('nws-alerts');
    await server.jobs.run('push-match');
  }

  // Its last try fails after the matching has passed Tampa, and before it comes to Work.
  const { queue } = FanOut.prototype;
  vi.spyOn(FanOut.prototype, 'queue').mockImplementationOnce(async function (candidates) {
    await queue.call(this, candidates);
    vi.spyOn(Rechecker.prototype, 'run').mockResolvedValue(false);
    vi.spyOn(Matcher.prototype, 'run').mockResolvedValue();
    await wait(2 * MINUTE);
    vi.mocked(Matcher.prototype.run).mockRestore();
    return true;
  });
  await matchReissue();
  server.expo.before = () => undefined;
  server.clock.advance(REMATCH_AFTER_MS);
  await matchReissue();
  vi.mocked(Rechecker.prototype.run).mockRestore();

  expect(titles(await wait(MINUTE))).toEqual(['ana: Hurricane Warning: Work']);
});
