import type { Language } from '@storm/core/language';

/** One subject's wording in every language. A string with blanks to fill is a function. */
export type Strings<Texts> = Record<Language, Texts>;

/** English sets the shape, so a missing translation is a type error. */
export function defineStrings<Texts>(strings: { en: Texts } & Strings<NoInfer<Texts>>): Strings<Texts> {
  return strings;
}
