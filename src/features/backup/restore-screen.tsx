import IconRestore from '@tabler/icons-react-native/IconRestore';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { returnToHome } from '@/components/navigation';
import { ProgressBar } from '@/components/progress-bar';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { StatusScreen } from '@/components/status-screen';
import { sortChildren } from '@/domain/child';

import { MatchChildrenStep } from './match-children-step';
import { RestorePreviewStep } from './restore-preview-step';
import { getFailureText, RUNNING_TEXTS } from './restore-text';
import { useRestoreFlow } from './use-restore-flow';

export function RestoreScreen(): ReactElement {
  const { step, task, chooseFile, confirmMatches, confirmRestore } = useRestoreFlow();
  const isWriting = task?.status === 'running' && task.name === 'writing';
  const canGoBack = !isWriting && step.name !== 'done';
  const header = <ScreenHeader title="Restore" leading={canGoBack ? <BackButton /> : undefined} />;
  const chooseButton = (
    <Button label="Choose a backup file" glyph={IconRestore} onPress={chooseFile} />
  );

  // Leaving would hide a failure of the write.
  usePreventRemove(isWriting, () => undefined);

  if (task?.status === 'running') {
    return (
      <StatusScreen header={header} {...RUNNING_TEXTS[task.name]}>
        <ProgressBar label={RUNNING_TEXTS[task.name].title} fraction={task.fraction} />
      </StatusScreen>
    );
  }
  if (task?.status === 'failed') {
    const footer =
      task.name === 'reading' ? chooseButton : <Button label="Try again" onPress={task.retry} />;
    return (
      <StatusScreen
        header={header}
        footer={footer}
        sceneVariant="night"
        {...getFailureText(task.name, task.error)}
      />
    );
  }
  switch (step.name) {
    case 'start':
      return (
        <StatusScreen
          header={header}
          footer={chooseButton}
          title="Open a backup"
          message="On a new phone it restores everything. On a phone with entries, it combines the two."
        />
      );
    case 'children':
      return (
        <MatchChildrenStep
          header={header}
          questions={step.questions}
          backupChildren={sortChildren(step.backup.children.records)}
          onConfirm={(childMatches) => confirmMatches(step.backup, childMatches)}
        />
      );
    case 'preview':
      return (
        <RestorePreviewStep
          header={header}
          backup={step.backup}
          preview={step.preview}
          onConfirm={(revivesDeletedRecords) => confirmRestore(step, revivesDeletedRecords)}
        />
      );
    case 'done':
      return (
        <StatusScreen
          header={header}
          footer={<Button label="Done" onPress={returnToHome} />}
          title="Your history is here"
          message="This phone is up to date with the backup."
        />
      );
  }
}
