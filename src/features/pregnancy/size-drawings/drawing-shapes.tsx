import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { dimColor } from './palette';
import type { Drawing, Shape } from './shapes';

function DrawingShape({ shape }: { shape: Shape }): ReactElement {
  const { isDark } = useTheme();
  const clipId = `clip${useId().replace(/\W/g, '')}`;

  switch (shape.kind) {
    case 'fill':
      return <Path d={shape.path} fill={isDark ? dimColor(shape.color) : shape.color} />;
    case 'stroke':
      return (
        <Path
          d={shape.path}
          fill="none"
          stroke={isDark ? dimColor(shape.color) : shape.color}
          strokeWidth={shape.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'group':
      return (
        <G transform={shape.transform}>
          <DrawingShapes drawing={shape.shapes} />
        </G>
      );
    case 'clip':
      return (
        <G>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={shape.path} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            <DrawingShapes drawing={shape.shapes} />
          </G>
        </G>
      );
  }
}

/** Renders `drawing` inside an `Svg`. */
export function DrawingShapes({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <>
      {drawing.map((shape, index) => (
        <DrawingShape key={index} shape={shape} />
      ))}
    </>
  );
}
