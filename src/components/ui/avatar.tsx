import { StyleSheet, View } from 'react-native';
import { initialOf } from '@/domain/text';
import { colors, radius, size } from '@/src/theme';
import { Text } from './text';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="strong" allowFontScaling={false}>
        {initialOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
