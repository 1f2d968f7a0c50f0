import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { usePerformAction } from '@/components/use-perform-action';
import { useServices } from '@/state/app-context';

interface PermissionNoticeProps {
  permission: 'requestable' | 'denied';
  /** One sentence on what the missing permission means for this screen. */
  consequence: string;
  onRequest: () => void;
}

export function PermissionNotice({
  permission,
  consequence,
  onRequest,
}: PermissionNoticeProps): ReactElement {
  const { notificationAccess } = useServices();
  const performAction = usePerformAction();
  const isDenied = permission === 'denied';
  const instruction = 'In your phone’s settings, choose Notifications and allow them for Newborn.';

  function openSettings(): void {
    performAction(notificationAccess.openSettings, 'Couldn’t open your phone’s settings');
  }

  return (
    <Notice
      glyph={IconBellOff}
      title="Notifications aren’t allowed"
      message={isDenied ? `${consequence} ${instruction}` : consequence}
    >
      <Button
        label={isDenied ? 'Open phone settings' : 'Allow notifications'}
        size="compact"
        onPress={isDenied ? openSettings : onRequest}
      />
    </Notice>
  );
}
