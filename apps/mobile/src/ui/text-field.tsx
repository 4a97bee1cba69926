import { RADIUS, SPACE, TOUCH } from '@storm/design/tokens';
import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Text, useTypeStyle } from './text.tsx';
import { useColors } from './theme.ts';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...input }: TextFieldProps): ReactNode {
  const { ink, quietInk, surface, outline, danger } = useColors();
  const look = { color: ink, backgroundColor: surface, borderColor: error ? danger : outline };
  return (
    <View style={[styles.field, style]}>
      <Text variant="legend" ink="quietInk" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={quietInk}
        {...input}
        style={[styles.input, useTypeStyle('body'), look]}
      />
      {error ? (
        <Text variant="small" ink="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
