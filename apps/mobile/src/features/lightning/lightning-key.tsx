import { lightningStrings } from '@storm/strings/lightning';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useActivePlace } from '@/data/saved-places.ts';
import { KeyGroup, KeyLine } from '@/map/key-line.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { STRIKE_COLORS } from './lightning-overlay.ts';
import { useLightning, useLightningNear } from './lightning.ts';

const SHAPES = {
  other: 'M14.5 1.5 4 14H10.5L9 22.5 20 9.5H13.2z',
  positive: 'M9 2H15V9H22V15H15V22H9V15H2V9H9z',
};

const mark = (kind: keyof typeof SHAPES): ReactNode => (
  <Path
    d={SHAPES[kind]}
    transform="translate(12 0) scale(0.83)"
    fill={STRIKE_COLORS[kind]}
    stroke={STRIKE_COLORS.edge}
    strokeWidth={2}
  />
);

/** The marks on the map, how far the nearest strike is, and whether the source knows polarity. */
export function LightningKey(): ReactNode {
  const { title, legend } = useStrings(lightningStrings);
  const lightning = useLightning();
  const { words } = useLightningNear(lightning, useActivePlace());
  const strikes = lightning.data?.strikes ?? [];
  const hasPolarity = strikes.some(({ polarity }) => polarity !== 'unknown');
  return (
    <KeyGroup title={title}>
      <KeyLine words={legend.strike} shapes={mark('other')} />
      {hasPolarity && <KeyLine words={legend.positive} shapes={mark('positive')} />}
      <Text variant="small" ink="quietInk">
        {!hasPolarity && strikes.length > 0 ? `${words}. ${legend.noPolarity}` : words}
      </Text>
    </KeyGroup>
  );
}
