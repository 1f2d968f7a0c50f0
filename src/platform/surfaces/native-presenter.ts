import type { Clock } from '@/services/clock';
import type { SurfacePresenter } from '@/services/surface-services';

import { createNativeAndroidWidgets } from './android/native-android-widgets';
import type { NotificationPresenter } from './notification-presenter';

/** The Android presenter. iOS has its own in `native-presenter.ios.ts`. */
export function createNativePresenter(
  notifications: NotificationPresenter,
  clock: Clock,
): SurfacePresenter {
  return {
    ...notifications,
    showWidgetTimeline: createNativeAndroidWidgets(clock).showWidgetTimeline,
  };
}
