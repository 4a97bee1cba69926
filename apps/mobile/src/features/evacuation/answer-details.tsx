import type { PlainAnswer } from '@storm/core/evac/plain-answer';
import type { SavedLocation } from '@storm/core/places/place';
import { ZOOM } from '@storm/map-style/camera';
import { evacuationStrings } from '@storm/strings/evacuation';
import type { PhrasedAnswer } from '@storm/strings/evacuation-answer';
import Caravan from 'lucide-react-native/icons/caravan';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map/selection.ts';
import { startAdding } from '@/features/places/adding.ts';
import { LinkRow } from '@/ui/link.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { LINKS } from './links.ts';

export interface AnswerDetailsProps {
  place: SavedLocation;
  answer: PlainAnswer;
  words: PhrasedAnswer;
}

/** Where each part of the answer comes from, and how far it can be trusted. */
export function AnswerDetails({
  place,
  answer,
  words: { zone, surge, home, ordersNote },
}: AnswerDetailsProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const centre = { lat: place.lat, lon: place.lon };
  const zoneRow = { icon: LandPlot, title: t.aboutZone, detail: zone.details.join(' ') };
  const showZones = (): void => showOnMap({ view: { centre, zoom: ZOOM.town + 1 }, layer: 'zones' });
  const showSurge = (): void => showOnMap({ view: { centre, zoom: ZOOM.county }, layer: 'surge' });
  return (
    <>
      <Row icon={Caravan} title={home.title} detail={home.advice} />
      <LinkRow icon={Megaphone} title={t.countyOrders} detail={ordersNote} url={LINKS.orders} />
      {answer.zone?.result === 'unknown' ? (
        <LinkRow {...zoneRow} url={LINKS.knowYourZone} />
      ) : (
        <Row
          {...zoneRow}
          title={answer.zone ? t.aboutZone : t.addHome}
          onPress={answer.zone ? showZones : startAdding}
        />
      )}
      <Row icon={Waves} title={t.aboutSurge} detail={surge.details.join(' ')} onPress={showSurge} />
    </>
  );
}
