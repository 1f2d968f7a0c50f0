import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactElement, useState } from 'react';

import { deleteAllData } from '@/commands/delete-all-data';
import { Button } from '@/components/button';
import { useConfirmation } from '@/components/confirmation-context';
import { ErrorText } from '@/components/error-text';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { type SubmissionResult, useSubmission } from '@/components/use-submission';
import { useRunCommand, useServices } from '@/state/app-context';

const CONFIRMATION_WORD = 'DELETE';

/** Without a profile the root stack removes this sheet and the tabs, which leaves Welcome. */
export function DeleteAllDataSheet(): ReactElement {
  const { fileSharer } = useServices();
  const runCommand = useRunCommand();
  const { dismissConfirmation } = useConfirmation();
  const { status, submitSave } = useSubmission();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteIfConfirmed(): Promise<SubmissionResult> {
    if (!isConfirmed) {
      return 'invalid';
    }
    // Its Undo could otherwise store a deleted entry again.
    dismissConfirmation();
    await runCommand((context) => deleteAllData(context, fileSharer));
    return 'saved';
  }

  return (
    <Sheet
      title="Delete all data"
      glyph={IconTrash}
      tone="danger"
      footer={
        <>
          <ErrorText
            message={status === 'failed' ? 'Couldn’t delete your data. Try again.' : null}
            align="center"
          />
          <Button
            label="Delete everything"
            variant="tinted"
            tone="danger"
            isBusy={status === 'pending'}
            onPress={() => submitSave(deleteIfConfirmed)}
          />
        </>
      }
    >
      <Text>
        This removes every entry, child and setting from this phone. It can’t be undone without a
        backup file.
      </Text>
      <RowGroup footnote="This doesn’t cancel a subscription, which you can restore afterwards.">
        <TextField
          label={`Type ${CONFIRMATION_WORD}`}
          placeholder="to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
          error={
            status === 'invalid' && !isConfirmed
              ? `Enter the word ${CONFIRMATION_WORD} first.`
              : null
          }
        />
      </RowGroup>
    </Sheet>
  );
}
