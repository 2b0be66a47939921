import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const ICONS = {
  error: 'alert-circle',
  success: 'checkmark-circle',
  quiet: undefined,
} as const;

interface Props {
  /** Nothing is drawn without it. */
  children: string | false | null | undefined;
  tone?: keyof typeof ICONS;
  icon?: IconName;
}

/** A line of help, or an error, beside the thing that it is about. */
export function Note({ children, tone = 'quiet', icon = ICONS[tone] }: Props) {
  const isError = tone === 'error';
  useEffect(() => {
    if (isError && children)
      AccessibilityInfo.announceForAccessibility(children);
  }, [children, isError]);

  if (!children) return null;
  return (
    <View role={isError ? 'alert' : undefined} style={styles.note}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="small" tone={tone} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  text: { flexShrink: 1 },
});
