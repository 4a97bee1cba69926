import { z } from 'zod';
import type { Wording } from '../push/message.ts';
import type { Instant } from '../time.ts';
import { NewUpdate } from './bulletin.ts';
import { line } from './text.ts';
import { isOutdated, UpdateContent, type Translated, type UpdateWords } from './update.ts';
import { Basis, versionOf, type Version } from './version.ts';
import { wordingFacts } from './versions.ts';

export const LONGEST_TEMPLATE_NAME = 60;
export const MOST_TEMPLATES = 100;

export const TemplateId = z.string().regex(/^[\w-]{1,64}$/);

export const TemplateChange = z.object({
  basis: Basis,
  name: line(LONGEST_TEMPLATE_NAME, 'Give it a name.'),
  content: UpdateContent.omit({ clipId: true }),
  lastsHours: NewUpdate.shape.lastsHours,
});
export type TemplateChange = z.infer<typeof TemplateChange>;

/** Words for an update that the team keeps ready. They may have blanks, such as `{place}`. */
export interface Template extends Omit<TemplateChange, 'basis'> {
  id: string;
  /** Null for one that came with the server and is unchanged. */
  saved: { by: string; at: Instant } | null;
}

export function versionOfTemplate(template: Template | undefined): Version {
  if (!template) return [];
  const { name, content, lastsHours, saved } = template;
  return versionOf([
    { label: 'Name', text: name, field: 'name' },
    ...wordingFacts(content),
    { label: 'Severity', text: content.severity, field: 'content.severity' },
    { label: 'Hours', text: String(lastsHours) },
    { label: 'Saved by', text: saved?.by ?? '', at: saved?.at },
  ]);
}

const BLANK = /\{([^{}\n]{1,30})\}/g;

/** Each once, in the order in which they are read. */
export function blanksIn({ en, es, ht }: UpdateWords): string[] {
  const text = [en, es, ht].map(({ title, body }) => `${title}\n${body}`).join('\n');
  return [...new Set(Array.from(text.matchAll(BLANK), ([, name]) => name!))];
}

/** One value fills its blank in every language, so a translation that was current stays so. */
export function fillBlanks(template: Template, values: ReadonlyMap<string, string>): Template {
  const words = template.content;
  const fill = (text: string): string => text.replace(BLANK, (blank, name) => values.get(name) ?? blank);
  const filled = ({ title, body }: Wording): Wording => ({ title: fill(title), body: fill(body) });
  const en = filled(words.en);
  const translation = (language: Translated): UpdateWords[Translated] => ({
    ...filled(words[language]),
    translates: isOutdated(words, language) ? words[language].translates : en,
  });
  return { ...template, content: { ...words, en, es: translation('es'), ht: translation('ht') } };
}
