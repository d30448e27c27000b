import { findNearestHandle, getHandleChanges } from '../../domain/graphs/graphDrag.js';

/**
 * Returns the callbacks of a graph's pan gesture, which is the undo step `gestureId`.
 * `onActiveChange` receives the x path of the dragged handle, or null when the drag ends.
 */
export function createGraphDrag(patchStore, gestureId, onActiveChange) {
  let geometry;
  let touchDownPoint;
  let handle;
  let startPatch;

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
      patchStore.getState().beginGesture(gestureId);
      startPatch = patchStore.getState().patch;
      handleMove(event);
      onActiveChange(handle.xAxis.path);
    },
    handleMove,
    handleEnd() {
      patchStore.getState().endGesture(gestureId);
      onActiveChange(null);
    },
  };
}
