import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text.tsx';

/** The source, age or caveat of the rows above it. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" ink="quietInk" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
