// Words with two senses, told apart by their neighbours.
import { kinds, type Kind, type Term } from './terms.ts';

export const JOINTS = kinds('comma and but colon dash bullet line');
export const HOMES = kinds('mobile boat lowLying');
const SLIGHT = kinds('filler now also only');

/** A line that ends or starts with one of these was only wrapped. */
const CANNOT_END_LINE =
  kinds(`comma and but in for to from by article all be was will can must should not issue
  inEffect cover ordered including except outside near between bearing if when who which because starting stop bullet`);
const CANNOT_START_LINE = kinds('comma and be was must will to close stop bullet colon time by');
const BEFORE_COMMAND = kinds('stop comma and but colon dash bullet line must should to not');
const AFTER_SUBJECT = kinds('be was must should can will remain people');
/** What one can leave, as opposed to "leave your pets" and "leave a light on". */
const NOT_LEFT = kinds('topic');
const MODALS = kinds('must should');

interface Around {
  term: Term;
  /** The nearest terms of any weight. */
  before: Kind;
  after: Kind;
  /** Up to a few of those that follow. */
  ahead: Term[];
}

/** "Evac Zone A now" is a command, and "evacuation Zone A" only a name. */
function senseOfEvacuation({ term, before, after, ahead }: Around): Kind {
  if (after === 'topic' && ahead[0]!.word !== 'warning') return 'filler';
  const isShort = term.word === 'evac';
  if (isShort && (MODALS.has(before) || before === 'to' || before === 'not')) return 'leave';
  if (after === 'zoneWord' || after === 'levelWord' || after === 'area')
    return before === 'mandatory' || before === 'voluntary' ? 'evacuation' : 'filler';
  if (after !== 'zone' || before === 'mandatory' || before === 'voluntary') return 'evacuation';
  const next = ahead.find(({ kind }) => kind !== 'zone' && kind !== 'comma' && kind !== 'and');
  if (before === 'order' || before === 'ordered' || before === 'lift') return 'evacuation';
  return isShort && BEFORE_COMMAND.has(before) && !AFTER_SUBJECT.has(next?.kind) ? 'leave' : 'filler';
}

function senseOf(around: Around): Kind {
  const { term, before, after, ahead } = around;
  const object = ahead.find(({ kind }) => kind !== 'article' && kind !== 'all')?.kind;
  switch (term.kind) {
    case 'evacuation':
      return senseOfEvacuation(around);
    case 'leave':
      return term.word === 'leave' && (NOT_LEFT.has(object) || ahead[0]?.word === 'a') ? 'verb' : 'leave';
    case 'order':
      if (before === 'topic') return 'topic';
      return before === 'authority' || before === 'ownCounty' || before === 'county' ? 'ordered' : 'order';
    case 'mandatory':
    case 'voluntary':
      return after === 'topic' && term.word !== 'recommended' && ahead[0]!.word === 'curfew'
        ? 'topic'
        : term.kind;
    case 'hedge':
      // "Possible storm surge" casts no doubt on the order.
      return before === 'hazard' || (after === 'hazard' && term.word.startsWith('p')) ? 'hazard' : 'hedge';
    case 'topic':
      return term.word === 'shelter' && MODALS.has(before) ? 'shelter' : 'topic';
    case 'remain':
      if (
        term.word !== 'remain' ||
        !BEFORE_COMMAND.has(before) ||
        (after === 'inEffect' && ahead[0]!.text.trim().toLowerCase() !== 'in place')
      )
        return 'remain';
      return after === 'inEffect' ? 'shelter' : 'stay';
    case 'return':
      return after === 'topic' || (after === 'to' && ahead[1]?.kind === 'topic') ? 'verb' : 'return';
    case 'before':
      return after === 'time' ? 'by' : 'until';
    case 'near':
      return after === 'time' ? 'by' : 'near';
    case 'who':
      // "..., with a voluntary order for Zone B" goes on to another thing.
      return term.word === 'with' && (before === 'comma' || object === 'voluntary' || object === 'mandatory')
        ? 'but'
        : 'who';
    default:
      return term.kind;
  }
}

const LOOK_AHEAD = 16;

export function withSenses(all: readonly Term[]): Term[] {
  const terms = all.filter(({ kind }, at) => {
    if (kind !== 'line') return true;
    const [before, after] = [all[at - 1]?.kind, all[at + 1]?.kind];
    const isOneName = (before === 'mandatory' || before === 'voluntary') && after === 'evacuation';
    return !isOneName && !CANNOT_END_LINE.has(before) && !CANNOT_START_LINE.has(after);
  });
  let before: Term | undefined;
  return terms.map((term, at) => {
    if (SLIGHT.has(term.kind)) return term;
    const ahead = terms.slice(at + 1, at + LOOK_AHEAD).filter(({ kind }) => !SLIGHT.has(kind));
    const isStormName =
      term.kind === 'word' && before?.kind === 'hazard' && /^(hurricane|tropical)$/.test(before.word);
    const kind = isStormName
      ? 'hazard'
      : senseOf({ term, before: before?.kind ?? 'stop', after: ahead[0]?.kind ?? 'stop', ahead });
    const sensed = kind === term.kind ? term : { ...term, kind };
    if (kind !== 'filler') before = sensed;
    return sensed;
  });
}
