import { settingsStrings } from '@storm/strings/settings';
import { Language } from '@storm/core/language';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { language } from '@/data/preferences.ts';
import { Choice } from '@/ui/choice.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Each language is named in its own words, for someone who cannot read the present one. */
const OPTIONS = Language.options.map((value) => ({ value, label: settingsStrings[value].ownName }));

export function LanguageChoice(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Choice
      label={t.language}
      options={OPTIONS}
      value={useAtomValue(language.atom)}
      onChange={language.set}
    />
  );
}
