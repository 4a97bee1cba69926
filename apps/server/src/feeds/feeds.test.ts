import { expect, test } from 'vitest';
import { alertServer } from '../../test/alerts.ts';
import { cap } from '../../test/cap.ts';
import { testMirror } from '../../test/mirror.ts';
import { testServer } from '../../test/server.ts';
import { CountyFeedList } from './county-feeds/index.ts';

// Synthetic: no real Florida county feed has been recorded.
const RSS = `<rss version="2.0"><channel>
  <item><title>Sandbags &amp; sand</title><link>javascript:alert(1)</link><pubDate>Tue, 08 Oct 2024 09:00:00 EDT</pubDate>
    <description><![CDATA[<p>Open at <b>8 AM</b>.</p><script>steal()</script>]]></description></item>
  <item><description>No title</description></item>
</channel></rss>`;
const ATOM = `<feed xmlns="http://www.w3.org/2005/Atom">
  <entry><id>1</id><title>Bridges</title><updated>2024-10-09T10:00:00-04:00</updated>
    <link rel="self" href="https://lee.example/self"/><link href="https://lee.example/bridges"/>
    <content type="xhtml"><div>They close <b>at</b> noon.</div></content></entry>
  <entry><id>2</id><title>Water</title><published>2024-10-07T10:00:00Z</published><summary>Keep 1 &lt;gallon&gt; each</summary></entry>
</feed>`;

async function withCountyFeeds() {
  const mirror = await testMirror();
  mirror.serve('manatee.example', RSS);
  mirror.serve('lee.example', ATOM);
  const env = {
    COUNTY_FEEDS: 'manatee county = https://manatee.example/rss?a=1,2, Lee=https://lee.example/atom',
  };
  const server = await testServer({ mirror: mirror.url, env });
  const poll = () =>
    Promise.all(
      Object.keys(server.sources.health())
        .filter((id) => id.startsWith('county-feed'))
        .map((id) => server.sources.poll(id)),
    );
  await poll();
  return { mirror, server, poll };
}

test('county RSS and Atom arrive as plain text, newest first, with only web links', async () => {
  const { items } = await (await withCountyFeeds()).server.json('/feeds?source=emergency_mgmt');
  expect(items.map(({ author, title, body, url }) => [author, title, body, url])).toEqual([
    ['Lee County', 'Bridges', 'They close at noon.', 'https://lee.example/bridges'],
    ['Manatee County', 'Sandbags & sand', 'Open at 8 AM.', null],
    ['Lee County', 'Water', 'Keep 1 <gallon> each', null],
  ]);
});

test('a county feed that turns into an error page keeps its items, and pages do not overlap', async () => {
  const { mirror, server, poll } = await withCountyFeeds();
  mirror.serve('lee.example', '<html><body>Blocked</body></html>');
  await poll();
  const page = await server.json('/feeds?source=emergency_mgmt&offset=2&limit=2');
  expect(page).toMatchObject({ items: [{ title: 'Water' }], total: 3, freshness: { state: 'stale' } });
});

test('a post that its county rewrites says when, and goes on saying so', async () => {
  const { mirror, server, poll } = await withCountyFeeds();
  const corrected = async () => {
    await poll();
    const { items } = await server.json('/feeds?source=emergency_mgmt');
    return items.filter(({ correctedAt }) => correctedAt).map(({ body }) => body);
  };
  expect(await corrected()).toEqual([]);
  mirror.serve('manatee.example', RSS.replace('8 AM', '9 AM'));
  expect(await corrected()).toEqual(['Open at 9 AM.']);
  expect(await corrected()).toEqual(['Open at 9 AM.']);
});

test("only the reader's own county is news", async () => {
  const { server } = await withCountyFeeds();
  const { items } = await server.json('/feeds?source=emergency_mgmt&lat=27.5&lon=-82.55');
  expect(items.map(({ author, isBackground }) => [author, isBackground])).toEqual([
    ['Lee County', true],
    ['Manatee County', undefined],
    ['Lee County', true],
  ]);
});

test('with its source down a feed is unavailable, and an unknown source is a 400', async () => {
  const server = await testServer();
  expect(await server.json('/feeds?source=nws_office')).toMatchObject({
    items: [],
    freshness: { state: 'unavailable' },
  });
  expect((await server.json('/feeds?source=gossip')).message).toMatch(/^source: /);
});

test.each([
  ['Atlantis=https://a.example/', '"Atlantis" is not a Florida county'],
  ['https://a.example/', 'expected pairs like'],
])('the county list %s is refused', (text, message) => {
  expect(CountyFeedList.safeParse(text).error.issues[0].message).toContain(message);
});

test("another state's local alert is in the feed only for a reader whom it covers", async () => {
  const server = await alertServer({ outlines: false });
  await server.ipaws(
    cap({ id: 'tampa' }),
    cap({ id: 'los-angeles', sent: 1, county: '006037', shape: '<circle>34.05,-118.24 5</circle>' }),
  );
  const idsAt = async (point) =>
    (await server.json(`/feeds?source=emergency_mgmt${point}`)).items.map(({ id }) => id);
  expect(await idsAt('')).toEqual(['tampa']);
  expect(await idsAt('&lat=34.05&lon=-118.24')).toEqual(['los-angeles', 'tampa']);
  expect(await idsAt('&lat=28.54&lon=-81.38')).toEqual(['tampa']);
  const { items } = await server.json('/feeds?source=emergency_mgmt&lat=34.05&lon=-118.24');
  expect(items.map(({ isBackground }) => isBackground)).toEqual([undefined, true]);
});
