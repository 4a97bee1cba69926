import { figureRows } from '@storm/core/text/reflow';
import { expect, onTestFinished, test } from 'vitest';
import { startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';

async function afterPolling(pattern) {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  const server = await testServer({ mirror: upstream.url });
  for (const id of Object.keys(server.sources.health()).filter((name) => pattern.test(name)))
    await server.sources.poll(id);
  return { upstream, server };
}

test("a place gets its own office's products, unwrapped, and each is fetched once", async () => {
  const { upstream, server } = await afterPolling(/^nws-(office|zones)/);
  const { items } = await server.json('/feeds?source=nws_office&lat=27.95&lon=-82.46');
  expect(items).toMatchObject([
    { title: 'Area Forecast Discussion', author: 'NWS Tampa Bay', publishedAt: '2024-09-27T13:49:00.000Z' },
  ]);
  expect(items[0].body).toContain('located over northern Georgia and continues moving northward');
  await server.sources.poll('nws-office-tbw');
  expect(upstream.requests.filter(({ path }) => path === `/products/${items[0].id}`)).toHaveLength(1);
  const tallahassee = await server.json('/feeds?source=nws_office&lat=30.44&lon=-84.28');
  expect(tallahassee.items.map(({ author }) => author)).toEqual(Array(3).fill('NWS Tallahassee'));
});

test('the other outside feeds carry Milton, the Manatee order, and closures before nearer events', async () => {
  const { server } = await afterPolling(/nhc|ipaws|road/);
  const titles = async (source) =>
    (await server.json(`/feeds?source=${source}`)).items.map(({ title }) => title).join('\n');
  expect(await titles('nhc')).toMatch(/Milton/);
  expect(await titles('emergency_mgmt')).toMatch(/evacuation/i);
  const { items } = await server.json('/feeds?source=transport&lat=28.54&lon=-81.38');
  // The fourth event of the scene is resolved.
  expect(items).toHaveLength(3);
  expect(items[0].closed).toBe(true);
  expect(items).toEqual(items.toSorted((a, b) => b.closed - a.closed || a.distanceKm - b.distanceKm));
});

test("advisory 18A has its headline and a row for each surge height, and only Milton's public texts are news", async () => {
  const { server } = await afterPolling(/nhc/);
  const { items } = await server.json('/feeds?source=nhc');
  const advisory = items.find(({ title }) => title.endsWith('18A'));
  expect(advisory.headline).toMatch(
    /^MILTON GROWING IN SIZE .* FLORIDA\. LIFE-THREATENING STORM SURGE.* FLORIDA\.$/,
  );
  const heights = advisory.body.split('\n\n').map(figureRows).find(Boolean);
  expect(heights).toHaveLength(12);
  expect(heights).toContainEqual(['Tampa Bay', '8-12 ft']);
  expect(items.filter(({ isBackground }) => !isBackground).map(({ title }) => title)).toEqual([
    'Hurricane Milton Tropical Cyclone Update',
    'Hurricane Milton Intermediate Advisory Number 18A',
  ]);
});
