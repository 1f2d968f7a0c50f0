import { readSnapshot } from '@/commands/backup/read-snapshot';
import { restoreBackup } from '@/commands/backup/restore-backup';
import { type StepFlowState, useStepFlow } from '@/components/step-flow/use-step-flow';
import { type ChildQuestion, getChildQuestions } from '@/domain/merge/child-identity';
import type { ChildMatch } from '@/domain/merge/history';
import { type MergePreview, previewMerge } from '@/domain/merge/merge-preview';
import type { Backup } from '@/file-formats/backup/backup';
import { readBackup } from '@/file-formats/backup/read-backup';
import { useRunCommand, useServices } from '@/state/app-context';

import { type ChildAnswers, convertToMatches } from './child-answers';

interface ChildrenStep {
  name: 'children';
  backup: Backup;
  questions: ChildQuestion[];
  answers: ChildAnswers;
}

interface PreviewStep {
  name: 'preview';
  backup: Backup;
  childMatches: readonly ChildMatch[];
  preview: MergePreview;
  /** False on a fresh install. */
  isMerge: boolean;
}

type RestoreStep = ChildrenStep | PreviewStep | { name: 'done'; isMerge: boolean };

interface RestoreFlow extends StepFlowState<RestoreStep> {
  chooseFile: () => void;
  submitChildAnswers: (step: ChildrenStep) => void;
  confirmRestore: (step: PreviewStep, revivesDeletedRecords: boolean) => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { filePicker } = useServices();
  const runCommand = useRunCommand();
  const { state, pushStep, startTask, readSelection, startWrite } = useStepFlow<RestoreStep>();

  /** `childMatches` is null until the user has been asked. */
  function checkBackup(backup: Backup, childMatches: readonly ChildMatch[] | null): void {
    startTask(
      'checking',
      async (onProgress): Promise<RestoreStep> => {
        const local = await runCommand((context) => readSnapshot(context, onProgress));
        const questions = childMatches ? [] : getChildQuestions(local, backup);
        if (questions.length > 0) {
          const answers = questions.map(({ suggestedChildId }) => suggestedChildId);
          return { name: 'children', backup, questions, answers };
        }
        const choices = { childMatches: childMatches ?? [], revivesDeletedRecords: false };
        return {
          name: 'preview',
          backup,
          childMatches: choices.childMatches,
          preview: previewMerge(local, backup, choices),
          isMerge: local.profile !== null,
        };
      },
      pushStep,
    );
  }

  return {
    ...state,
    chooseFile: () =>
      readSelection(
        filePicker.pickFiles(),
        ([file], onProgress) => readBackup(file, onProgress),
        (backup) => checkBackup(backup, null),
      ),
    submitChildAnswers: ({ backup, questions, answers }) =>
      checkBackup(backup, convertToMatches(questions, answers)),
    confirmRestore({ backup, childMatches, isMerge }, revivesDeletedRecords) {
      const choices = { childMatches, revivesDeletedRecords };
      startWrite(
        'writing',
        (onProgress) =>
          runCommand((context) => restoreBackup(context, backup, choices, onProgress)),
        { name: 'done', isMerge },
      );
    },
  };
}
