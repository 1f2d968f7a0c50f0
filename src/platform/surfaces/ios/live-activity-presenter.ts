import type { LiveActivity } from 'expo-widgets';

import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { SurfacePresenter } from '@/services/surface-services';

import { WIDGET_PALETTES } from '../widget-palette';
import type { TimerActivityProps } from './layout-props';

export type TimerActivity = Pick<LiveActivity<TimerActivityProps>, 'getId' | 'update' | 'end'>;

/** The part of expo-widgets' `LiveActivityFactory` that the presenter uses. */
export interface TimerActivityFactory {
  /** Throws when Live Activities are turned off or the app is in the background. */
  start: (props: TimerActivityProps, url: string) => TimerActivity;
  getInstances: () => TimerActivity[];
}

type ShowTimers = SurfacePresenter['showTimers'];

/** An activity's URL is fixed at its start, so a timer moved to another child needs a new one. */
function getActivityKey({ id, url }: OngoingTimer): string {
  return `${id} ${url}`;
}

/** Shows one Live Activity per timer, and passes those that cannot have one to `showFallback`. */
export function createLiveActivityPresenter(
  factory: TimerActivityFactory,
  showFallback: ShowTimers,
): ShowTimers {
  // An activity's props cannot be read back, so those of an earlier process are replaced.
  const activitiesByKey = new Map<string, TimerActivity>();

  async function endObsoleteActivities(timers: readonly OngoingTimer[]): Promise<void> {
    const activeActivities = factory.getInstances();
    const activeIds = new Set(activeActivities.map((activity) => activity.getId()));

    for (const [key, activity] of activitiesByKey) {
      const isActive = activeIds.has(activity.getId());
      if (!isActive) {
        // iOS ends an activity after 8 hours but leaves it on the Lock Screen. Ending it again
        // removes it, or rejects if the user has removed it already; both outcomes are expected.
        await Promise.allSettled([activity.end('immediate')]);
      }
      if (!isActive || !timers.some((timer) => getActivityKey(timer) === key)) {
        activitiesByKey.delete(key);
      }
    }

    const currentIds = new Set([...activitiesByKey.values()].map((item) => item.getId()));
    const obsoleteActivities = activeActivities.filter((item) => !currentIds.has(item.getId()));
    await Promise.all(obsoleteActivities.map((activity) => activity.end('immediate')));
  }

  async function showActivity(timer: OngoingTimer): Promise<void> {
    const props = { timer, palettes: WIDGET_PALETTES };
    const activity = activitiesByKey.get(getActivityKey(timer));
    if (activity) {
      await activity.update(props);
    } else {
      activitiesByKey.set(getActivityKey(timer), factory.start(props, timer.url));
    }
  }

  return async function showTimers(timers) {
    await endObsoleteActivities(timers);
    const outcomes = await Promise.allSettled(timers.map(showActivity));
    await showFallback(timers.filter((_, index) => outcomes[index]?.status === 'rejected'));
  };
}
