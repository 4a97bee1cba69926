// A sentence as clauses that each say one thing. The work is in deciding which side a list between two belongs to.
import { HOMES, JOINTS } from './senses.ts';
import { kinds, type Kind, type Term } from './terms.ts';

export interface Clause {
  terms: Term[];
  /** The words that it leaves out and takes from its neighbour, like the verb in "lifted A's order and B's". */
  borrowed: Term[];
  /** It starts with its verb, so is about those that the clause before was about. */
  sharesSubject: boolean;
}

const STRENGTHS = kinds('mandatory voluntary');
const ORDER_NOUNS = kinds('evacuation order mandatory voluntary window');
const OTHER_NOUNS = kinds('topic hazard incident');
/** Verbs that say what to do, and so need no order as their subject. */
const COMMANDS = kinds('leave shelter indoors return keepOut stay tooLate allClear verb');
const VERBS =
  kinds(`be was will can must should hedge not noLonger issue inEffect remain cover exempt lift ordered
  upgrade downgrade change replaces passed allowed left`);
const PEOPLE = kinds('people everyone rest some pronoun authority');
const PLACES = kinds('zone allZones countywide coast site rest');

export const isCue = ({ kind }: Term): boolean =>
  ORDER_NOUNS.has(kind) || COMMANDS.has(kind) || VERBS.has(kind);
const isAnchor = (term: Term): boolean => isCue(term) || OTHER_NOUNS.has(term.kind);
const isGroup = ({ kind, terms }: Term): boolean =>
  PLACES.has(kind) || HOMES.has(kind) || !!terms?.some(isGroup);

/** What a clause holds so far. */
class Draft {
  readonly has = new Set<Kind>();
  readonly start: number;
  first: Term | undefined;
  hasGroup = false;
  leadsWithGroup = false;
  /** "The order ..." needs a verb, where the headline "Order for Zone A" does not. */
  needsVerb = false;
  hasVerb = false;
  /** "The order issued on Monday" may have its real verb still to come. */
  hasOnlyParticiple = false;

  constructor(start: number) {
    this.start = start;
  }

  get hasOrderNoun(): boolean {
    return [...ORDER_NOUNS].some((kind) => this.has.has(kind!));
  }

  add(term: Term): void {
    const { kind } = term;
    if (!this.first) {
      this.leadsWithGroup ||= isGroup(term);
      this.needsVerb ||= kind === 'article' || kind === 'all' || term.word === 'this';
      if (isAnchor(term)) this.first = term;
    }
    if (VERBS.has(kind) || COMMANDS.has(kind)) {
      const isParticiple =
        (kind === 'issue' || kind === 'inEffect' || kind === 'ordered') && this.hasOrderNoun;
      this.hasOnlyParticiple = isParticiple && (!this.hasVerb || this.hasOnlyParticiple);
      this.hasVerb = true;
    }
    this.hasGroup ||= isGroup(term);
    this.has.add(kind);
  }
}

/** An anchor, with what lies between it and the one before, and what follows it up to the next joint. */
interface Step {
  anchor: Term;
  gap: Term[];
  ahead: Term[];
}

const LOOK_AHEAD = 12;
const weighty = (terms: Term[]): Term[] =>
  terms.filter(({ kind }) => !/^(filler|now|also|article)$/.test(kind));

/** Whether a verb after a joint still has the order before it as its subject: "The order for A and B is lifted". */
function completes(draft: Draft, { anchor, gap, ahead }: Step): boolean {
  if (!VERBS.has(anchor.kind) || !draft.hasOrderNoun || (draft.hasVerb && !draft.hasOnlyParticiple))
    return false;
  const joint = gap.findLastIndex(({ kind }) => JOINTS.has(kind));
  const subject = weighty(gap.slice(joint + 1));
  if (gap.some(({ kind }) => kind === 'but') || (gap[joint]!.kind === 'and' && !subject.length)) return false;
  if (subject.some(({ kind }) => kind === 'pronoun' || kind === 'authority')) return false;
  const saysItsOwn = ahead.some(
    ({ kind }) => COMMANDS.has(kind) || kind === 'evacuation' || kind === 'order',
  );
  if (saysItsOwn || anchor.kind === 'must' || anchor.kind === 'should') return false;
  if (anchor.kind === 'not' && !subject.length) return false;
  if (draft.needsVerb) return true;
  const isSpliced = gap[joint]!.kind !== 'and' && subject.length > 0 && !subject[0]!.isBare;
  return !isSpliced && ![anchor, ...ahead].some(({ kind }) => STRENGTHS.has(kind) || kind === 'not');
}

