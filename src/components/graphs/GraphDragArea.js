import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStores } from '../../hooks/useStores.js';
import { createGraphDrag } from './createGraphDrag.js';

/** Covers a graph, and moves the handle nearest to a touch along with the finger. */
export default function GraphDragArea({ handles, area, onActiveChange }) {
  const { patch } = useStores();
  const [drag] = useState(() => createGraphDrag(patch, handles[0].xAxis.path, onActiveChange));

  useEffect(() => drag.setGeometry({ handles, area }), [drag, handles, area]);
  // A graph that disappears during a drag never receives the end of its gesture.
  useEffect(() => drag.endGesture, [drag]);

  return (
    <GestureDetector gesture={drag.gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
