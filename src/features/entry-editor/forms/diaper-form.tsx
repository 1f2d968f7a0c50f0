import type { ReactElement } from 'react';

import { RowGroup } from '@/components/row-group';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import type { Diaper, DiaperKind } from '@/domain/entry';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { DiaperKindButtons } from './diaper-kind-buttons';
import { StoolColorField } from './stool-color-field';

interface DiaperFormProps extends EntryFormProps<Diaper> {
  onSaveKind: (kind: DiaperKind) => void;
}

/** A new diaper is saved by tapping its kind, so the kinds come last, after the optional fields. */
export function DiaperForm({ entry, form, onSaveKind }: DiaperFormProps): ReactElement {
  const details = (
    <RowGroup>
      <StartField entry={entry} form={form} />
      <NoteField form={form} />
    </RowGroup>
  );
  if (isEntryTemplate(entry)) {
    return (
      <>
        {details}
        <StoolColorField label="Stool color, if dirty (optional)" entry={entry} form={form} />
        <DiaperKindButtons selectedKind={null} onPress={onSaveKind} />
      </>
    );
  }
  return (
    <>
      <DiaperKindButtons selectedKind={entry.kind} onPress={(kind) => form.addChanges({ kind })} />
      {entry.kind !== 'wet' && (
        <StoolColorField label="Stool color (optional)" entry={entry} form={form} />
      )}
      {details}
    </>
  );
}
