import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { useToday } from '@/components/clock-hooks';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Scene } from '@/components/scene';
import { Text } from '@/components/text';
import { createSampleInsights } from '@/domain/insights/sample-insights';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { MetricCard } from '../cards/metric-card';
import { RhythmCard } from '../cards/rhythm-card';

const SAMPLE_BADGE_TEXT = 'Sample data';

export function PaywallHero(): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Card style={[styles.hero, hasLargeText && styles.heroAboveSun]}>
      <Scene variant="day" composition="corner" />
      <View style={styles.heroTexts}>
        <Text role="heading" variant="heading">
          See the rhythm in your days
        </Text>
        <Text variant="caption">
          Unlock 7- and 30-day trends.{hasLargeText ? ' ' : '\n'}Everything else stays free.
        </Text>
      </View>
    </Card>
  );
}

/** The real chart cards on sample data, and the list of what a subscription adds. */
export function PaywallPreview(): ReactElement {
  const { timeZone } = useFormatter();
  const today = useToday();
  const insights = useMemo(() => createSampleInsights(today, timeZone), [timeZone, today]);
  return (
    <>
      <RhythmCard days={insights.rhythm} badgeText={SAMPLE_BADGE_TEXT} />
      <MetricCard insights={insights} metric="sleepMs" badgeText={SAMPLE_BADGE_TEXT} />
      <RowGroup footnote="The contraction timer, all tracking, History and export are free, with or without Insights.">
        <Row glyph={ENTRY_GLYPHS.sleep} tone="sleep" label="Sleep per day and the longest sleep" />
        <Row glyph={ENTRY_GLYPHS.nursing} tone="nursing" label="Feeds and the daily rhythm" />
        <Row glyph={ENTRY_GLYPHS.diaper} tone="diaper" label="Wet and dirty diapers" />
        <Row glyph={ENTRY_GLYPHS.bottle} tone="bottle" label="Bottle and pump volume" />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', paddingBottom: SPACING.xxl },
  heroAboveSun: { paddingBottom: 112 },
  heroTexts: { gap: SPACING.xs },
});
