import { toInstant, type Instant } from '@storm/core/time';
import { compile } from 'html-to-text';
import { z } from 'zod';
import { readXml, repeated } from './xml.ts';

export interface RssItem {
  guid: string | undefined;
  title: string;
  /** As the feed has it, which is usually HTML. `htmlToPlainText` makes it fit to show. */
  description: string;
  link: string | undefined;
  /** Undefined when the feed gives no time that can be read. */
  publishedAt: Instant | undefined;
}

const text = z.string().optional().catch(undefined);
const Item = z.object({ guid: text, title: text, description: text, link: text, pubDate: text }).catch({});
const Feed = z.object({ rss: z.object({ channel: z.object({ item: repeated(Item) }) }) });

function timeOf(pubDate = ''): Instant | undefined {
  // `Date.parse` finds a date even in "0".
  const time = /\d{4}/.test(pubDate) ? Date.parse(pubDate) : NaN;
  return Number.isNaN(time) ? undefined : toInstant(time);
}

/** The items of an RSS 2.0 feed. Throws on anything else, such as an error page or half a feed. */
export function readRss(xml: string): RssItem[] {
  return Feed.parse(readXml(xml)).rss.channel.item.map((item) => ({
    guid: item.guid || undefined,
    title: item.title ?? '',
    description: item.description ?? '',
    link: item.link || undefined,
    publishedAt: timeOf(item.pubDate),
  }));
}

export const htmlToPlainText = compile({
  wordwrap: false,
  limits: { maxDepth: 64 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});
