import { type CommandContext, createCommandRunner } from '@/commands/command-runner';
import { type ChildChoice, findSettledChoice } from '@/commands/import/child-choices';
import { type ImportPlan, planImport } from '@/commands/import/plan-import';
import { writeImport } from '@/commands/import/write-import';
import { getLocalDate } from '@/domain/calendar';
import { sortChildren } from '@/domain/child';
import type { EntryDraft } from '@/domain/entry';
import type {
  FileAnswers,
  ParsedImport,
  ReadOutcome,
  SkipReason,
} from '@/file-formats/import/import-result';
import { openImport } from '@/file-formats/import/open-import';
import { readImport } from '@/file-formats/import/read-import';
import type { PickedFile } from '@/services/files';

import { createPickedFile } from './fake-files';
import { DEFAULT_LOCALE_SETTINGS } from './fake-localization';

/** File contents by file name. */
export type FileContents = Record<string, string | Uint8Array>;

interface ReadFilesOptions {
  answers?: FileAnswers;
  timeZone?: string;
}

export function createPickedFiles(contents: FileContents): PickedFile[] {
  return Object.entries(contents).map(([name, content]) => createPickedFile(name, content));
}

export async function readFiles(
  contents: FileContents,
  { answers = {}, timeZone = DEFAULT_LOCALE_SETTINGS.timeZone }: ReadFilesOptions = {},
): Promise<ReadOutcome> {
  return readImport(await openImport(createPickedFiles(contents)), { timeZone, answers });
}

/** Like `readFiles`, but rejects when a question is unanswered. */
export async function parseFiles(
  contents: FileContents,
  options?: ReadFilesOptions,
): Promise<ParsedImport> {
  const outcome = await readFiles(contents, options);
  if (outcome.status !== 'parsed') {
    throw new Error(`options.answers must answer ${JSON.stringify(outcome.questions)}`);
  }
  return outcome.parsedImport;
}

export async function parseDrafts(
  contents: FileContents,
  options?: ReadFilesOptions,
): Promise<EntryDraft[]> {
  return (await parseFiles(contents, options)).records.map(({ draft }) => draft);
}

export async function parseSkipReasons(contents: FileContents): Promise<SkipReason[]> {
  return (await parseFiles(contents)).skippedRows.map(({ reason }) => reason);
}

/** `choice` applies to each child that the files do not settle. By default that is a new child. */
export async function planFiles(
  context: CommandContext,
  contents: FileContents,
  choice?: ChildChoice,
): Promise<ImportPlan> {
  const { timeZone } = context.localization.getSettings();
  const parsedImport = await parseFiles(contents, { timeZone });
  const children = sortChildren(await context.database.children.findAll());
  const today = getLocalDate(context.clock.getNow(), timeZone);
  const choices = new Map(
    parsedImport.children.map((child): [string, ChildChoice] => [
      child.key,
      findSettledChoice(child, children, today) ??
        choice ?? { kind: 'new', name: child.name, birthDate: today },
    ]),
  );
  return planImport(context, parsedImport, choices);
}

/** Runs every step of an import, from file contents to stored entries. */
export async function importFiles(
  context: CommandContext,
  contents: FileContents,
  choice?: ChildChoice,
): Promise<ImportPlan> {
  const plan = await planFiles(context, contents, choice);
  await writeImport(createCommandRunner(context), plan);
  return plan;
}
