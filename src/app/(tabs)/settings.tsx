import type { ReactElement } from 'react';

import { RestorePurchasesRow } from '@/features/insights/restore-purchases-row';
import { NotificationSettingsRows } from '@/features/notifications/notification-settings-rows';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      notificationSection={<NotificationSettingsRows />}
      purchaseRow={<RestorePurchasesRow />}
    />
  );
}
