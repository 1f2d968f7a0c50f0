import type { ReactElement } from 'react';

import { ChoiceGroup, createChoices } from '@/components/choice-group';
import { RowGroup } from '@/components/row-group';
import { BOTTLE_CONTENTS, type BottleFeed } from '@/domain/entry';
import { BOTTLE_CONTENTS_LABELS } from '@/domain/format/entry-text';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { VolumeField } from '../fields/quantity-fields';
import { UnitRow } from '../fields/unit-row';

const CONTENTS_CHOICES = createChoices(BOTTLE_CONTENTS, BOTTLE_CONTENTS_LABELS);

export function BottleForm({ entry, form }: EntryFormProps<BottleFeed>): ReactElement {
  return (
    <>
      <VolumeField
        label="Amount"
        tone="bottle"
        quantity={entry.amountMl}
        onChange={(amountMl) => form.addChanges({ amountMl })}
        error={form.getError('amountMl')}
      />
      <ChoiceGroup
        label="Contents"
        tone="bottle"
        choices={CONTENTS_CHOICES}
        value={entry.contents}
        onChange={(contents) => form.addChanges({ contents })}
      />
      <RowGroup>
        <StartField entry={entry} form={form} />
        <UnitRow preference="volumeUnit" />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
