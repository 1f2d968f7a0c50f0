import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useClockValue } from './clock-hooks';
import {
  type ShownConfirmation,
  useConfirmation,
  useShownConfirmation,
} from './confirmation-context';
import { Icon } from './icon';
import { preventBreaksAroundNumbers } from './line-breaks';
import { Text } from './text';
import { Touchable } from './touchable';

const DISPLAY_DURATION_MS = 8000;
const MINIMUM_HEIGHT = 64;
/** The bottom padding that lets the last control of a list scroll clear of the bar. */
export const CONFIRMATION_BAR_CLEARANCE = MINIMUM_HEIGHT + SPACING.md;
const GLYPHS = { success: IconCheck, information: IconInfoCircle, failure: IconAlertCircle };

function isExpired({ kind, shownAt }: ShownConfirmation, now: number): boolean {
  return kind !== 'failure' && Math.abs(now - shownAt) > DISPLAY_DURATION_MS;
}

function Bar({ confirmation }: { confirmation: ShownConfirmation }): ReactElement {
  const { colors, isDark, hasLargeText } = useTheme();
  const { dismissConfirmation } = useConfirmation();
  const { message, kind = 'success', actions = [] } = confirmation;
  const tone = kind === 'failure' ? 'danger' : (confirmation.tone ?? 'accent');
  // At a glance, a failure must not look like a saved entry.
  const colorStyle =
    kind === 'failure'
      ? { backgroundColor: colors.dangerSurface, borderColor: colors.danger }
      : {
          backgroundColor: colors[isDark ? 'surfaceMuted' : 'surface'],
          borderColor: colors.border,
        };
  return (
    <Animated.View entering={FadeInDown.duration(160)} style={[styles.bar, colorStyle]}>
      <View style={[styles.message, hasLargeText && styles.fullWidthMessage]}>
        <Icon glyph={GLYPHS[kind]} color={tone} size={20} />
        <Text maximumScale={1.5} style={styles.messageText}>
          {preventBreaksAroundNumbers(message)}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }, index) => (
          <Touchable
            key={label}
            label={label}
            style={styles.action}
            onPress={() => {
              dismissConfirmation();
              onPress();
            }}
          >
            <Text variant="bodyBold" color={index === 0 ? tone : 'text'} maximumScale={1.5}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}

/** Floats the current confirmation at the bottom of its parent, on the focused screen only. */
export function ConfirmationBar({
  showsOnlyFailures = false,
}: {
  showsOnlyFailures?: boolean;
}): ReactElement | null {
  const confirmation = useShownConfirmation();
  const isFocused = useIsFocused();
  const isCurrent = useClockValue((now) => confirmation !== null && !isExpired(confirmation, now));
  if (!confirmation || !isCurrent || !isFocused) {
    return null;
  }
  if (showsOnlyFailures && confirmation.kind !== 'failure') {
    return null;
  }
  return <Bar key={confirmation.shownAt} confirmation={confirmation} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SPACING.xs,
    minHeight: MINIMUM_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  fullWidthMessage: { flexBasis: '100%', paddingBottom: 0 },
  messageText: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
