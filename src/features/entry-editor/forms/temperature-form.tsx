import type { ReactElement } from 'react';

import { useFormatter } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import { isYoungInfantFever } from '@/domain/editing/fever';
import type { TemperatureReading } from '@/domain/entry';
import { TEMPERATURE_RANGE_CELSIUS } from '@/domain/entry-validation';
import { parseNumberInput } from '@/domain/format/number-input';
import { convertToCelsius } from '@/domain/units';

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
  const isInRange =
    entry.temperatureCelsius >= TEMPERATURE_RANGE_CELSIUS.minimum &&
    entry.temperatureCelsius <= TEMPERATURE_RANGE_CELSIUS.maximum;

  /** 100.4 typed while the unit was °C was meant in °F, so it is reinterpreted, not converted. */
  function reinterpretReading(): void {
    const figure = parseNumberInput(temperatureText.value);
    if (!isInRange && figure !== null) {
      const newUnit = units.temperatureUnit === 'celsius' ? 'fahrenheit' : 'celsius';
      form.addChanges({ temperatureCelsius: convertToCelsius(figure, newUnit) });
    }
  }

  return (
    <>
      <NumberCardRow error={form.getError('temperatureCelsius')}>
        <NumberCard label="Reading" tone="temperature" {...temperatureText} />
      </NumberCardRow>
      {child && isInRange && isYoungInfantFever(entry, child, timeZone) && <FeverNotice />}
      <RowGroup>
        <StartField entry={entry} form={form} />
        <UnitRow preference="temperatureUnit" onChanged={reinterpretReading} />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
