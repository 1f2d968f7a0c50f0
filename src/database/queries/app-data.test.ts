import fc from 'fast-check';

import type { ChildActivity } from '@/domain/child-activity';
import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/duration';
import { type Entry, filterByType, isFeed } from '@/domain/entry';
import { CHILD_IDS, entryWriteArbitrary, instantArbitrary } from '@test/entry-arbitraries';
import { applyWrite, compareById, EMPTY_MODEL, filterOverlapping } from '@test/entry-model';
import {
  createChild,
  createContraction,
  createDiaper,
  createProfile,
  createSession,
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { openTemporaryDatabase } from '@test/temporary-database';

import { readAppData } from './app-data';

const TWINS = CHILD_IDS.map((id) => createChild({ id }));

/** Derives a child's activity from all `entries`, which are oldest first. */
function deriveActivity(entries: readonly Entry[], childId: string, now: number): ChildActivity {
  const childEntries = entries.filter((entry) => entry.childId === childId);
  const feeds = filterByType(childEntries, 'nursing');
  const sleeps = filterByType(childEntries, 'sleep');
  const completedSleeps = sleeps
    .filter(({ endAt }) => endAt !== null)
    .sort(
      (first, second) => Number(first.endAt) - Number(second.endAt) || compareById(first, second),
    );
  const recentRange = { startAt: now - 25 * MS_PER_HOUR, endAt: Infinity };
  return {
    childId,
    recentEntries: filterOverlapping(childEntries, recentRange),
    openNursing: feeds.findLast(({ endAt }) => endAt === null) ?? null,
    openSleep: sleeps.findLast(({ endAt }) => endAt === null) ?? null,
    lastFeed: childEntries.findLast(isFeed) ?? null,
    lastCompletedNursing: feeds.findLast(({ endAt }) => endAt !== null) ?? null,
    lastCompletedSleep: completedSleeps.at(-1) ?? null,
    lastDiaper: filterByType(childEntries, 'diaper').at(-1) ?? null,
    lastBottleWithAmount:
      filterByType(childEntries, 'bottle').findLast(({ amountMl }) => amountMl !== null) ?? null,
    lastPumpWithAmount:
      filterByType(entries, 'pump').findLast(({ totalMl }) => totalMl !== null) ?? null,
  };
}

async function assertActivitiesMatchBruteForce(): Promise<void> {
  const database = await openTemporaryDatabase();
  const nowArbitrary = fc.oneof(
    fc.constant(DEFAULT_NOW),
    instantArbitrary,
    fc.constant(DEFAULT_NOW + 30 * MS_PER_DAY),
  );
  const stepsArbitrary = fc.array(fc.tuple(entryWriteArbitrary, nowArbitrary), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await database.erase();
      await database.children.write(TWINS);
      let model = EMPTY_MODEL;
      for (const [{ records, tombstones }, now] of steps) {
        await database.entries.write(records, tombstones);
        model = applyWrite(model, records, tombstones);
        expect((await readAppData(database, now)).activities).toEqual(
          CHILD_IDS.map((childId) => deriveActivity(model.entries, childId, now)),
        );
      }
    }),
  );
}

describe('readAppData', () => {
  it('returns empty data for a new database', async () => {
    expect(await readAppData(await openTemporaryDatabase(), DEFAULT_NOW)).toEqual({
      profile: null,
      children: [],
      activities: [],
      currentSession: null,
      contractions: [],
    });
  });

  it('derives the same activities as a scan of all entries', assertActivitiesMatchBruteForce);

  it('orders children by creation', async () => {
    const database = await openTemporaryDatabase();
    await database.children.write([
      createChild({ id: 'a', createdAt: 2 }),
      createChild({ id: 'b', createdAt: 1 }),
    ]);

    const { children } = await readAppData(database, DEFAULT_NOW);

    expect(children.map(({ id }) => id)).toEqual(['b', 'a']);
  });

  it('returns only the contractions of the current session', async () => {
    const database = await openTemporaryDatabase();
    const contraction = createContraction();
    await database.sessions.write([createSession(), createSession({ id: 'old', status: 'ended' })]);
    await database.entries.write([contraction, createContraction({ sessionId: 'old' })]);

    const { contractions } = await readAppData(database, DEFAULT_NOW);

    expect(contractions).toEqual([contraction]);
  });

  it.each(['profile', 'children', 'currentSession', 'contractions'] as const)(
    'keeps the identity of %s across an unrelated write',
    async (field) => {
      const database = await openTemporaryDatabase();
      await database.profile.write([createProfile()]);
      await database.children.write(TWINS);
      await database.sessions.write([createSession()]);
      await database.entries.write([createContraction()]);
      const previousData = await readAppData(database, DEFAULT_NOW);

      await database.entries.write([createDiaper()]);

      expect((await readAppData(database, DEFAULT_NOW))[field]).toBe(previousData[field]);
    },
  );

  it('keeps the identity of a child when its twin is renamed', async () => {
    const database = await openTemporaryDatabase();
    await database.children.write(TWINS);
    const previousData = await readAppData(database, DEFAULT_NOW);

    await database.children.write([createChild({ id: 'child-2', name: 'Eli' })]);

    expect((await readAppData(database, DEFAULT_NOW)).children[0]).toBe(previousData.children[0]);
  });
});
