// Whether a message is for a fire, a leak or the like. Such an order lasts only as long as its message.
import type { Statement } from './clauses/statement.ts';
import { isTelling } from './clauses/statements.ts';
import { has, NAMED, type Term } from './words/kinds.ts';

/** Fire, hazardous materials, law enforcement, nuclear plant and radiological warnings. */
const INCIDENT_CODES = new Set(['FRW', 'HMW', 'LEW', 'NUW', 'RHW']);

/** `texts` has the statements of each of the message's texts. */
export function isIncident(
  codes: readonly string[],
  terms: readonly Term[],
  texts: readonly Statement[][],
): boolean {
  if (codes.some((code) => INCIDENT_CODES.has(code))) return true;
  const [isOfStorm, namesZones] = [has(terms, 'storm'), has(terms, 'zone', 'allZones')];
  if (isOfStorm && namesZones) return false;
  // A storm's order may warn of fires further down. An incident's leads with its cause, or gives it as the reason.
  const mustLead = isOfStorm || namesZones;
  const hasCause = texts.some((statements) =>
    statements.some(
      (statement, at) => statement.tellsOfIncident && (!mustLead || at === 0 || isTelling(statement)),
    ),
  );
  return (
    hasCause ||
    (has(terms, 'premises') &&
      !has(terms, 'storm', 'coast', 'countywide', 'tooLate', ...NAMED) &&
      texts.flat().some(({ groups }) => groups.length))
  );
}
