import type { ChildChoices } from '@/commands/import/child-choices';
import { type ImportPlan, planImport } from '@/commands/import/plan-import';
import { undoImport } from '@/commands/import/undo-import';
import { writeImport } from '@/commands/import/write-import';
import { useToday } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { type StepFlowState, useStepFlow } from '@/components/step-flow/use-step-flow';
import type { FileAnswers, FileQuestion, ParsedImport } from '@/file-formats/import/import-result';
import { type ImportDocument, openImport } from '@/file-formats/import/open-import';
import { readImport } from '@/file-formats/import/read-import';
import { useRuntime, useServices } from '@/state/app-context';
import { useChildren } from '@/state/app-state-hooks';

import {
  type ChildAnswer,
  convertToChoice,
  type Family,
  prepareChildAnswers,
} from './child-answers';

interface FileQuestionsStep {
  name: 'file-questions';
  document: ImportDocument;
  questions: FileQuestion[];
  answers: FileAnswers;
}

interface ChildrenStep {
  name: 'children';
  parsedImport: ParsedImport;
  settledChoices: ChildChoices;
  answers: ChildAnswer[];
}

type ImportStep =
  | FileQuestionsStep
  | ChildrenStep
  | { name: 'preview' | 'done'; plan: ImportPlan }
  | { name: 'undone' };

interface ImportFlow extends StepFlowState<ImportStep> {
  family: Family;
  chooseFiles: () => void;
  submitFileAnswers: (step: FileQuestionsStep) => void;
  submitChildAnswers: (step: ChildrenStep) => void;
  confirmImport: (plan: ImportPlan) => void;
  confirmUndo: (importId: string) => void;
}

export function useImportFlow(): ImportFlow {
  const { filePicker, clock, localization } = useServices();
  const runtime = useRuntime();
  const { timeZone } = useFormatter();
  const family = { children: useChildren(), today: useToday(), timeZone };
  const { state, pushStep, startTask, readSelection, startWrite } = useStepFlow<ImportStep>();

  function checkImport(parsedImport: ParsedImport, choices: ChildChoices): void {
    const context = { database: runtime.database, clock, localization };
    startTask(
      'checking',
      (onProgress) => planImport(context, parsedImport, choices, onProgress),
      (plan) => pushStep({ name: 'preview', plan }),
    );
  }

  function askAboutChildren(parsedImport: ParsedImport): void {
    const { settledChoices, answers } = prepareChildAnswers(parsedImport, family);
    if (answers.length === 0) {
      checkImport(parsedImport, settledChoices);
    } else {
      pushStep({ name: 'children', parsedImport, settledChoices, answers });
    }
  }

  function readDocument(document: ImportDocument, answers: FileAnswers): void {
    startTask(
      'reading',
      (onProgress) => readImport(document, { timeZone, answers, onProgress }),
      (outcome) => {
        if (outcome.status === 'parsed') {
          askAboutChildren(outcome.parsedImport);
        } else {
          pushStep({ name: 'file-questions', document, questions: outcome.questions, answers });
        }
      },
    );
  }

  return {
    ...state,
    family,
    chooseFiles: () =>
      readSelection(
        filePicker.pickFiles(),
        (files) => openImport(files),
        (document) => readDocument(document, {}),
      ),
    submitFileAnswers: ({ document, answers }) => readDocument(document, answers),
    submitChildAnswers({ parsedImport, settledChoices, answers }) {
      const choices = answers.map(
        (answer) => [answer.sourceChild.key, convertToChoice(answer)] as const,
      );
      checkImport(parsedImport, new Map([...settledChoices, ...choices]));
    },
    confirmImport: (plan) =>
      startWrite('writing', (onProgress) => writeImport(runtime.runCommand, plan, onProgress), {
        name: 'done',
        plan,
      }),
    confirmUndo: (importId) =>
      startWrite('undoing', (onProgress) => undoImport(runtime, importId, onProgress), {
        name: 'undone',
      }),
  };
}
