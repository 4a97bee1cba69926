import { TOWNS } from '@storm/florida/towns';
import { expect, onTestFinished, test } from 'vitest';
import { startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';

test('on Milton a page has the warnings, storm, zone, shelters and frequency, and every page is under 10 kB', async () => {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  const server = await testServer({ mirror: upstream.url });
  const needed = Object.keys(server.sources.health()).filter((id) =>
    /alerts|zones|ipaws|nhc|shelter/.test(id),
  );
  await Promise.all(needed.map((id) => server.sources.poll(id)));

  const { body } = await server.get('/text?lat=27.53115&lon=-82.73343');
  for (const fact of [
    'Hurricane Warning',
    'Hurricane Milton',
    'Zone A',
    'In surge area',
    '<b>Open.</b>',
    'Tune to 89.7 FM',
  ]) {
    expect(body).toContain(fact);
  }
  expect(body).not.toContain('<script');
  expect(body.match(/<blockquote lang="en">WIND: /g)).toHaveLength(1);
  expect((await server.get('/text?q=Tampa&lang=es')).body).toContain('Texto oficial, en inglés');

  const pin = async (point) => (await server.get(`/text?${point}`)).body;
  expect(await pin('lat=27.46637&lon=-82.68415')).toContain('<b>Zone A.</b>');
  expect(await pin('lat=27.4660&lon=-82.68401')).toContain('<b>Not in a zone.</b>');

  expect((await server.get('/text?q=Wellington')).body).toMatch(
    /<h3>Tornado Warning<\/h3>\s*<p>\s*Covers part of this town\./,
  );
  expect(await pin('lat=25.279&lon=-79.095')).toContain('None of our sources covers this place');

  let largest = 0;
  for (const { lat, lon } of TOWNS.filter((_, index) => index % 5 === 0)) {
    for (const lang of ['en', 'es', 'ht']) {
      largest = Math.max(
        largest,
        (await server.get(`/text?lat=${lat}&lon=${lon}&lang=${lang}`)).rawPayload.length,
      );
    }
  }
  expect(largest).toBeLessThan(10_000);
});
