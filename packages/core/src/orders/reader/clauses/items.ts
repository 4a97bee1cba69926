// The part of a clause that says who, as the items of a list and the role that each one plays.
import {
  has,
  HOMES,
  is,
  isBoundary,
  isCue,
  JOINTS,
  NAMED,
  ORDER_NOUNS,
  without,
  type Kind,
  type Term,
  type Terms,
} from '../words/kinds.ts';

/** `detail` describes what came before it. `away` is where to go, and `outside` where those meant are not. */
type Role = 'meant' | 'detail' | 'except' | 'outside' | 'away';

export interface Item {
  terms: Term[];
  role: Role;
  /** What parts it from the item before, and from the one after. */
  after: Term | undefined;
  before: Term | undefined;
  isBeforeCues: boolean;
  isInBrackets: boolean;
}

/** Whether a joint lies inside one item: "Zones A and B", "mobile homes and RVs", "between X and Y". */
function isInside(item: Terms, joint: Term, following: Terms): boolean {
  const [next] = without(following, ...JOINTS, 'article');
  const recent = item.slice(-8);
  const last = recent.at(-1);
  if (!last || !next || is(joint, 'but')) return false;
  if (is(last, ...JOINTS)) return true;
  if (isBoundary(next))
    return is(joint, 'comma') ? is(last, 'zone') : is(joint, 'and') && has(recent, 'bearing');
  if (is(last, 'zone'))
    return !!next.isBare || (is(joint, 'and') && is(next, 'zone') && has(recent, ...HOMES, 'some'));
  if (!is(joint, 'and')) return false;
  if (has(recent, 'between')) return !has(recent, 'and');
  if (is(last, 'people', 'everyone', 'some'))
    return is(next, 'some') || (is(last, 'some') && is(next, 'people') && !has(recent, ...NAMED));
  return is(last, ...HOMES) && is(next, ...HOMES) && !has(recent, 'zone');
}

/** After a verb of going, "to" and "for" say where to. */
function isWhereTo(term: Term, cue: Kind | undefined): boolean {
  if (cue === 'leave' || cue === 'verb' || cue === 'shelter' || cue === 'indoors')
    return is(term, 'to', 'outside') || (cue === 'leave' && term.word === 'for');
  return (cue === 'evacuation' && is(term, 'to')) || (cue === 'stay' && is(term, 'outside'));
}

export function itemsOf(terms: Terms): Item[] {
  const items: Item[] = [];
  let item: Item = {
    terms: [],
    role: 'meant',
    after: undefined,
    before: undefined,
    isBeforeCues: true,
    isInBrackets: false,
  };
  let cue: Kind | undefined;
  let hasNamed = false;
  let roleOutsideBrackets: Role = 'meant';
  const next = (mark: Term | undefined, changes: Partial<Item>): void => {
    if (item.terms.length) items.push({ ...item, before: mark });
    item = { ...item, terms: [], after: mark, ...changes };
  };

  const roleAfter = (joint: Term, at: number): Role => {
    if ((is(joint, 'colon', 'dash') || is(terms[at + 1], 'from')) && is(item.terms.at(-1), 'zone'))
      return 'detail';
    // "Zone A, the barrier islands, must leave", "Zone A, the area by the Gulf, and Zone B".
    const ahead = terms.slice(at + 1, at + 12);
    const isInsert =
      (ahead[0]?.word === 'the' && is(ahead[1], 'area')) ||
      is(ahead[ahead.findIndex((term) => is(term, 'comma')) + 1], 'must', 'be', 'should');
    if (is(joint, 'comma') && is(item.terms.at(-1), 'zone') && isInsert) return 'detail';
    // "Outside Zone A, mobile homes must leave".
    if (is(joint, 'comma') && !items.length && is(item.after, 'except', 'outside')) return 'meant';
    // "Zone A, except the port, and Zone B".
    const endsInsert = is(joint, 'and')
      ? is(terms[at - 1], 'comma') && items.at(-2)?.role !== item.role
      : is(ahead[0], 'allZones', 'everyone', 'countywide', 'rest');
    return (endsInsert || is(joint, 'line', 'bullet', 'but')) && !item.isInBrackets ? 'meant' : item.role;
  };

  // "Outside Zone A only mobile homes must leave".
  const endsLeadingException = (term: Term): boolean =>
    !items.length && item.role === 'outside' && is(item.terms.at(-1), 'zone') && is(term, 'only', ...HOMES);

  terms.forEach((term, at) => {
    if (is(term, 'replaces') && is(item.terms.at(-1), 'zone')) next(term, { role: 'away' });
    else if (isCue(term)) {
      if (cue !== 'add' && cue !== 'reduce') cue = term.kind;
      next(term, { role: item.isInBrackets ? item.role : 'meant', isBeforeCues: false });
    } else if (is(term, ...JOINTS) && !isInside(item.terms, term, terms.slice(at + 1, at + 4))) {
      next(term, { role: roleAfter(term, at) });
    } else if (is(term, 'open')) {
      roleOutsideBrackets = item.role;
      next(term, { role: hasNamed && item.role === 'meant' ? 'detail' : item.role, isInBrackets: true });
    } else if (is(term, 'close')) next(term, { role: roleOutsideBrackets, isInBrackets: false });
    else if (is(term, 'including'))
      next(term, { role: hasNamed && item.role === 'meant' ? 'detail' : item.role });
    else if (is(term, 'except')) next(term, { role: 'except' });
    else if (item.role !== 'except' && isWhereTo(term, cue)) next(term, { role: 'away' });
    else if (endsLeadingException(term)) next(undefined, { role: 'meant', terms: [term] });
    else if (is(term, 'outside')) next(term, { role: item.role === 'away' ? 'away' : 'outside' });
    else {
      hasNamed ||= is(term, ...NAMED, 'countywide', 'allZones', 'everyone', 'whole');
      hasNamed ||= is(term, 'all') && is(terms[at + 1], ...ORDER_NOUNS);
      item.terms.push(term);
    }
  });
  next(undefined, {});
  return items;
}
