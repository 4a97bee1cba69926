import { RADIUS, SPACE, type Tone } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors, useScreenLayout } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface SignProps {
  tone: Tone;
  children: ReactNode;
  /** Less padding, for lists and the map. */
  compact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A plate with an inset keyline that gives a screen's answer. Text and icons on it take its ink. */
export function Sign({ tone, children, compact, onPress, style }: SignProps): ReactNode {
  const { face, ink } = useColors().signs[tone];
  const plate = [styles.plate, { backgroundColor: face }, style];
  const content = (
    <View style={[compact ? styles.compact : styles.roomy, { borderColor: ink }]}>
      <InkContext value={tone === 'plain' ? undefined : ink}>{children}</InkContext>
    </View>
  );
  if (!onPress) return <View style={plate}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={plate}>
      {content}
    </Touchable>
  );
}

export interface TagProps {
  tone: Tone;
  label: string;
  icon?: Glyph;
  /** The label is too long to read well in capitals. */
  sentence?: boolean;
}

/** A word or two on a sign's colour, such as "Open" or "Watch". */
export function Tag({ tone, label, icon, sentence }: TagProps): ReactNode {
  const { signs, outline } = useColors();
  const { face, ink } = signs[tone];
  return (
    <View style={[styles.tag, { backgroundColor: face, borderColor: tone === 'plain' ? outline : face }]}>
      <InkContext value={ink}>
        {icon && <Icon glyph={icon} size={14} />}
        <Text variant={sentence ? 'small' : 'legend'} style={styles.tagLabel}>
          {label}
        </Text>
      </InkContext>
    </View>
  );
}

/** A sign too small for words, to lead the row that has them. In large text it shrinks to a stripe. */
export function Plate({ tone, glyph }: { tone: Tone; glyph: Glyph }): ReactNode {
  const { signs, outline } = useColors();
  const { cramped } = useScreenLayout();
  const { face, ink } = signs[tone];
  if (cramped && tone === 'plain') return null;
  const look = { backgroundColor: face, borderColor: tone === 'plain' ? outline : face };
  return (
    <View style={[cramped ? styles.stripe : styles.small, look]}>
      <InkContext value={ink}>{!cramped && <Icon glyph={glyph} />}</InkContext>
    </View>
  );
}

const KEYLINE_INSET = 3;
const keyline = { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.sign - KEYLINE_INSET } as const;

const styles = StyleSheet.create({
  plate: { padding: KEYLINE_INSET, borderRadius: RADIUS.sign },
  roomy: { ...keyline, borderWidth: 2, padding: SPACE.l, gap: SPACE.s },
  compact: { ...keyline, borderWidth: 1.5, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: 2 },
  small: { padding: SPACE.s, borderWidth: 1, borderRadius: RADIUS.control },
  stripe: { alignSelf: 'stretch', width: SPACE.m, borderWidth: 1, borderRadius: RADIUS.tag },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    marginVertical: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.tag,
  },
  tagLabel: { flexShrink: 1 },
});
