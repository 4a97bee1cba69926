/** Short forms, under the word that names are matched by. */
const SHORT_FORMS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'port'],
  ['bch', 'beach'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Lower-case words with no accents or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  return plain.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

export const spelledOut = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** The same for every way of writing one name: "St. Pete Beach" and "saint pete beach" agree. */
export function spellingKey(name: string): string {
  return plainWords(name).map(spelledOut).join('');
}

/** The same for spellings that sound alike, which is how most people get "Kissimmee" wrong. */
export function soundKey(key: string): string {
  return key
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c(?!h)/g, 'k')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');
}

/** Whether one letter added, dropped, changed or swapped with its neighbour makes `name` start with `typed`. */
export function startsWithOneTypo(name: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    name.startsWith(rest, at + 1) ||
    name.startsWith(rest, at) ||
    name.startsWith(typed.slice(at), at + 1) ||
    name.startsWith(rest.charAt(0) + typed.charAt(at) + rest.slice(1), at)
  );
}
