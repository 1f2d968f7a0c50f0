import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/theme/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ConfirmationBar } from './confirmation-bar';
import { FormScrollView } from './form-scroll-view';
import type { Glyph } from './icon';
import { IconBadge } from './icon-badge';
import { IconButton } from './icon-button';
import { closeScreen } from './navigation';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';
import { useKeyboardHeight } from './use-keyboard-height';

export interface SheetProps {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  tone?: Tone;
  /** A button before the close button, such as Delete. */
  headerAction?: ReactNode;
  /** Actions pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a `(sheets)` route. It is as tall as its content, and scrolls when that is too tall. */
export function Sheet({
  title,
  subtitle,
  glyph,
  tone = 'accent',
  headerAction,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  // UIKit adds the bottom inset to a sheet's height. Android's keyboard height excludes that inset.
  const bottomPadding = Platform.OS === 'ios' ? 0 : insets.bottom;
  const reservedBottomHeight = Math.max(keyboardHeight, insets.bottom - bottomPadding);
  const isTitleLong = title.length > (headerAction ? 8 : 12);
  const sheetStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    maxHeight: windowHeight - insets.top - SPACING.xl - reservedBottomHeight,
    paddingBottom: bottomPadding + SPACING.md,
  };
  const header = (
    <View collapsable={false} style={styles.header}>
      <View style={[styles.grabber, { backgroundColor: colors.border }]} />
      {glyph && !hasLargeText && <IconBadge glyph={glyph} tone={tone} size={48} />}
      <View style={styles.titles}>
        <Text role="heading" variant={isTitleLong ? 'heading' : 'title'} maximumScale={1.2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" maximumScale={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction}
      <IconButton label="Close" glyph={IconX} onPress={closeScreen} />
    </View>
  );
  return (
    <SheetFrame style={[styles.sheet, sheetStyle]} keyboardHeight={keyboardHeight} header={header}>
      {/* On iOS a scroll view that flattening moves up to the sheet is resized to fill it. */}
      <View collapsable={false} style={styles.body}>
        <FormScrollView isKeyboardVisible={keyboardHeight > 0} contentStyle={styles.content}>
          {children}
        </FormScrollView>
        <ConfirmationBar showsOnlyFailures />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 22,
    paddingBottom: SPACING.md,
  },
  grabber: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 5,
    borderRadius: 3,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  body: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
