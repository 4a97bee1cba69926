import type { Household } from '../places/household.ts';
import type { ChecklistItem } from './checklist.ts';

/** The state's advice: supplies for at least seven days. */
const DAYS = 7;

export type Members = Required<Pick<Household, 'people' | 'infants' | 'pets' | 'medicalPower'>>;

/** Who a kit is packed for, where the household has not said. */
export function membersOf({ people = 2, infants = 0, pets = 0, medicalPower = false }: Household): Members {
  return { people, infants, pets, medicalPower };
}

const one = (): number => 1;
const eachPerson = ({ people }: Members): number => people;
const ifMedicalPower = ({ medicalPower }: Members): number => Number(medicalPower);

/** How many of each supply a household needs. Water is a gallon a day for each person, and half for a pet. */
const KIT = {
  water: ({ people, infants, pets }) => Math.ceil(DAYS * (people + infants + pets / 2)),
  meals: ({ people }) => 3 * DAYS * people,
  medicines: one,
  backupPower: ifMedicalPower,
  specialNeedsRegistration: ifMedicalPower,
  formulaDays: ({ infants }) => DAYS * infants,
  diapers: ({ infants }) => 10 * DAYS * infants,
  petFoodDays: ({ pets }) => DAYS * pets,
  petCarriers: ({ pets }) => pets,
  canOpener: one,
  cookingFuel: one,
  flashlights: eachPerson,
  batteries: ({ people }) => 8 * people,
  radio: one,
  powerBanks: ({ people }) => Math.ceil(people / 2),
  monoxideAlarm: one,
  firstAid: one,
  bedding: eachPerson,
  clothes: eachPerson,
  toiletries: one,
  cash: one,
  documents: one,
} satisfies Record<string, (members: Members) => number>;

export type KitSupply = keyof typeof KIT;

export interface Need {
  supply: KitSupply;
  quantity: number;
}

export function kitFor(household: Household): Need[] {
  return Object.entries(KIT)
    .map(([supply, needed]) => ({ supply: supply as KitSupply, quantity: needed(membersOf(household)) }))
    .filter(({ quantity }) => quantity > 0);
}

export interface Repacking {
  /** Whom the list was last packed for, if that is known. */
  before: Household | undefined;
  after: Household;
  /** The whole kit was asked for. Otherwise what was deleted or lowered stays so, until the need for it changes. */
  addsAll: boolean;
}

/** A list's kit items, counted for another household. A count that was raised by hand is never lowered. */
export function repacked(
  items: readonly ChecklistItem[],
  { before, after, addsAll }: Repacking,
): { kept: ChecklistItem[]; lacking: Need[] } {
  const needOf = (household: Household, supply: string | undefined): number =>
    kitFor(household).find((need) => need.supply === supply)?.quantity ?? 0;
  const kept = items.flatMap((item) => {
    if (!item.supply) return item;
    const [was, is] = [before ? needOf(before, item.supply) : 0, needOf(after, item.supply)];
    if (was === is && !addsAll) return item;
    const quantity = item.quantity === was ? is : Math.max(item.quantity, is);
    // What has been bought stays on the list, also when nobody needs it any more.
    if (!quantity) return item.checked ? item : [];
    return { ...item, quantity, checked: item.checked && quantity <= item.quantity };
  });
  const lacking = kitFor(after).filter(
    ({ supply }) =>
      !items.some((item) => item.supply === supply) && (addsAll || !before || !needOf(before, supply)),
  );
  return { kept, lacking };
}
