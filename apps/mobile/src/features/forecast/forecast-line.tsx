import { firstToArrive } from '@storm/core/cells/path';
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { cellDue } from '@storm/strings/cell-wording';
import { nowcastStrings } from '@storm/strings/nowcast';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCells } from '@/features/cells/cells.ts';
import { useLightning, useLightningNear } from '@/features/lightning/lightning.ts';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useRain } from './rain.ts';

/** What matters most comes first. */
function useLines(place: SavedLocation): { glyph: Glyph; words: string; next?: string }[] {
  const reader = useReader();
  const { glyph, title, next } = useRain(place);
  const lightning = useLightningNear(useLightning(), place);
  const due = firstToArrive(useCells({ strongOnly: true }).cells, place, reader.now);
  return [
    ...(due ? [{ glyph: CloudLightning, words: cellDue(due, reader) }] : []),
    ...(lightning.kind === 'close' ? [{ glyph: Zap, words: lightning.words }] : []),
    { glyph, words: title, next },
  ];
}

/** The next hour at a place in a line or two. It leads to the whole map in words. */
export function ForecastLine({ place, onPress }: { place: SavedLocation; onPress: () => void }): ReactNode {
  const t = useStrings(nowcastStrings);
  const lines = useLines(place);
  const { cramped } = useScreenLayout();
  const shown = lines.slice(0, cramped ? 1 : 2);
  return (
    <Touchable
      role="link"
      aria-label={[...lines.flatMap(({ words, next }) => (next ? [words, next] : words)), t.mapInWords].join(
        '. ',
      )}
      onPress={onPress}
      style={[styles.line, styles.link]}
    >
      <View style={styles.lines}>
        {shown.map(({ glyph, words, next }) => (
          <View key={words} style={styles.line}>
            <Icon glyph={glyph} size={20} />
            <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.lines}>
              {words}
              {next && shown.length === 1 && !cramped && (
                <Text variant="small" ink="quietInk">{`\n${next}`}</Text>
              )}
            </Text>
          </View>
        ))}
      </View>
      <Icon glyph={ChevronRight} size={20} ink="quietInk" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  lines: { flex: 1 },
  link: { paddingVertical: SPACE.xs },
});
