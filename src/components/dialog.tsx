import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  /** Fields and buttons. One of the buttons must dismiss the dialog, for screen readers. */
  children: ReactNode;
}

/**
 * A question at the bottom of the screen, visible while it is mounted. iOS presents one modal at a
 * time, so a dialog with several steps changes its content instead of mounting a second dialog.
 */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cardStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.sm,
    marginBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View onAccessibilityEscape={onDismiss} style={[styles.card, cardStyle]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.texts}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    marginHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  texts: { gap: SPACING.sm, padding: SPACING.sm },
});
