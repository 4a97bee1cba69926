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

/** Left wholly empty, its readers get the English. */
const Translation = z
  .object({ title: line(LONGEST_TITLE), body: paragraphs(LONGEST_BODY) })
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

export const UpdateContent = z.object({
  en: z.object({
    title: line(LONGEST_TITLE, 'Write a title.'),
    body: paragraphs(LONGEST_BODY, 'Write the text.'),
  }),
  es: Translation,
  ht: Translation,
  severity: Severity,
  clipId: ClipId.nullable().default(null),
});
export type UpdateContent = z.infer<typeof UpdateContent>;

export function wordingIn(content: UpdateContent, language: Language): Wording {
  return content[language].title ? content[language] : content.en;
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
  retraction: { at: Instant; reason: string } | null;
  /** Its pushes to the area: none for the feed alone, and more than one if it was corrected while sending. */
  pushIds: string[];
  /** The pushes of its corrections. */
  followUpIds: string[];
}
