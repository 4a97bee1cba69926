// What a clause says, whoever it says it of.
import type { Directive, OrderLevel } from '../order.ts';
import type { Clause } from './clauses.ts';
import { kinds, type Kind, type Term } from './terms.ts';

/** "Mandatory" names the strength, "must" implies it, and "leave now" has none of its own. */
export type Firmness = 'named' | 'implied' | 'unstated';

export type Predicate =
  | {
      says: 'leave';
      level: OrderLevel;
      firmness: Firmness;
      isDoubtful?: boolean;
      isStepDown?: boolean;
      isPast?: boolean;
    }
  /** `indoors` is what any storm message might add, and `told` a plain "shelter in place". */
  | { says: 'shelter'; force: 'tooLate' | 'ordered' | 'told' | 'indoors' }
  | { says: 'lift'; ends?: Directive['ends']; isOfAll?: boolean; isAllClear?: boolean }
  /** An order goes on, or is spoken of in passing. `isNamed`: as an evacuation order, and not only "the order". */
  | { says: 'stands'; isNamed?: boolean }
  /** The same as the clause before: "This includes mobile homes". */
  | { says: 'likewise' }
  | { says: 'notOrdered' | 'notYet' }
  /** Of a hazard, of something else altogether, or with no verb that we know. */
  | { says: 'danger' | 'other' | 'nothing' };

const OF_LEAVING = kinds('evacuation order ordered mandatory voluntary leave');
const OF_ACTING =
  kinds(`evacuation order ordered mandatory voluntary leave shelter indoors return tooLate window
  allClear keepOut`);
const OTHER_SUBJECTS = kinds('topic hazard incident');
/** "Not" denies the order only before one of these, and not in "do not wait". */
const DENIABLE =
  kinds(`evacuation order ordered mandatory voluntary leave must should issue inEffect cover lift return
  allowed shelter indoors tooLate allClear hedge stay remain upgrade downgrade change passed`);
const SKIPPED = kinds('be was will can filler now also article all to for in part people');

class Words {
  readonly terms: readonly Term[];
  private readonly firsts = new Map<Kind, number>();

  constructor(terms: readonly Term[]) {
    this.terms = terms;
    terms.forEach(({ kind }, at) => this.firsts.has(kind) || this.firsts.set(kind, at));
  }

  has(...some: Kind[]): boolean {
    return some.some((kind) => this.firsts.has(kind));
  }

  /** Where the first of them is, or Infinity. */
  at(some: Iterable<Kind | undefined>): number {
    return Math.min(...[...some].map((kind) => this.firsts.get(kind!) ?? Infinity));
  }

  /** The next term of any weight. */
  after(at: number): Term | undefined {
    return this.terms.slice(at + 1, at + 8).find(({ kind }) => !SKIPPED.has(kind));
  }

  get isDenied(): boolean {
    if (this.has('exempt')) return true;
    return this.terms.some(({ kind }, at) => {
      const next = kind === 'not' ? this.after(at) : null;
      if (next === null) return false;
      return (
        next === undefined ||
        DENIABLE.has(next.kind) ||
        (/^(zone|mobile|word|allZones)$/.test(next.kind) && this.terms[at - 1]?.word !== 'do')
      );
    });
  }

  /** "May be ordered", but not "may return". */
  get isHedged(): boolean {
    const can = this.at(['can']);
    const isLeaveToGo = /^(return|leave|shelter|indoors|stay|allClear|not)$/.test(
      this.after(can)?.kind ?? '',
    );
    return this.has('hedge', 'question') || (can < Infinity && !isLeaveToGo);
  }
}

/** What the clause's surroundings add. */
export interface Setting {
  /** It hangs on "if", or on "when" or "after". */
  condition: 'if' | 'when' | undefined;
  /** It names a time that is still to come. */
  isLater: boolean;
}

function strengthsIn({ terms }: Words): OrderLevel[] {
  return terms.flatMap(({ kind }, at) => {
    const isOld = terms
      .slice(Math.max(0, at - 2), at)
      .some((before) => before.kind === 'from' || before.kind === 'replaces');
    return (kind === 'mandatory' || kind === 'voluntary') && !isOld ? kind : [];
  });
}

function ofSheltering(words: Words, { condition, isLater }: Setting): Predicate {
  const isOver = words.has('lift', 'noLonger', 'allClear') && !words.has('tooLate', 'window');
  const isUnsure = words.isHedged || words.isDenied || !!condition;
  if (isOver)
    return isUnsure || isLater || words.has('will') ? { says: 'other' } : { says: 'lift', ends: 'shelter' };
  if (
    isUnsure ||
    (words.has('can') && !words.has('tooLate')) ||
    (words.has('will') && !words.has('remain')) ||
    (isLater && words.has('starting', 'tooLate', 'window'))
  )
    return { says: 'other' };
  if (words.has('tooLate', 'window')) return { says: 'shelter', force: 'tooLate' };
  if (!words.has('shelter')) return { says: 'shelter', force: 'indoors' };
  return {
    says: 'shelter',
    force: words.has('must', 'order', 'ordered', 'mandatory', 'issue', 'inEffect') ? 'ordered' : 'told',
  };
}

