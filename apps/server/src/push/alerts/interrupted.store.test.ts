import { MINUTE } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { boxAround, ORLANDO, pushServer, TAMPA, timeTravel, titles } from '../../../test/phones.ts';
import { FanOut } from '../matching/fan-out.ts';

test.each([
  ['the same area repeats nothing', 0.1, [TAMPA, { ...TAMPA, id: 'work', name: 'Work', lat: 27.96 }], []],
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
