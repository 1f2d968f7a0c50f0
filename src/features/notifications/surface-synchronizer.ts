import type { AppData } from '@/domain/app-data';
import type { Formatter } from '@/domain/format/formatter';
import { deriveSystemSurfaces } from '@/domain/surfaces/system-surfaces';
import type { SurfacePresenter } from '@/services/surface-services';

import { createDeliveryQueue } from './delivery-queue';

export interface SurfaceSynchronizer {
  /** Delivers the surfaces that have changed. It neither throws nor waits for the presenter. */
  synchronizeSurfaces: (data: AppData, formatter: Formatter, now: number) => void;
  /** Makes the next `synchronizeSurfaces` deliver every surface. */
  invalidate: () => void;
}

/** Each surface has its own queue, so one that fails or hangs does not delay the others. */
export function createSurfaceSynchronizer(
  presenter: SurfacePresenter,
  onError: (error: unknown) => void,
): SurfaceSynchronizer {
  const timerQueue = createDeliveryQueue(presenter.showTimers, onError);
  const widgetQueue = createDeliveryQueue(presenter.showWidgetTimeline, onError);
  const reminderQueue = createDeliveryQueue(presenter.scheduleReminders, onError);

  return {
    synchronizeSurfaces(data, formatter, now) {
      try {
        const { timers, widgetTimeline, reminders } = deriveSystemSurfaces(data, formatter, now);
        timerQueue.enqueue(timers);
        widgetQueue.enqueue(widgetTimeline);
        reminderQueue.enqueue(reminders);
      } catch (error) {
        onError(error);
      }
    },
    invalidate() {
      timerQueue.invalidate();
      widgetQueue.invalidate();
      reminderQueue.invalidate();
    },
  };
}
