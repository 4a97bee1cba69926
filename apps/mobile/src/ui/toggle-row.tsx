import { RADIUS } from '@storm/design/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './row.tsx';
import { useColors } from './theme.ts';

export interface ToggleRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row that is one switch, so that all of it can be tapped. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const { signs, outline } = useColors();
  const { face, ink } = signs.service;
  const track = value
    ? { backgroundColor: face, borderColor: face, alignItems: 'flex-end' as const }
    : { borderColor: outline };
  const marker = (
    <View aria-hidden style={[styles.track, track]}>
      <View style={[styles.knob, { backgroundColor: value ? ink : outline }]}>
        {value && <Check size={16} color={face} strokeWidth={3} />}
      </View>
    </View>
  );
  return <Row {...row} role="switch" aria-checked={value} marker={marker} onPress={() => onChange(!value)} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  knob: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tag },
});
