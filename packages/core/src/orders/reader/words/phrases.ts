// Finds the longest listed phrase at a point in a text, in time that does not depend on the text's length.
import type { Token } from './tokens.ts';

export interface Phrases<Meaning> {
  meaning?: Meaning;
  next: Map<string, Phrases<Meaning>>;
}

function add<Meaning>(node: Phrases<Meaning>, words: string[], meaning: Meaning): void {
  const [first, ...rest] = words;
  if (first === undefined) {
    node.meaning = meaning;
    return;
  }
  if (first.endsWith('?')) add(node, rest, meaning);
  for (const word of first.replace(/\?$/, '').split('|')) {
    if (!node.next.has(word)) node.next.set(word, { next: new Map() });
    add(node.next.get(word)!, rest, meaning);
  }
}

/** Phrases are parted by commas. `a|b` is either word, and `a?` may be left out. A later table wins a tie. */
export function phrasesOf<Meaning extends string>(
  ...tables: Partial<Record<Meaning, string>>[]
): Phrases<Meaning> {
  const root: Phrases<Meaning> = { next: new Map() };
  for (const table of tables)
    for (const [meaning, list] of Object.entries(table) as [Meaning, string][])
      for (const phrase of list.split(',')) add(root, phrase.trim().split(/\s+/), meaning);
  return root;
}

export function phraseAt<Meaning>(
  phrases: Phrases<Meaning>,
  tokens: readonly Token[],
  start: number,
): { meaning: Meaning; end: number } | undefined {
  let found;
  let node: Phrases<Meaning> | undefined = phrases;
  for (let at = start; at < tokens.length && (node = node.next.get(tokens[at]!.word)); at++)
    if (node.meaning) found = { meaning: node.meaning, end: at + 1 };
  return found;
}
