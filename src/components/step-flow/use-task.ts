import { useRef, useState } from 'react';

import { playHaptic } from '../haptics';

/** `reading` and `checking` change nothing; `writing` and `undoing` write to the database. */
export type TaskName = 'reading' | 'checking' | 'writing' | 'undoing';

export type TaskState =
  | { status: 'running'; name: TaskName; fraction: number }
  | { status: 'failed'; name: TaskName; error: unknown; retry: () => void };

export type ProgressListener = (fraction: number) => void;
export type TaskWork<Result> = (onProgress: ProgressListener) => Promise<Result>;

interface TaskRunner {
  /** Null when no task is running or has failed. */
  task: TaskState | null;
  /** Runs `work` in place of any current task, and passes its result to `onDone`. */
  startTask: <Result>(
    name: TaskName,
    work: TaskWork<Result>,
    onDone: (result: Result) => void,
  ) => void;
  /** Dismisses a failure, or discards the result of the running task. */
  clearTask: () => void;
}

/** Tracks the progress and failure of one long job at a time. */
export function useTask(): TaskRunner {
  const [task, setTask] = useState<TaskState | null>(null);
  const currentTaskIdRef = useRef(0);

  function clearTask(): void {
    currentTaskIdRef.current += 1;
    setTask(null);
  }

  const startTask: TaskRunner['startTask'] = (name, work, onDone) => {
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
