import { ChecklistItem, MOST_ITEMS, placeAt, renumber, type Supply } from '@storm/core/prepare/checklist';
import { toInstant } from '@storm/core/time';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { now } from '@/data/clock.ts';
import { savedValue } from '@/data/saved-value.ts';

export const checklist = savedValue<ChecklistItem[]>({
  key: 'checklist',
  schema: z.array(ChecklistItem),
  initial: [],
});

function newItem(supply: Supply): ChecklistItem {
  return { ...supply, id: randomUUID(), checked: false, position: 0, updatedAt: toInstant(now()) };
}

export const hasRoomFor = (count: number): boolean => checklist.get().length + count <= MOST_ITEMS;

export function addItem(supply: Supply): Promise<boolean> {
  return checklist.update((items) => renumber([...items, newItem(supply)]));
}

/** Adds what the list lacks and tops up what it has too little of, so adding a kit twice doubles nothing. */
export function addKit(supplies: Supply[]): Promise<boolean> {
  return checklist.update((items) => {
    const toppedUp = items.map((item) => {
      const needed = supplies.find(({ label }) => label === item.label)?.quantity ?? 0;
      return needed > item.quantity
        ? { ...item, quantity: needed, checked: false, updatedAt: toInstant(now()) }
        : item;
    });
    const lacking = supplies.filter(({ label }) => !items.some((item) => item.label === label));
    return renumber([...toppedUp, ...lacking.map(newItem)]);
  });
}

export function changeItem(id: string, change: Partial<Supply & { checked: boolean }>): Promise<boolean> {
  return checklist.update((items) =>
    items.map((item) => (item.id === id ? { ...item, ...change, updatedAt: toInstant(now()) } : item)),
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
    ...items.map(({ checked, label, quantity }) => `[${checked ? 'x' : ' '}] ${label}, ${quantity}`),
  ].join('\n');
}
