import IconRestore from '@tabler/icons-react-native/IconRestore';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { StatusScreen } from '@/components/status-screen';
import { StepHeader } from '@/components/step-flow/step-header';
import { TaskStep } from '@/components/step-flow/task-step';
import { sortChildren } from '@/domain/child';
import { useAppState } from '@/state/app-state-hooks';

import { MatchChildrenStep } from './match-children-step';
import { RestoreDoneStep } from './restore-done-step';
import { RestorePreviewStep } from './restore-preview-step';
import { RESTORE_TASK_TEXTS } from './restore-text';
import { useRestoreFlow } from './use-restore-flow';

export function RestoreScreen(): ReactElement {
  const flow = useRestoreFlow();
  const hasProfile = useAppState((state) => state.profile !== null);
  const { step, task } = flow;
  const header = <StepHeader title="Restore" isWriting={flow.isWriting} onBack={flow.goBack} />;
  const chooseButton = (
    <Button label="Choose a backup file" glyph={IconRestore} onPress={flow.chooseFile} />
  );

  if (task) {
    return (
      <TaskStep
        header={header}
        task={task}
        texts={RESTORE_TASK_TEXTS}
        chooseButton={chooseButton}
      />
    );
  }
  switch (step?.name) {
    case undefined:
      return (
        <StatusScreen
          header={header}
          footer={chooseButton}
          title="Open a backup"
          message={
            hasProfile
              ? 'Its entries are combined with those on this phone. You’ll see a preview first.'
              : 'On the other phone, go to Settings and tap Back up. Send the file here, then choose it.'
          }
        />
      );
    case 'children':
      return (
        <MatchChildrenStep
          header={header}
          questions={step.questions}
          answers={step.answers}
          backupChildren={sortChildren(step.backup.children.records)}
          onChange={(answers) => flow.updateStep({ ...step, answers })}
          onSubmit={() => flow.submitChildAnswers(step)}
        />
      );
    case 'preview':
      return (
        <RestorePreviewStep
          header={header}
          backup={step.backup}
          preview={step.preview}
          isMerge={step.isMerge}
          onConfirm={(revivesDeletedRecords) => flow.confirmRestore(step, revivesDeletedRecords)}
        />
      );
    case 'done':
      return <RestoreDoneStep header={header} isMerge={step.isMerge} />;
  }
}
