import type { ReactElement } from 'react';

import { RowGroup } from '@/components/row-group';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import type { Diaper } from '@/domain/entry';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { DiaperKindButtons } from './diaper-kind-buttons';
import { StoolColorField } from './stool-color-field';

/** A new diaper is saved by tapping its kind, so its kinds are the sheet's save controls instead. */
export function DiaperForm({ entry, form }: EntryFormProps<Diaper>): ReactElement {
  const isNew = isEntryTemplate(entry);
  return (
    <>
      {!isNew && (
        <DiaperKindButtons
          selectedKind={entry.kind}
          onPress={(kind) => form.addChanges({ kind })}
        />
      )}
      {(isNew || entry.kind !== 'wet') && (
        <StoolColorField
          label={isNew ? 'Stool color, if dirty (optional)' : 'Stool color (optional)'}
          entry={entry}
          form={form}
        />
      )}
      <RowGroup>
        <StartField entry={entry} form={form} />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
