import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

export interface CommandContext extends Pick<Services, 'clock' | 'localization' | 'createId'> {
  database: Database;
}

export type Command<Result> = (context: CommandContext) => Promise<Result>;
export type CommandRunner = <Result>(command: Command<Result>) => Promise<Result>;

/**
 * Returns a function that runs commands one at a time in call order, so that a command's reads
 * are still current when it writes. A command calls other commands directly, not through the runner.
 */
export function createCommandRunner(context: CommandContext): CommandRunner {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function runCommand(command) {
    const result = queueTail.then(() => command(context));
    // The caller receives a rejection through `result`; the queue only waits for settlement.
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