function goesOn(draft: Draft, step: Step): boolean {
  const { anchor, gap } = step;
  const before = weighty(gap).at(-1)?.kind;
  if (before === 'to' && draft.hasVerb && isCue(anchor)) return true;
  if (
    STRENGTHS.has(anchor.kind) &&
    gap.length === 1 &&
    gap[0]!.kind === 'and' &&
    !draft.hasGroup &&
    !draft.hasVerb
  )
    return true;
  // "CANCELLED: evacuation of Zone A", "has issued, as of noon, an order".
  const awaitsNoun =
    !draft.hasOrderNoun && ![...draft.has].some((kind) => COMMANDS.has(kind) || OTHER_NOUNS.has(kind));
  if (awaitsNoun && (anchor.kind === 'evacuation' || (ORDER_NOUNS.has(anchor.kind) && !draft.hasGroup)))
    return !gap.some(({ kind }) => kind === 'but');
  return completes(draft, step);
}

/** Phone texts leave out their marks: "MANDATORY ZONE A VOLUNTARY ZONE B SHELTERS OPEN". */
function startsUnmarked(draft: Draft, { anchor, gap, ahead }: Step): boolean {
  const last = gap.findLast(({ kind }) => kind !== 'filler' && kind !== 'now' && kind !== 'close');
  if (!last || !(isGroup(last) || last.kind === 'time' || last.kind === 'open')) return false;
  const hasStrength = draft.has.has('mandatory') || draft.has.has('voluntary');
  if (STRENGTHS.has(anchor.kind)) return hasStrength || draft.has.has('leave') || draft.has.has('lift');
  const isCommand = COMMANDS.has(anchor.kind) || (anchor.word === 'do' && ahead[0]?.kind === 'not');
  const saysEnough = draft.hasOrderNoun || draft.has.has('leave') || draft.has.has('lift');
  if (OTHER_NOUNS.has(draft.first?.kind)) return ORDER_NOUNS.has(anchor.kind) || anchor.kind === 'leave';
  return saysEnough && !draft.needsVerb && (isCommand || OTHER_NOUNS.has(anchor.kind));
}

/** How likely a clause is to start at this joint. */
function weightOf(gap: Term[], at: number): number {
  const { kind } = gap[at]!;
  if (kind === 'but' || kind === 'line' || kind === 'bullet') return 9;
  const next = weighty(gap.slice(at + 1, at + 4)).find((term) => term.kind !== 'all');
  const before = gap[at - 1];
  const startsAfresh = PEOPLE.has(next?.kind) || (next?.kind === 'zone' && !next.isBare && !!before?.isBare);
  const isPlural = next?.kind === 'zone' && !next.isBare && next.word.endsWith('s');
  const own =
    kind === 'and' ? (before?.kind === 'comma' || gap[at]!.word === '/' ? 3 : 1) : kind === 'comma' ? 2 : 2.5;
  // A list is over once it has had its "and".
  const endsList = gap[at - 2]?.kind === 'and' ? 1.5 : 0;
  return own + (startsAfresh || isPlural ? 2 : 0) + endsList;
}

/** Where in the gap the next clause starts. */
function cutIn(draft: Draft, { anchor, gap, ahead }: Step): number {
  const joints = gap.flatMap(({ kind }, at) => (JOINTS.has(kind) ? at : []));
  const [first, last] = [joints[0]!, joints.at(-1)!];
  const firm = joints.findLast((at) => gap[at]!.kind === 'but');
  if (firm !== undefined) return firm;
  const isLabel =
    /^(colon|dash)$/.test(gap[last]!.kind) && !ahead.some(isGroup) && !OTHER_NOUNS.has(anchor.kind);
  const isAfterSubject =
    gap[last]!.kind === 'comma' && VERBS.has(anchor.kind) && !draft.hasGroup && anchor.kind !== 'not';
  const rightTakes =
    gap.slice(last).some((term) => isGroup(term) || (term.kind === 'word' && VERBS.has(anchor.kind))) ||
    ((isLabel || isAfterSubject) &&
      joints.length > 1 &&
      gap.some(isGroup) &&
      (draft.leadsWithGroup || isAfterSubject));
  if (!rightTakes) return last;
  const leftTakes =
    gap.slice(0, first).some((term) => isGroup(term) || term.kind === 'for' || term.kind === 'in') ||
    (!draft.hasGroup &&
      gap[first]!.kind !== 'and' &&
      gap[first]!.kind !== 'comma' &&
      !OTHER_NOUNS.has(draft.first?.kind));
  if (!leftTakes || (OTHER_NOUNS.has(draft.first?.kind) && !gap.slice(0, first).some(isGroup))) return first;
  return joints.reduce((best, at) => (weightOf(gap, at) >= weightOf(gap, best) ? at : best));
}

