import { useRef, useState } from 'react';

import { playHaptic } from './haptics';

export type TaskState<TaskName extends string> =
  | { status: 'running'; name: TaskName; fraction: number }
  | { status: 'failed'; name: TaskName; error: unknown; retry: () => void };

interface TaskRunner<TaskName extends string> {
  /** Null when no task is running or has failed. */
  task: TaskState<TaskName> | null;
  /** Runs `work` in place of any current task, and passes its result to `onDone`. */
  startTask: <Result>(
    name: TaskName,
    work: (onProgress: (fraction: number) => void) => Promise<Result>,
    onDone: (result: Result) => void,
  ) => void;
  /** Dismisses a failure, or discards the result of the running task. */
  clearTask: () => void;
}

/** Tracks the progress and failure of one long job at a time. */
export function useTask<TaskName extends string>(): TaskRunner<TaskName> {
  const [task, setTask] = useState<TaskState<TaskName> | null>(null);
  const currentTaskIdRef = useRef(0);

  function clearTask(): void {
    currentTaskIdRef.current += 1;
    setTask(null);
  }

  const startTask: TaskRunner<TaskName>['startTask'] = (name, work, onDone) => {
    currentTaskIdRef.current += 1;
    const taskId = currentTaskIdRef.current;
    const isCurrent = (): boolean => taskId === currentTaskIdRef.current;

    function reportProgress(fraction: number): void {
      if (isCurrent()) {
        setTask({ status: 'running', name, fraction });
      }
    }

    reportProgress(0);
    work(reportProgress).then(
      (result) => {
        if (isCurrent()) {
          setTask(null);
          onDone(result);
        }
      },
      (error: unknown) => {
        if (isCurrent()) {
          playHaptic('failure');
          setTask({ status: 'failed', name, error, retry: () => startTask(name, work, onDone) });
        }
      },
    );
  };

  return { task, startTask, clearTask };
}
