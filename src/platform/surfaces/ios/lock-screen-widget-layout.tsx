import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  truncationMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { StatusWidgetProps } from './layout-props';

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * refer only to its parameters and to the exports of `@expo/ui`. A placeholder has no props.
 */
export function renderLockScreenWidget(
  { content }: Partial<StatusWidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const clearBackground = containerBackground('clear', 'widget');
  const panel = content?.panels[content.selectedPanelIndex];
  if (!panel) {
    return <Image systemName="sun.horizon" size={20} modifiers={[clearBackground]} />;
  }

  const link = widgetURL(panel.url);
  if (environment.widgetFamily === 'accessoryInline') {
    return <Text modifiers={[clearBackground, link]}>{panel.inlineText}</Text>;
  }

  function renderLine(text: string, index: number): ReactElement {
    const style = font({ size: 14, weight: index === 0 ? 'bold' : 'medium' });
    // Truncating the middle shortens a long name and keeps the state that follows it.
    const fit = [lineLimit(1), minimumScaleFactor(0.8), truncationMode('middle')];
    return <Text modifiers={[style].concat(fit)}>{text}</Text>;
  }

  const fill = frame({ maxWidth: Infinity, alignment: 'leading' });
  return (
    <VStack alignment="leading" spacing={1} modifiers={[fill, clearBackground, link]}>
      {panel.lockScreenLines.map(renderLine)}
    </VStack>
  );
}
