// A whole message's statements and codes as directives. A clause that names nobody leans on those that do.
import type { Instant } from '../../time.ts';
import type { Directive, Group } from '../order.ts';
import type { Scope, Target } from './groups.ts';
import { distinct } from './merge.ts';
import type { Predicate } from './predicate.ts';
import type { Statement } from './statements.ts';
import type { WrittenTime } from './times.ts';

/** What is known of a message besides its statements. */
export interface Frame {
  isCodedToLeave: boolean;
  isCodedToShelter: boolean;
  isCodedAllClear: boolean;
  /** By a code or by any word. */
  isOfEvacuating: boolean;
  speaksOfShelters: boolean;
  isIncident: boolean;
  isCancel: boolean;
  isFollowUp: boolean;
  zones: readonly string[];
  /** Those in the name of the message's area. */
  areaGroups: Group[];
  deadlineOf: (time: WrittenTime) => Instant | undefined;
}

type Saying<Says> = Statement & {
  predicate: Extract<Predicate, { says: Says }> | (Predicate & { says: Says });
};

const saying = <Says extends Predicate['says']>(all: readonly Statement[], ...some: Says[]): Saying<Says>[] =>
  all.filter(({ predicate }) => some.includes(predicate.says as Says)) as Saying<Says>[];

const THIS_AREA: Group = { place: 'this area' };
const groupsOf = (statements: readonly Statement[]): Group[] =>
  distinct(statements.flatMap(({ groups }) => groups.map(({ by: _by, ...group }) => group)));
const keyOf = ({ zone, home, place }: Group): string => [zone, home, !!place].join();
const WIDE = new Set<Scope>(['countywide', 'allZones', 'rest']);
const namesSomeone = ({ groups, scope }: Statement): boolean => groups.length > 0 || WIDE.has(scope);

function targetsOf({ groups, scope }: Statement, { zones }: Frame): Target[] {
  if (scope === 'allZones' && !groups.some(({ zone }) => zone) && !groups.length)
    return zones.length ? zones.map((zone) => ({ zone })) : [{ place: 'all zones' }];
  return groups.length ? groups : [{}];
}

/** An exception is kept where it could apply: Zone C is none to Zone A. */
function withExcept(directive: Directive, except: readonly Group[]): Directive[] {
  const own = except.filter(({ zone }) => !zone || !directive.zone || zone === directive.zone);
  if (own.some((group) => !group.place && keyOf(group) === keyOf(directive))) return [];
  return [own.length ? { ...directive, except: distinct([...(directive.except ?? []), ...own]) } : directive];
}

const RANKS = { unstated: 0, implied: 1, named: 2 };

