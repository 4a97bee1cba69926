// Words with two senses, told apart by their neighbours.
import {
  has,
  is,
  isBoundary,
  isCue,
  JOINTS,
  MODALS,
  NAMED,
  SLIGHT,
  STRENGTHS,
  without,
  type Kind,
  type Kinds,
  type Term,
  type Terms,
} from './kinds.ts';

interface Around {
  term: Term;
  /** The nearest terms of any weight. None at the start of the text, and a few of those that follow. */
  before: Term | undefined;
  ahead: Term[];
  /** A few of those that come before, as far back as the last verb or joint. */
  behind: Term[];
}

const LOOK_AHEAD = 16;
const LOOK_BEHIND = 8;

const startsClause = (before: Term | undefined): boolean => !before || is(before, 'stop', ...JOINTS);
const isCommand = (before: Term | undefined): boolean =>
  startsClause(before) || is(before, 'must', 'should', 'to', 'not');
const objectOf = (ahead: Term[]): Term | undefined => without(ahead, 'article', 'all')[0];

/** "Evac Zone A now" is a command, "evacuation Zone A" only a name, and "evacuation buses" another subject. */
function senseOfEvacuation({ term, before, ahead }: Around): Kind {
  const [after] = ahead;
  if (is(after, 'topic') && after!.word !== 'warning' && term.word !== 'leaving') return 'filler';
  if (term.word === 'leaving')
    return has(ahead.slice(0, 6), ...STRENGTHS) || is(after, 'be') || is(before, 'should')
      ? 'evacuation'
      : 'verb';
  if (
    term.word === 'evacuating' &&
    /^(its|their)$/.test(after?.word ?? '') &&
    !is(ahead[1], 'people', 'zone')
  )
    return 'verb';
  if (term.word === 'evac' && is(before, 'must', 'should', 'to', 'not')) return 'leave';
  if (term.word === 'evacuating' || is(before, ...STRENGTHS, 'order', 'ordered', 'lift', 'zone', 'not'))
    return 'evacuation';
  if (is(after, 'zoneWord', 'levelWord', 'area')) return 'filler';
  if (!is(after, 'zone')) return 'evacuation';
  const isSubject = is(without(ahead, 'zone', 'comma', 'and')[0], 'be', 'was', 'remain', 'people', ...MODALS);
  return term.word === 'evac' && isCommand(before) && !isSubject ? 'leave' : 'filler';
}

/** "A mandatory countywide curfew" orders nobody out. */
function senseOfStrength({ term, ahead }: Around): Kind {
  const noun = without(ahead, 'countywide', 'word', 'name', 'time')[0];
  return is(noun, 'topic') && !/^(shelter|required|recommended)/.test(noun!.word + term.word)
    ? 'topic'
    : term.kind;
}

/** "A no-wake order" and "an order closing the beaches" are other matters. "We order" is a verb. */
function senseOfOrder({ before, ahead: [after, next] }: Around): Kind {
  const isOfOtherAct =
    !is(before, 'evacuation', ...STRENGTHS) && is(after, 'verb', 'word') && after!.word.endsWith('ing');
  if (is(before, 'topic', 'word') || isOfOtherAct) return 'topic';
  const isVerb =
    is(before, 'authority', 'ownCounty', 'county', 'to') || (is(after, 'zone') && is(next, 'to'));
  return isVerb ? 'ordered' : 'order';
}

/** "Mobile Highway" and "Trailer Estates" are places, and a mobile phone is no home. */
function senseOfHome({ term, ahead: [after] }: Around): Kind {
  const isOneWord = term.text.trim().length === term.word.length;
  if (isOneWord && is(after, 'site', 'premises')) return 'name';
  return isOneWord && /^(mobile|boat)$/.test(term.word) && is(after, 'word', 'topic') ? 'topic' : term.kind;
}

/** "Leave your pets" and "leave a light on" send nobody away. "Zone A out by 6" does. */
function senseOfLeave({ term, before, ahead }: Around): Kind {
  const [after, next] = ahead;
  if (term.word === 'out')
    return is(before, 'zone', 'mobile', 'people', 'colon') && (startsClause(after) || is(after, 'by'))
      ? 'leave'
      : 'word';
  const hasObject =
    is(objectOf(ahead), 'topic', 'word') ||
    (is(after, 'storm') && is(next, 'topic')) ||
    after?.word === 'a' ||
    (after?.word === 'your' && is(next, 'name'));
  return /^\s*leave$/i.test(term.text) && hasObject ? 'verb' : 'leave';
}

