import { SPACE, type TypeStyle } from '@storm/design/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text, type TextProps } from './text.tsx';
import { useScreenLayout } from './theme.ts';

export interface SignTitleProps {
  glyph: Glyph;
  title: string;
  variant?: TypeStyle;
  level?: TextProps['level'];
  /** The sign leads somewhere. */
  leads?: boolean;
  /** How far large text may grow, where the sign covers something. */
  mostScale?: number;
}

/** The first line of a sign. */
export function SignTitle({
  glyph,
  title,
  variant = 'title',
  level,
  leads,
  mostScale,
}: SignTitleProps): ReactNode {
  const { cramped } = useScreenLayout();
  return (
    <View style={styles.line}>
      {!cramped && <Icon glyph={glyph} size={variant === 'title' ? 28 : 22} />}
      <Text variant={variant} level={level} maxFontSizeMultiplier={mostScale} style={styles.filling}>
        {title}
      </Text>
      {leads && !cramped && <Icon glyph={ChevronRight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  filling: { flex: 1 },
});
