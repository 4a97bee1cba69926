import type { LocalMessage } from '../local-message.ts';

type Words = Pick<
  LocalMessage,
  'event' | 'codes' | 'headline' | 'description' | 'instruction' | 'phoneTexts'
>;

const TEST_CODES = ['RWT', 'RMT', 'NPT', 'DMO'];
const DENIED = /\bnot (a|an) (test|drill|exercise)\b/i;
const DECLARED = /\bthis is (only |just )?(a|an) (test|drill|exercise)\b|\btest\W{1,3}test\b/i;

/** Whether a message that was sent as real says that it is only a test or an exercise. */
export function isTest({ event, codes, headline, description, instruction, phoneTexts }: Words): boolean {
  const words = [event, headline, description, instruction ?? '', ...phoneTexts].join('\n');
  return !DENIED.test(words) && (DECLARED.test(words) || codes.some((code) => TEST_CODES.includes(code)));
}
