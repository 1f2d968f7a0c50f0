import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import type { ChildActivity } from '@/domain/child-activity';
import { NURSING_SIDES, type NursingSide } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';
import { NURSING_SIDE_LABELS } from '@/domain/format/entry-text';
import { formatNursingStopwatch } from '@/domain/newborn/home-text';
import {
  describeSideStatus,
  getSideStatus,
  isSideHighlighted,
  SIDE_HINTS,
} from '@/domain/newborn/side-status';

import { openNursingScreen } from '../routes';
import { ACTION_TEXT_MAXIMUM_SCALE } from './action-layout';
import { ActionRow, ActionRowButton } from './action-row';

const DETAIL_TEXT_PROPS = {
  variant: 'footnote',
  color: 'nursing',
  maximumScale: ACTION_TEXT_MAXIMUM_SCALE,
} as const;

function describeNursing(
  { openNursing, lastCompletedNursing }: ChildActivity,
  now: number,
): string {
  if (openNursing) {
    return openNursing.activeSide === 'none' ? 'Paused' : 'In progress';
  }
  return lastCompletedNursing ? formatTimeAgo(lastCompletedNursing.startAt, now) : 'Pick a side';
}

interface SideButtonProps {
  activity: ChildActivity;
  side: NursingSide;
  onPress: () => void;
}

function SideButton({ activity, side, onPress }: SideButtonProps): ReactElement {
  const { openNursing } = activity;
  const status = getSideStatus(activity, side);
  return (
    <ActionRowButton
      type="nursing"
      title={NURSING_SIDE_LABELS[side]}
      label={describeSideStatus(side, status)}
      accessibilityHint={SIDE_HINTS[status]}
      isHighlighted={isSideHighlighted(status)}
      onPress={onPress}
    >
      {status === 'next' && <Text {...DETAIL_TEXT_PROPS}>next</Text>}
      {openNursing && (
        <View style={styles.time}>
          <Icon
            glyph={status === 'running' ? IconPlayerPauseFilled : IconPlayerPlayFilled}
            color="nursing"
            size={12}
          />
          <LiveText
            {...DETAIL_TEXT_PROPS}
            style={styles.timeText}
            getText={(now) => formatNursingStopwatch(openNursing, now, side)}
          />
        </View>
      )}
    </ActionRowButton>
  );
}

interface NursingRowProps {
  activity: ChildActivity;
  isCompact: boolean;
  onToggleSide: (side: NursingSide) => void;
}

export function NursingRow({ activity, isCompact, onToggleSide }: NursingRowProps): ReactElement {
  return (
    <ActionRow
      type="nursing"
      isCompact={isCompact}
      getDetail={(now) => describeNursing(activity, now)}
      onPress={() => openNursingScreen(activity.childId)}
    >
      {NURSING_SIDES.map((side) => (
        <SideButton key={side} activity={activity} side={side} onPress={() => onToggleSide(side)} />
      ))}
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  timeText: { fontVariant: ['tabular-nums'] },
});
