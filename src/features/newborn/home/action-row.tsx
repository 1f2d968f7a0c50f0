import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '@/components/clock-hooks';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { getSurfaceName } from '@/theme/colors';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ACTION_TEXT_MAXIMUM_SCALE } from './action-layout';

type RowType = 'nursing' | 'diaper';

const TITLES: Record<RowType, string> = { nursing: 'Nurse', diaper: 'Diaper' };
const BUTTON_WIDTHS: Record<RowType, number> = { nursing: 84, diaper: 60 };

interface RowLinkProps {
  type: RowType;
  getDetail: (now: number) => string;
  onPress: () => void;
}

function RowLink({ type, getDetail, onPress }: RowLinkProps): ReactElement {
  const { fontScale } = useTheme();
  const detail = useClockValue(getDetail);
  const textProps = { color: type, maximumScale: ACTION_TEXT_MAXIMUM_SCALE, numberOfLines: 1 };
  const icon = <Icon glyph={ENTRY_GLYPHS[type]} color={type} size={fontScale > 1 ? 22 : 26} />;
  return (
    <Touchable label={`${TITLES[type]}, ${detail}`} onPress={onPress} style={styles.link}>
      {fontScale <= 1 && icon}
      <View style={styles.linkTexts}>
        <View style={styles.title}>
          {fontScale > 1 && icon}
          <Text variant="button" {...textProps}>
            {TITLES[type]}
          </Text>
        </View>
        <Text variant="footnote" {...textProps}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

interface ActionRowProps extends RowLinkProps {
  isCompact: boolean;
  /** `ActionRowButton` elements. */
  children: ReactNode;
}

/** A title that opens the full screen or sheet, followed by buttons that log in one tap. */
export function ActionRow({ isCompact, children, ...linkProps }: ActionRowProps): ReactElement {
  const backgroundColor = useTheme().colors[getSurfaceName(linkProps.type)];
  return (
    <View
      style={[styles.row, isCompact ? styles.compactRow : styles.regularRow, { backgroundColor }]}
    >
      <RowLink {...linkProps} />
      {children}
    </View>
  );
}

interface ActionRowButtonProps extends Omit<TouchableProps, 'style'> {
  type: RowType;
  title: string;
  isHighlighted?: boolean;
}

export function ActionRowButton({
  type,
  title,
  isHighlighted = false,
  children,
  ...props
}: ActionRowButtonProps): ReactElement {
  const { colors } = useTheme();
  const buttonStyle = {
    width: BUTTON_WIDTHS[type],
    backgroundColor: colors.surface,
    borderColor: isHighlighted ? colors[type] : colors.surface,
  };
  return (
    <Touchable style={[styles.button, buttonStyle]} {...props}>
      <Text variant="bodyBold" color={type} maximumScale={ACTION_TEXT_MAXIMUM_SCALE}>
        {title}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, borderRadius: RADIUS.card },
  regularRow: { minHeight: 76, padding: SPACING.sm },
  compactRow: { minHeight: 64, padding: 6 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 6 },
  linkTexts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
});
