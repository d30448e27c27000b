import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, withOpacity } from '../../constants/theme.js';
import { fromEngineValue, getParameter } from '../../domain/parameterValue.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameterControl, useParameterValue } from '../../hooks/useParameter.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const LIGHT_SIZE = 7;

/** A button with an indicator light, for the on/off row `path` of the parameter table. */
export default function SwitchButton({ path, style }) {
  const { colors } = useTheme();
  const parameter = getParameter(path);
  const isOn = Boolean(useParameterValue(path));
  const { setValue } = useParameterControl(path);
  const playTick = useHaptics();

  function handlePress() {
    setValue(fromEngineValue(parameter, isOn ? 0 : 1));
    playTick();
  }

  const lightStyle = isOn
    ? { backgroundColor: colors.accent, boxShadow: `0 0 6px ${withOpacity(colors.accent, 0.6)}` }
    : { backgroundColor: withOpacity(colors.muted, 0.4) };
  return (
    <Touchable
      role="switch"
      label={parameter.name}
      isSelected={isOn}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: isOn ? colors.selected : colors.raised }, style]}
    >
      <View style={[styles.light, lightStyle]} />
      <AppText variant="button" tone={isOn ? 'accent' : 'text'}>
        {parameter.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: CONTROL_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  light: { width: LIGHT_SIZE, height: LIGHT_SIZE, borderRadius: LIGHT_SIZE / 2 },
});
