import { RADIUS, SPACE, type Tone } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';

export interface CountProps {
  /** Give it to `describedBy`, since the figure is no part of its control's name. */
  id: string;
  tone: Tone;
  figure: string;
  /** What a screen reader says for it. */
  meaning: string;
  style?: StyleProp<ViewStyle>;
}

/** For the control that wears a count. */
export function describedBy(count: Pick<CountProps, 'id' | 'meaning'> | undefined): object {
  return count ? { 'aria-describedby': count.id, accessibilityHint: count.meaning } : {};
}

/** A small figure on a tab. */
export function Count({ id, tone, figure, meaning, style }: CountProps): ReactNode {
  const { signs, surface } = useColors();
  const { face, ink } = signs[tone];
  return (
    <View
      aria-hidden
      id={id}
      aria-label={meaning}
      style={[styles.count, { backgroundColor: face, borderColor: surface }, style]}
    >
      <InkContext value={ink}>
        <Text variant="legend" maxFontSizeMultiplier={1.3} style={styles.figure}>
          {figure}
        </Text>
      </InkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 21, paddingHorizontal: SPACE.xs, borderWidth: 1.5, borderRadius: RADIUS.tag + 1.5 },
  figure: { textAlign: 'center', letterSpacing: 0 },
});
