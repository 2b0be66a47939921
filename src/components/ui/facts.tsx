import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { Text } from './text';

/** Labelled values side by side, wrapping when there is no room. */
export function Facts({ facts }: { facts: [label: string, value: string][] }) {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="small" tone="quiet">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
