import { getLocalDate, type IsoDate } from '@/domain/calendar';
import {
  HEAD_CIRCUMFERENCE_RANGE_CM,
  LENGTH_RANGE_CM,
  TEMPERATURE_RANGE_CELSIUS,
  WEIGHT_RANGE_GRAMS,
} from '@/domain/entry-validation';
import type { NumberRange } from '@/domain/validation';

import type { Column } from './columns';
import type { FileAnswers, FileQuestion, Measure } from './import-result';
import type { Table } from './table';
import {
  type DateOrder,
  inferDateOrder,
  parseDateTime,
  type ParsedDateTime,
} from './text/date-time';
import { type Dimension, getUnits, parseNumber, type Unit } from './text/quantity';

interface MeasureRule {
  dimension: Dimension;
  /** Rules out the units in which the values are impossible. A volume's unit is always asked. */
  validRange: NumberRange | null;
}

export const MEASURE_RULES: Record<Measure, MeasureRule> = {
  volume: { dimension: 'volume', validRange: null },
  weight: { dimension: 'weight', validRange: WEIGHT_RANGE_GRAMS },
  length: { dimension: 'length', validRange: LENGTH_RANGE_CM },
  headCircumference: { dimension: 'length', validRange: HEAD_CIRCUMFERENCE_RANGE_CM },
  temperature: { dimension: 'temperature', validRange: TEMPERATURE_RANGE_CELSIUS },
};

const EXAMPLE_COUNT = 2;

/** Returns the units in which the most of `values` are valid. */
function findPlausibleUnits(values: readonly number[], measure: Measure): Unit[] {
  const { dimension, validRange } = MEASURE_RULES[measure];
  const { minimum, maximum } = validRange ?? { minimum: -Infinity, maximum: Infinity };
  const units = getUnits(dimension);
  const validCounts = units.map(
    ({ convert }) =>
      values.map(convert).filter((value) => value >= minimum && value <= maximum).length,
  );
  return units.filter((_, index) => validCounts[index] === Math.max(...validCounts));
}

/**
 * Supplies the date order and units that a table's cells omit. The first cell that needs an
 * unknown one adds a question, and reading continues with a guess in order to find the others.
 */
export class TableSettings {
  readonly questions: FileQuestion[] = [];
  private readonly unitsByMeasure = new Map<Measure, Unit>();
  private readonly datesByText = new Map<string, IsoDate | null>();

  constructor(
    readonly table: Table,
    readonly timeZone: string,
    private dateOrder: DateOrder | null,
    private readonly answers: FileAnswers,
  ) {}

  parseDateTime(text: string): ParsedDateTime | null {
    if (this.dateOrder === null && inferDateOrder(text) === 'ambiguous') {
      this.askDateOrder(text);
    }
    return parseDateTime(text, this.dateOrder ?? 'month-first');
  }

  /** Memoized, since a file can repeat a birth date in every row. */
  parseDate(text: string): IsoDate | null {
    let date = this.datesByText.get(text);
    if (date === undefined) {
      const dateTime = this.parseDateTime(text);
      date = dateTime && getLocalDate(dateTime.wallClockMs, 'UTC');
      this.datesByText.set(text, date);
    }
    return date;
  }

  getUnit(measure: Measure, column: Column): Unit {
    const unit = this.unitsByMeasure.get(measure) ?? this.resolveUnit(measure, column);
    this.unitsByMeasure.set(measure, unit);
    return unit;
  }

  private askDateOrder(exampleText: string): void {
    const dayFirst = parseDateTime(exampleText, 'day-first');
    const monthFirst = parseDateTime(exampleText, 'month-first');
    if (!dayFirst || !monthFirst) {
      return;
    }
    const exampleDates = {
      'day-first': getLocalDate(dayFirst.wallClockMs, 'UTC'),
      'month-first': getLocalDate(monthFirst.wallClockMs, 'UTC'),
    };
    const { fileName } = this.table;
    this.questions.push({ kind: 'date-order', fileName, exampleText, exampleDates });
    this.dateOrder = 'month-first';
  }

  private resolveUnit(measure: Measure, column: Column): Unit {
    const { fileName, rows } = this.table;
    const id = `${fileName}/${measure}`;
    const texts = rows
      .map(({ cells }) => cells[column.index]?.trim() ?? '')
      .filter((text) => parseNumber(text) > 0);
    const units = findPlausibleUnits(texts.map(parseNumber), measure);
    const answeredUnit = units.find((unit) => unit.id === this.answers.unitIdsByQuestionId?.[id]);
    if (!answeredUnit && units.length > 1) {
      const exampleTexts = [...new Set(texts)].slice(0, EXAMPLE_COUNT);
      const unitIds = units.map((unit) => unit.id);
      this.questions.push({ kind: 'unit', id, fileName, measure, exampleTexts, unitIds });
    }
    const unit = answeredUnit ?? units[0];
    if (!unit) {
      throw new Error(`measure ${measure} has no units`);
    }
    return unit;
  }
}
