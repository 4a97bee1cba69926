import type { PlaceUpdate } from '@storm/core/feeds/place-update';
import { formatWhen, type Reader } from './format.ts';
import type { Quote } from './order-wording.ts';
import { situationStrings } from './situation.ts';

/** A storm center update in the reader's language, or in English where it has no such translation. */
export function quoteUpdate(update: PlaceUpdate, reader: Reader): Quote {
  const { language } = reader;
  const { author, areaDesc, publishedAt, correctedAt, translations } = update;
  const translation = language === 'en' ? undefined : translations[language];
  const { title, body } = translation ?? update;
  const when = formatWhen(correctedAt ?? publishedAt, reader, { zone: true });
  return {
    title,
    text: body,
    language: translation ? language : 'en',
    byline: `${correctedAt ? situationStrings[language].update.corrected(when) : when}, ${author}, ${areaDesc}`,
  };
}
