import { createTimer, WIDGET_CONTENTS } from '@test/surface-examples';

import type { TimerActivityProps } from './layout-props';
import {
  createLiveActivityPresenter,
  type TimerActivity,
  type TimerActivityFactory,
} from './live-activity-presenter';
import { createIosWidgetPresenter } from './widget-presenter';

interface ShownActivity extends TimerActivity {
  props: TimerActivityProps;
  url: string;
  /** False after iOS has ended the activity, which then stays visible. */
  isActive: boolean;
}

function createFixture() {
  const shownActivities = new Set<ShownActivity>();
  let activityCount = 0;
  const factory: TimerActivityFactory = {
    start(props, url) {
      const id = `activity-${(activityCount += 1)}`;
      const activity: ShownActivity = {
        props,
        url,
        isActive: true,
        getId: () => id,
        async update(nextProps) {
          activity.props = nextProps;
        },
        async end() {
          if (!shownActivities.delete(activity)) {
            throw new Error(`no activity has id ${id}`);
          }
        },
      };
      shownActivities.add(activity);
      return activity;
    },
    getInstances: () => [...shownActivities].filter(({ isActive }) => isActive),
  };
  const showFallback = jest.fn(async () => undefined);
  return {
    factory,
    shownActivities,
    showFallback,
    showTimers: createLiveActivityPresenter(factory, showFallback),
    describeActivities: () =>
      [...shownActivities].map((item) => `${item.getId()}: ${item.props.timer.title}`),
  };
}

describe('createLiveActivityPresenter', () => {
  it('starts one activity per timer', async () => {
    const { showTimers, describeActivities } = createFixture();

    await showTimers([createTimer(), createTimer({ id: 'sleep-2', title: 'Eli is asleep' })]);

    expect(describeActivities()).toEqual([
      'activity-1: Noa is asleep',
      'activity-2: Eli is asleep',
    ]);
  });

  it('shows no plain notification beside an activity', async () => {
    const { showTimers, showFallback } = createFixture();

    await showTimers([createTimer()]);

    expect(showFallback.mock.calls).toEqual([[[]]]);
  });

  it('falls back to a plain notification when Live Activities are unavailable', async () => {
    const { showTimers, showFallback, factory } = createFixture();
    jest.spyOn(factory, 'start').mockImplementation(() => {
      throw new Error('Live Activities are not supported');
    });

    await showTimers([createTimer()]);

    expect(showFallback.mock.calls).toEqual([[[createTimer()]]]);
  });

  it('updates the activity of a timer that changed', async () => {
    const { showTimers, describeActivities } = createFixture();
    await showTimers([createTimer()]);

    await showTimers([createTimer({ title: 'Noah is asleep' })]);

    expect(describeActivities()).toEqual(['activity-1: Noah is asleep']);
  });

  it('replaces the link of a timer that moved to another child', async () => {
    const { showTimers, shownActivities } = createFixture();
    await showTimers([createTimer()]);

    await showTimers([createTimer({ url: 'newborn://child?childId=child-2' })]);

    expect([...shownActivities].map(({ url }) => url)).toEqual(['newborn://child?childId=child-2']);
  });

  it('ends the activity of a timer that is gone', async () => {
    const { showTimers, describeActivities } = createFixture();
    await showTimers([createTimer()]);

    await showTimers([]);

    expect(describeActivities()).toEqual([]);
  });

  it('leaves one activity per timer after a relaunch', async () => {
    const { showTimers, factory, showFallback, describeActivities } = createFixture();
    await showTimers([createTimer()]);

    await createLiveActivityPresenter(factory, showFallback)([createTimer()]);

    expect(describeActivities()).toEqual(['activity-2: Noa is asleep']);
  });

  it('replaces an activity that iOS ended at its time limit', async () => {
    const { showTimers, shownActivities, describeActivities } = createFixture();
    await showTimers([createTimer()]);
    shownActivities.forEach((activity) => (activity.isActive = false));

    await showTimers([createTimer()]);

    expect(describeActivities()).toEqual(['activity-2: Noa is asleep']);
  });

  it('restores an activity that the user removed', async () => {
    const { showTimers, shownActivities, describeActivities } = createFixture();
    await showTimers([createTimer()]);
    shownActivities.clear();

    await showTimers([createTimer()]);

    expect(describeActivities()).toEqual(['activity-2: Noa is asleep']);
  });
});

describe('createIosWidgetPresenter', () => {
  const timeline = [{ startAt: 5000, content: WIDGET_CONTENTS.newborn }];

  it('gives each widget the dated entries', async () => {
    const updateTimeline = jest.fn();

    await createIosWidgetPresenter([{ updateTimeline }, { updateTimeline }], jest.fn())(timeline);

    const expectedEntries = [{ date: new Date(5000), props: { content: WIDGET_CONTENTS.newborn } }];
    expect(updateTimeline.mock.calls).toMatchObject([[expectedEntries], [expectedEntries]]);
  });

  it('stores nothing that could not be excluded from the backup', async () => {
    const updateTimeline = jest.fn();
    const excludeFromBackup = () => Promise.reject(new Error('no App Group'));

    const delivery = createIosWidgetPresenter([{ updateTimeline }], excludeFromBackup)(timeline);

    await expect(delivery).rejects.toThrow('no App Group');
    expect(updateTimeline).not.toHaveBeenCalled();
  });
});
