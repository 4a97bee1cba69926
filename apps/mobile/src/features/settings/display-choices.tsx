import { settingsStrings } from '@storm/strings/settings';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { appearance, textScale } from '@/data/preferences.ts';
import { NamedChoice } from '@/ui/choice.tsx';
import { Block } from '@/ui/layout.tsx';
import { useStrings } from '@/ui/wording.ts';

const TEXT_SCALES = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function DisplayChoices(): ReactNode {
  const t = useStrings(settingsStrings);
  const appearances = (['system', 'light', 'dark'] as const).map((value) => ({
    value,
    label: t.appearances[value],
  }));
  return (
    <Block>
      <NamedChoice
        label={t.appearance}
        options={appearances}
        value={useAtomValue(appearance.atom)}
        onChange={appearance.set}
      />
      <NamedChoice
        label={t.textSize}
        options={TEXT_SCALES}
        value={useAtomValue(textScale.atom)}
        onChange={textScale.set}
      />
    </Block>
  );
}
