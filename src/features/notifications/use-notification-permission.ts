import { useCallback, useEffect, useState } from 'react';

import { useOnForeground } from '@/components/use-on-foreground';
import type { NotificationPermission } from '@/services/surface-services';
import { useServices } from '@/state/app-context';
import { useProfile } from '@/state/app-state-hooks';

interface PermissionState {
  /** Null until the first check has finished. */
  permission: NotificationPermission | null;
  /** Shows the system's prompt if it can. It never rejects, so a setting is saved regardless. */
  requestPermission: () => Promise<void>;
}

/** Checks the permission on mount and on each return from the phone's settings. */
export function useNotificationPermission(): PermissionState {
  const { notificationAccess } = useServices();
  const profileUpdatedAt = useProfile().updatedAt;
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const checkPermission = useCallback(() => {
    notificationAccess.getPermission().then(setPermission, console.warn);
  }, [notificationAccess]);

  // Another screen can request the permission, which it does before it changes the profile.
  useEffect(checkPermission, [checkPermission, profileUpdatedAt]);
  useOnForeground(checkPermission);

  return {
    permission,
    requestPermission: () =>
      notificationAccess.requestPermission().then(setPermission, console.warn),
  };
}
