import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADII, withOpacity } from '../../constants/theme.js';
import { STRIP_GAP } from '../../domain/dockLayout.js';
import { clampNumber } from '../../domain/parameterValue.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import { getAdjustableProps } from '../ui/getAdjustableProps.js';

const TOP_INSET = 10;
// Leaves room for the label below the thumb's lowest position.
const BOTTOM_INSET = 26;
const THUMB_HEIGHT = 6;
const HIT_SLOP = { left: STRIP_GAP / 2, right: STRIP_GAP / 2 };
const ACCESSIBILITY_STEP = 0.25;

/** Bend follows the distance dragged, so touching its strip anywhere starts in tune. */
function createBendGesture(travel, onChange) {
  return Gesture.Pan()
    .onUpdate(({ translationY }) => onChange(clampNumber((-2 * translationY) / travel, -1, 1)))
    .onFinalize(() => onChange(0));
}

function createPositionGesture(travel, onChange) {
  const handleMove = ({ y }) => onChange(clampNumber(1 - (y - TOP_INSET) / travel, 0, 1));
  return Gesture.Pan().onBegin(handleMove).onUpdate(handleMove);
}

/** A vertical strip. `value` is in 0..1, or in -1..1 and returning to 0 if `isSpringLoaded`. */
export default function ExpressionStrip({
  label,
  name,
  isSpringLoaded = false,
  value,
  onChange,
  width,
  height,
}) {
  const { colors } = useTheme();
  const travel = height - TOP_INSET - BOTTOM_INSET;
  const min = isSpringLoaded ? -1 : 0;
  const getY = (stripValue) => TOP_INSET + ((1 - stripValue) / (1 - min)) * travel;
  const gesture = useMemo(() => {
    const createGesture = isSpringLoaded ? createBendGesture : createPositionGesture;
    return createGesture(travel, onChange)
      .withTestId(name)
      .runOnJS(true)
      .minDistance(0)
      .hitSlop(HIT_SLOP);
  }, [name, isSpringLoaded, travel, onChange]);

  // A screen change can unmount the strip under a finger, before its gesture ends.
  useEffect(() => (isSpringLoaded ? () => onChange(0) : undefined), [isSpringLoaded, onChange]);

  const fillStyle = {
    top: getY(Math.max(value, 0)),
    height: Math.abs(getY(value) - getY(0)),
    backgroundColor: withOpacity(colors.modulation, 0.25),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(name, `${Math.round(value * 100)}%`, (direction) =>
          onChange(clampNumber(value + direction * ACCESSIBILITY_STEP, min, 1))
        )}
        hitSlop={HIT_SLOP}
        style={[
          styles.strip,
          { width, height, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View style={[styles.groove, { height: travel, backgroundColor: colors.border }]} />
        <View style={[styles.bar, fillStyle]} />
        <View
          style={[
            styles.bar,
            styles.thumb,
            { top: getY(value) - THUMB_HEIGHT / 2, backgroundColor: colors.modulation },
          ]}
        />
        <AppText variant="label" allowFontScaling={false} style={styles.label}>
          {label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { borderWidth: 1, borderRadius: RADII.control, alignItems: 'center' },
  groove: { marginTop: TOP_INSET, width: 2, borderRadius: 1 },
  bar: { position: 'absolute', left: 4, right: 4 },
  thumb: { height: THUMB_HEIGHT, borderRadius: THUMB_HEIGHT / 2 },
  label: { marginTop: 'auto', marginBottom: 3, fontSize: 9, letterSpacing: 0.2 },
});
