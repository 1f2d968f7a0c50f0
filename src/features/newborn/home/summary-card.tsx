import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { ChildActivity } from '@/domain/child-activity';
import { hasEntries } from '@/domain/newborn/home-summary';
import { SPACING } from '@/theme/spacing';

import type { TimerControls } from '../timers/use-timer-controls';
import { DayOverview } from './day-overview';
import { LastFeedRow, OpenFeedRow } from './feed-row';
import { SkyPanel } from './sky-panel';

interface SummaryCardProps {
  activity: ChildActivity;
  controls: TimerControls;
}

export function SummaryCard({ activity, controls }: SummaryCardProps): ReactElement {
  const { openNursing, lastFeed } = activity;
  return (
    <Card style={styles.card}>
      <SkyPanel
        activity={activity}
        onMoveSleepStart={(timer) => controls.setQuestion({ field: 'startAt', timer })}
      />
      {hasEntries(activity) ? (
        <View style={styles.details}>
          {openNursing ? (
            <OpenFeedRow feed={openNursing} onDone={() => controls.stopTimer(openNursing)} />
          ) : (
            <LastFeedRow feed={lastFeed} />
          )}
          <DayOverview activity={activity} />
        </View>
      ) : (
        <Text color="textMuted" align="center" style={styles.emptyText}>
          No entries yet – tap a button to log.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  details: { paddingHorizontal: SPACING.lg },
  emptyText: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
