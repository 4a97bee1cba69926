import { SECOND } from '@storm/core/time';
import { SPACE, TOUCH } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { language } from '@/data/preferences.ts';
import { Button } from './button.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

type Undo = () => Promise<unknown>;

interface Toast {
  text: string;
  action?: ToastAction;
  /** What its action would undo, the latest first. */
  undos?: Undo[];
}

const VISIBLE_MS = 5 * SECOND;

/** At most one notice and one offer to undo, so that news of the network never takes an Undo away. */
const toastsAtom = atom<Toast[]>([]);

function hide(toast: Toast): void {
  getDefaultStore().set(toastsAtom, (toasts) => toasts.filter((other) => other !== toast));
}

function show(toast: Toast): void {
  getDefaultStore().set(toastsAtom, (toasts) => [
    toast,
    ...toasts.filter(({ undos }) => !undos !== !toast.undos),
  ]);
  setTimeout(() => hide(toast), VISIBLE_MS);
  AccessibilityInfo.announceForAccessibility(toast.text);
}

/** Shows a line for five seconds, with at most one thing to do. */
export function showToast(text: string, action?: ToastAction): void {
  show({ text, action });
}

/** Says what was removed. While the offer stands further removals join it, and Undo takes back all of them. */
export function offerUndo(text: string, undo: Undo): void {
  const t = shellStrings[language.get()];
  const standing = getDefaultStore().get(toastsAtom);
  const undos = [undo, ...standing.flatMap((toast) => toast.undos ?? [])];
  async function undoAll(): Promise<void> {
    // The latest first, so that each finds the list as its removal left it.
    for (const each of undos) await each();
  }
  // It would cover the offer.
  Keyboard.dismiss();
  show({
    text: undos.length > 1 ? t.andOthers(text, undos.length - 1) : text,
    action: { label: t.undo, onPress: undoAll },
    undos,
  });
}

function ToastRow({ toast }: { toast: Toast }): ReactNode {
  const { ink, surface } = useColors();
  const { text, action } = toast;
  function act(): void {
    hide(toast);
    action?.onPress();
  }
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: ink }]}>
      <InkContext value={surface}>
        <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
        {action && <Button look="quiet" label={action.label} onPress={act} />}
      </InkContext>
    </View>
  );
}

export const useHasToast = (): boolean => useAtomValue(toastsAtom).length > 0;

/** Toasts take room of their own under the screen, so they cover nothing. */
export function ToastHost(): ReactNode {
  return useAtomValue(toastsAtom).map((toast) => <ToastRow key={toast.text} toast={toast} />);
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    minHeight: TOUCH,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  text: { flexShrink: 1, paddingVertical: SPACE.s },
});
