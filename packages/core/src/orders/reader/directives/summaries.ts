// A headline or a phone text often says loosely what the description says exactly. The exact words count.
import type { Statement } from '../clauses/statement.ts';
import { isWide } from './scene.ts';

/** Statements with the same key say the same of their groups. */
function keyOf({ predicate }: Statement): string {
  if (predicate.says === 'likewise' || predicate.says === 'unread') return 'leave';
  return predicate.says === 'leave' && predicate.level === 'voluntary' ? 'voluntary' : predicate.says;
}

const namesZone = ({ groups }: Statement): boolean => groups.some(({ zone }) => zone);

/** An order whose words could go with either strength. */
const isLoose = ({ predicate }: Statement): boolean =>
  predicate.says === 'leave' && ['bare', 'should', 'order'].includes(predicate.firmness);

/** Whether a clause orders its places besides the zones, and does not only put the zones in other words. */
function addsPlaces(
  { predicate, groups, isAddition }: Statement,
  isInHeadline: boolean,
  followsZones: boolean,
): boolean {
  if (isAddition || isInHeadline) return !isInHeadline;
  const isMereAdvice =
    predicate.says === 'leave' && (predicate.firmness === 'bare' || predicate.firmness === 'should');
  return (
    groups.some(({ place, isVague, isCoast }) => place && !isVague && !(isCoast && isMereAdvice)) ||
    (followsZones && !isMereAdvice)
  );
}

/** "Evacuation of coastal areas", "orders partly lifted" and "leave the islands" name nobody beside named zones. */
function withoutLoosePlaces(texts: readonly Statement[][]): Statement[][] {
  const withZones = new Set(
    texts
      .flat()
      .filter((statement) => namesZone(statement) || isWide(statement))
      .map(keyOf),
  );
  const ofZones = new Set(texts.flat().filter(namesZone).map(keyOf));
  return texts.map((text, index) => {
    const firstZone = text.findIndex(namesZone);
    return text.map((statement, at): Statement => {
      const { groups } = statement;
      // "Evacuations across the county" may head an order for a few zones.
      const isWideHeadline =
        index === 0 && firstZone < 0 && isWide(statement) && statement.scope === 'countywide';
      if (isWideHeadline && statement.predicate.says === 'leave' && ofZones.has(keyOf(statement)))
        return { ...statement, predicate: { ...statement.predicate, isDoubtful: true } };
      const isOfZones = (isLoose(statement) ? ['leave', 'voluntary'] : [keyOf(statement)]).some((key) =>
        withZones.has(key),
      );
      const isKept =
        namesZone(statement) ||
        addsPlaces(statement, index === 0 && firstZone < 0, firstZone >= 0 && at > firstZone);
      return isOfZones && !isKept
        ? { ...statement, groups: groups.filter(({ place }) => !place) }
        : statement;
    });
  });
}

/** A text that has only "Zone F" is short for another's "Zone F south of SR 206". */
function withoutShortenedZones(texts: readonly Statement[][]): Statement[] {
  const partsIn = (text: readonly Statement[], isPart: boolean): string[] =>
    text.flatMap((statement) =>
      statement.groups.flatMap(({ zone, place, home }) =>
        zone && !home && !!place === isPart ? `${keyOf(statement)} ${zone}` : [],
      ),
    );
  const onlyInPart = new Set(
    texts.flatMap((text) => {
      const whole = new Set(partsIn(text, false));
      return partsIn(
        text.filter(({ predicate }) => predicate.says !== 'leave' || predicate.firmness !== 'bare'),
        true,
      ).filter((key) => !whole.has(key));
    }),
  );
  return texts.flat().map((statement) => ({
    ...statement,
    groups: statement.groups.map((group) =>
      !group.place && !group.home && onlyInPart.has(`${keyOf(statement)} ${group.zone}`)
        ? { ...group, place: `part of Zone ${group.zone}` }
        : group,
    ),
  }));
}

/** `texts` has the statements of each of the message's texts, its headline first. */
export const withoutSummaries = (texts: readonly Statement[][]): Statement[] =>
  withoutShortenedZones(withoutLoosePlaces(texts));
