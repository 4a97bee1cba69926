import { z } from 'zod';

/** The state's advice: supplies for at least seven days. */
const DAYS = 7;

export const MOST_IN_HOUSEHOLD = 12;
const count = (least: number): z.ZodInt => z.int().min(least).max(MOST_IN_HOUSEHOLD);

export const Household = z.object({
  people: count(1).describe('Not counting infants'),
  infants: count(0),
  pets: count(0),
  medicalPower: z.boolean(),
});
export type Household = z.infer<typeof Household>;

const one = (): number => 1;
const eachPerson = ({ people }: Household): number => people;
const ifMedicalPower = ({ medicalPower }: Household): number => Number(medicalPower);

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
} satisfies Record<string, (household: Household) => number>;

export type KitSupply = keyof typeof KIT;

export function kitFor(household: Household): { supply: KitSupply; quantity: number }[] {
  return Object.entries(KIT)
    .map(([supply, needed]) => ({ supply: supply as KitSupply, quantity: needed(household) }))
    .filter(({ quantity }) => quantity > 0);
}
