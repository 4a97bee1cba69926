import { createHmac } from 'node:crypto';
import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { mosaicFile, mosaicKey, serveBucket } from '../../../test/radar/files.ts';
import { testServer } from '../../../test/server.ts';
import { tilePath } from '../../../test/tiles.ts';
import { signedUrl } from '../../formats/baron-api.ts';
import { PNG_SIGNATURE } from '../../formats/png.ts';

const env = { BARON_KEY: 'example-key', BARON_SECRET: 'example-secret' };
const API = 'api.velocityweather.com/v1/example-key';
const RADAR = 'C39-0x0302-0/Standard-Mercator';
const BARON_TILE = Buffer.concat([PNG_SIGNATURE, Buffer.from('from Baron')]);
const TILE = { z: 7, x: 34, y: 53 };

async function start() {
  const mirror = await testMirror();
  const signed =
    (answer) =>
    ({ query }, response) => {
      const digest = createHmac('sha1', 'example-secret')
        .update(`example-key:${query.get('ts')}`)
        .digest('base64');
      const isCurrent = Math.abs(query.get('ts') * 1000 - Date.now()) < 15 * MINUTE;
      return isCurrent && query.get('sig') === digest.replaceAll('+', '-').replaceAll('/', '_')
        ? answer
        : response.writeHead(403).end();
    };
  const times = ['2024-10-09T20:48:00Z', 'soon', '2024-10-09T20:40:00Z'].map((time) => ({ time }));
  mirror.serve(`${API}/meta/tiles/product-instances/${RADAR}.json`, signed(times));
  const forecast = {
    time: '2024-10-09T18:00:00Z',
    valid_times: ['2024-10-09T22:00:00Z', '2024-10-09T21:00:00Z'],
  };
  mirror.serve(`${API}/meta/tiles/product-instances/baron-hires`, signed([forecast]));
  mirror.serve(`${API}/tms/`, signed(BARON_TILE));
  const entries = [
    { color: '#ff0000ff', value: '75 dBZ' },
    { color: '#00ff00ff', value: '5 dBZ' },
  ];
  mirror.serve(`static.velocityweather.com/legends/${RADAR}/legend.json`, { palettes: [{ entries }] });
  const time = Date.parse('2024-10-09T20:46:00Z');
  serveBucket(mirror, 'noaa-mrms-pds').set(mosaicKey(time), mosaicFile(time));

  const server = await testServer({ mirror: mirror.url, env });
  await Promise.all(['mrms', 'baron-radar'].map((id) => server.sources.poll(id)));
  const providers = async (query = '') =>
    (await server.json(`/radar${query}`)).frames.map(({ provider }) => provider);
  return { ...server, mirror, providers };
}

test('a request is signed as Baron documents', () => {
  const account = { url: 'https://baron.test/v1', key: 'example-key', secret: 'example-secret' };
  expect(signedUrl(account, '/meta', {}, 1_800_000_000_000)).toBe(
    'https://baron.test/v1/example-key/meta?ts=1800000000&sig=_AfN1a8-hfindxeesCjje-UFgYI%3D',
  );
});

test("Baron's frames are listed, and each tile is fetched once with its row counted from the south", async () => {
  const server = await start();
  const { frames, baronLegend } = await server.json('/radar');
  expect(
    frames.map(({ layer, validTime, provider }) => `${provider} ${layer} ${validTime.slice(11, 16)}`),
  ).toEqual(['baron national 20:40', 'baron national 20:48', 'baron future 21:00', 'baron future 22:00']);
  expect(baronLegend.map(({ value }) => value)).toEqual([5, 75]);
  for (const frame of [frames[1], frames[1], frames[2]]) {
    expect((await server.get(tilePath(frame, TILE))).rawPayload).toEqual(BARON_TILE);
  }
  const asked = server.mirror.requests.filter(({ address }) => address.includes('/tms/'));
  expect(asked.map(({ address, query }) => [address.split('/1.0.0/')[1], query.get('valid_time')])).toEqual([
    ['C39-0x0302-0+Standard-Mercator+2024-10-09T20:48:00Z/7/34/74.png', null],
    [
      'baron-hires-maxreflectivity-dbz-all+Mask1-Mercator+2024-10-09T18:00:00Z/7/34/74.png',
      '2024-10-09T21:00:00Z',
    ],
  ]);
  expect(await server.providers('?provider=noaa')).toEqual(['noaa']);
});

test('when a tile fails, NOAA draws it and takes over for a while, and the key shows nowhere', async () => {
  const server = await start();
  const { frames } = await server.json('/radar');
  server.mirror.fail(`${API}/tms/`, 500);
  const substitute = await server.get(tilePath(frames[1], TILE));
  const noaa = await server.json('/radar');
  expect(substitute.headers['cache-control']).toBe('public, max-age=60');
  expect(substitute.rawPayload).toEqual((await server.get(tilePath(noaa.frames[0], TILE))).rawPayload);
  expect(await server.providers()).toEqual(['noaa']);

  server.clock.advance(2 * MINUTE);
  expect(await server.providers()).toContain('baron');
  server.mirror.fail(`${API}/meta/tiles/product-instances/${RADAR}.json`, 403);
  await server.sources.poll('baron-radar');
  expect(await server.json('/radar')).toMatchObject({ frames: noaa.frames, freshness: { state: 'fresh' } });
  expect(JSON.stringify([frames, server.logs, await server.json('/health')])).not.toMatch(/example-|sig=/);
});

test('half a credential stops start-up', async () => {
  await expect(testServer({ env: { BARON_KEY: 'example-key' } })).rejects.toThrow('must be set together');
});
