import { useState } from 'react';

import type { ChildChoices } from '@/commands/import/child-choices';
import { type ImportPlan, planImport } from '@/commands/import/plan-import';
import { undoImport } from '@/commands/import/undo-import';
import { writeImport } from '@/commands/import/write-import';
import { useToday } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { playHaptic } from '@/components/haptics';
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
import { type TaskState, useTask } from '@/components/use-task';

export type TaskName = 'reading' | 'checking' | 'writing' | 'undoing';

export interface FileQuestionsStep {
  name: 'file-questions';
  document: ImportDocument;
  questions: FileQuestion[];
  answers: FileAnswers;
}

export interface ChildrenStep {
  name: 'children';
  parsedImport: ParsedImport;
  settledChoices: ChildChoices;
  answers: ChildAnswer[];
}

export type ImportStep =
  | FileQuestionsStep
  | ChildrenStep
  | { name: 'preview' | 'done'; plan: ImportPlan }
  | { name: 'undone' };

export interface ImportFlow {
  /** Null at the start. */
  step: ImportStep | null;
  /** While it is not null, it is shown in place of `step`. */
  task: TaskState<TaskName> | null;
  family: Family;
  chooseFiles: () => void;
  /** Replaces the current step with one that has the user's latest input. */
  updateStep: (step: ImportStep) => void;
  submitFileAnswers: (step: FileQuestionsStep) => void;
  submitChildAnswers: (step: ChildrenStep) => void;
  confirmImport: (plan: ImportPlan) => void;
  confirmUndo: (importId: string) => void;
  /** Dismisses the task or, without one, returns to the previous step with its answers. */
  goBack: () => void;
}

export function useImportFlow(): ImportFlow {
  const { filePicker, clock, localization } = useServices();
  const runtime = useRuntime();
  const { timeZone } = useFormatter();
  const family = { children: useChildren(), today: useToday(), timeZone };
  const [steps, setSteps] = useState<readonly ImportStep[]>([]);
  const { task, startTask, clearTask } = useTask<TaskName>();

  function pushStep(step: ImportStep): void {
    setSteps((previousSteps) => [...previousSteps, step]);
  }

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

  async function chooseFiles(): Promise<void> {
    const [result] = await Promise.allSettled([filePicker.pickFiles()]);
    if (result.status === 'fulfilled' && result.value.length === 0) {
      return;
    }
    setSteps([]);
    startTask(
      'reading',
      () =>
        result.status === 'fulfilled' ? openImport(result.value) : Promise.reject(result.reason),
      (document) => readDocument(document, {}),
    );
  }

  function finishWith(step: ImportStep): void {
    playHaptic('success');
    setSteps([step]);
  }

  return {
    step: steps.at(-1) ?? null,
    task,
    family,
    chooseFiles,
    updateStep: (step) => setSteps((previousSteps) => [...previousSteps.slice(0, -1), step]),
    submitFileAnswers: ({ document, answers }) => readDocument(document, answers),
    submitChildAnswers({ parsedImport, settledChoices, answers }) {
      const choices = answers.map(
        (answer) => [answer.sourceChild.key, convertToChoice(answer)] as const,
      );
      checkImport(parsedImport, new Map([...settledChoices, ...choices]));
    },
    confirmImport(plan) {
      // Once entries are written, the preview is out of date, so Back must not return to it.
      setSteps([]);
      startTask(
        'writing',
        (onProgress) => writeImport(runtime.runCommand, plan, onProgress),
        () => finishWith({ name: 'done', plan }),
      );
    },
    confirmUndo(importId) {
      setSteps([]);
      startTask(
        'undoing',
        (onProgress) => undoImport(runtime, importId, onProgress),
        () => finishWith({ name: 'undone' }),
      );
    },
    goBack: () => (task ? clearTask() : setSteps((previousSteps) => previousSteps.slice(0, -1))),
  };
}
