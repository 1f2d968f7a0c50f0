import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { TextField } from '@/components/text-field';
import type { Database } from '@/database/database';
import { readMedicineHistory } from '@/database/queries/medicine-history';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import { getDistinctDoses, type MedicineHistory } from '@/domain/editing/medicine-history';
import type { MedicineDose } from '@/domain/entry';
import { joinTextParts } from '@/domain/format/entry-text';
import { useLiveQuery } from '@/state/use-live-query';
import { SCREEN_MARGIN, SPACING } from '@/theme/spacing';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { LastDoseNotice } from './last-dose-notice';

const MAXIMUM_EARLIER_DOSE_COUNT = 8;

interface EarlierDosesProps {
  history: MedicineHistory;
  onSelect: (dose: MedicineDose) => void;
}

/** Offers only this child's own doses, since a sibling's dose may not suit this child. */
function EarlierDoses({ history, onSelect }: EarlierDosesProps): ReactElement | null {
  const doses = getDistinctDoses(history.doses, MAXIMUM_EARLIER_DOSE_COUNT);
  if (doses.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.doses}
    >
      {doses.map((dose) => (
        <Button
          key={dose.id}
          label={joinTextParts([dose.name, dose.dose])}
          variant="tinted"
          tone="medicine"
          size="compact"
          style={styles.dose}
          onPress={() => onSelect(dose)}
        />
      ))}
    </ScrollView>
  );
}

export function MedicineForm({ entry, form }: EntryFormProps<MedicineDose>): ReactElement {
  const { childId } = entry;
  const history = useLiveQuery(
    useCallback((database: Database) => readMedicineHistory(database, childId), [childId]),
  );
  return (
    <>
      {history.status === 'ready' && isEntryTemplate(entry) && (
        <EarlierDoses
          history={history.data}
          onSelect={({ name, dose }) => form.addChanges({ name, dose: dose ?? '' })}
        />
      )}
      <RowGroup>
        <TextField
          label="Name"
          placeholder="Medicine or vitamin"
          autoCorrect={false}
          value={form.changes.name ?? entry.name}
          onChangeText={(name) => form.addChanges({ name })}
          error={form.getError('name')}
        />
      </RowGroup>
      {/* Between the name and the dose, the notice stays in view while the keyboard is open. */}
      {history.status === 'ready' && entry.name !== '' && (
        <LastDoseNotice entry={entry} history={history.data} />
      )}
      {history.status === 'error' && (
        <Notice tone="danger" message="Couldn’t check when this was last given.">
          <Button label="Try again" variant="neutral" size="compact" onPress={history.retry} />
        </Notice>
      )}
      <RowGroup>
        <TextField
          label="Dose"
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
          value={form.changes.dose ?? entry.dose ?? ''}
          onChangeText={(dose) => form.addChanges({ dose })}
          error={form.getError('dose')}
        />
        <StartField entry={entry} form={form} />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  doses: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  dose: { maxWidth: 300 },
});
