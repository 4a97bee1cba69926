import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { ZOOM } from '@storm/map-style/camera';
import { evacuationStrings } from '@storm/strings/evacuation';
import { phraseSurge, phraseZone, weakHomeAdvice, zoneAdvice } from '@storm/strings/evacuation-answer';
import Caravan from 'lucide-react-native/icons/caravan';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map-state/selection.ts';
import { startAdding } from '@/features/places/adding.ts';
import { LinkRow } from '@/ui/link.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { LINKS } from './links.ts';

/** Where the zone and the surge result come from, what they mean, and how far they can be trusted. */
export function AnswerDetails({
  place,
  situation,
}: {
  place: SavedLocation;
  situation: Situation;
}): ReactNode {
  const t = useStrings(evacuationStrings);
  const { language } = useReader();
  const { zone, surge } = situation;
  const centre = { lat: place.lat, lon: place.lon };
  const aboutZone = [zoneAdvice(situation, language), ...phraseZone(zone, language).details];
  const zoneRow = { icon: LandPlot, title: t.aboutZone, detail: aboutZone.filter(Boolean).join(' ') };
  const aboutSurge = phraseSurge(surge, !zone, language).details.join(' ');
  const weakHome = weakHomeAdvice(situation, language);
  const showZones = (): void => showOnMap({ view: { centre, zoom: ZOOM.town + 1 }, layer: 'zones' });
  const showSurge = (): void => showOnMap({ view: { centre, zoom: ZOOM.county }, layer: 'surge' });
  return (
    <>
      {weakHome && <Row icon={Caravan} {...weakHome} />}
      {zone?.result === 'unknown' ? (
        <LinkRow {...zoneRow} url={LINKS.knowYourZone} />
      ) : (
        <Row {...zoneRow} title={zone ? t.aboutZone : t.addHome} onPress={zone ? showZones : startAdding} />
      )}
      <Row icon={Waves} title={t.aboutSurge} detail={aboutSurge} onPress={showSurge} />
    </>
  );
}
