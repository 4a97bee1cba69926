import { SPACE, TOUCH } from '@storm/design/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors, useScreenLayout } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'repeats'
> {
  title: string;
  /** Says whose row it is, above the title. */
  legend?: string;
  detail?: string;
  icon?: Glyph;
  /** Goes where the icon would, and unlike it stays when text is large. */
  lead?: ReactNode;
  /** A distance or a time, in bold at the right. */
  figure?: string;
  /** Tags or more text, under the title. */
  children?: ReactNode;
  /** Replaces the chevron. It is part of the row, so it must not be a control of its own. */
  marker?: ReactNode;
  /** Controls beside the row, tapped separately from it. */
  actions?: ReactNode;
  onPress?: () => void;
}

/** One full-width line of a list, with a rule under it. */
export function Row({
  title,
  legend,
  detail,
  icon,
  lead,
  figure,
  children,
  marker,
  actions,
  onPress,
  ...access
}: RowProps): ReactNode {
  const { surface, rule } = useColors();
  const { cramped } = useScreenLayout();
  const figureText = figure !== undefined && <Text variant="heading">{figure}</Text>;
  const titleText = (
    <>
      {legend && (
        <Text variant="legend" ink="quietInk">
          {legend}
        </Text>
      )}
      <Text variant="strong">{title}</Text>
    </>
  );
  const detailText = detail ? (
    <Text variant="small" ink="quietInk">
      {detail}
    </Text>
  ) : null;
  const chevron = onPress && !actions && <Icon glyph={ChevronRight} size={20} ink="quietInk" />;
  const end = marker === undefined ? chevron : marker;
  // In large text only the title shares its line, and all else has the whole width.
  const content = cramped ? (
    <View style={styles.words}>
      <View style={styles.line}>
        {lead}
        <View style={styles.filling}>{titleText}</View>
        {end}
      </View>
      {detailText}
      {figureText}
      {children}
    </View>
  ) : (
    <>
      {lead}
      {icon && <Icon glyph={icon} ink="quietInk" />}
      <View style={styles.words}>
        {titleText}
        {detailText}
        {children}
      </View>
      {figureText}
      {end}
    </>
  );
  return (
    <View style={[styles.row, cramped && styles.stacked, { backgroundColor: surface, borderColor: rule }]}>
      {onPress ? (
        <Touchable {...access} onPress={onPress} style={[styles.main, !cramped && styles.filling]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.main, !cramped && styles.filling]}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  stacked: { flexDirection: 'column' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH + SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  filling: { flex: 1 },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.s,
  },
});
