import { yieldToEventLoop } from '../yield-to-event-loop';
import { ImportRefusalError } from './import-refusal';
import type { Table } from './table';
import { type DateOrder, getDateSpelling, inferDateOrder } from './text/date-time';

/** The first date of a table that reveals each order, and the first that reveals neither. */
type DateExamples = Partial<Record<DateOrder | 'ambiguous', string>>;

const ROWS_PER_YIELD = 5000;

async function findDateExamples({ format, columns, rows }: Table): Promise<DateExamples> {
  const dateColumns = format.dateColumns.flatMap((name) => columns.findAll(name));
  const examples: DateExamples = {};
  for (const [rowIndex, { cells }] of rows.entries()) {
    for (const { index } of dateColumns) {
      const text = cells[index]?.trim() ?? '';
      const order = inferDateOrder(text);
      if (order !== null) {
        examples[order] ??= text;
      }
    }
    if ((rowIndex + 1) % ROWS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return examples;
}

function getRevealedOrder(fileName: string, examples: DateExamples) {
  const { 'day-first': dayFirstText, 'month-first': monthFirstText } = examples;
  if (dayFirstText !== undefined && monthFirstText !== undefined) {
    throw new ImportRefusalError({
      code: 'mixed-date-orders',
      fileName,
      dayFirstText,
      monthFirstText,
    });
  }
  if (dayFirstText !== undefined) {
    return { order: 'day-first', spelling: getDateSpelling(dayFirstText) } as const;
  }
  return monthFirstText === undefined
    ? null
    : ({ order: 'month-first', spelling: getDateSpelling(monthFirstText) } as const);
}

/**
 * Returns the date order of each table, or null where it is unknown. In order of precedence: a
 * part above 12 in the table, `answeredOrder`, the order of the other tables whose dates have the
 * same spelling, and the format's own order.
 */
export async function resolveDateOrders(
  tables: readonly Table[],
  answeredOrder: DateOrder | undefined,
): Promise<(DateOrder | null)[]> {
  const findings = [];
  for (const table of tables) {
    const examples = await findDateExamples(table);
    findings.push({ table, examples, revealed: getRevealedOrder(table.fileName, examples) });
  }
  const revealedOrders = findings.flatMap(({ revealed }) => revealed ?? []);

  function findImpliedOrder({ format }: Table, text: string): DateOrder | null {
    const [first, ...others] = revealedOrders.filter(
      ({ spelling }) => spelling === getDateSpelling(text),
    );
    if (first) {
      return others.every(({ order }) => order === first.order) ? first.order : null;
    }
    return format.nativeDates?.pattern.test(text) ? format.nativeDates.order : null;
  }

  return findings.map(
    ({ table, examples, revealed }) =>
      revealed?.order ?? answeredOrder ?? findImpliedOrder(table, examples.ambiguous ?? ''),
  );
}
