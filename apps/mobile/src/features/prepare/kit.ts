// The seven-day kit on the checklist: its items keep their identity in any language, and their counts follow the household.
import { Household } from '@storm/core/places/household';
import { renumber, type ChecklistItem } from '@storm/core/prepare/checklist';
import { kitFor, membersOf, repacked, type KitSupply } from '@storm/core/prepare/kit';
import { prepareStrings } from '@storm/strings/prepare';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { language } from '@/data/preferences.ts';
import { usePlaces } from '@/data/saved-places.ts';
import { savedValue } from '@/data/saved-value.ts';
import { useHousehold } from '@/features/household/households.ts';
import { useStrings } from '@/ui/wording.ts';
import { checklist, newItem, supplyNamed, withSupply } from './checklist.ts';

const Packing = z.object({ placeId: z.string(), household: Household });
type Packing = z.infer<typeof Packing>;

/** Whom the kit on the checklist was last counted for. */
const packedFor = savedValue<Packing | null>({
  key: 'kit-packed-for',
  schema: Packing.nullable(),
  initial: null,
});

async function pack({ placeId, household }: Packing, { addsAll }: { addsAll: boolean }): Promise<boolean> {
  const { supplies } = prepareStrings[language.get()];
  const before = packedFor.get()?.household;
  const isSaved = await checklist.update((items) => {
    const { kept, lacking } = repacked(items.map(withSupply), { before, after: household, addsAll });
    const added = lacking.map(({ supply, quantity }) => ({
      ...newItem({ label: supplies[supply], quantity }),
      supply,
    }));
    return renumber([...kept, ...added]);
  });
  return isSaved && packedFor.set({ placeId, household });
}

/** Adds what the list lacks and tops up the rest, so adding the kit twice doubles nothing. */
export const addKit = (packing: Packing): Promise<boolean> => pack(packing, { addsAll: true });

/** How many items adding the kit would add. */
export function countLacking(household: Household): number {
  const listed = checklist.get().map((item) => withSupply(item).supply);
  return kitFor(household).filter(({ supply }) => !listed.includes(supply)).length;
}

const countsOf = (household: Household): string => JSON.stringify(membersOf(household));

function useKitFollowsHousehold(): void {
  const packed = useAtomValue(packedFor.atom);
  const placeId = usePlaces().find(({ id }) => id === packed?.placeId)?.id;
  const household = useHousehold({ id: placeId ?? '' });
  const hasChanged = packed && countsOf(packed.household) !== countsOf(household);
  useEffect(() => {
    if (placeId && hasChanged) void pack({ placeId, household }, { addsAll: false });
  }, [placeId, household, hasChanged]);
}

/** The checklist as it is shown: the kit counted for today's household, and in the reader's language unless renamed. */
export function useChecklist(): ChecklistItem[] {
  useKitFollowsHousehold();
  const items = useAtomValue(checklist.atom);
  const { supplies } = useStrings(prepareStrings);
  return useMemo(
    () =>
      items.map((item) =>
        item.supply && supplyNamed(item.label) === item.supply
          ? { ...item, label: supplies[item.supply as KitSupply] }
          : item,
      ),
    [items, supplies],
  );
}
