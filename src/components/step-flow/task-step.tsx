import type { ReactElement, ReactNode } from 'react';

import { Button } from '../button';
import { StatusScreen, type StatusText } from '../status-screen';
import type { TaskName, TaskState } from './use-task';

const READING_MESSAGE = 'Nothing changes until you’ve seen the preview.';
const WRITING_MESSAGE = 'Keep the app open for a moment.';

/** The texts that differ between an import and a restore. */
export interface TaskTexts {
  /** What is read: "the files" or "the backup". */
  source: string;
  /** The title during the write: "Importing" or "Restoring". */
  writingTitle: string;
  /** The title after a failed write. */
  writeFailureTitle: string;
  /** Returns the cause when `error` refuses the chosen files, and otherwise null. */
  describeRefusal: (error: unknown) => StatusText | null;
}

function getRunningText(taskName: TaskName, texts: TaskTexts): StatusText {
  switch (taskName) {
    case 'reading':
      return { title: `Reading ${texts.source}`, message: READING_MESSAGE };
    case 'checking':
      return { title: 'Checking what’s new', message: READING_MESSAGE };
    case 'writing':
      return { title: texts.writingTitle, message: WRITING_MESSAGE };
    case 'undoing':
      return { title: 'Undoing', message: WRITING_MESSAGE };
  }
}

function getFailureText(taskName: TaskName, texts: TaskTexts): StatusText {
  switch (taskName) {
    case 'reading':
      return {
        title: `Couldn’t open ${texts.source}`,
        message: 'Nothing was changed. Download a file in cloud storage to this phone first.',
      };
    case 'checking':
      return { title: 'Couldn’t check your entries', message: 'Nothing was changed.' };
    case 'writing':
      return {
        title: texts.writeFailureTitle,
        message:
          'Check that your phone has free space. Trying again adds what’s missing, and nothing twice.',
      };
    case 'undoing':
      return {
        title: 'The undo didn’t finish',
        message: 'Check that your phone has free space. Trying again removes the rest.',
      };
  }
}

interface TaskStepProps {
  header: ReactNode;
  task: TaskState;
  texts: TaskTexts;
  /** Replaces "Try again" after a failed read, which needs other files. */
  chooseButton: ReactNode;
}

/** Shows the progress of a running `task`, or why it failed. */
export function TaskStep({ header, task, texts, chooseButton }: TaskStepProps): ReactElement {
  if (task.status === 'running') {
    return (
      <StatusScreen
        header={header}
        progressFraction={task.fraction}
        {...getRunningText(task.name, texts)}
      />
    );
  }
  const text = texts.describeRefusal(task.error) ?? getFailureText(task.name, texts);
  const footer =
    task.name === 'reading' ? chooseButton : <Button label="Try again" onPress={task.retry} />;
  return <StatusScreen header={header} footer={footer} sceneVariant="night" {...text} />;
}
