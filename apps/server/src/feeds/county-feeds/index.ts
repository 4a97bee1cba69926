import { WebAddress, type FeedItem } from '@storm/core/feeds/item';
import { MINUTE, toInstant } from '@storm/core/time';
import { countyNamed } from '@storm/florida/counties';
import { z } from 'zod';
import { htmlToPlainText, readRss, type RssItem } from '../../formats/rss.ts';
import { digestOf } from '../../runtime/digest.ts';
import { convertEach, type Source } from '../../runtime/polling/source.ts';
import { isAtom, readAtom } from './atom.ts';

export interface CountyFeed {
  county: string;
  url: string;
}

const MOST_BYTES = 2 ** 20;
const MOST_ITEMS = 20;
const MOST_CHARACTERS = 20_000;

/** `Lee=https://… Palm Beach=https://…`, parted by spaces, commas, semicolons or lines. */
export const CountyFeedList = z.string().transform((text, context): CountyFeed[] => {
  const pair = /([^=]+?)\s*=\s*(https?:\/\/\S+?)(?:[,;](?=[\sA-Za-z.-]+=\s*https?:)|[,;]?(?:\s+|$))/g;
  const refuse = (message: string): never => (context.addIssue({ code: 'custom', message }), z.NEVER);
  if (text.replace(pair, '').trim()) return refuse('expected pairs like Lee=https://example.gov/alerts.xml');
  return [...text.matchAll(pair)].map(([, name, url]) => ({
    county: countyNamed(name!)?.name ?? refuse(`"${name!.trim()}" is not a Florida county`),
    url: WebAddress.safeParse(url).data ?? refuse(`the address of ${name!.trim()} cannot be read`),
  }));
});

export function countyFeed({ county, url }: CountyFeed): Source<FeedItem[]> {
  return {
    id: `county-feed-${county.toLowerCase().replace(/\W+/g, '-')}-${digestOf(url).slice(0, 4)}`,
    name: `${county} County news`,
    pollEveryMs: 5 * MINUTE,
    async poll({ upstream, previous, now, reject }) {
      function convert({ guid, title, description, link, publishedAt }: RssItem): FeedItem {
        if (!title) throw new Error('an item has no title');
        const id = `county-${digestOf(`${url} ${guid ?? link ?? ''} ${title}`)}`;
        const body = htmlToPlainText(description.slice(0, MOST_CHARACTERS)).trim();
        const known = previous?.find((item) => item.id === id);
        // Counties rewrite a post as things change, and keep its date.
        const correctedAt = known && (known.body === body ? known.correctedAt : toInstant(now));
        return {
          id,
          source: 'emergency_mgmt',
          title: title.slice(0, 300),
          body,
          ...(correctedAt && { correctedAt }),
          // An item with no date keeps the time at which we first saw it.
          publishedAt: publishedAt ?? known?.publishedAt ?? toInstant(now),
          author: `${county} County`,
          url: WebAddress.safeParse(link).data ?? null,
        };
      }
      const xml = await upstream.text(url, { maxBytes: MOST_BYTES });
      const items = (isAtom(xml) ? readAtom(xml) : readRss(xml)).sort((a, b) =>
        (b.publishedAt ?? '~') > (a.publishedAt ?? '~') ? 1 : -1,
      );
      return convertEach(items.slice(0, MOST_ITEMS), convert, reject);
    },
  };
}
