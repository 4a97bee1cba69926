import type { StormCell } from './cell.ts';

export type CellSign = 'rotation' | 'hail' | 'wind';

/** What earns a cell each sign, most dangerous first. Chances are percentages. */
const SIGN_RULES: [CellSign, (cell: StormCell) => boolean][] = [
  ['rotation', ({ rotation, chances }) => rotation !== null || (chances?.tornado ?? 0) >= 15],
  ['hail', ({ hailInches, chances }) => (hailInches ?? 0) >= 0.75 || (chances?.hail ?? 0) >= 30],
  ['wind', ({ chances }) => (chances?.wind ?? 0) >= 30],
];

/** A cell with no sign is still strong from any of these. */
const STRONG_FROM = { severeChance: 30, dbz: 57, flashesPerMinute: 25 };

export function signsOf(cell: StormCell): CellSign[] {
  return SIGN_RULES.filter(([, applies]) => applies(cell)).map(([sign]) => sign);
}

export function isStrong(cell: StormCell): boolean {
  return (
    signsOf(cell).length > 0 ||
    (cell.chances?.severe ?? 0) >= STRONG_FROM.severeChance ||
    (cell.maxDbz ?? 0) >= STRONG_FROM.dbz ||
    (cell.flashesPerMinute ?? 0) >= STRONG_FROM.flashesPerMinute
  );
}
