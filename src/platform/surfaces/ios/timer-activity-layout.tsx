import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetPalette } from '../widget-palette';
import type { TimerActivityProps } from './layout-props';

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * refer only to its parameters and to the exports of `@expo/ui`.
 */
export function renderTimerActivity(
  { timer, palettes }: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const symbolNames = { contraction: 'stopwatch', nursing: 'heart', sleep: 'moon' } as const;
  const isDark = timer.isAlwaysDark || environment.colorScheme === 'dark';
  const bannerPalette = isDark ? palettes.dark : palettes.light;
  // The Dynamic Island is black in both themes.
  const islandPalette = palettes.dark;

  function renderSymbol(palette: WidgetPalette, size: number): ReactElement {
    const color = palette.tones[timer.activity].foreground;
    return <Image systemName={symbolNames[timer.activity]} size={size} color={color} />;
  }

  function renderBadge(palette: WidgetPalette): ReactElement {
    const shape = shapes.roundedRectangle({ cornerRadius: 15 });
    const fill = background(palette.tones[timer.activity].background, shape);
    return (
      <VStack modifiers={[frame({ width: 44, height: 44 }), fill]}>
        {renderSymbol(palette, 20)}
      </VStack>
    );
  }

  function renderTexts(palette: WidgetPalette): ReactElement {
    function renderLine(text: string, size: number, weight: 'bold' | 'medium', color: string) {
      const style = [font({ size, weight }), foregroundStyle(color)];
      return <Text modifiers={style.concat(lineLimit(1), minimumScaleFactor(0.85))}>{text}</Text>;
    }
    return (
      <VStack alignment="leading" spacing={2}>
        {renderLine(timer.title, 16, 'bold', palette.text)}
        {renderLine(timer.detail, 14, 'medium', palette.textMuted)}
      </VStack>
    );
  }

  /** A self-updating text takes all the width it is offered, so `width` is fixed. */
  function renderClock(palette: WidgetPalette, size: number, width: number): ReactElement {
    const { clock } = timer;
    const isRunning = clock.status === 'running';
    const modifiers = [
      font({ size, weight: 'medium', design: 'serif' }),
      monospacedDigit(),
      foregroundStyle(isRunning ? palette.tones[timer.activity].foreground : palette.textMuted),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.6),
      frame({ width, alignment: 'trailing' }),
    ];
    if (isRunning) {
      return <Text date={new Date(clock.zeroAt)} dateStyle="timer" modifiers={modifiers} />;
    }
    return <Text modifiers={modifiers}>{clock.text}</Text>;
  }

  return {
    banner: (
      <HStack
        spacing={12}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(bannerPalette.surface)]}
      >
        {renderBadge(bannerPalette)}
        <HStack spacing={0}>
          {renderTexts(bannerPalette)}
          <Spacer minLength={4} />
          {renderClock(bannerPalette, 32, 96)}
        </HStack>
      </HStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 8 })]}>
        {renderTexts(islandPalette)}
        {renderClock(islandPalette, 20, 80)}
      </VStack>
    ),
    compactLeading: renderSymbol(islandPalette, 14),
    compactTrailing: renderClock(islandPalette, 15, 52),
    minimal: renderSymbol(islandPalette, 14),
    expandedLeading: renderBadge(islandPalette),
    expandedTrailing: renderClock(islandPalette, 32, 104),
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 })]}>
        {renderTexts(islandPalette)}
        <Spacer />
      </HStack>
    ),
  };
}
