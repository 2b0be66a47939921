import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Text } from './text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="quiet"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.xs },
});
