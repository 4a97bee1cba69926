import type { SavedLocation } from '@storm/core/places/place';
import { PushSource } from '@storm/core/push/kinds';
import { forecastStrings } from '@storm/strings/forecast';
import { MUTABLE_HAZARDS, choiceStrings } from '@storm/strings/notification-choices';
import { notificationStrings } from '@storm/strings/notifications';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { choices, choicesAt, choose, withMember } from './choices.ts';
import { PermissionSign } from './permission-sign.tsx';
import { QuietHours } from './quiet-hours.tsx';
import { SeverityChoice } from './severity-choice.tsx';
import { UnsentStrip } from './unsent-strip.tsx';

function PlaceRow({ place: { id, name } }: { place: SavedLocation }): ReactNode {
  const t = useStrings(choiceStrings);
  const chosen = useAtomValue(choices.atom);
  const { sourcesOff, minSeverity = chosen.minSeverity } = choicesAt(chosen, id);
  const off = PushSource.options
    .filter((source) => sourcesOff.includes(source))
    .map((source) => t.sources[source].name);
  const detail = `${t.severity.atLeast[minSeverity]}. ${off.length ? t.sourcesOff(off.join(', ')) : t.allSources}`;
  return (
    <Row
      title={name}
      detail={detail}
      onPress={() => router.push({ pathname: '/settings/notifications/[place]', params: { place: id } })}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const t = useStrings(choiceStrings);
  const { morning } = useStrings(forecastStrings);
  const { minSeverity, mutedHazards, morningSummary = false } = useAtomValue(choices.atom);
  const places = usePlaces();
  return (
    <Screen title={useStrings(notificationStrings).title}>
      <UnsentStrip />
      <PermissionSign />
      <SeverityChoice value={minSeverity} onChange={(value) => choose({ minSeverity: value })} />
      <QuietHours />
      <Section title={t.byPlace}>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </Section>
      <Section title={t.kinds}>
        <ToggleRow
          title={morning.setting}
          detail={morning.detail}
          value={morningSummary}
          onChange={(wanted) => choose({ morningSummary: wanted })}
        />
        {MUTABLE_HAZARDS.map((hazard) => (
          <ToggleRow
            key={hazard}
            title={t.hazards[hazard]}
            value={!mutedHazards.includes(hazard)}
            onChange={(wanted) =>
              choices.update((before) => ({
                ...before,
                mutedHazards: withMember(before.mutedHazards, hazard, !wanted),
              }))
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
