import { Canvas, Path } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Text } from '../text';
import type { AxisLabel } from './axis';

const MAXIMUM_LABEL_SCALE = 1.25;
const LABEL_HEIGHT = 16;
const X_LABEL_WIDTH = 72;
/** The mean advance of a footnote character, from which a label's width is estimated. */
const CHARACTER_WIDTH = 6.8;

export interface PlotSize {
  width: number;
  height: number;
}

interface ChartFrameProps {
  height: number;
  xLabels: readonly AxisLabel[];
  yLabels: readonly AxisLabel[];
  yAxisSide?: 'left' | 'right';
  /** Draws a line across the plot at each y-axis label. */
  hasGridLines?: boolean;
  /** Returns the Skia elements of the plot. They cannot read React contexts such as the theme. */
  renderPlot: (size: PlotSize) => ReactNode;
  /** Covers the plot. It must provide the chart's text equivalent; the frame has none. */
  children: ReactNode;
}

function getGridPath(yLabels: readonly AxisLabel[], { width, height }: PlotSize): string {
  return yLabels
    .map(({ position }) => `M0 ${(1 - position) * (height - 1) + 0.5}H${width}`)
    .join('');
}

/** One Skia canvas as wide as its parent allows, with axis labels in native text. */
export function ChartFrame({
  height,
  xLabels,
  yLabels,
  yAxisSide = 'right',
  hasGridLines = true,
  renderPlot,
  children,
}: ChartFrameProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const [width, setWidth] = useState(0);
  const labelScale = Math.min(Math.max(fontScale, 1), MAXIMUM_LABEL_SCALE);
  const labelHeight = LABEL_HEIGHT * labelScale;
  const characterCount = Math.max(0, ...yLabels.map(({ text }) => text.length));
  const yAxisWidth = characterCount * CHARACTER_WIDTH * labelScale + SPACING.md;
  const labelProps = { variant: 'footnote', color: 'textMuted', maximumScale: labelScale } as const;

  /** Without a y-axis on the left, the first label moves right to stay inside its card. */
  function getLabelCenter({ position, text }: AxisLabel): number {
    const halfWidth = (text.length * CHARACTER_WIDTH * labelScale) / 2;
    const minimumCenter = yAxisSide === 'left' ? 0 : halfWidth - SPACING.sm;
    return Math.max(position * width, minimumCenter);
  }

  return (
    <View style={{ flexDirection: yAxisSide === 'right' ? 'row' : 'row-reverse' }}>
      <View style={styles.plotColumn}>
        <View
          style={{ height }}
          // A hidden tab reports a width of 0, which would discard the canvas.
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
          }
        >
          {width > 0 && (
            <View aria-hidden style={styles.canvasContainer}>
              <Canvas style={{ width, height }}>
                {hasGridLines && (
                  <Path
                    path={getGridPath(yLabels, { width, height })}
                    style="stroke"
                    strokeWidth={1}
                    color={colors.border}
                  />
                )}
                {renderPlot({ width, height })}
              </Canvas>
            </View>
          )}
          {children}
        </View>
        <View aria-hidden style={{ height: labelHeight, marginTop: SPACING.sm }}>
          {xLabels.map(({ position, text }) => (
            <Text
              key={position}
              {...labelProps}
              align="center"
              style={[
                styles.xLabel,
                { left: getLabelCenter({ position, text }) - X_LABEL_WIDTH / 2 },
              ]}
            >
              {text}
            </Text>
          ))}
        </View>
      </View>
      <View aria-hidden style={{ width: yAxisWidth }}>
        {yLabels.map(({ position, text }) => (
          <Text
            key={position}
            {...labelProps}
            align={yAxisSide}
            numberOfLines={1}
            style={[styles.yLabel, { top: (1 - position) * height - labelHeight / 2 }]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotColumn: { flex: 1 },
  canvasContainer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH },
  yLabel: { position: 'absolute', left: 0, right: 0 },
});
