import { z } from 'zod';
import { Instant } from '../time.ts';

const LONGEST_LABEL = 80;
export const MOST_QUANTITY = 999;
export const MOST_ITEMS = 300;

export const ChecklistItem = z.object({
  id: z.string(),
  label: z.string().min(1),
  quantity: z.int().min(1).max(MOST_QUANTITY),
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

const QUANTITY_LAST = /^(.*?)(?:[,;:×]|\sx)\s*(-?\d[\d.,]*)\s*$/is;
const QUANTITY_FIRST = /^\s*(\d+)\s*[x×]\s+(\D.*)$/is;

/** "Water, 3", "Water x3" or "3x Water". A bare number stays in the label, as in "SPF 50". */
export function readSupplyLine(line: string): ReturnType<typeof readSupply> {
  const [, label, quantity] = QUANTITY_LAST.exec(line) ?? [];
  if (quantity) return readSupply(label!, quantity);
  const [, count, rest] = QUANTITY_FIRST.exec(line) ?? [];
  return count ? readSupply(rest!, count) : readSupply(line.replace(/[,;]\s*$/, ''), '1');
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
