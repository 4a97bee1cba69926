import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LapsedOrderSign, useHasLapsedOrder } from '@/features/evacuation/lapsed-order.tsx';
import { GpsPlaceNote } from '@/features/notifications/follow-me.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AlertRow, AlertSign } from './alert-sign.tsx';
import { openAlert } from './open-alert.ts';
import type { PlaceAlerts } from './status.ts';

interface Props {
  of: PlaceAlerts;
  loading: boolean;
}

interface NoAlertsProps extends Props {
  /** Nothing else gives cause for care, so it earns a tick. */
  isAllClear: boolean;
}

function NoAlerts({ of: { place, freshness, partial }, loading, isAllClear }: NoAlertsProps): ReactNode {
  const t = useStrings(alertStrings);
  const { couldNotCheck } = useStrings(shellStrings);
  const reader = useReader(place.timeZone);
  const when = freshness.checkedAt && formatWhen(freshness.checkedAt, reader);
  if (when && freshness.state === 'fresh')
    return <Row icon={isAllClear ? CircleCheck : Info} title={t.none} detail={t.asOf(when)} />;
  if (loading) return <Row icon={RefreshCw} title={t.checking} />;
  return (
    <Block>
      <Sign tone="unknown">
        <SignTitle glyph={CloudOff} title={couldNotCheck} />
        <Text>{t.notKnown}</Text>
        {when && <Text variant="small">{partial ? t.partial : t.lastChecked(when)}</Text>}
      </Sign>
    </Block>
  );
}

/** One place's alerts: the most urgent as a sign, and the rest as rows. */
export function PlaceSection({ of, loading }: Props): ReactNode {
  const t = useStrings(alertStrings);
  const { place, alerts, partial, isForEarlierSpot, lacksLocal } = of;
  const hasLapsedOrder = useHasLapsedOrder(place) && !alerts.some(({ hazard }) => hazard === 'evacuation');
  const [worst, ...rest] = alerts;
  return (
    <View role="region" aria-label={place.name}>
      <Section title={place.name}>
        {place.isCurrentGps && <GpsPlaceNote />}
        {isForEarlierSpot && <Row icon={CloudOff} title={t.forEarlierSpot} />}
        {worst && (
          <Block>
            <AlertSign
              alert={worst}
              timeZone={place.timeZone}
              onPress={() => openAlert(worst.eventKey, place.id)}
            />
          </Block>
        )}
        {hasLapsedOrder && (
          <Block>
            <LapsedOrderSign place={place} />
          </Block>
        )}
        {!worst && <NoAlerts of={of} loading={loading} isAllClear={!hasLapsedOrder && !lacksLocal} />}
        {rest.map((alert) => (
          <AlertRow key={alert.eventKey} alert={alert} place={place} />
        ))}
        {worst && partial && <Row icon={CloudOff} title={t.partial} />}
        {lacksLocal && <Row icon={CloudOff} title={t.localUnchecked} />}
      </Section>
    </View>
  );
}
