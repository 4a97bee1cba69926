import type { Household } from '../places/household.ts';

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

export function kitFor(household: Household): { supply: KitSupply; quantity: number }[] {
  return Object.entries(KIT)
    .map(([supply, needed]) => ({ supply: supply as KitSupply, quantity: needed(membersOf(household)) }))
    .filter(({ quantity }) => quantity > 0);
}
