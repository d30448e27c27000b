import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../../constants/theme.js';

const DEFAULT_HIT_SLOP = (MIN_TOUCH_SIZE - CONTROL_HEIGHT) / 2;
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/**
 * The base of every tappable control. Gesture Handler's Pressable responds while other fingers hold
 * keys; React Native's own sends every finger to the view that the first one touched.
 */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isSelected,
  style,
  ...pressableProps
}) {
  const selectionProp = CHECKABLE_ROLES.includes(role) ? 'aria-checked' : 'aria-selected';
  return (
    <Pressable
      accessibilityRole={role}
      accessibilityLabel={label}
      aria-disabled={isDisabled}
      {...{ [selectionProp]: isSelected }}
      disabled={isDisabled}
      hitSlop={DEFAULT_HIT_SLOP}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
