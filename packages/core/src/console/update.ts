import { z } from 'zod';
import type { Language } from '../language.ts';
import type { Wording } from '../push/message.ts';
import { Severity } from '../severity.ts';
import type { Instant } from '../time.ts';
import type { Target } from './target.ts';
import { line, paragraphs } from './text.ts';

export const LONGEST_TITLE = 100;
export const LONGEST_BODY = 5000;
export const LONGEST_UPDATE_HOURS = 7 * 24;
export const LARGEST_CLIP_MB = 5;

export const TRANSLATED = ['es', 'ht'] as const;
export type Translated = (typeof TRANSLATED)[number];

/** Words as they are stored, however long, so that a stray space is no difference. */
const Tidied = z.object({ title: line(Infinity), body: paragraphs(Infinity) });

/** Left wholly empty, its readers get the English. */
const Translation = z
  .object({
    title: line(LONGEST_TITLE),
    body: paragraphs(LONGEST_BODY),
    /** The English that it was written or checked against. Without it, the English beside it. */
    translates: Tidied.optional(),
  })
  .refine(({ title, body }) => title || !body, {
    path: ['title'],
    error: 'Add the title in this language too.',
  })
  .refine(({ title, body }) => body || !title, {
    path: ['body'],
    error: 'Add the text in this language too.',
  })
  .default({ title: '', body: '' });

export const ClipId = z.string().regex(/^[\w-]{43}\.(mp3|m4a|wav)$/, 'Upload the clip again.');

export const UpdateWords = z.object({
  en: z.object({
    title: line(LONGEST_TITLE, 'Write a title.'),
    body: paragraphs(LONGEST_BODY, 'Write the text.'),
  }),
  es: Translation,
  ht: Translation,
});
export type UpdateWords = z.infer<typeof UpdateWords>;

export const UpdateContent = UpdateWords.extend({
  severity: Severity,
  clipId: ClipId.nullable().default(null),
});
export type UpdateContent = z.infer<typeof UpdateContent>;

const areSame = (a: Wording, b: Wording): boolean =>
  JSON.stringify(Tidied.parse(a)) === JSON.stringify(Tidied.parse(b));

/** The English has changed since this was translated. Its readers get the English until someone has checked it. */
export function isOutdated(words: UpdateWords, language: Translated): boolean {
  const { title, translates } = words[language];
  return !!title && !!translates && !areSame(translates, words.en);
}

/** Undefined for English, and where there is none that may be shown. */
export function translationIn(words: UpdateWords, language: Language): Wording | undefined {
  if (language === 'en' || !words[language].title || isOutdated(words, language)) return undefined;
  return { title: words[language].title, body: words[language].body };
}

export const wordingIn = (words: UpdateWords, language: Language): Wording =>
  translationIn(words, language) ?? words.en;

/** Each translation that is unchanged from `earlier` says which English it translates, so that it can fall behind. */
export function tracedTo<Words extends UpdateWords>(earlier: UpdateWords, words: Words): Words {
  const traced = (language: Translated): UpdateWords[Translated] => {
    const [was, is] = [earlier[language], words[language]];
    const isCarriedOver = is.title && !is.translates && areSame(was, is);
    return isCarriedOver ? { ...is, translates: was.translates ?? earlier.en } : is;
  };
  return { ...words, es: traced('es'), ht: traced('ht') };
}

/** A storm center update as it now stands, corrections included. */
export interface Update {
  id: string;
  content: UpdateContent;
  target: Target;
  areaDesc: string;
  author: string;
  publishedAt: Instant;
  expiresAt: Instant;
  correctedAt: Instant | null;
  /** `by` is a name, which earlier releases did not keep. */
  retraction: { at: Instant; reason: string; by?: string } | null;
  /** Its pushes to the area: none for the feed alone, and one more for each correction that has phones still to reach. */
  pushIds: string[];
  /** The pushes of its corrections. */
  followUpIds: string[];
}
