import { RADIUS, SPACE, TOUCH } from '@storm/design/tokens';
import { SECOND } from '@storm/core/time';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './button.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

const VISIBLE_MS = 5 * SECOND;
const ABOVE_TAB_BAR = 76;

/** Shows a line for five seconds, with at most one thing to do, such as Undo. */
export function showToast(text: string, action?: ToastAction): void {
  Toast.show({ type: 'plain', text1: text, props: { action }, visibilityTime: VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(text);
}

function PlainToast({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const { ink, surface } = useColors();
  if (!isVisible) return null;
  function act(): void {
    hide();
    action?.onPress();
  }
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: ink }]}>
      <InkContext value={surface}>
        <Text maxFontSizeMultiplier={1.4} style={styles.text}>
          {text1}
        </Text>
        {action && <Button look="quiet" label={action.label} onPress={act} />}
      </InkContext>
    </View>
  );
}

const CONFIG = { plain: (toast: ToastConfigParams<{ action?: ToastAction }>) => <PlainToast {...toast} /> };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} type="plain" position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 480,
    minHeight: TOUCH,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACE.s },
});
