import {
  Circle,
  Ellipse,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  padding,
  scaleEffect,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetPanel, WidgetRow } from '@/domain/surfaces/widget-panels';

import type { StatusWidgetProps } from './layout-props';

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * refer only to its parameters and to the exports of `@expo/ui`. A placeholder has no props.
 */
export function renderHomeScreenWidget(
  { content, palettes }: Partial<StatusWidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !palettes) {
    const material = containerBackground({ type: 'material', material: 'regular' }, 'widget');
    return <Image systemName="sun.horizon" size={32} modifiers={[material]} />;
  }

  const symbolNames = {
    nursing: 'heart',
    side: 'arrow.left.arrow.right',
    bottle: 'waterbottle',
    diaper: 'drop',
    contraction: 'stopwatch',
    trimester: 'leaf',
    calendar: 'calendar',
  } as const;
  const isDark = content.isAlwaysDark || environment.colorScheme === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;
  // A tinted Home Screen draws shapes and text in one color, which would hide the text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  function renderText(text: string, size: number, weight: 'medium' | 'bold', color: string) {
    const design = size > 20 ? 'serif' : 'default';
    const style = [font({ size, weight, design }), foregroundStyle(color)];
    return <Text modifiers={style.concat(lineLimit(1), minimumScaleFactor(0.8))}>{text}</Text>;
  }

  /** `scale` is 1 for a sky above three rows, and larger for a taller sky. */
  function renderScene(sky: WidgetPanel['sky'], scale: number): ReactElement {
    // An offset and a scale effect change the drawing but not the size of the stack.
    function renderSunRing(color: string, ringScale: number): ReactElement {
      const size = frame({ width: 24 * scale, height: 24 * scale });
      const position = offset({ x: -7 * scale, y: -2 * scale });
      return (
        <Circle modifiers={[foregroundStyle(color), size, scaleEffect(ringScale), position]} />
      );
    }

    function renderHill(color: string, x: number, y: number): ReactElement {
      const style = [
        foregroundStyle(color),
        frame({ height: 30 * scale }),
        scaleEffect({ x: 1.2, y: 1 }),
      ];
      return <Ellipse modifiers={style.concat(offset({ x, y: y * scale }))} />;
    }

    const colors = palette.scenes[sky];
    const gradient = foregroundStyle({
      type: 'linearGradient',
      colors: [colors.skyTop, colors.skyMiddle, colors.skyBottom],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    });
    const moonOffset = offset({ x: -12 * scale, y: -22 * scale });
    return (
      <ZStack alignment="bottomTrailing" modifiers={[clipped()]}>
        <Rectangle modifiers={[gradient]} />
        {sky === 'day' && renderSunRing(colors.halo, 2.2)}
        {sky === 'day' && renderSunRing(colors.halo, 1.6)}
        {sky === 'day' && renderSunRing(colors.sun, 1)}
        {sky === 'night' && (
          <Image
            systemName="moon.fill"
            size={16 * scale}
            color={colors.moon}
            modifiers={[moonOffset]}
          />
        )}
        {renderHill(colors.farHill, 70, 19)}
        {renderHill(colors.nearHill, -30, 23)}
      </ZStack>
    );
  }

  function renderSky(panel: WidgetPanel, scale: number): ReactElement {
    return (
      <ZStack modifiers={[fill]}>
        {isFullColor && renderScene(panel.sky, scale)}
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[padding({ top: 11, horizontal: 13 }), fill]}
        >
          {renderText(panel.label, 12, 'bold', palette.text)}
          {renderText(panel.headline, scale > 1 ? 28 : 24, 'medium', palette.text)}
          {renderText(panel.caption, 12, 'medium', palette.text)}
        </VStack>
      </ZStack>
    );
  }

  function renderSymbol({ icon }: WidgetRow, size: number, width: number): ReactElement {
    const { foreground } = palette.tones[icon];
    const modifiers = [frame({ width, height: width })];
    return (
      <Image systemName={symbolNames[icon]} size={size} color={foreground} modifiers={modifiers} />
    );
  }

  function renderCompactRow(row: WidgetRow): ReactElement {
    return (
      <HStack spacing={4}>
        {renderSymbol(row, 11, 15)}
        {renderText(row.label, 12, 'medium', palette.textMuted)}
        <Spacer minLength={0} />
        {renderText(row.value, 12, 'bold', palette.text)}
      </HStack>
    );
  }

  function renderWideRow(row: WidgetRow): ReactElement {
    const shape = shapes.roundedRectangle({ cornerRadius: 12 });
    const badge = isFullColor ? [background(palette.tones[row.icon].background, shape)] : [];
    return (
      <Link destination={row.url}>
        <HStack spacing={10}>
          <ZStack modifiers={badge}>{renderSymbol(row, 16, 36)}</ZStack>
          <VStack alignment="leading" spacing={0}>
            {renderText(row.label, 12, 'medium', palette.textMuted)}
            {renderText(row.value, 16, 'bold', palette.text)}
          </VStack>
          <Spacer minLength={0} />
        </HStack>
      </Link>
    );
  }

  function renderCompactPanel(panel: WidgetPanel, rowCount: number): ReactElement {
    const rowsFrame = frame({ height: rowCount * 17, alignment: 'top' });
    return (
      <VStack spacing={0}>
        {renderSky(panel, rowCount > 2 ? 1 : 1.2)}
        <VStack spacing={2} modifiers={[rowsFrame, padding({ top: 6, bottom: 8, horizontal: 13 })]}>
          {panel.rows.map(renderCompactRow)}
        </VStack>
      </VStack>
    );
  }

  function renderBody(panels: WidgetPanel[], selectedPanelIndex: number): ReactElement {
    const selectedPanel = panels[selectedPanelIndex];
    if (!selectedPanel) {
      return (
        <ZStack modifiers={[fill]}>
          {isFullColor && renderScene('day', 1.9)}
          {renderText('Tap to open', 14, 'medium', palette.text)}
        </ZStack>
      );
    }
    if (environment.widgetFamily === 'systemSmall') {
      return renderCompactPanel(selectedPanel, selectedPanel.rows.length);
    }
    if (panels.length === 1) {
      return (
        <HStack spacing={0}>
          {renderSky(selectedPanel, 1.9)}
          <VStack
            spacing={8}
            modifiers={[padding({ horizontal: 14 }), frame({ maxWidth: Infinity })]}
          >
            {selectedPanel.rows.map(renderWideRow)}
          </VStack>
        </HStack>
      );
    }
    const firstIndex = Math.max(0, selectedPanelIndex - 1);
    const shownPanels = panels.slice(firstIndex, firstIndex + 2);
    const rowCount = Math.max(...shownPanels.map(({ rows }) => rows.length));
    return (
      <HStack spacing={2}>
        {shownPanels.map((panel) => (
          <Link key={panel.url} destination={panel.url}>
            {renderCompactPanel(panel, rowCount)}
          </Link>
        ))}
      </HStack>
    );
  }

  const selectedUrl = content.panels[content.selectedPanelIndex]?.url;
  const modifiers = [containerBackground(palette.surface, 'widget')]
    // iOS 16 has no container background.
    .concat(isFullColor ? [background(palette.surface)] : [])
    .concat(selectedUrl ? [widgetURL(selectedUrl)] : []);
  return (
    <ZStack modifiers={modifiers}>{renderBody(content.panels, content.selectedPanelIndex)}</ZStack>
  );
}
