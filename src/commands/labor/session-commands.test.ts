import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import { createContractions } from '@test/contraction-series';
import { createContraction } from '@test/factories';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';

import { changeLaborPattern } from './change-pattern';
import { endCurrentSession, endSessionAndLeaveLabor } from './end-session';
import { arriveAtHospital, resumeSession } from './hospital';
import { clearWatersBroke, recordWatersBroke } from './waters';

const series = createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 });
const openContraction = createContraction({ startAt: LABOR_NOW - 40_000, endAt: null });
const AT_HOSPITAL = { status: 'hospital', endedAt: LABOR_NOW - 600_000 } as const;

describe('endCurrentSession', () => {
  it('ends the session and its open contraction, and keeps the stage', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));

    await endCurrentSession(context);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'labor',
      sessions: [{ status: 'ended', endedAt: LABOR_NOW }],
      entries: [{ endAt: LABOR_NOW }],
    });
  });

  it('discards an open contraction under 5 s, and the session that held only it', async () => {
    const contraction = createContraction({ startAt: LABOR_NOW - 2000, endAt: null });
    const context = await createCommandContext(createLaborData([contraction]));

    await endCurrentSession(context);

    expect(await readLaborState(context)).toEqual({ stage: 'labor', sessions: [], entries: [] });
  });

  it('keeps the arrival at the hospital as the end', async () => {
    const context = await createCommandContext(createLaborData(series, AT_HOSPITAL));

    await endCurrentSession(context);

    expect((await readLaborState(context)).sessions).toMatchObject([
      { status: 'ended', endedAt: AT_HOSPITAL.endedAt },
    ]);
  });

  it('writes nothing without a session', async () => {
    const context = await createCommandContext(createPregnancyData());
    const onChange = jest.fn();
    context.database.subscribeToChanges(onChange);

    await endCurrentSession(context);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('endSessionAndLeaveLabor', () => {
  it('returns to pregnancy', async () => {
    const context = await createCommandContext(createLaborData(series));

    await endSessionAndLeaveLabor(context);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'pregnancy',
      sessions: [{ status: 'ended' }],
    });
  });
});

describe('changeLaborPattern', () => {
  it('recomputes patternMetAt of the current session', async () => {
    const context = await createCommandContext(createLaborData(series));

    await changeLaborPattern(context, '311');

    expect((await readLaborState(context)).sessions).toMatchObject([
      { pattern: '311', patternMetAt: null },
    ]);
  });

  it('changes the profile and not an ended session', async () => {
    const data = createLaborData(series, { status: 'ended' });
    const context = await createCommandContext(data);

    await changeLaborPattern(context, '311');

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({ pattern: '311' });
    expect((await readLaborState(context)).sessions).toEqual(data.sessions);
  });
});

describe('arriveAtHospital', () => {
  it('sets the status and ends the open contraction', async () => {
    const context = await createCommandContext(createLaborData([openContraction]));

    await arriveAtHospital(context);

    expect(await readLaborState(context)).toMatchObject({
      sessions: [{ status: 'hospital', endedAt: LABOR_NOW }],
      entries: [{ endAt: LABOR_NOW }],
    });
  });

  it('works before any contraction is timed', async () => {
    const context = await createCommandContext(createPregnancyData());

    await arriveAtHospital(context);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'labor',
      sessions: [{ status: 'hospital' }],
    });
  });
});

describe('resumeSession', () => {
  it('makes the same session active again', async () => {
    const context = await createCommandContext(createLaborData(series, AT_HOSPITAL));

    await resumeSession(context);

    expect((await readLaborState(context)).sessions).toMatchObject([
      { id: 'session-1', status: 'active', endedAt: null },
    ]);
  });
});

describe('recordWatersBroke', () => {
  it('opens a session before any contraction is timed', async () => {
    const context = await createCommandContext(createPregnancyData());

    await recordWatersBroke(context, LABOR_NOW - 60_000);

    expect(await readLaborState(context)).toMatchObject({
      stage: 'labor',
      sessions: [{ status: 'active', watersBrokeAt: LABOR_NOW - 60_000 }],
    });
  });

  it('rejects a future time', async () => {
    const context = await createCommandContext(createPregnancyData());

    await expect(recordWatersBroke(context, LABOR_NOW + 1)).rejects.toMatchObject({
      issues: [{ field: 'watersBrokeAt', code: 'in-future' }],
    });
  });
});

describe('clearWatersBroke', () => {
  it('discards a session that held nothing else', async () => {
    const context = await createCommandContext(createLaborData([], { watersBrokeAt: LABOR_NOW }));

    await clearWatersBroke(context);

    expect(await readLaborState(context)).toEqual({
      stage: 'pregnancy',
      sessions: [],
      entries: [],
    });
  });
});
