import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  type RequestWidgetUpdateProps,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/surfaces/widget-timeline';
import { createFakeClock } from '@test/fake-clock';
import { WIDGET_CONTENTS } from '@test/surface-examples';

import { createAndroidWidgets, type TimelineFile } from './android-widgets';

interface WidgetProps {
  children?: ReactElement<WidgetProps> | ReactElement<WidgetProps>[];
  text?: string;
  style?: { backgroundColor?: string };
  clickActionData?: { uri: string };
}

const PRIMITIVES: unknown[] = [FlexWidget, OverlapWidget, SvgWidget, TextWidget];

/** Expands components as the library does and returns the primitives' props, depth first. */
function getPrimitiveProps({ type, props }: ReactElement<WidgetProps>): WidgetProps[] {
  if (!PRIMITIVES.includes(type)) {
    return getPrimitiveProps((type as (props: WidgetProps) => ReactElement<WidgetProps>)(props));
  }
  return [props, ...[props.children ?? []].flat(2).filter(Boolean).flatMap(getPrimitiveProps)];
}

function createWidgetInfo(width = 340): WidgetInfo {
  const screenInfo = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };
  return { widgetName: 'HomeScreenWidget', widgetId: 1, width, height: 180, screenInfo };
}

function createTimelineFile(): TimelineFile {
  let storedText: string | null = null;
  return {
    get exists() {
      return storedText !== null;
    },
    textSync: () => storedText ?? '',
    write: (text) => void (storedText = text),
  };
}

function createFixture(width?: number, timelineFile = createTimelineFile(), now = 0) {
  const renderWidget = jest.fn<void, [WidgetRepresentation]>();
  const widgetInfo = createWidgetInfo(width);
  async function requestUpdate(request: RequestWidgetUpdateProps): Promise<void> {
    renderWidget(await request.renderWidget(widgetInfo));
  }
  const widgets = createAndroidWidgets(requestUpdate, timelineFile, createFakeClock(now));
  function getDrawnProps(scheme: 'light' | 'dark' = 'light'): WidgetProps[] {
    const representation = renderWidget.mock.lastCall?.[0] as Record<
      string,
      ReactElement<WidgetProps>
    >;
    return getPrimitiveProps(representation[scheme]!);
  }
  return {
    ...widgets,
    timelineFile,
    getDrawnProps,
    getDrawnText: () =>
      getDrawnProps()
        .flatMap(({ text }) => text ?? [])
        .join('|'),
    showContent: (content: WidgetContent) => widgets.showWidgetTimeline([{ startAt: 0, content }]),
    runBackgroundTask: () =>
      widgets.handleWidgetTask({ widgetInfo, widgetAction: 'WIDGET_UPDATE', renderWidget }),
  };
}

describe('the Android widget', () => {
  it.each([
    ['neutral', 340, 'Tap to open'],
    ['pregnancy', 160, 'Pregnancy|Week 30|70 days to go|Trimester|Third|Due|Mar 22'],
    ['newborn', 340, 'Noa|Awake|Since 1:30 PM|Fed|11:10 AM|Next|Left|Diaper|1:35 PM'],
    ['twins', 160, 'Eli|Asleep|Since 1:23 PM|Fed|12:40 PM|Diaper|Sun 10:50 PM'],
  ] as const)('shows %s at width %s as %s', async (contentName, width, expectedText) => {
    const { showContent, getDrawnText } = createFixture(width);

    await showContent(WIDGET_CONTENTS[contentName]);

    expect(getDrawnText()).toBe(expectedText);
  });

  it('links each twin’s column to that twin', async () => {
    const { showContent, getDrawnProps } = createFixture();

    await showContent(WIDGET_CONTENTS.twins);

    expect(getDrawnProps().flatMap(({ clickActionData }) => clickActionData?.uri ?? [])).toEqual([
      'newborn://child?childId=child-1',
      'newborn://child?childId=child-2',
    ]);
  });

  it.each([
    ['light', false, '#FFFFFF'],
    ['dark', false, '#1C1822'],
    ['light', true, '#1C1822'],
  ] as const)(
    'in the %s scheme with isAlwaysDark %s has the background %s',
    async (scheme, isAlwaysDark, color) => {
      const { showContent, getDrawnProps } = createFixture();

      await showContent({ ...WIDGET_CONTENTS.newborn, isAlwaysDark });

      expect(getDrawnProps(scheme)[0]?.style?.backgroundColor).toBe(color);
    },
  );
});

describe('the background task', () => {
  it('draws the entry of the stored timeline that applies now', async () => {
    const { showWidgetTimeline, timelineFile } = createFixture();
    await showWidgetTimeline([
      { startAt: 0, content: WIDGET_CONTENTS.neutral },
      { startAt: 1000, content: WIDGET_CONTENTS.pregnancy },
      { startAt: 2000, content: WIDGET_CONTENTS.newborn },
    ]);
    const laterProcess = createFixture(160, timelineFile, 1500);

    await laterProcess.runBackgroundTask();

    expect(laterProcess.getDrawnText()).toContain('Week 30');
  });

  it('draws the neutral widget before the first launch', async () => {
    const { runBackgroundTask, getDrawnText } = createFixture();

    await runBackgroundTask();

    expect(getDrawnText()).toBe('Tap to open');
  });
});
