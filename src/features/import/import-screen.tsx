import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { closeScreen } from '@/components/navigation';
import { ScreenHeader } from '@/components/screen-header';

import { ChildrenStep } from './children-step';
import { FileQuestionsStep } from './file-questions-step';
import { PreviewStep } from './preview-step';
import { DoneStep, UndoneStep } from './result-steps';
import { StartStep } from './start-step';
import { TaskStep } from './task-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step, task, chooseFiles } = flow;
  const isWriting =
    task?.status === 'running' && (task.name === 'writing' || task.name === 'undoing');
  const isAtStart = step === null && task === null;
  const isFinished = task === null && (step?.name === 'done' || step?.name === 'undone');

  // Android's back button and the swipe go back one step, and do nothing during a write.
  usePreventRemove(!isAtStart && !isFinished, () => {
    if (!isWriting) {
      flow.goBack();
    }
  });

  const backButton = (
    <IconButton
      label="Back"
      glyph={IconChevronLeft}
      isDisabled={isWriting}
      onPress={isAtStart ? closeScreen : flow.goBack}
    />
  );
  const header = <ScreenHeader title="Import" leading={backButton} />;

  if (task) {
    return <TaskStep header={header} task={task} onChooseFiles={chooseFiles} />;
  }
  switch (step?.name) {
    case undefined:
      return <StartStep header={header} onChooseFiles={chooseFiles} onUndo={flow.confirmUndo} />;
    case 'file-questions':
      return (
        <FileQuestionsStep
          header={header}
          questions={step.questions}
          answers={step.answers}
          onChange={(answers) => flow.updateStep({ ...step, answers })}
          onSubmit={() => flow.submitFileAnswers(step)}
        />
      );
    case 'children':
      return (
        <ChildrenStep
          header={header}
          answers={step.answers}
          family={flow.family}
          onChange={(answers) => flow.updateStep({ ...step, answers })}
          onSubmit={() => flow.submitChildAnswers(step)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          header={header}
          plan={step.plan}
          onImport={() => flow.confirmImport(step.plan)}
          onChooseFiles={chooseFiles}
        />
      );
    case 'done':
      return (
        <DoneStep
          header={header}
          plan={step.plan}
          onUndo={() => flow.confirmUndo(step.plan.importId)}
        />
      );
    case 'undone':
      return <UndoneStep header={header} onChooseFiles={chooseFiles} />;
  }
}
