// Sentences, with the clauses that hang on another ("if ...", "who ...", "because ...") each folded into one term.
import {
  has,
  is,
  MODALS,
  NAMED,
  SLIGHT,
  STRENGTHS,
  VERBS,
  without,
  type Kinds,
  type Term,
  type Terms,
} from '../words/kinds.ts';

const OPENERS: Kinds = ['if', 'when', 'until', 'unless', 'because', 'who', 'which'];
const BREAKS: Kinds = ['comma', 'but', 'colon', 'dash', 'bullet', 'line', 'close'];
/** The verb goes on after one of these: "have not yet been told to leave". */
const HELPERS: Kinds = [
  ...MODALS,
  ...SLIGHT,
  'be',
  'was',
  'not',
  'noLonger',
  'hedge',
  'remain',
  'allowed',
  'to',
];
/** A reason holds none of these, so the sentence has gone on with its order. */
const ORDER_WORDS: Kinds = [
  ...STRENGTHS,
  ...(['evacuation', 'order', 'ordered', 'issue', 'lift', 'must', 'should'] as const),
  ...(['leave', 'shelter', 'indoors', 'tooLate', 'return'] as const),
];

/** Whether a comma only parts the items of a list, as in "if you live in Zone A, B or a mobile home". */
function isInList(terms: Terms, at: number): boolean {
  const [next] = without(terms.slice(at + 1, at + 5), 'and', 'article', 'in');
  return is(terms[at], 'comma') && is(terms[at - 1], ...NAMED) && is(next, ...NAMED);
}

/** A reason ends at a mark, or where the sentence goes on to say what is ordered, or for whom. */
function endOfReason(terms: Terms, start: number, isLeading: boolean): number {
  let hasVerb = false;
  for (let at = start + 1; at < terms.length; at++) {
    if (is(terms[at], ...BREAKS) || (!hasVerb && is(terms[at], 'by', 'starting'))) return at;
    hasVerb ||= is(terms[at], ...VERBS);
    if (terms[at]!.isBare) continue;
    const isWho = is(terms[at], ...NAMED, 'everyone') || (isLeading && is(terms[at], 'people'));
    if (!isWho && !is(terms[at], ...ORDER_WORDS)) continue;
    let from = at;
    while (from > start + 1 && is(terms[from - 1], ...HELPERS, 'all', 'article')) from--;
    const before = terms[from - 1]!;
    if (isWho && (before.kind === 'and' || before.word === 'for')) return from - 1;
    if (!isWho || (isLeading && before.kind !== 'in' && from > start + 1)) return from;
  }
  return terms.length;
}

/** A clause ends at a mark, or else where a second verb shows that the sentence has gone on. */
function endOfClause(terms: Terms, start: number): number {
  // "With pets" and "until 8 PM" have no verb of their own.
  const isPhrase =
    /^(with|without|needing|unlike|during)$/.test(terms[start]!.word) || is(terms[start + 1], 'time');
  let hasVerb = isPhrase;
  for (let at = start + 1; at < terms.length; at++) {
    const [before, term] = [terms[at - 1]!, terms[at]!];
    if (is(term, ...BREAKS) && !isInList(terms, at)) return at;
    if (
      isPhrase &&
      (term.word === 'for' || term.kind === 'and') &&
      has(terms.slice(at + 1, at + 4), ...NAMED)
    )
      return at;
    const isVerb = (is(term, ...VERBS) && !is(term, 'inEffect')) || /^(lives?|resides?)$/.test(term.word);
    const isSameVerb = is(before, 'and') || (is(before, ...HELPERS) && !is(term, 'must', 'should'));
    if (isVerb && hasVerb && !isSameVerb)
      return is(before, 'people', 'pronoun', 'everyone') && before.word !== 'home' ? at - 1 : at;
    // "Until officials announce that it is over" has a clause of its own inside.
    hasVerb = isVerb || (hasVerb && (isPhrase || term.word !== 'that'));
  }
  return terms.length;
}

function withAsides(terms: Terms): Term[] {
  const folded: Term[] = [];
  for (let at = 0; at < terms.length;) {
    const opener = terms[at]!;
    if (!is(opener, ...OPENERS)) {
      folded.push(terms[at++]!);
      continue;
    }
    const before = folded.at(-1);
    const isAfterComma = is(before, 'comma');
    const isLeading = !before || (is(before, ...BREAKS, 'and') && !isAfterComma);
    const isReason = opener.kind === 'because';
    const end = Math.max(at + 1, isReason ? endOfReason(terms, at, isLeading) : endOfClause(terms, at));
    folded.push({ kind: 'aside', word: opener.word, text: '', terms: terms.slice(at, end) });
    // The comma that closes an aside parts nothing else.
    at = is(terms[end], 'comma') && (isLeading || (isAfterComma && !isReason)) ? end + 1 : end;
  }
  return folded;
}

/** Brackets with a verb in them hold a sentence of their own, which is read after the one around it. */
function withRemarksApart(terms: Terms): Term[][] {
  const main: Term[] = [];
  const remarks: Term[][] = [];
  let open: number | undefined;
  for (const term of terms) {
    if (term.kind === 'open') open = main.length;
    main.push(term);
    if (term.kind !== 'close' || open === undefined) continue;
    const isRemark = has(without(main.slice(open), 'cover', 'lift', 'not', 'inEffect', 'should'), ...VERBS);
    if (isRemark) remarks.push(main.splice(open).slice(1, -1));
    open = undefined;
  }
  return [main, ...remarks];
}

export function splitAtStops(terms: Terms): Term[][] {
  const sentences: Term[][] = [[]];
  for (const term of terms) {
    const sentence = sentences.at(-1)!;
    // "Who must leave?" is the heading of its answer.
    const isHeading = is(term, 'question') && sentence.slice(0, 2).some(({ word }) => word === 'who');
    if (term.kind !== 'stop') sentence.push(isHeading ? { ...term, kind: 'colon' } : term);
    if (is(term, 'stop', 'question') && !isHeading) sentences.push([]);
  }
  return sentences;
}

export function sentencesOf(terms: Terms): Term[][] {
  return splitAtStops(terms)
    .flatMap(withRemarksApart)
    .filter((sentence) => sentence.length)
    .map(withAsides);
}