/** "The order remains", "nobody may remain", "remain in place". */
function senseOfRemain({ term, before, ahead: [after] }: Around): Kind {
  if (term.word !== 'remain' || !(isCommand(before) || is(before, 'can'))) return 'remain';
  if (!is(after, 'inEffect')) return 'stay';
  return /place$/i.test(after!.text) ? 'shelter' : 'remain';
}

/** "Near the high school" and "west of Lakewood Hospital" say where. */
function isLandmark({ behind }: Around): boolean {
  const from = behind.findIndex((term) => is(term, 'near') || isBoundary(term));
  return from >= 0 && has(behind.slice(from), 'article', 'name') && !has(behind.slice(from), 'zone', 'to');
}

/** "Zone A must go", "must move to a shelter", "Disregard the evacuation alert". */
function senseOfVerb({ term, before, ahead }: Around): Kind {
  const [after] = ahead;
  if (term.word === 'disregard')
    return startsClause(before) && is(objectOf(ahead), 'evacuation') ? 'lift' : 'verb';
  const sendsAway = is(before, 'must')
    ? !is(after, 'article', 'topic', 'mobile', 'boat')
    : is(before, 'should') && startsClause(after);
  return /^(go|move)$/.test(term.word) && sendsAway ? 'leave' : 'verb';
}

/** "Moved to voluntary status", "dropped from mandatory". */
function senseOfMoving({ term, ahead }: Around): Kind | false {
  const [way, object] = without(ahead, 'article').filter(({ word }) => word !== 'back');
  const isMove = /^(move[sd]|switche[sd]|shift(s|ed)|raised|dropped|(return|revert)(s|ed)|goes|went)$/;
  const hasGoal = is(way, 'to') || (is(way, 'from') && has(ahead.slice(0, 5), 'to'));
  return hasGoal && is(object, ...STRENGTHS) && isMove.test(term.word) && 'change';
}

const senseOfUnknown = (around: Around): Kind | false =>
  around.term.word === 'status'
    ? is(around.before, ...STRENGTHS, 'evacuation') && 'filler'
    : senseOfMoving(around);

/** "You must leave if: ...", "WHERE: Zone A". */
const asLabel = ({ ahead: [after] }: Around): Kind | false => is(after, 'colon') && 'filler';

