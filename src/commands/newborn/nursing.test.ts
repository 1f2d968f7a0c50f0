import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import { createCommandContext, type TestCommandContext } from '@test/command-context';
import { CHILD_ID } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createTwinsData } from '@test/newborn-data';

import { createCommandRunner } from '../command-runner';
import { restoreEntry } from '../entries';
import {
  discardNursing,
  endNursing,
  endNursingAt,
  startNursing,
  toggleNursingSide,
} from './nursing';
import { moveTimerStart } from './open-timers';

let context: TestCommandContext;

beforeEach(async () => {
  context = await createCommandContext(createTwinsData());
});

function advanceMinutes(minutes: number): void {
  context.clock.advance(minutes * MS_PER_MINUTE);
}

describe('toggleNursingSide', () => {
  it('starts a feed when none is open', async () => {
    const result = await toggleNursingSide(context, CHILD_ID, 'right');

    expect(result).toMatchObject({
      isNewFeed: true,
      feed: { startAt: DEFAULT_NOW, activeSide: 'right', firstSide: 'right', endAt: null },
    });
  });

  it('pauses the running side', async () => {
    await startNursing(context, CHILD_ID, 'left');
    advanceMinutes(5);

    const { feed } = await toggleNursingSide(context, CHILD_ID, 'left');

    expect(feed).toMatchObject({ leftSeconds: 300, activeSide: 'none', endAt: null });
  });

  it('switches to the other side', async () => {
    await startNursing(context, CHILD_ID, 'left');
    advanceMinutes(5);

    const { feed } = await toggleNursingSide(context, CHILD_ID, 'right');

    expect(feed).toMatchObject({ leftSeconds: 300, activeSide: 'right', lastSide: 'right' });
  });

  it('opens one feed for two simultaneous taps', async () => {
    const runCommand = createCommandRunner(context);

    await Promise.all([
      runCommand(() => toggleNursingSide(context, CHILD_ID, 'left')),
      runCommand(() => toggleNursingSide(context, CHILD_ID, 'right')),
    ]);

    expect(await context.database.entries.findAll()).toHaveLength(1);
  });

  it('lets two children nurse at once', async () => {
    await toggleNursingSide(context, CHILD_ID, 'left');
    await toggleNursingSide(context, 'child-2', 'right');

    expect(await context.database.entries.findOpenTimers()).toHaveLength(2);
  });
});

describe('a feed started on the left', () => {
  beforeEach(() => startNursing(context, CHILD_ID, 'left'));

  it('is stored with its running time by endNursing', async () => {
    advanceMinutes(12);

    await endNursing(context, CHILD_ID);

    expect(await context.database.entries.findAll()).toMatchObject([
      { endAt: DEFAULT_NOW + 12 * MS_PER_MINUTE, leftSeconds: 720, activeSide: 'none' },
    ]);
  });

  it('ends at the given time when it was forgotten', async () => {
    advanceMinutes(180);

    const { timer } = await endNursingAt(context, CHILD_ID, DEFAULT_NOW + 20 * MS_PER_MINUTE);

    expect(timer.leftSeconds).toBe(1200);
  });

  it.each([
    ['before-start', DEFAULT_NOW - 1],
    ['in-future', DEFAULT_NOW + 1],
  ])('rejects an end with the issue %s', async (code, endAt) => {
    await expect(endNursingAt(context, CHILD_ID, endAt)).rejects.toMatchObject({
      issues: [{ code }],
    });
  });

  it('ends with its accumulated time after the clock has moved backward', async () => {
    advanceMinutes(10);
    await toggleNursingSide(context, CHILD_ID, 'right');
    context.clock.advance(-MS_PER_HOUR);

    await endNursing(context, CHILD_ID);

    expect(await context.database.entries.findAll()).toMatchObject([
      { endAt: DEFAULT_NOW + 10 * MS_PER_MINUTE, leftSeconds: 600, rightSeconds: 0 },
    ]);
  });

  it('gains left time when its start is moved earlier', async () => {
    advanceMinutes(2);
    await moveTimerStart(context, CHILD_ID, 'nursing', DEFAULT_NOW - 5 * MS_PER_MINUTE);

    const { timer } = await endNursing(context, CHILD_ID);

    expect(timer.leftSeconds).toBe(420);
  });

  it('is deleted by discardNursing', async () => {
    await discardNursing(context, CHILD_ID);

    expect(await context.database.entries.findAll()).toEqual([]);
  });

  it('runs again when the discarded value is restored', async () => {
    await restoreEntry(context, await discardNursing(context, CHILD_ID));

    expect(await context.database.entries.findOpenTimers()).toMatchObject([{ activeSide: 'left' }]);
  });
});
