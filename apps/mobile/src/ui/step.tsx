import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Block } from './layout.tsx';
import { Sign } from './sign.tsx';
import { Text } from './text.tsx';
import { useScreenLayout } from './theme.ts';

export interface StepProps {
  icon: Glyph;
  title: string;
  reason: string;
  /** 1 where nothing stands above it. */
  level?: 1 | 2;
  /** The answers. */
  children?: ReactNode;
}

/** One question of onboarding, with the reason for asking it. */
export function Step({ icon, title, reason, level = 2, children }: StepProps): ReactNode {
  const { short } = useScreenLayout();
  return (
    <Block>
      <View aria-live="polite">
        <Sign tone="service" style={styles.sign}>
          {!short && <Icon glyph={icon} size={36} />}
          <Text variant="display" level={level}>
            {title}
          </Text>
          <Text>{reason}</Text>
        </Sign>
      </View>
      {children}
    </Block>
  );
}

/** The same with no sign, to leave room for a form. */
export function FormStep({ title, reason, children }: Omit<StepProps, 'icon' | 'level'>): ReactNode {
  return (
    <Block>
      <Text variant="display" level={1}>
        {title}
      </Text>
      <Text ink="quietInk">{reason}</Text>
      {children}
    </Block>
  );
}

const styles = StyleSheet.create({ sign: { marginBottom: SPACE.s } });
