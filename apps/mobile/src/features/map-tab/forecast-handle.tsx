import type { SavedLocation } from '@storm/core/places/place';
import { MAP_TOUCH, SPACE } from '@storm/design/tokens';
import { mapStrings } from '@storm/strings/map';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { PanResponder, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useForecastLine } from '@/features/forecast/use-forecast-line.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';

const PULL_POINTS = 12;

const open = (): void => selectOnMap({ kind: 'forecast' });

const { panHandlers } = PanResponder.create({
  onMoveShouldSetPanResponderCapture: (_, { dy }) => dy < -PULL_POINTS,
  onPanResponderGrant: open,
});

/** Otherwise a browser takes the pull for a scroll. */
const WEB_PULL = Platform.OS === 'web' && ({ touchAction: 'none' } as ViewStyle);

/** The forecast's sheet when it is closed: one line, to tap or to pull up. */
export function ForecastHandle({ place }: { place: SavedLocation }): ReactNode {
  const { sheets } = useStrings(mapStrings);
  const [{ rule }, { cramped }] = [useColors(), useScreenLayout()];
  const { glyph, words, spoken } = useForecastLine(place);
  return (
    <View {...panHandlers}>
      <Touchable
        aria-label={`${sheets.forecast}: ${spoken}`}
        aria-haspopup="dialog"
        onPress={open}
        style={[styles.line, WEB_PULL, { borderColor: rule }]}
      >
        {!cramped && <Icon glyph={glyph} size={20} />}
        <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.words}>
          {words}
        </Text>
        <Icon glyph={ChevronUp} size={20} ink="link" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: MAP_TOUCH,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