function split(sentence: readonly Term[]): Term[][] {
  const clauses: Term[][] = [];
  let draft = new Draft(0);
  let from = 0;
  sentence.forEach((anchor, at) => {
    if (!isAnchor(anchor)) return;
    const gap = sentence.slice(from, at);
    const near = sentence.slice(at + 1, at + LOOK_AHEAD);
    const joint = near.findIndex(({ kind }, index) => JOINTS.has(kind) && !(kind === 'colon' && index < 3));
    const step = { anchor, gap, ahead: joint < 0 ? near : near.slice(0, joint) };
    let cut: number | undefined;
    if (draft.first && gap.some(({ kind }) => JOINTS.has(kind))) {
      const isUnmarked = startsUnmarked(draft, step) && !draft.leadsWithGroup && step.ahead.some(isGroup);
      cut = isUnmarked ? gap.length : goesOn(draft, step) ? undefined : cutIn(draft, step);
      // The list before a shelter or a hazard belongs to the order: "EVAC ZONES A AND B SHELTERS OPEN".
      if (startsUnmarked(draft, step) && !STRENGTHS.has(anchor.kind) && gap.at(-1)?.isBare) cut = gap.length;
    } else if (draft.first && startsUnmarked(draft, step))
      cut = draft.leadsWithGroup && isCue(anchor) ? 0 : gap.length;

    if (cut !== undefined) {
      clauses.push(sentence.slice(draft.start, from + cut));
      draft = new Draft(from + cut);
    }
    for (const term of [...gap.slice(cut ?? 0), anchor]) draft.add(term);
    from = at + 1;
  });
  return [...clauses, sentence.slice(draft.start)];
}

const SHARED_VERBS = kinds('lift hedge not noLonger will was remain');
const hasVerb = (terms: Term[]): boolean => terms.some(({ kind }) => VERBS.has(kind) || COMMANDS.has(kind));
const oneOfEach = (terms: Term[]): Term[] => [...new Map(terms.map((term) => [term.kind, term])).values()];

export function clausesOf(sentence: readonly Term[]): Clause[] {
  const clauses = split(sentence).map((terms): Clause => ({ terms, borrowed: [], sharesSubject: false }));
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (!previous) return;
    const lead = clause.terms.find(({ kind }) => !JOINTS.has(kind) && !/^(filler|now|also)$/.test(kind));
    const earlier = [...previous.borrowed, ...previous.terms];
    const [ownFirst, earlierFirst] = [clause.terms.find(isAnchor), earlier.find(isAnchor)];
    const isJoined = clause.terms[0]?.kind === 'and';

    if (lead && VERBS.has(lead.kind) && (isJoined || clause.terms[0]?.kind === 'but')) {
      clause.sharesSubject = true;
      const subject = earlier.slice(
        0,
        Math.max(
          0,
          earlier.findIndex(({ kind }) => VERBS.has(kind)),
        ),
      );
      clause.borrowed = oneOfEach(subject.filter(isAnchor));
    } else if (
      isJoined &&
      !hasVerb(clause.terms) &&
      ORDER_NOUNS.has(ownFirst?.kind) &&
      !ORDER_NOUNS.has(earlierFirst?.kind)
    ) {
      if (
        earlier.some(({ kind }) => ORDER_NOUNS.has(kind)) &&
        !previous.terms.slice(0, previous.terms.findIndex(isAnchor)).some(isGroup)
      )
        clause.borrowed = oneOfEach(earlier.filter(({ kind }) => SHARED_VERBS.has(kind)));
    } else if (
      isJoined &&
      !hasVerb(previous.terms) &&
      ORDER_NOUNS.has(earlierFirst?.kind) &&
      !VERBS.has(ownFirst?.kind)
    ) {
      const isOneSubject = previous.terms.some(isGroup)
        ? ORDER_NOUNS.has(ownFirst?.kind) && clause.terms.some(({ word }) => /^(are|have|were)$/.test(word))
        : !clause.terms.some(isGroup) || ORDER_NOUNS.has(ownFirst?.kind);
      if (isOneSubject)
        previous.borrowed = oneOfEach(clause.terms.filter(({ kind }) => SHARED_VERBS.has(kind)));
    }
  });
  return clauses;
}
