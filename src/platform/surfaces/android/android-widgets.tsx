import type {
  requestWidgetUpdate,
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandler,
} from 'react-native-android-widget';

import { findWidgetContent, type WidgetTimelineEntry } from '@/domain/surfaces/widget-timeline';
import type { Clock } from '@/services/clock';
import type { SurfacePresenter } from '@/services/surface-services';

import { HOME_SCREEN_WIDGET_NAME } from '../widget-names';
import { WIDGET_PALETTES } from '../widget-palette';
import { HomeScreenWidget } from './home-screen-widget';

/** The part of expo-file-system's `File` that stores the timeline. */
export interface TimelineFile {
  readonly exists: boolean;
  textSync: () => string;
  write: (text: string) => void;
}

export interface AndroidWidgets extends Pick<SurfacePresenter, 'showWidgetTimeline'> {
  /** Draws a widget when it is added or resized, and every 30 minutes, even with the app closed. */
  handleWidgetTask: WidgetTaskHandler;
}

/**
 * Android has no widget timeline, so it is stored in `timelineFile` for the background task. The
 * task does not open the database, which the app may have open in the same JavaScript runtime.
 */
export function createAndroidWidgets(
  requestUpdate: typeof requestWidgetUpdate,
  timelineFile: TimelineFile,
  clock: Clock,
): AndroidWidgets {
  function renderTimeline(
    timeline: readonly WidgetTimelineEntry[],
    { width, height }: WidgetInfo,
  ): WidgetRepresentation {
    const content = findWidgetContent(timeline, clock.getNow());
    const { light, dark } = WIDGET_PALETTES;
    const props = { content, width, height };
    return {
      light: <HomeScreenWidget {...props} palette={content.isAlwaysDark ? dark : light} />,
      dark: <HomeScreenWidget {...props} palette={dark} />,
    };
  }

  return {
    async showWidgetTimeline(timeline) {
      timelineFile.write(JSON.stringify(timeline));
      await requestUpdate({
        widgetName: HOME_SCREEN_WIDGET_NAME,
        renderWidget: (widgetInfo) => renderTimeline(timeline, widgetInfo),
      });
    },
    async handleWidgetTask({ widgetInfo, renderWidget }) {
      const timeline = timelineFile.exists ? JSON.parse(timelineFile.textSync()) : [];
      renderWidget(renderTimeline(timeline, widgetInfo));
    },
  };
}
