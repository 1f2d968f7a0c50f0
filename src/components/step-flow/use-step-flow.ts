import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { PickedFile } from '@/services/files';

import { playHaptic } from '../haptics';
import { closeScreen } from '../navigation';
import { type ProgressListener, type TaskState, type TaskWork, useTask } from './use-task';

/** What a screen needs to show a flow and to go back in it. */
export interface StepFlowState<Step> {
  /** Null at the start. */
  step: Step | null;
  /** While it is not null, it is shown in place of `step`. */
  task: TaskState | null;
  isWriting: boolean;
  /** Replaces the current step with one that has the user's latest input. */
  updateStep: (step: Step) => void;
  /** Dismisses the task, returns to the previous step or, at the start, closes the screen. */
  goBack: () => void;
}

interface StepFlow<Step> {
  state: StepFlowState<Step>;
  pushStep: (step: Step) => void;
  startTask: <Result>(
    name: 'reading' | 'checking',
    work: TaskWork<Result>,
    onDone: (result: Result) => void,
  ) => void;
  /** Restarts the flow by reading the files of `selection`. An empty selection changes nothing. */
  readSelection: <Result>(
    selection: Promise<PickedFile[]>,
    read: (files: [PickedFile, ...PickedFile[]], onProgress: ProgressListener) => Promise<Result>,
    onDone: (result: Result) => void,
  ) => Promise<void>;
  /** Runs `work` and ends on `finalStep`. The earlier steps are out of date, so they are dropped. */
  startWrite: (name: 'writing' | 'undoing', work: TaskWork<unknown>, finalStep: Step) => void;
}

/** Holds the steps of a screen that reads files, asks questions, shows a preview and then writes. */
export function useStepFlow<Step>(): StepFlow<Step> {
  const [steps, setSteps] = useState<readonly Step[]>([]);
  const [finalStep, setFinalStep] = useState<Step | null>(null);
  const { task, startTask, clearTask } = useTask();
  const isWriting =
    task?.status === 'running' && (task.name === 'writing' || task.name === 'undoing');

  function clearSteps(): void {
    setSteps([]);
    setFinalStep(null);
  }

  function goBack(): void {
    if (task) {
      clearTask();
    } else if (steps.length > 0) {
      setSteps(steps.slice(0, -1));
    } else if (finalStep) {
      setFinalStep(null);
    } else {
      closeScreen();
    }
  }

  // Android's back button and the swipe go back one step, and do nothing during a write.
  usePreventRemove(task !== null || steps.length > 0, () => {
    if (!isWriting) {
      goBack();
    }
  });

  return {
    state: {
      step: finalStep ?? steps.at(-1) ?? null,
      task,
      isWriting,
      updateStep: (step) => setSteps((previousSteps) => [...previousSteps.slice(0, -1), step]),
      goBack,
    },
    pushStep: (step) => setSteps((previousSteps) => [...previousSteps, step]),
    startTask,
    async readSelection(selection, read, onDone) {
      const [result] = await Promise.allSettled([selection]);
      if (result.status === 'rejected') {
        clearSteps();
        startTask('reading', () => Promise.reject(result.reason), onDone);
        return;
      }
      const [firstFile, ...otherFiles] = result.value;
      if (firstFile) {
        clearSteps();
        startTask('reading', (onProgress) => read([firstFile, ...otherFiles], onProgress), onDone);
      }
    },
    startWrite(name, work, step) {
      clearSteps();
      startTask(name, work, () => {
        playHaptic('success');
        setFinalStep(step);
      });
    },
  };
}
