import { curveLinearClosed, line } from 'd3-shape';

const getPolygonPath = line().curve(curveLinearClosed);

/** Returns SVG path data. Skia's `CornerPathEffect` rounds the corners of any number of these. */
export function getRectanglePath(left: number, top: number, width: number, height: number): string {
  const path = getPolygonPath([
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ]);
  return path ?? '';
}
