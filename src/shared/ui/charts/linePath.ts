import type { Point, Scale } from './scale';

/** The maximum vertical error of the simplified line, in pixels. */
const TOLERANCE = 0.25;

/** Drops the points that a straight segment passes within `tolerance`. Keeps corners and ends. */
export function simplifyLine(points: readonly Point[], tolerance: number): Point[] {
  const vertices = points.slice(0, 1);
  // The slopes from the last vertex that stay within tolerance of every dropped point.
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  for (let index = 1; index < points.length; index++) {
    const origin = vertices[vertices.length - 1]!;
    const point = points[index]!;
    const next = points[index + 1];
    minSlope = Math.max(minSlope, calculateSlope(origin, point, -tolerance));
    maxSlope = Math.min(maxSlope, calculateSlope(origin, point, tolerance));

    const nextSlope = next && calculateSlope(origin, next, 0);
    if (nextSlope === undefined || nextSlope < minSlope || nextSlope > maxSlope) {
      vertices.push(point);
      minSlope = -Infinity;
      maxSlope = Infinity;
    }
  }
  return vertices;
}

function calculateSlope(from: Point, to: Point, valueOffset: number): number {
  return (to[1] + valueOffset - from[1]) / (to[0] - from[0]);
}

/** Returns an SVG path. Skia's cost grows with the vertex count, so the line is simplified. */
export function buildLinePath(points: readonly Point[], scale: Scale): string {
  const pixelsPerValue = scale.y(0) - scale.y(1);
  const coordinates = simplifyLine(points, TOLERANCE / pixelsPerValue).map(
    ([month, value]) => `${scale.x(month).toFixed(1)} ${scale.y(value).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}
