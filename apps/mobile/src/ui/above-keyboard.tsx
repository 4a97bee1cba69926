import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/**
 * Wraps the whole window. Android no longer shrinks an edge-to-edge window for the keyboard, so this does, and each
 * scroll view then brings its focused field into sight. On iOS the scroll views make that room themselves.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'android') return children;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
