import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/environment';
import type { ChildActivity } from '@/domain/child-activity';
import { type BottleFeed, DIAPER_KINDS, type PumpSession } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';
import { DIAPER_KIND_LABELS } from '@/domain/format/entry-text';
import { describeVolume } from '@/domain/newborn/home-text';
import { SPACING } from '@/theme/spacing';

import { openNewEntrySheet } from '../routes';
import type { TimerControls } from '../timers/use-timer-controls';
import { ActionRow, ActionRowButton } from './action-row';
import { ActionTile } from './action-tile';
import { NursingRow } from './nursing-row';
import { useQuickLogs } from './use-quick-logs';

interface ActionGridProps {
  activity: ChildActivity;
  controls: TimerControls;
  isCompact: boolean;
}

/** The pinned one-tap actions. No state changes the position or size of a button. */
export function ActionGrid({ activity, controls, isCompact }: ActionGridProps): ReactElement {
  const formatter = useFormatter();
  const { repeatBottle, repeatPump, addDiaper } = useQuickLogs(activity);
  const { childId, openSleep, lastDiaper } = activity;

  function describeRepeat(entry: BottleFeed | PumpSession | null): string {
    return entry ? `Log ${describeVolume(entry, formatter)}` : 'Add amount';
  }

  return (
    <View style={styles.grid}>
      <NursingRow
        activity={activity}
        isCompact={isCompact}
        onToggleSide={(side) => controls.toggleSide(childId, side)}
      />
      <View style={styles.tiles}>
        <ActionTile
          type="bottle"
          detail={describeRepeat(activity.lastBottleWithAmount)}
          isCompact={isCompact}
          onPress={repeatBottle}
        />
        <ActionTile
          type="pump"
          detail={describeRepeat(activity.lastPumpWithAmount)}
          isCompact={isCompact}
          onPress={repeatPump}
        />
        <ActionTile
          type="sleep"
          detail={openSleep ? 'Tap to end' : 'Tap to start'}
          isActive={openSleep !== null}
          isCompact={isCompact}
          onPress={() =>
            openSleep ? controls.stopTimer(openSleep) : controls.startSleepTimer(childId)
          }
        />
      </View>
      <ActionRow
        type="diaper"
        isCompact={isCompact}
        getDetail={(now) => (lastDiaper ? formatTimeAgo(lastDiaper.startAt, now) : 'None yet')}
        onPress={() => openNewEntrySheet('diaper', childId)}
      >
        {DIAPER_KINDS.map((kind) => (
          <ActionRowButton
            key={kind}
            type="diaper"
            title={DIAPER_KIND_LABELS[kind]}
            label={DIAPER_KIND_LABELS[kind]}
            accessibilityHint="Logs a diaper"
            onPress={() => addDiaper(kind)}
          />
        ))}
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
