import { RADIUS } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '@/ui/theme.ts';

/** A face for things that float over the map. */
export function MapPanel({ style, ...rest }: ViewProps): ReactNode {
  const { surface, rule } = useColors();
  return <View {...rest} style={[styles.panel, { backgroundColor: surface, borderColor: rule }, style]} />;
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.control },
});
