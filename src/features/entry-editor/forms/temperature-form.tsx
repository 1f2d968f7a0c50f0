import type { ReactElement } from 'react';

import { useFormatter } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import { isYoungInfantFever } from '@/domain/editing/fever';
import type { TemperatureReading } from '@/domain/entry';
import { TEMPERATURE_RANGE_CELSIUS } from '@/domain/entry-validation';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { NumberCard, NumberCardRow } from '../fields/number-cards';
import { TEMPERATURE_SCALES } from '../fields/quantity-scales';
import { UnitRow } from '../fields/unit-row';
import { useQuantityText } from '../fields/use-quantity-text';
import { useEntryChild } from '../use-entry-child';
import { FeverNotice } from './fever-notice';

export function TemperatureForm({ entry, form }: EntryFormProps<TemperatureReading>): ReactElement {
  const { units, timeZone } = useFormatter();
  const child = useEntryChild(entry);
  const { temperatureCelsius = entry.temperatureCelsius } = form.changes;
  const temperatureText = useQuantityText(
    temperatureCelsius,
    TEMPERATURE_SCALES[units.temperatureUnit],
    (quantity) => form.addChanges({ temperatureCelsius: quantity }),
  );
  // 98.6 typed while the unit is °C is a mistake in the unit, not a fever.
  const isPlausible = entry.temperatureCelsius <= TEMPERATURE_RANGE_CELSIUS.maximum;
  return (
    <>
      <NumberCardRow error={form.getError('temperatureCelsius')}>
        <NumberCard label="Reading" tone="temperature" {...temperatureText} />
      </NumberCardRow>
      {child && isPlausible && isYoungInfantFever(entry, child, timeZone) && <FeverNotice />}
      <RowGroup>
        <StartField entry={entry} form={form} />
        <UnitRow preference="temperatureUnit" />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
