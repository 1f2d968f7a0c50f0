import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/choice-group';
import { DateTimeField } from '@/components/date-time-field';
import { ErrorText } from '@/components/error-text';
import { TextField } from '@/components/text-field';
import { getChildDisplayName } from '@/domain/child';
import { useChildren } from '@/state/app-state-hooks';

import type { EntryFormProps, EntryFormState } from '../entry-form-state';

/** Assigns the entry to a child. There is no choice for the parent's entries or an only child. */
export function ChildField({ entry, form }: EntryFormProps): ReactElement {
  const children = useChildren();
  const choices = children.map((child) => ({
    value: child.id,
    label: getChildDisplayName(child, children),
  }));
  return (
    <>
      {entry.childId !== null && choices.length > 1 && (
        <ChoiceGroup
          label="Child"
          choices={choices}
          value={entry.childId}
          onChange={(childId) => form.addChanges({ childId })}
        />
      )}
      <ErrorText message={form.getError('childId')} align="center" />
    </>
  );
}

export function StartField({
  entry,
  form,
  label = 'Time',
}: EntryFormProps & { label?: string }): ReactElement {
  return (
    <DateTimeField
      label={label}
      value={entry.startAt}
      onChange={(startAt) => form.addChanges({ startAt })}
      error={form.getError('startAt')}
    />
  );
}

export function EndField({ endAt, form }: { endAt: number; form: EntryFormState }): ReactElement {
  return (
    <DateTimeField
      label="End"
      value={endAt}
      onChange={(instant) => form.addChanges({ endAt: instant })}
      error={form.getError('endAt')}
    />
  );
}

export function NoteField({ form }: { form: EntryFormState }): ReactElement {
  return (
    <TextField
      label="Note"
      placeholder="Optional"
      multiline
      value={form.changes.note ?? form.originalEntry.note ?? ''}
      onChangeText={(note) => form.addChanges({ note })}
      error={form.getError('note')}
    />
  );
}
