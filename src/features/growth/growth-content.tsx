import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { getLocalDate } from '@/domain/calendar';
import {
  describeChangeFromBirth,
  findBirthPoint,
  formatGrowthValue,
  getGrowthPoints,
  type GrowthMeasure,
  type GrowthPoint,
} from '@/domain/checkup/growth';
import type { Child } from '@/domain/child';
import type { GrowthMeasurement } from '@/domain/entry';
import { SPACING } from '@/theme/spacing';

import { GrowthChart } from './growth-chart';

export const MEASURE_LABELS: Record<GrowthMeasure, string> = {
  weightGrams: 'Weight',
  lengthCm: 'Length',
  headCircumferenceCm: 'Head size',
};

interface GrowthContentProps {
  child: Child;
  measurements: readonly GrowthMeasurement[];
  measure: GrowthMeasure;
}

export function GrowthContent({ child, measurements, measure }: GrowthContentProps): ReactElement {
  const formatter = useFormatter();
  const points = getGrowthPoints(measurements, measure);
  const birthPoint = findBirthPoint(points, child, formatter.timeZone);
  const latestPoint = points.at(-1);
  const label = MEASURE_LABELS[measure];
  const needsBirthWeight = measure === 'weightGrams' && birthPoint === null;

  function openBirthWeightForm(): void {
    router.push({
      pathname: '/new-entry',
      params: { type: 'growth', childId: child.id, date: child.birthDate },
    });
  }

  function formatPointDate({ entry }: GrowthPoint): string {
    return formatter.formatDate(getLocalDate(entry.startAt, formatter.timeZone), 'shortWithYear');
  }

  if (!latestPoint) {
    return (
      <EmptyState
        title={`No ${label.toLowerCase()} yet`}
        message="Add a measurement from a checkup or from home, and the chart starts here."
      >
        {needsBirthWeight && (
          <Button
            label="Add birth weight"
            variant="tinted"
            tone="growth"
            size="compact"
            onPress={openBirthWeightForm}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View accessible style={styles.latest}>
          <Text variant="hero">{formatGrowthValue(latestPoint.value, measure, formatter)}</Text>
          <Text variant="bodyBold" color="growth">
            {describeChangeFromBirth(latestPoint, birthPoint, measure, formatter) ??
              formatPointDate(latestPoint)}
          </Text>
        </View>
        <GrowthChart points={points} measure={measure} label={label} />
      </Card>
      {needsBirthWeight && (
        <RowGroup>
          <PressableRow
            label="Add birth weight"
            description="To see the change since then"
            labelColor="growth"
            glyph={IconPlus}
            tone="growth"
            hasChevron={false}
            onPress={openBirthWeightForm}
          />
        </RowGroup>
      )}
      <RowGroup>
        {[...points].reverse().map((point) => (
          <PressableRow
            key={point.entry.id}
            label={formatPointDate(point)}
            description={
              describeChangeFromBirth(point, birthPoint, measure, formatter) ?? undefined
            }
            value={formatGrowthValue(point.value, measure, formatter)}
            hasChevron={false}
            onPress={() => router.push({ pathname: '/edit-entry', params: { id: point.entry.id } })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  latest: { gap: SPACING.xs },
});
