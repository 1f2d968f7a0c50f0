import { useState } from 'react';

import { useFormatter } from '@/components/environment';
import { parseNumberInput } from '@/domain/format/number-input';

/** How a stored quantity is shown and typed. */
export interface QuantityScale {
  unit: string;
  decimalCount: number;
  convertToShown: (storedValue: number) => number;
  convertToStored: (shownValue: number) => number;
}

export interface QuantityText {
  value: string;
  unit: string;
  onChangeText: (text: string) => void;
}

interface TypedText {
  text: string;
  unit: string;
  quantity: number | null;
}

/**
 * Returns the props of a text input for `quantity`, which is null when blank and NaN when the text
 * is not a number. Text stays as it was typed until `quantity` or the unit changes by other means.
 */
export function useQuantityText(
  quantity: number | null,
  scale: QuantityScale,
  onChange: (quantity: number | null) => void,
): QuantityText {
  const { formatNumber } = useFormatter();
  const [initialQuantity] = useState(quantity);
  const [typedText, setTypedText] = useState<TypedText | null>(null);

  function formatQuantity(value: number | null): string {
    return value === null || Number.isNaN(value)
      ? ''
      : formatNumber(scale.convertToShown(value), scale.decimalCount);
  }

  function parseQuantity(text: string): number | null {
    const shownValue = parseNumberInput(text);
    if (shownValue === null) {
      return null;
    }
    // Typing the rounded figure again must not replace the exact stored value.
    const isInitialValue = shownValue === parseNumberInput(formatQuantity(initialQuantity));
    return isInitialValue ? initialQuantity : scale.convertToStored(shownValue);
  }

  function handleChangeText(text: string): void {
    const typedQuantity = parseQuantity(text);
    setTypedText({ text, unit: scale.unit, quantity: typedQuantity });
    onChange(typedQuantity);
  }

  const isTypedTextCurrent =
    typedText !== null &&
    Object.is(typedText.quantity, quantity) &&
    (typedText.unit === scale.unit || Number.isNaN(quantity));
  return {
    value: isTypedTextCurrent ? typedText.text : formatQuantity(quantity),
    unit: scale.unit,
    onChangeText: handleChangeText,
  };
}
