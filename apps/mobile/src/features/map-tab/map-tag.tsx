import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { MapPanel } from './map-panel.tsx';

/** A few small words on the map about what it shows. */
export function MapTag({ text, role }: { text: string; role?: 'status' }): ReactNode {
  return (
    <MapPanel testID="map-tag" role={role} style={styles.tag}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: SPACE.s, paddingVertical: 2, pointerEvents: 'none' },
});
