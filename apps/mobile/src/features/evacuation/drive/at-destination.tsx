import type { DestinationFacts } from '@storm/core/situation/drive';
import { alertStrings } from '@storm/strings/alerts';
import { phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { phraseSituation } from '@storm/strings/situation-wording';
import Info from 'lucide-react-native/icons/info';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { openAlertAt } from '@/features/alerts/open-alert.ts';
import type { Destination } from '@/features/places/destination.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { leadingAlert } from '@/features/situation/words.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { Quotation } from '../quotation.tsx';
import { AlertRow } from './alert-row.tsx';
import { thereOf } from './there.ts';
import { useHomeReader } from './use-home-reader.ts';

export interface AtDestinationProps {
  to: Destination;
  facts: DestinationFacts;
  isLive: boolean;
  isLoading: boolean;
}

export function AtDestination({ to, facts, isLive, isLoading }: AtDestinationProps): ReactNode {
  const t = useStrings(driveStrings);
  const { outlook: outlookTitle, notSure } = useStrings(destinationStrings);
  const { orderMayStand } = useStrings(alertStrings);
  const reader = useHomeReader();
  const { situation, outlook } = thereOf(to, facts, isLive, reader);
  const words = phraseSituation(situation, reader);
  const leading = leadingAlert(situation);
  const zone = phraseZone(facts.zone, reader.language);
  const surge = phraseSurge(situation.surge, to.isCityCentre, reader.language);
  const zoneDetails = to.isCityCentre && facts.zone.result !== 'unknown' ? [t.ofCityCentre] : zone.details;
  return (
    <Section title={t.atDestination}>
      {/* The sign for nothing to do has a tick, which a destination never gets. */}
      {situation.action === 'none' ? (
        <Row icon={Info} title={words.headline} />
      ) : (
        <Block>
          <SituationSign
            form="compact"
            legend={to.name}
            situation={{ ...situation, awaited: isLoading ? situation.unchecked : [] }}
            timeZone={undefined}
            onPress={leading && (() => openAlertAt(leading, to))}
          />
          {words.orders.map((quote, index) => (
            <Quotation key={index} quote={quote} />
          ))}
        </Block>
      )}
      <Row icon={Wind} title={outlookTitle} detail={outlook} />
      {situation.alerts
        .filter((alert) => alert !== leading)
        .map((alert) => (
          <AlertRow key={alert.eventKey} alert={alert} at={to} />
        ))}
      {/* A copy that release 0.1.0 saved knows of an order, but not its words. */}
      {facts.hasOrder && !facts.orders.length && <Row icon={Megaphone} title={orderMayStand} />}
      <Row icon={LandPlot} title={`${zone.label}: ${zone.value}`} detail={zoneDetails.join(' ')} />
      <Row icon={Waves} title={`${surge.label}: ${surge.value}`} detail={surge.details.join(' ')} />
      <Footnote>{notSure}</Footnote>
    </Section>
  );
}
