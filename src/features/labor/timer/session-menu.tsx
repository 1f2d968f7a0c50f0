import IconBuildingHospital from '@tabler/icons-react-native/IconBuildingHospital';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconPlayerStop from '@tabler/icons-react-native/IconPlayerStop';
import type { ReactElement } from 'react';

import { clearWatersBroke, recordWatersBroke } from '@/commands/labor/waters';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useEnvironment } from '@/components/environment';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { usePerformAction } from '@/components/use-perform-action';
import { useUndoAction } from '@/components/use-undo-action';
import { useRunCommand } from '@/state/app-context';

import { useLaborState } from '../use-labor-state';
import { PatternChoice } from './pattern-choice';
import { useSessionActions } from './use-session-actions';
import { WatersForm } from './waters-form';

export type MenuStep = 'options' | 'waters' | 'end-session';

interface SessionMenuProps {
  step: MenuStep;
  /** Null closes the menu. */
  onStepChange: (step: MenuStep | null) => void;
}

/** Every step returns a `Dialog` at the root, so that the one native modal stays mounted. */
export function SessionMenu({ step, onStepChange }: SessionMenuProps): ReactElement {
  const { clock, formatter } = useEnvironment();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const createUndoAction = useUndoAction();
  const { markArrival, endSession } = useSessionActions();
  const { session, pattern, watersBrokeAt } = useLaborState();

  function closeMenu(): void {
    onStepChange(null);
  }

  function closeMenuAndRun(action: () => void): void {
    closeMenu();
    action();
  }

  function recordWatersNow(): void {
    const tappedAt = clock.getNow();
    performAction(async () => {
      await runCommand((context) => recordWatersBroke(context, tappedAt));
      return {
        message: `Waters broke · ${formatter.formatTime(tappedAt)}`,
        tone: 'contraction',
        actions: [
          { label: 'Adjust', onPress: () => onStepChange('waters') },
          createUndoAction(() => runCommand(clearWatersBroke)),
        ],
      };
    });
  }

  if (step === 'waters' && watersBrokeAt !== null) {
    return (
      <Dialog title="When did your waters break?" onDismiss={closeMenu}>
        <WatersForm watersBrokeAt={watersBrokeAt} onClose={closeMenu} />
      </Dialog>
    );
  }
  if (step === 'end-session') {
    return (
      <Dialog
        title="End this session?"
        message="The contractions you timed stay in History. You can start again at any time."
        onDismiss={closeMenu}
      >
        <Button
          label="End session"
          tone="contraction"
          onPress={() => closeMenuAndRun(endSession)}
        />
        <Button label="Keep timing" variant="neutral" onPress={closeMenu} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Timer options" onDismiss={closeMenu}>
      <PatternChoice pattern={pattern} />
      <RowGroup>
        {watersBrokeAt === null ? (
          <PressableRow
            label="Waters broke"
            description="Saves the time"
            glyph={IconDroplet}
            tone="contraction"
            onPress={() => closeMenuAndRun(recordWatersNow)}
          />
        ) : (
          <PressableRow
            label="Waters broke"
            value={formatter.formatRecentTime(watersBrokeAt, clock.getNow())}
            glyph={IconDroplet}
            tone="contraction"
            onPress={() => onStepChange('waters')}
          />
        )}
        <PressableRow
          label="At the hospital"
          description="Stops the timer"
          glyph={IconBuildingHospital}
          tone="contraction"
          onPress={() => closeMenuAndRun(markArrival)}
        />
        {session && (
          <PressableRow
            label="End session"
            glyph={IconPlayerStop}
            tone="contraction"
            onPress={() => onStepChange('end-session')}
          />
        )}
      </RowGroup>
      <Button label="Close" variant="neutral" onPress={closeMenu} />
    </Dialog>
  );
}
