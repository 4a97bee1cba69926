// What a county's message is about, when it is a notice. Only the title rests on this: the words are always shown.
import type { NoticeTopic } from '@storm/core/alerts/alert';
import { plainWords } from '@storm/florida/spelling';

export const BOIL_WATER =
  /\bboil(ing)?\b.{0,20}\bwater|\bwater\b.{0,30}\bboil|\bboil (notice|order|advisory)/i;
export const SUPPLIES =
  /\b(water|ice|tarps|food|meals|supplies)\b.{0,60}\b(hand(ed|ing) out|given out|distribut|available at)|\b(distributing|handing out)\b.{0,30}\b(water|ice|tarps|food|meals|supplies)\b|\bpoints? of distribution|\bdistribution (site|point|center)/i;

const STATES: Record<NoticeTopic, RegExp> = {
  're-entry': /\bre-?(entry|enter)\b|\b(not|no one|nobody)\b.{0,25}\b(return|go (back|home)|come back)\b/i,
  curfew: /\bcurfews?\b/i,
  'boil-water': BOIL_WATER,
  bridge:
    /\b(bridges?|causeways?|skyway)\b.*\b(closed|closures?|impassable|washed out|collapsed|re-?opened)\b|\bclos(ed|ure of)\b.{0,40}\b(bridges?|causeways?)\b/i,
  supplies: SUPPLIES,
};

const IS_OVER = /\b(lifted|rescinded|cancell?ed|ended|expired|re-?opened|no longer)\b/i;
const NOT_YET_OVER = /\b(not|until|when|once|will|remains?|still|except|but)\b/i;
/** Any other word in a lifting may name a town, a side of a road or a later day. */
const OF_NO_AREA = new Set(
  `the a all is are was has have been now today effective immediately in effect for of whole entire county countywide
  wide nightly overnight precautionary mandatory curfew curfews boil water re entry reentry notice notices advisory
  advisories order orders restrictions lifted rescinded canceled cancelled ended expired no longer`.split(
    /\s+/,
  ),
);
const DENIED = /\b(no|not an?|not under an?) (\w+ )?(curfew|boil|bridge)|\b(do not|no) need to boil/i;
/** "Will begin" is a curfew to plan for. "Will close" is a bridge that is still open. */
const LIES_AHEAD = /\b(will|may|could|expected to|once you)\b/i;
const KEEPS_OUT = /\b(not|no|nobody|closed|prohibited|denied|suspended)\b/i;
const HAS_EXCEPTIONS = /\b(except|unless|only|without|but)\b/i;
const MAY_NOT = /\b(may not|no one may|nobody may)\b/i;

export interface TopicReading {
  /** Most pressing first. */
  inForce: NoticeTopic[];
  /** With no area named, so for all who were told. */
  ended: NoticeTopic[];
  /** Every word on re-entry is a plain no. */
  keepsOut: boolean;
}

/** Splits at full stops but for those of "8 p.m. Wednesday" and "U.S. 41". */
const sentencesOf = (text: string): string[] => text.split(/(?<!\b[A-Za-z]\.[A-Za-z]|\bSt)[.!?]\s+|\n+/);

/** `counties` are those that it was sent to, by name. */
export function readTopics(text: string, counties: readonly string[] = []): TopicReading {
  const sentences = sentencesOf(text).filter((sentence) => !DENIED.test(sentence));
  const about = (topic: NoticeTopic): string[] =>
    sentences.filter((each) => STATES[topic].test(each) && !(topic === 'bridge' && LIES_AHEAD.test(each)));
  const isOver = (sentence: string): boolean => IS_OVER.test(sentence) && !NOT_YET_OVER.test(sentence);
  const isOverForAll = (sentence: string): boolean =>
    isOver(sentence) &&
    // Without "County", Sarasota is a city.
    plainWords(counties.reduce((rest, name) => rest.replaceAll(`${name} County`, ''), sentence)).every(
      (word) => OF_NO_AREA.has(word),
    );
  const isPlainNo = (sentence: string): boolean =>
    KEEPS_OUT.test(sentence) &&
    !HAS_EXCEPTIONS.test(sentence) &&
    (MAY_NOT.test(sentence) || !LIES_AHEAD.test(sentence));

  const topics = (Object.keys(STATES) as NoticeTopic[]).filter((topic) => about(topic).length);
  // A headline such as "Curfew" says nothing against "The curfew is lifted".
  const stands = (topic: NoticeTopic): boolean =>
    !about(topic).some(isOver) || about(topic).some((each) => !isOver(each) && each.split(' ').length > 4);
  const onReentry = about('re-entry').filter((each) => KEEPS_OUT.test(each) || each.split(' ').length > 2);
  return {
    inForce: topics.filter(stands),
    // One bridge says nothing of another.
    ended: topics.filter((topic) => topic !== 'bridge' && about(topic).every(isOverForAll)),
    keepsOut: onReentry.length > 0 && onReentry.every(isPlainNo),
  };
}