function toLeave(all: readonly Statement[], frame: Frame): Directive[] {
  const lifts = saying(all, 'lift').filter(({ predicate }) => predicate.ends !== 'shelter');
  const isTooLate = saying(all, 'shelter').some(({ predicate }) => predicate.force === 'tooLate');
  const orders = saying(all, 'leave').filter(({ predicate }) => !(predicate.isPast && lifts.length));
  const additions = frame.isOfEvacuating ? saying(all, 'likewise').filter(namesSomeone) : [];
  const unnamed = orders.filter((order) => !namesSomeone(order) && order.scope !== 'some');
  const strongest = unnamed.reduce<Saying<'leave'> | undefined>((best, order) => {
    const rank = ({ predicate }: Saying<'leave'>): number =>
      RANKS[predicate.firmness] * 2 + Number(predicate.level === 'mandatory');
    return best && rank(best) >= rank(order) ? best : order;
  }, undefined);
  const overall = strongest?.predicate.firmness === 'named' ? strongest.predicate : undefined;
  const general =
    strongest?.predicate ??
    (frame.isCodedToLeave && !frame.isCancel
      ? ({ says: 'leave', level: 'mandatory', firmness: 'unstated' } as const)
      : undefined);

  let named: Saying<'leave'>[] = [
    ...orders.filter(namesSomeone),
    ...additions.map((statement) => ({
      ...statement,
      predicate: general ?? ({ says: 'leave', level: 'mandatory', firmness: 'unstated' } as const),
    })),
  ];
  const isExplained =
    lifts.length > 0 ||
    saying(all, 'shelter').some(({ predicate }) => predicate.force !== 'indoors') ||
    saying(all, 'notYet', 'notOrdered').length > 0;
  if (!named.length && orders.some(({ scope }) => scope === 'some'))
    return [{ action: 'mandatory', place: 'visitors and others named', isDoubtful: true }];
  if (!named.length && general) {
    const isWeak =
      general.firmness === 'unstated' || (general.level === 'voluntary' && general.firmness === 'implied');
    const isOnlyCoded = !strongest;
    if (
      (isOnlyCoded &&
        (isExplained ||
          (saying(all, 'stands').length > 0 &&
            (frame.isFollowUp || saying(all, 'stands').some(namesSomeone))))) ||
      (isWeak && (lifts.length > 0 || isTooLate || (isExplained && !frame.isCodedToLeave)))
    )
      return [];
    if (lifts.some((lift) => !namesSomeone(lift) && (lift.predicate.ends ?? general.level) === general.level))
      return [];
    const mentioned = groupsOf(saying(all, 'nothing', 'danger', 'stands'));
    const around = mentioned.some(({ zone, home }) => zone || home)
      ? mentioned.filter(({ zone, home }) => zone || home)
      : frame.areaGroups;
    const isEveryone =
      !frame.isIncident &&
      !mentioned.length &&
      unnamed.some(
        ({ scope, predicate }) =>
          scope === 'everyone' || (scope === 'county' && predicate.firmness !== 'unstated'),
      ) &&
      !unnamed.some(({ scope }) => scope === 'area' || scope === 'pronoun');
    const groups = around.length ? around : isEveryone ? [{}] : [THIS_AREA];
    named = [{ except: [], scope: 'none', ...strongest, groups, predicate: general }];
  }

  const hasMandatory = named.some(
    ({ predicate }) => predicate.level === 'mandatory' && predicate.firmness !== 'unstated',
  );
  const best = new Map<string, Saying<'leave'>['predicate']>();
  const stated = named.flatMap((statement) => {
    let { predicate } = statement;
    // "Mandatory evacuation. Zone A is urged to leave now."
    const leans =
      predicate.firmness === 'unstated' ||
      (predicate.firmness === 'implied' && predicate.level === 'voluntary' && !hasMandatory);
    if (overall && leans) predicate = { ...predicate, level: overall.level };
    return targetsOf(statement, frame).map((target) => {
      const rank =
        RANKS[predicate.firmness] - (statement.isBorrowed && predicate.firmness !== 'named' ? 1 : 0);
      return {
        statement,
        predicate,
        target,
        rank: Math.min(rank, 1) * 2 + Number(predicate.level === 'mandatory'),
      };
    });
  });
  const ranks = new Map<string, number>();
  for (const { target, rank, predicate } of stated) {
    if (rank + Number(!predicate.isDoubtful) / 2 <= (ranks.get(keyOf(target)) ?? -9)) continue;
    ranks.set(keyOf(target), rank + Number(!predicate.isDoubtful) / 2);
    best.set(keyOf(target), predicate);
  }
  const stepsDown = new Set(
    stated.filter(({ predicate }) => predicate.isStepDown).map(({ target }) => keyOf(target)),
  );

  const generalBy = all.find(
    (statement) =>
      !namesSomeone(statement) &&
      statement.by &&
      statement.predicate.says !== 'other' &&
      statement.predicate.says !== 'danger' &&
      statement.predicate.says !== 'notYet',
  )?.by;
  const hasZones = stated.some(({ target }) => target.zone) || (frame.isFollowUp && false);
  const denied = groupsOf(saying(all, 'notOrdered'));
  const anyMandatory = stated.some(({ predicate }) => predicate.level === 'mandatory');
  const directives = stated.flatMap(({ statement, target: { by, ...target } }): Directive[] => {
    const { level: firmest, isDoubtful } = best.get(keyOf(target))!;
    const isStepDown = stepsDown.has(keyOf(target));
    const action = isStepDown ? 'voluntary' : firmest;
    const time = by ?? statement.by ?? (action === 'mandatory' || !anyMandatory ? generalBy : undefined);
    const deadline = time && frame.deadlineOf(time);
    const group = target.home === 'low-lying' && !hasZones ? { place: 'low-lying areas' } : target;
    const isCopied = frame.isCancel && !lifts.length && !stepsDown.size;
    const directive: Directive = {
      action,
      ...group,
      ...(deadline && { deadline }),
      ...((isDoubtful || isCopied) && { isDoubtful: true }),
    };
    const isWide = !group.zone && !group.home;
    const spared = denied.filter((other) =>
      isWide
        ? !other.place || !group.place
        : group.zone && other.zone === group.zone && (other.place || other.home),
    );
    const stepDown: Directive[] = isStepDown
      ? [{ action: 'lift', ends: 'mandatory', ...(group.place === THIS_AREA.place ? {} : group) }]
      : [];
    return [
      ...stepDown,
      ...withExcept(directive, [...statement.except, ...(action === 'mandatory' || !isWide ? spared : [])]),
    ];
  });
  if (overall?.level === 'mandatory' && !anyMandatory && !lifts.length && !stepsDown.size)
    directives.push({ action: 'mandatory', ...THIS_AREA, isDoubtful: true });
  return directives;
}

