import IconTrash from '@tabler/icons-react-native/IconTrash';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { removeMedicineReminder, saveMedicineReminder } from '@/commands/reminders';
import { useConfirmation } from '@/components/confirmation-context';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { FormSheet } from '@/components/form-sheet';
import { IconButton } from '@/components/icon-button';
import { PickerField } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { TextField } from '@/components/text-field';
import type { SubmissionResult } from '@/components/use-submission';
import { useUndoAction } from '@/components/use-undo-action';
import { getMinuteOfDay } from '@/domain/calendar';
import { getChildDisplayName } from '@/domain/child';
import { MINUTES_PER_HOUR } from '@/domain/duration';
import { MAXIMUM_MEDICINE_TEXT_LENGTH } from '@/domain/entry-validation';
import type { MedicineReminder } from '@/domain/profile';
import { validateMedicineReminder } from '@/domain/surfaces/medicine-reminder';
import type { ValidationIssue } from '@/domain/validation';
import { useRunCommand } from '@/state/app-context';
import { useChildren } from '@/state/app-state-hooks';

import { EarlierMedicines } from './earlier-medicines';
import { getDisplayInstant } from './reminder-time';
import { useMedicineReminders } from './use-medicine-reminders';
import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

function getNameError(issues: readonly ValidationIssue[]): string | null {
  const issue = issues.find(({ field }) => field === 'medicineName');
  if (!issue) {
    return null;
  }
  return issue.code === 'required'
    ? 'Enter the medicine’s name.'
    : `Shorten this to ${MAXIMUM_MEDICINE_TEXT_LENGTH} characters.`;
}

function getTimeError(issues: readonly ValidationIssue[]): string | null {
  const hasConflict = issues.some(({ code }) => code === 'conflict');
  return hasConflict ? 'This medicine already has a reminder at this time.' : null;
}

interface ReminderFormProps {
  childId: string;
  childName: string;
  /** Undefined for a new reminder. */
  reminderId: string | undefined;
}

function ReminderForm({ childId, childName, reminderId }: ReminderFormProps): ReactElement {
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showConfirmation } = useConfirmation();
  const { formatTime, timeZone } = useFormatter();
  const { requestPermission } = useNotificationPermission();
  const reminders = useMedicineReminders();
  // Held in state, so that the sheet does not change while it closes after a removal.
  const [storedReminder] = useState(() => reminders.find(({ id }) => id === reminderId));
  const initialDraft = storedReminder ?? { medicineName: '', minuteOfDay: DEFAULT_MINUTE_OF_DAY };
  const [medicineName, setMedicineName] = useState(initialDraft.medicineName);
  const [minuteOfDay, setMinuteOfDay] = useState(initialDraft.minuteOfDay);
  const [issues, setIssues] = useState<ValidationIssue[]>([]);
  const displayInstant = getDisplayInstant(minuteOfDay, timeZone);

  function changeName(name: string): void {
    setMedicineName(name);
    setIssues([]);
  }

  function changeTime(instant: number): void {
    setMinuteOfDay(getMinuteOfDay(instant, timeZone));
    setIssues([]);
  }

  async function saveReminder(): Promise<SubmissionResult> {
    const draft = { childId, medicineName, minuteOfDay };
    const otherReminders = reminders.filter(({ id }) => id !== reminderId);
    const draftIssues = validateMedicineReminder(draft, otherReminders);
    setIssues(draftIssues);
    if (draftIssues.length > 0) {
      return 'invalid';
    }
    await requestPermission();
    await runCommand((context) => saveMedicineReminder(context, draft, reminderId));
    return 'saved';
  }

  async function removeReminder(reminder: MedicineReminder): Promise<SubmissionResult> {
    const restoreReminder = () =>
      runCommand((context) => saveMedicineReminder(context, reminder, reminder.id));
    await runCommand((context) => removeMedicineReminder(context, reminder.id));
    showConfirmation({
      message: `Reminder for ${childName} removed`,
      tone: 'medicine',
      actions: [createUndoAction(restoreReminder)],
    });
    return 'saved';
  }

  return (
    <FormSheet
      title="Daily reminder"
      subtitle={childName}
      glyph={ENTRY_GLYPHS.medicine}
      tone="medicine"
      hasUnsavedChanges={
        medicineName !== initialDraft.medicineName || minuteOfDay !== initialDraft.minuteOfDay
      }
      onSave={saveReminder}
      renderHeaderAction={(submitForm) =>
        storedReminder && (
          <IconButton
            label="Remove reminder"
            glyph={IconTrash}
            onPress={() => submitForm(() => removeReminder(storedReminder))}
          />
        )
      }
    >
      {!storedReminder && <EarlierMedicines childId={childId} onSelect={changeName} />}
      <RowGroup>
        <TextField
          label="Name"
          placeholder="Medicine or vitamin"
          autoCorrect={false}
          value={medicineName}
          onChangeText={changeName}
          error={getNameError(issues)}
        />
        <PickerField
          label="Time"
          mode="time"
          value={displayInstant}
          valueText={formatTime(displayInstant)}
          onChange={changeTime}
          error={getTimeError(issues)}
        />
      </RowGroup>
    </FormSheet>
  );
}

export function MedicineReminderSheet(): ReactElement {
  const { childId, id } = useLocalSearchParams<{ childId: string; id?: string }>();
  const children = useChildren();
  const child = children.find((candidate) => candidate.id === childId);
  if (!child) {
    return <Redirect href="/reminders" />;
  }
  const childName = getChildDisplayName(child, children);
  return <ReminderForm childId={child.id} childName={childName} reminderId={id} />;
}
