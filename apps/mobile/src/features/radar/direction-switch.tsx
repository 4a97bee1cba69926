import { cursorAt, loopOf, type Direction, type Timeline } from '@storm/core/radar/timeline';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import { useAtom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { browsingAtom } from './radar-view.ts';

const DIRECTIONS = ['past', 'future'] as const;

/** Which loop plays. Smaller to the eye than a `Choice`, to leave the map its room, but as large to the thumb. */
export function DirectionSwitch({ timeline }: { timeline: Timeline }): ReactNode {
  const t = useStrings(radarStrings);
  const { ink, surface, outline } = useColors();
  const [cursor, setCursor] = useAtom(cursorAtom);
  const setBrowsing = useSetAtom(browsingAtom);
  function turn(direction: Direction): void {
    const nearestNow = loopOf(timeline, direction).at(direction === 'past' ? -1 : 0);
    setBrowsing(true);
    if (nearestNow) setCursor(cursorAt(timeline, nearestNow));
  }
  return (
    <View role="radiogroup" aria-label={t.loop} style={styles.group}>
      {DIRECTIONS.map((direction) => {
        const chosen = direction === (cursor?.direction ?? 'past');
        const face = { backgroundColor: chosen ? ink : surface, borderColor: chosen ? ink : outline };
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-checked={chosen}
            onPress={() => turn(direction)}
            style={styles.target}
          >
            <View style={[styles.half, styles[direction], face]}>
              <InkContext value={chosen ? surface : ink}>
                <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.label}>
                  {t.directions[direction]}
                </Text>
              </InkContext>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  target: { justifyContent: 'center' },
  half: { alignItems: 'center', paddingHorizontal: SPACE.s + 2, paddingVertical: 6, borderWidth: 1.5 },
  past: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control, borderRightWidth: 0 },
  future: {
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    borderLeftWidth: 0,
  },
  label: { fontSize: 14 },
});
