import { Language } from '@storm/core/language';
import { ChecklistItem, MOST_ITEMS, placeAt, renumber, type Supply } from '@storm/core/prepare/checklist';
import { toInstant } from '@storm/core/time';
import { prepareStrings } from '@storm/strings/prepare';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { now } from '@/data/clock.ts';
import { savedValue } from '@/data/saved-value.ts';

export const checklist = savedValue<ChecklistItem[]>({
  key: 'checklist',
  schema: z.array(ChecklistItem),
  initial: [],
});

export function newItem(supply: Supply): ChecklistItem {
  return { ...supply, id: randomUUID(), checked: false, position: 0, updatedAt: toInstant(now()) };
}

export const hasRoomFor = (count: number): boolean => checklist.get().length + count <= MOST_ITEMS;

export function addItem(supply: Supply): Promise<boolean> {
  return checklist.update((items) => renumber([...items, newItem(supply)]));
}

export function supplyNamed(label: string): string | undefined {
  const names = Language.options.flatMap((code) => Object.entries(prepareStrings[code].supplies));
  return names.find(([, name]) => name === label)?.[0];
}

/** Release 0.1.0 knew the kit's items only by their names. */
export function withSupply(item: ChecklistItem): ChecklistItem {
  return { ...item, supply: item.supply ?? supplyNamed(item.label) };
}

export function changeItem(id: string, change: Partial<Supply & { checked: boolean }>): Promise<boolean> {
  return checklist.update((items) =>
    items.map((item) =>
      item.id === id ? { ...withSupply(item), ...change, updatedAt: toInstant(now()) } : item,
    ),
  );
}

export function removeItem(id: string): Promise<boolean> {
  return checklist.update((items) => renumber(items.filter((item) => item.id !== id)));
}

export function putItem(item: ChecklistItem, position: number): Promise<boolean> {
  return checklist.update((items) => placeAt(items, item, position));
}

export function asText(title: string, items: ChecklistItem[]): string {
  return [
    title,
    ...items.map(
      ({ checked, label, quantity }) =>
        `[${checked ? 'x' : ' '}] ${label}${quantity > 1 ? `, ${quantity}` : ''}`,
    ),
  ].join('\n');
}
