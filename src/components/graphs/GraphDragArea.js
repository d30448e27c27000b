import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStores } from '../../hooks/useStores.js';
import { createGraphDrag } from './createGraphDrag.js';

const DRAG_THRESHOLD = 2;

/** Covers a graph, and moves the handle nearest to a touch along with the finger. */
export default function GraphDragArea({ handles, area, onActiveChange }) {
  const { patch } = useStores();
  const gestureId = `${handles[0].xAxis.path} graph`;
  const drag = useMemo(() => createGraphDrag(patch, onActiveChange), [patch, onActiveChange]);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(gestureId)
        .runOnJS(true)
        .minDistance(DRAG_THRESHOLD)
        .maxPointers(1)
        .onBegin(drag.handleTouchDown)
        .onStart(drag.handleStart)
        .onUpdate(drag.handleMove)
        .onEnd(drag.handleEnd),
    [drag, gestureId]
  );

  useEffect(() => drag.setGeometry({ handles, area }), [drag, handles, area]);
  // A graph that disappears during a drag never receives the end of its gesture.
  useEffect(() => drag.handleEnd, [drag]);

  // Every render of a GestureDetector reconfigures its native gesture, so the element is reused.
  return useMemo(
    () => (
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    ),
    [gesture]
  );
}
