// Reads a county's message in three steps, each a folder:
//   words       the text as terms, by the vocabulary in english.ts and spanish.ts and the county's own zones
//   clauses     the terms as statements, each of which says one thing of some groups
//   directives  all the statements, with the message's codes, as what each group is to do
// It fails safe. A clause is certain only with no words left over (clauses/left-over.ts, directives/proof.ts), whoever
// is named is spared only in plain words (doubts.ts), and a second, simpler reading must agree (second-reading.ts).
// To teach it a wording, add a line to test/wordings and, most often, a word to the vocabulary.
import { toInstant } from '../../time.ts';
import type { LocalMessage } from '../local-message.ts';
import type { Reading } from '../order.ts';
import { splitAtStops } from './clauses/sentences.ts';
import { statementsOf } from './clauses/statements.ts';
import { directivesOf } from './directives/index.ts';
import type { Scene } from './directives/scene.ts';
import { withoutSummaries } from './directives/summaries.ts';
import { distinct } from './distinct.ts';
import { isIncident } from './incident.ts';
import { isTest } from './is-test.ts';
import { asCallForCover, isCallForCover } from './tornado.ts';
import { has, type Terms } from './words/kinds.ts';
import { localNamesOf, termsOf } from './words/terms.ts';
import { deadlineOf, instantsOf, type WrittenTime } from './words/times.ts';

export interface County {
  name: string;
  /** As the state's map names them. Empty if it has none there. */
  zones: readonly string[];
  timeZone: string;
}

/** Missing people and 911 outages, whose words can only mislead. */
const NEVER_ORDERS = new Set(['CAE', 'BLU', 'MEP', 'TOE']);

/** The headline first. */
function textsOf({ headline, description, instruction, phoneTexts, spanish }: LocalMessage): string[] {
  const own = [headline, description, instruction ?? '', ...phoneTexts];
  if (spanish && own.every((text) => !text.trim()))
    return [spanish.headline, spanish.description, spanish.instruction ?? ''];
  return [...new Set(own)];
}

const hasStem = (terms: Terms, stem: string): boolean => terms.some(({ word }) => word.startsWith(stem));

const speaksOfEvacuating = (terms: Terms): boolean =>
  has(terms, 'evacuation', 'leave', 'return') ||
  hasStem(terms, 'evac') ||
  (has(terms, 'mandatory', 'voluntary', 'order') && has(terms, 'zone') && !has(terms, 'topic'));

/** Senders also choose the response Shelter to say that shelters are open. */
function speaksOfShelters(terms: Terms): boolean {
  const topics = terms.filter(({ kind }) => kind === 'topic');
  return (
    (hasStem(topics, 'shelter') || hasStem(topics, 'refugio')) &&
    (hasStem(terms, 'open') || !has(terms, 'indoors'))
  );
}

function vouchedBy({ codes, responses, references }: LocalMessage): Scene['vouchesFor'] {
  const isFirst = !references.length && !responses.includes('AllClear');
  if (responses.includes('Evacuate') || (isFirst && codes.includes('EVI'))) return 'leave';
  return responses.includes('Shelter') || (isFirst && codes.includes('SPW')) ? 'shelter' : undefined;
}

/** What a local authority's message tells whom to do. */
export function readOrder(message: LocalMessage, { name, zones, timeZone }: County): Reading {
  const { codes, responses } = message;
  if (isTest(message) || codes.some((code) => NEVER_ORDERS.has(code)))
    return { directives: [], isIncident: false };

  const sent = Date.parse(message.sent);
  const isLater = (time: WrittenTime): boolean => (instantsOf(time, sent, timeZone)[0] ?? 0) > sent;
  const names = localNamesOf(name, zones);
  const termsByText = textsOf(message).map((text) => termsOf(text, names));
  const statementsByText = termsByText.map((terms) => statementsOf(terms, isLater));

  const terms = termsByText.flat();
  const areaZones = termsOf(message.areaDesc, names).flatMap((term) => term.zones ?? []);
  const isCodedToLeave = codes.includes('EVI') || responses.includes('Evacuate');
  const statements = withoutSummaries(statementsByText);
  const isTornado = !isCodedToLeave && isCallForCover(statements);
  const scene = {
    statements: isTornado ? statements.map(asCallForCover) : statements,
    sentences: termsByText.flatMap(splitAtStops),
    isCodedToLeave,
    isCodedToShelter: codes.includes('SPW') || (responses.includes('Shelter') && !speaksOfShelters(terms)),
    vouchesFor: vouchedBy(message),
    isCodedAllClear: responses.includes('AllClear'),
    isOfEvacuating: isCodedToLeave || speaksOfEvacuating(terms),
    isIncident: isTornado || isIncident(codes, terms, statementsByText),
    isCancel: message.isCancel,
    isFollowUp: message.references.length > 0,
    isCorrection: has(terms, 'correction'),
    hasPolygon: message.polygon !== null,
    zones,
    areaZones: distinct(areaZones.map((zone) => ({ zone }))),
    deadlineOf: (time: WrittenTime) => {
      const deadline = deadlineOf(time, sent, timeZone);
      return deadline === undefined ? undefined : toInstant(deadline);
    },
  };
  return { directives: directivesOf(scene), isIncident: scene.isIncident };
}
