import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryType } from '@/domain/entry';
import { SPACING } from '@/theme/spacing';

import { Card } from '../card';
import { Separator } from '../row-group';
import { Text } from '../text';
import { TypeCounts } from './type-counts';

interface SummaryCardProps {
  /** Names where the entries come from. */
  source: string;
  title: string;
  message: string;
  addedEntries: readonly { type: EntryType }[];
}

/** The first card of a preview. */
export function SummaryCard({
  source,
  title,
  message,
  addedEntries,
}: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodyBold" color="accent">
          {source}
        </Text>
        <Text role="heading" variant="hero">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {addedEntries.length > 0 && (
        <>
          <Separator />
          <TypeCounts entries={addedEntries} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  texts: { gap: 2 },
});