function toShelter(all: readonly Statement[], frame: Frame, leaving: Directive[]): Directive[] {
  const isLifted = saying(all, 'lift').some(
    ({ predicate }) => predicate.ends === 'shelter' || predicate.isAllClear,
  );
  const ordersLeaving = leaving.some(({ action }) => action !== 'lift');
  const told = saying(all, 'shelter').filter((statement) => {
    const { force } = statement.predicate;
    if (force === 'tooLate') return true;
    if (isLifted && !statement.groups.length) return false;
    if (force === 'indoors') return (frame.isCodedToShelter || frame.isIncident) && !ordersLeaving;
    if (statement.scope === 'rest') return force === 'ordered' || frame.isCodedToShelter;
    if (statement.isBorrowed || statement.isForStayers) return !ordersLeaving || frame.isCodedToShelter;
    return namesSomeone(statement) || !ordersLeaving || force === 'ordered' || frame.isCodedToShelter;
  });
  const strong = told.filter(({ predicate }) => predicate.force !== 'indoors');
  // "Too late to leave" is for all, though the next sentence has more advice for one zone.
  const isTooLateForAll =
    told.some((statement) => statement.predicate.force === 'tooLate' && !namesSomeone(statement)) &&
    !told.some((statement) => statement.predicate.force === 'tooLate' && namesSomeone(statement));
  const named = (strong.length ? strong : told).filter(namesSomeone);
  const ordered = leaving
    .filter(({ action }) => action === 'mandatory')
    .map(
      ({ zone, home, place, isCoast }) => JSON.parse(JSON.stringify({ zone, home, place, isCoast })) as Group,
    );
  if (named.length && !(isTooLateForAll && named.every(({ isForStayers }) => isForStayers)))
    return named.flatMap((statement) =>
      targetsOf(statement, frame).flatMap(({ by: _by, ...group }) =>
        withExcept(
          { action: 'shelter', ...group },
          statement.scope === 'rest' ? [...ordered, ...statement.except] : statement.except,
        ),
      ),
    );

  const isOnlyCoded =
    frame.isCodedToShelter &&
    !isLifted &&
    !frame.isCancel &&
    !frame.isCodedAllClear &&
    !ordersLeaving &&
    !frame.speaksOfShelters;
  if (!told.length && !isOnlyCoded) return [];
  const mentioned = groupsOf(saying(all, 'nothing', 'danger')).filter(({ zone }) => zone);
  if (mentioned.length && !isTooLateForAll)
    return mentioned.map((group) => ({ action: 'shelter', ...group }));
  const isLocal =
    frame.isIncident || (!isTooLateForAll && told.length > 0 && told.every(({ scope }) => scope === 'area'));
  return withExcept({ action: 'shelter', ...(isLocal && THIS_AREA) }, [
    ...told.flatMap(({ except }) => except),
    ...(isTooLateForAll ? [] : ordered),
  ]);
}

