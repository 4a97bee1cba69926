const DIRECTION = '(?:[NS][EW]?|[EW]|[NSEW]B|(?:NORTH|SOUTH|EAST|WEST)BOUND)';
const DIRECTIONS_AT_ENDS = new RegExp(`^${DIRECTION} (?=\\S+ |\\S+-)| ${DIRECTION}$`, 'g');

/** How each kind of numbered road is signed, and the ways in which the layers write it. */
const NUMBERED: [sign: string, written: string][] = [
  ['I-', 'I|INTERSTATE'],
  ['US ', 'US(?: HIGHWAY| HWY)?'],
  ['SR ', 'SR|FL|STATE(?: ROAD| RD| HIGHWAY| HWY)?'],
  ['CR ', 'CR|(?:CO|COUNTY)(?: ROAD| RD| HIGHWAY| HWY)?'],
];

/** "S US HIGHWAY 301" and "US-301 N" are both "US 301". Empty for a ramp, which is no route to look for. */
export function roadName(written: string): string {
  const name = written.toUpperCase().replaceAll('.', '').replace(DIRECTIONS_AT_ENDS, '');
  if (/\bRAMP\b/.test(name) || !/\w/.test(name)) return '';
  for (const [sign, forms] of NUMBERED) {
    const [, number] = name.match(`^(?:${forms})[ -]*(A1A|\\d+[A-Z]?)(?: (?:NORTH|SOUTH|EAST|WEST))?$`) ?? [];
    if (number) return sign + number;
  }
  return name.replace(/\b[A-Z]{2,}\b|\b\d+(?:ST|ND|RD|TH)\b/g, (word) =>
    /^(US|SR|CR|MLK)$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}
