import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { BABY_BUDDY_FILES, createHuckleberryCsv } from '@test/import-fixtures';

import expectedTotals from './fixtures/expected.json';
import { type CommandOutput, inspectImport } from './inspect-import';

const ZONE_ARGUMENTS = ['--time-zone', 'America/New_York'];

async function inspectContents(
  contents: Record<string, string>,
  args: string[],
): Promise<CommandOutput> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'inspect-import-'));
  Object.entries(contents).forEach(([name, text]) =>
    writeFileSync(path.join(directory, name), text),
  );
  const output = await inspectImport([...args, ...Object.keys(contents)], directory);
  rmSync(directory, { recursive: true });
  return output;
}

function parseTotals({ outputLines }: CommandOutput): unknown {
  return JSON.parse(outputLines.join('\n'));
}

describe('inspect-import', () => {
  it.each(['huckleberry', 'baby-tracker', 'glow'] as const)(
    'prints the totals of the %s sample',
    async (source) => {
      const directory = path.join(__dirname, 'fixtures', source);

      const output = await inspectImport([...ZONE_ARGUMENTS, ...readdirSync(directory)], directory);

      expect(parseTotals(output)).toEqual(expectedTotals[source]);
    },
  );

  it('counts a row in the future, so that totals do not depend on today', async () => {
    const files = { 'export.csv': createHuckleberryCsv('Diaper,2099-01-01 08:00,,,,,Pee,') };

    expect(parseTotals(await inspectContents(files, ZONE_ARGUMENTS))).toMatchObject({
      diaper: { wetCount: 1 },
    });
  });

  it('names the option for each open question and exits with 1', async () => {
    expect(await inspectContents(BABY_BUDDY_FILES, ZONE_ARGUMENTS)).toEqual({
      exitCode: 1,
      outputLines: [],
      errorLines: [
        expect.stringContaining('--date-order'),
        expect.stringContaining('--volume-unit'),
      ],
    });
  });

  it('answers the questions with its options', async () => {
    const args = [...ZONE_ARGUMENTS, '--date-order', 'day-first', '--volume-unit', 'oz'];

    expect(parseTotals(await inspectContents(BABY_BUDDY_FILES, args))).toMatchObject({
      source: 'baby-buddy',
      bottle: { count: 2, totalMl: 221.775 },
    });
  });

  it('prints the user’s message for a refusal and exits with 1', async () => {
    expect(await inspectContents({ 'export.csv': '' }, ZONE_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      errorLines: ['“export.csv” is empty. Export it again and choose the new file.'],
    });
  });

  it('warns about a row that cannot be read', async () => {
    const files = {
      'export.csv': createHuckleberryCsv('Feed,2026-11-15 08:00,,,Formula,Bottle,n/a,'),
    };

    expect(await inspectContents(files, ZONE_ARGUMENTS)).toMatchObject({
      exitCode: 0,
      errorLines: ['Warning: skipped row 2 of export.csv: unreadable-value n/a'],
    });
  });

  it.each([
    [[], '--time-zone is required'],
    [['--time-zone', 'Mars/Base'], 'received Mars/Base'],
    [[...ZONE_ARGUMENTS, '--volume-unit', 'cups'], '--volume-unit must be ml or oz'],
    [ZONE_ARGUMENTS, 'at least one FILE is required'],
    [[...ZONE_ARGUMENTS, 'absent.csv'], 'absent.csv'],
  ])('rejects the arguments %j', async (args, expectedText) => {
    expect(await inspectImport(args, __dirname)).toMatchObject({
      exitCode: 1,
      errorLines: [expect.stringContaining(expectedText)],
    });
  });
});
