import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { IANAZone } from 'luxon';
import { z } from 'zod';

import { VOLUME_UNITS, type VolumeUnit } from '@/domain/units';
import { ImportRefusalError } from '@/file-formats/import/import-refusal';
import type {
  FileAnswers,
  FileQuestion,
  SkippedRow,
  SkipReason,
} from '@/file-formats/import/import-result';
import { describeFileQuestion, describeRefusal } from '@/file-formats/import/import-text';
import { openImport } from '@/file-formats/import/open-import';
import { readImport } from '@/file-formats/import/read-import';
import { DATE_ORDERS } from '@/file-formats/import/text/date-time';
import type { PickedFile } from '@/services/files';

import { getImportTotals } from './import-totals';

export interface CommandOutput {
  exitCode: 0 | 1;
  outputLines: string[];
  errorLines: string[];
}

const USAGE =
  'Usage: npm run -s inspect-import -- --time-zone ZONE [--date-order day-first|month-first] [--volume-unit ml|oz] FILE...';

const MALFORMED_ROW_REASONS: readonly SkipReason[] = [
  'unreadable-time',
  'unreadable-value',
  'extra-cells',
  'unrecognized-file',
];
const MAXIMUM_WARNING_COUNT = 10;

const argumentsSchema = z.object({
  'time-zone': z.string('--time-zone is required').refine(IANAZone.isValidZone, {
    error: ({ input }) => `--time-zone must be an IANA time zone, received ${String(input)}`,
  }),
  'date-order': z.enum(DATE_ORDERS, '--date-order must be day-first or month-first').optional(),
  'volume-unit': z.enum(VOLUME_UNITS, '--volume-unit must be ml or oz').optional(),
  filePaths: z.array(z.string()).min(1, 'at least one FILE is required'),
});

function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'time-zone': { type: 'string' },
      'date-order': { type: 'string' },
      'volume-unit': { type: 'string' },
    },
  });
  const result = argumentsSchema.safeParse({ ...values, filePaths: positionals });
  if (!result.success) {
    throw new Error([...result.error.issues.map(({ message }) => message), USAGE].join('\n'));
  }
  return result.data;
}

async function openFile(filePath: string, workingDirectory: string): Promise<PickedFile> {
  const absolutePath = path.resolve(workingDirectory, filePath);
  const stats = await stat(absolutePath);
  if (stats.isDirectory()) {
    throw new Error(`FILE must be a CSV or zip file, received the directory ${filePath}`);
  }
  return {
    name: path.basename(filePath),
    sizeBytes: stats.size,
    readBytes: () => readFile(absolutePath),
  };
}

/**
 * Answers volume questions with `volumeUnit`. The totals only count the other measures, and every
 * offered unit gives the same count, so the first one is used.
 */
function answerUnitQuestions(
  questions: readonly FileQuestion[],
  volumeUnit: VolumeUnit | undefined,
) {
  const unitIdsByQuestionId: FileAnswers['unitIdsByQuestionId'] = {};
  for (const question of questions.filter((question) => question.kind === 'unit')) {
    const unitId = question.measure === 'volume' ? volumeUnit : question.unitIds[0];
    if (unitId) {
      unitIdsByQuestionId[question.id] = unitId;
    }
  }
  return unitIdsByQuestionId;
}

function describeMissingOption(question: FileQuestion): string {
  const option =
    question.kind === 'date-order' ? '--date-order day-first|month-first' : '--volume-unit ml|oz';
  return `${describeFileQuestion(question)} Answer with ${option}.`;
}

/** Returns a warning for each of the first rows that no supported app would have written. */
function describeMalformedRows(skippedRows: readonly SkippedRow[]): string[] {
  return skippedRows
    .filter(({ reason }) => MALFORMED_ROW_REASONS.includes(reason))
    .slice(0, MAXIMUM_WARNING_COUNT)
    .map(({ fileName, rowNumber, reason, detail }) =>
      `Warning: skipped row ${rowNumber} of ${fileName}: ${reason} ${detail ?? ''}`.trim(),
    );
}

async function inspectFiles(args: string[], workingDirectory: string): Promise<CommandOutput> {
  const options = parseArguments(args);
  const { 'time-zone': timeZone, 'date-order': dateOrder, 'volume-unit': volumeUnit } = options;
  const files = await Promise.all(
    options.filePaths.map((filePath) => openFile(filePath, workingDirectory)),
  );
  const document = await openImport(files);

  let outcome = await readImport(document, { timeZone, answers: { dateOrder } });
  if (outcome.status === 'needs-answers') {
    const unitIdsByQuestionId = answerUnitQuestions(outcome.questions, volumeUnit);
    outcome = await readImport(document, { timeZone, answers: { dateOrder, unitIdsByQuestionId } });
  }
  if (outcome.status === 'needs-answers') {
    return {
      exitCode: 1,
      outputLines: [],
      errorLines: outcome.questions.map(describeMissingOption),
    };
  }
  const { parsedImport } = outcome;
  return {
    exitCode: 0,
    outputLines: [JSON.stringify(getImportTotals(parsedImport), null, 2)],
    errorLines: describeMalformedRows(parsedImport.skippedRows),
  };
}

/** Runs the app's parser on the files named in `args`, which are relative to `workingDirectory`. */
export async function inspectImport(
  args: string[],
  workingDirectory: string,
): Promise<CommandOutput> {
  try {
    return await inspectFiles(args, workingDirectory);
  } catch (error) {
    const text =
      error instanceof ImportRefusalError ? describeRefusal(error.refusal) : String(error);
    return { exitCode: 1, outputLines: [], errorLines: [text] };
  }
}
