import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { useState } from 'react';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import type { Situations } from '@/features/situation/situations.tsx';

export interface NewOrder {
  place: SavedLocation;
  situation: KnownSituation;
}

/** How much a county's orders ask of a place, whatever weather may outrank them for the moment. */
function demandOf({ order: { result, shelter }, action }: Situation): number {
  const isOrdered = result === 'mandatory' || result === 'unclear';
  if (shelter?.isCertain || (isOrdered && action === 'shelter')) return 3;
  if (result === 'mandatory') return 2;
  return isOrdered || shelter ? 1 : 0;
}

/** Places of which orders ask more than when the reader last looked. The most pressing is first. */
export function useNewOrders(
  places: SavedLocation[],
  situations: Situations,
): { orders: NewOrder[]; markSeen(orders: NewOrder[]): void } {
  const [seen, setSeen] = useState<Record<string, number>>({});
  const markSeen = (orders: NewOrder[]): void =>
    setSeen((before) => ({
      ...before,
      ...Object.fromEntries(orders.map(({ place, situation }) => [place.id, demandOf(situation)])),
    }));
  const all = places.flatMap((place): NewOrder[] => {
    const situation = situations[place.id];
    return situation ? [{ place, situation }] : [];
  });
  // A first whole answer is no news. Nor is a lift, after which the next order is.
  const settled = all.filter(({ place: { id }, situation }) =>
    seen[id] === undefined ? !situation.awaited.length : demandOf(situation) < seen[id],
  );
  if (settled.length) markSeen(settled);
  const orders = all.filter(({ place, situation }) => demandOf(situation) > (seen[place.id] ?? Infinity));
  return { orders: orders.sort((a, b) => demandOf(b.situation) - demandOf(a.situation)), markSeen };
}
