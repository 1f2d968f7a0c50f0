import IconPhone from '@tabler/icons-react-native/IconPhone';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { useNowEachMinute } from '@/components/clock-hooks';
import { type Confirmation, useConfirmation } from '@/components/confirmation-context';
import { Dialog } from '@/components/dialog';
import { ErrorText } from '@/components/error-text';
import { SAVE_FAILURE_MESSAGE, useSubmission } from '@/components/use-submission';
import type { Contraction } from '@/domain/entry';
import { formatTimeAgo } from '@/domain/format/duration-text';

import { RealLengthForm } from './real-length-form';
import { useContractionActions } from './use-contraction-actions';

interface StillGoingDialogProps {
  contraction: Contraction;
  onContinue: () => void;
}

/** Asks about a contraction that has been open for over 5 min. Its parent unmounts it once closed. */
export function StillGoingDialog({ contraction, onContinue }: StillGoingDialogProps): ReactElement {
  const { showConfirmation } = useConfirmation();
  const { recordEnd, removeContraction } = useContractionActions();
  const { status, submitSave } = useSubmission();
  const now = useNowEachMinute();
  const [isEnteringLength, setIsEnteringLength] = useState(false);
  const { startAt } = contraction;

  function submitAction(action: () => Promise<Confirmation>): Promise<void> {
    return submitSave(async () => {
      showConfirmation(await action());
      return 'saved';
    });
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
        {failureText}
        <RealLengthForm
          startAt={startAt}
          onSave={(endAt) => submitAction(() => recordEnd(contraction, endAt))}
        />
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
        label="When to call"
        glyph={IconPhone}
        variant="tinted"
        tone="contraction"
        size="compact"
        onPress={() => router.push('/when-to-call')}
      />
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
