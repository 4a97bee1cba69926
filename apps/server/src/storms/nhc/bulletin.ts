import { normalizeAdvisory } from '@storm/core/storms/advisory';
import { HOUR, toInstant, type Instant } from '@storm/core/time';
import { compile } from 'html-to-text';
import { htmlToPlainText, readRss } from '../../formats/rss.ts';
import { convertEach, type Reject } from '../../runtime/polling/source.ts';

const KINDS = {
  TCP: 'advisory',
  TCM: 'forecast',
  TCD: 'discussion',
  PWS: 'probabilities',
  TCU: 'update',
  TWO: 'outlook',
} as const;
type BulletinKind = (typeof KINDS)[keyof typeof KINDS];

/** One text product of the hurricane center. */
export interface Bulletin {
  kind: BulletinKind;
  /** Null for the outlook. */
  stormId: string | null;
  /** Null for updates and the outlook. A correction keeps its number. */
  advisory: string | null;
  title: string;
  /** The nominal time. Products come out up to half an hour before it. */
  issuedAt: Instant;
  /** From the title on, without the routing lines. */
  text: string;
}

export interface FeedBulletin extends Bulletin {
  publishedAt: Instant;
  url: string | null;
}

export const FEED_URL = 'https://www.nhc.noaa.gov/index-at.xml';

/** The longest recorded product has about 12,000. */
const MOST_CHARACTERS = 100_000;

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

// prettier-ignore
const HOURS_BEHIND_UTC: Record<string, number> = {
  UTC: 0, GMT: 0, CVT: 1, ADT: 3, AST: 4, EDT: 4, EST: 5, CDT: 5, CST: 6, MDT: 6, MST: 7, PDT: 7, PST: 8, HST: 10,
};

const DATE_LINE = /^(\d{1,2})(\d\d) +(?:([AP]M) +)?([A-Z]{3}) +[A-Z]{3} +([A-Z]{3}) +(\d{1,2}) +(\d{4})\b/im;
/** Titles vary, so a product is known by this line, as in "TCPAT4" or "ZCZC MIATCPAT4 ALL". */
const PRODUCT_LINE = /^(?:ZCZC [A-Z]{3})?(TCP|TCM|TCD|PWS|TCU|TWO)(?:AT|EP|CP)\d?(?: ALL)?$/m;
const ROUTING_LINES = /^(?:TTAA00 .*|BULLETIN|NNNN)$/gm;

/** Undefined for a zone that the center does not use. */
export const hoursBehindUtc = (zone: string): number | undefined => HOURS_BEHIND_UTC[zone.toUpperCase()];

/** Reads the first line like "400 AM CDT Wed Oct 09 2024" or "0900 UTC WED OCT 09 2024". */
export function readIssueTime(text: string): Instant {
  const [, hour, minute, half, zone = '', month = '', day, year] = text.toUpperCase().match(DATE_LINE) ?? [];
  const behind = HOURS_BEHIND_UTC[zone];
  if (behind === undefined || !MONTHS.includes(month))
    throw new Error('a text has no date line that we can read');
  const hours = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour);
  return toInstant(
    Date.UTC(Number(year), MONTHS.indexOf(month), Number(day), hours, Number(minute)) + behind * HOUR,
  );
}

/** Undefined for a text that is none of the products we use. */
export function readBulletin(raw: string): Bulletin | undefined {
  if (raw.length > MOST_CHARACTERS) throw new Error(`a text is over ${MOST_CHARACTERS} characters`);
  const tidy = raw
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
  const product = PRODUCT_LINE.exec(tidy);
  if (!product) return undefined;
  const text = tidy
    .slice(product.index + product[0].length)
    .replace(ROUTING_LINES, '')
    .trim();
  const issuedAt = readIssueTime(text);
  const heading = text.slice(0, text.search(DATE_LINE));
  // A long title wraps, even between "NUMBER" and the number.
  const title = heading.split(/^NWS /m)[0]!.replace(/\s+/g, ' ').trim();
  return {
    kind: KINDS[product[1] as keyof typeof KINDS],
    stormId: heading.match(/\b(?:AL|EP|CP)\d{6}\b/)?.[0].toLowerCase() ?? null,
    advisory: normalizeAdvisory(title.match(/NUMBER (\d+[A-Z]?)\b/i)?.[1] ?? '') ?? null,
    title,
    issuedAt,
    text,
  };
}

/** The products in the Atlantic feed. Its summaries, graphics and links to local statements are left out. */
export function readFeed(xml: string, reject: Reject): FeedBulletin[] {
  return convertEach(
    readRss(xml),
    ({ description, publishedAt, link }) => {
      const bulletin = readBulletin(htmlToPlainText(description));
      return bulletin && { ...bulletin, publishedAt: publishedAt ?? bulletin.issuedAt, url: link ?? null };
    },
    reject,
  );
}

const textOfPage = compile({
  wordwrap: false,
  baseElements: { selectors: ['pre'] },
  limits: { maxDepth: 64 },
});

export function readPage(html: string): Bulletin {
  const bulletin = readBulletin(textOfPage(html));
  if (!bulletin) throw new Error('a page holds no product');
  return bulletin;
}
