import { GREEN, type Tone } from './palette';

/** Drawings use a square of this side length and stay inside its inscribed circle. */
export const DRAWING_SIZE = 120;

export type Shape =
  | { kind: 'fill'; path: string; color: string }
  | { kind: 'stroke'; path: string; color: string; width: number }
  | { kind: 'group'; transform: string; shapes: Drawing }
  | { kind: 'clip'; path: string; shapes: Drawing };

/** Shapes in painting order. */
export type Drawing = readonly Shape[];

export function fillPath(color: string, path: string): Shape {
  return { kind: 'fill', path, color };
}

export function strokePath(color: string, width: number, path: string): Shape {
  return { kind: 'stroke', path, color, width };
}

export function transformShapes(transform: string, shapes: Drawing): Shape {
  return { kind: 'group', transform, shapes };
}

/** Returns one copy of `shapes` per item of `transforms`. */
export function repeatShapes(transforms: readonly string[], shapes: Drawing): Shape[] {
  return transforms.map((transform) => transformShapes(transform, shapes));
}

/** Returns one copy of `shapes` per position in `points`, such as `'10,20 30,40'`. */
export function scatterShapes(points: string, shapes: Drawing): Shape[] {
  const transforms = points.split(' ').map((point) => `translate(${point})`);
  return repeatShapes(transforms, shapes);
}

/** Returns `count` copies of `shapes`, evenly rotated around the origin. */
export function repeatRadially(count: number, shapes: Drawing): Shape[] {
  const transforms = Array.from(
    { length: count },
    (_, index) => `rotate(${(360 * index) / count})`,
  );
  return repeatShapes(transforms, shapes);
}

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Fills `path` and leaves a shade of `shadeWidth` at its lower right. `details` are clipped to it. */
export function drawBody(
  tone: Tone,
  shadeWidth: number,
  path: string,
  details: Drawing = [],
): Shape {
  const litArea = transformShapes(`translate(${-shadeWidth} ${-shadeWidth / 2})`, [
    fillPath(tone.base, path),
  ]);
  return { kind: 'clip', path, shapes: [fillPath(tone.shade, path), litArea, ...details] };
}

export function drawHighlight(tone: Tone, path: string): Shape {
  return strokePath(tone.highlight, 3.6, path);
}

/** Draws a dot at each position in `points`, such as `'10,20 30,40'`. */
export function drawDots(color: string, diameter: number, points: string): Shape {
  const segments = points.split(' ').map((point) => `M${point}h0.1`);
  return strokePath(color, diameter, segments.join(''));
}

/** Draws a leaf from its base at `x`, `y`. An `angleDegrees` of 0 points right and -90 points up. */
export function drawLeaf(
  x: number,
  y: number,
  angleDegrees: number,
  length: number,
  tone = GREEN,
): Shape {
  return transformShapes(`translate(${x} ${y}) rotate(${angleDegrees}) scale(${length / 30})`, [
    fillPath(tone.base, 'M0 0C5-11 21-11 30 0C21 11 5 11 0 0z'),
    fillPath(tone.shade, 'M0 0H30C21 11 5 11 0 0z'),
  ]);
}
