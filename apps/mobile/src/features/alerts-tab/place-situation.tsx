import { eventWords } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LocalHeadline, Provenance } from '@/features/alerts/alert-sign.tsx';
import type { PlaceAlerts } from '@/features/alerts/status.ts';
import { GpsPlaceNote } from '@/features/notifications/follow-me.tsx';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { leadingAlert, signWords } from '@/features/situation/words.ts';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Plate } from '@/ui/sign.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

export interface PlaceSituationProps {
  of: PlaceAlerts;
  /** The worst place has the screen's sign, if it has anything to say. */
  isWorst: boolean;
  /** With a storm about, nothing to do yet is not worth a tick. */
  mayTick: boolean;
  /** What the storm center says about it. */
  children: ReactNode;
}

/** One place and the one thing to do there. */
export function PlaceSituation({ of, isWorst, mayTick, children }: PlaceSituationProps): ReactNode {
  const t = useStrings(alertStrings);
  const { place, alerts, partial, isForEarlierSpot, freshness } = of;
  const reader = useReader(place.timeZone);
  const situation = useSituation(place);
  const { headline, glyph, tone, reasons, deadline, unchecked } = signWords(situation, reader);
  const { action, level } = situation;
  const leading = alerts.find(({ eventKey }) => eventKey === leadingAlert(situation)?.eventKey);
  const checkedAt = action === 'unchecked' && unchecked.length > 0 && freshness.checkedAt;
  const lastChecked = checkedAt && t.lastChecked(formatWhen(checkedAt, reader));
  // An update's text is on this screen.
  const open =
    level && action !== 'read-update' ? (): Promise<void> => openSituation(situation, place) : undefined;
  const threat = leading?.damageThreat && eventWords[reader.language].damage[leading.damageThreat];
  // Without its warnings, "Could not check" needs no list of what else is missing.
  const missing = lastChecked && situation.unchecked.includes('alerts') ? [] : unchecked;
  const details = [action === 'prepare' ? deadline : reasons[0], ...missing, lastChecked].filter(Boolean);
  return (
    <View role="region" aria-label={place.name}>
      {isWorst && (level || unchecked.length) ? (
        <Block>
          <SituationSign
            form="listed"
            situation={situation}
            timeZone={place.timeZone}
            legend={place.name}
            notes={[threat, lastChecked]}
            onPress={open}
          >
            {leading && <LocalHeadline alert={leading} />}
            {leading && <Provenance alert={leading} />}
          </SituationSign>
        </Block>
      ) : (
        <Row
          lead={<Plate tone={tone} glyph={action === 'none' && !mayTick ? MapPin : glyph} />}
          legend={place.name}
          title={headline}
          onPress={open}
          detail={details.join(' ')}
        ></Row>
      )}
      {place.isCurrentGps && <GpsPlaceNote />}
      {isForEarlierSpot && <Row icon={CloudOff} title={t.forEarlierSpot} />}
      {partial && <Row icon={CloudOff} title={t.partial} />}
      {children}
    </View>
  );
}
