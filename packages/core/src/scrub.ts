const PRIVATE: [pattern: RegExp, standIn: string][] = [
  [/\?[\w%.-]+=[^\s'")]*/g, '?[query]'],
  [/\/\/[^\s/@]+@/g, '//[sign-in]@'],
  [/Expo(nent)?PushToken\[[^\]]*\]/g, '[token]'],
  // File names with a hash, which stack traces need, are shorter than any push token.
  [/(?<![\w-])[\w:-]{60,}/g, '[token]'],
  [/(?<![\w.:])-?\d{1,3}\.\d{2,}(?![\w.])/g, '[number]'],
];

/** Takes coordinates, tokens and query strings out of text that is bound for a log or an error report. */
export function scrub(text: string): string {
  return PRIVATE.reduce((clean, [pattern, standIn]) => clean.replace(pattern, standIn), text);
}

/** A copy with only the name, message and stack. Other fields, such as a database's `detail`, can hold anything. */
export function scrubError(thrown: unknown): Error {
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error(String(thrown));
  return Object.assign(new Error(scrub(message)), { name, stack: scrub(stack ?? '') });
}
