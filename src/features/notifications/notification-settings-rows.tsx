import IconAlarm from '@tabler/icons-react-native/IconAlarm';
import IconBell from '@tabler/icons-react-native/IconBell';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateProfile } from '@/commands/update-profile';
import { PressableRow, SwitchRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { usePerformAction } from '@/components/use-perform-action';
import { useRunCommand } from '@/state/app-context';
import { useChildren, useProfile } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { PermissionNotice } from './permission-notice';
import { useHasReminders } from './use-has-reminders';
import { useNotificationPermission } from './use-notification-permission';

/** The Notifications section of Settings, with its own title and card. */
export function NotificationSettingsRows(): ReactElement {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { areNotificationsEnabled } = useProfile();
  const hasChildren = useChildren().length > 0;
  const hasReminders = useHasReminders();
  const { permission, requestPermission } = useNotificationPermission();
  const isMissingPermission = permission === 'requestable' || permission === 'denied';

  // The choice is stored even after a refusal, because a Live Activity needs no permission.
  function setNotificationsEnabled(isEnabled: boolean): void {
    performAction(async () => {
      if (isEnabled) {
        await requestPermission();
      }
      await runCommand((context) => updateProfile(context, { areNotificationsEnabled: isEnabled }));
    });
  }

  return (
    <View style={styles.section}>
      <RowGroup title="Lock screen">
        <SwitchRow
          label="Notifications"
          description="Show a running timer"
          glyph={IconBell}
          isOn={areNotificationsEnabled}
          onChange={setNotificationsEnabled}
        />
        {hasChildren && (
          <PressableRow
            label="Reminders"
            value={hasReminders ? 'On' : 'Off'}
            glyph={IconAlarm}
            onPress={() => router.push('/reminders')}
          />
        )}
      </RowGroup>
      {isMissingPermission && (areNotificationsEnabled || hasReminders) && (
        <PermissionNotice
          permission={permission}
          consequence="Timers still work in the app."
          onRequest={requestPermission}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
