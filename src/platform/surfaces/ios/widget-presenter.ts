import type { Widget } from 'expo-widgets';

import type { SurfacePresenter } from '@/services/surface-services';

import { WIDGET_PALETTES } from '../widget-palette';
import type { StatusWidgetProps } from './layout-props';

type TimelineWidget = Pick<Widget<Partial<StatusWidgetProps>>, 'updateTimeline'>;

/** `excludeStorageFromBackup` runs first, because the timelines contain names and times. */
export function createIosWidgetPresenter(
  widgets: readonly TimelineWidget[],
  excludeStorageFromBackup: () => Promise<void>,
): SurfacePresenter['showWidgetTimeline'] {
  return async function showWidgetTimeline(timeline) {
    await excludeStorageFromBackup();
    const entries = timeline.map(({ startAt, content }) => ({
      date: new Date(startAt),
      props: { content, palettes: WIDGET_PALETTES },
    }));
    widgets.forEach((widget) => widget.updateTimeline(entries));
  };
}
