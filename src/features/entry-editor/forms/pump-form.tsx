import { type ReactElement, useState } from 'react';

import type { Choice } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { ValueRow } from '@/components/value-row';
import { getPumpSideChanges, getPumpTotalChanges } from '@/domain/editing/apply-changes';
import type { PumpSession } from '@/domain/entry';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { NumberCard, NumberCardRow } from '../fields/number-cards';
import { QuantityField, VolumeField } from '../fields/quantity-fields';
import { PUMP_DURATION_SCALE, VOLUME_SCALES } from '../fields/quantity-scales';
import { UnitRow } from '../fields/unit-row';
import { useQuantityText } from '../fields/use-quantity-text';

type AmountMode = 'total' | 'per-side';

const MODE_CHOICES: Choice<AmountMode>[] = [
  { value: 'total', label: 'Total' },
  { value: 'per-side', label: 'Per side' },
];

function SideAmountFields({ entry, form }: EntryFormProps<PumpSession>): ReactElement {
  const scale = VOLUME_SCALES[useFormatter().units.volumeUnit];
  const leftText = useQuantityText(entry.leftMl, scale, (leftMl) =>
    form.addChanges(getPumpSideChanges(leftMl, entry.rightMl)),
  );
  const rightText = useQuantityText(entry.rightMl, scale, (rightMl) =>
    form.addChanges(getPumpSideChanges(entry.leftMl, rightMl)),
  );
  return (
    <NumberCardRow error={form.getError('leftMl', 'rightMl', 'totalMl')}>
      <NumberCard label="Left" tone="pump" {...leftText} />
      <NumberCard label="Right" tone="pump" {...rightText} />
    </NumberCardRow>
  );
}

export function PumpForm({ entry, form }: EntryFormProps<PumpSession>): ReactElement {
  const { formatVolume } = useFormatter();
  const hasSideAmounts = entry.leftMl !== null || entry.rightMl !== null;
  const [mode, setMode] = useState<AmountMode>(hasSideAmounts ? 'per-side' : 'total');
  const { totalMl } = entry;
  return (
    <>
      <SegmentedControl label="Amount" choices={MODE_CHOICES} value={mode} onChange={setMode} />
      {mode === 'per-side' ? (
        <SideAmountFields entry={entry} form={form} />
      ) : (
        <VolumeField
          label="Total amount"
          tone="pump"
          quantity={totalMl}
          onChange={(amountMl) => form.addChanges(getPumpTotalChanges(amountMl))}
          error={form.getError('totalMl')}
        />
      )}
      <RowGroup>
        {mode === 'per-side' && (
          <ValueRow
            label="Total"
            value={totalMl === null || Number.isNaN(totalMl) ? '–' : formatVolume(totalMl)}
          />
        )}
        <QuantityField
          label="Duration"
          scale={PUMP_DURATION_SCALE}
          quantity={entry.durationMinutes}
          onChange={(durationMinutes) => form.addChanges({ durationMinutes })}
          error={form.getError('durationMinutes')}
        />
        <StartField entry={entry} form={form} />
        <UnitRow preference="volumeUnit" />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
