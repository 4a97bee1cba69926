import { SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text, useInk } from './text.tsx';
import { useStrings } from './wording.ts';

export interface MessageProps {
  icon: Glyph;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in for a list that is empty or could not be loaded. */
export function Message({ icon, title, detail, children }: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <Icon glyph={icon} size={36} ink="quietInk" />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {detail ? (
        <Text ink="quietInk" style={styles.centred}>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useStrings(shellStrings).loading}
      color={useInk('quietInk')}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xxl },
  centred: { textAlign: 'center' },
});
