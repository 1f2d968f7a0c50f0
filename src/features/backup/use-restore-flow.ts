import { useState } from 'react';

import { readSnapshot } from '@/commands/backup/read-snapshot';
import { restoreBackup } from '@/commands/backup/restore-backup';
import { type TaskState, useTask } from '@/components/use-task';
import { type ChildQuestion, getChildQuestions } from '@/domain/merge/child-identity';
import type { ChildMatch } from '@/domain/merge/history';
import { type MergePreview, previewMerge } from '@/domain/merge/merge-preview';
import type { Backup } from '@/file-formats/backup/backup';
import { readBackup } from '@/file-formats/backup/read-backup';
import { useRunCommand, useServices } from '@/state/app-context';

import type { RestoreTaskName } from './restore-text';

export interface PreviewStep {
  name: 'preview';
  backup: Backup;
  childMatches: readonly ChildMatch[];
  preview: MergePreview;
}

type RestoreStep =
  | { name: 'start' }
  | { name: 'children'; backup: Backup; questions: ChildQuestion[] }
  | PreviewStep
  | { name: 'done' };

interface RestoreFlow {
  step: RestoreStep;
  task: TaskState<RestoreTaskName> | null;
  chooseFile: () => void;
  confirmMatches: (backup: Backup, childMatches: readonly ChildMatch[]) => void;
  confirmRestore: (step: PreviewStep, revivesDeletedRecords: boolean) => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { filePicker } = useServices();
  const runCommand = useRunCommand();
  const { task, startTask } = useTask<RestoreTaskName>();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });

  /** `childMatches` is null until the user has been asked. */
  function compareBackup(backup: Backup, childMatches: readonly ChildMatch[] | null): void {
    startTask(
      'comparing',
      async (onProgress): Promise<RestoreStep> => {
        const local = await runCommand((context) => readSnapshot(context, onProgress));
        const questions = childMatches ? [] : getChildQuestions(local, backup);
        if (questions.length > 0) {
          return { name: 'children', backup, questions };
        }
        const choices = { childMatches: childMatches ?? [], revivesDeletedRecords: false };
        const preview = previewMerge(local, backup, choices);
        return { name: 'preview', backup, childMatches: choices.childMatches, preview };
      },
      setStep,
    );
  }

  function chooseFile(): void {
    setStep({ name: 'start' });
    startTask(
      'reading',
      async (onProgress) => {
        const [file] = await filePicker.pickFiles();
        return file && readBackup(file, onProgress);
      },
      (backup) => backup && compareBackup(backup, null),
    );
  }

  function confirmRestore(
    { backup, childMatches }: PreviewStep,
    revivesDeletedRecords: boolean,
  ): void {
    const choices = { childMatches, revivesDeletedRecords };
    startTask(
      'writing',
      (onProgress) => runCommand((context) => restoreBackup(context, backup, choices, onProgress)),
      () => setStep({ name: 'done' }),
    );
  }

  return { step, task, chooseFile, confirmMatches: compareBackup, confirmRestore };
}
