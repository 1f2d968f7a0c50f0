import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { enterLaborStage } from '@/commands/labor/labor-stage';
import { changeStage } from '@/commands/stage';
import { Button } from '@/components/button';
import { ChoiceGroup, createChoices } from '@/components/choice-group';
import { Dialog } from '@/components/dialog';
import { PressableRow } from '@/components/row';
import { usePerformAction } from '@/components/use-perform-action';
import { type Stage, STAGES } from '@/domain/profile';
import { useRunCommand } from '@/state/app-context';
import { useAppState, useChildren, useProfile } from '@/state/app-state-hooks';

const STAGE_LABELS: Record<Stage, string> = {
  pregnancy: 'Pregnancy',
  labor: 'Labor',
  newborn: 'Newborn',
};

export function StageRow(): ReactElement {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { stage, dueDate } = useProfile();
  const hasChildren = useChildren().length > 0;
  const hasSession = useAppState((state) => state.currentSession !== null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isStopped = stage === 'pregnancy' && dueDate === null;

  async function openTimerInLabor(): Promise<void> {
    await runCommand(enterLaborStage);
    router.navigate('/timer');
  }

  function selectStage(nextStage: Stage): void {
    setIsDialogOpen(false);
    if (nextStage === 'labor') {
      performAction(openTimerInLabor);
    } else if (nextStage === 'newborn' && !hasChildren) {
      router.navigate('/baby-is-here');
    } else if (nextStage === 'pregnancy' && dueDate === null && stage !== 'labor') {
      router.navigate('/due-date');
    } else if (nextStage !== stage) {
      performAction(() => runCommand((context) => changeStage(context, nextStage)));
    }
  }

  return (
    <>
      <PressableRow
        label="Stage"
        value={isStopped ? 'None' : STAGE_LABELS[stage]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Stage"
          message={
            hasSession
              ? 'Changing the stage ends your contraction session. Its contractions stay in History.'
              : 'The stage decides what Home shows. Your entries stay as they are.'
          }
          onDismiss={() => setIsDialogOpen(false)}
        >
          <ChoiceGroup
            label="Stage"
            choices={createChoices(STAGES, STAGE_LABELS)}
            value={isStopped ? null : stage}
            onChange={selectStage}
          />
          <Button label="Cancel" variant="neutral" onPress={() => setIsDialogOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
