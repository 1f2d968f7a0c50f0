import {
  applySkipAndLimitToCount,
  batchArray,
  type BulkWriteRow,
  categorizeBulkWriteRows,
  ensureNotFalsy,
  type EventBulk,
  type FilledMangoQuery,
  getChangedDocumentsSinceQuery,
  getQueryMatcher,
  getSortComparator,
  now,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { type Observable, Subject } from 'rxjs';

import type { SqliteConnection } from '@/services/sqlite-driver';

import { buildCountStatement, buildSelectStatement, type SqlStatement } from './query-to-sql';
import {
  executeAtomically,
  runInTransaction,
  type SharedConnection,
  truncateWriteAheadLog,
} from './shared-connection';
import {
  buildCleanupSql,
  buildDropSql,
  buildSelectAllSql,
  buildSelectByIdsSql,
  buildUpsertSql,
  type Table,
} from './table';

export interface SqliteStorageInternals {
  table: Table;
  withConnection: SharedConnection;
}

type Checkpoint = RxStorageDefaultCheckpoint;
type ChangeBulk<Document> = EventBulk<RxStorageChangeEvent<Document>, Checkpoint>;

/** Bounds the size of the JSON parameter that crosses to the native side. */
const DOCUMENTS_PER_STATEMENT = 500;
/** RxDB's change buffer retains the whole latest bulk, so an import must not be a single one. */
const EVENTS_PER_BULK = 100;

export class SqliteStorageInstance<Document> implements RxStorageInstance<
  Document,
  SqliteStorageInternals,
  unknown,
  Checkpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Document>>;
  readonly options = {};
  readonly internals: SqliteStorageInternals;
  private readonly changes = new Subject<ChangeBulk<Document>>();
  private readonly upsertSql: string;
  private readonly selectByIdsSql: string;

  constructor(
    parameters: RxStorageInstanceCreationParams<Document, unknown>,
    internals: SqliteStorageInternals,
  ) {
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.internals = internals;
    this.upsertSql = buildUpsertSql(internals.table);
    this.selectByIdsSql = buildSelectByIdsSql(internals.table);
  }

  bulkWrite(
    rows: BulkWriteRow<Document>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    return this.internals.withConnection(async (connection) => {
      const ids = rows.map(({ document }) => this.getId(document));
      const storedDocuments = await this.selectDocuments(connection, this.buildSelectByIds(ids));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
        this,
        this.internals.table.primaryField as StringKeys<Document>,
        new Map(storedDocuments.map((document) => [this.getId(document), document])),
        rows,
        context,
      );
      const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
      await this.upsertDocuments(connection, documents);
      if (bulkUpdateDocs.some(({ document }) => document._deleted)) {
        await truncateWriteAheadLog(connection);
      }
      this.emitChanges(eventBulk);
      return { error: errors };
    });
  }

  async findDocumentsById(
    ids: string[],
    withDeleted: boolean,
  ): Promise<RxDocumentData<Document>[]> {
    const documents = await this.readDocuments(this.buildSelectByIds(ids));
    return withDeleted ? documents : documents.filter((document) => !document._deleted);
  }

  async query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    return { documents: await this.findDocuments(query) };
  }

  async count({ query }: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    const statement = buildCountStatement(this.internals.table, query);
    if (!statement) {
      return { count: (await this.scanDocuments(query)).length, mode: 'slow' };
    }
    const [row] = await this.internals.withConnection((connection) =>
      connection.query<{ count: number }>(statement.sql, statement.parameters),
    );
    return { count: applySkipAndLimitToCount(row?.count ?? 0, query), mode: 'fast' };
  }

  async getChangedDocumentsSince(
    limit: number,
    checkpoint?: Checkpoint,
  ): Promise<{ documents: RxDocumentData<Document>[]; checkpoint: Checkpoint }> {
    const query = getChangedDocumentsSinceQuery<Document, Checkpoint>(this, limit, checkpoint);
    const documents = await this.findDocuments(query);
    const lastDocument = documents.at(-1);
    return {
      documents,
      checkpoint: lastDocument
        ? this.getCheckpoint(lastDocument)
        : (checkpoint ?? { id: '', lwt: 0 }),
    };
  }

  getAttachmentData(documentId: string): Promise<Blob> {
    return Promise.reject(new Error(`attachments are not supported, documentId ${documentId}`));
  }

  changeStream(): Observable<ChangeBulk<Document>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    const sql = buildCleanupSql(this.internals.table, now() - minimumDeletedTime);
    await this.internals.withConnection((connection) => executeAtomically(connection, sql));
    return true;
  }

  async close(): Promise<void> {
    this.changes.complete();
  }

  async remove(): Promise<void> {
    await this.internals.withConnection((connection) =>
      executeAtomically(connection, buildDropSql(this.internals.table)),
    );
    await this.close();
  }

  private getId(document: Document): string {
    return document[this.internals.table.primaryField as keyof Document] as string;
  }

  private getCheckpoint(document: RxDocumentData<Document>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }

  private buildSelectByIds(ids: readonly string[]): SqlStatement {
    return { sql: this.selectByIdsSql, parameters: [JSON.stringify(ids)] };
  }

  private async selectDocuments(connection: SqliteConnection, { sql, parameters }: SqlStatement) {
    const rows = await connection.query<{ json: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.json) as RxDocumentData<Document>);
  }

  private readDocuments(statement: SqlStatement) {
    return this.internals.withConnection((connection) =>
      this.selectDocuments(connection, statement),
    );
  }

  private findDocuments(query: FilledMangoQuery<Document>) {
    const statement = buildSelectStatement(this.internals.table, query);
    return statement ? this.readDocuments(statement) : this.scanDocuments(query);
  }

  /** Reads the whole table. Only RxDB's queries on its own small metadata table take this path. */
  private async scanDocuments(query: FilledMangoQuery<Document>) {
    const sql = buildSelectAllSql(this.internals.table);
    const documents = await this.readDocuments({ sql, parameters: [] });
    return documents
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  private async upsertDocuments(connection: SqliteConnection, documents: Document[]) {
    const batches = batchArray(documents, DOCUMENTS_PER_STATEMENT);
    const upsertBatches = async () => {
      for (const batch of batches) {
        await connection.query(this.upsertSql, [JSON.stringify(batch)]);
      }
    };
    // A single statement is atomic, which saves the usual write two native round trips.
    await (batches.length > 1 ? runInTransaction(connection, upsertBatches) : upsertBatches());
  }

  private emitChanges({ id, context, events }: ChangeBulk<RxDocumentData<Document>>): void {
    batchArray(events, EVENTS_PER_BULK).forEach((batch, batchIndex) => {
      const checkpoint = this.getCheckpoint(ensureNotFalsy(batch.at(-1)).documentData);
      this.changes.next({ id: `${id}-${batchIndex}`, context, events: batch, checkpoint });
    });
  }
}
