import { findNearestHandle, getHandleChanges } from '../../domain/graphs/graphDrag.js';

/**
 * Returns the callbacks of a graph's pan gesture, which is one undo step.
 * `onActiveChange` receives the x path of the dragged handle, or null when the drag ends.
 */
export function createGraphDrag(patchStore, onActiveChange) {
  let geometry;
  let touchDownPoint;
  let handle;
  let startPatch;
  let draggedPaths = [];

  function handleMove({ x, y }) {
    const offset = { x: x - touchDownPoint.x, y: y - touchDownPoint.y };
    for (const { path, value } of getHandleChanges(handle, startPatch, offset, geometry.area)) {
      patchStore.getState().setParameter(path, value);
    }
  }

  return {
    setGeometry(nextGeometry) {
      geometry = nextGeometry;
    },
    handleTouchDown({ x, y }) {
      touchDownPoint = { x, y };
      handle = findNearestHandle(geometry.handles, touchDownPoint, geometry.area);
    },
    handleStart(event) {
      draggedPaths = [handle.xAxis, handle.yAxis].filter(Boolean).map(({ path }) => path);
      draggedPaths.forEach((path) => patchStore.getState().beginGesture(path));
      startPatch = patchStore.getState().patch;
      handleMove(event);
      onActiveChange(handle.xAxis.path);
    },
    handleMove,
    handleEnd() {
      draggedPaths.splice(0).forEach((path) => patchStore.getState().endGesture(path));
      onActiveChange(null);
    },
  };
}
