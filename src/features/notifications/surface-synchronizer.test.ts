import type { AppData } from '@/domain/app-data';
import { createFakeSurfaceServices } from '@dev/fakes/fake-surface-services';
import { createProfile } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createAppData, DEFAULT_FORMATTER } from '@test/surface-examples';

import { createSurfaceSynchronizer } from './surface-synchronizer';

function createPregnancy(dueDate = '2027-03-22'): AppData {
  return createAppData({ profile: createProfile({ dueDate }) });
}

function waitForDeliveries(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function createFixture() {
  const presenter = createFakeSurfaceServices().surfacePresenter;
  const showWidgetTimeline = jest.spyOn(presenter, 'showWidgetTimeline');
  const showTimers = jest.spyOn(presenter, 'showTimers');
  const onError = jest.fn();
  const synchronizer = createSurfaceSynchronizer(presenter, onError);
  function synchronize(data: AppData, now = DEFAULT_NOW): Promise<void> {
    synchronizer.synchronize(data, DEFAULT_FORMATTER, now);
    return waitForDeliveries();
  }
  function getDeliveredCaptions() {
    return showWidgetTimeline.mock.calls.map(
      ([timeline]) => timeline[0]?.content.panels[0]?.caption,
    );
  }
  return {
    synchronizer,
    synchronize,
    showWidgetTimeline,
    showTimers,
    onError,
    getDeliveredCaptions,
  };
}

describe('createSurfaceSynchronizer', () => {
  it('delivers an empty surface at launch, to remove what an earlier process left', async () => {
    const { synchronize, showTimers } = createFixture();

    await synchronize(createPregnancy());

    expect(showTimers.mock.calls).toEqual([[[]]]);
  });

  it('skips a surface that has not changed a minute later', async () => {
    const { synchronize, getDeliveredCaptions } = createFixture();
    await synchronize(createPregnancy());

    await synchronize(createPregnancy(), DEFAULT_NOW + 60_000);

    expect(getDeliveredCaptions()).toEqual(['70 days to go']);
  });

  it('delivers an unchanged surface after invalidate', async () => {
    const { synchronizer, synchronize, getDeliveredCaptions } = createFixture();
    await synchronize(createPregnancy());

    synchronizer.invalidate();
    await synchronize(createPregnancy());

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '70 days to go']);
  });

  it('delivers only the last change that arrived during a delivery', async () => {
    const { synchronize, getDeliveredCaptions } = createFixture();

    await Promise.all(
      ['2027-03-22', '2027-03-23', '2027-03-24'].map((dueDate) =>
        synchronize(createPregnancy(dueDate)),
      ),
    );

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '72 days to go']);
  });

  it('reports a failed delivery', async () => {
    const { synchronize, showWidgetTimeline, onError } = createFixture();
    showWidgetTimeline.mockRejectedValueOnce(new Error('widget failure'));

    await synchronize(createPregnancy());

    expect(onError.mock.calls).toEqual([[new Error('widget failure')]]);
  });

  it('retries a failed delivery at the next change of state', async () => {
    const { synchronize, showWidgetTimeline, getDeliveredCaptions } = createFixture();
    showWidgetTimeline.mockRejectedValueOnce(new Error('widget failure'));
    await synchronize(createPregnancy());

    await synchronize(createPregnancy());

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '70 days to go']);
  });

  it('updates the widgets while the timer delivery hangs', async () => {
    const { synchronize, showTimers, getDeliveredCaptions } = createFixture();
    showTimers.mockReturnValue(new Promise(() => undefined));
    await synchronize(createPregnancy());

    await synchronize(createPregnancy('2027-03-23'));

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '71 days to go']);
  });
});
