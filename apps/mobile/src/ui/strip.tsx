import { SPACE, type Tone } from '@storm/design/tokens';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServerData } from '@/data/server-data.ts';
import { Icon, type Glyph } from './icon.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';
import { useReader, useStrings } from './wording.ts';

/** One thin line across the screen about the state of things. */
export function Strip({ tone, icon, text }: { tone: Tone; icon: Glyph; text: string }): ReactNode {
  const { face, ink } = useColors().signs[tone];
  return (
    <View role="status" style={[styles.strip, { backgroundColor: face }]}>
      <InkContext value={ink}>
        <Icon glyph={icon} size={16} />
        <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
      </InkContext>
    </View>
  );
}

/** Says how old the data is whenever it is not current. Shows nothing otherwise. */
export function FreshnessStrip({
  of: { freshness, offline, busy, loading },
}: {
  of: ServerData<unknown>;
}): ReactNode {
  const t = useStrings(shellStrings);
  const reader = useReader();
  const when = freshness.checkedAt && formatWhen(freshness.checkedAt, reader);
  if (offline)
    return <Strip tone="unknown" icon={WifiOff} text={when ? t.updatedOffline(when) : t.offline} />;
  if (busy) return <Strip tone="unknown" icon={Hourglass} text={when ? t.updatedBusy(when) : t.busy} />;
  if (freshness.state === 'fresh') return null;
  if (loading) return when && <Strip tone="unknown" icon={CloudOff} text={t.updatedChecking(when)} />;
  return <Strip tone="unknown" icon={CloudOff} text={when ? t.updatedSourceDown(when) : t.sourceDown} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  text: { flexShrink: 1 },
});
