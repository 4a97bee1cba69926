// Finds the longest listed phrase at a point in a text, in time that does not depend on the text's length.
import type { Token } from './tokens.ts';

export interface Phrases<Meaning> {
  meaning?: Meaning;
  /** What is left of each phrase that has come this far. */
  rests: { words: string[]; meaning: Meaning }[];
  next?: Map<string, Phrases<Meaning>>;
}

function add<Meaning>(node: Phrases<Meaning>, words: string[], meaning: Meaning): void {
  if (words.length) node.rests.push({ words, meaning });
  else node.meaning = meaning;
  if (words[0]?.endsWith('?')) add(node, words.slice(1), meaning);
}

/** Worked out when a text first comes this far. The choices multiply, and the whole tree would take 25 MB. */
function nextOf<Meaning>(node: Phrases<Meaning>): Map<string, Phrases<Meaning>> {
  if (node.next) return node.next;
  const next = new Map<string, Phrases<Meaning>>();
  for (const { words, meaning } of node.rests) {
    for (const word of words[0]!.replace(/\?$/, '').split('|')) {
      if (!next.has(word)) next.set(word, { rests: [] });
      add(next.get(word)!, words.slice(1), meaning);
    }
  }
  return (node.next = next);
}

/** Phrases are parted by commas. `a|b` is either word, and `a?` may be left out. A later table wins a tie. */
export function phrasesOf<Meaning extends string>(
  ...tables: Partial<Record<Meaning, string>>[]
): Phrases<Meaning> {
  const root: Phrases<Meaning> = { rests: [] };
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
  for (let at = start; at < tokens.length && (node = nextOf(node).get(tokens[at]!.word)); at++)
    if (node.meaning) found = { meaning: node.meaning, end: at + 1 };
  return found;
}
