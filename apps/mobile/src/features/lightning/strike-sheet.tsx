import { capitalized, formatAge, formatClock } from '@storm/strings/format';
import { lightningStrings } from '@storm/strings/lightning';
import { formatOffset } from '@storm/strings/offset';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import type { MapSelection } from '@/features/map-state/selection.ts';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useLightning } from './lightning.ts';

export function StrikeSheet({ selection }: { selection: MapSelection }): ReactNode {
  const t = useStrings(lightningStrings);
  const reader = useReader();
  const place = useActivePlace();
  const { data } = useLightning();
  const strike = data?.strikes.find(({ id }) => id === selection.id);
  if (!strike || !data?.provider) {
    return (
      <Block>
        <Text>{t.gone}</Text>
      </Block>
    );
  }
  const count = Number(selection.properties?.count ?? 1);
  const notes = [
    strike.cloudToGround !== null && (strike.cloudToGround ? t.toGround : t.inCloud),
    strike.polarity === 'positive' && t.positiveDanger,
    strike.polarity === 'unknown' && t.noPolarity,
    count > 1 && t.inCluster(count),
  ];
  return (
    <Block>
      <Text variant="title" level={2}>
        {t.kinds[strike.polarity]}
      </Text>
      {place && (
        <Text variant="strong">
          {capitalized(t.fromPlace(formatOffset(place, strike, reader), place.name))}
        </Text>
      )}
      <Text>{notes.filter(Boolean).join(' ')}</Text>
      <Text variant="small" ink="quietInk">
        {`${formatClock(strike.time, reader)}, ${formatAge(strike.time, reader)}. ${t.providers[data.provider]}`}
      </Text>
    </Block>
  );
}
