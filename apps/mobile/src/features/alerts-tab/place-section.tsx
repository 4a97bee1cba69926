import { eventWords } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlertRow, LocalHeadline, Provenance } from '@/features/alerts/alert-sign.tsx';
import type { PlaceAlerts } from '@/features/alerts/status.ts';
import { GpsPlaceNote } from '@/features/notifications/follow-me.tsx';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { leadingAlert, signWords } from '@/features/situation/words.ts';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

/** One place's situation as a sign, and its other alerts as rows. */
export function PlaceSection({ of }: { of: PlaceAlerts }): ReactNode {
  const t = useStrings(alertStrings);
  const { place, alerts, partial, isForEarlierSpot, freshness } = of;
  const reader = useReader(place.timeZone);
  const situation = useSituation(place);
  const { headline, glyph, unchecked } = signWords(situation, reader);
  const leading = alerts.find(({ eventKey }) => eventKey === leadingAlert(situation)?.eventKey);
  const when = freshness.checkedAt && formatWhen(freshness.checkedAt, reader);
  const isQuiet = situation.action === 'none' || (situation.action === 'unchecked' && !unchecked.length);
  return (
    <View role="region" aria-label={place.name}>
      <Section title={place.name}>
        {place.isCurrentGps && <GpsPlaceNote />}
        {isQuiet ? (
          <Row icon={glyph} title={headline} detail={when ? t.asOf(when) : undefined} />
        ) : (
          <Block>
            <SituationSign
              form="listed"
              situation={situation}
              timeZone={place.timeZone}
              legend={
                leading?.damageThreat ? eventWords[reader.language].damage[leading.damageThreat] : undefined
              }
              notes={[situation.action === 'unchecked' && when && t.lastChecked(when)]}
              onPress={situation.level && (() => openSituation(situation, place))}
            >
              {leading && <LocalHeadline alert={leading} />}
              {leading && <Provenance alert={leading} />}
            </SituationSign>
          </Block>
        )}
        {isForEarlierSpot && <Row icon={CloudOff} title={t.forEarlierSpot} />}
        {alerts
          .filter((alert) => alert !== leading)
          .map((alert) => (
            <AlertRow key={alert.eventKey} alert={alert} place={place} />
          ))}
        {partial && <Row icon={CloudOff} title={t.partial} />}
      </Section>
    </View>
  );
}
