/** A curve is a list of `{ x, y }` points in 0..1, with y increasing upwards. */

/** Returns the curve of `getY(x)` for `segmentCount + 1` evenly spaced values of x. */
export function sampleCurve(getY, segmentCount) {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = index / segmentCount;
    return { x, y: getY(x) };
  });
}

/** Maps a value in -1..1 to 0..1. */
export function toUnipolar(value) {
  return (value + 1) / 2;
}

/** Converts a curve point to view coordinates inside `area` (`{ left, top, width, height }`). */
export function toViewPoint({ x, y }, area) {
  return { x: area.left + x * area.width, y: area.top + (1 - y) * area.height };
}

/** Returns the SVG path that draws `points` inside `area`. */
export function toSvgPath(points, area) {
  const coordinates = points.map((point) => {
    const { x, y } = toViewPoint(point, area);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${coordinates.join('L')}`;
}