const SENSES: Partial<Record<Kind, (around: Around) => Kind | false>> = {
  evacuation: senseOfEvacuation,
  mandatory: senseOfStrength,
  voluntary: senseOfStrength,
  remain: senseOfRemain,

  leave: senseOfLeave,
  verb: senseOfVerb,
  stay: ({ before, ahead: [after] }) =>
    is(after, 'inEffect') && isCommand(before)
      ? 'shelter'
      : (is(after, 'inEffect') || is(before, 'order', 'evacuation')) && 'remain',
  order: senseOfOrder,
  // "Has released an order", but "Zone A is released from it".
  lift: (around) =>
    around.term.word === 'released'
      ? has(around.ahead.slice(0, 2), 'evacuation', 'order', ...STRENGTHS) && 'issue'
      : senseOfMoving(around),
  word: senseOfUnknown,

  // "Possible storm surge" casts no doubt on the order.
  hedge: ({ term, before, ahead: [after] }) =>
    (is(before, 'storm', 'hazard') ||
      (is(after, 'storm', 'hazard') && /^(po|imminent|expected|anticipated|coming)/.test(term.word))) &&
    'hazard',
  topic: (around) =>
    around.term.word === 'shelter'
      ? is(around.before, 'must', 'should') && 'shelter'
      : isLandmark(around) && 'site',
  some: (around) => isLandmark(around) && 'site',
  // "Everyone by the hospital".
  by: ({ before, ahead: [after, next] }) =>
    is(before, 'people', 'everyone') && is(after, 'article') && !is(next, 'time', 'authority') && 'near',
  return: ({ ahead }) =>
    (is(without(ahead, 'to')[0], 'topic') || (is(ahead[0], 'word') && is(ahead[1], 'word', 'topic'))) &&
    'verb',
  passed: ({ term, before }) => term.word === 'over' && !is(before, 'be', 'not') && 'filler',
  before: ({ ahead: [after] }) => (is(after, 'time') ? 'by' : 'until'),
  near: ({ ahead: [after] }) => is(after, 'time') && 'by',
  // "Between 2 PM and 8 PM", "Deadline: 8 PM".
  between: ({ ahead: [after] }) => is(after, 'time') && 'starting',
  and: ({ term, before, ahead: [after] }) =>
    term.word === 'and' && is(before, 'time') && !!after?.time?.minutes && 'by',
  // "Zone A (includes the islands)".
  cover: ({ before }) => is(before, 'open') && 'including',
  colon: ({ before }) => is(before, 'by') && 'filler',
  // "Staying in Zone A is no option."
  in: ({ term, before }) => term.word === 'staying' && startsClause(before) && 'stay',
  // "Main St", but not "St. Marks".
  site: ({ term, before }) => term.word === 'st' && is(before, 'name', 'number') && 'premises',
  // "The same order as Zone A."
  because: ({ term, before, ahead: [after] }) =>
    term.word === 'as' && is(before, 'order', 'evacuation') && is(after, 'zone') && 'and',
  // "In 2017" tells of another storm.
  number: ({ term, before }) => before?.word === 'in' && /^(19|20)\d\d$/.test(term.word) && 'hedge',
  mobile: senseOfHome,
  boat: senseOfHome,
  // "Flood-prone Zone A."
  lowLying: ({ ahead: [after] }) => is(after, 'zone') && 'filler',
  // "Section 2", "half a million people".
  part: ({ ahead: [after, next] }) => (is(after, 'number') || next?.word === 'million') && 'filler',
  name: (around) => {
    const { before } = around;
    if (is(before, 'must', 'can', 'will')) return 'word';
    const isOfStorm = is(before, 'storm') && /^(hurricane|tropical|huracan)$/.test(before!.word);
    return isOfStorm ? 'hazard' : senseOfUnknown(around);
  },
  // "Every zone but E".
  but: ({ term, before, ahead: [after] }) =>
    term.word === 'but' &&
    is(before, 'allZones', 'countywide', 'everyone', 'anywhere') &&
    is(after, ...NAMED) &&
    'except',
  // "Who must leave: ..." is a heading, and "..., with a voluntary order for Zone B" goes on to another thing.
  who: ({ term, before, ahead }) => {
    if (term.word === 'who') return (!before || is(before, 'stop', 'line', 'bullet')) && 'filler';
    return term.word === 'with' && (startsClause(before) || isCue(objectOf(ahead) ?? term)) && 'but';
  },
  // A question is a sentence of its own.
  line: ({ ahead }) =>
    is(
      ahead.find((term) => is(term, 'stop', 'line', 'question')),
      'question',
    ) && 'stop',
  if: asLabel,
  when: asLabel,
  which: asLabel,
};

/** A line that ends or starts with one of these was only wrapped. */
const CANNOT_END_LINE: Kinds = [
  ...MODALS,
  ...([
    'stop',
    'bullet',
    'comma',
    'and',
    'but',
    'if',
    'when',
    'who',
    'which',
    'because',
    'article',
    'all',
  ] as const),
  ...([
    'in',
    'for',
    'to',
    'from',
    'by',
    'starting',
    'including',
    'except',
    'outside',
    'near',
    'between',
  ] as const),
  ...(['be', 'was', 'not', 'issue', 'cover', 'ordered', 'bearing'] as const),
];
const CANNOT_START_LINE: Kinds = [
  'stop',
  'bullet',
  'comma',
  'and',
  'colon',
  'close',
  'be',
  'was',
  'must',
  'will',
  'to',
  'for',
  'time',
  'by',
];

function isWrap(terms: Terms, at: number): boolean {
  const [before, after] = [terms[at - 1], terms[at + 1]];
  const partsOneName = is(before, ...STRENGTHS, 'evacuation') && is(after, 'evacuation', 'order');
  return (
    partsOneName ||
    // "St. Johns", but not "Main St. Zone B".
    (before?.word === 'st' && !is(terms[at - 2], 'name', 'number')) ||
    is(before, ...CANNOT_END_LINE) ||
    (is(after, ...CANNOT_START_LINE) && !(is(before, 'time') && is(after, 'for')))
  );
}

export function withSenses(all: Terms): Term[] {
  const terms = all.filter((term, at) => term.kind !== 'line' || !isWrap(all, at));
  let before: Term | undefined;
  let behind: Term[] = [];
  return terms.map((term, at) => {
    const kind = SENSES[term.kind]?.({
      term,
      before,
      behind,
      ahead: without(terms.slice(at + 1, at + LOOK_AHEAD), ...SLIGHT),
    });
    const sensed = kind ? { ...term, kind } : term;
    behind = isCue(sensed) || startsClause(sensed) ? [] : [...behind.slice(-LOOK_BEHIND), sensed];
    if (!is(sensed, ...SLIGHT)) before = sensed;
    return sensed;
  });
}
