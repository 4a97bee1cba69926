import { LONGEST_BODY, LONGEST_TITLE } from '@storm/core/console/update';
import type { Language } from '@storm/core/language';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { LANGUAGE_NAMES } from '../bulletins/previews.tsx';
import { ChoiceField, TextField, type Option } from '../ui/fields.tsx';
import { ClipField } from './clip-field.tsx';

const SEVERITIES: Option[] = [
  { value: 'minor', label: 'Minor', detail: 'Silent. Most phones leave it out.' },
  { value: 'moderate', label: 'Moderate', detail: 'Reaches default settings.' },
  { value: 'severe', label: 'Severe', detail: 'Also reaches stricter ones.' },
  { value: 'extreme', label: 'Extreme', detail: 'Wakes people up.' },
];

function Translation({ language }: { language: Language }): ReactNode {
  const { getValues, getFieldState, formState } = useFormContext();
  const [path, name] = [`content.${language}`, LANGUAGE_NAMES[language]];
  const [wasWritten] = useState(() => Boolean(getValues(`${path}.title`) || getValues(`${path}.body`)));
  const [isOpen, setOpen] = useState(wasWritten);
  return (
    <details
      open={isOpen || getFieldState(path, formState).invalid}
      onToggle={({ currentTarget }) => setOpen(currentTarget.open)}
    >
      <summary>{name} (optional)</summary>
      <div className="stack">
        <TextField name={`${path}.title`} label={`${name} title`} most={LONGEST_TITLE} lang={language} />
        <TextField
          name={`${path}.body`}
          label={`${name} text`}
          most={LONGEST_BODY}
          rows={5}
          lang={language}
        />
      </div>
    </details>
  );
}

/** The fields that a new update and a correction share. `children` come before the optional ones. */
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
        <Translation language="es" />
        <Translation language="ht" />
      </div>
      <ClipField />
    </>
  );
}
