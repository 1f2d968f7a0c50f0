import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { updateProfile } from '@/commands/update-profile';
import { EmptyState } from '@/components/empty-state';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { usePerformAction } from '@/components/use-perform-action';
import { getChildDisplayName } from '@/domain/child';
import { useRunCommand, useServices } from '@/state/app-context';
import { useChildren, useProfile } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { FeedReminderSection } from './feed-reminder-section';
import { MedicineReminderSection } from './medicine-reminder-section';
import { PermissionNotice } from './permission-notice';
import { useMedicineReminders } from './use-medicine-reminders';
import { useNotificationPermission } from './use-notification-permission';

function ReminderSections(): ReactElement {
  const { openAlarmSettings } = useServices().notificationAccess;
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const children = useChildren();
  const { feedReminderMinutes } = useProfile();
  const hasReminders = useMedicineReminders().length > 0 || feedReminderMinutes !== null;
  const { permission, requestPermission } = useNotificationPermission();

  function setFeedReminder(delayMinutes: number | null): void {
    performAction(async () => {
      if (feedReminderMinutes === null) {
        await requestPermission();
      }
      await runCommand((context) => updateProfile(context, { feedReminderMinutes: delayMinutes }));
    });
  }

  return (
    <>
      {hasReminders && (permission === 'requestable' || permission === 'denied') && (
        <PermissionNotice
          permission={permission}
          consequence="Your reminders can’t appear yet."
          onRequest={requestPermission}
        />
      )}
      <FeedReminderSection delayMinutes={feedReminderMinutes} onChange={setFeedReminder} />
      {children.map((child, index) => (
        <MedicineReminderSection
          key={child.id}
          childId={child.id}
          childName={getChildDisplayName(child, children)}
          isLast={index === children.length - 1}
        />
      ))}
      {hasReminders && openAlarmSettings && (
        <RowGroup footnote="Without this, your phone may deliver a reminder up to an hour late.">
          <PressableRow
            label="Allow alarms and reminders"
            onPress={() => performAction(openAlarmSettings, 'Couldn’t open your phone’s settings')}
          />
        </RowGroup>
      )}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const hasChildren = useChildren().length > 0;
  return (
    <Screen
      header={<ScreenHeader title="Reminders" leading={<BackButton />} />}
      contentStyle={styles.content}
    >
      {hasChildren ? (
        <ReminderSections />
      ) : (
        <EmptyState
          title="No reminders yet"
          message="Add a child in Settings to be reminded of feeds and medicine."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.sm },
});
