import path from 'node:path';

import type { WidgetContent } from '@/domain/surfaces/widget-timeline';
import { createTimer, WIDGET_CONTENTS } from '@test/surface-examples';
import {
  compileLayout,
  createWidgetRuntime,
  getNodes,
  readSupportedViewTypes,
  type RenderLayout,
} from '@test/widget-runtime';

import { WIDGET_PALETTES } from '../widget-palette';

const homeScreenLayout = compileLayout(
  path.join(__dirname, 'home-screen-widget-layout.tsx'),
  'renderHomeScreenWidget',
);
const lockScreenLayout = compileLayout(
  path.join(__dirname, 'lock-screen-widget-layout.tsx'),
  'renderLockScreenWidget',
);
const activityLayout = compileLayout(
  path.join(__dirname, 'timer-activity-layout.tsx'),
  'renderTimerActivity',
);
const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline'];
let renderLayout: RenderLayout;

beforeAll(() => {
  renderLayout = createWidgetRuntime();
});

function renderWidget(content: WidgetContent | null, widgetFamily: string, environment = {}) {
  const layout = widgetFamily.startsWith('system') ? homeScreenLayout : lockScreenLayout;
  const props = content ? { content, palettes: WIDGET_PALETTES } : {};
  return getNodes(
    renderLayout(layout, props, { widgetFamily, colorScheme: 'light', ...environment }),
  );
}

function renderActivity(timer = createTimer(), colorScheme = 'light') {
  const props = { timer, palettes: WIDGET_PALETTES };
  return renderLayout(activityLayout, props, { colorScheme }) as Record<string, unknown>;
}

function getTexts(nodes: ReturnType<typeof getNodes>): unknown[] {
  return nodes.flatMap(({ props }) => props.text ?? []);
}

function findModifier(nodes: ReturnType<typeof getNodes>, type: string) {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).find(({ $type }) => $type === type);
}

describe.each(FAMILIES)('the %s widget', (family) => {
  it.each(Object.entries({ placeholder: null, ...WIDGET_CONTENTS }))(
    'draws %s with supported views only',
    (_, content) => {
      const types = renderWidget(content, family).map(({ type }) => type);

      expect(types).not.toHaveLength(0);
      expect(readSupportedViewTypes()).toEqual(expect.arrayContaining(types));
    },
  );

  it('opens the selected twin', () => {
    const link = findModifier(renderWidget(WIDGET_CONTENTS.twins, family), 'widgetURL');

    expect(link?.url).toBe('newborn://child?childId=child-2');
  });
});

describe('the texts of a widget', () => {
  it.each([
    ['neutral', 'systemSmall', 'Tap to open'],
    ['pregnancy', 'systemSmall', 'Pregnancy|Week 30|70 days to go|Trimester|Third|Due|Mar 22'],
    ['pregnancy', 'accessoryInline', 'Week 30 · 70 days to go'],
    ['newborn', 'systemMedium', 'Noa|Awake|Since 1:30 PM|Fed|11:10 AM|Next|Left|Diaper|1:35 PM'],
    ['newborn', 'accessoryRectangular', 'Noa · Awake|Fed 11:10 AM · Next Left|Diaper 1:35 PM'],
    ['twins', 'systemSmall', 'Eli|Asleep|Since 1:23 PM|Fed|12:40 PM|Diaper|Sun 10:50 PM'],
  ] as const)('for %s in %s are %s', (contentName, family, expectedTexts) => {
    expect(getTexts(renderWidget(WIDGET_CONTENTS[contentName], family)).join('|')).toBe(
      expectedTexts,
    );
  });
});

describe('the Home Screen widget', () => {
  it('links each twin’s half to that twin', () => {
    const nodes = renderWidget(WIDGET_CONTENTS.twins, 'systemMedium');

    expect(nodes.flatMap(({ props }) => props.destination ?? [])).toEqual([
      'newborn://child?childId=child-1',
      'newborn://child?childId=child-2',
    ]);
  });

  it.each([
    ['light', false, '#FFFFFF'],
    ['dark', false, '#1C1822'],
    ['light', true, '#1C1822'],
  ])(
    'in the %s scheme with isAlwaysDark %s has the background %s',
    (colorScheme, isAlwaysDark, color) => {
      const nodes = renderWidget({ ...WIDGET_CONTENTS.newborn, isAlwaysDark }, 'systemSmall', {
        colorScheme,
      });

      expect(findModifier(nodes, 'containerBackground')?.style).toEqual({ type: 'color', color });
    },
  );

  it('has no sky behind its text on a tinted Home Screen', () => {
    const nodes = renderWidget(WIDGET_CONTENTS.newborn, 'systemSmall', {
      widgetRenderingMode: 'accented',
    });

    expect(nodes.map(({ type }) => type)).not.toContain('RectangleView');
  });
});

describe('the Live Activity', () => {
  it.each(['contraction', 'nursing', 'sleep'] as const)(
    'draws %s with supported views only',
    (activity) => {
      const types = getNodes(Object.values(renderActivity(createTimer({ activity })))).map(
        ({ type }) => type,
      );

      expect(types).not.toHaveLength(0);
      expect(readSupportedViewTypes()).toEqual(expect.arrayContaining(types));
    },
  );

  it.each(['banner', 'compactTrailing', 'expandedTrailing'])(
    'has a self-updating clock in %s',
    (section) => {
      const sections = renderActivity(createTimer({ clock: { status: 'running', zeroAt: 5000 } }));

      expect(getNodes(sections[section]).at(-1)?.props).toMatchObject({
        date: 5000,
        dateStyle: 'timer',
      });
    },
  );

  it('shows a paused clock as text', () => {
    const { banner } = renderActivity(createTimer({ clock: { status: 'paused', text: '5:14' } }));

    expect(getTexts(getNodes(banner))).toEqual(['Noa is asleep', 'Since 1:23 PM', '5:14']);
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#1C1822'],
  ])('in the %s scheme has the background %s', (colorScheme, color) => {
    const { banner } = renderActivity(createTimer(), colorScheme);

    expect(findModifier(getNodes(banner), 'activityBackgroundTint')?.color).toBe(color);
  });

  it('fits in the 4 KB that ActivityKit allows, with its props encoded twice', () => {
    const timer = createTimer({ title: `${'諾'.repeat(40)} is asleep` });

    const encodedState = JSON.stringify(JSON.stringify({ timer, palettes: WIDGET_PALETTES }));

    expect(Buffer.byteLength(encodedState)).toBeLessThan(3500);
  });
});
