import { toViewPoint } from '../curvePath.js';
import { fromNormalizedValue, getParameter, toNormalizedValue } from '../parameterValue.js';
import { getPatchValue } from '../patch.js';

/** Returns the handle nearest to `point`; of handles that coincide, the last one. */
export function findNearestHandle(handles, point, area) {
  const getDistance = (handle) => {
    const { x, y } = toViewPoint(handle, area);
    return Math.hypot(x - point.x, y - point.y);
  };
  return handles.reduce((nearest, handle) =>
    getDistance(handle) <= getDistance(nearest) ? handle : nearest
  );
}

/** Returns the `{ path, value }` changes that move `handle` by `offset` points from `startPatch`. */
export function getHandleChanges({ xAxis, yAxis }, startPatch, offset, area) {
  return [
    { axis: xAxis, distance: offset.x / area.width },
    { axis: yAxis, distance: -offset.y / area.height },
  ]
    .filter(({ axis }) => axis)
    .map(({ axis: { path, span }, distance }) => {
      const parameter = getParameter(path);
      const startValue = getPatchValue(startPatch, path);
      const position = toNormalizedValue(parameter, startValue) + distance / span;
      return {
        path,
        value: distance === 0 ? startValue : fromNormalizedValue(parameter, position),
      };
    });
}
