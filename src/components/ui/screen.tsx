import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { colors, space } from '@/src/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in sight below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, footer, children }: Props) {
  return (
    <View style={styles.screen}>
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <View style={styles.screen}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

/** A screen's scrolling content, inside the gutters. */
export function Page(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  headerWithBack: { paddingLeft: space.sm },
  title: { flex: 1 },
  page: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
