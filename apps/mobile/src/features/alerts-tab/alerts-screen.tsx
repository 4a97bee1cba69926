import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useStatus } from '@/features/alerts/status.ts';
import { UnsentStrip } from '@/features/notifications/unsent-strip.tsx';
import { AfterStorm } from '@/features/prepare/after-storm.tsx';
import { situationsAtom } from '@/features/situation/situations.tsx';
import { TropicsSection } from '@/features/storms/tropics-section.tsx';
import { Button } from '@/ui/button.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { PlaceSection } from './place-section.tsx';

export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStrings);
  const { tabs } = useStrings(shellStrings);
  const reader = useReader();
  const status = useStatus();
  const { places, freshness, data } = status;
  const sources = data?.localAlerts === 'fresh' ? t.checked : t.checkedWithoutLocal;
  // Advice for the days after a storm must not push a warning out of view.
  const isWarned = Object.values(useAtomValue(situationsAtom)).some(
    (situation) => situation?.level === 'warning' || situation?.level === 'emergency',
  );
  return (
    <Screen tab title={tabs.alerts} data={places.length ? status : undefined}>
      <UnsentStrip />
      {!isWarned && <AfterStorm />}
      {!places.length && (
        <Message icon={MapPin} title={t.noPlaces}>
          <Button look="solid" label={t.addPlace} onPress={() => router.push('/settings')} />
        </Message>
      )}
      {places.map((each) => (
        <PlaceSection key={each.place.id} of={each} />
      ))}
      {freshness.checkedAt && <Footnote>{sources(formatWhen(freshness.checkedAt, reader))}</Footnote>}
      {isWarned && <AfterStorm />}
      <TropicsSection />
    </Screen>
  );
}
