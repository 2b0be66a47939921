import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/src/theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The stock switch is half a thumb high on the web, and flips before a permission prompt is answered. */
export function Toggle({ label, isOn, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
});
