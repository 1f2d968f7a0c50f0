import { createCommandContext } from '@test/command-context';

import { createCommandRunner } from './command-runner';

function waitForTimer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

describe('createCommandRunner', () => {
  it('passes its context to a command and resolves with the result', async () => {
    const context = await createCommandContext({ now: 5000 });
    const runCommand = createCommandRunner(context);

    expect(await runCommand(async ({ clock }) => clock.getNow())).toBe(5000);
  });

  it('starts a command only after the previous one has finished', async () => {
    const runCommand = createCommandRunner(await createCommandContext());
    const events: string[] = [];

    await Promise.all([
      runCommand(() => waitForTimer().then(() => events.push('first finished'))),
      runCommand(async () => events.push('second started')),
    ]);

    expect(events).toEqual(['first finished', 'second started']);
  });

  it('rejects only the command that failed', async () => {
    const runCommand = createCommandRunner(await createCommandContext());
    const error = new Error('command failed');

    const outcomes = await Promise.allSettled([
      runCommand(() => Promise.reject(error)),
      runCommand(async () => 'saved'),
    ]);

    expect(outcomes).toEqual([
      { status: 'rejected', reason: error },
      { status: 'fulfilled', value: 'saved' },
    ]);
  });
});
