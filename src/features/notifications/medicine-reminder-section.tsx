import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { MAXIMUM_MEDICINE_REMINDER_COUNT } from '@/domain/surfaces/medicine-reminder';
import { useChildren } from '@/state/app-state-hooks';

import { getDisplayInstant } from './reminder-time';
import { useMedicineReminders } from './use-medicine-reminders';

interface MedicineReminderSectionProps {
  childId: string;
  childName: string;
  /** True for the last section, which carries the explanation for all of them. */
  isLast: boolean;
}

function openSheet(params: { childId: string; id?: string }): void {
  router.push({ pathname: '/medicine-reminder', params });
}

export function MedicineReminderSection({
  childId,
  childName,
  isLast,
}: MedicineReminderSectionProps): ReactElement {
  const { formatTime, timeZone } = useFormatter();
  const reminders = useMedicineReminders();
  const hasSiblings = useChildren().length > 1;
  const isAtLimit = reminders.length >= MAXIMUM_MEDICINE_REMINDER_COUNT;
  return (
    <RowGroup
      title={`Medicine and vitamins for ${childName}`}
      footnote={
        isLast
          ? 'Repeats every day, and is skipped when you’ve already logged that dose.'
          : undefined
      }
    >
      {reminders
        .filter((reminder) => reminder.childId === childId)
        .map(({ id, medicineName, minuteOfDay }) => (
          <PressableRow
            key={id}
            label={medicineName}
            value={formatTime(getDisplayInstant(minuteOfDay, timeZone))}
            glyph={ENTRY_GLYPHS.medicine}
            tone="medicine"
            onPress={() => openSheet({ childId, id })}
          />
        ))}
      <PressableRow
        label={hasSiblings ? `Add a daily reminder for ${childName}` : 'Add a daily reminder'}
        description={
          isAtLimit
            ? `You have all ${MAXIMUM_MEDICINE_REMINDER_COUNT}. Remove one first.`
            : undefined
        }
        labelColor="medicine"
        glyph={IconPlus}
        tone="medicine"
        hasChevron={false}
        isDisabled={isAtLimit}
        onPress={() => openSheet({ childId })}
      />
    </RowGroup>
  );
}
