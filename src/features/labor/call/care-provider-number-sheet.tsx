import IconPhone from '@tabler/icons-react-native/IconPhone';
import { type ReactElement, useState } from 'react';

import { saveCareProviderNumber } from '@/commands/labor/care-provider-number';
import { FormSheet } from '@/components/form-sheet';
import { RowGroup } from '@/components/row-group';
import { TextField } from '@/components/text-field';
import type { SubmissionResult } from '@/components/use-submission';
import {
  MAXIMUM_PHONE_NUMBER_LENGTH,
  normalizePhoneNumber,
  validatePhoneNumber,
} from '@/domain/labor/phone-number';
import type { ValidationIssue } from '@/domain/validation';
import { useRunCommand } from '@/state/app-context';
import { useProfile } from '@/state/app-state-hooks';

function getErrorMessage({ code }: ValidationIssue): string {
  return code === 'too-long'
    ? `Enter one number, up to ${MAXIMUM_PHONE_NUMBER_LENGTH} characters.`
    : 'Enter the full number in digits. Put a comma before an extension.';
}

export function CareProviderNumberSheet(): ReactElement {
  const runCommand = useRunCommand();
  const storedPhoneNumber = useProfile().careProviderPhoneNumber;
  const [text, setText] = useState(storedPhoneNumber ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const phoneNumber = normalizePhoneNumber(text);
  const [issue] = validatePhoneNumber(phoneNumber);
  const isRemoving = phoneNumber === null && storedPhoneNumber !== null;

  async function saveNumber(): Promise<SubmissionResult> {
    setHasSubmitted(true);
    if (issue) {
      return 'invalid';
    }
    await runCommand((context) => saveCareProviderNumber(context, text));
    return 'saved';
  }

  return (
    <FormSheet
      title="Number to call"
      glyph={IconPhone}
      tone="contraction"
      saveLabel={isRemoving ? 'Remove number' : 'Save'}
      hasUnsavedChanges={phoneNumber !== storedPhoneNumber}
      hasFieldErrors={issue !== undefined}
      onSave={saveNumber}
    >
      <RowGroup footnote="Your doctor, midwife or labor ward. Once it’s saved, the Call buttons dial it. It stays on this phone.">
        <TextField
          label="Phone number"
          value={text}
          onChangeText={setText}
          error={hasSubmitted && issue ? getErrorMessage(issue) : null}
          placeholder="Add number"
          inputMode="tel"
          autoComplete="off"
          autoFocus
        />
      </RowGroup>
    </FormSheet>
  );
}
