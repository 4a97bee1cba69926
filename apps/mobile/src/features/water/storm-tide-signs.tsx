import type { SavedLocation } from '@storm/core/places/place';
import { placeImpact } from '@storm/core/storms/place-impact';
import { stormTides } from '@storm/core/water/storm-tide';
import type { Tide } from '@storm/core/water/tide';
import type { Reader } from '@storm/strings/format';
import { phraseStormTide } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { useStorms } from '@/features/storms/storms.ts';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';

/** A sign for each storm that comes closest to the place near a high tide. */
export function StormTideSigns({
  tide,
  place,
  reader,
}: {
  tide: Tide;
  place: SavedLocation;
  reader: Reader;
}): ReactNode {
  const alerts = usePlaceAlerts(place)?.alerts ?? [];
  const storms = (useStorms().data?.storms ?? []).map((storm) => ({
    name: storm.name,
    impact: placeImpact(storm, place, alerts, reader.now),
  }));
  return stormTides(tide.highTides, storms, reader.now).map((stormTide) => {
    const { title, detail } = phraseStormTide(stormTide, reader);
    return (
      <Sign key={title} tone="watch" compact>
        <Text variant="heading">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Sign>
    );
  });
}
