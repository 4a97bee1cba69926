import { MAP_TOUCH, SPACE } from '@storm/design/tokens';
import { mapStrings } from '@storm/strings/map';
import { radarStrings } from '@storm/strings/radar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { Text } from '@/ui/text.tsx';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { ColorScale, useScale } from './color-scale.tsx';
import type { RadarView } from './radar-view.ts';

const SPANS = { reflectivity: [15, 60], velocity: [-40, 40], clouds: [0, -80] } as const;

/** The colours with a word at each end. It opens the whole key. */
export function KeyButton({ view }: { view: RadarView }): ReactNode {
  const [{ sheets }, { scaleEnds }] = [useStrings(mapStrings), useStrings(radarStrings)];
  const { product, stops } = useScale(view);
  const words = stops ? scaleEnds[product] : [sheets.key];
  return (
    <Touchable
      aria-label={stops ? `${sheets.key}: ${words.join(', ')}` : sheets.key}
      aria-haspopup="dialog"
      onPress={() => selectOnMap({ kind: 'key' })}
      style={styles.button}
    >
      <View style={styles.words}>
        {words.map((word) => (
          <Text key={word} variant="caption" maxFontSizeMultiplier={1} style={styles.word}>
            {word}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.scale}>
        {stops && <ColorScale stops={stops} span={SPANS[product]} height={SCALE_HEIGHT} />}
      </View>
    </Touchable>
  );
}

const SCALE_HEIGHT = 17;

const styles = StyleSheet.create({
  button: {
    minHeight: MAP_TOUCH,
    justifyContent: 'flex-end',
    gap: 1,
    marginRight: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  word: { fontSize: 11 },
  // With no width of its own, a drawing in a browser would ask for 300 points.
  scale: { width: 0, minWidth: '100%', height: SCALE_HEIGHT },
});
