// A whole message as the rules that make directives see it.
import type { Instant } from '../../../time.ts';
import type { Directive, Group } from '../../order.ts';
import type { Scope, Target } from '../clauses/audience.ts';
import type { Predicate } from '../clauses/says/predicate.ts';
import type { Statement } from '../clauses/statement.ts';
import { distinct } from '../distinct.ts';
import type { Terms } from '../words/kinds.ts';
import type { WrittenTime } from '../words/times.ts';

export interface Scene {
  statements: readonly Statement[];
  /** The terms of each sentence, before any grammar. */
  sentences: readonly Terms[];
  /** By its event code or its `responseType`. */
  isCodedToLeave: boolean;
  isCodedToShelter: boolean;
  isCodedAllClear: boolean;
  /** What those codes call for. A follow-up keeps its order's event code even to end it, so there that counts for nothing. */
  vouchesFor: 'leave' | 'shelter' | undefined;
  /** By a code or by any word. */
  isOfEvacuating: boolean;
  isIncident: boolean;
  isCancel: boolean;
  isFollowUp: boolean;
  isCorrection: boolean;
  hasPolygon: boolean;
  /** The county's. */
  zones: readonly string[];
  /** The zones in the name of the message's area. */
  areaZones: Group[];
  deadlineOf: (time: WrittenTime) => Instant | undefined;
}

type Says = Predicate['says'];
export type Saying<What extends Says> = Statement & { predicate: Predicate & { says: What } };

export const saying = <What extends Says>({ statements }: Scene, ...what: What[]): Saying<What>[] =>
  statements.filter(({ predicate }) => what.includes(predicate.says as What)) as Saying<What>[];

/** "There are no evacuation orders in the county." */
export const deniesAny = (scene: Scene): boolean =>
  saying(scene, 'notOrdered').some(({ groups, predicate }) => !groups.length && predicate.isOfAny);

export function highest<Each>(all: readonly Each[], rank: (each: Each) => number): Each | undefined {
  return all.reduce<Each | undefined>(
    (best, each) => (best && rank(best) >= rank(each) ? best : each),
    undefined,
  );
}

const WIDE: Scope[] = ['countywide', 'allZones', 'rest'];

export const isWide = ({ groups, scope }: Statement): boolean => !groups.length && WIDE.includes(scope);
export const namesSomeone = (statement: Statement): boolean =>
  statement.groups.length > 0 || isWide(statement);

/** Two groups with the same key are the same people, as far as we can tell. */
export const keyOf = ({ zone, home, place }: Group): string => [zone, home, !!place].join();

export const groupOf = ({ zone, home, place, isCoast }: Group): Group => ({
  ...(zone && { zone }),
  ...(home && { home }),
  ...(place && { place }),
  ...(isCoast && { isCoast }),
});

export const nameOf = ({ zone, home }: Group): string | undefined => zone ?? home;

export const doubt = (action: Directive['action'], group: Group = {}): Directive => ({
  action,
  ...groupOf(group),
  isDoubtful: true,
});

export const groupsOf = (statements: readonly Statement[]): Group[] =>
  distinct(statements.flatMap(({ groups }) => groups.map(groupOf)));

/** Of a statement that names someone. */
export function targetsOf({ groups, scope }: Statement, { zones }: Scene): Target[] {
  if (groups.length) return groups;
  if (scope !== 'allZones') return [{}];
  return zones.length ? zones.map((zone) => ({ zone })) : [{ place: 'all zones' }];
}

/** Keeps the exceptions that could apply: Zone C is none to Zone A. Nothing is left if it is one itself. */
export function withExcept(directive: Directive, all: readonly Group[]): Directive[] {
  const except = distinct(all.filter(({ zone }) => !zone || !directive.zone || zone === directive.zone));
  if (except.some((group) => !group.place && keyOf(group) === keyOf(directive))) return [];
  return [except.length ? { ...directive, except } : directive];
}
