import { expect, test } from 'vitest';
import { htmlToPlainText, readRss } from './rss.ts';
import { readXml } from './xml.ts';

const feed = (items) =>
  `<?xml version="1.0"?><rss version="2.0"><channel><title>T</title>${items}</channel></rss>`;

test('values stay text, and prefixes, attributes and control characters go', () => {
  const xml =
    '\n<?xml version="1.0"?><n:a xmlns:n="urn:n"><b c="d">012057</b><e>It&#8217;s\0\v A &amp;lt; B</e></n:a>';
  expect(readXml(xml).a).toEqual({ b: '012057', e: 'It’s A &lt; B' });
});

test.each([
  ['half a document', '<a><b>text</b>', /cut off/],
  ['nothing', '', /cut off/],
  ['an entity bomb', '<!DOCTYPE a [<!ENTITY x "xx"><!ENTITY y "&x;&x;">]><a>&y;</a>', /entities/],
  ['deep nesting', '<a>'.repeat(50_000) + '</a>'.repeat(50_000), /nested/i],
  ['a huge document', `<a>${'x'.repeat(2 ** 23)}</a>`, /over 8388608/],
])('%s is refused', (_, xml, reason) => {
  expect(() => readXml(xml)).toThrow(reason);
});

test('a feed of one item is a list, and its HTML becomes text', () => {
  const [item, ...rest] = readRss(
    feed(`<item><title>Shelters</title><guid isPermaLink="false">7</guid><pubDate>Wed, 09 Oct 2024 16:00:00 -0400</pubDate>
      <description><![CDATA[<p>Open at <a href="x">6 &amp; 7</a></p><script>alert(1)</script>]]></description></item>`),
  );
  expect(rest).toEqual([]);
  expect(item).toMatchObject({ guid: '7', title: 'Shelters', publishedAt: '2024-10-09T20:00:00.000Z' });
  expect(htmlToPlainText(item.description)).toBe('Open at 6 & 7');
});

test('an odd item does not hide the others, and a page is not a feed', () => {
  const items = readRss(feed('<item/><item><title>B</title><pubDate>0</pubDate></item>'));
  expect(items.map(({ title, publishedAt }) => [title, publishedAt])).toEqual([
    ['', undefined],
    ['B', undefined],
  ]);
  expect(readRss(feed(''))).toEqual([]);
  expect(() => readRss('<html><body>Busy</body></html>')).toThrow(/rss/);
});
