// What a local authority's words say about an evacuation. Taking an order for its end would tell people to stay,
// so any doubt is settled the other way.
import type { AlertText } from '@storm/core/alerts/alert';
import { withoutZoneNames, zonesNamedIn } from '@storm/core/evac/orders';
import { besideLift, isPlain } from './lift-wording.ts';

export function sentencesOf({ headline, description, instruction }: AlertText): string[] {
  return [headline, description, instruction ?? '']
    .flatMap((part) =>
      part
        .trim()
        .replace(/\s+/g, ' ')
        .split(/(?<=[.!?;])(?<!\b[SF]t\.) /i),
    )
    .filter(Boolean);
}

const ORDERED =
  /mandatory (evacuation|for zones)|evacuation .{0,80}\b(is|are) (now )?mandatory|(?<!voluntary )evacuation (order|notice)|order(ed|s)? (an? |the |to )?evacuat|evacuate (now|immediately)/i;
const NOT_ORDERED = /\b(no|not|possible|possibly|may|might|could|if|should|prepare for)\b/i;
const STILL_ORDERED =
  /(\bevacuations?|(^|\b(the|this|all) )orders?)\b.{0,200}\b(remains?|continues?|still) in (effect|place)|\b(remains?|still) under\b.{0,200}evacuat|must evacuate|zones .{0,40}must leave|leave (now|immediately)/i;
const HELD_BACK = /(\bnot|cannot|n['’]t) (yet )?(safe to )?(return|re-?enter)|\bstay (away|out)\b/i;
const MAY_RETURN = /\b(may|can) (now )?return/i;
const OF_AN_INCIDENT = /\b(leak|(wild)?fire(?! rescue)|spill|hazmat|chemical)\b/i;

const says =
  (wording: RegExp) =>
  (sentence: string): boolean => {
    const words = withoutZoneNames(sentence);
    const found = wording.exec(words);
    return !!found && !NOT_ORDERED.test(words.slice(0, found.index));
  };

const lifts = (sentence: string): boolean => besideLift(sentence) !== undefined;

export function evacuationIn(
  text: AlertText & { event: string },
  codedAsEvacuation: boolean,
): 'order' | 'lifted' | null {
  const isCoded = codedAsEvacuation || /evacuation/i.test(text.event);
  const stated = sentencesOf({ ...text, instruction: null });
  if (!stated.some((sentence) => (isCoded || /evacuat/i.test(sentence)) && lifts(sentence))) {
    return isCoded || stated.some(says(ORDERED)) ? 'order' : null;
  }

  // An order is often lifted for some places and kept, or made stricter, for others in one message.
  const rest = sentencesOf(text).map((sentence) => besideLift(sentence) ?? sentence);
  const goesOn =
    rest.some((words) => /mandatory/i.test(words) || says(ORDERED)(words) || says(STILL_ORDERED)(words)) ||
    (rest.some((words) => HELD_BACK.test(words)) && !liftIn(text).zones.length);
  return goesOn ? 'order' : 'lifted';
}

export interface Lift {
  /** Those that it frees in so many words. */
  zones: string[];
  /** Without zones: "all orders", "the order", or one that is narrowed to a place or a cause. */
  extent: 'all' | 'the-order' | 'part';
  isOnlyVoluntary: boolean;
}

/** How far a message goes that `evacuationIn` reads as lifted. */
export function liftIn(text: AlertText): Lift {
  const sentences = sentencesOf(text);
  const whole = sentences.join('\n');
  const isMandatory = (words: string): boolean => /mandatory/i.test(words);
  const isVoluntary = (words: string): boolean => /voluntary/i.test(words) && !isMandatory(words);
  const freeing = sentences.filter(
    (sentence) =>
      (lifts(sentence) || MAY_RETURN.test(sentence)) && !(isMandatory(whole) && isVoluntary(sentence)),
  );
  const isNarrowed = !freeing.every(isPlain) || zonesNamedIn(whole).length > 0 || OF_AN_INCIDENT.test(whole);
  const isOfAll = freeing.some((sentence) => /\ball (mandatory )?(evacuation|order)/i.test(sentence));
  const limiting = sentences.filter(
    (sentence) => HELD_BACK.test(sentence) || (lifts(sentence) && !isPlain(sentence)),
  );
  const limited = zonesNamedIn(limiting.join('\n'));
  return {
    zones: zonesNamedIn(freeing.filter(isPlain).join('\n')).filter((zone) => !limited.includes(zone)),
    extent: isNarrowed ? 'part' : isOfAll ? 'all' : 'the-order',
    isOnlyVoluntary: isVoluntary(whole),
  };
}

const [VOLUNTARY, UNSTATED, MANDATORY] = [0, 1, 2];

/** One sentence of an order. Where it has both kinds, which zone is under which is not known. */
export interface Demand {
  sentence: string;
  zones: string[];
  /** Higher is firmer. */
  firmness: number[];
}

/** The sentences of an order that name a zone or say how firm it is. */
export function demandsIn(text: AlertText): Demand[] {
  return sentencesOf(text).flatMap((sentence) => {
    if (lifts(sentence) && isPlain(sentence) && !/mandatory/i.test(besideLift(sentence)!)) return [];
    const zones = zonesNamedIn(sentence);
    const stated = [
      ...(/voluntary|recommended|encouraged/i.test(sentence) ? [VOLUNTARY] : []),
      ...(/mandatory/i.test(sentence) ? [MANDATORY] : []),
    ];
    return zones.length || stated.length
      ? { sentence, zones, firmness: stated.length ? stated : [UNSTATED] }
      : [];
  });
}

export function isVoluntaryOrder(text: AlertText): boolean {
  const whole = sentencesOf(text).join('\n');
  return /voluntary/i.test(whole) && !/mandatory|\bmust\b|\bordered\b/i.test(whole);
}
