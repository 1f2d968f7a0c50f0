import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';

import { IconButton } from './icon-button';
import { closeScreen } from './navigation';
import { Text } from './text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Usually `<BackButton />`. Tabs have none. */
  leading?: ReactNode;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function BackButton(): ReactElement {
  return <IconButton label="Back" glyph={IconChevronLeft} onPress={closeScreen} />;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant={leading ? 'heading' : 'title'} maximumScale={1.3}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" maximumScale={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
