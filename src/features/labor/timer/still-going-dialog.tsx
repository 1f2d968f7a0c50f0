import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { useNowEachMinute } from '@/components/clock-hooks';
import { type Confirmation, useConfirmation } from '@/components/confirmation-context';
import { Dialog } from '@/components/dialog';
import { useEnvironment } from '@/components/environment';
import { ErrorText } from '@/components/error-text';
import { RowGroup } from '@/components/row-group';
import { TextField } from '@/components/text-field';
import { SAVE_FAILURE_MESSAGE, useSubmission } from '@/components/use-submission';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { Contraction } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';
import { parseNumberInput } from '@/domain/format/number-input';
import { isTooShort, MINIMUM_CONTRACTION_MS } from '@/domain/labor/contractions';
import { formatMinutesAndSeconds } from '@/domain/labor/labor-text';

import { useContractionActions } from './use-contraction-actions';

/** Returns NaN when either field is not a number. */
function parseDurationMs(minutesText: string, secondsText: string): number {
  const minutes = parseNumberInput(minutesText) ?? 0;
  const seconds = parseNumberInput(secondsText) ?? 0;
  return Math.round(minutes * MS_PER_MINUTE + seconds * MS_PER_SECOND);
}

interface StillGoingDialogProps {
  contraction: Contraction;
  onContinue: () => void;
}

/** Asks about a contraction that has been open for over 5 min. Its parent unmounts it once closed. */
export function StillGoingDialog({ contraction, onContinue }: StillGoingDialogProps): ReactElement {
  const { clock } = useEnvironment();
  const { showConfirmation } = useConfirmation();
  const { recordEnd, removeContraction } = useContractionActions();
  const { status, submit } = useSubmission();
  const now = useNowEachMinute();
  const [isEnteringLength, setIsEnteringLength] = useState(false);
  const [minutesText, setMinutesText] = useState('');
  const [secondsText, setSecondsText] = useState('');
  const [lengthError, setLengthError] = useState<string | null>(null);
  const { startAt } = contraction;

  function submitAction(action: () => Promise<Confirmation>): Promise<void> {
    return submit(async () => {
      showConfirmation(await action());
      return 'saved';
    });
  }

  function saveLength(): void {
    const endAt = startAt + parseDurationMs(minutesText, secondsText);
    const latestEndAt = clock.getNow();
    if (Number.isNaN(endAt) || isTooShort({ startAt, endAt }) || endAt > latestEndAt) {
      const minimum = formatMinutesAndSeconds(MINIMUM_CONTRACTION_MS);
      const maximum = formatMinutesAndSeconds(latestEndAt - startAt);
      setLengthError(`Enter a length from ${minimum} to ${maximum}.`);
      return;
    }
    setLengthError(null);
    void submitAction(() => recordEnd(contraction, endAt));
  }

  const failureText = (
    <ErrorText message={status === 'failed' ? SAVE_FAILURE_MESSAGE : null} align="center" />
  );

  if (isEnteringLength) {
    return (
      <Dialog
        title="How long did it last?"
        message="Your best guess is fine."
        onDismiss={() => setIsEnteringLength(false)}
      >
        <RowGroup>
          <TextField
            label="Minutes"
            value={minutesText}
            onChangeText={setMinutesText}
            placeholder="0"
            inputMode="numeric"
            autoFocus
          />
          <TextField
            label="Seconds"
            value={secondsText}
            onChangeText={setSecondsText}
            placeholder="0"
            inputMode="numeric"
            error={lengthError}
          />
        </RowGroup>
        {failureText}
        <Button label="Save" tone="contraction" onPress={saveLength} />
        <Button label="Back" variant="neutral" onPress={() => setIsEnteringLength(false)} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Still going?"
      message={`This contraction began ${formatTimeAgo(startAt, now)}. If the pain is constant, call your doctor or midwife now.`}
      onDismiss={onContinue}
    >
      {failureText}
      <Button
        label="Enter the real length"
        tone="contraction"
        onPress={() => setIsEnteringLength(true)}
      />
      <Button label="Continue timing" variant="neutral" onPress={onContinue} />
      <Button
        label="Discard it"
        variant="plain"
        tone="danger"
        size="compact"
        onPress={() => submitAction(() => removeContraction(contraction))}
      />
    </Dialog>
  );
}
