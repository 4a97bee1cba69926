/** "017A", "007a" and "7" become "17A", "7A" and "7". Undefined for anything that is not a number. */
export function normalizeAdvisory(text: string): string | undefined {
  return text
    .trim()
    .toUpperCase()
    .match(/^0*(\d+[A-Z]?)$/)?.[1];
}

/** Negative if `a` came first. An intermediate such as 17A comes between 17 and 18. */
export function compareAdvisories(a: string, b: string): number {
  return parseInt(a) - parseInt(b) || a.localeCompare(b);
}
