import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../../constants/theme.js';

const DEFAULT_HIT_SLOP = (MIN_TOUCH_SIZE - CONTROL_HEIGHT) / 2;
const MAX_PRESS_DISTANCE = 20;
const MAX_PRESS_DURATION_MS = 60000;
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Android reports Enter or Space on a focused view as a click that has no pointer. */
function isAndroidKeyClick({ nativeEvent, target, currentTarget }) {
  return Platform.OS === 'android' && !nativeEvent.pointerType && target === currentTarget;
}

/**
 * The base of every tappable control. It uses a gesture so that it responds while other fingers
 * hold keys; on Android, Pressable receives no touch that begins after another one.
 */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isBusy,
  isSelected,
  hitSlop = DEFAULT_HIT_SLOP,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...viewProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .enabled(!isDisabled)
        .hitSlop(hitSlop)
        .maxDistance(MAX_PRESS_DISTANCE)
        .maxDuration(MAX_PRESS_DURATION_MS)
        .shouldCancelWhenOutside(false)
        .onBegin(() => {
          onPressIn?.();
          setIsPressed(true);
        })
        .onStart(() => onPress?.())
        .onFinalize(() => {
          onPressOut?.();
          setIsPressed(false);
        }),
    [hitSlop, isDisabled, onPress, onPressIn, onPressOut]
  );
  const selectionProp = CHECKABLE_ROLES.includes(role) ? 'aria-checked' : 'aria-selected';

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        accessible
        accessibilityRole={role}
        accessibilityLabel={label}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => !isDisabled && onPress?.()}
        onClick={(event) => !isDisabled && isAndroidKeyClick(event) && onPress?.()}
        aria-busy={isBusy}
        aria-disabled={isDisabled}
        {...{ [selectionProp]: isSelected }}
        focusable={!isDisabled}
        hitSlop={hitSlop}
        // Claiming the touch keeps an enclosing ScrollView from treating it as a tap on nothing.
        onStartShouldSetResponder={() => !isDisabled}
        style={[
          styles.base,
          style,
          isDisabled && !isBusy ? styles.disabled : isPressed && styles.pressed,
        ]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  base: { cursor: 'pointer' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4, cursor: 'auto' },
});
