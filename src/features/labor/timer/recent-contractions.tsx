import { router } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Separator } from '@/components/row-group';
import { Text } from '@/components/text';
import { usePerformAction } from '@/components/use-perform-action';
import type { Contraction } from '@/domain/entry';
import { isCompleted } from '@/domain/labor/contractions';
import { SPACING } from '@/theme/spacing';

import { ContractionRow, OpenContractionRow } from './contraction-row';
import { openContractionEditor, useContractionActions } from './use-contraction-actions';

/** Bounds the rows that a tap re-renders in a long labor. */
const PAGE_SIZE = 15;

interface RecentContractionsProps {
  /** Oldest first. */
  contractions: readonly Contraction[];
  onMoveStart: () => void;
}

export function RecentContractions({
  contractions,
  onMoveStart,
}: RecentContractionsProps): ReactElement {
  const performAction = usePerformAction();
  const { removeContraction } = useContractionActions();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const newestFirst = [...contractions].reverse();

  function renderRow(contraction: Contraction, previousContraction: Contraction | undefined) {
    if (!isCompleted(contraction)) {
      return <OpenContractionRow contraction={contraction} onMoveStart={onMoveStart} />;
    }
    return (
      <ContractionRow
        contraction={contraction}
        intervalMs={previousContraction ? contraction.startAt - previousContraction.startAt : null}
        onEdit={() => openContractionEditor(contraction.id)}
        onDelete={() => performAction(() => removeContraction(contraction), 'Couldn’t delete')}
      />
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyBold">
          Recent
        </Text>
        <Button
          label="Add a missed one"
          variant="plain"
          tone="contraction"
          size="compact"
          style={styles.addButton}
          onPress={() => router.push({ pathname: '/new-entry', params: { type: 'contraction' } })}
        />
      </View>
      {newestFirst.slice(0, rowLimit).map((contraction, index) => (
        <Fragment key={contraction.id}>
          <Separator />
          {renderRow(contraction, newestFirst[index + 1])}
        </Fragment>
      ))}
      <Separator />
      {contractions.length > rowLimit && (
        <Button
          label="Show earlier"
          variant="plain"
          tone="contraction"
          size="compact"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
      <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
        {contractions.some(isCompleted)
          ? 'Tap one to edit it. Press and hold to delete.'
          : 'Each contraction you time appears here. The timer keeps going if you close the app.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm, marginTop: -SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  addButton: { paddingHorizontal: 0 },
  hint: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
