import fc from 'fast-check';
import {
  addRxPlugin,
  createRxDatabase,
  type MangoQuery,
  normalizeMangoQuery,
  prepareQuery,
  randomToken,
  type RxCollection,
  type RxCollectionCreator,
  type RxJsonSchema,
  type RxStorage,
} from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createTemporarySqliteDriver } from '@test/temporary-sqlite-driver';

import { hashSchema } from '../rx-database';
import { shareConnection } from './shared-connection';
import { createSqliteStorage } from './sqlite-storage';

addRxPlugin(RxDBMigrationSchemaPlugin);

interface Item {
  id: string;
  type: string;
  time: number;
  /** Not indexed. */
  size: number;
}

type Items = RxCollection<Item>;
type Operation = { name: 'insert' | 'upsert'; items: Item[] } | { name: 'remove'; ids: string[] };

const SCHEMA: RxJsonSchema<Item> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 10 },
    type: { type: 'string', maxLength: 10 },
    time: { type: 'integer', minimum: 0, maximum: 100, multipleOf: 1 },
    size: { type: 'integer' },
  },
  required: ['id', 'type', 'time', 'size'],
  indexes: [['time'], ['type', 'time']],
};

const idArbitrary = fc.nat(29).map((index) => `id-${index}`);
const typeArbitrary = fc.constantFrom('a', 'b', 'c');
const itemsArbitrary = fc.uniqueArray(
  fc.record(
    { id: idArbitrary, type: typeArbitrary, time: fc.nat(9), size: fc.nat(3) },
    { noNullPrototype: true },
  ),
  { selector: ({ id }) => id, minLength: 1 },
);
const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  fc.record({ name: fc.constantFrom('insert', 'upsert'), items: itemsArbitrary }),
  fc.record({ name: fc.constant('remove'), ids: fc.uniqueArray(idArbitrary) }),
);
const selectorArbitrary: fc.Arbitrary<MangoQuery<Item>['selector']> = fc.oneof(
  fc.constant({}),
  fc.tuple(fc.nat(9), fc.nat(9)).map(([$gte, $lt]) => ({ time: { $gte, $lt } })),
  fc.array(typeArbitrary).map(($in) => ({ type: { $in } })),
  fc.tuple(typeArbitrary, fc.nat(9)).map(([$ne, $gt]) => ({ type: { $ne }, time: { $gt } })),
  fc
    .tuple(typeArbitrary, fc.nat(9))
    .map(([type, $lte]) => ({ $or: [{ type }, { time: { $lte } }] })),
  fc.array(typeArbitrary).map(($nin) => ({ type: { $nin } })),
  fc.nat(3).map((size) => ({ size })),
);
const queryArbitrary: fc.Arbitrary<MangoQuery<Item>> = fc.record(
  {
    selector: selectorArbitrary,
    sort: fc.constantFrom<NonNullable<MangoQuery<Item>['sort']>>(
      [{ time: 'asc' }, { id: 'asc' }],
      [{ time: 'desc' }, { id: 'desc' }],
      [{ size: 'desc' }, { id: 'asc' }],
    ),
    index: fc.constant(['_deleted', 'type', 'time', 'id']),
    skip: fc.nat(3),
    limit: fc.integer({ min: 1, max: 8 }),
  },
  { requiredKeys: ['selector', 'sort'], noNullPrototype: true },
);

const cleanups: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

async function openSqliteStorage() {
  const connection = await createTemporarySqliteDriver().open();
  cleanups.push(connection.close);
  return createSqliteStorage(shareConnection(connection));
}

async function openItems<Internals, Options>(
  storage: RxStorage<Internals, Options>,
  creator: RxCollectionCreator<Item> = { schema: SCHEMA },
): Promise<Items> {
  const options = { name: randomToken(10), multiInstance: false, hashFunction: hashSchema };
  const database = await createRxDatabase({ ...options, storage });
  cleanups.push(() => database.close());
  return (await database.addCollections({ items: creator })).items;
}

