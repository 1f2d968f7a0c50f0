import fc from 'fast-check';
import { addRxPlugin } from 'rxdb/plugins/core';
import { disableWarnings, RxDBDevModePlugin } from 'rxdb/plugins/dev-mode';
import { wrappedValidateAjvStorage } from 'rxdb/plugins/validate-ajv';

import { entryWriteArbitrary } from '@test/entry-arbitraries';
import { createChild, createDiaper } from '@test/factories';
import { createTemporarySqliteDriver } from '@test/temporary-sqlite-driver';

import type { Database } from './database';
import { openDatabase } from './open-database';

// Dev mode checks the schemas themselves. It is only ever loaded here, where no DOM exists.
disableWarnings();
addRxPlugin(RxDBDevModePlugin);

describe('the schemas under RxDB dev mode and validation', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openDatabase(createTemporarySqliteDriver(), (storage) =>
      wrappedValidateAjvStorage({ storage }),
    );
  });

  afterEach(() => database.close());

  it('accept every type of entry and its tombstone', () =>
    fc.assert(
      fc.asyncProperty(entryWriteArbitrary, ({ records, tombstones }) =>
        expect(database.entries.write(records, tombstones)).resolves.toBeUndefined(),
      ),
      { numRuns: 30 },
    ));

  it('accept a record and a tombstone in a small collection', async () => {
    const write = database.children.write([createChild()], [{ id: 'child-2', deletedAt: 1 }]);

    await expect(write).resolves.toBeUndefined();
  });

  it('reject a fractional instant', async () => {
    const write = database.entries.write([createDiaper({ id: 'diaper', startAt: 0.5 })]);

    await expect(write).rejects.toThrow('write of id diaper failed with status 422');
  });
});
