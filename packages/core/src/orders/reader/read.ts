// Reads a county's message: tokens, terms, clauses, then what each clause says and of whom, then directives.
import { toInstant } from '../../time.ts';
import type { LocalMessage } from '../local-message.ts';
import type { Reading } from '../order.ts';
import { directivesOf, type Frame } from './directives.ts';
import { isTest } from './is-test.ts';
import { statementsOf } from './statements.ts';
import { kinds, localNamesOf, termsOf } from './terms.ts';
import { deadlineOf, instantsOf, type WrittenTime } from './times.ts';

export interface County {
  name: string;
  /** As the state's map names them. Empty if it has none there. */
  zones: readonly string[];
  timeZone: string;
}

const OF_EVACUATING = kinds('evacuation mandatory voluntary leave');

function textsOf({ headline, description, instruction, phoneTexts, spanish }: LocalMessage): string[] {
  const own = [headline, description, instruction ?? '', ...phoneTexts];
  const isBlank = own.every((text) => !text.trim());
  const texts = isBlank && spanish ? [spanish.headline, spanish.description, spanish.instruction ?? ''] : own;
  return [...new Set(texts)];
}

/** What a local authority's message tells whom to do. */
export function readOrder(message: LocalMessage, county: County): Reading {
  if (isTest(message)) return { directives: [], isIncident: false };
  const { codes, responses } = message;
  const sent = Date.parse(message.sent);
  const names = localNamesOf(county.name, county.zones);
  const isLater = (time: WrittenTime): boolean => (instantsOf(time, sent, county.timeZone)[0] ?? 0) > sent;

  const texts = textsOf(message).map((text) => termsOf(text, names));
  const terms = texts.flat();
  const isCodedToLeave = codes.includes('EVI') || responses.includes('Evacuate');
  const isIncident = terms.some(({ kind }) => kind === 'incident');
  const frame: Frame = {
    isCodedToLeave,
    isCodedToShelter: codes.includes('SPW') || responses.includes('Shelter'),
    isCodedAllClear: responses.includes('AllClear'),
    isOfEvacuating: isCodedToLeave || terms.some(({ kind }) => OF_EVACUATING.has(kind)),
    speaksOfShelters:
      !codes.includes('SPW') &&
      terms.some(({ kind, word }) => kind === 'topic' && /^(shelter|refugio)/.test(word)),
    isIncident,
    isCancel: message.isCancel,
    isFollowUp: message.references.length > 0,
    zones: county.zones,
    areaGroups: termsOf(message.areaDesc, names).flatMap(({ zones = [] }) => zones.map((zone) => ({ zone }))),
    deadlineOf: (time) => {
      const deadline = deadlineOf(time, sent, county.timeZone);
      return deadline === undefined ? undefined : toInstant(deadline);
    },
  };
  const statements = texts.flatMap((text) => statementsOf(text, isLater));
  return { directives: directivesOf(statements, frame), isIncident };
}
