import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { grid, GRIDS, outlook, periods, pointIn, serveCell, SPC } from '../../../test/forecast.ts';
import { ORLANDO, pushServer, TAMPA, titles } from '../../../test/phones.ts';
import { emptyStore, fakeClock } from '../../../test/server.ts';

const PENSACOLA = { id: 'pensacola', name: 'Pensacola', lat: 30.42, lon: -87.22 };
const WANTED = { morningSummary: true };

async function morningServer(now, given) {
  const server = await pushServer({ clock: fakeClock(now), ...given });
  const issuedAt = () => toInstant(server.clock.now());
  const hot = () => ({ heatIndex: ['degC', { [`${issuedAt().slice(0, 10)}T19:00:00Z/PT1H`]: 41 }] });
  const serveForecast = () =>
    serveCell(
      server.mirror,
      'TBW/1,1',
      () => grid(issuedAt(), hot()),
      () => periods(issuedAt()),
    );
  server.mirror.serve('api.weather.gov/points/', pointIn('TBW/1,1'));
  serveForecast();
  async function after(ms) {
    server.clock.advance(ms);
    await server.jobs.run('push-mornings');
    return server.delivered();
  }
  return { ...server, serveForecast, after };
}

test('it goes only to those who asked, without sound, through quiet hours, and with the dangers', async () => {
  const { register, after, mirror, sources } = await morningServer('2024-10-09T11:00:00Z');
  mirror.serve(`${SPC}_cat`, outlook('2024-10-10T12:00Z', { SLGT: [-83, 27, -82, 29] }));
  await sources.poll('spc-outlook');
  const prefs = [
    { locationId: 'tampa', source: 'nws', minSeverity: 'severe', quietStart: '22:00', quietEnd: '09:00' },
  ];
  await register('ana', [TAMPA, ORLANDO], { ...WANTED, prefs });
  await register('luis', [TAMPA, { ...ORLANDO, isActive: true }], { ...WANTED, language: 'es' });
  await register('default', [TAMPA]);
  await register('off', [TAMPA], { morningSummary: false });
  const pushes = (await after(0)).sort((a, b) => a.phone.localeCompare(b.phone));
  expect(titles(pushes)).toEqual(['ana: Tampa today: Rain, 40%', 'luis: Orlando hoy: Lluvia, 40%']);
  expect(pushes[0]).toMatchObject({
    body: 'High 69°. Low 39°. Severe storms possible. Level 2 of 5. Until Thu 8 AM. Dangerous heat: feels like 106°. Worst this afternoon.',
    channelId: 'quiet',
    data: { kind: 'morning', locationId: 'tampa' },
  });
  expect(pushes[0].sound ?? null).toBeNull();
});

test.each([
  ['summer', '2024-10-09T10:55:00Z'],
  ['winter', '2027-01-12T11:55:00Z'],
])("in %s it comes at 7 on each place's own clock, once a day, also over a restart", async (_, now) => {
  const store = await emptyStore();
  const first = await morningServer(now, { store });
  await first.register('east', [TAMPA], WANTED);
  await first.register('west', [PENSACOLA], WANTED);
  const phones = async (server, ms) => (await server.after(ms)).map(({ phone }) => phone);
  expect([await phones(first, 0), await phones(first, 5 * MINUTE), await phones(first, 5 * MINUTE)]).toEqual([
    [],
    ['east'],
    [],
  ]);
  await first.close();
  const second = await morningServer(now, { store, after: first, clock: first.clock });
  expect([await phones(second, HOUR), await phones(second, DAY - HOUR)]).toEqual([['west'], ['east']]);
});

test('it waits for a fresh forecast, and is left out if none comes that morning', async () => {
  const { register, after, mirror, serveForecast } = await morningServer('2024-10-09T11:00:00Z');
  await register('ana', [TAMPA], WANTED);
  mirror.fail(`${GRIDS}/TBW/1,1/forecast`, 503);
  expect(await after(0)).toEqual([]);
  serveForecast();
  expect(await after(5 * MINUTE)).toHaveLength(1);
  mirror.fail(`${GRIDS}/TBW/1,1/forecast`, 503);
  expect(await after(DAY)).toEqual([]);
  serveForecast();
  expect(await after(3 * HOUR)).toEqual([]);
});
