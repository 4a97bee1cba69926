import { SPACE } from '@storm/design/tokens';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

/** Padded content between rows: signs, paragraphs, forms. */
export function Block({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.block, style]} />;
}

/** Things side by side, which wrap when they do not fit. */
export function Wrap({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.wrap, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { ink } = useColors();
  return (
    <View>
      <View style={[styles.heading, { borderColor: ink }]}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The part of a long screen that is out of view as it opens. The screen shows first, and this follows at once. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

const styles = StyleSheet.create({
  block: { padding: SPACE.l, gap: SPACE.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  heading: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xl, paddingBottom: SPACE.s, borderBottomWidth: 2 },
});
