// Sentences, with the clauses that hang on another ("if ...", "who ...", "because ...") each folded into one term.
import { HOMES } from './senses.ts';
import { kinds, type Term } from './terms.ts';

const OPENERS = kinds('if when until because who which');
const BREAKS = kinds('comma but colon dash bullet line');
const HELPING = kinds('be was will can must should not noLonger hedge remain now also filler to allowed');
const VERBS =
  kinds(`be was will can must should hedge remain issue cover lift ordered leave left stay shelter indoors
  return verb passed tooLate upgrade downgrade change keepOut`);
/** A reason holds none of these, so the sentence has gone on with its order. */
const ORDER_WORDS =
  kinds(`must should leave evacuation order ordered mandatory voluntary lift shelter tooLate return
  indoors issue`);
const SUBJECTS = kinds('people pronoun everyone');

const isGroup = (term: Term | undefined): boolean => term?.kind === 'zone' || HOMES.has(term?.kind);

/** Whether a comma only parts the items of a list, as in "if you live in Zone A, B or a mobile home". */
function isInList(terms: readonly Term[], at: number): boolean {
  if (terms[at]!.kind !== 'comma' || !isGroup(terms[at - 1])) return false;
  const next = terms
    .slice(at + 1, at + 5)
    .find(({ kind }) => kind !== 'and' && kind !== 'article' && kind !== 'in');
  return isGroup(next);
}

function endOfReason(terms: readonly Term[], start: number, isLeading: boolean): number {
  for (let at = start + 1; at < terms.length; at++) {
    const { kind } = terms[at]!;
    const isWho = isGroup(terms[at]) || kind === 'everyone' || (isLeading && kind === 'people');
    if (BREAKS.has(kind) || kind === 'close' || kind === 'by' || kind === 'starting') return at;
    if (!ORDER_WORDS.has(kind) && !isWho) continue;
    let from = at;
    while (
      from > start + 1 &&
      (HELPING.has(terms[from - 1]!.kind) || /^(all|article)$/.test(terms[from - 1]!.kind))
    )
      from--;
    const before = terms[from - 1]!;
    if (!isWho) return from;
    if (before.kind === 'and' || before.word === 'for') return from - 1;
    if (isLeading && before.kind !== 'in' && from > start + 1) return from;
  }
  return terms.length;
}

/** It ends at a mark, or else where a second verb shows that the sentence has gone on. */
function endOfClause(terms: readonly Term[], start: number): number {
  // "With pets" and "until 8 PM" have no verb of their own.
  const opener = terms[start]!;
  const hasNoVerb = /^(with|without|needing|using)$/.test(opener.word) || terms[start + 1]?.kind === 'time';
  let verbs = hasNoVerb || opener.word === 'should' ? 1 : 0;
  if (opener.word === 'should') verbs = 0;
  for (let at = start + 1; at < terms.length; at++) {
    const { kind } = terms[at]!;
    const before = terms[at - 1]!.kind;
    if ((BREAKS.has(kind) && !isInList(terms, at)) || kind === 'close') return at;
    if (hasNoVerb && kind === 'and' && terms.slice(at + 1, at + 4).some(isGroup)) return at;
    const isSameVerb = (HELPING.has(before) && kind !== 'must' && kind !== 'should') || before === 'and';
    const isVerb = VERBS.has(kind) || /^(live|lives|reside|resides)$/.test(terms[at]!.word);
    if (isVerb && (!isSameVerb || !verbs) && ++verbs > 1)
      return SUBJECTS.has(before) && at > start + 2 ? at - 1 : at;
  }
  return terms.length;
}

function withAsides(terms: readonly Term[]): Term[] {
  const folded: Term[] = [];
  for (let at = 0; at < terms.length;) {
    const term = terms[at]!;
    if (!OPENERS.has(term.kind)) {
      folded.push(terms[at++]!);
      continue;
    }
    const before = folded.at(-1)?.kind;
    const isLeading = !before || (BREAKS.has(before) && before !== 'comma') || before === 'and';
    const end = Math.max(
      at + 1,
      term.kind === 'because' ? endOfReason(terms, at, isLeading) : endOfClause(terms, at),
    );
    folded.push({ kind: 'aside', word: term.word, text: '', terms: terms.slice(at, end) });
    // The comma that closes an aside parts nothing else.
    const isClosed =
      terms[end]?.kind === 'comma' && (isLeading || (before === 'comma' && term.kind !== 'because'));
    at = isClosed ? end + 1 : end;
  }
  return folded;
}

/** Brackets with a verb in them hold a sentence of their own, which is read after the one around it. */
function withoutRemarks(terms: readonly Term[]): Term[][] {
  const main: Term[] = [];
  const remarks: Term[][] = [];
  let open = -1;
  for (const term of terms) {
    if (term.kind === 'open') open = main.length;
    main.push(term);
    if (term.kind !== 'close' || open < 0) continue;
    const isRemark = main
      .slice(open)
      .some(({ kind }) => VERBS.has(kind) && kind !== 'cover' && kind !== 'lift');
    if (isRemark) remarks.push(main.splice(open).slice(1, -1));
    open = -1;
  }
  return [main, ...remarks];
}

export function sentencesOf(terms: readonly Term[]): Term[][] {
  const sentences: Term[][] = [[]];
  for (const term of terms) {
    if (term.kind !== 'stop') sentences.at(-1)!.push(term);
    if (term.kind === 'stop' || term.kind === 'question') sentences.push([]);
  }
  return sentences
    .flatMap(withoutRemarks)
    .filter((sentence) => sentence.length)
    .map(withAsides);
}
