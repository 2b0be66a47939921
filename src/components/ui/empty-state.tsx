import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, message, action }: Props) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={60} tone="quiet" />
      <Text tone="quiet" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: 96,
  },
});
