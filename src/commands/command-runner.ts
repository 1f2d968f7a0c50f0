import type { Database } from '@/database/database';
import { createTaskQueue } from '@/database/task-queue';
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
  const enqueueTask = createTaskQueue();
  return (command) => enqueueTask(() => command(context));
}
