import { is, isAnchor, isGroup, ORDER_NOUNS, VERBS, type Kinds, type Term } from '../words/kinds.ts';

/** What a clause holds so far, kept as it grows so that no decision has to go through it again. */
export class Draft {
  private readonly kinds = new Set<Term['kind']>();
  /** Its first anchor: a verb, or a noun that says what it is about. */
  first: Term | undefined;
  private last: Term | undefined;
  hasGroup = false;
  leadsWithGroup = false;
  /** "The order for Zone A" needs a verb, where the headline "Order for Zone A" does not. */
  needsVerb = false;
  hasVerb = false;
  /** "The order issued on Monday" may have its real verb still to come. */
  hasOnlyParticiple = false;

  has(...kinds: Kinds): boolean {
    return kinds.some((kind) => this.kinds.has(kind));
  }

  add(term: Term): void {
    if (!this.first) {
      this.leadsWithGroup ||= isGroup(term);
      this.needsVerb ||= is(term, 'article', 'all') || term.word === 'this';
      if (isAnchor(term)) this.first = term;
    }
    // In "the shelter-in-place order", sheltering was no verb after all.
    if (is(term, 'order') && is(this.first, 'shelter') && this.last === this.first) this.hasVerb = false;
    this.last = term;
    if (is(term, ...VERBS)) {
      const isParticiple = is(term, 'issue', 'inEffect', 'ordered', 'was') && this.has(...ORDER_NOUNS);
      this.hasOnlyParticiple =
        isParticiple && !/^(was|were)$/.test(term.word) && (!this.hasVerb || this.hasOnlyParticiple);
      this.hasVerb = true;
    }
    this.hasGroup ||= isGroup(term);
    this.kinds.add(term.kind);
  }
}
