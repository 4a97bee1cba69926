// Reads a county's message in three steps, each a folder:
//   words       the text as terms, by the vocabulary in english.ts and spanish.ts and the county's own zones
//   clauses     the terms as statements, each of which says one thing of some groups
//   directives  all the statements, with the message's codes, as what each group is to do
import { toInstant } from '../../time.ts';
import type { LocalMessage } from '../local-message.ts';
import type { Directive, Reading } from '../order.ts';
import type { Statement } from './clauses/statement.ts';
import { isTelling, statementsOf } from './clauses/statements.ts';
import { inDoubt } from './directives/doubts.ts';
import { onMap } from './directives/on-map.ts';
import { toLeave } from './directives/leave.ts';
import { toLift } from './directives/lift.ts';
import type { Scene } from './directives/scene.ts';
import { toShelter } from './directives/shelter.ts';
import { withoutSummaries } from './directives/summaries.ts';
import { distinct } from './distinct.ts';
import { isIncident } from './incident.ts';
import { isTest } from './is-test.ts';
import { has } from './words/kinds.ts';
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

function textsOf({ headline, description, instruction, phoneTexts, spanish }: LocalMessage): string[] {
  const own = [headline, description, instruction ?? '', ...phoneTexts];
  const isBlank = own.every((text) => !text.trim());
  return [
    ...new Set(isBlank && spanish ? [spanish.headline, spanish.description, spanish.instruction ?? ''] : own),
  ];
}

function directivesOf(scene: Scene): Directive[] {
  const leaving = toLeave(scene);
  const told = [...leaving, ...toShelter(scene, leaving)];
  const read = [...toLift(scene, told), ...told];
  return distinct([...read, ...inDoubt(scene, read)]);
}

/** What is said of another county is left out. If nothing is said of ours, it may have been meant for us. */
function ownDirectivesOf(scene: Scene): Directive[] {
  const isForeign = (statement: Statement): boolean =>
    !!statement.isOfOtherCounty && isTelling(statement) && !statement.predicate.says.startsWith('not');
  if (!scene.statements.some(isForeign)) return directivesOf(scene);
  const own = scene.statements.filter(({ isOfOtherCounty }) => !isOfOtherCounty);
  if (
    own.some(
      (statement) =>
        isTelling(statement) && (statement.groups.length || statement.predicate.says === 'notOrdered'),
    )
  )
    return directivesOf({ ...scene, statements: own });
  return distinct(directivesOf(scene).map((directive) => ({ ...directive, isDoubtful: true as const })));
}

/** What a local authority's message tells whom to do. */
export function readOrder(message: LocalMessage, { name, zones, timeZone }: County): Reading {
  const { codes, responses } = message;
  if (isTest(message) || codes.some((code) => NEVER_ORDERS.has(code)))
    return { directives: [], isIncident: false };

  const sent = Date.parse(message.sent);
  const names = localNamesOf(name, zones);
  const termsByText = textsOf(message).map((text) => termsOf(text, names));
  const isLater = (time: WrittenTime): boolean => (instantsOf(time, sent, timeZone)[0] ?? 0) > sent;
  const statementsByText = termsByText.map((terms) => statementsOf(terms, isLater));
  const terms = termsByText.flat();

  const isCodedToLeave = codes.includes('EVI') || responses.includes('Evacuate');
  // Senders also choose the response Shelter to say that shelters are open.
  const isOfShelters =
    terms.some(({ kind, word }) => kind === 'topic' && /^(shelter|refugio)/.test(word)) &&
    (!has(terms, 'indoors') || terms.some(({ word }) => word.startsWith('open')));
  const scene: Scene = {
    statements: withoutSummaries(statementsByText),
    isCodedToLeave,
    isCodedToShelter: codes.includes('SPW') || (responses.includes('Shelter') && !isOfShelters),
    isCodedAllClear: responses.includes('AllClear'),
    isOfEvacuating:
      isCodedToLeave ||
      has(terms, 'evacuation', 'leave', 'return') ||
      terms.some(({ word }) => word.startsWith('evac')) ||
      (has(terms, 'mandatory', 'voluntary', 'order') && has(terms, 'zone')),
    isIncident: isIncident(codes, terms, statementsByText),
    isCancel: message.isCancel,
    isFollowUp: message.references.length > 0,
    isCorrection: has(terms, 'correction'),
    hasPolygon: message.polygon !== null,
    zones,
    areaZones: distinct(
      termsOf(message.areaDesc, names).flatMap((term) =>
        term.isBare === undefined ? [] : term.zones!.map((zone) => ({ zone })),
      ),
    ),
    deadlineOf: (time) => {
      const deadline = deadlineOf(time, sent, timeZone);
      return deadline === undefined ? undefined : toInstant(deadline);
    },
  };
  return { directives: onMap(ownDirectivesOf(scene), zones), isIncident: scene.isIncident };
}
