import { Gesture } from 'react-native-gesture-handler';
import { findNearestHandle, getHandleChanges } from '../../domain/graphs/graphDrag.js';

const DRAG_THRESHOLD = 2;

/**
 * Returns the pan gesture of the graph whose first handle moves `path`. `onActiveChange` receives
 * the x path of the dragged handle, or null when the drag ends.
 */
export function createGraphDrag(patchStore, path, onActiveChange) {
  const gestureId = `${path} graph`;
  let geometry;
  let touchDownPoint;
  let handle;
  let startPatch;

  function handleMove({ x, y }) {
    const offset = { x: x - touchDownPoint.x, y: y - touchDownPoint.y };
    for (const change of getHandleChanges(handle, startPatch, offset, geometry.area)) {
      patchStore.getState().setParameter(change.path, change.value);
    }
  }

  const endGesture = () => patchStore.getState().endGesture(gestureId);

  const gesture = Gesture.Pan()
    .withTestId(gestureId)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      touchDownPoint = { x, y };
      handle = findNearestHandle(geometry.handles, touchDownPoint, geometry.area);
    })
    .onStart((event) => {
      patchStore.getState().beginGesture(gestureId);
      startPatch = patchStore.getState().patch;
      handleMove(event);
      onActiveChange(handle.xAxis.path);
    })
    .onUpdate(handleMove)
    .onEnd(() => {
      endGesture();
      onActiveChange(null);
    });

  return {
    gesture,
    endGesture,
    setGeometry(nextGeometry) {
      geometry = nextGeometry;
    },
  };
}
