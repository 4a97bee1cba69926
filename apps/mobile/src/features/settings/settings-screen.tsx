import { settingsStrings } from '@storm/strings/settings';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { lowData } from '@/data/preferences.ts';
import { NotificationsSection } from '@/features/notifications/notifications-section.tsx';
import { UnsentStrip } from '@/features/notifications/unsent-strip.tsx';
import { privacyUrl } from '@/features/places/privacy-link.tsx';
import { PaletteRow } from '@/features/radar/palette-row.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { DisplayChoices } from './display-choices.tsx';
import { LanguageChoice } from './language-choice.tsx';
import { PlacesSection } from './places-section.tsx';

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Screen title={useStrings(shellStrings).settings}>
      <UnsentStrip />
      <PlacesSection />
      <NotificationsSection />
      <Section title={t.language}>
        <Block>
          <LanguageChoice />
          <Text variant="small" ink="quietInk">
            {t.languageNote}
          </Text>
        </Block>
      </Section>
      <Section title={t.display}>
        <DisplayChoices />
        <PaletteRow />
        <ToggleRow
          title={t.lowData}
          detail={t.lowDataDetail}
          value={useAtomValue(lowData.atom)}
          onChange={lowData.set}
        />
      </Section>
      <Section title={t.about}>
        <LinkRow title={t.privacyPolicy} url={privacyUrl()} />
        <Block>
          {[t.keepEmergencyAlerts, t.privacy, t.credits].map((paragraph) => (
            <Text key={paragraph} variant="small" ink="quietInk">
              {paragraph}
            </Text>
          ))}
        </Block>
      </Section>
    </Screen>
  );
}
