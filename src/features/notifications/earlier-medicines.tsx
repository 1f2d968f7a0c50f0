import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import type { Database } from '@/database/database';
import { readMedicineHistory } from '@/database/queries/medicine-history';
import { getDistinctMedicineNames } from '@/domain/medicine-name';
import { useLiveQuery } from '@/state/use-live-query';
import { SPACING } from '@/theme/spacing';

import { useMedicineReminders } from './use-medicine-reminders';

const MAXIMUM_NAME_COUNT = 6;

interface EarlierMedicinesProps {
  childId: string;
  onSelect: (medicineName: string) => void;
}

/** Offers the names in the child's doses and reminders, so that a reminder matches its doses. */
export function EarlierMedicines({
  childId,
  onSelect,
}: EarlierMedicinesProps): ReactElement | null {
  const reminders = useMedicineReminders().filter((reminder) => reminder.childId === childId);
  const history = useLiveQuery(
    useCallback((database: Database) => readMedicineHistory(database, childId), [childId]),
  );
  // The names are a shortcut for typing, so the form stays usable without them.
  const doses = history.status === 'ready' ? history.data.doses : [];
  const names = getDistinctMedicineNames([
    ...doses.map(({ name }) => name),
    ...reminders.map(({ medicineName }) => medicineName),
  ]).slice(0, MAXIMUM_NAME_COUNT);
  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.names}>
      {names.map((name) => (
        <Button
          key={name}
          label={name}
          variant="tinted"
          tone="medicine"
          size="compact"
          style={styles.name}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  name: { maxWidth: '100%' },
});
