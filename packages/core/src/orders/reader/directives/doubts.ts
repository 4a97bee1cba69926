// Those that a message about evacuating or sheltering names without our knowing why.
// They must not be told that it is not for them.
import type { Directive, Group } from '../../order.ts';
import { namedIn } from '../clauses/groups.ts';
import { distinct } from '../distinct.ts';
import { has, hasWord, is, NAMED, type Term, type Terms } from '../words/kinds.ts';
import { zoneListOf, zonesUpTo } from '../words/zone-names.ts';
import { doubt, groupOf, groupsOf, nameOf, saying, type Scene } from './scene.ts';
import { isOtherBusiness, sequelsOf, spares } from './spared.ts';

const doubtful = (group: Group): Directive => doubt('mandatory', group);
const hasAction = (read: readonly Directive[], ...actions: Directive['action'][]): boolean =>
  read.some(({ action }) => actions.includes(action));

/** An order that "remains in effect" is news only if there is no earlier message for it to lean on. */
function restated(scene: Scene, read: readonly Directive[]): Directive[] {
  if (scene.isFollowUp || hasAction(read, 'lift')) return [];
  const isOrder = scene.isCodedToLeave && !hasAction(read, 'shelter');
  return saying(scene, 'stands').flatMap(({ groups, predicate: { level, isNamed } }) =>
    groups
      .filter((group) => isNamed || (isOrder && nameOf(group)))
      .map((group) =>
        level || isOrder ? { action: level ?? 'mandatory', ...groupOf(group) } : doubtful(group),
      ),
  );
}

/** "Zone B need not leave, except for its mobile homes", "You need not leave unless you live in Zone A". */
function exceptedFromDenials(scene: Scene): Directive[] {
  return saying(scene, 'notOrdered').flatMap(({ groups, except }) =>
    except.filter(nameOf).flatMap((group) => {
      const zones = group.home ? groups.filter(({ zone }) => zone) : [];
      return zones.length
        ? zones.map(({ zone }): Directive => ({ action: 'mandatory', zone, home: group.home }))
        : doubtful(group);
    }),
  );
}

/** What is coded as an order, follows no other and may lift one, may as well be one. */
function perhapsNotLifted(scene: Scene, read: readonly Directive[]): Directive[] {
  const isOnlyLift = read.every(({ action, isDoubtful }) => action === 'lift' && isDoubtful);
  return scene.isCodedToLeave && !scene.isFollowUp && isOnlyLift ? read.map(doubtful) : [];
}

/** Surge floods the first zones first, so "a Level C evacuation" and "seaward of Zone C" may take in A and B. */
function nearerTheWater(scene: Scene): Directive[] {
  const isCumulative = (term: Term, at: number, words: Terms): boolean =>
    (/^(seaward|through|thru)$/.test(term.word) && has(words.slice(at, at + 2), 'zone')) ||
    (term.word === 'level' && is(words[at + 1], 'evacuation'));
  const names = zoneListOf(scene.zones);
  return saying(scene, 'leave')
    .filter(({ words }) => !scene.isFollowUp && words.some(isCumulative))
    .flatMap(({ groups }) => groups.flatMap(({ zone }) => (zone ? zonesUpTo(zone, names) : [])))
    .map((zone) => doubtful({ zone }));
}

/** All that a clause's words name, up to where they turn to where to go or to what may be. */
function mentionedIn(words: Terms): Group[] {
  const end = words.findIndex(
    (term, at) =>
      /^(could|might|outside|instead|rather)$/.test(term.word) ||
      (is(term, 'to') && is(words[at - 1], 'leave')) ||
      (is(term, 'including') && has(words.slice(Math.max(0, at - 2), at), 'mobile')),
  );
  const named = words.slice(0, end < 0 ? undefined : end).filter((term) => is(term, ...NAMED));
  // Homes beside a zone are that zone's, and letters with no "Zone" may be buildings.
  const hasZone = named.some(({ zones, isBare }) => zones && !isBare);
  return named.filter(({ zones }) => !!zones === hasZone).flatMap((term) => namedIn([term]));
}

/** The safety net. It goes by the words, so a zone or a kind of home is in doubt wherever the reading lost it. */
function unaccounted(scene: Scene, read: readonly Directive[]): Directive[] {
  const isOrder = scene.isCodedToLeave || hasAction(read, 'mandatory', 'voluntary');
  const isForAll = read.some((each) => !nameOf(each) && !each.place && each.action !== 'voluntary');
  const isForSome = (isOrder || scene.isCodedToShelter || hasAction(read, 'shelter')) && !isForAll;
  const isOfHomes = !scene.isIncident && !hasAction(read, 'lift', 'shelter');
  const excepted = scene.statements.flatMap(({ except }) => except).filter(({ place }) => !place);
  const sparing = scene.statements.filter((statement, at) =>
    spares(statement, sequelsOf(scene.statements, at)),
  );
  const spared = new Set([...groupsOf(sparing), ...excepted].map(nameOf));

  return scene.statements.flatMap((statement, at) => {
    const { predicate, words, groups } = statement;
    const sequels = sequelsOf(scene.statements, at);
    const mayOrder =
      scene.isOfEvacuating &&
      (predicate.says === 'unread' ||
        (predicate.says === 'notYet' && !hasWord(words, /^always$/)) ||
        (predicate.says === 'notOrdered' && !!predicate.isDoubtful));
    const isLeftOver =
      (isForSome || mayOrder) && !spares(statement, sequels) && !isOtherBusiness(statement, sequels);
    // Mobile homes that an order calls unsafe.
    const endangered = isOrder && predicate.says === 'danger' ? groups.filter(({ zone }) => !zone) : [];
    const kept = new Set([...groups, ...read].flatMap(({ zone, home }) => [zone, home]));
    const lost = mentionedIn(words).filter((group) => !kept.has(nameOf(group)));
    const shelters =
      !scene.isOfEvacuating || (has(words, 'shelter', 'indoors', 'tooLate') && !has(words, 'not'));
    // Boats also turn up in advice on mooring and ramps.
    const homes = has(words, 'must', 'ordered', 'leave', 'evacuation') ? ['mobile', 'boat'] : ['mobile'];
    return (isLeftOver ? [...groups, ...lost] : endangered)
      .filter(({ zone, home }) => zone ?? (isOfHomes && !shelters && homes.includes(home ?? '')))
      .filter((group) => !spared.has(nameOf(group)))
      .map((group): Directive => ({ ...doubtful(group), ...(shelters && { action: 'shelter' }) }));
  });
}

/** `read` is what the message has been understood to say. */
export function inDoubt(scene: Scene, read: readonly Directive[]): Directive[] {
  if (scene.isCancel) return [];
  const directed = new Set([...read, ...read.flatMap(({ except = [] }) => except)].map(nameOf));
  const implied = scene.isOfEvacuating
    ? [...restated(scene, read), ...exceptedFromDenials(scene), ...nearerTheWater(scene)]
    : [];
  const all = [...implied, ...unaccounted(scene, read)];
  return distinct([
    ...all.filter((directive) => !directed.has(nameOf(directive))),
    ...perhapsNotLifted(scene, read),
  ]);
}
