import fc from 'fast-check';

import { findPatternMetAt } from '@/domain/labor/labor-pattern';
import { closeCommandContexts, createCommandContext } from '@test/command-context';
import { contractionsArbitrary, createContractions } from '@test/contraction-series';
import { createContraction, SESSION_ID } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';

import { deleteEntry, restoreEntry, updateEntry } from '../entries';
import { updateProfile } from '../update-profile';
import { reconcileSession } from './reconcile-session';
import { startContraction } from './time-contraction';

const REGULAR = { durationSeconds: 65, intervalMinutes: 4 };
const firstContraction = createContraction({ startAt: parseInstant('2027-01-11T02:56') });

function createRegularSeries(count: number) {
  return [firstContraction, ...createContractions({ ...REGULAR, count: count - 1 })];
}

describe('deleting a contraction', () => {
  it('keeps the pattern when the first of thirteen is deleted', async () => {
    const context = await createCommandContext(createLaborData(createRegularSeries(13)));

    await deleteEntry(context, firstContraction.id);

    expect((await readLaborState(context)).sessions).toMatchObject([
      {
        startedAt: parseInstant('2027-01-11T03:00'),
        patternMetAt: parseInstant('2027-01-11T03:21:05'),
      },
    ]);
  });

  it('clears patternMetAt when one of exactly six is deleted', async () => {
    const context = await createCommandContext(createLaborData(createRegularSeries(6)));

    await deleteEntry(context, firstContraction.id);

    expect((await readLaborState(context)).sessions).toMatchObject([{ patternMetAt: null }]);
  });

  it('dates a recomputed session 1 ms later, so that a real change wins a backup merge', async () => {
    const context = await createCommandContext(createLaborData(createRegularSeries(6)));
    const [session] = await context.database.sessions.findAll();
    context.clock.advance(60_000);

    await deleteEntry(context, firstContraction.id);

    expect((await readLaborState(context)).sessions).toMatchObject([
      { updatedAt: session!.updatedAt + 1 },
    ]);
  });

  it('discards a session left empty and returns to pregnancy', async () => {
    const context = await createCommandContext(createLaborData([firstContraction]));

    await deleteEntry(context, firstContraction.id);

    expect(await readLaborState(context)).toEqual({
      stage: 'pregnancy',
      sessions: [],
      entries: [],
    });
  });

  it.each([{ watersBrokeAt: LABOR_NOW }, { status: 'hospital', endedAt: LABOR_NOW } as const])(
    'keeps an emptied session that has %j',
    async (overrides) => {
      const context = await createCommandContext(createLaborData([firstContraction], overrides));

      await deleteEntry(context, firstContraction.id);

      expect(await readLaborState(context)).toMatchObject({
        stage: 'labor',
        sessions: [overrides],
      });
    },
  );
});

describe('undoing the deletion of the only contraction', () => {
  it('brings back the active session and the labor stage', async () => {
    const data = createLaborData([firstContraction], { pattern: '311' });
    const context = await createCommandContext(data);

    await restoreEntry(context, await deleteEntry(context, firstContraction.id));

    expect(await readLaborState(context)).toEqual({
      stage: 'labor',
      sessions: [{ ...data.sessions[0], updatedAt: LABOR_NOW + 1 }],
      entries: [{ ...firstContraction, updatedAt: LABOR_NOW + 1 }],
    });
  });

  it('does not reopen an ended session', async () => {
    const data = createLaborData([firstContraction], { status: 'ended' });
    const context = await createCommandContext(data);

    await restoreEntry(context, await deleteEntry(context, firstContraction.id));

    expect(await readLaborState(context)).toMatchObject({
      stage: 'pregnancy',
      sessions: [{ status: 'ended' }],
    });
  });

  it('does not return to labor after the birth', async () => {
    const context = await createCommandContext(createLaborData([firstContraction]));
    const deletedEntry = await deleteEntry(context, firstContraction.id);
    await updateProfile(context, { stage: 'newborn' });

    await restoreEntry(context, deletedEntry);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'newborn',
      sessions: [{ status: 'ended' }],
    });
  });

  it('joins a session that was opened since', async () => {
    const context = await createCommandContext(createLaborData([firstContraction]));
    const deletedEntry = await deleteEntry(context, firstContraction.id);
    const { sessionId } = await startContraction(context, LABOR_NOW);

    await restoreEntry(context, deletedEntry);

    expect(await readLaborState(context)).toMatchObject({
      sessions: [{ id: sessionId, startedAt: firstContraction.startAt }],
      entries: [{ sessionId }, { sessionId }],
    });
  });
});

describe('editing a contraction', () => {
  it('recomputes startedAt and patternMetAt', async () => {
    const context = await createCommandContext(createLaborData(createRegularSeries(6)));
    const startAt = parseInstant('2027-01-11T02:30');

    await updateEntry(context, firstContraction.id, {
      ...firstContraction,
      startAt,
      endAt: startAt + 60_000,
    });

    expect((await readLaborState(context)).sessions).toMatchObject([
      { startedAt: startAt, patternMetAt: null },
    ]);
  });
});

describe('reconcileSession', () => {
  it('gives contractions without a stored session an ended one', async () => {
    const entries = createContractions({ ...REGULAR, count: 6 });
    const context = await createCommandContext({ ...createPregnancyData(), entries });

    await reconcileSession(context, SESSION_ID);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'pregnancy',
      sessions: [
        {
          status: 'ended',
          startedAt: parseInstant('2027-01-11T03:00'),
          endedAt: parseInstant('2027-01-11T03:21:05'),
          patternMetAt: parseInstant('2027-01-11T03:21:05'),
        },
      ],
    });
  });

  it('does not rewrite a session that is already right', async () => {
    const data = createLaborData(createRegularSeries(6));
    const context = await createCommandContext(data);

    await reconcileSession(context, SESSION_ID);

    expect((await readLaborState(context)).sessions).toEqual(data.sessions);
  });

  it('ends a contraction that is open in an ended session', async () => {
    const endedAt = firstContraction.startAt + 45_000;
    const data = createLaborData([{ ...firstContraction, endAt: null }], {
      status: 'ended',
      endedAt,
    });
    const context = await createCommandContext(data);

    await reconcileSession(context, SESSION_ID);

    expect((await readLaborState(context)).entries).toMatchObject([{ endAt: endedAt }]);
  });

  it('keeps patternMetAt right through any deletion and its Undo', async () => {
    const nonEmptySeries = contractionsArbitrary.filter(({ length }) => length > 0);
    const seriesWithTarget = nonEmptySeries.chain((series) =>
      fc.tuple(fc.constant(series), fc.constantFrom(...series)),
    );

    await fc.assert(
      fc
        .asyncProperty(seriesWithTarget, async ([series, target]) => {
          const context = await createCommandContext({
            ...createLaborData(series),
            now: DEFAULT_NOW,
          });
          const remainingSeries = series.filter(({ id }) => id !== target.id);

          const deletedEntry = await deleteEntry(context, target.id);
          const sessionAfterDeletion = await context.database.sessions.findById(SESSION_ID);
          await restoreEntry(context, deletedEntry);
          const sessionAfterUndo = await context.database.sessions.findById(SESSION_ID);

          expect(sessionAfterDeletion?.patternMetAt ?? null).toBe(
            findPatternMetAt(remainingSeries, '511'),
          );
          expect(sessionAfterUndo?.patternMetAt).toBe(findPatternMetAt(series, '511'));
        })
        .afterEach(closeCommandContexts),
      { numRuns: 15 },
    );
  });
});
