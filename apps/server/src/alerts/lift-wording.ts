// The sentences that end an evacuation. Only listed words count, so that an unforeseen sentence lifts nothing.
import { withoutZoneNames } from '@storm/core/evac/orders';

const COUNTY = String.raw`(?:(?:st\.|palm|santa|indian) )?[\w-]+ county`;
/** What an order can be for, or named after, without being only a part of it. */
const WHOLE = String.raw`(?:(?:all |the )?(?:evacuation )?(?:zones|areas|residents)(?: and (?:all )?mobile homes)?|${COUNTY}|the county|(?:hurricane|tropical storm) \w+)`;
const PLACE = String.raw`(?:[\w.-]+ ){0,3}(?:areas?|islands?|keys?|beach(?:es)?|homes|park|street|road|avenue|subdivision|leak|fire|spill)|(?:the )?[\w-]+`;
const WHERE = String.raw`(?: (?:for|of|in|on|near|along) (?:${WHOLE}|${PLACE})| and zones){0,4}`;
const EVACUATION = String.raw`(?:(?:the|this|its|all|an?|mandatory|voluntary|and|${WHOLE}) ){0,5}(?:evacuations?(?: orders?| notices?)?|(?<=\b(?:the|this|all|mandatory|voluntary) )orders?)(?: and curfew)?`;
const AUTHORITY = String.raw`(?:(?:the )?(?:${COUNTY}|county|city|officials|sheriff|emergency management|we) ){1,2}`;
const HAS_BEEN = String.raw`(?: (?:is|are|was|were|has|have|been|now|hereby|officially)){0,4}`;
const LIFTED = '(?:lifted|rescinded|cancell?ed)';
const START = String.raw`(?<=^|[:,–-] |\b(?:announce[sd]|says) (?:that )?)`;
/** In "the county cancelled evacuation buses", the clause does not end where the order's name does. */
const END = String.raw`(?=$|[,.!;]| (?:for|of|in|on|and|so|as|effective|today|now)\b)`;

const LIFTING_CLAUSE = new RegExp(
  `${START}(?:${EVACUATION}${WHERE}${HAS_BEEN} ${LIFTED}|` +
    `(?:${AUTHORITY})?(?:has |have )?(?:${LIFTED}:?|lifts|rescinds|cancels) ${EVACUATION})${END}`,
  'gi',
);
const BARE_LIFT = new RegExp(String.raw`^(?:the |an )?(?:all.clear|${LIFTED})\b`, 'i');
/** Denied, doubted, still to come, or making way for another order. */
const NOT_SO =
  /\?|n['’]t\b|\b(no|not|never|until|when|once|unless|if|remains?|still|except|will|tomorrow|tonight|rumou?rs?|false|replaced|upgraded|expanded)\b/i;

const WHOLES = new RegExp(String.raw`\b${WHOLE}|\b(?:as of|effective) (?:noon|[\d:]+ ?[ap]\.?m)\b`, 'gi');
const PLAIN_WORDS = new Set(
  `the this its all a an and for of in so to mandatory voluntary evacuation evacuations order orders notice notices
  curfew is are was were has have been now hereby officially lifted rescinded cancelled canceled lifts rescinds cancels
  clear county city officials sheriff emergency management we update drill effective immediately today only you may can
  return home their homes`.split(/\s+/),
);

/** It has no word that could narrow it to a street, a cause or a part of a zone. */
export function isPlain(sentence: string): boolean {
  const words = withoutZoneNames(sentence).replace(WHOLES, ' ').toLowerCase().match(/\w+/g) ?? [];
  return words.every((word) => PLAIN_WORDS.has(word));
}

/** What else a sentence says, if it lifts an evacuation. Undefined if it does not. */
export function besideLift(sentence: string): string | undefined {
  if (NOT_SO.test(sentence)) return undefined;
  const words = withoutZoneNames(sentence);
  const rest = words.replace(LIFTING_CLAUSE, '');
  if (rest !== words) return rest;
  return BARE_LIFT.test(words) && isPlain(sentence) ? words : undefined;
}
