import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { boxAround, ORLANDO, pushServer, TAMPA, titles } from '../../test/phones.ts';

test('a hurricane warning that is cancelled for a zone and brought back is pushed again, only there', async () => {
  const server = await pushServer();
  await server.register('ana', [TAMPA]);
  await server.register('luis', [ORLANDO]);
  async function advisory(inTampa, inOrlando) {
    server.clock.advance(6 * HOUR);
    const message = (action, place, zone) =>
      action
        ? server.alert('HU.W', {
            action,
            number: 1014,
            minutes: 480,
            geometry: boxAround(place),
            zones: [zone],
          })
        : [];
    const list = [message(inTampa, TAMPA, 'FLZ151'), message(inOrlando, ORLANDO, 'FLZ045')].flat();
    return titles((await server.issue(list)).filter(({ data }) => data.kind === 'alert')).sort();
  }
  expect(await advisory('NEW', 'NEW')).toEqual([
    'ana: Hurricane Warning: Tampa',
    'luis: Hurricane Warning: Orlando',
  ]);
  expect(await advisory('CAN', 'CON')).toEqual([]);
  expect(await advisory(null, 'CON')).toEqual([]);
  expect(await advisory(null, 'CON')).toEqual([]);
  expect(await advisory('EXA', 'CON')).toEqual(['ana: Hurricane Warning: Tampa']);
  expect(await advisory('CON', 'CON')).toEqual([]);
});
