import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../../test/county.ts';
import { boxAround, ORLANDO, pushServer, TAMPA, tokenOf } from '../../../test/phones.ts';

/** Apple stores one push for a phone that is offline: the latest of those that may be stored. */
function waitingOf(pushes, name) {
  const { title, subtitle } = pushes.findLast(({ phone, ttl }) => phone === name && ttl > 0);
  return [title, subtitle].filter(Boolean).join(' / ');
}

async function storm() {
  const server = await pushServer();
  const [pushes, list] = [[], []];
  const issue = async (code, options) => {
    if (options?.action === 'CAN')
      list.splice(
        list.findIndex((alert) => alert.code === code),
        1,
      );
    list.push({ code, ...server.alert(code, options) });
    pushes.push(...(await server.issue(list, { afterMinutes: 1 })));
  };
  return { server, pushes, issue, waiting: (name) => waitingOf(pushes, name) };
}

test('nothing that is not a warning takes the place of a warning at any of the phone’s places', async () => {
  const { server, pushes, issue, waiting } = await storm();
  await server.register('both', [TAMPA, ORLANDO]);
  await server.register('tampa');
  const prefs = [{ locationId: 'orlando', source: 'nws', enabled: false }];
  await server.register('not-told', [TAMPA, ORLANDO], { prefs });
  await issue('SV.W');
  await issue('HU.W', { geometry: boxAround(ORLANDO), zones: ['FLC095'] });
  await issue('SV.W', { action: 'CAN' });
  await issue('TO.A');
  await issue('HT.Y');
  await server.post('/devices/test', { pushToken: tokenOf('both') });
  pushes.push(...(await server.delivered()));

  expect(pushes.filter(({ phone }) => phone === 'both')).toHaveLength(6);
  expect(waiting('both')).toMatch(/^Hurricane Warning: Orlando/);
  expect([waiting('tampa'), waiting('not-told')]).toEqual(['Tornado Watch: Tampa', 'Tornado Watch: Tampa']);
});

test('a warning always waits and names a graver one, and the last to end gives way to its ending', async () => {
  const { server, issue, waiting } = await storm();
  await server.register('ana');
  await issue('TO.A');
  await issue('TO.W');
  expect(waiting('ana')).toBe('Tornado Warning: Tampa');
  await issue('FF.W');
  expect(waiting('ana')).toBe('Flash Flood Warning: Tampa / Tornado Warning still in effect: Tampa');
  await issue('FF.W', { action: 'CAN' });
  await issue('TO.W', { action: 'CAN' });
  expect(waiting('ana')).toMatch(/^Ended: /);
});

test('a warning that took the place of an earlier one gives it back through its ending', async () => {
  const { server, pushes, issue, waiting } = await storm();
  await server.register('ana');
  await issue('HU.W', { minutes: 8 * 60 });
  server.clock.advance(HOUR);
  await issue('TO.W');
  expect(waiting('ana')).toBe('Tornado Warning: Tampa');
  await issue('TO.W', { action: 'CAN' });
  expect(waiting('ana')).toMatch(/^Ended: .* \/ Hurricane Warning still in effect: Tampa$/);
  expect(pushes.at(-1).ttl).toBeGreaterThan(6 * 3600);
});

test('an ending leaves a later warning waiting, also where an earlier one is graver', async () => {
  const { server, issue, waiting } = await storm();
  await server.register('ana');
  await issue('HU.W', { minutes: 8 * 60 });
  server.clock.advance(HOUR);
  await issue('TO.W');
  await issue('TR.W');
  await issue('TO.W', { action: 'CAN' });
  expect(waiting('ana')).toMatch(/^Tropical Storm Warning: Tampa/);
});

test('an evacuation order keeps its place, but not one for other homes', async () => {
  const server = await countyServer();
  await server.live('ordered', POINTS.A, 'house');
  await server.live('inland', POINTS.inland, 'house');
  await server.send('A mandatory evacuation is ordered for Zone A.');
  const pushes = await server.delivered();
  const list = [];
  for (const [code, ordered] of [
    ['TO.A', 'Leave now: Home'],
    ['TR.W', 'Tropical Storm Warning: Home / Evacuation order still in effect: Home'],
  ]) {
    list.push(server.alert(code, { geometry: boxAround(POINTS.A, 2) }));
    pushes.push(...(await server.issue(list)));
    expect(waitingOf(pushes, 'ordered')).toBe(ordered);
    expect(waitingOf(pushes, 'inland')).toBe(`${list.at(-1).properties.event}: Home`);
  }
});
