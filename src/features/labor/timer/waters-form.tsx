import { type ReactElement, useState } from 'react';

import type { Command } from '@/commands/command-runner';
import { clearWatersBroke, recordWatersBroke } from '@/commands/labor/waters';
import { Button } from '@/components/button';
import { DateTimeField } from '@/components/date-time-field';
import { useEnvironment } from '@/components/environment';
import { ErrorText } from '@/components/error-text';
import { RowGroup } from '@/components/row-group';
import { getTimeErrorMessage } from '@/components/time-error';
import { SAVE_FAILURE_MESSAGE, useSubmission } from '@/components/use-submission';
import { validateNotInFuture } from '@/domain/validation';
import { useRunCommand } from '@/state/app-context';

interface WatersFormProps {
  watersBrokeAt: number;
  onClose: () => void;
}

/** Corrects or clears the recorded time. It is the content of a dialog. */
export function WatersForm({ watersBrokeAt, onClose }: WatersFormProps): ReactElement {
  const { clock } = useEnvironment();
  const runCommand = useRunCommand();
  const { status, submitSave } = useSubmission();
  const [pickedAt, setPickedAt] = useState(watersBrokeAt);
  const [timeError, setTimeError] = useState<string | null>(null);

  function submitCommand(command: Command<void>): Promise<void> {
    return submitSave(async () => {
      await runCommand(command);
      onClose();
      return 'saved';
    });
  }

  function saveTime(): void {
    const [issue] = validateNotInFuture('watersBrokeAt', pickedAt, clock.getNow());
    setTimeError(issue ? getTimeErrorMessage(issue.code) : null);
    if (!issue) {
      void submitCommand((context) => recordWatersBroke(context, pickedAt));
    }
  }

  return (
    <>
      <RowGroup>
        <DateTimeField label="Time" value={pickedAt} onChange={setPickedAt} error={timeError} />
      </RowGroup>
      <ErrorText message={status === 'failed' ? SAVE_FAILURE_MESSAGE : null} align="center" />
      <Button label="Save" tone="contraction" onPress={saveTime} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
      <Button
        label="Clear – they haven’t broken"
        variant="plain"
        tone="danger"
        size="compact"
        onPress={() => submitCommand(clearWatersBroke)}
      />
    </>
  );
}
