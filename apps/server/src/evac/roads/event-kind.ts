// The feeds type their events loosely, so whether the road itself is shut has to be read from the words.
import type { RoadEvent } from '@storm/core/evac/features';

const PART = String.raw`\b(?:lanes?|ramps?|shoulders?|sidewalk|rest area|plaza|weigh station|welcome center)\b`;
const IS = '(?: (?:is|are|remains?|now|currently|temporarily))*';

/** A part that only says where: "from the toll plaza", "detour at the Exit 5 ramp". */
const LANDMARK = new RegExp(
  String.raw`\b(at|from|to|near|before|after|past|beyond|between|via|use) (?:[\w-]+ ){0,4}(?:\w+-)?${PART}(?!${IS} (?:closed|blocked|closure))`,
  'gi',
);
const ROAD_IS_SHUT = new RegExp(
  String.raw`(?<!${PART} o[fn] (?:the )?)\b(?:(?:all|both) (?:(?:\d|\w+bound|[NSEW]B|travel|and) ){0,3}lanes(?: \w+bound| (?:of|on|in)(?: [\w-]+){1,4})?|road|roadway|highway|bridge|causeway)${IS} (?:closed|closure|blocked|washed out|impassable)`,
  'i',
);
const PART_IS_SHUT = new RegExp(
  String.raw`${PART}[^.;,]{0,60}?\b(?:closed|closure|blocked)|closure of [^.;,]{0,30}?${PART}`,
  'gi',
);
/** For a road that goes by its own name. */
const SOMETHING_IS_SHUT = /\bclosed (?:from|between|at|for|due to|in both directions|to (?:all )?traffic)\b/i;
const OTHER_KINDS = [
  ['crash', /crash|accident/i],
  ['congestion', /congest/i],
  ['construction', /construct|road ?work/i],
] as const;

function isClosure(type: string, description: string): boolean {
  const words = description.replace(LANDMARK, '$1');
  const rest = words.replace(PART_IS_SHUT, '');
  const shutAt = words.search(ROAD_IS_SHUT);
  // "Ramp to Exit 72. All lanes closed" is about the ramp's lanes.
  if (shutAt >= 0) return !/\bramps?\b/i.test(words.slice(0, shutAt).replace(PART_IS_SHUT, ''));
  if (ROAD_IS_SHUT.test(type) || SOMETHING_IS_SHUT.test(rest)) return true;
  return /clos/i.test(type) && !new RegExp(PART, 'i').test(`${type} ${words}`);
}

export function kindOf(type: string, description: string): RoadEvent['kind'] {
  if (isClosure(type, description)) return 'closure';
  return OTHER_KINDS.find(([, pattern]) => pattern.test(type))?.[0] ?? 'other';
}
