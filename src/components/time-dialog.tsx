import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

export interface QuickTimeChoice {
  label: string;
  accessibilityLabel?: string;
  instant: number;
}

interface TimeDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  initialInstant: number;
  /** Each saves in one tap. */
  quickChoices: readonly QuickTimeChoice[];
  tone: Tone;
  /** Stores the instant. A `ValidationError` is shown at the time field. */
  onSave: (instant: number) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a past instant, by a quick choice or with the picker. */
export function TimeDialog({
  title,
  message,
  fieldLabel,
  initialInstant,
  quickChoices,
  tone,
  onSave,
  onClose,
}: TimeDialogProps): ReactElement {
  const [pickedInstant, setPickedInstant] = useState(initialInstant);
  const [issueCode, setIssueCode] = useState<ValidationCode | null>(null);
  const { status, submitSave } = useSubmission();

  function saveInstant(instant: number): Promise<void> {
    return submitSave(async () => {
      try {
        await onSave(instant);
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
    <Dialog title={title} message={message} onDismiss={onClose}>
      <View style={styles.quickChoices}>
        {quickChoices.map(({ label, accessibilityLabel, instant }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={accessibilityLabel}
            variant="tinted"
            size="compact"
            tone={tone}
            style={styles.quickChoice}
            onPress={() => saveInstant(instant)}
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeField
          label={fieldLabel}
          value={pickedInstant}
          onChange={setPickedInstant}
          error={status === 'invalid' && issueCode ? getTimeErrorMessage(issueCode) : null}
        />
      </RowGroup>
      <ErrorText message={status === 'failed' ? SAVE_FAILURE_MESSAGE : null} align="center" />
      {pickedInstant !== initialInstant && (
        <Button label="Save" onPress={() => saveInstant(pickedInstant)} />
      )}
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  quickChoices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  quickChoice: { flexGrow: 1, minWidth: '30%', minHeight: ROW_HEIGHT },
});
