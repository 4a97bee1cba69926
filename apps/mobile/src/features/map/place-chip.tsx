import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { Touchable } from '@/ui/touchable.tsx';
import { Plate } from './plate.tsx';
import { selectOnMap } from './selection.ts';

/** The active place with its temperature and wind. It opens the list of places. */
export function PlaceChip({ place }: { place: SavedLocation }): ReactNode {
  return (
    <Plate style={styles.plate}>
      <Touchable aria-haspopup="dialog" onPress={() => selectOnMap({ kind: 'places' })} style={styles.chip}>
        <View style={styles.words}>
          <View style={styles.name}>
            {place.isCurrentGps && <Icon glyph={Navigation} size={14} ink="link" filled />}
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.shrinking}>
              {place.name}
            </Text>
            <Icon glyph={ChevronDown} size={18} ink="quietInk" />
          </View>
        </View>
      </Touchable>
    </Plate>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: 46,
    paddingHorizontal: SPACE.m,
  },
  words: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinking: { flexShrink: 1 },
});
