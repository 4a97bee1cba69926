// Local authorities write their messages freely and code them loosely, so their words have to be read.
import type { AlertText } from '@storm/core/alerts/alert';
import { MINUTE } from '@storm/core/time';
import type { Message } from './message.ts';

type Worded = AlertText & { event: string };

/** SAME event codes of tests and of searches for people. */
const LEFT_OUT_CODES = new Set(['RWT', 'RMT', 'NPT', 'DMO', 'NMN', 'CAE', 'MEP', 'BLU']);
const ABOUT_A_PERSON =
  /child abduction|\b(amber|silver|purple|blue|ashanti) alert|\bmissing(,| and| or|\/)? ?(endangered|persons?|child|adult|juvenile|teen|senior|elderly|man|woman|boy|girl|\d+.year)|endangered missing/i;
const A_TEST = /required (weekly|monthly) test|^test message|practice\/demo/i;

/** Missing-person messages hold personal details and are not about the weather. */
export function isLeftOut({ event, headline, description }: Worded, codes: string[]): boolean {
  return (
    codes.some((code) => LEFT_OUT_CODES.has(code)) ||
    A_TEST.test(event) ||
    ABOUT_A_PERSON.test(`${event}\n${headline}\n${description.slice(0, 160)}`)
  );
}

/** Bounds the time that the patterns below can take. */
const LONGEST_SENTENCE = 1000;

const ORDERED =
  /mandatory evacuation|evacuation (order|notice)|order(ed|s)? (an? |the |to )?evacuat|evacuate (now|immediately)/i;
const NOT_ORDERED = /\b(no|not|voluntary|possible|possibly|may|might|could|if|should|prepare for)\b/i;
const STILL_ORDERED =
  /\b(evacuations?|orders?)\b.*\b(remains?|continues?|still) in (effect|place)|\b(remains?|still) under\b.*evacuat|must evacuate|evacuate (now|immediately)/i;

/** What else gets lifted or cancelled around an evacuation: "Tolls lifted for the evacuation". */
const SOMETHING_ELSE =
  /\b(tolls?|schools?|class(es)?|flights?|events?|meetings?|services?|pickups?|collections?|warnings?|watch(es)?|boil|(?<!and )curfew)\b/i;
const ORDER_IS_LIFTED = /\b(?:evacuations?|(?:the|this) order)\b([^;]*?)\b(?:lifted|rescinded|cancell?ed)\b/i;
const LIFTS_ORDER =
  /(?:^|;)([^;]*)\b(?:lift|rescind|cancell?)(?:s|ed):? (?:(?:the|its|all|an?|mandatory|voluntary|zone \w+) )*evacuation/i;
const ALL_CLEAR = /^\W*(?:the |an )?(?:all.clear|lifted|rescinded|cancell?ed)\b(.*)/i;
/** "In effect until lifted", "has not been lifted", "will be lifted". */
const NOT_YET = /\b(not|until|when|once|unless|remains?|still|except|be (lifted|rescinded|cancell?ed))\b/i;

/** Taking an order for its end would tell people to stay, so any doubt is settled the other way. */
export function evacuationIn(text: Worded, codedAsEvacuation: boolean): Message['evacuation'] {
  const sentences = [text.headline, ...text.description.replace(/\s+/g, ' ').split(/(?<=[.!?]) /)].map(
    (sentence) => sentence.slice(0, LONGEST_SENTENCE),
  );
  const isCoded = codedAsEvacuation || /evacuation/i.test(text.event);
  const lifts = (sentence: string): boolean =>
    (isCoded || /evacuat/i.test(sentence)) &&
    !NOT_YET.test(sentence) &&
    [ORDER_IS_LIFTED, LIFTS_ORDER, ALL_CLEAR].some((wording) => {
      const besideVerb = wording.exec(sentence)?.[1];
      return besideVerb !== undefined && !SOMETHING_ELSE.test(besideVerb);
    });
  const says = (wording: RegExp) => (sentence: string) => {
    const found = wording.exec(sentence);
    return !!found && !NOT_ORDERED.test(sentence.slice(0, found.index));
  };
  const standing = sentences.filter((sentence) => !lifts(sentence));
  if (standing.length === sentences.length) return isCoded || sentences.some(says(ORDERED)) ? 'order' : null;

  // An order is often lifted for some zones and kept for the others in one message.
  const goesOn = sentences.filter((sentence) => !SOMETHING_ELSE.test(sentence)).some(says(STILL_ORDERED));
  return goesOn || (!lifts(text.headline) && standing.some(says(ORDERED))) ? 'order' : 'lifted';
}

const RELAY_DELAY_MS = 30 * MINUTE;
const lettersOf = ({ description, headline }: AlertText): string =>
  (description || headline).toLowerCase().replace(/[^a-z\d]/g, '');

/** The weather service repeats local messages, under their own id or under a new one with a preface. */
export function isCopy(a: Message, b: Message): boolean {
  if (a.alert.id === b.alert.id) return true;
  if (Math.abs(Date.parse(a.alert.sent) - Date.parse(b.alert.sent)) > RELAY_DELAY_MS) return false;
  if (!a.counties.some((county) => b.counties.includes(county))) return false;
  const [shorter, longer] = [lettersOf(a.alert), lettersOf(b.alert)].sort((x, y) => x.length - y.length);
  return shorter !== '' && longer!.endsWith(shorter!);
}
