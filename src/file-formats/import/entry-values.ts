import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/domain/duration';
import {
  type BottleContents,
  type GrowthMeasurement,
  type NursingSide,
  STOOL_COLORS,
  type StoolColor,
} from '@/domain/entry';
import {
  HEAD_CIRCUMFERENCE_RANGE_CM,
  LENGTH_RANGE_CM,
  PUMP_DURATION_RANGE_MINUTES,
  WEIGHT_RANGE_GRAMS,
} from '@/domain/entry-validation';
import { getOppositeSide } from '@/domain/nursing-sides';
import { type NumberRange, validateRange } from '@/domain/validation';

import { type EntryValues, SkippedRowError } from './import-format';
import type { Row } from './row';
import { convertToKeyword } from './text/keyword';

interface NursingInput {
  startAt: number;
  endAt?: number | null;
  leftSeconds: number | null;
  rightSeconds: number | null;
  firstSide?: NursingSide | null;
  lastSide?: NursingSide | null;
}

interface PumpInput {
  startAt: number;
  leftMl?: number | null;
  rightMl?: number | null;
  totalMl?: number | null;
  /** NaN when the duration is unreadable. */
  durationSeconds: number | null;
}

type GrowthInput = Partial<
  Pick<GrowthMeasurement, 'weightGrams' | 'lengthCm' | 'headCircumferenceCm'>
>;

/** Returns the sum of the non-null `values`, or null when there are none. */
export function sumPresentValues(...values: (number | null)[]): number | null {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length === 0 ? null : presentValues.reduce((sum, value) => sum + value);
}

export function parseSide(text: string): NursingSide | null {
  const keyword = convertToKeyword(text);
  if (keyword.startsWith('left')) {
    return 'left';
  }
  return keyword.startsWith('right') ? 'right' : null;
}

export function parseBottleContents(text: string): BottleContents | null {
  const keyword = convertToKeyword(text);
  const hasBreastMilk = keyword.includes('breast');
  const hasFormula = keyword.includes('formula');
  if (keyword === 'mixed' || (hasBreastMilk && hasFormula)) {
    return 'mixed';
  }
  if (hasBreastMilk) {
    return 'breastmilk';
  }
  return hasFormula ? 'formula' : null;
}

/** Returns null when `text` names no color or several. */
function parseStoolColor(text: string): StoolColor | null {
  const keyword = convertToKeyword(text).replace(/white|gr[ae]y/g, 'pale');
  const [color = null, ...otherColors] = STOOL_COLORS.filter((name) => keyword.includes(name));
  return otherColors.length === 0 ? color : null;
}

/** Without `input.endAt`, the feed ends when the time on both sides has passed. */
export function createNursingValues(input: NursingInput): EntryValues {
  const { startAt, endAt = null } = input;
  const leftSeconds = Math.round(input.leftSeconds ?? 0);
  const rightSeconds = Math.round(input.rightSeconds ?? 0);
  const usesBothSides = leftSeconds > 0 && rightSeconds > 0;
  const longerSide = leftSeconds > rightSeconds ? 'left' : 'right';
  const onlySide = usesBothSides || leftSeconds === rightSeconds ? null : longerSide;
  const firstSide = onlySide ?? input.firstSide ?? null;
  const inferredLastSide = usesBothSides && firstSide ? getOppositeSide(firstSide) : firstSide;
  const sidesEndAt = startAt + Math.max(0, leftSeconds + rightSeconds) * MS_PER_SECOND;
  return {
    type: 'nursing',
    startAt,
    // Rounded times can span less than the sides. An end before the start fails validation.
    endAt: endAt !== null && (endAt < startAt || endAt > sidesEndAt) ? endAt : sidesEndAt,
    leftSeconds,
    rightSeconds,
    activeSide: 'none',
    activeSince: null,
    firstSide,
    lastSide: input.lastSide ?? inferredLastSide,
  };
}

/** Assigns half of `totalSeconds` to each side, and reports that in the preview. */
export function divideSidesEvenly(
  row: Row,
  totalSeconds: number,
): Pick<NursingInput, 'leftSeconds' | 'rightSeconds'> {
  row.addNotice('sides-divided-evenly');
  const leftSeconds = Math.ceil(totalSeconds / 2);
  return { leftSeconds, rightSeconds: totalSeconds - leftSeconds };
}

