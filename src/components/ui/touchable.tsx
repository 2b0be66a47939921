import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/src/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Whatever can be tapped: thumb-sized, and visibly pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  // On the web only a button answers the space bar by itself, but tabs and switches must too.
  const spaceBar = role !== 'button' &&
    Platform.OS === 'web' && { onKeyDown: clickOnSpace };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.6 },
});
