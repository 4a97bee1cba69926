import type { AlertText, WarningAlert } from '@storm/core/alerts/alert';
import type { Language } from '@storm/core/language';

export interface OfficialText extends AlertText {
  lang: Language;
}

/** The sender's own words: in Spanish for a Spanish reader if it sent any, and never translated by us. */
export function officialText(alert: WarningAlert, language: Language): OfficialText {
  const { headline, description, instruction } = alert;
  return language === 'es' && alert.spanish
    ? { ...alert.spanish, lang: 'es' }
    : { headline, description, instruction, lang: 'en' };
}
