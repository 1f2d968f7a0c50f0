import IconShare2 from '@tabler/icons-react-native/IconShare2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { Text } from '@/components/text';
import { usePerformAction } from '@/components/use-perform-action';
import { formatSummaryText, getSummaryLines } from '@/domain/labor/labor-text';
import { useServices } from '@/state/app-context';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useLaborState } from './use-labor-state';

/** The facts of the current session, to read out or share. */
export function SessionSummaryCard({ title }: { title: string }): ReactElement {
  const { fileSharer } = useServices();
  const { hasLargeText } = useTheme();
  const formatter = useFormatter();
  const performAction = usePerformAction();
  const snapshot = { ...useLaborState(), now: useNowEachMinute() };

  function shareSummary(): void {
    const text = formatSummaryText(snapshot, formatter);
    performAction(() => fileSharer.shareText(text), 'Couldn’t share the summary');
  }

  return (
    <Card style={[styles.card, hasLargeText && styles.largeTextCard]}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
        <Button
          label="Share"
          accessibilityLabel="Share summary"
          glyph={IconShare2}
          variant="plain"
          tone="contraction"
          size="compact"
          style={styles.shareButton}
          onPress={shareSummary}
        />
      </View>
      {getSummaryLines(snapshot, formatter).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.line}>
          <Text color="textMuted">{label}</Text>
          <Text variant="bodyBold">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  largeTextCard: { paddingTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shareButton: { paddingHorizontal: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
