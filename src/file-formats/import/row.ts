import type { IsoDate } from '@/domain/calendar';
import { MS_PER_SECOND } from '@/domain/duration';

import type { Column } from './columns';
import { SkippedRowError } from './import-format';
import type { Measure, NoticeCode } from './import-result';
import type { Table } from './table';
import { MEASURE_RULES, type TableSettings } from './table-settings';
import { resolveInstant } from './text/date-time';
import { convertToKeyword } from './text/keyword';
import {
  type Dimension,
  findUnit,
  getUnits,
  parseNumber,
  parseNumberInUnit,
  parseQuantity,
} from './text/quantity';

export interface InstantOptions {
  /** Overrides the phone's time zone. */
  timeZone?: string;
  /** Selects between the two occurrences of a time when clocks go back. */
  earliestAt?: number;
  /** Reads a date without a time as the start of that day. */
  isTimeOptional?: boolean;
}

/**
 * Typed access to the cells of one data row by column name. An absent column reads as an empty
 * cell, and an unreadable cell throws `SkippedRowError`.
 */
export class Row {
  readonly table: Table;
  readonly noticeCodes: NoticeCode[] = [];

  constructor(
    private readonly cells: readonly string[],
    private readonly settings: TableSettings,
  ) {
    this.table = settings.table;
  }

  /** Returns the cell untrimmed. */
  getCell(columnName: string): string {
    const column = this.table.columns.findAll(columnName)[0];
    return column ? (this.cells[column.index] ?? '') : '';
  }

  /** Returns the cell that follows `columnName`, provided that its own column has no name. */
  getUnnamedTextAfter(columnName: string): string {
    const column = this.table.columns.findAll(columnName)[0];
    const isUnnamed = column && this.table.headerRow.cells[column.index + 1]?.trim() === '';
    return isUnnamed ? (this.cells[column.index + 1]?.trim() ?? '') : '';
  }

  getText(columnName: string): string {
    return this.getCell(columnName).trim();
  }

  getKeyword(columnName: string): string {
    return convertToKeyword(this.getCell(columnName));
  }

  /** Returns null when the cell is empty or not a date. */
  findDate(columnName: string): IsoDate | null {
    return this.settings.parseDate(this.getText(columnName));
  }

  getInstant(columnName: string, options: InstantOptions = {}): number {
    const text = this.getText(columnName);
    const dateTime = this.settings.parseDateTime(text);
    if (!dateTime || !(dateTime.hasTime || options.isTimeOptional)) {
      throw new SkippedRowError('unreadable-time', text || null);
    }
    return resolveInstant(dateTime, options.timeZone ?? this.settings.timeZone, options.earliestAt);
  }

  /** Returns null when the cell is empty. */
  getEndInstant(columnName: string, startAt: number): number | null {
    return this.getText(columnName) === ''
      ? null
      : this.getInstant(columnName, { earliestAt: startAt });
  }

  /** Returns the seconds from `startAt` to the cell's time: null when empty, NaN when unreadable. */
  findSecondsUntil(columnName: string, startAt: number): number | null {
    const text = this.getText(columnName);
    const dateTime = this.settings.parseDateTime(text);
    if (!dateTime) {
      return text === '' ? null : NaN;
    }
    return (resolveInstant(dateTime, this.settings.timeZone, startAt) - startAt) / MS_PER_SECOND;
  }

  /** Returns null when the cell is empty, and NaN when it is unreadable. */
  findSeconds(columnName: string, defaultUnitName = 'min'): number | null {
    const column = this.findFilledColumn(columnName, 'duration');
    return column && this.parseCell(column, 'duration', column.unitName ?? defaultUnitName);
  }

  getSeconds(columnName: string, defaultUnitName?: string): number | null {
    return this.assertReadable(this.findSeconds(columnName, defaultUnitName), columnName);
  }

  /**
   * Returns the cell in ml, grams, cm or degrees Celsius, or null when it is empty. Its unit is the
   * first that exists in: the cell, `unitName`, the header, and the table's settings.
   */
  getQuantity(columnName: string, measure: Measure, unitName = ''): number | null {
    const { dimension } = MEASURE_RULES[measure];
    const column = this.findFilledColumn(columnName, dimension);
    if (!column) {
      return null;
    }
    const number = parseNumber(this.cells[column.index]?.trim() ?? '');
    if (number === 0) {
      return 0;
    }
    const needsUnit = !Number.isNaN(number) && !unitName && !column.unitName;
    const defaultUnitName = needsUnit ? this.settings.getUnit(measure, column).id : column.unitName;
    const value = this.parseCell(column, dimension, unitName || (defaultUnitName ?? ''));
    return this.assertReadable(value, columnName);
  }

  addNotice(code: NoticeCode): void {
    this.noticeCodes.push(code);
  }

  /** Of the columns named `columnName` whose cell is not empty, prefers the one in a metric unit. */
  private findFilledColumn(columnName: string, dimension: Dimension): Column | null {
    const columns = this.table.columns
      .findAll(columnName)
      .filter(({ index }) => this.cells[index]?.trim());
    const [metricUnit] = getUnits(dimension);
    const metricColumn =
      columns.length > 1
        ? columns.find(({ unitName }) => findUnit(dimension, unitName ?? '') === metricUnit)
        : null;
    return metricColumn ?? columns[0] ?? null;
  }

  private parseCell(column: Column, dimension: Dimension, defaultUnitName: string): number {
    const text = this.cells[column.index]?.trim() ?? '';
    const usesDigitGrouping = this.table.format.usesDigitGrouping ?? false;
    const defaultUnit = findUnit(dimension, defaultUnitName);
    const value = defaultUnit ? parseNumberInUnit(text, defaultUnit, usesDigitGrouping) : NaN;
    return Number.isNaN(value) ? parseQuantity(text, dimension, usesDigitGrouping) : value;
  }

  private assertReadable(value: number | null, columnName: string): number | null {
    if (value !== null && !Number.isFinite(value)) {
      throw new SkippedRowError('unreadable-value', this.getText(columnName));
    }
    return value;
  }
}
