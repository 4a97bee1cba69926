import { LONGEST_BODY, LONGEST_TITLE, LONGEST_UPDATE_HOURS } from '@storm/core/console/update';
import type { ReactNode } from 'react';
import { ChoiceField, durationsUpTo, TextField, type Option } from '../ui/fields.tsx';
import { TranslationFields } from './translation-fields.tsx';

const SEVERITIES: Option[] = [
  { value: 'minor', label: 'Minor', detail: 'Silent. Most phones leave it out.' },
  { value: 'moderate', label: 'Moderate', detail: 'Reaches default settings.' },
  { value: 'severe', label: 'Severe', detail: 'Also reaches stricter ones.' },
  { value: 'extreme', label: 'Extreme', detail: 'Wakes people up.' },
];

const NO_WORDS = { title: '', body: '' };

export const BLANK_CONTENT = { en: NO_WORDS, es: NO_WORDS, ht: NO_WORDS, severity: 'moderate' } as const;

export const DURATIONS = durationsUpTo(LONGEST_UPDATE_HOURS);

/** The fields that an update, a correction and a template share. `children` come before the translations. */
export function ContentFields({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <TextField name="content.en.title" label="Title" most={LONGEST_TITLE} />
      <TextField
        name="content.en.body"
        label="Text"
        hint="Start with what to do: a push shows only the first lines."
        most={LONGEST_BODY}
        rows={6}
      />
      <ChoiceField name="content.severity" label="Severity" options={SEVERITIES} />
      {children}
      <div className="rows">
        <TranslationFields language="es" />
        <TranslationFields language="ht" />
      </div>
    </>
  );
}
