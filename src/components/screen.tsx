import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ConfirmationBar } from './confirmation-bar';

interface ScreenProps {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Actions pinned at the bottom. The confirmation bar floats above them. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself; it then gets no margin. */
  isScrollable?: boolean;
  /** True inside the tabs, whose bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** True when an illustration runs under the status bar; the content then gets no margin. */
  isFullBleed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  isFullBleed = false,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: isFullBleed ? 0 : Math.max(insets.top, SPACING.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, screenStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              style={footer ? styles.aboveFooter : null}
              contentContainerStyle={[styles.content, !isFullBleed && styles.margin, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <ConfirmationBar />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  // Ends level with the confirmation bar, so that no strip of content shows beneath the bar.
  aboveFooter: { marginBottom: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  margin: { paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
