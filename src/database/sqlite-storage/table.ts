import { getPrimaryFieldOfPrimaryKey, type RxJsonSchema, toArray } from 'rxdb/plugins/core';

/** The table of one collection: each document as JSON, and a column for each indexed field. */
export interface Table {
  /** Quoted for use in SQL. */
  sqlName: string;
  name: string;
  primaryField: string;
  indexes: readonly (readonly string[])[];
  indexedFields: ReadonlySet<string>;
}

export const JSON_COLUMN = '_json';

export function quoteIdentifier(identifier: string): string {
  return `"${identifier}"`;
}

export function describeTable<Document>(
  collectionName: string,
  schema: RxJsonSchema<Document>,
): Table {
  const name = `${collectionName}-${schema.version}`;
  const primaryField = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const indexes = (schema.indexes ?? []).map((index) => toArray(index));
  return {
    name,
    sqlName: quoteIdentifier(name),
    primaryField,
    indexes,
    indexedFields: new Set([primaryField, '_deleted', '_meta.lwt', ...indexes.flat()]),
  };
}

export function getIndexSqlName(table: Table, fields: readonly string[]): string {
  return quoteIdentifier(`${table.name}(${fields.join(',')})`);
}

export function buildCreateTableSql(table: Table): string {
  const columns = [...table.indexedFields].map(quoteIdentifier);
  const primaryKey = `PRIMARY KEY (${quoteIdentifier(table.primaryField)})`;
  const definitions = [...columns, `${JSON_COLUMN} TEXT NOT NULL`, primaryKey];
  return [
    `CREATE TABLE IF NOT EXISTS ${table.sqlName} (${definitions.join(', ')})`,
    ...table.indexes.map(
      (fields) =>
        `CREATE INDEX IF NOT EXISTS ${getIndexSqlName(table, fields)} ` +
        `ON ${table.sqlName} (${fields.map(quoteIdentifier).join(', ')})`,
    ),
  ].join(';\n');
}

/** The parameter is a JSON array of documents, so one statement serves any number of rows. */
export function buildUpsertSql(table: Table): string {
  const values = [...table.indexedFields].map((field) => `value ->> '$.${field}'`);
  return `INSERT OR REPLACE INTO ${table.sqlName} SELECT ${values.join(', ')}, value FROM json_each(?)`;
}

/** The parameter is a JSON array of primary keys. Deleted documents are included. */
export function buildSelectByIdsSql(table: Table): string {
  return (
    `SELECT ${JSON_COLUMN} FROM ${table.sqlName} ` +
    `WHERE ${quoteIdentifier(table.primaryField)} IN (SELECT value FROM json_each(?))`
  );
}
