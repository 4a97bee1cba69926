import type { Language } from '@storm/core/language';
import type { Reader } from '@storm/strings/format';
import type { Quote } from '@storm/strings/order-wording';
import { shellStrings } from '@storm/strings/shell';
import { clip, short } from './detail.ts';
import { html, type Content, type Html } from './html.ts';

export function quote(text: string, language: Language, characters: number, reader: Reader): Content {
  if (!text || characters === 0) return false;
  const isUntranslated = language === 'en' && reader.language !== 'en';
  return html`${isUntranslated && html`<small>${shellStrings[reader.language].inEnglish}</small>`}
    <blockquote lang="${language}">${clip(text, characters)}</blockquote>`;
}

/** A county's order or notice, or an update, under its title. */
export function countyWords(
  { title, text, language, byline }: Quote,
  characters: number,
  reader: Reader,
): Html {
  return html`<h3>${short(title)}</h3>
    ${quote(text, language, characters, reader)}
    <p>${clip(byline, 180)}</p>`;
}
