import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme.js';
import {
  getCenteredAnchorNote,
  getFullRange,
  getNotes,
  getVisibleRange,
  isBlackKey,
} from '../../domain/keyboardRange.js';
import { getNoteName } from '../../domain/noteNames.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useMeasuredSize } from '../../hooks/useMeasuredSize.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useVisibleRange } from '../../hooks/useVisibleRange.js';
import AppText from '../ui/AppText.js';
import { getAdjustableProps } from '../ui/getAdjustableProps.js';

const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };
const TRACK_HEIGHT = 28;
const BLACK_KEY_MARK_HEIGHT = 15;
// A narrower window names only its lowest note.
const BOTH_NAMES_MIN_WIDTH = 64;

function createScrollGesture(keyboard, fullRange, noteWidth) {
  function handleMove({ x }) {
    const state = keyboard.getState();
    const { firstNote, lastNote } = getVisibleRange(state);
    const touchedNote = fullRange.firstNote + x / noteWidth;
    state.setAnchorNote(getCenteredAnchorNote(touchedNote, lastNote - firstNote + 1));
  }
  return Gesture.Pan()
    .withTestId('keyboard range')
    .runOnJS(true)
    .minDistance(0)
    .hitSlop(HIT_SLOP)
    .onBegin(handleMove)
    .onUpdate(handleMove);
}

/** A miniature of every reachable key with a window on the visible ones. Touching it scrolls. */
export default function RangeStrip() {
  const { colors } = useTheme();
  const { keyboard } = useStores();
  const [size, handleLayout] = useMeasuredSize();
  const fullRange = useAppStore('keyboard', (state) => getFullRange(state.size));
  const { firstNote, lastNote } = useVisibleRange();
  const notes = getNotes(fullRange);
  const noteWidth = (size?.width ?? 0) / notes.length;
  const gesture = useMemo(
    () => createScrollGesture(keyboard, fullRange, noteWidth).enabled(noteWidth > 0),
    [keyboard, fullRange, noteWidth]
  );

  const getX = (note) => (note - fullRange.firstNote) * noteWidth;
  const marksPath = notes
    .filter(isBlackKey)
    .map((note) => `M${getX(note + 0.5)} 0v${BLACK_KEY_MARK_HEIGHT}`)
    .join('');
  const windowWidth = getX(lastNote + 1) - getX(firstNote);
  const [firstName, lastName] = [firstNote, lastNote].map(getNoteName);
  const windowStyle = {
    left: getX(firstNote),
    width: windowWidth,
    backgroundColor: colors.selected,
    borderColor: colors.accent,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(
          'Keyboard range',
          `${firstName} to ${lastName}`,
          keyboard.getState().shiftOctave
        )}
        hitSlop={HIT_SLOP}
        onLayout={handleLayout}
        style={styles.strip}
      >
        <View style={[styles.track, { backgroundColor: colors.raised }]}>
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Path d={marksPath} stroke={colors.muted} strokeWidth={noteWidth} opacity={0.4} />
          </Svg>
        </View>
        {size && (
          <View style={[styles.window, windowStyle]}>
            <AppText
              variant="value"
              tone="accent"
              allowFontScaling={false}
              numberOfLines={1}
              ellipsizeMode="clip"
              style={styles.names}
            >
              {windowWidth < BOTH_NAMES_MIN_WIDTH ? firstName : `${firstName}–${lastName}`}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: CONTROL_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: 6, overflow: 'hidden' },
  window: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    borderWidth: 1,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { fontSize: 11 },
});
