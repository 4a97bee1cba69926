import { isHighWater } from '@storm/core/water/flood';
import { nextHighTide, type Tide, type TideGauge } from '@storm/core/water/tide';
import { SPACE } from '@storm/design/tokens';
import { formatWhen, type Reader } from '@storm/strings/format';
import { waterStrings } from '@storm/strings/water';
import { formatTideHeight, phraseTide } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { FloodTag } from './flood-tag.tsx';

export function TideWords({
  gauge,
  source,
  reader,
}: {
  gauge: TideGauge;
  source: string;
  reader: Reader;
}): ReactNode {
  const { headline, facts, ...flood } = phraseTide(gauge, reader);
  return (
    <View style={styles.words}>
      {isHighWater(flood.category) && <FloodTag {...flood} />}
      <Text variant="title">{headline}</Text>
      <Text variant="small" ink="quietInk">
        {source}
      </Text>
      <Text>{facts.join(' ')}</Text>
    </View>
  );
}

export function NextHighTideRow({ tide, reader }: { tide: Tide; reader: Reader }): ReactNode {
  const t = useStrings(waterStrings).tide;
  const high = nextHighTide(tide, reader.now);
  if (!high) return null;
  return (
    <Row
      title={t.nextHigh}
      detail={t.byTable(formatTideHeight(high.feet, reader))}
      figure={formatWhen(high.time, reader)}
    />
  );
}

const styles = StyleSheet.create({ words: { gap: SPACE.xs } });
