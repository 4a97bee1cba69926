// Orders are typed in a hurry. A slip in one of these words would lose a whole group, or the order's strength.
const WEIGHTY =
  'evacuate evacuated evacuation evacuations mandatory manufactured mobile shelter voluntary'.split(' ');
const VOWELS = ['a', 'e', 'i', 'o', 'u'];

/** A letter left out, doubled or swapped with the next, or another vowel. */
function slipsOf(word: string): string[] {
  return word.split('').flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const others = ['', letter + letter, ...(VOWELS.includes(letter) ? VOWELS : [])];
    return [
      ...others.map((other) => before + other + after),
      before + after.slice(0, 1) + letter + after.slice(1),
    ];
  });
}

const MEANT = new Map([
  ...WEIGHTY.flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
  ...WEIGHTY.map((word) => [word, word] as const),
]);

export const asMeant = (word: string): string => MEANT.get(word) ?? word;
