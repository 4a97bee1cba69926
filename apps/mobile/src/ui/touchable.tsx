import { TOUCH } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isFirstTap } from './double-tap.tsx';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** It is meant to be tapped quickly again, like a zoom button. Other buttons take a double tap for one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: thumb-sized, visibly pressed, and usable from a keyboard. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const isAction = role === 'button' || role === 'link';
  function press(event: GestureResponderEvent | undefined): void {
    if (repeats || !isAction || isFirstTap(event?.nativeEvent)) onPress();
  }
  // React Native for Web presses only buttons with the space bar.
  const spaceBar = Platform.OS === 'web' &&
    !isAction && {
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
      onPress={press}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...(spaceBar as object)}
      {...rest}
    />
  );
}
