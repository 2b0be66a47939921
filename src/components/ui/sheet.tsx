import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/src/theme';
import { IconButton } from './icon-button';
import { Motion, once } from './motion';
import { Text } from './text';

const RISE = once(220, {
  from: { transform: [{ translateY: 80 }] },
  to: { transform: [{ translateY: 0 }] },
});

interface Props {
  title: string;
  /** A tap outside then only lowers the keyboard, so that a slip loses no text. */
  holdsForm?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, holdsForm, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { paddingTop: insets.top + space.xxl }]}
      >
        <Motion
          move={RISE}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Motion>
        {/* After the sheet, so that the focus lands inside it. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => (holdsForm ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.sm },
});
