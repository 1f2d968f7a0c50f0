import { type ReactElement, useState } from 'react';

import { useFormatter } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import type { GrowthMeasurement } from '@/domain/entry';
import { parseNumberInput } from '@/domain/format/number-input';
import { convertToPoundsAndOunces, GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '@/domain/units';

import type { EntryFormProps } from '../entry-form-state';
import { NoteField, StartField } from '../fields/common-fields';
import { NumberCard, NumberCardRow } from '../fields/number-cards';
import { QuantityField } from '../fields/quantity-fields';
import { KILOGRAM_SCALE, LENGTH_SCALES } from '../fields/quantity-scales';
import { UnitRow } from '../fields/unit-row';
import { useQuantityText } from '../fields/use-quantity-text';

interface ImperialWeightText {
  pounds: string;
  ounces: string;
}

function parseImperialWeight(text: ImperialWeightText): number | null {
  const pounds = parseNumberInput(text.pounds);
  const ounces = parseNumberInput(text.ounces);
  if (pounds === null && ounces === null) {
    return null;
  }
  return (pounds ?? 0) * GRAMS_PER_POUND + (ounces ?? 0) * GRAMS_PER_OUNCE;
}

function ImperialWeightField({ entry, form }: EntryFormProps<GrowthMeasurement>): ReactElement {
  const { formatNumber } = useFormatter();
  const [text, setText] = useState<ImperialWeightText>(() => {
    if (entry.weightGrams === null || Number.isNaN(entry.weightGrams)) {
      return { pounds: '', ounces: '' };
    }
    const { pounds, ounces } = convertToPoundsAndOunces(entry.weightGrams);
    return { pounds: formatNumber(pounds, 0), ounces: formatNumber(ounces, 1) };
  });

  function changeText(nextText: ImperialWeightText): void {
    setText(nextText);
    form.addChanges({ weightGrams: parseImperialWeight(nextText) });
  }

  return (
    <NumberCardRow error={form.getError('weightGrams')}>
      <NumberCard
        label="Pounds"
        unit="lb"
        tone="growth"
        value={text.pounds}
        onChangeText={(pounds) => changeText({ ...text, pounds })}
      />
      <NumberCard
        label="Ounces"
        unit="oz"
        tone="growth"
        value={text.ounces}
        onChangeText={(ounces) => changeText({ ...text, ounces })}
      />
    </NumberCardRow>
  );
}

function MetricWeightField({ entry, form }: EntryFormProps<GrowthMeasurement>): ReactElement {
  const weightText = useQuantityText(entry.weightGrams, KILOGRAM_SCALE, (weightGrams) =>
    form.addChanges({ weightGrams }),
  );
  return (
    <NumberCardRow error={form.getError('weightGrams')}>
      <NumberCard label="Weight" tone="growth" {...weightText} />
    </NumberCardRow>
  );
}

export function GrowthForm({ entry, form }: EntryFormProps<GrowthMeasurement>): ReactElement {
  const { measurementSystem } = useFormatter().units;
  const WeightField = measurementSystem === 'metric' ? MetricWeightField : ImperialWeightField;
  return (
    <>
      <WeightField entry={entry} form={form} />
      <RowGroup>
        <QuantityField
          label="Length"
          scale={LENGTH_SCALES[measurementSystem]}
          quantity={entry.lengthCm}
          onChange={(lengthCm) => form.addChanges({ lengthCm })}
          error={form.getError('lengthCm')}
        />
        <QuantityField
          label="Head size"
          scale={LENGTH_SCALES[measurementSystem]}
          quantity={entry.headCircumferenceCm}
          onChange={(headCircumferenceCm) => form.addChanges({ headCircumferenceCm })}
          error={form.getError('headCircumferenceCm')}
        />
      </RowGroup>
      <RowGroup>
        <StartField entry={entry} form={form} />
        <UnitRow preference="measurementSystem" />
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}