/** Returns the ids that were refused. */
async function applyOperation(items: Items, operation: Operation): Promise<string[]> {
  const { error } =
    operation.name === 'remove'
      ? await items.bulkRemove(operation.ids)
      : await items[operation.name === 'insert' ? 'bulkInsert' : 'bulkUpsert'](operation.items);
  return error.map(({ documentId }) => documentId).sort();
}

/** Bypasses RxDB's query cache, which would answer from change events. */
async function queryStorage({ storageInstance, schema }: Items, query: MangoQuery<Item>) {
  const selector = { ...query.selector, _deleted: false };
  const normalizedQuery = normalizeMangoQuery(schema.jsonSchema, { ...query, selector });
  const preparedQuery = prepareQuery(schema.jsonSchema, normalizedQuery);
  const { documents } = await storageInstance.query(preparedQuery);
  return {
    items: documents.map(({ id, type, time, size }) => ({ id, type, time, size })),
    count: (await storageInstance.count(preparedQuery)).count,
  };
}

async function readPagesNewestFirst(items: Items, after?: Item): Promise<Item[][]> {
  const selector = after && {
    $or: [{ time: { $lt: after.time } }, { time: after.time, id: { $lt: after.id } }],
  };
  const query: MangoQuery<Item> = { selector, sort: [{ time: 'desc' }, { id: 'desc' }], limit: 4 };
  const page = (await queryStorage(items, query)).items;
  return page.length === 0 ? [] : [page, ...(await readPagesNewestFirst(items, page.at(-1)))];
}

/** Applies seeded operations to both storages and compares the results of `read` after each. */
async function assertMatchesMemoryStorage(
  read: (items: Items, query: MangoQuery<Item>) => Promise<unknown>,
): Promise<void> {
  const sqliteItems = await openItems(await openSqliteStorage());
  const memoryItems = await openItems(getRxStorageMemory());
  for (const [operation, query] of fc.sample(fc.tuple(operationArbitrary, queryArbitrary), 300)) {
    const expectedRefusedIds = await applyOperation(memoryItems, operation);
    expect(await applyOperation(sqliteItems, operation)).toEqual(expectedRefusedIds);
    expect(await read(sqliteItems, query)).toEqual(await read(memoryItems, query));
  }
}

describe('the SQLite storage agrees with the memory storage', () => {
  it('in queries and counts', () => assertMatchesMemoryStorage(queryStorage));

  it('in newest-first paging', () =>
    assertMatchesMemoryStorage((items) => readPagesNewestFirst(items)));

  it('in a query that RxDB updates from change events', () =>
    assertMatchesMemoryStorage(async (items) => {
      const documents = await items.find({ selector: { type: 'a' } }).exec();
      return documents.map((document) => document.toJSON());
    }));

  it('in the deleted documents that remain after a cleanup', () =>
    assertMatchesMemoryStorage(async ({ storageInstance }, { skip }) => {
      await storageInstance.cleanup(skip === 0 ? -1000 : 3_600_000);
      const ids = Array.from({ length: 30 }, (_, index) => `id-${index}`);
      const documents = await storageInstance.findDocumentsById(ids, true);
      return documents.map(({ id, _deleted }) => `${id} ${_deleted}`).sort();
    }));
});

describe('the SQLite storage', () => {
  it('supports a schema migration of several batches', async () => {
    const storage = await openSqliteStorage();
    const oldItems = await openItems(storage);
    await oldItems.bulkInsert(
      Array.from({ length: 450 }, (_, index) => ({
        id: `id-${index}`,
        type: 'a',
        time: 1,
        size: 0,
      })),
    );
    await oldItems.database.close();

    const items = await openItems(storage, {
      schema: { ...SCHEMA, version: 1 },
      migrationStrategies: { 1: (item) => ({ ...item, type: 'b' }) },
    });

    expect(await items.count({ selector: { type: 'b' } }).exec()).toBe(450);
  });
});
