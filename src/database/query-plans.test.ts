import { MS_PER_DAY } from '@/domain/duration';
import type { SqlValue } from '@/services/sqlite-driver';
import { createDiaper } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { openTemporaryDatabase } from '@test/temporary-database';
import { createTemporarySqliteDriver } from '@test/temporary-sqlite-driver';

import type { EntryCollection, EntryQuery } from './database';

type Operation = (entries: EntryCollection) => Promise<unknown>;

const DAY = { startAt: DEFAULT_NOW, endAt: DEFAULT_NOW + MS_PER_DAY };
const PAGE: EntryQuery = { order: 'newest-first', limit: 50 };
const CURSOR = { startAt: DEFAULT_NOW, id: 'entry-1' };
const CHILD_IDS = ['child-1', 'child-2', null];

const JSON_LOOKUP_STEP = 'SEARCH entries-0.json USING INTEGER PRIMARY KEY (rowid=?)';
const START_RANGE = 'startAt>? AND startAt<?';
const BY_START = `_deleted=? AND ${START_RANGE}`;
const BY_TYPE = `_deleted=? AND type=? AND ${START_RANGE}`;
const BY_CHILD_AND_TYPE = `_deleted=? AND childId=? AND type=? AND ${START_RANGE}`;
const BY_LONG_TIMER = '_deleted=? AND isLongTimer=? AND lastAt>?';

/** Returns the steps of EXPLAIN QUERY PLAN for every SELECT that `operation` executes. */
async function explainOperation(operation: Operation): Promise<string[]> {
  const connection = await createTemporarySqliteDriver().open();
  const steps: string[] = [];
  async function explainAndQuery<Row>(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<Row[]> {
    if (sql.startsWith('SELECT') && sql.includes('"entries-0"')) {
      const rows = await connection.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      steps.push(...rows.map(({ detail }) => detail));
    }
    return connection.query<Row>(sql, parameters);
  }
  const database = await openTemporaryDatabase({
    open: async () => ({ ...connection, query: explainAndQuery }),
  });
  await operation(database.entries);
  return steps;
}

/** Returns the distinct index constraints of `steps`; a table scan is returned whole. */
function getConstraints(steps: readonly string[]): string[] {
  const constraints = steps
    .filter((step) => step.includes('entries-0') && step !== JSON_LOOKUP_STEP)
    .map((step) => /^SEARCH .* \((.*)\)$/.exec(step)?.[1] ?? step);
  return [...new Set(constraints)];
}

const SORTED_CASES: [name: string, operation: Operation, expectedConstraint: string][] = [
  ['an unfiltered page', (entries) => entries.find(PAGE), BY_START],
  ['a page after a cursor', (entries) => entries.find({ ...PAGE, after: CURSOR }), BY_START],
  [
    'a page of rare types',
    (entries) => entries.find({ ...PAGE, types: ['growth', 'pump'] }),
    BY_TYPE,
  ],
  [
    'a page of several children',
    (entries) => entries.find({ ...PAGE, childIds: CHILD_IDS, after: CURSOR }),
    BY_CHILD_AND_TYPE,
  ],
  [
    'the oldest entry of one child and type',
    (entries) =>
      entries.find({ order: 'oldest-first', limit: 1, childIds: ['child-1'], types: ['growth'] }),
    BY_CHILD_AND_TYPE,
  ],
  [
    'the open timers',
    (entries) => entries.findOpenTimers(),
    '_deleted=? AND isLongTimer=? AND lastAt=?',
  ],
  ['a session', (entries) => entries.findBySession('session-1'), '_deleted=? AND sessionId=?'],
  [
    'the last completed entry',
    (entries) => entries.findLastCompleted('bottle', 'child-1'),
    '_deleted=? AND childId=? AND type=? AND completedSortKey>?',
  ],
  ['entries by id', (entries) => entries.findByIds(['entry-1']), 'id=?'],
  ['the revisions before a write', (entries) => entries.write([createDiaper()]), 'id=?'],
];

describe.each(SORTED_CASES)('reading %s', (_name, operation, expectedConstraint) => {
  it('seeks on every filtered field', async () => {
    expect(getConstraints(await explainOperation(operation))).toEqual([expectedConstraint]);
  });

  it('takes its order from the index', async () => {
    expect((await explainOperation(operation)).join('\n')).not.toContain('TEMP B-TREE');
  });
});

describe('findOverlapping', () => {
  it.each([
    [{}, BY_START],
    [{ childIds: CHILD_IDS }, BY_CHILD_AND_TYPE],
  ])('with the filter %j seeks to the range and to the long timers', async (filter, constraint) => {
    const steps = await explainOperation((entries) => entries.findOverlapping(DAY, filter));

    expect(getConstraints(steps)).toEqual([BY_LONG_TIMER, constraint]);
  });
});
