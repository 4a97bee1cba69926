import type { FeedItem } from '@storm/core/feeds/item';
import { MINUTE, toInstant } from '@storm/core/time';
import { z } from 'zod';
import { headlineOf, readableBulletin } from '@storm/core/feeds/body';
import { NWS_API } from '../../formats/nws/api.ts';
import { convertEach, type Poll, type Source } from '../../runtime/polling/source.ts';
import { UpstreamError } from '../../runtime/upstream/upstream.ts';

/** The offices that forecast for Florida. */
export const OFFICES = {
  MOB: 'Mobile/Pensacola',
  TAE: 'Tallahassee',
  JAX: 'Jacksonville',
  MLB: 'Melbourne',
  TBW: 'Tampa Bay',
  MFL: 'Miami',
  KEY: 'Key West',
};
export type Office = keyof typeof OFFICES;

export const PRODUCTS = {
  AFD: 'Area Forecast Discussion',
  HWO: 'Hazardous Weather Outlook',
  HLS: 'Hurricane Local Statement',
};
const NEWEST_OF_EACH = 3;

const Listing = z.object({ '@graph': z.array(z.unknown()) });
const Listed = z.object({ id: z.string().regex(/^[\w-]+$/), issuanceTime: z.iso.datetime({ offset: true }) });
const Product = z.object({ productText: z.string() });

async function readProducts(
  office: Office,
  code: string,
  title: string,
  poll: Poll<FeedItem[]>,
): Promise<FeedItem[]> {
  const { upstream, previous, reject } = poll;
  const listing = Listing.parse(await upstream.json(`${NWS_API}/products/types/${code}/locations/${office}`));
  const newest = convertEach(listing['@graph'], (entry) => Listed.parse(entry), reject)
    .sort((a, b) => Date.parse(b.issuanceTime) - Date.parse(a.issuanceTime))
    .slice(0, NEWEST_OF_EACH);

  async function read({ id, issuanceTime }: z.infer<typeof Listed>): Promise<FeedItem[]> {
    const known = previous?.find((item) => item.id === id);
    if (known) return [known];
    try {
      const { productText } = Product.parse(await upstream.json(`${NWS_API}/products/${id}`));
      const [author, url] = [`NWS ${OFFICES[office]}`, `https://www.weather.gov/${office.toLowerCase()}/`];
      const [headline, body] = [headlineOf(productText), readableBulletin(productText)];
      return [
        {
          id,
          source: 'nws_office',
          title,
          headline,
          body,
          publishedAt: toInstant(issuanceTime),
          author,
          url,
        },
      ];
    } catch (error) {
      // One bad product is left out, but a service that fails must show as stale.
      if (error instanceof UpstreamError && error.status !== 404) throw error;
      reject(`product ${id} could not be read`);
      return [];
    }
  }
  return (await Promise.all(newest.map(read))).flat();
}

export function officeProducts(office: Office): Source<FeedItem[]> {
  return {
    id: `nws-office-${office.toLowerCase()}`,
    name: `NWS ${OFFICES[office]} discussions`,
    pollEveryMs: 5 * MINUTE,
    async poll(poll) {
      const items: FeedItem[] = [];
      // In turn, so that seven offices starting together stay under the service's rate limit.
      for (const [code, title] of Object.entries(PRODUCTS))
        items.push(...(await readProducts(office, code, title, poll)));
      return items;
    },
  };
}
