import { fromEngineValue, getParameter } from '../../domain/parameterValue.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameterControl, useParameterValue } from '../../hooks/useParameter.js';
import Button from '../ui/Button.js';

/** A button that switches an on/off row. */
export default function ParameterToggle({ path }) {
  const parameter = getParameter(path);
  const isOn = Boolean(useParameterValue(path));
  const { setValue } = useParameterControl(path);
  const playTick = useHaptics();

  function handlePress() {
    setValue(fromEngineValue(parameter, isOn ? 0 : 1));
    playTick();
  }

  return (
    <Button
      role="switch"
      label={parameter.label}
      accessibilityLabel={parameter.name}
      isSelected={isOn}
      onPress={handlePress}
    />
  );
}
