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
  function synchronizeSurfaces(data: AppData, now = DEFAULT_NOW): Promise<void> {
    synchronizer.synchronizeSurfaces(data, DEFAULT_FORMATTER, now);
    return waitForDeliveries();
  }
  function getDeliveredCaptions() {
    return showWidgetTimeline.mock.calls.map(
      ([timeline]) => timeline[0]?.content.panels[0]?.caption,
    );
  }
  return {
    synchronizer,
    synchronizeSurfaces,
    showWidgetTimeline,
    showTimers,
    onError,
    getDeliveredCaptions,
  };
}

describe('createSurfaceSynchronizer', () => {
  it('delivers an empty surface at launch, to remove what an earlier process left', async () => {
    const { synchronizeSurfaces, showTimers } = createFixture();

    await synchronizeSurfaces(createPregnancy());

    expect(showTimers.mock.calls).toEqual([[[]]]);
  });

  it('skips a surface that has not changed a minute later', async () => {
    const { synchronizeSurfaces, getDeliveredCaptions } = createFixture();
    await synchronizeSurfaces(createPregnancy());

    await synchronizeSurfaces(createPregnancy(), DEFAULT_NOW + 60_000);

    expect(getDeliveredCaptions()).toEqual(['70 days to go']);
  });

  it('delivers an unchanged surface after invalidate', async () => {
    const { synchronizer, synchronizeSurfaces, getDeliveredCaptions } = createFixture();
    await synchronizeSurfaces(createPregnancy());

    synchronizer.invalidate();
    await synchronizeSurfaces(createPregnancy());

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '70 days to go']);
  });

  it('delivers only the last change that arrived during a delivery', async () => {
    const { synchronizeSurfaces, getDeliveredCaptions } = createFixture();

    await Promise.all(
      ['2027-03-22', '2027-03-23', '2027-03-24'].map((dueDate) =>
        synchronizeSurfaces(createPregnancy(dueDate)),
      ),
    );

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '72 days to go']);
  });

  it('reports a failed delivery', async () => {
    const { synchronizeSurfaces, showWidgetTimeline, onError } = createFixture();
    showWidgetTimeline.mockRejectedValueOnce(new Error('widget failure'));

    await synchronizeSurfaces(createPregnancy());

    expect(onError.mock.calls).toEqual([[new Error('widget failure')]]);
  });

  it('retries a failed delivery at the next change of state', async () => {
    const { synchronizeSurfaces, showWidgetTimeline, getDeliveredCaptions } = createFixture();
    showWidgetTimeline.mockRejectedValueOnce(new Error('widget failure'));
    await synchronizeSurfaces(createPregnancy());

    await synchronizeSurfaces(createPregnancy());

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '70 days to go']);
  });

  it('updates the widgets while the timer delivery hangs', async () => {
    const { synchronizeSurfaces, showTimers, getDeliveredCaptions } = createFixture();
    showTimers.mockReturnValue(new Promise(() => undefined));
    await synchronizeSurfaces(createPregnancy());

    await synchronizeSurfaces(createPregnancy('2027-03-23'));

    expect(getDeliveredCaptions()).toEqual(['70 days to go', '71 days to go']);
  });
});
