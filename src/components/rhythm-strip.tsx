import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { MS_PER_HOUR } from '@/domain/duration';
import type { Rhythm } from '@/domain/newborn/home-summary';
import { describeRhythm } from '@/domain/newborn/home-text';
import { getZone } from '@/domain/time-zone';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useFormatter } from './environment';
import { Text } from './text';

const TRACK_HEIGHT = 22;
const SLEEP_INSET = 3;
const FEED_DIAMETER = 10;
const HOUR_LABEL_WIDTH = 100;
const AXIS_TEXT_PROPS = { variant: 'footnote', color: 'textMuted', maximumScale: 1.5 } as const;

function getNearestHour(instant: number, timeZone: string): number {
  const dateTime = DateTime.fromMillis(instant + MS_PER_HOUR / 2, { zone: getZone(timeZone) });
  return dateTime.startOf('hour').toMillis();
}

/** The last 24 hours from left to right: a bar for each sleep and a dot for each feed. */
export function RhythmStrip({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { colors } = useTheme();
  const { formatHour, timeZone } = useFormatter();
  const { range, sleepRanges, feeds } = rhythm;
  const middleHourAt = getNearestHour((range.startAt + range.endAt) / 2, timeZone);

  function getPercentage(durationMs: number): DimensionValue {
    return `${(100 * durationMs) / (range.endAt - range.startAt)}%`;
  }

  return (
    <View accessible role="img" aria-label={describeRhythm(rhythm)} style={styles.strip}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={styles.plot}>
          {sleepRanges.map(({ startAt, endAt }) => (
            <View
              key={endAt}
              style={[
                styles.sleep,
                {
                  left: getPercentage(startAt - range.startAt),
                  width: getPercentage(endAt - startAt),
                  backgroundColor: colors.sleep,
                },
              ]}
            />
          ))}
          {feeds.map(({ id, type, startAt }) => (
            <View
              key={id}
              style={[
                styles.feed,
                {
                  left: getPercentage(startAt - range.startAt),
                  backgroundColor: colors[type],
                  borderColor: colors.surfaceMuted,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.axis}>
        <Text {...AXIS_TEXT_PROPS}>24 h ago</Text>
        <Text
          {...AXIS_TEXT_PROPS}
          align="center"
          style={[styles.hourLabel, { left: getPercentage(middleHourAt - range.startAt) }]}
        >
          {formatHour(middleHourAt)}
        </Text>
        <Text {...AXIS_TEXT_PROPS}>Now</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xs },
  track: {
    height: TRACK_HEIGHT,
    paddingLeft: SPACING.sm,
    paddingRight: FEED_DIAMETER + SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  plot: { flex: 1 },
  sleep: {
    position: 'absolute',
    top: SLEEP_INSET,
    bottom: SLEEP_INSET,
    minWidth: 2,
    borderRadius: 5,
    opacity: 0.62,
  },
  // A dot begins at its feed's start. Centered, it would overlap the sleep that the feed follows.
  feed: {
    position: 'absolute',
    top: (TRACK_HEIGHT - FEED_DIAMETER) / 2,
    width: FEED_DIAMETER,
    height: FEED_DIAMETER,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  hourLabel: { position: 'absolute', width: HOUR_LABEL_WIDTH, marginLeft: -HOUR_LABEL_WIDTH / 2 },
});
