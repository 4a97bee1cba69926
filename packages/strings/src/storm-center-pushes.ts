import type { Language } from '@storm/core/language';
import type { Wording } from '@storm/core/push/message';
import { defineStrings } from './define.ts';

/** The words that the server puts around what staff write. */
export const stormCenterPushStrings = defineStrings({
  en: {
    test: (title: string) => `TEST: ${title}`,
    /** So that staff's word on a warning does not pass for a new one. */
    about: (event: string) => `Update: ${event}`,
    correction: (title: string) => `Correction: ${title}`,
    retraction: (title: string) => `Retracted: ${title}`,
    disregard: 'Disregard this update.',
  },
  es: {
    test: (title) => `PRUEBA: ${title}`,
    about: (event) => `Novedad: ${event}`,
    correction: (title) => `Corrección: ${title}`,
    retraction: (title) => `Retirado: ${title}`,
    disregard: 'No tenga en cuenta este aviso.',
  },
  ht: {
    test: (title) => `TÈS: ${title}`,
    about: (event) => `Nouvèl: ${event}`,
    correction: (title) => `Koreksyon: ${title}`,
    retraction: (title) => `Anile: ${title}`,
    disregard: 'Pa okipe mesaj sa a.',
  },
});

export function asCorrection({ title, body }: Wording, language: Language): Wording {
  return { title: stormCenterPushStrings[language].correction(title), body };
}
