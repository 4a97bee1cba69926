import { toInstant } from '@storm/core/time';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { RssItem } from '../../formats/rss.ts';
import { checkXml, repeated } from '../../formats/xml.ts';

// Atom keeps links and text types in attributes, and may nest XHTML, which has to stay in its order.
const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  htmlEntities: true,
  stopNodes: ['feed.entry.content[type=xhtml]', 'feed.entry.summary[type=xhtml]'],
});

const Text = z
  .object({ '#text': z.string(), type: z.string().default('text') })
  .optional()
  .catch(undefined);
const Link = z.object({ href: z.string().optional(), rel: z.string().default('alternate') });
const Entry = z.object({
  id: Text,
  title: Text,
  content: Text,
  summary: Text,
  published: Text,
  updated: Text,
  link: repeated(Link),
});
const Feed = z.object({ feed: z.object({ entry: repeated(Entry.catch({ link: [] })) }) });

function asHtml(text: z.infer<typeof Text>): string {
  if (!text || text.type !== 'text') return text?.['#text'] ?? '';
  return text['#text'].replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export const isAtom = (xml: string): boolean => /<(?:\w+:)?(feed|rss)[\s>]/.exec(xml)?.[1] === 'feed';

/** The entries of an Atom feed, in the shape of RSS items. */
export function readAtom(xml: string): RssItem[] {
  return Feed.parse(parser.parse(checkXml(xml))).feed.entry.map((entry) => {
    const time = Date.parse((entry.updated ?? entry.published)?.['#text'] ?? '');
    return {
      guid: entry.id?.['#text'],
      title: entry.title?.['#text'] ?? '',
      description: asHtml(entry.content) || asHtml(entry.summary),
      link: entry.link.find(({ rel }) => rel === 'alternate')?.href,
      publishedAt: Number.isNaN(time) ? undefined : toInstant(time),
    };
  });
}
