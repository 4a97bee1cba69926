// Local authorities write their messages freely and code them loosely, so their words have to be read.
import type { AlertText } from '@storm/core/alerts/alert';
import { MINUTE } from '@storm/core/time';
import type { Message } from './message.ts';

type Worded = AlertText & { event: string };

/** SAME event codes of tests and of searches for people. */
const LEFT_OUT_CODES = new Set(['RWT', 'RMT', 'NPT', 'DMO', 'NMN', 'CAE', 'MEP', 'BLU']);
const ABOUT_A_PERSON =
  /child abduction|\b(amber|silver|purple|blue|ashanti) alert|\bmissing(,| and| or|\/)? ?(endangered|persons?|child|adult|juvenile|teen|senior|elderly|man|woman|boy|girl|\d+.year)|endangered missing/i;
const A_TEST = /required (weekly|monthly) test|^test message|practice\/demo/i;

/** Missing-person messages hold personal details and are not about the weather. */
export function isLeftOut({ event, headline, description }: Worded, codes: string[]): boolean {
  return (
    codes.some((code) => LEFT_OUT_CODES.has(code)) ||
    A_TEST.test(event) ||
    ABOUT_A_PERSON.test(`${event}\n${headline}\n${description.slice(0, 160)}`)
  );
}

const RELAY_DELAY_MS = 30 * MINUTE;
const lettersOf = ({ description, headline }: AlertText): string =>
  (description || headline).toLowerCase().replace(/[^a-z\d]/g, '');

/** The weather service repeats local messages, under their own id or under a new one with a preface. */
export function isCopy(a: Message, b: Message): boolean {
  if (a.alert.id === b.alert.id) return true;
  if (Math.abs(Date.parse(a.alert.sent) - Date.parse(b.alert.sent)) > RELAY_DELAY_MS) return false;
  if (!a.counties.some((county) => b.counties.includes(county))) return false;
  const [shorter, longer] = [lettersOf(a.alert), lettersOf(b.alert)].sort((x, y) => x.length - y.length);
  return shorter !== '' && longer!.endsWith(shorter!);
}
