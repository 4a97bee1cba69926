import { z } from 'zod';
import { Instant } from '../time.ts';

const LONGEST_LABEL = 80;
export const MOST_QUANTITY = 999;
export const MOST_ITEMS = 300;

export const ChecklistItem = z.object({
  id: z.string(),
  label: z.string().min(1),
  quantity: z.int().min(1).max(MOST_QUANTITY),
  /** What of the seven-day kit it stands for, whatever it is called. */
  supply: z.string().optional(),
  checked: z.boolean(),
  position: z.int(),
  updatedAt: Instant,
});
export type ChecklistItem = z.infer<typeof ChecklistItem>;

export type Supply = Pick<ChecklistItem, 'label' | 'quantity'>;
export type SupplyProblem = 'no-label' | 'long-label' | 'quantity';

/** Checks a label and a quantity as they were typed. */
export function readSupply(labelText: string, quantityText: string): Supply | { problem: SupplyProblem } {
  const label = labelText.trim().replace(/\s+/g, ' ');
  const quantity = /^\d+$/.test(quantityText.trim()) ? Number(quantityText) : NaN;
  if (!label) return { problem: 'no-label' };
  if (Array.from(label).length > LONGEST_LABEL) return { problem: 'long-label' };
  return quantity >= 1 && quantity <= MOST_QUANTITY ? { label, quantity } : { problem: 'quantity' };
}

// A figure that follows another is part of a sum, a size or a date. One with a leading zero or four digits is a code.
const COUNT = String.raw`(-?(?:0|[1-9]\d{0,2})(?:\.\d+)?)`;
const AFTER_COMMA = new RegExp(String.raw`^(.*[^\d\s]|)\s*[,;]\s*${COUNT}$`, 's');
const AFTER_TIMES = new RegExp(String.raw`^(\D*?)(?:×|\sx)\s*${COUNT}$`, 'is');
const BEFORE_TIMES = /^([1-9]\d{0,2})\s*[x×]\s+(\D.*)$/s;

/** "Water, 3", "Water x3" or "3x Water". Any other figure stays as typed, as in "Cash $1,500" or "Pills at 8:30". */
export function readSupplyLine(typed: string): ReturnType<typeof readSupply> {
  const line = typed.trim();
  const [, label, quantity] = AFTER_COMMA.exec(line) ?? AFTER_TIMES.exec(line) ?? [];
  if (quantity) return readSupply(label!, quantity);
  const [, count, rest] = BEFORE_TIMES.exec(line) ?? [];
  return count ? readSupply(rest!, count) : readSupply(line.replace(/[,;]$/, ''), '1');
}

/** Positions always count up from 0 in the list's order. */
export function renumber(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.map((item, position) => ({ ...item, position }));
}

/** Puts an item at `position`, whether it is being moved or is coming back from a delete. */
export function placeAt(
  items: readonly ChecklistItem[],
  item: ChecklistItem,
  position: number,
): ChecklistItem[] {
  const others = items.filter(({ id }) => id !== item.id);
  others.splice(Math.max(0, position), 0, item);
  return renumber(others);
}
