// Tests and exercises that were sent with the status Actual. Holding the word "test" does not make a message one.
import type { LocalMessage } from '../local-message.ts';
import { phraseAt, phrasesOf } from './words/phrases.ts';
import { tokensOf, type Token } from './words/tokens.ts';

type Words = Pick<
  LocalMessage,
  'event' | 'codes' | 'headline' | 'description' | 'instruction' | 'phoneTexts'
>;

const TEST_CODES = new Set(['RWT', 'RMT', 'NPT', 'DMO']);

const SIGNS = phrasesOf({
  denies: `not just|only? a|an? test|drill|exercise, no drill|test, no es una|un prueba|simulacro`,
  declares: `this|it message|alert? is|was only|just? a|an|our|the? test|drill|exercise,
    this|it message|alert? is|was only|just? a|an|our|the? scheduled|routine|required|annual|monthly|weekly|system|training|hurricane|evacuation|emergency|wea test|drill|exercise,
    part of a|an|our|the annual|statewide|scheduled|training? hurricane|evacuation? drill|exercise,
    test|drill|exercise|practice|training message|alert? only, testing 1|testing, is only practice, only|just a|an test|drill|exercise, test test, drill drill, exercise exercise,
    weekly|monthly|quarterly test, simulated evacuation|emergency|hurricane|order|alert,
    test of the|our|its? wireless|emergency|alert|alerting|ipaws|wea|notification|county,
    is|are testing|conducting the|our|its|a|an wireless|emergency|alert|alerting|ipaws|wea|notification|test|drill|exercise,
    for testing|training|exercise|test purposes, no|not actual|real emergency|evacuation, not a|an actual|real emergency|evacuation|alert|order,
    had this been a|an actual|real, if this were|was a|an actual|real, if this had been a|an actual|real,
    es solo|solamente? una|un prueba|simulacro|ejercicio, mensaje de prueba solamente`,
  /** It declares a test only as a label: "TEST: ...", "Monthly test". */
  labels:
    'test|testing|drill|exercise|prueba|simulacro, test|drill|exercise|practice|training message|alert, proficiency demonstration',
  means: 'test your|the|all|each, exercise extreme? caution|care',
  excuses:
    'no further? action is? required|needed|necessary, take no action, please disregard|ignore, do not act, do not take any? action',
});

const isMark = (token: Token | undefined): boolean =>
  !token || token.startsLine || !/^[a-z\d]/.test(token.word);

function signsIn(text: string): string[] {
  const tokens = tokensOf(text);
  const signs: string[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const sign = phraseAt(SIGNS, tokens, at);
    if (!sign) continue;
    const isLabel = (tokens[at]!.startsLine || isMark(tokens[at - 1])) && isMark(tokens[sign.end]);
    const isShouted =
      (at === 0 || sign.end === tokens.length) &&
      /^\s*TEST$/.test(tokens[at]!.text) &&
      tokens[sign.end]?.word !== 'your';
    signs.push(
      sign.meaning === 'labels' && (isLabel || isShouted || tokens[sign.end]?.word === ':')
        ? 'declares'
        : sign.meaning,
    );
    at = sign.end - 1;
  }
  return signs;
}

/** Whether a message that was sent as real says that it is only a test or an exercise. */
export function isTest({ event, codes, headline, description, instruction, phoneTexts }: Words): boolean {
  const signs = new Set([event, headline, description, instruction ?? '', ...phoneTexts].flatMap(signsIn));
  if (signs.has('denies')) return false;
  const isCoded = codes.some((code) => TEST_CODES.has(code));
  return isCoded || signs.has('declares') || (signs.has('labels') && signs.has('excuses'));
}
