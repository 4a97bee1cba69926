import { compareAdvisories } from '@storm/core/storms/advisory';
import { convertEach, reasonOf, type Poll } from '../../runtime/polling/source.ts';
import { readPage, type Bulletin } from './bulletin.ts';
import { readTrack } from './forecast-advisory.ts';
import type { ListedStorm } from './storm-list.ts';

const LINKS = {
  advisory: 'publicAdvisory',
  forecast: 'forecastAdvisory',
  discussion: 'forecastDiscussion',
  probabilities: 'windSpeedProbabilities',
  // An update is linked only from the feed.
  update: null,
} as const;
type Kind = keyof typeof LINKS;

export type StormTexts = Partial<Record<Kind | 'previousForecast', Bulletin>>;
type Needs = Pick<Poll<unknown>, 'upstream' | 'reject'>;

const MOST_PAGE_BYTES = 2 ** 20;

function compareBulletins(a: Bulletin, b: Bulletin): number {
  return a.advisory && b.advisory
    ? compareAdvisories(a.advisory, b.advisory)
    : a.issuedAt.localeCompare(b.issuedAt);
}

async function newestText(
  kind: Kind,
  storm: ListedStorm,
  held: Bulletin | undefined,
  feed: Bulletin[],
  { upstream, reject }: Needs,
): Promise<Bulletin | undefined> {
  const link = LINKS[kind] && storm[LINKS[kind]];
  const complain = (reason: string): void => reject(`${storm.id} ${kind}: ${reason}`);
  // Addresses and bin numbers are reused, so only the id in a text says which storm it is about.
  const isWanted = (bulletin: Bulletin): boolean => bulletin.kind === kind && bulletin.stormId === storm.id;
  const isCurrent = ({ advisory }: Bulletin): boolean =>
    !link?.advNum || compareAdvisories(advisory ?? '0', link.advNum) >= 0;
  function checked(bulletin: Bulletin): Bulletin {
    if (!isWanted(bulletin)) throw new Error('the page is about another storm');
    if (kind === 'forecast') readTrack(bulletin);
    return bulletin;
  }

  const copies = convertEach(feed.filter(isWanted), checked, complain);
  if (link?.url && !copies.some(isCurrent)) {
    try {
      copies.push(checked(readPage(await upstream.text(link.url, { maxBytes: MOST_PAGE_BYTES }))));
    } catch (error) {
      complain(reasonOf(error));
    }
  }
  // The copy that we hold comes first, so that a correction under the same number replaces it.
  if (held && !copies.some(isCurrent)) copies.unshift(held);
  return copies.sort(compareBulletins).at(-1);
}

/** Whether the list names a later forecast than the one in hand. An intermediate such as 17A shares that of 17. */
export function lacksForecast(
  { publicAdvisory, forecastAdvisory }: ListedStorm,
  { forecast }: StormTexts,
): boolean {
  const held = parseInt(forecast?.advisory ?? '0');
  return [publicAdvisory, forecastAdvisory].some((product) => parseInt(product?.advNum ?? '0') > held);
}

/** The newest copy of each of a storm's texts, from the feed, from its own page, or from an earlier poll. */
export async function gatherTexts(
  storm: ListedStorm,
  held: StormTexts,
  feed: Bulletin[],
  needs: Needs,
): Promise<StormTexts> {
  const kinds = Object.keys(LINKS) as Kind[];
  const found = await Promise.all(kinds.map((kind) => newestText(kind, storm, held[kind], feed, needs)));
  const texts: StormTexts = Object.fromEntries(kinds.map((kind, index) => [kind, found[index]]));
  const previousForecast = [held.forecast, held.previousForecast].find(
    (earlier) => earlier && texts.forecast && compareBulletins(earlier, texts.forecast) < 0,
  );
  return { ...texts, previousForecast };
}
