import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { updateProfile } from '@/commands/update-profile';
import { NoChildState } from '@/components/no-child-state';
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
import { useHasReminders } from './use-has-reminders';
import { useNotificationPermission } from './use-notification-permission';

function ReminderSections(): ReactElement {
  const { openAlarmSettings } = useServices().notificationAccess;
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const children = useChildren();
  const { feedReminderMinutes } = useProfile();
  const hasReminders = useHasReminders();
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
      {hasChildren ? <ReminderSections /> : <NoChildState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.sm },
});
