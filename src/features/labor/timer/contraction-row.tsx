import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/environment';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MS_PER_SECOND } from '@/domain/duration';
import type { Contraction } from '@/domain/entry';
import { formatStopwatch } from '@/domain/format/duration-text';
import { type CompletedContraction, getDurationMs } from '@/domain/labor/contractions';
import { formatMinutesAndSeconds } from '@/domain/labor/labor-text';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { formatElapsed } from '../elapsed-text';

/** The duration at which a row's bar is full. */
const FULL_BAR_MS = 90 * MS_PER_SECOND;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ContractionRowProps {
  contraction: CompletedContraction;
  /** From the previous start, or null for the session's first contraction. */
  intervalMs: number | null;
  onEdit: () => void;
  onDelete: () => void;
}

export function ContractionRow({
  contraction,
  intervalMs,
  onEdit,
  onDelete,
}: ContractionRowProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const time = useFormatter().formatTime(contraction.startAt);
  const durationMs = getDurationMs(contraction);
  const intervalText = intervalMs === null ? 'First' : `${formatElapsed(intervalMs)} apart`;
  const spokenInterval =
    intervalMs === null ? 'the first' : `${formatMinutesAndSeconds(intervalMs)} apart`;
  const barPercent = Math.min(durationMs / FULL_BAR_MS, 1) * 100;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') {
      onDelete();
    }
  }

  return (
    <Touchable
      label={`${time}, ${formatMinutesAndSeconds(durationMs)} long, ${spokenInterval}`}
      accessibilityHint="Opens it for editing"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onEdit}
      onLongPress={onDelete}
      style={styles.row}
    >
      <Text variant="caption" color="textMuted" style={styles.time}>
        {time}
      </Text>
      {!hasLargeText && (
        <View style={styles.barTrack}>
          <View
            style={[styles.bar, { width: `${barPercent}%`, backgroundColor: colors.contraction }]}
          />
        </View>
      )}
      <Text variant="bodyBold" style={styles.duration}>
        {formatStopwatch(durationMs)}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        style={hasLargeText ? styles.stackedInterval : styles.interval}
      >
        {intervalText}
      </Text>
    </Touchable>
  );
}

interface OpenContractionRowProps {
  contraction: Contraction;
  onMoveStart: () => void;
}

export function OpenContractionRow({
  contraction,
  onMoveStart,
}: OpenContractionRowProps): ReactElement {
  const time = useFormatter().formatTime(contraction.startAt);
  return (
    <Touchable label={`${time}, in progress. Move start`} onPress={onMoveStart} style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.time}>
        {time}
      </Text>
      <Text variant="caption" style={styles.status}>
        In progress
      </Text>
      <Text variant="captionBold" color="contraction">
        Move start
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  time: { minWidth: 64 },
  barTrack: { flex: 1 },
  bar: { height: 10, minWidth: 10, borderRadius: RADIUS.pill, opacity: 0.55 },
  duration: { fontVariant: ['tabular-nums'] },
  interval: { minWidth: 80, textAlign: 'right' },
  stackedInterval: { width: '100%' },
  status: { flexGrow: 1 },
});
