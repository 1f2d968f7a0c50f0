import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/duration';
import { type ValidationCode, ValidationError } from '@/domain/validation';
import type { Tone } from '@/theme/colors';
import { ROW_HEIGHT, SPACING } from '@/theme/spacing';

import { Button } from './button';
import { DateTimeField } from './date-time-field';
import { Dialog } from './dialog';
import { ErrorText } from './error-text';
import { RowGroup } from './row-group';
import { getTimeErrorMessage } from './time-error';
import { SAVE_FAILURE_MESSAGE, useSubmission } from './use-submission';

const QUICK_OFFSETS_MINUTES = [5, 15, 30];

interface MoveStartDialogProps {
  title: string;
  startAt: number;
  tone: Tone;
  /** Stores the new start. A `ValidationError` is shown at the time field. */
  onMove: (startAt: number) => Promise<unknown>;
  onClose: () => void;
}

/** Moves the start of a running timer by a quick choice or to a picked time. */
export function MoveStartDialog({
  title,
  startAt,
  tone,
  onMove,
  onClose,
}: MoveStartDialogProps): ReactElement {
  const [pickedStartAt, setPickedStartAt] = useState(startAt);
  const [issueCode, setIssueCode] = useState<ValidationCode | null>(null);
  const { status, submit } = useSubmission();

  function moveStart(nextStartAt: number): Promise<void> {
    return submit(async () => {
      try {
        await onMove(nextStartAt);
      } catch (error) {
        if (!(error instanceof ValidationError)) {
          throw error;
        }
        setIssueCode(error.issues[0]?.code ?? null);
        return 'invalid';
      }
      onClose();
      return 'saved';
    });
  }

  return (
    <Dialog title={title} message="Move the start earlier, or choose a time." onDismiss={onClose}>
      <View style={styles.quickChoices}>
        {QUICK_OFFSETS_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            accessibilityLabel={`${minutes} min earlier`}
            variant="tinted"
            size="compact"
            tone={tone}
            style={styles.quickChoice}
            onPress={() => moveStart(startAt - minutes * MS_PER_MINUTE)}
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeField
          label="Start"
          value={pickedStartAt}
          onChange={setPickedStartAt}
          error={status === 'invalid' && issueCode ? getTimeErrorMessage(issueCode) : null}
        />
      </RowGroup>
      <ErrorText message={status === 'failed' ? SAVE_FAILURE_MESSAGE : null} align="center" />
      {pickedStartAt !== startAt && (
        <Button label="Save" onPress={() => moveStart(pickedStartAt)} />
      )}
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  quickChoices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  quickChoice: { flexGrow: 1, minHeight: ROW_HEIGHT },
});
