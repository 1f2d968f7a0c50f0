import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { StepHeader } from '@/components/step-flow/step-header';
import { TaskStep } from '@/components/step-flow/task-step';

import { ChildrenStep } from './children-step';
import { FileQuestionsStep } from './file-questions-step';
import { IMPORT_TASK_TEXTS } from './import-screen-text';
import { PreviewStep } from './preview-step';
import { DoneStep, UndoneStep } from './result-steps';
import { StartStep } from './start-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step, task, chooseFiles } = flow;
  const header = <StepHeader title="Import" isWriting={flow.isWriting} onBack={flow.goBack} />;

  if (task) {
    const chooseButton = <Button label="Choose files again" onPress={chooseFiles} />;
    return (
      <TaskStep header={header} task={task} texts={IMPORT_TASK_TEXTS} chooseButton={chooseButton} />
    );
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
