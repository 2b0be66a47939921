import {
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

/** Whatever can be tapped: thumb-sized, and visibly pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.6 },
});
