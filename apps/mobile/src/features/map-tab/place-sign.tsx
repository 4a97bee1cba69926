import type { SavedLocation } from '@storm/core/places/place';
import type { ReactNode } from 'react';
import { AfterStorm } from '@/features/prepare/after-storm.tsx';
import { MapSign } from '@/features/situation/map-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';

/** The map has one sign. Advice for after a storm waits until the situation asks for nothing more. */
export function PlaceSign({ place }: { place: SavedLocation }): ReactNode {
  const { level } = useSituation(place);
  return (
    <>
      <MapSign place={place} />
      {(level === undefined || level === 'advisory') && <AfterStorm compact />}
    </>
  );
}