export function createSleepValues(startAt: number, endAt: number | null): EntryValues {
  if (endAt === null) {
    throw new SkippedRowError('no-end-time');
  }
  return { type: 'sleep', startAt, endAt };
}

export function addSeconds(instant: number, seconds: number | null): number | null {
  return seconds === null ? null : instant + Math.round(seconds * MS_PER_SECOND);
}

export function createDiaperValues(
  startAt: number,
  { isWet, isDirty, colorText = '' }: { isWet: boolean; isDirty: boolean; colorText?: string },
): EntryValues {
  if (!isWet && !isDirty) {
    throw new SkippedRowError('dry-diaper');
  }
  if (!isDirty) {
    return { type: 'diaper', startAt, kind: 'wet', stoolColor: null };
  }
  const stoolColor = parseStoolColor(colorText);
  return { type: 'diaper', startAt, kind: isWet ? 'both' : 'dirty', stoolColor };
}

/** Reads a description such as "Dirty Wet", "pee and poo" or "Both, pee:large". */
export function parseDiaperValues(startAt: number, text: string, colorText = ''): EntryValues {
  const keyword = convertToKeyword(text);
  const isWet = /wet|pee|both|mixed/.test(keyword);
  const isDirty = /dirty|poo|both|mixed/.test(keyword);
  if (!isWet && !isDirty && !/^(dry|clean|$)/.test(keyword)) {
    throw new SkippedRowError('unreadable-value', text);
  }
  return createDiaperValues(startAt, { isWet, isDirty, colorText });
}

/** Returns `value`, or null with the notice `code` when it is outside `range`. */
function dropIfOutOfRange(
  row: Row,
  value: number | null,
  range: NumberRange,
  code: 'pump-duration-dropped' | 'value-dropped',
): number | null {
  if (validateRange('value', value, range).length === 0) {
    return value;
  }
  row.addNotice(code);
  return null;
}

/** A duration of zero means that the session was not timed. */
export function createPumpValues(row: Row, input: PumpInput): EntryValues {
  const { startAt, leftMl = null, rightMl = null, totalMl = null, durationSeconds } = input;
  const minutes = durationSeconds === null ? null : durationSeconds / SECONDS_PER_MINUTE;
  const validMinutes = dropIfOutOfRange(
    row,
    minutes,
    PUMP_DURATION_RANGE_MINUTES,
    'pump-duration-dropped',
  );
  return {
    type: 'pump',
    startAt,
    leftMl,
    rightMl,
    totalMl: totalMl || (sumPresentValues(leftMl, rightMl) ?? totalMl),
    durationMinutes: Math.round(validMinutes ?? 0) || null,
  };
}

/** A measurement of zero means that it was not taken. */
export function createGrowthValues(row: Row, startAt: number, input: GrowthInput): EntryValues {
  function selectValue(value: number | null | undefined, range: NumberRange): number | null {
    return dropIfOutOfRange(row, value || null, range, 'value-dropped');
  }
  const measurements = {
    weightGrams: selectValue(input.weightGrams, WEIGHT_RANGE_GRAMS),
    lengthCm: selectValue(input.lengthCm, LENGTH_RANGE_CM),
    headCircumferenceCm: selectValue(input.headCircumferenceCm, HEAD_CIRCUMFERENCE_RANGE_CM),
  };
  const hasValidValue = Object.values(measurements).some((value) => value !== null);
  if (!hasValidValue && Object.values(input).some(Boolean)) {
    throw new SkippedRowError('out-of-range');
  }
  return { type: 'growth', startAt, ...measurements };
}

/** A dose without a name is kept under a generic one, since the time it was given matters most. */
export function createMedicineValues(startAt: number, name: string, dose: string): EntryValues {
  return { type: 'medicine', startAt, name: name || 'Medicine', dose: dose || null };
}

export function formatDose(amountText: string, unitName: string): string {
  return amountText === '' ? '' : `${amountText} ${unitName}`.trim();
}

export function createTemperatureValues(
  startAt: number,
  temperatureCelsius: number | null,
): EntryValues {
  if (temperatureCelsius === null) {
    throw new SkippedRowError('missing-value');
  }
  return { type: 'temperature', startAt, temperatureCelsius };
}
