// What a clause can say, whoever it says it of.
import type { Directive, OrderLevel } from '../../../order.ts';

/** The word that gives an order its strength, the weakest evidence first. "Leave now" is `bare`. */
export const FIRMNESS = ['bare', 'should', 'order', 'urged', 'must', 'named'] as const;

interface Guess {
  /** The clause may say something else. */
  isDoubtful?: boolean;
}

export interface ToLeave extends Guess {
  says: 'leave';
  level: OrderLevel;
  firmness: (typeof FIRMNESS)[number];
  isPast?: boolean;
  /** From mandatory to voluntary, or from more zones to these. */
  change?: 'stepDown' | 'narrowed';
}

type Said =
  | ToLeave
  /** `told` is a plain "shelter in place", and `indoors` what any storm message might add. */
  | { says: 'shelter'; force: 'tooLate' | 'ordered' | 'told' | 'indoors' }
  | {
      says: 'lift';
      ends?: Directive['ends'];
      namesOrder?: boolean;
      isOfAll?: boolean;
      isAllClear?: boolean;
    }
  /** An order goes on, or is spoken of in passing. `isNamed`: as an evacuation, and not only as "the order". */
  | { says: 'stands'; isNamed?: boolean; level?: OrderLevel }
  /** The same as the clause before: "This includes mobile homes". `isAddition` if it says that they are new. */
  | { says: 'likewise'; isAddition: boolean }
  | { says: 'notOrdered'; isOfAny?: boolean }
  | { says: 'notYet' | 'keepOut' }
  /** It warns of a danger, is about something else altogether, or says nothing that we understand. */
  | { says: 'danger' | 'other' | 'unread' };

export type Predicate = Said & Guess;

/** What the clause's surroundings add. */
export interface Setting {
  /** It hangs on "if", or on "when" or "after". */
  condition: 'if' | 'when' | undefined;
  /** It names a time that is still to come. */
  isLater: boolean;
}

export const OTHER: Predicate = { says: 'other' };
