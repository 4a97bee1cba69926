import { RADIUS, SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InkContext, Text } from './text.tsx';
import { useColors } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

export interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  selected: boolean;
  /** A lone chip is a filter that is on or off. */
  role?: 'checkbox' | 'radio' | 'tab';
}

export function Chip({ label, selected, role = 'checkbox', ...rest }: ChipProps): ReactNode {
  const { ink, surface, outline } = useColors();
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  const face = { backgroundColor: selected ? ink : surface, borderColor: selected ? ink : outline };
  return (
    <Touchable role={role} {...state} {...rest} style={[styles.chip, face]}>
      <InkContext value={selected ? surface : ink}>
        <Text variant="strong">{label}</Text>
      </InkContext>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** It switches what the screen shows, rather than setting a value. */
  tabs?: boolean;
}

/** One of a few. The options wrap, so large text hides none. */
export function Choice<Value>({ label, options, value, onChange, tabs }: ChoiceProps<Value>): ReactNode {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role={tabs ? 'tab' : 'radio'}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A choice under its name. */
export function NamedChoice<Value>(choice: ChoiceProps<Value>): ReactNode {
  return (
    <>
      <Text variant="legend" ink="quietInk">
        {choice.label}
      </Text>
      <Choice {...choice} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
