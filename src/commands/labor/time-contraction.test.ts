import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createChild, createContraction, createProfile } from '@test/factories';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';

import { endContraction, moveContractionStart, startContraction } from './time-contraction';

const previousContraction = createContraction({ startAt: LABOR_NOW - 300_000 });
const openContraction = createContraction({ startAt: LABOR_NOW - 60_000, endAt: null });

describe('startContraction', () => {
  it('opens a session with the chosen pattern and sets the stage to labor', async () => {
    const profile = createProfile({ pattern: '411' });
    const context = await createCommandContext({ now: LABOR_NOW, profile });

    await startContraction(context, LABOR_NOW);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'labor',
      sessions: [{ status: 'active', pattern: '411', startedAt: LABOR_NOW }],
      entries: [{ startAt: LABOR_NOW, endAt: null }],
    });
  });

  it('stores the instant of the tap, not that of the write', async () => {
    const context = await createCommandContext(createPregnancyData());

    await startContraction(context, LABOR_NOW - 1500);

    expect(await readLaborState(context)).toMatchObject({
      sessions: [{ startedAt: LABOR_NOW - 1500 }],
      entries: [{ startAt: LABOR_NOW - 1500 }],
    });
  });

  it('deselects an older child', async () => {
    const profile = createProfile({ selectedChildId: CHILD_ID });
    const context = await createCommandContext({ profile, children: [createChild()] });

    await startContraction(context, LABOR_NOW);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({
      selectedChildId: null,
    });
  });

  it('does not open a second contraction', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));

    await startContraction(context, LABOR_NOW);

    expect((await readLaborState(context)).entries).toEqual([openContraction]);
  });

  it.each(['sessions', 'entries'] as const)(
    'leaves nothing half saved when the write to %s fails',
    async (collectionName) => {
      const context = await createCommandContext(createPregnancyData());
      jest
        .spyOn(context.database[collectionName], 'write')
        .mockRejectedValueOnce(new Error('disk I/O error'));

      await expect(startContraction(context, LABOR_NOW)).rejects.toThrow('disk I/O error');
      expect(await readLaborState(context)).toEqual({
        stage: 'pregnancy',
        sessions: [],
        entries: [],
      });
    },
  );
});

describe('endContraction', () => {
  it('stores a contraction of exactly 5 s', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));
    const endAt = openContraction.startAt + 5000;

    await endContraction(context, openContraction.id, endAt);

    expect((await readLaborState(context)).entries).toMatchObject([{ endAt }]);
  });

  it('discards a first tap pair of 3 s with its session', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));

    await endContraction(context, openContraction.id, openContraction.startAt + 3000);

    expect(await readLaborState(context)).toEqual({
      stage: 'pregnancy',
      sessions: [],
      entries: [],
    });
  });

  it('stops the timer after the clock has moved to before its start', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));
    context.clock.advance(-3_600_000);

    await endContraction(context, openContraction.id, context.clock.getNow());

    expect(await context.database.entries.findOpenTimers()).toEqual([]);
  });

  it('keeps the first end when it is repeated', async () => {
    const context = await createCommandContext(createLaborData([previousContraction]));

    await endContraction(context, previousContraction.id, LABOR_NOW);

    expect((await readLaborState(context)).entries).toMatchObject([{ endAt: LABOR_NOW - 240_000 }]);
  });
});

describe('moveContractionStart', () => {
  it('moves the start and leaves the contraction open', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));

    await moveContractionStart(context, openContraction.id, LABOR_NOW - 90_000);

    expect((await readLaborState(context)).entries).toMatchObject([
      { startAt: LABOR_NOW - 90_000, endAt: null },
    ]);
  });

  it('rejects a start before the end of the previous contraction', async () => {
    const data = createLaborData([previousContraction, openContraction]);
    const context = await createCommandContext(data);

    await expect(
      moveContractionStart(context, openContraction.id, LABOR_NOW - 250_000),
    ).rejects.toMatchObject({ issues: [{ field: 'startAt', code: 'conflict' }] });
  });
});
