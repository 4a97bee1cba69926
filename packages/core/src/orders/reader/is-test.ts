// Tests and exercises that were sent with the status Actual. Holding the word "test" does not make a message one.
import type { LocalMessage } from '../local-message.ts';
import { phraseAt, phrasesOf } from './words/phrases.ts';
import { tokensOf, type Token } from './words/tokens.ts';

type Words = Pick<
  LocalMessage,
  'event' | 'codes' | 'headline' | 'description' | 'instruction' | 'phoneTexts'
>;

const TEST_CODES = new Set(['RWT', 'RMT', 'NPT', 'DMO']);

const TEST = 'test|drill|exercise';
const SORT =
  'scheduled|routine|required|annual|monthly|weekly|statewide|system|training|hurricane|evacuation';
const SYSTEM = 'wireless|emergency|alert|alerting|warning|ipaws|wea|notification|county';

const SIGNS = phrasesOf({
  denies: `not just|only? a|an? ${TEST}, no drill, this one? is real, no es una|un prueba|simulacro`,
  declares: `this|it message|alert? is|was only|just? a|an|our|the? ${SORT}? ${SORT}? ${TEST},
    part of a|an|our|the ${SORT}? ${SORT}? drill|exercise, is|are conducting a|an|our|its ${SORT}? ${TEST},
    ${TEST}|practice|training message|alert? only, only|just a|an ${TEST}, is only practice,
    test test, drill drill, exercise exercise, testing 1|testing, required weekly|monthly test,
    test of the|our|its? ${SYSTEM}, weekly|monthly|quarterly|annual test of, is|are testing the|our|its ${SYSTEM},
    simulated evacuation|emergency|hurricane|order|alert, for testing|training|exercise|test purposes,
    no actual|real emergency|evacuation, not a|an actual|real order|alert, this is not a|an actual|real emergency|evacuation|alert|order,
    had this been a|an actual|real, if this were|was a|an actual|real, if this had been a|an actual|real,
    es solo|solamente? una|un prueba|simulacro|ejercicio`,
  /** These declare a test only where they stand as a label, or beside an excuse. */
  names: `${SORT}? ${TEST}, ${TEST}|practice|training message|alert, prueba|simulacro, proficiency demonstration`,
  excuses: `no further? action is? required|needed|necessary, take no action, please disregard|ignore,
    do not act, do not take any? action, no need to shelter|evacuate|act|respond`,
  meansOther: `test your|the|all|each, exercise extreme? caution|care,
    this is a test of our|your resolve|patience|strength|resilience|community`,
});

const isMark = (token: Token | undefined): boolean => !token || !/^[a-z\d]/.test(token.word);

/** "TEST: ...", "*** Exercise ***", and "TEST" in capitals at either end of a text. */
function isLabel(tokens: readonly Token[], start: number, end: number): boolean {
  const isSetOff =
    (tokens[start]!.startsLine || isMark(tokens[start - 1])) &&
    (tokens[end]?.startsLine || isMark(tokens[end]));
  const isShouted = (start === 0 || end === tokens.length) && tokens[start]!.text.trim() === 'TEST';
  return isSetOff || isShouted || tokens[end]?.word === ':';
}

function signsIn(text: string): string[] {
  const tokens = tokensOf(text);
  const signs: string[] = [];
  for (let at = 0; at < tokens.length;) {
    const sign = phraseAt(SIGNS, tokens, at);
    if (sign)
      signs.push(sign.meaning === 'names' && isLabel(tokens, at, sign.end) ? 'declares' : sign.meaning);
    at = sign?.end ?? at + 1;
  }
  return signs;
}

/** Whether a message that was sent as real says that it is only a test or an exercise. */
export function isTest({ event, codes, headline, description, instruction, phoneTexts }: Words): boolean {
  const signs = new Set([event, headline, description, instruction ?? '', ...phoneTexts].flatMap(signsIn));
  if (signs.has('denies')) return false;
  const isCoded = codes.some((code) => TEST_CODES.has(code));
  return isCoded || signs.has('declares') || (signs.has('names') && signs.has('excuses'));
}
