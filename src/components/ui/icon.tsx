import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration. The box holds its place while the font loads. */
export function Icon({ name, size = 24, tone = 'ink' }: Props) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
