import { SPACE, type Tone } from '@storm/design/tokens';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServerData } from '@/data/server-data.ts';
import { Icon, type Glyph } from './icon.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useReader, useStrings } from './wording.ts';

export interface StripProps {
  tone: Tone;
  icon: Glyph;
  text: string;
  /** Leads to what to do about it. */
  onPress?: () => void;
}

/** One thin line across the screen about the state of things. */
export function Strip({ tone, icon, text, onPress }: StripProps): ReactNode {
  const { face, ink } = useColors().signs[tone];
  const style = [styles.strip, { backgroundColor: face }];
  const content = (
    <InkContext value={ink}>
      <Icon glyph={icon} size={16} />
      <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon glyph={ChevronRight} size={20} />}
    </InkContext>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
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
    paddingBottom: 1,
  },
  text: { flexShrink: 1 },
});
