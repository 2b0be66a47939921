import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function Choice({ role, label, checked, onPress }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.choice}
    >
      <Icon name={MARKS[role][checked ? 'on' : 'off']} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
