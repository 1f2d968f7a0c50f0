import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import { type ReactElement, useState } from 'react';

import { setDueDate } from '@/commands/pregnancy';
import { useToday } from '@/components/clock-hooks';
import { DateField } from '@/components/date-field';
import { useFormatter } from '@/components/environment';
import { FormSheet } from '@/components/form-sheet';
import { closeScreen, returnToHome } from '@/components/navigation';
import { RowGroup } from '@/components/row-group';
import type { SubmissionResult } from '@/components/use-submission';
import { addDays } from '@/domain/calendar';
import {
  getCurrentDueDate,
  getDueDateRange,
  getPregnancyProgress,
  validateDueDate,
} from '@/domain/pregnancy';
import { useRunCommand } from '@/state/app-context';
import { useAppState, useChildren } from '@/state/app-state-hooks';

import { DueDatePreview } from './due-date-preview';

/** The picker opens in the middle of a pregnancy, the shortest way to any due date. */
const INITIAL_DAYS_UNTIL_DUE = 140;

export function DueDateSheet(): ReactElement {
  const runCommand = useRunCommand();
  const { formatDate } = useFormatter();
  const today = useToday();
  const hasChildren = useChildren().length > 0;
  const storedDueDate = useAppState(({ profile }) => getCurrentDueDate(profile));
  // Saving changes the stored value while the sheet is still open.
  const [originalDueDate] = useState(storedDueDate);
  const [draftDueDate, setDraftDueDate] = useState(storedDueDate);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isNewPregnancy = originalDueDate === null;
  const { minimumDate, maximumDate } = getDueDateRange(today);
  const isValid =
    draftDueDate !== null && validateDueDate(draftDueDate, today, originalDueDate).length === 0;
  const hasError = !isValid && (hasSubmitted || draftDueDate !== null);
  const rangeText = `${formatDate(minimumDate, 'longWithYear')} and ${formatDate(maximumDate, 'longWithYear')}`;

  async function saveDueDate(): Promise<SubmissionResult> {
    setHasSubmitted(true);
    if (!isValid) {
      return 'invalid';
    }
    await runCommand((context) => setDueDate(context, draftDueDate));
    return 'saved';
  }

  return (
    <FormSheet
      title={isNewPregnancy ? 'When are you due?' : 'Due date'}
      subtitle={isNewPregnancy && hasChildren ? 'Everything you’ve logged stays.' : undefined}
      glyph={IconCalendarHeart}
      tone="contraction"
      hasUnsavedChanges={draftDueDate !== originalDueDate}
      hasFieldErrors={hasError}
      onSave={saveDueDate}
      onSaved={isNewPregnancy ? returnToHome : closeScreen}
    >
      <RowGroup
        footnote={
          isValid ? undefined : 'Not sure yet? A best guess is fine. You can change it in Settings.'
        }
      >
        <DateField
          label="Due date"
          value={draftDueDate}
          initialDate={addDays(today, INITIAL_DAYS_UNTIL_DUE)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={setDraftDueDate}
          error={hasError ? `Choose a date between ${rangeText}.` : null}
        />
      </RowGroup>
      {isValid && <DueDatePreview progress={getPregnancyProgress(draftDueDate, today)} />}
    </FormSheet>
  );
}