function ofLifting(words: Words, { condition, isLater }: Setting): Predicate {
  const isReturn = !words.has('lift', 'noLonger', 'allClear');
  const isLetBack =
    words.has('can', 'allowed', 'inEffect') ||
    /^(cleared|open|reopened)$/.test(words.terms[words.at(['return'])]?.word ?? '');
  const isToCome =
    words.has('will') || isLater || condition === 'if' || (condition === 'when' && !words.has('lift'));
  if (words.isDenied || words.isHedged || isToCome || words.has('must', 'should')) return { says: 'stands' };
  if (isReturn && !isLetBack) return { says: 'other' };
  const strengths = new Set(strengthsIn(words));
  const [ends] = strengths.size === 1 ? strengths : [];
  const isOfAll = words.terms.some(
    ({ kind }, at) => kind === 'all' && OF_LEAVING.has(words.terms[at + 1]?.kind),
  );
  return { says: 'lift', ends, isOfAll, isAllClear: !words.has('lift', 'noLonger', 'return') };
}

function ofChanging(words: Words): Predicate {
  const strengths = strengthsIn(words);
  const level = words.has('upgrade') ? 'mandatory' : words.has('downgrade') ? 'voluntary' : strengths.at(-1)!;
  return { says: 'leave', level, firmness: 'named', isStepDown: level === 'voluntary' };
}

function ofLeaving(words: Words, { condition }: Setting): Predicate {
  const { terms } = words;
  if (words.isDenied)
    return { says: words.has('stay', 'remain') && !words.has('inEffect') ? 'nothing' : 'notOrdered' };
  const strengths = strengthsIn(words);
  const isAnnounced =
    words.has('will') &&
    words.has('issue', 'ordered', 'cover', 'upgrade') &&
    !words.has('starting', 'inEffect');
  if (
    words.isHedged ||
    condition === 'if' ||
    (isAnnounced && !terms.some(({ time }) => time?.minutes !== undefined))
  )
    return { says: 'notYet' };
  if (
    condition === 'when' &&
    (words.has('will') || !words.has('evacuation', 'ordered', 'mandatory', 'voluntary'))
  )
    return { says: 'notYet' };

  const isNowSo = terms.some(
    ({ kind }, at) =>
      kind === 'voluntary' &&
      terms[at + 1]?.kind !== 'evacuation' &&
      /^(now|only)$/.test(terms[at - 1]?.kind ?? ''),
  );
  const hasBoth = new Set(strengths).size > 1;
  if (
    words.has('upgrade', 'downgrade') ||
    (strengths.length &&
      ((words.has('change', 'replaces', 'from') && words.has('mandatory') && words.has('voluntary')) ||
        isNowSo ||
        (hasBoth && words.has('now', 'to'))))
  )
    return ofChanging(words);
  const isPast = words.has('was');
  const said = { says: 'leave', isPast, isDoubtful: isAnnounced || hasBoth } as const;
  if (strengths.length) return { ...said, level: hasBoth ? 'mandatory' : strengths[0]!, firmness: 'named' };
  if (words.has('remain') && !words.has('leave')) return { says: 'stands', isNamed: words.has('evacuation') };
  if (words.has('should', 'can') && !words.has('must', 'ordered', 'order'))
    return { ...said, level: 'voluntary', firmness: 'implied' };
  if (words.has('cover') && !words.has('leave')) return { says: 'likewise' };
  return { ...said, level: 'mandatory', firmness: words.has('must', 'ordered') ? 'implied' : 'unstated' };
}

export function predicateOf({ terms, borrowed }: Clause, setting: Setting): Predicate {
  const words = new Words([...borrowed, ...terms]);
  const [acting, other] = [words.at(OF_ACTING), words.at(OTHER_SUBJECTS)];
  const subject = words.terms[other];
  const isOfOther =
    other < acting &&
    other < words.at(['lift', 'cover', 'must', 'should', 'issue']) &&
    (subject?.kind === 'topic' || acting === Infinity);
  if (
    isOfOther ||
    (words.at(['verb']) < acting && acting < Infinity && !words.has('tooLate', 'shelter', 'must', 'ordered'))
  ) {
    if (acting === Infinity) return { says: subject?.kind === 'topic' ? 'other' : 'danger' };
    const isOrderNamed =
      words.has('mandatory') && words.has('evacuation', 'order') && !words.isHedged && !words.isDenied;
    return isOrderNamed ? { says: 'stands', isNamed: true } : { says: 'other' };
  }
  if (words.has('window') && !words.has('passed', 'lift'))
    return words.isDenied ? { says: 'other' } : { says: 'leave', level: 'mandatory', firmness: 'unstated' };
  if (words.has('tooLate', 'window', 'shelter', 'indoors')) return ofSheltering(words, setting);
  if (words.has('keepOut'))
    return { says: words.terms[words.at(['keepOut'])]!.word === 'avoid' ? 'danger' : 'stands' };
  if (words.has('lift', 'noLonger', 'return', 'allClear'))
    return other < Infinity && acting === Infinity && subject?.kind === 'topic'
      ? { says: 'other' }
      : ofLifting(words, setting);
  if (words.at(OF_LEAVING) < Infinity || words.has('upgrade', 'downgrade')) return ofLeaving(words, setting);

  if (words.has('stay'))
    return {
      says: words.isDenied ? 'nothing' : words.has('can', 'should', 'allowed') ? 'notOrdered' : 'other',
    };
  if (words.isDenied) return { says: words.has('verb') ? 'other' : 'notOrdered' };
  if (words.isHedged) return { says: 'notYet' };
  if (words.has('verb', 'passed', 'topic')) return { says: 'other' };
  if (words.has('remain')) return { says: 'stands' };
  if (words.has('should') && !words.has('word', 'also'))
    return { says: 'leave', level: 'voluntary', firmness: 'implied' };
  return {
    says: words.has('cover', 'also', 'inEffect', 'must')
      ? 'likewise'
      : other < Infinity
        ? 'danger'
        : 'nothing',
  };
}
