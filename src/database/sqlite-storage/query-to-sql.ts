import type { SqlValue } from '@/services/sqlite-driver';

import { buildJsonColumnSql, getIndexIdentifier, quoteIdentifier, type Table } from './table';

type Selector = Record<string, unknown>;

/** A normalized RxDB query, without the document's type. */
export interface StorageQuery {
  selector: object;
  sort: readonly object[];
  index?: readonly string[];
  skip: number;
  limit?: number;
}

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

const COMPARISON_OPERATORS = new Map([
  ['$eq', '='],
  ['$ne', '<>'],
  ['$gt', '>'],
  ['$gte', '>='],
  ['$lt', '<'],
  ['$lte', '<='],
]);

/** SQLite's default for SQLITE_MAX_COMPOUND_SELECT. */
const MAXIMUM_BRANCH_COUNT = 500;
const NO_LIMIT = -1;

function toSqlValue(value: unknown): string | number | undefined {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'string' || typeof value === 'number' ? value : undefined;
}

/** Returns null unless `operand` is an array whose every item has a SQL equivalent. */
function toSqlValues(operand: unknown): SqlValue[] | null {
  const values = Array.isArray(operand) ? operand.map(toSqlValue) : null;
  return values?.every((value) => value !== undefined) ? values : null;
}

function joinStatements(statements: readonly SqlStatement[], separator: string): SqlStatement {
  return {
    sql: statements.map(({ sql }) => sql).join(separator),
    parameters: statements.flatMap(({ parameters }) => parameters),
  };
}

function combineConditions(
  conditions: readonly (SqlStatement | null)[],
  operator: 'AND' | 'OR',
): SqlStatement | null {
  if (!conditions.every((condition) => condition !== null)) {
    return null;
  }
  if (conditions.length === 0) {
    return { sql: operator === 'AND' ? 'TRUE' : 'FALSE', parameters: [] };
  }
  const { sql, parameters } = joinStatements(conditions, ` ${operator} `);
  return { sql: `(${sql})`, parameters };
}

function translateComparison(field: string, operator: string, operand: unknown) {
  const column = quoteIdentifier(field);
  if (operator === '$in') {
    const parameters = toSqlValues(operand);
    return (
      parameters && { sql: `${column} IN (${parameters.map(() => '?').join(', ')})`, parameters }
    );
  }
  const sqlOperator = COMPARISON_OPERATORS.get(operator);
  const parameter = toSqlValue(operand);
  return sqlOperator && parameter !== undefined
    ? { sql: `${column} ${sqlOperator} ?`, parameters: [parameter] }
    : null;
}

/** Returns null when `selector` has an unindexed field or an operator with no SQL equivalent. */
function translateSelector(table: Table, selector: object): SqlStatement | null {
  const conditions: (SqlStatement | null)[] = [];
  for (const [key, value] of Object.entries(selector)) {
    if (key === '$and' || key === '$or') {
      const operands = (value as Selector[]).map((operand) => translateSelector(table, operand));
      conditions.push(combineConditions(operands, key === '$and' ? 'AND' : 'OR'));
    } else if (table.indexedFields.has(key)) {
      for (const [operator, operand] of Object.entries(value as Selector)) {
        conditions.push(translateComparison(key, operator, operand));
      }
    } else {
      return null;
    }
  }
  return combineConditions(conditions, 'AND');
}

/**
 * Returns one disjoint condition per combination of the `$in` values on `query.index`, or null when
 * the selector has no SQL equivalent. Each matches a contiguous, sorted range of that index, so
 * SQLite merges them and stops at the limit instead of sorting every match.
 */
function translateBranches(table: Table, query: StorageQuery): SqlStatement[] | null {
  const sharedSelector = { ...query.selector } as Record<string, Selector>;
  let prefixes: SqlStatement[] = [{ sql: '', parameters: [] }];
  for (const field of query.index ?? []) {
    const { $in: operand, ...otherOperators } = sharedSelector[field] ?? {};
    const values = [...new Set(toSqlValues(operand))];
    if (values.length > 0 && values.length * prefixes.length <= MAXIMUM_BRANCH_COUNT) {
      sharedSelector[field] = otherOperators;
      prefixes = prefixes.flatMap(({ sql, parameters }) =>
        values.map((value) => ({
          sql: `${sql}${quoteIdentifier(field)} = ? AND `,
          parameters: [...parameters, value],
        })),
      );
    }
  }
  const sharedCondition = translateSelector(table, sharedSelector);
  return sharedCondition && prefixes.map((prefix) => joinStatements([prefix, sharedCondition], ''));
}

function buildSource(table: Table, { index }: StorageQuery): string {
  return index
    ? `${table.mainIdentifier} INDEXED BY ${getIndexIdentifier(table, index)}`
    : table.mainIdentifier;
}

/** Returns null when the selector or the sort of `query` cannot be executed in SQL. */
export function buildSelectStatement(table: Table, query: StorageQuery): SqlStatement | null {
  const sortTerms = query.sort.flatMap((term) => Object.entries(term));
  const conditions = translateBranches(table, query);
  if (!conditions || !sortTerms.every(([field]) => table.indexedFields.has(field))) {
    return null;
  }
  // A compound SELECT can only be ordered by its result columns.
  const sortColumns = conditions.length > 1 ? sortTerms.map(([field]) => field) : [];
  const columns = [buildJsonColumnSql(table), ...sortColumns.map(quoteIdentifier)].join(', ');
  const prefix = `SELECT ${columns} FROM ${buildSource(table, query)} WHERE `;
  const { sql, parameters } = joinStatements(conditions, ` UNION ALL ${prefix}`);
  const order = sortTerms.map(
    ([field, direction]) => `${quoteIdentifier(field)} ${direction === 'asc' ? 'ASC' : 'DESC'}`,
  );
  return {
    sql: `${prefix}${sql} ORDER BY ${order.join(', ')} LIMIT ? OFFSET ?`,
    parameters: [...parameters, query.limit ?? NO_LIMIT, query.skip],
  };
}

/** Returns null when the selector of `query` cannot be executed in SQL. */
export function buildCountStatement(table: Table, query: StorageQuery): SqlStatement | null {
  const condition = translateSelector(table, query.selector);
  return (
    condition && {
      sql: `SELECT count(*) AS count FROM ${buildSource(table, query)} WHERE ${condition.sql}`,
      parameters: condition.parameters,
    }
  );
}
