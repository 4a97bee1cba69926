import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';

/** One point of a list, with a hanging indent. */
export function Bullet({ children, ...rest }: Pick<ViewProps, 'children' | 'role'>): ReactNode {
  return (
    <View {...rest} style={styles.bullet}>
      <Text aria-hidden>•</Text>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ bullet: { flexDirection: 'row', gap: SPACE.s }, words: { flex: 1 } });
