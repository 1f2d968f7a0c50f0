import type { ReactElement } from 'react';

import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import { TYPED_CONTRACTION_RANGE_MS } from '@/domain/editing/validate-changes';
import type { Contraction } from '@/domain/entry';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { QuantityField, StepperField } from '../fields/quantity-fields';
import { CONTRACTION_DURATION_SCALE, SECOND_OF_MINUTE_SCALE } from '../fields/quantity-scales';

const DURATION_STEP_MS = 5 * MS_PER_SECOND;
const FIRST_DURATION_MS = 30 * MS_PER_SECOND;

export function ContractionForm({ entry, form }: EntryFormProps<Contraction>): ReactElement {
  const { startAt, endAt } = entry;
  const {
    durationMs = endAt === null || isEntryTemplate(entry) ? null : endAt - startAt,
    startSecond = Math.floor((startAt % MS_PER_MINUTE) / MS_PER_SECOND),
  } = form.changes;
  return (
    <>
      <Text variant="captionBold" color="textMuted" align="center">
        {endAt === null ? 'Still going. Enter a length to end it.' : 'How long did it last?'}
      </Text>
      <StepperField
        label="Length in seconds"
        tone="contraction"
        scale={CONTRACTION_DURATION_SCALE}
        stepSize={DURATION_STEP_MS}
        firstQuantity={FIRST_DURATION_MS}
        range={TYPED_CONTRACTION_RANGE_MS}
        quantity={durationMs}
        onChange={(quantity) => form.addChanges({ durationMs: quantity })}
        error={form.getError('durationMs', 'endAt')}
      />
      <RowGroup>
        <StartField label="Start" entry={entry} form={form} />
        <QuantityField
          label="Seconds past the minute"
          scale={SECOND_OF_MINUTE_SCALE}
          quantity={startSecond}
          onChange={(quantity) => form.addChanges({ startSecond: quantity })}
          error={form.getError('startSecond')}
        />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
