import fc from 'fast-check';

import { ENTRY_TYPES, filterByType, isOpenTimer } from '@/domain/entry';
import {
  CHILD_IDS,
  entryIdArbitrary,
  entryWriteArbitrary,
  instantArbitrary,
  SESSION_IDS,
} from '@test/entry-arbitraries';
import {
  applyWrite,
  compareById,
  EMPTY_MODEL,
  type EntryModel,
  filterEntries,
  filterOverlapping,
  queryEntries,
} from '@test/entry-model';
import { openTemporaryDatabase } from '@test/temporary-database';

import type { EntryCollection, EntryQuery } from './database';

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const filterFields = {
  types: createOptional(fc.array(fc.constantFrom(...ENTRY_TYPES))),
  childIds: createOptional(fc.subarray([...CHILD_IDS, null])),
};
const filterArbitrary = fc.record(filterFields);
const queryArbitrary: fc.Arbitrary<EntryQuery> = fc.record({
  ...filterFields,
  startFrom: createOptional(instantArbitrary),
  startBefore: createOptional(instantArbitrary),
  order: fc.constantFrom('oldest-first', 'newest-first'),
  after: createOptional(fc.record({ startAt: instantArbitrary, id: entryIdArbitrary })),
  limit: createOptional(fc.nat(8)),
});
const rangeArbitrary = fc
  .tuple(instantArbitrary, instantArbitrary)
  .map((instants) => ({ startAt: Math.min(...instants), endAt: Math.max(...instants) + 1 }));

/** Runs `check` with random arguments after each of a series of random writes. */
async function assertMatchesModel<Argument>(
  argumentArbitrary: fc.Arbitrary<Argument>,
  check: (entries: EntryCollection, model: EntryModel, argument: Argument) => Promise<void>,
): Promise<void> {
  const database = await openTemporaryDatabase();
  const stepArbitrary = fc.tuple(
    entryWriteArbitrary,
    fc.array(argumentArbitrary, { minLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }), async (steps) => {
      await database.erase();
      let model = EMPTY_MODEL;
      for (const [{ records, tombstones }, checkArguments] of steps) {
        await database.entries.write(records, tombstones);
        model = applyWrite(model, records, tombstones);
        for (const argument of checkArguments) {
          await check(database.entries, model, argument);
        }
      }
    }),
    { numRuns: 40 },
  );
}

describe('the entry collection agrees with a plain array', () => {
  it('in findAll', () =>
    assertMatchesModel(fc.constant(null), async (entries, model) => {
      expect(await entries.findAll()).toEqual([...model.entries].sort(compareById));
    }));

  it('in findTombstones', () =>
    assertMatchesModel(fc.constant(null), async (entries, model) => {
      expect(await entries.findTombstones()).toEqual(model.tombstones);
    }));

  it('in findByIds', () =>
    assertMatchesModel(fc.array(entryIdArbitrary), async (entries, model, ids) => {
      const expectedEntries = model.entries.filter(({ id }) => ids.includes(id));
      expect((await entries.findByIds(ids)).sort(compareById)).toEqual(
        expectedEntries.sort(compareById),
      );
    }));

  it('in find', () =>
    assertMatchesModel(queryArbitrary, async (entries, model, query) => {
      expect(await entries.find(query)).toEqual(queryEntries(model.entries, query));
    }));

  it('in count', () =>
    assertMatchesModel(filterArbitrary, async (entries, model, filter) => {
      expect(await entries.count(filter)).toBe(filterEntries(model.entries, filter).length);
    }));

  it('in findOverlapping', () =>
    assertMatchesModel(
      fc.tuple(rangeArbitrary, filterArbitrary),
      async (entries, model, [range, filter]) => {
        expect(await entries.findOverlapping(range, filter)).toEqual(
          filterOverlapping(filterEntries(model.entries, filter), range),
        );
      },
    ));

  it('in findRecent, whichever way startAt moves', () =>
    assertMatchesModel(instantArbitrary, async (entries, model, startAt) => {
      expect(await entries.findRecent(startAt)).toEqual(
        filterOverlapping(model.entries, { startAt, endAt: Infinity }),
      );
    }));

  it('in findOpenTimers', () =>
    assertMatchesModel(fc.constant(null), async (entries, model) => {
      expect(await entries.findOpenTimers()).toEqual(model.entries.filter(isOpenTimer));
    }));

  it('in findBySession', () =>
    assertMatchesModel(fc.constantFrom(...SESSION_IDS), async (entries, model, sessionId) => {
      expect(await entries.findBySession(sessionId)).toEqual(
        filterByType(model.entries, 'contraction').filter((item) => item.sessionId === sessionId),
      );
    }));
});
