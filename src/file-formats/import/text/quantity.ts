import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/duration';
import {
  CM_PER_INCH,
  convertToCelsius,
  convertToMl,
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
} from '@/domain/units';

import { convertToKeyword, normalizeCharacters } from './keyword';

export type Dimension = 'volume' | 'weight' | 'length' | 'temperature' | 'duration';
export type UnitId =
  'ml' | 'oz' | 'kg' | 'lb' | 'g' | 'cm' | 'in' | 'ft' | 'c' | 'f' | 'h' | 'min' | 's';

export interface Unit {
  id: UnitId;
  /** Spellings in files, as keywords. */
  names: readonly string[];
  /** Converts to ml, grams, cm, degrees Celsius or seconds. */
  convert: (value: number) => number;
}

const INCHES_PER_FOOT = 12;
const SECONDS_PER_HOUR = MINUTES_PER_HOUR * SECONDS_PER_MINUTE;

/** Metric units come first. Huckleberry's "lbs.oz" and "ft.in" are decimal pounds and feet. */
const UNITS_BY_DIMENSION: Record<Dimension, readonly Unit[]> = {
  volume: [
    { id: 'ml', names: ['ml', 'mls'], convert: (value) => value },
    { id: 'oz', names: ['oz', 'floz', 'ounces'], convert: (value) => convertToMl(value, 'oz') },
  ],
  weight: [
    { id: 'kg', names: ['kg', 'kgs'], convert: (value) => value * GRAMS_PER_KILOGRAM },
    { id: 'g', names: ['g', 'grams'], convert: (value) => value },
    { id: 'lb', names: ['lb', 'lbs', 'lbsoz'], convert: (value) => value * GRAMS_PER_POUND },
    { id: 'oz', names: ['oz'], convert: (value) => value * GRAMS_PER_OUNCE },
  ],
  length: [
    { id: 'cm', names: ['cm'], convert: (value) => value },
    { id: 'in', names: ['in', 'inch', 'inches'], convert: (value) => value * CM_PER_INCH },
    { id: 'ft', names: ['ft', 'ftin'], convert: (value) => value * INCHES_PER_FOOT * CM_PER_INCH },
  ],
  temperature: [
    { id: 'c', names: ['c', 'celsius'], convert: (value) => value },
    {
      id: 'f',
      names: ['f', 'fahrenheit'],
      convert: (value) => convertToCelsius(value, 'fahrenheit'),
    },
  ],
  duration: [
    { id: 's', names: ['s', 'sec', 'secs', 'second', 'seconds'], convert: (value) => value },
    {
      id: 'min',
      names: ['m', 'min', 'mins', 'minute', 'minutes'],
      convert: (value) => value * SECONDS_PER_MINUTE,
    },
    {
      id: 'h',
      names: ['h', 'hr', 'hrs', 'hour', 'hours'],
      convert: (value) => value * SECONDS_PER_HOUR,
    },
  ],
};

const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER_PATTERN = /^([1-9]\d{0,2}(,\d{3})+|[1-9][. ]\d{3})$/;
const CLOCK_DURATION_PATTERN = /^(-?)(\d+):(\d{1,2})(?::(\d{1,2}))?$/;
const TERM_PATTERN = /^(-?[\d.,]+) *([a-z°][a-z°. ]*)(.*)$/i;

export function getUnits(dimension: Dimension): readonly Unit[] {
  return UNITS_BY_DIMENSION[dimension];
}

export function findUnit(dimension: Dimension, unitName: string): Unit | null {
  const keyword = convertToKeyword(unitName);
  return UNITS_BY_DIMENSION[dimension].find(({ names }) => names.includes(keyword)) ?? null;
}

export function isUnitName(text: string): boolean {
  const keyword = convertToKeyword(text);
  return Object.values(UNITS_BY_DIMENSION).some((units) =>
    units.some(({ names }) => names.includes(keyword)),
  );
}

/** Parses a number with "." or "," as its decimal separator. Returns NaN for any other `text`. */
export function parseNumber(text: string): number {
  const asciiText = normalizeCharacters(text);
  return NUMBER_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : NaN;
}

/**
 * Parses a number without a unit in `unit`. With `usesDigitGrouping`, "2,218" is 2218 in the units
 * whose values are whole numbers, and 2.218 in the others.
 */
export function parseNumberInUnit(text: string, unit: Unit, usesDigitGrouping: boolean): number {
  const asciiText = normalizeCharacters(text);
  const hasWholeValues = unit.id === 'ml' || unit.id === 'g' || unit.id === 'min';
  const isGrouped = usesDigitGrouping && hasWholeValues && GROUPED_INTEGER_PATTERN.test(asciiText);
  return unit.convert(isGrouped ? Number(asciiText.replace(/\D/g, '')) : parseNumber(asciiText));
}

function parseClockDuration(text: string): number {
  const match = CLOCK_DURATION_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const [, sign, hours, minutes, seconds = 0] = match;
  const totalSeconds =
    Number(hours) * SECONDS_PER_HOUR + Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
  return sign === '-' ? -totalSeconds : totalSeconds;
}

/**
 * Parses `text` that names its own units, such as "2.5oz", "7 lb 8 oz", "3 hrs 9 min" or the
 * duration "00:14". Returns NaN when `text` is not a quantity of `dimension`.
 */
export function parseQuantity(
  text: string,
  dimension: Dimension,
  usesDigitGrouping: boolean,
): number {
  const asciiText = normalizeCharacters(text);
  if (dimension === 'duration' && asciiText.includes(':')) {
    return parseClockDuration(asciiText);
  }
  const [, numberText = '', unitName = '', remainingText = ''] = TERM_PATTERN.exec(asciiText) ?? [];
  const unit = findUnit(dimension, unitName);
  if (!unit) {
    return NaN;
  }
  const value = parseNumberInUnit(numberText, unit, usesDigitGrouping);
  return remainingText === ''
    ? value
    : value + parseQuantity(remainingText, dimension, usesDigitGrouping);
}
