import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADII } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import Touchable from './Touchable.js';

/** `label` is for screen readers. `isFilled` draws the same background as a default Button. */
export default function IconButton({
  icon: Icon,
  iconSize = 20,
  tone,
  isFilled = false,
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const defaultTone = isFilled ? 'text' : 'muted';
  return (
    <Touchable
      isSelected={isSelected}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.raised },
        isSelected && { backgroundColor: colors.selected },
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={colors[tone ?? (isSelected ? 'accent' : defaultTone)]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
