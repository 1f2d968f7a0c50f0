import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { ImportRefusalError } from '@/file-formats/import/import-refusal';
import { describeRefusal } from '@/file-formats/import/import-text';

import { StatusScreen } from '@/components/status-screen';
import type { TaskState } from '@/components/use-task';
import type { TaskName } from './use-import-flow';

interface StatusText {
  title: string;
  message: string;
}

const NOTHING_ADDED_TEXT = 'Nothing is added until you’ve seen the preview.';

const RUNNING_TEXTS: Record<TaskName, StatusText> = {
  reading: { title: 'Reading your files', message: NOTHING_ADDED_TEXT },
  checking: { title: 'Checking what’s new', message: NOTHING_ADDED_TEXT },
  writing: { title: 'Importing', message: 'Keep the app open for a moment.' },
  undoing: { title: 'Undoing the import', message: 'Keep the app open for a moment.' },
};

const FAILURE_TEXTS: Record<TaskName, StatusText> = {
  reading: {
    title: 'Couldn’t open the files',
    message: 'Nothing was changed. If they’re in cloud storage, download them to this phone first.',
  },
  checking: { title: 'Couldn’t check your entries', message: 'Nothing was changed.' },
  writing: {
    title: 'The import didn’t finish',
    message:
      'Check that your phone has free space. Trying again adds what’s missing, and nothing twice.',
  },
  undoing: {
    title: 'The undo didn’t finish',
    message: 'Check that your phone has free space. Trying again removes the rest.',
  },
};

interface TaskStepProps {
  header: ReactNode;
  task: TaskState<TaskName>;
  onChooseFiles: () => void;
}

export function TaskStep({ header, task, onChooseFiles }: TaskStepProps): ReactElement {
  if (task.status === 'running') {
    return (
      <StatusScreen header={header} {...RUNNING_TEXTS[task.name]}>
        <ProgressBar label={RUNNING_TEXTS[task.name].title} fraction={task.fraction} />
      </StatusScreen>
    );
  }
  const text =
    task.error instanceof ImportRefusalError
      ? { title: 'Nothing imported', message: describeRefusal(task.error.refusal) }
      : FAILURE_TEXTS[task.name];
  const footer =
    task.name === 'reading' ? (
      <Button label="Choose files again" onPress={onChooseFiles} />
    ) : (
      <Button label="Try again" onPress={task.retry} />
    );
  return <StatusScreen header={header} footer={footer} sceneVariant="night" {...text} />;
}
