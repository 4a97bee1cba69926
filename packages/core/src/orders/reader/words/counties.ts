// A county's name in a text. A message can speak of a neighbour's order, whose Zone B is not ours.
import { entryAt } from './lexicon.ts';
import { phraseAt, phrasesOf } from './phrases.ts';
import type { Token } from './tokens.ts';

const FLORIDA = phrasesOf({
  county: `alachua|baker|bay|bradford|brevard|broward|calhoun|charlotte|citrus|clay|collier|columbia|desoto|dixie,
    duval|escambia|flagler|franklin|gadsden|gilchrist|glades|gulf|hamilton|hardee|hendry|hernando|highlands,
    hillsborough|holmes|jackson|jefferson|lafayette|lake|lee|leon|levy|liberty|madison|manatee|marion|martin,
    monroe|nassau|okaloosa|okeechobee|orange|osceola|pasco|pinellas|polk|putnam|sarasota|seminole|sumter,
    suwannee|taylor|union|volusia|wakulla|walton|washington, indian river, miami dade, palm beach, santa rosa,
    st johns|lucie`,
});

/** `own` is the words of our county's name. With none, any county is taken for ours. */
export function countyAt(
  tokens: readonly Token[],
  start: number,
  own: readonly string[],
): { kind: 'ownCounty' | 'otherCounty'; end: number } | undefined {
  const isOwn = own.length > 0 && own.every((word, at) => tokens[start + at]?.word === word);
  const end = isOwn ? start + own.length : phraseAt(FLORIDA, tokens, start)?.end;
  if (end === undefined) return undefined;
  const kind = isOwn || !own.length ? 'ownCounty' : 'otherCounty';
  if (entryAt(tokens, end).kind === 'county' || tokens[end]?.word === 'counties')
    return { kind, end: end + 1 };
  // "Levy and Citrus counties".
  if (tokens[end]?.word === 'and' && tokens.slice(end, end + 4).some(({ word }) => word === 'counties'))
    return { kind, end };
  // Alone, "Lake" and "Palm Beach" are as likely a place within the county.
  const isOnlyName = own.every((_, at) => entryAt(tokens, start + at).kind === 'word');
  return isOwn && isOnlyName ? { kind: 'ownCounty', end } : undefined;
}
