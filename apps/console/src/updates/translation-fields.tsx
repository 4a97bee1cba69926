import {
  isOutdated,
  LONGEST_BODY,
  LONGEST_TITLE,
  type Translated,
  type UpdateWords,
} from '@storm/core/console/update';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { LANGUAGE_NAMES } from '../bulletins/previews.tsx';
import { TextField } from '../ui/fields.tsx';
import { Tag } from '../ui/signs.tsx';

/** A translation, which falls behind when the English changes after it. Typing in it brings it up to date. */
export function TranslationFields({ language }: { language: Translated }): ReactNode {
  const { getFieldState, formState, setValue } = useFormContext();
  const words: UpdateWords = useWatch({ name: 'content' });
  const [path, name] = [`content.${language}`, LANGUAGE_NAMES[language]];
  const { title, translates } = words[language];
  const [isOpen, setOpen] = useState(false);
  const isBehind = isOutdated(words, language);
  const markCurrent = (): void => setValue(`${path}.translates`, { ...words.en });
  return (
    <details
      open={isOpen || isBehind || getFieldState(path, formState).invalid}
      onToggle={({ currentTarget }) => setOpen(currentTarget.open)}
    >
      <summary>
        {name} {isBehind ? <Tag tone="watch">Outdated</Tag> : title ? <Tag>Written</Tag> : '(optional)'}
      </summary>
      <div className="stack" onInput={markCurrent}>
        {isBehind && (
          <div className="behind stack tight">
            <p>
              <b>The English has changed.</b> {name} readers get the English until you change this text or
              confirm it.
            </p>
            {translates?.title && (
              <p className="quiet excerpt">
                It translates: {translates.title}. {translates.body}
              </p>
            )}
            <div className="buttons">
              <button type="button" onClick={markCurrent}>
                The {name} is still right
              </button>
            </div>
          </div>
        )}
        <TextField name={`${path}.title`} label={`${name} title`} most={LONGEST_TITLE} lang={language} />
        <TextField
          name={`${path}.body`}
          label={`${name} text`}
          most={LONGEST_BODY}
          rows={4}
          lang={language}
        />
      </div>
    </details>
  );
}
