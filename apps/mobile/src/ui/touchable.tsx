import { TOUCH } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: thumb-sized, visibly pressed, and usable from a keyboard. */
export function Touchable({ role = 'button', style, disabled, onPress, ...rest }: TouchableProps): ReactNode {
  // React Native for Web presses only buttons with the space bar.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...(spaceBar as object)}
      {...rest}
    />
  );
}
