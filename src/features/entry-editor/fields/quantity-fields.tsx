import type { ReactElement } from 'react';

import { AmountField } from '@/components/amount-field';
import { useFormatter } from '@/components/environment';
import { TextField } from '@/components/text-field';
import { stepAmount } from '@/domain/editing/amount-steps';
import { VOLUME_RANGE_ML } from '@/domain/entry-validation';
import { ML_PER_OUNCE, type VolumeUnit } from '@/domain/units';
import type { NumberRange } from '@/domain/validation';
import type { Tone } from '@/theme/colors';

import { VOLUME_SCALES } from './quantity-scales';
import { type QuantityScale, useQuantityText } from './use-quantity-text';

const VOLUME_STEPS_ML: Record<VolumeUnit, number> = { ml: 10, oz: ML_PER_OUNCE / 2 };

interface QuantityFieldProps {
  label: string;
  quantity: number | null;
  scale: QuantityScale;
  onChange: (quantity: number | null) => void;
  error: string | null;
}

/** A number in a `RowGroup`. */
export function QuantityField({
  quantity,
  scale,
  onChange,
  ...props
}: QuantityFieldProps): ReactElement {
  const textProps = useQuantityText(quantity, scale, onChange);
  return (
    <TextField {...props} {...textProps} placeholder="–" inputMode="decimal" selectTextOnFocus />
  );
}

interface StepperFieldProps extends QuantityFieldProps {
  tone: Tone;
  /** `stepSize`, `range` and `firstQuantity` are in storage units. */
  stepSize: number;
  range: NumberRange;
  /** What the first step selects while the field is empty. */
  firstQuantity: number;
}

export function StepperField({
  quantity,
  scale,
  onChange,
  stepSize,
  range,
  firstQuantity,
  ...props
}: StepperFieldProps): ReactElement {
  const textProps = useQuantityText(quantity, scale, onChange);

  function handleStep(direction: -1 | 1): void {
    const isEmpty = quantity === null || Number.isNaN(quantity);
    onChange(isEmpty ? firstQuantity : stepAmount(quantity, direction, stepSize, range));
  }

  return <AmountField {...props} {...textProps} onStep={handleStep} />;
}

type VolumeFieldProps = Omit<QuantityFieldProps, 'scale'> & { tone: Tone };

export function VolumeField(props: VolumeFieldProps): ReactElement {
  const { volumeUnit } = useFormatter().units;
  return (
    <StepperField
      {...props}
      scale={VOLUME_SCALES[volumeUnit]}
      stepSize={VOLUME_STEPS_ML[volumeUnit]}
      firstQuantity={VOLUME_STEPS_ML[volumeUnit]}
      range={VOLUME_RANGE_ML}
    />
  );
}
