import * as notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Clock } from '@/services/clock';
import type { SurfaceServices } from '@/services/surface-services';

import { createLinkSource } from './link-source';
import { createNativePresenter } from './native-presenter';
import { createNotificationAccess } from './notification-access';
import { createNotificationPresenter } from './notification-presenter';

export function createNativeSurfaceServices(clock: Clock): SurfaceServices {
  const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;
  return {
    notificationAccess: createNotificationAccess(notifications, Linking, androidApiLevel),
    surfacePresenter: createNativePresenter(createNotificationPresenter(notifications), clock),
    linkSource: createLinkSource(notifications, Linking),
  };
}
