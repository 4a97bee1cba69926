// Whether a message is for a fire, a leak or the like. Such an order lasts only as long as its message.
import type { Statement } from './clauses/statement.ts';
import { isTelling } from './clauses/statements.ts';
import { has, hasWord, type Terms } from './words/kinds.ts';

/** Fire, hazardous materials, law enforcement, nuclear plant and radiological warnings. */
const INCIDENT_CODES = new Set(['FRW', 'HMW', 'LEW', 'NUW', 'RHW']);

/** `texts` has the statements of each of the message's texts. */
export function isIncident(codes: readonly string[], terms: Terms, texts: readonly Statement[][]): boolean {
  if (codes.some((code) => INCIDENT_CODES.has(code))) return true;
  const [isOfStorm, namesZones] = [has(terms, 'storm'), has(terms, 'zone', 'allZones')];
  if (isOfStorm && namesZones) return false;

  // A storm's order may warn of fires further down. An incident's leads with its cause, or gives it as the reason.
  const mustLead = isOfStorm || namesZones || has(terms, 'tooLate', 'window') || hasWord(terms, /^winds$/);
  const isCause = (statement: Statement, at: number): boolean =>
    !!statement.tellsOfIncident && (!mustLead || at === 0 || isTelling(statement));
  if (texts.some((statements) => statements.some(isCause))) return true;

  // No county orders out one street for a hurricane.
  const groups = texts
    .flat()
    .filter(isTelling)
    .flatMap((statement) => statement.groups);
  return !isOfStorm && groups.length > 0 && groups.every(({ isPremises }) => isPremises);
}
