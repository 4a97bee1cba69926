import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';

interface NoticeProps {
  role: 'alert' | 'status';
  title: string;
  detail: string;
  /** The one thing to do about it. */
  children: ReactNode;
}

/** Word of the app itself, above every screen until it is dealt with. */
export function Notice({ role, title, detail, children }: NoticeProps): ReactNode {
  const { face, ink } = useColors().signs.unknown;
  return (
    <View role={role} style={[styles.notice, { backgroundColor: face }]}>
      <InkContext value={ink}>
        <View style={styles.words}>
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        </View>
        {children}
      </InkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.m },
  words: { flex: 1, paddingVertical: SPACE.s },
});
