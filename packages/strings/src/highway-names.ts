const HIGHWAY = /\b((?:I|US|SR|CR)-\d+)/;

/**
 * Text with `whole` put around each name such as "I-75". Browsers break a line at that hyphen, though Unicode's rules
 * keep it with its number.
 */
export function withHighways<Whole>(
  text: string,
  whole: (name: string, key: number) => Whole,
): (string | Whole)[] {
  return text.split(HIGHWAY).map((part, at) => (at % 2 ? whole(part, at) : part));
}
