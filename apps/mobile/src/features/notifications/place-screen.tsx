import { PushSource } from '@storm/core/push/kinds';
import { choiceStrings } from '@storm/strings/notification-choices';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { Section } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { choices, choicesAt, chooseAt, withMember } from './choices.ts';
import { SeverityChoice } from './severity-choice.tsx';
import { UnsentStrip } from './unsent-strip.tsx';

export function PlaceNotificationsScreen(): ReactNode {
  const t = useStrings(choiceStrings);
  const { place: id } = useLocalSearchParams<{ place: string }>();
  const place = usePlaces().find((saved) => saved.id === id);
  const chosen = useAtomValue(choices.atom);
  if (!place) return <Redirect href="/settings/notifications" />;

  const { sourcesOff, minSeverity = chosen.minSeverity } = choicesAt(chosen, id);
  return (
    <Screen title={place.name}>
      <UnsentStrip />
      <Section title={t.notifyMeFrom}>
        {PushSource.options.map((source) => (
          <ToggleRow
            key={source}
            title={t.sources[source].name}
            detail={t.sources[source].sends}
            value={!sourcesOff.includes(source)}
            onChange={(wanted) =>
              chooseAt(id, (before) => ({ sourcesOff: withMember(before.sourcesOff, source, !wanted) }))
            }
          />
        ))}
      </Section>
      {/* Choosing the general level makes the place follow it again. */}
      <SeverityChoice
        value={minSeverity}
        onChange={(value) =>
          chooseAt(id, () => ({ minSeverity: value === chosen.minSeverity ? undefined : value }))
        }
      />
    </Screen>
  );
}
