import { MS_PER_HOUR } from '@/domain/duration';
import { createCommandContext, type TestCommandContext } from '@test/command-context';
import { CHILD_ID } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createTwinsData } from '@test/newborn-data';

import { restoreEntry } from '../entries';
import { moveTimerStart } from './open-timers';
import { confirmSleepContinues, endSleep, endSleepAt, startSleep } from './sleep';

let context: TestCommandContext;

beforeEach(async () => {
  context = await createCommandContext(createTwinsData());
  await startSleep(context, CHILD_ID);
});

describe('startSleep', () => {
  it('rejects a second open sleep for the same child', async () => {
    await expect(startSleep(context, CHILD_ID)).rejects.toMatchObject({
      issues: [{ code: 'conflict' }],
    });
  });

  it('lets two children sleep at once', async () => {
    await startSleep(context, 'child-2');

    expect(await context.database.entries.findOpenTimers()).toHaveLength(2);
  });
});

describe('endSleep and endSleepAt', () => {
  it('ends at the current time by default', async () => {
    context.clock.advance(MS_PER_HOUR);

    await endSleep(context, CHILD_ID);

    expect(await context.database.entries.findAll()).toMatchObject([
      { startAt: DEFAULT_NOW, endAt: DEFAULT_NOW + MS_PER_HOUR },
    ]);
  });

  it('ends a forgotten sleep at the given time', async () => {
    context.clock.advance(15 * MS_PER_HOUR);

    const { timer } = await endSleepAt(context, CHILD_ID, DEFAULT_NOW + 2 * MS_PER_HOUR);

    expect(timer.endAt).toBe(DEFAULT_NOW + 2 * MS_PER_HOUR);
  });

  it('ends at the start after the clock has moved backward', async () => {
    context.clock.advance(-MS_PER_HOUR);

    const { timer } = await endSleep(context, CHILD_ID);

    expect(timer.endAt).toBe(DEFAULT_NOW);
  });

  it.each([
    ['before-start', DEFAULT_NOW - 1],
    ['in-future', DEFAULT_NOW + 1],
  ])('rejects an end with the issue %s', async (code, endAt) => {
    await expect(endSleepAt(context, CHILD_ID, endAt)).rejects.toMatchObject({
      issues: [{ code }],
    });
  });

  it("leaves the other child's sleep open", async () => {
    await startSleep(context, 'child-2');

    await endSleep(context, CHILD_ID);

    expect(await context.database.entries.findOpenTimers()).toMatchObject([{ childId: 'child-2' }]);
  });

  it('rejects when the child has no open sleep', async () => {
    await expect(endSleep(context, 'child-2')).rejects.toThrow('childId child-2 has no open sleep');
  });

  it('returns the value that reopens the sleep', async () => {
    const { previousTimer } = await endSleep(context, CHILD_ID);

    await restoreEntry(context, previousTimer);

    expect(await context.database.entries.findAll()).toMatchObject([{ endAt: null }]);
  });
});

describe('confirmSleepContinues', () => {
  it('changes only updatedAt', async () => {
    context.clock.advance(MS_PER_HOUR);

    await confirmSleepContinues(context, CHILD_ID);

    expect(await context.database.entries.findAll()).toMatchObject([
      { startAt: DEFAULT_NOW, endAt: null, updatedAt: DEFAULT_NOW + MS_PER_HOUR },
    ]);
  });
});

describe('moveTimerStart for a sleep', () => {
  it('moves the start and keeps the sleep open', async () => {
    await moveTimerStart(context, CHILD_ID, 'sleep', DEFAULT_NOW - MS_PER_HOUR);

    expect(await context.database.entries.findAll()).toMatchObject([
      { startAt: DEFAULT_NOW - MS_PER_HOUR, endAt: null },
    ]);
  });

  it('rejects a start in the future', async () => {
    await expect(moveTimerStart(context, CHILD_ID, 'sleep', DEFAULT_NOW + 1)).rejects.toMatchObject(
      { issues: [{ field: 'startAt', code: 'in-future' }] },
    );
  });
});
