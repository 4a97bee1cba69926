import type { LatLon } from '@storm/core/geo/point';
import { placeStrings } from '@storm/strings/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { startPinning } from '@/features/places/adding.ts';
import { useGazetteer } from '@/features/places/use-gazetteer.ts';
import { RadarReadings } from '@/features/radar/radar-readings.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

/** What the radar sees at a spot that was pressed, and the way to keep that spot as a place. */
export function PointSheet({ point }: { point: LatLon }): ReactNode {
  const t = useStrings(placeStrings);
  const town = useGazetteer().data?.whereIs(point).town;
  function save(): void {
    selectOnMap(null);
    startPinning(point);
  }
  return (
    <>
      <RadarReadings point={point} />
      <Row icon={MapPin} title={t.savePlace} detail={town && t.near(town)} onPress={save} />
    </>
  );
}
