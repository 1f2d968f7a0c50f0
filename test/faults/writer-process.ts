// The child process of process-kill.test.ts. It runs commands until it is killed.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import type { CommandContext } from '@/commands/command-runner';
import { endContraction, startContraction } from '@/commands/labor/time-contraction';
import { logBottleFeed, logDiaper } from '@/commands/newborn/quick-log';
import { endSleep, startSleep } from '@/commands/newborn/sleep';
import { MS_PER_MINUTE } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import type { SqliteDriver, SqlValue } from '@/services/sqlite-driver';
import { startAppRuntime } from '@/state/app-runtime';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { CHILD_ID, createChild, createMedicineDose } from '../factories';
import { createFakeClock } from '../fake-clock';
import { createFakeLocalization } from '../fake-localization';
import { createNodeSqliteDriver } from '../node-sqlite-driver';

export interface WriterOptions {
  filePath: string;
  seed: string;
  now: number;
  /** The size of a bulk write of medicine doses, which must be stored whole or not at all. */
  bulkEntryCount: number;
  /** The process kills itself before the SQL statement with this index. */
  killStatementIndex: number;
}

type WriterCommand = (context: CommandContext) => Promise<Entry | null>;

const STANDARD_OUTPUT = 1;
const options = JSON.parse(process.argv[2] ?? '') as WriterOptions;

function createKillingDriver(): SqliteDriver {
  let statementCount = 0;
  function countStatement(): void {
    if (statementCount === options.killStatementIndex) {
      process.kill(process.pid, 'SIGKILL');
    }
    statementCount += 1;
  }
  return {
    async open() {
      const connection = await createNodeSqliteDriver(options.filePath).open();
      return {
        ...connection,
        execute(sql) {
          countStatement();
          return connection.execute(sql);
        },
        query<Row>(sql: string, parameters: readonly SqlValue[]) {
          countStatement();
          return connection.query<Row>(sql, parameters);
        },
      };
    },
  };
}

async function toggleSleep(context: CommandContext): Promise<Entry> {
  const openTimers = await context.database.entries.findOpenTimers();
  return openTimers.some(({ type }) => type === 'sleep')
    ? (await endSleep(context, CHILD_ID)).timer
    : startSleep(context, CHILD_ID);
}

async function toggleContraction(context: CommandContext): Promise<Entry | null> {
  const openTimers = await context.database.entries.findOpenTimers();
  const contraction = openTimers.find(({ type }) => type === 'contraction');
  const now = context.clock.getNow();
  return contraction
    ? endContraction(context, contraction.id, now)
    : startContraction(context, now);
}

async function writeBulk({ database, createId }: CommandContext): Promise<Entry | null> {
  const doses = Array.from({ length: options.bulkEntryCount }, () =>
    createMedicineDose({ id: createId(), startAt: 0 }),
  );
  await database.entries.write(doses);
  return doses.at(-1) ?? null;
}

const TAP_COMMANDS: [WriterCommand, ...WriterCommand[]] = [
  (context) => logDiaper(context, CHILD_ID, 'wet'),
  (context) => logBottleFeed(context, CHILD_ID, { amountMl: 90, contents: 'formula' }),
  toggleSleep,
  toggleContraction,
];

async function runCommandsUntilKilled(): Promise<never> {
  const random = createSeededRandom(options.seed);
  const clock = createFakeClock(options.now);
  const runtime = await startAppRuntime({
    clock,
    localization: createFakeLocalization(),
    createId: randomUUID,
    sqliteDriver: createKillingDriver(),
  });
  await runtime.database.children.write([createChild()]);
  for (;;) {
    clock.advance(MS_PER_MINUTE);
    const command = random.getBoolean(0.04) ? writeBulk : random.pickItem(TAP_COMMANDS);
    const entry = await runtime.runCommand(command);
    // Synchronous, so that the line is in the pipe before the next command starts.
    writeSync(STANDARD_OUTPUT, `${JSON.stringify(entry)}\n`);
  }
}

void runCommandsUntilKilled();
