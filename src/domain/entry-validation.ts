import { MS_PER_DAY, MS_PER_SECOND } from './duration';
import type { EntryDraft, GrowthMeasurement, MedicineDose } from './entry';
import {
  type NumberRange,
  validateLength,
  validateNotInFuture,
  validateRange,
  type ValidationIssue,
} from './validation';

export const VOLUME_RANGE_ML: NumberRange = { minimum: 0, maximum: 500 };
export const PUMP_DURATION_RANGE_MINUTES: NumberRange = { minimum: 0, maximum: 240 };
export const WEIGHT_RANGE_GRAMS: NumberRange = { minimum: 200, maximum: 40_000 };
export const LENGTH_RANGE_CM: NumberRange = { minimum: 15, maximum: 150 };
export const HEAD_CIRCUMFERENCE_RANGE_CM: NumberRange = { minimum: 15, maximum: 70 };
export const TEMPERATURE_RANGE_CELSIUS: NumberRange = { minimum: 30, maximum: 45 };
export const MAXIMUM_NOTE_LENGTH = 10_000;
export const MAXIMUM_MEDICINE_TEXT_LENGTH = 120;

/** Bounded only by storage, so that a timer forgotten for months can still be stopped. */
const SIDE_DURATION_RANGE_SECONDS: NumberRange = {
  minimum: 0,
  maximum: (3650 * MS_PER_DAY) / MS_PER_SECOND,
};
/** From the epoch to the year 2286: the range that the `startAt` index can represent. */
export const INSTANT_RANGE: NumberRange = { minimum: 0, maximum: 9_999_999_999_999 };

function getEndAt(entry: EntryDraft): number | null {
  return 'endAt' in entry ? entry.endAt : null;
}

function validateEndAfterStart(entry: EntryDraft): ValidationIssue[] {
  const endAt = getEndAt(entry);
  if (endAt === null || endAt >= entry.startAt) {
    return [];
  }
  const message = `endAt must not be before startAt ${entry.startAt}, received ${endAt}`;
  return [{ field: 'endAt', code: 'before-start', message }];
}

function validateGrowth(growth: EntryDraft<GrowthMeasurement>): ValidationIssue[] {
  const { weightGrams, lengthCm, headCircumferenceCm } = growth;
  if (weightGrams === null && lengthCm === null && headCircumferenceCm === null) {
    const message = 'one of weightGrams, lengthCm and headCircumferenceCm must not be null';
    return [{ field: 'weightGrams', code: 'required', message }];
  }
  return [
    ...validateRange('weightGrams', weightGrams, WEIGHT_RANGE_GRAMS),
    ...validateRange('lengthCm', lengthCm, LENGTH_RANGE_CM),
    ...validateRange('headCircumferenceCm', headCircumferenceCm, HEAD_CIRCUMFERENCE_RANGE_CM),
  ];
}

function validateMedicine({ name, dose }: EntryDraft<MedicineDose>): ValidationIssue[] {
  if (name.trim() === '') {
    return [{ field: 'name', code: 'required', message: 'name must not be blank' }];
  }
  return [
    ...validateLength('name', name, MAXIMUM_MEDICINE_TEXT_LENGTH),
    ...validateLength('dose', dose, MAXIMUM_MEDICINE_TEXT_LENGTH),
  ];
}

function validateTypeSpecificFields(entry: EntryDraft): ValidationIssue[] {
  switch (entry.type) {
    case 'nursing':
      return [
        ...validateRange('leftSeconds', entry.leftSeconds, SIDE_DURATION_RANGE_SECONDS),
        ...validateRange('rightSeconds', entry.rightSeconds, SIDE_DURATION_RANGE_SECONDS),
      ];
    case 'bottle':
      return validateRange('amountMl', entry.amountMl, VOLUME_RANGE_ML);
    case 'pump':
      return [
        ...validateRange('leftMl', entry.leftMl, VOLUME_RANGE_ML),
        ...validateRange('rightMl', entry.rightMl, VOLUME_RANGE_ML),
        ...validateRange('totalMl', entry.totalMl, VOLUME_RANGE_ML),
        ...validateRange('durationMinutes', entry.durationMinutes, PUMP_DURATION_RANGE_MINUTES),
      ];
    case 'growth':
      return validateGrowth(entry);
    case 'medicine':
      return validateMedicine(entry);
    case 'temperature':
      return validateRange(
        'temperatureCelsius',
        entry.temperatureCelsius,
        TEMPERATURE_RANGE_CELSIUS,
      );
    case 'contraction':
    case 'sleep':
    case 'diaper':
      return [];
  }
}

/** Returns the violations of the rules that do not depend on the current time. */
export function validateEntryValues(entry: EntryDraft): ValidationIssue[] {
  return [
    ...validateRange('startAt', entry.startAt, INSTANT_RANGE),
    ...validateEndAfterStart(entry),
    ...validateLength('note', entry.note, MAXIMUM_NOTE_LENGTH),
    ...validateTypeSpecificFields(entry),
  ];
}

/**
 * Returns every rule that `entry` violates. An instant that `storedEntry` already has is exempt
 * from the future check, so that an entry stays editable after the clock has moved backward.
 */
export function validateEntry(
  entry: EntryDraft,
  now: number,
  storedEntry?: EntryDraft,
): ValidationIssue[] {
  const storedInstants = storedEntry ? [storedEntry.startAt, getEndAt(storedEntry)] : [];
  function validateInstant(field: string, instant: number | null): ValidationIssue[] {
    return storedInstants.includes(instant) ? [] : validateNotInFuture(field, instant, now);
  }
  return [
    ...validateInstant('startAt', entry.startAt),
    ...validateInstant('endAt', getEndAt(entry)),
    ...validateEntryValues(entry),
  ];
}
