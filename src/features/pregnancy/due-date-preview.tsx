import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { formatCountdown, formatGestationalAge } from '@/domain/format/pregnancy-text';
import type { PregnancyProgress } from '@/domain/pregnancy';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { WeekRing } from './week-ring';

/** Shows what a due date means today, so that a wrong month or year is noticed before saving. */
export function DueDatePreview({ progress }: { progress: PregnancyProgress }): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      {!hasLargeText && (
        <View aria-hidden>
          <WeekRing week={progress.week} size={88} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading">{formatGestationalAge(progress)}</Text>
        <Text variant="bodyBold" color="contraction">
          {formatCountdown(progress)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
