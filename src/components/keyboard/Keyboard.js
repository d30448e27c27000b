import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { OCTAVE_NOTE_COUNT } from '../../domain/keyboardRange.js';
import { getKeyRows } from '../../domain/keyGeometry.js';
import { createKeyTouchTracker } from '../../domain/keyTouches.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import PianoKey from './PianoKey.js';

/** The callbacks are worklets because only a worklet can end a manual gesture. */
function createKeysGesture({ trackTouches, endTouches, endAllTouches }) {
  function handleTouchesPlaced({ changedTouches }) {
    'worklet';
    scheduleOnRN(trackTouches, changedTouches);
  }

  function handleTouchesRemoved({ changedTouches, numberOfTouches }, stateManager) {
    'worklet';
    scheduleOnRN(endTouches, changedTouches);
    if (numberOfTouches === 0) {
      stateManager.end();
    }
  }

  function handleGestureFinalized() {
    'worklet';
    scheduleOnRN(endAllTouches);
  }

  return Gesture.Manual()
    .withTestId('keys')
    .onTouchesDown(handleTouchesPlaced)
    .onTouchesMove(handleTouchesPlaced)
    .onTouchesUp(handleTouchesRemoved)
    .onTouchesCancelled(handleTouchesRemoved)
    .onFinalize(handleGestureFinalized);
}

/** One row of keys for each of `ranges`, lowest at the bottom, played by any number of fingers. */
export default function Keyboard({ ranges, width, height }) {
  const { colors } = useTheme();
  const { startPress, endPress, playShortNote } = useStores().keyboard.getState();
  const playTick = useHaptics();
  const rows = useMemo(() => getKeyRows(ranges, width, height), [ranges, width, height]);

  const startTouchPress = useCallback(
    (touchId, note, velocity) => {
      startPress(touchId, note, velocity);
      playTick();
    },
    [startPress, playTick]
  );
  const tracker = useMemo(
    () => createKeyTouchTracker({ startPress: startTouchPress, endPress }),
    [startTouchPress, endPress]
  );
  const gesture = useMemo(() => createKeysGesture(tracker), [tracker]);

  useLayoutEffect(() => tracker.setRows(rows), [tracker, rows]);
  useEffect(() => tracker.endAllTouches, [tracker]);

  return (
    <View style={{ width, height }}>
      {rows.map(({ top, height: rowHeight, keys }, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, { top, height: rowHeight, backgroundColor: colors.keyBed }]}
        >
          {keys.map((key, keyIndex) => (
            <PianoKey
              key={key.note}
              {...key}
              hasLabel={keyIndex === 0 || key.note % OCTAVE_NOTE_COUNT === 0}
              onActivate={playShortNote}
            />
          ))}
          <View style={[styles.accentLine, { backgroundColor: colors.accent }]} />
        </View>
      ))}
      {/* Touches land on this view, which outlives the keys when the range or the screen changes. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
  },
  accentLine: { height: 2, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
