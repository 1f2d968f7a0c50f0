import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { ColorName, Tone } from '@/theme/colors';
import { ROW_HEIGHT, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { type Glyph, Icon } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  description?: string;
  glyph?: Glyph;
  tone?: Tone;
  labelColor?: ColorName;
  /** The value or control at the end of the row. It moves below the label when space is short. */
  children?: ReactNode;
}

function RowContent({
  label,
  description,
  glyph,
  tone = 'accent',
  labelColor,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {glyph && <IconBadge glyph={glyph} tone={tone} size={36} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text color={labelColor}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
    </>
  );
}

/** A label with a value or a control. */
export function Row(props: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

interface PressableRowProps extends Omit<RowContentProps, 'children'> {
  onPress: () => void;
  value?: string;
  valueColor?: ColorName;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function PressableRow({
  onPress,
  value,
  valueColor = 'text',
  hasChevron = true,
  isDisabled,
  ...props
}: PressableRowProps): ReactElement {
  return (
    <Touchable
      label={value === undefined ? props.label : `${props.label}, ${value}`}
      accessibilityHint={props.description}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowContent {...props}>
        {value !== undefined && (
          <Text variant="bodyBold" color={valueColor} style={styles.value}>
            {value}
          </Text>
        )}
      </RowContent>
      {hasChevron && <Icon glyph={IconChevronRight} color="textMuted" size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      role="switch"
      label={props.label}
      accessibilityHint={props.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...props} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.primary, false: colors.border }}
          ios_backgroundColor={colors.border}
          thumbColor={isDark ? colors.textMuted : colors.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  value: { flexShrink: 1 },
  // The whole row is the control.
  switch: { pointerEvents: 'none' },
});
