import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/ui/text.tsx';

export const SWATCH = { width: 44, height: 20 };

export function KeyGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="legend" ink="quietInk" level={3} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface KeyLineProps {
  words: string;
  figure?: string | false;
  /** Shapes to draw in a box the size of `SWATCH`. */
  shapes?: ReactNode;
  /** Fills that box instead. */
  children?: ReactNode;
}

/** One thing that the map draws, and what it means. */
export function KeyLine({ words, figure, shapes, children }: KeyLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View aria-hidden style={SWATCH}>
        {children ?? <Svg {...SWATCH}>{shapes}</Svg>}
      </View>
      <Text variant="small" style={styles.words}>
        {words}
      </Text>
      {figure && (
        <Text variant="small" ink="quietInk" maxFontSizeMultiplier={1.3}>
          {figure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
