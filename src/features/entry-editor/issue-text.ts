import { getTimeErrorMessage } from '@/components/time-error';
import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/domain/duration';
import {
  TYPED_CONTRACTION_RANGE_MS,
  TYPED_SIDE_RANGE_SECONDS,
} from '@/domain/editing/validate-changes';
import type { EntryType } from '@/domain/entry';
import {
  HEAD_CIRCUMFERENCE_RANGE_CM,
  LENGTH_RANGE_CM,
  MAXIMUM_MEDICINE_TEXT_LENGTH,
  MAXIMUM_NOTE_LENGTH,
  PUMP_DURATION_RANGE_MINUTES,
  TEMPERATURE_RANGE_CELSIUS,
  VOLUME_RANGE_ML,
  WEIGHT_RANGE_GRAMS,
} from '@/domain/entry-validation';
import type { Formatter } from '@/domain/format/formatter';
import { CM_PER_INCH, convertFromMl, GRAMS_PER_KILOGRAM, GRAMS_PER_POUND } from '@/domain/units';
import type { NumberRange, ValidationIssue } from '@/domain/validation';

/** Rounds the limits inward to one decimal, so that both stated values are accepted. */
function describeRange(
  range: NumberRange,
  unitSize: number,
  unit: string,
  formatter: Formatter,
): string {
  const minimum = Math.ceil((range.minimum / unitSize) * 10) / 10;
  const maximum = Math.floor((range.maximum / unitSize) * 10) / 10;
  return `from ${formatter.formatNumber(minimum, 1)} to ${formatter.formatNumber(maximum, 1)} ${unit}`;
}

function describeLengthRange(rangeCm: NumberRange, formatter: Formatter): string {
  return formatter.units.measurementSystem === 'metric'
    ? describeRange(rangeCm, 1, 'cm', formatter)
    : describeRange(rangeCm, CM_PER_INCH, 'in', formatter);
}

function describeWeightIssue({ code }: ValidationIssue, formatter: Formatter): string {
  if (code === 'required') {
    return 'Enter at least one measurement.';
  }
  const range =
    formatter.units.measurementSystem === 'metric'
      ? describeRange(WEIGHT_RANGE_GRAMS, GRAMS_PER_KILOGRAM, 'kg', formatter)
      : describeRange(WEIGHT_RANGE_GRAMS, GRAMS_PER_POUND, 'lb', formatter);
  return `Enter a weight ${range}.`;
}

function describeSideIssue({ code }: ValidationIssue): string {
  if (code === 'required') {
    return 'Enter the minutes for at least one side.';
  }
  return code === 'conflict'
    ? 'The two sides add up to more than the time from start to end.'
    : `Enter up to ${TYPED_SIDE_RANGE_SECONDS.maximum / SECONDS_PER_MINUTE} minutes.`;
}

function describeTimeIssue({ field, code }: ValidationIssue, type: EntryType): string {
  return type === 'contraction' && field === 'endAt' && code === 'in-future'
    ? 'This would end in the future. Choose an earlier start or a shorter length.'
    : getTimeErrorMessage(code);
}

/** Returns the sentence that an entry form shows at the field of `issue`. */
export function describeIssue(
  issue: ValidationIssue,
  type: EntryType,
  formatter: Formatter,
): string {
  switch (issue.field) {
    case 'startAt':
    case 'endAt':
      return describeTimeIssue(issue, type);
    case 'childId':
      return type === 'sleep'
        ? 'Another sleep is already running for this child.'
        : 'Another feed is already running for this child.';
    case 'note':
      return `Shorten the note to ${MAXIMUM_NOTE_LENGTH} characters.`;
    case 'amountMl':
    case 'leftMl':
    case 'rightMl':
    case 'totalMl': {
      const { volumeUnit } = formatter.units;
      const maximum = formatter.formatNumber(convertFromMl(VOLUME_RANGE_ML.maximum, volumeUnit), 1);
      return issue.code === 'required'
        ? 'Enter an amount.'
        : `Enter an amount up to ${maximum} ${volumeUnit}.`;
    }
    case 'durationMinutes':
      return `Enter up to ${PUMP_DURATION_RANGE_MINUTES.maximum} minutes.`;
    case 'leftSeconds':
    case 'rightSeconds':
      return describeSideIssue(issue);
    case 'durationMs': {
      const { minimum, maximum } = TYPED_CONTRACTION_RANGE_MS;
      return `Enter a length from ${minimum / MS_PER_SECOND} seconds to ${maximum / MS_PER_MINUTE} minutes.`;
    }
    case 'startSecond':
      return 'Enter a second from 0 to 59.';
    case 'weightGrams':
      return describeWeightIssue(issue, formatter);
    case 'lengthCm':
      return `Enter a length ${describeLengthRange(LENGTH_RANGE_CM, formatter)}.`;
    case 'headCircumferenceCm':
      return `Enter a head size ${describeLengthRange(HEAD_CIRCUMFERENCE_RANGE_CM, formatter)}.`;
    case 'name':
    case 'dose':
      return issue.code === 'required'
        ? 'Enter the medicine’s name.'
        : `Shorten this to ${MAXIMUM_MEDICINE_TEXT_LENGTH} characters.`;
    case 'temperatureCelsius': {
      const { minimum, maximum } = TEMPERATURE_RANGE_CELSIUS;
      return `Enter a temperature from ${formatter.formatTemperature(minimum)} to ${formatter.formatTemperature(maximum)}.`;
    }
    default:
      return 'Check this value.';
  }
}
