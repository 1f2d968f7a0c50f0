import { createCommandContext } from '@test/command-context';
import { createContractions } from '@test/contraction-series';
import { createProfile, SESSION_ID } from '@test/factories';
import { parseInstant } from '@test/instants';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';

import { addMissedContraction } from './add-missed-contraction';

const series = createContractions({ count: 5, durationSeconds: 65, intervalMinutes: 4 });

function createValues(startTime: string, durationSeconds = 65) {
  const startAt = parseInstant(startTime);
  return { startAt, endAt: startAt + durationSeconds * 1000, note: null };
}

describe('addMissedContraction', () => {
  it('completes the pattern of the current session', async () => {
    const context = await createCommandContext(createLaborData(series));

    await addMissedContraction(context, createValues('2027-01-11T03:20'));

    expect((await readLaborState(context)).sessions).toMatchObject([
      { patternMetAt: parseInstant('2027-01-11T03:21:05') },
    ]);
  });

  it('extends the current session to an earlier contraction', async () => {
    const context = await createCommandContext(createLaborData(series));

    await addMissedContraction(context, createValues('2027-01-11T01:00'));

    expect((await readLaborState(context)).sessions).toMatchObject([
      { id: SESSION_ID, startedAt: parseInstant('2027-01-11T01:00') },
    ]);
  });

  it('keeps a contraction of an earlier day out of the current session', async () => {
    const context = await createCommandContext(createLaborData(series));

    const { sessionId } = await addMissedContraction(context, createValues('2027-01-08T20:00'));

    expect(await context.database.sessions.findById(sessionId)).toMatchObject({ status: 'ended' });
  });

  it('opens a session for a contraction of the last hour', async () => {
    const context = await createCommandContext(createPregnancyData());

    await addMissedContraction(context, createValues('2027-01-11T03:55'));

    expect(await readLaborState(context)).toMatchObject({
      stage: 'labor',
      sessions: [{ status: 'active' }],
    });
  });

  it('does not reopen the ended session that it falls in', async () => {
    const context = await createCommandContext(createLaborData(series, { status: 'ended' }));

    await addMissedContraction(context, createValues('2027-01-11T03:06'));

    expect(await readLaborState(context)).toMatchObject({
      stage: 'pregnancy',
      sessions: [{ id: SESSION_ID, status: 'ended' }],
    });
  });

  it('never leaves the newborn stage', async () => {
    const profile = createProfile({ stage: 'newborn' });
    const context = await createCommandContext({ now: LABOR_NOW, profile });

    await addMissedContraction(context, createValues('2027-01-11T03:55'));

    expect(await readLaborState(context)).toMatchObject({
      stage: 'newborn',
      sessions: [{ status: 'ended' }],
    });
  });

  it.each([
    ['2027-01-11T03:55', 4, 'out-of-range'],
    ['2027-01-11T03:59:30', 65, 'in-future'],
  ])('rejects one at %s of %d s as %s and opens no session', async (time, seconds, code) => {
    const context = await createCommandContext(createPregnancyData());

    await expect(addMissedContraction(context, createValues(time, seconds))).rejects.toMatchObject({
      issues: [{ field: 'endAt', code }],
    });
    expect(await readLaborState(context)).toEqual({
      stage: 'pregnancy',
      sessions: [],
      entries: [],
    });
  });
});
