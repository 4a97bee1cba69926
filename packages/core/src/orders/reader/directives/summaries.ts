// A headline or a phone text often says loosely what the description says exactly. The exact words count.
import type { Statement } from '../clauses/statement.ts';

/** Statements with the same key say the same of their groups. */
function keyOf({ predicate }: Statement): string {
  return predicate.says === 'leave' && predicate.level === 'voluntary' ? 'voluntary' : predicate.says;
}

/** "Evacuation of coastal areas" and "orders partly lifted" name nobody beside a clause that names zones. */
function withoutVaguePlaces(all: Statement[]): Statement[] {
  const withZones = new Set(all.filter(({ groups }) => groups.some(({ zone }) => zone)).map(keyOf));
  return all.map((statement): Statement => {
    const { predicate, groups } = statement;
    const hasNoStrength =
      predicate.says === 'leave' && (predicate.firmness === 'bare' || predicate.firmness === 'order');
    const isSummary =
      statement.mayBeSummary &&
      (withZones.has(keyOf(statement)) || (hasNoStrength && withZones.has('voluntary')));
    return isSummary
      ? { ...statement, groups: groups.filter(({ place }) => !place), scope: 'area' }
      : statement;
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

/** `texts` has the statements of each of the message's texts. */
export const withoutSummaries = (texts: readonly Statement[][]): Statement[] =>
  withoutVaguePlaces(withoutShortenedZones(texts));
