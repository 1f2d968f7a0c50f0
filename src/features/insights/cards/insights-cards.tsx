import { memo, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { returnToHome } from '@/components/navigation';
import { Text } from '@/components/text';
import { getLocalDate } from '@/domain/calendar';
import type { TimeRange } from '@/domain/duration';
import { formatShortDuration } from '@/domain/format/duration-text';
import { hasData, type Insights } from '@/domain/insights/insights';

import { MetricCard } from './metric-card';
import { Readout } from './readout';
import { RhythmCard } from './rhythm-card';

function LongestSleep({ startAt, endAt }: TimeRange): ReactElement {
  const { formatDate, timeZone } = useFormatter();
  return (
    <Readout
      label="Longest sleep"
      detail={formatDate(getLocalDate(startAt, timeZone), 'shortWithWeekday')}
      value={formatShortDuration(endAt - startAt)}
    />
  );
}

/** Mounts at most six canvases. The volume cards appear only for a family that logs amounts. */
export const InsightsCards = memo(function InsightsCards({ insights }: { insights: Insights }) {
  const hasRhythm = hasData(insights, 'sleepMs') || hasData(insights, 'feedCount');
  if (!hasRhythm && !hasData(insights, 'diaperCount') && !hasData(insights, 'pumpMl')) {
    return (
      <EmptyState
        title="Nothing to chart yet"
        message={`There are no feeds, sleeps or diapers in the last ${insights.days.length} days. Your charts begin with the next one you log.`}
      >
        <Button label="Log something" variant="tinted" size="compact" onPress={returnToHome} />
      </EmptyState>
    );
  }
  return (
    <>
      <MetricCard insights={insights} metric="sleepMs">
        {insights.longestSleep && <LongestSleep {...insights.longestSleep} />}
      </MetricCard>
      {hasRhythm && <RhythmCard days={insights.rhythm} />}
      <MetricCard insights={insights} metric="feedCount" />
      <MetricCard insights={insights} metric="diaperCount" />
      {hasData(insights, 'bottleMl') && <MetricCard insights={insights} metric="bottleMl" />}
      {hasData(insights, 'pumpMl') && <MetricCard insights={insights} metric="pumpMl" />}
      <Text variant="caption" color="textMuted" align="center">
        Tap a day to see its figures. Averages leave out today and days with nothing logged.
      </Text>
    </>
  );
});
