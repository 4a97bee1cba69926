import { z } from 'zod';

/** Word writes a soft line break as a vertical tab and a page break as a form feed. */
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Word's list bullet, which only its Symbol font can draw. */
const SYMBOL_BULLET = /\uf0b7/g;
/** A terminal's colours and links. Dropping their control characters alone would leave "[31m". */
// oxlint-disable-next-line no-control-regex
const TERMINAL_CODE = /(?:\x1b\[|\x9b)[0-?]*[ -/]*[@-~]|\x1b\][^\x07\x1b]*(?:\x07|\x1b\\)/g;
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\ufeff\u200b\p{Bidi_Control}]/gu;

/** Text as it reads, without what the program that it came from put in. */
export function tidy(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(SYMBOL_BULLET, '•')
    .replace(TERMINAL_CODE, '')
    .replace(UNPRINTABLE, '')
    .normalize()
    .trim();
}

/** An emoji is one character to its author, though two to JavaScript. */
export const lengthOf = (text: string): number => Array.from(text).length;

function limited(most: number, clean: (text: string) => string, missing: string | undefined): z.ZodString {
  return z
    .string({ error: missing })
    .overwrite(clean)
    .min(missing ? 1 : 0, missing)
    .refine((text) => lengthOf(text) <= most, `Shorten it to ${most} characters.`);
}

/** Text of several lines, however it was pasted. It is required if `missing` says how to ask for it. */
export function paragraphs(most: number, missing?: string): z.ZodString {
  return limited(most, tidy, missing);
}

/** Like `paragraphs`, but line breaks become spaces. */
export function line(most: number, missing?: string): z.ZodString {
  return limited(most, (text) => tidy(text).replace(/\s+/g, ' '), missing);
}
