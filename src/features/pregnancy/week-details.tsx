import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { useFormatter } from '@/components/environment';
import { IconBadge } from '@/components/icon-badge';
import { preventBreaks } from '@/components/line-breaks';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { formatFetalSize } from './size-text';
import { getWeekContent } from './week-content';

interface WeekDetailsProps {
  week: number;
  isCurrentWeek: boolean;
}

export function WeekDetails({ week, isCurrentWeek }: WeekDetailsProps): ReactElement {
  const { hasLargeText } = useTheme();
  const { sizeComparison, growthText, tip } = getWeekContent(week);
  const sizeText = formatFetalSize(week, useFormatter());
  return (
    <>
      <View style={styles.growth}>
        <Text role="heading" variant="heading" align="center">
          About the size of {preventBreaks(sizeComparison)}
        </Text>
        {sizeText !== null && (
          <Text variant="caption" color="textMuted" align="center">
            {sizeText}
          </Text>
        )}
        <Text align="center" style={styles.growthText}>
          {growthText}
        </Text>
      </View>
      <Card style={styles.tipCard}>
        {!hasLargeText && <IconBadge glyph={IconLeaf} tone="diaper" />}
        <View style={styles.tipTexts}>
          <Text variant="bodyBold">
            {isCurrentWeek ? 'This week’s tip' : `Tip for week ${week}`}
          </Text>
          <Text color="textMuted">{tip}</Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  growth: { gap: SPACING.xs },
  growthText: { alignSelf: 'center', maxWidth: 320, marginTop: 2 },
  tipCard: { flexDirection: 'row', gap: SPACING.md },
  tipTexts: { flex: 1 },
});
