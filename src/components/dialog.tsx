import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { DialogWindow } from './dialog-window';
import { Scrim } from './scrim';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  /** Fields and buttons. One of the buttons must dismiss the dialog, for screen readers. */
  children: ReactNode;
}

/** A question at the bottom of the window, visible while it is mounted and its screen is focused. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  // The keyboard of a form beneath would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  if (!isFocused) {
    return null;
  }
  const cardStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.sm,
    marginBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <DialogWindow label={title} onRequestClose={onDismiss}>
      <Scrim onPress={onDismiss} />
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
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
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
