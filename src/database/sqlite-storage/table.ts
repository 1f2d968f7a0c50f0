import { getPrimaryFieldOfPrimaryKey, type RxJsonSchema, toArray } from 'rxdb/plugins/core';

/**
 * The SQL objects of one collection. The main table has a column for each indexed field and the
 * rowid of the document's JSON, which is in a separate, append-only table.
 *
 * `secure_delete` alone does not remove deleted text: when SQLite rebalances pages, it leaves stale
 * copies of the moved rows in their unused space. A table that is only appended to or overwritten
 * at the same length is never rebalanced, so zeroing a row there removes its only copy.
 */
export interface Table {
  name: string;
  /** The names that end in `Identifier` are quoted for use in SQL. */
  mainIdentifier: string;
  jsonIdentifier: string;
  /** A write-only view whose trigger updates both tables within one statement. */
  upsertIdentifier: string;
  primaryField: string;
  indexes: readonly (readonly string[])[];
  indexedFields: ReadonlySet<string>;
}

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
    mainIdentifier: quoteIdentifier(name),
    jsonIdentifier: quoteIdentifier(`${name}.json`),
    upsertIdentifier: quoteIdentifier(`${name}.upsert`),
    primaryField,
    indexes,
    indexedFields: new Set([primaryField, '_deleted', '_meta.lwt', ...indexes.flat()]),
  };
}

export function getIndexIdentifier(table: Table, fields: readonly string[]): string {
  return quoteIdentifier(`${table.name}(${fields.join(',')})`);
}

/** Returns the result column `json` for a SELECT from the main table. */
export function buildJsonColumnSql({ jsonIdentifier }: Table): string {
  return `(SELECT json FROM ${jsonIdentifier} WHERE id = _jsonId) AS json`;
}

function buildZeroJsonSql({ mainIdentifier, jsonIdentifier }: Table, condition: string): string {
  return `UPDATE ${jsonIdentifier} SET json = zeroblob(length(CAST(json AS BLOB)))
    WHERE id IN (SELECT _jsonId FROM ${mainIdentifier} WHERE ${condition})`;
}

function buildCreateIndexSql(table: Table, fields: readonly string[]): string {
  return `CREATE INDEX IF NOT EXISTS ${getIndexIdentifier(table, fields)}
    ON ${table.mainIdentifier} (${fields.map(quoteIdentifier).join(', ')})`;
}

export function buildCreateSql(table: Table): string {
  const { name, mainIdentifier, jsonIdentifier, upsertIdentifier, primaryField } = table;
  const columns = [...table.indexedFields].map(quoteIdentifier).join(', ');
  const values = [...table.indexedFields].map((field) => `NEW.json ->> '$.${field}'`).join(', ');
  const primaryKey = quoteIdentifier(primaryField);
  return `
    CREATE TABLE IF NOT EXISTS ${jsonIdentifier} (id INTEGER PRIMARY KEY, json NOT NULL);
    CREATE TABLE IF NOT EXISTS ${mainIdentifier} (${columns}, _jsonId, PRIMARY KEY (${primaryKey}));
    ${table.indexes.map((fields) => buildCreateIndexSql(table, fields)).join(';\n')};
    CREATE VIEW IF NOT EXISTS ${upsertIdentifier} (json) AS SELECT NULL;
    CREATE TRIGGER IF NOT EXISTS ${quoteIdentifier(`${name}.trigger`)}
    INSTEAD OF INSERT ON ${upsertIdentifier} BEGIN
      ${buildZeroJsonSql(table, `${primaryKey} = NEW.json ->> '$.${primaryField}'`)};
      INSERT INTO ${jsonIdentifier} (json) VALUES (NEW.json);
      INSERT OR REPLACE INTO ${mainIdentifier} VALUES (${values}, last_insert_rowid());
    END`;
}

export function buildDropSql({ mainIdentifier, jsonIdentifier, upsertIdentifier }: Table): string {
  return `DROP VIEW IF EXISTS ${upsertIdentifier};
    DROP TABLE IF EXISTS ${mainIdentifier};
    DROP TABLE IF EXISTS ${jsonIdentifier}`;
}

/** A DELETE with no condition frees whole pages, which `secure_delete` zeroes. */
export function buildDeleteAllSql({ mainIdentifier, jsonIdentifier }: Table): string {
  return `DELETE FROM ${mainIdentifier}; DELETE FROM ${jsonIdentifier}`;
}

/** Removes the deleted documents whose last write time is before `writtenBefore`. */
export function buildCleanupSql(table: Table, writtenBefore: number): string {
  const condition = `_deleted = 1 AND "_meta.lwt" < ${writtenBefore}`;
  return `${buildZeroJsonSql(table, condition)};
    DELETE FROM ${table.mainIdentifier} WHERE ${condition}`;
}

/** The parameter is a JSON array of documents, so one statement serves any number of rows. */
export function buildUpsertSql({ upsertIdentifier }: Table): string {
  return `INSERT INTO ${upsertIdentifier} SELECT value FROM json_each(?)`;
}

export function buildSelectAllSql(table: Table): string {
  return `SELECT ${buildJsonColumnSql(table)} FROM ${table.mainIdentifier}`;
}

/** The parameter is a JSON array of primary keys. Deleted documents are included. */
export function buildSelectByIdsSql(table: Table): string {
  const primaryKey = quoteIdentifier(table.primaryField);
  return `${buildSelectAllSql(table)} WHERE ${primaryKey} IN (SELECT value FROM json_each(?))`;
}