function lifted(all: readonly Statement[], frame: Frame, leaving: Directive[]): Directive[] {
  const isOfSheltering =
    frame.isCodedToShelter || saying(all, 'lift').some(({ predicate }) => predicate.ends === 'shelter');
  let lifts = saying(all, 'lift').filter(({ scope, groups }) => scope !== 'some' || groups.length);
  if (
    !lifts.length &&
    frame.isCodedAllClear &&
    !saying(all, 'stands', 'leave').length &&
    (frame.isCodedToLeave || isOfSheltering)
  )
    lifts = [{ groups: [], except: [], scope: 'none', predicate: { says: 'lift', isAllClear: true } }];
  const endsOf = ({ predicate }: Saying<'lift'>): Directive['ends'] =>
    predicate.ends ??
    ((predicate.isAllClear && !frame.isCodedToLeave && !frame.isIncident) ||
    (isOfSheltering && !frame.isOfEvacuating)
      ? 'shelter'
      : undefined);
  const held = groupsOf(saying(all, 'stands'));
  const isHeldForAll = saying(all, 'stands').some((statement) => !namesSomeone(statement));

  const ofLeaving = lifts.filter((lift) => endsOf(lift) !== 'shelter');
  const ofSheltering = lifts.filter((lift) => endsOf(lift) === 'shelter');
  return [ofLeaving, ofSheltering].flatMap((some) => {
    const isWhole = (lift: Saying<'lift'>): boolean =>
      !lift.groups.length && (WIDE.has(lift.scope) || !!lift.predicate.isOfAll);
    const named = some.filter((lift) => lift.groups.length || isWhole(lift));
    const strengths = new Set(some.map(endsOf).filter(Boolean));
    return (named.length ? named : frame.isCancel && frame.isFollowUp ? [] : some).flatMap((lift) => {
      // "The voluntary evacuation has ended. You may return."
      const ends =
        endsOf(lift) ?? (strengths.size === 1 && strengths.has('voluntary') ? 'voluntary' : undefined);
      const isUnsure =
        !named.length &&
        ends !== 'shelter' &&
        (isHeldForAll ||
          (!frame.isOfEvacuating && !frame.isFollowUp && !frame.isIncident && !lift.predicate.ends && false));
      const replaced = !named.length && leaving.length > 0 && !ends;
      return (lift.groups.length ? lift.groups : [{}]).flatMap(({ by: _by, ...group }: Target) =>
        withExcept(
          {
            action: 'lift',
            ...group,
            ...(ends && { ends }),
            ...((isUnsure || (replaced && false)) && { isDoubtful: true }),
          },
          [
            ...lift.except,
            ...(ends === 'shelter'
              ? []
              : held.filter(
                  (other) =>
                    !group.home &&
                    (!group.zone || other.zone === group.zone) &&
                    !(group.place && !other.place),
                )),
          ],
        ),
      );
    });
  });
}

/** Those that a message about evacuating names without our knowing why. They must not be told that it is not for them. */
function inDoubt(all: readonly Statement[], frame: Frame, directives: Directive[]): Directive[] {
  if (!frame.isOfEvacuating || frame.isCancel) return [];
  const hasLift = directives.some(({ action }) => action === 'lift');
  const isTooLate = directives.some(({ action }) => action === 'shelter');
  const settled = new Set(
    [
      ...directives,
      ...groupsOf(saying(all, 'notOrdered', 'notYet')),
      ...directives.flatMap(({ except = [] }) => except),
    ].map(({ zone, home }) => zone ?? home),
  );
  const isOpen = (group: Group): boolean =>
    !!(group.zone ?? group.home) && group.home !== 'low-lying' && !settled.has(group.zone ?? group.home);
  const standing = saying(all, 'stands');
  const isOrder = frame.isCodedToLeave && !hasLift && !isTooLate && !frame.isFollowUp;
  const restated = groupsOf(
    isOrder
      ? standing
      : standing.filter(({ predicate }) => predicate.isNamed && !hasLift && !frame.isFollowUp),
  ).filter((group) => isOpen(group) || !!group.place);
  const unread = groupsOf(saying(all, 'nothing')).filter(isOpen);
  return [
    ...restated.map((group): Directive => ({
      action: 'mandatory',
      ...group,
      ...(!isOrder && { isDoubtful: true }),
    })),
    ...unread.map((group): Directive => ({ action: 'mandatory', ...group, isDoubtful: true })),
  ];
}

export function directivesOf(all: readonly Statement[], frame: Frame): Directive[] {
  const leaving = distinct(toLeave(all, frame));
  const sure = distinct([...lifted(all, frame, leaving), ...leaving, ...toShelter(all, frame, leaving)]);
  return distinct([...sure, ...inDoubt(all, frame, sure)]);
}
