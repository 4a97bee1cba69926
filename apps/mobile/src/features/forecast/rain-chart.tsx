import type { RainStep } from '@storm/core/nowcast/outlook';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { formatClock, type Reader } from '@storm/strings/format';
import { nowcastStrings } from '@storm/strings/nowcast';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

const HEIGHTS = { light: 20, moderate: 40, heavy: 64 };
const DRY_HEIGHT = 3;

/** A bar for every five minutes, as tall as the rain is heavy. */
export function RainChart({ steps, reader }: { steps: readonly RainStep[]; reader: Reader }): ReactNode {
  const t = useStrings(nowcastStrings);
  const { link, outline } = useColors();
  const timeOf = (at: number): string => (at ? formatClock(steps[at]!.time, reader) : t.now);
  const changes = steps.flatMap(({ rain }, at) =>
    rain === steps[at - 1]?.rain ? [] : `${timeOf(at)}: ${t.rain[rain ?? 'none']}.`,
  );
  return (
    <View accessible role="img" aria-label={changes.join(' ')} style={styles.chart}>
      <View style={styles.bars}>
        {steps.map(({ time, rain }) => (
          <View
            key={time}
            style={[
              styles.bar,
              { height: rain ? HEIGHTS[rain] : DRY_HEIGHT, backgroundColor: rain ? link : outline },
            ]}
          />
        ))}
      </View>
      <View style={styles.times}>
        {[0, steps.length - 1].map((at) => (
          <Text key={at} variant="small" ink="quietInk">
            {timeOf(at)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs, marginTop: SPACE.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: HEIGHTS.heavy },
  bar: { flex: 1, borderTopLeftRadius: RADIUS.tag, borderTopRightRadius: RADIUS.tag },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
