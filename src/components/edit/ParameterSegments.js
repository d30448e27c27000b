import { getParameter } from '../../domain/parameterValue.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameterControl, useParameterValue } from '../../hooks/useParameter.js';
import SegmentedControl from '../ui/SegmentedControl.js';

/** A segmented control for an enum row. `options` are those of SegmentedControl. */
export default function ParameterSegments({ path, options }) {
  const value = useParameterValue(path);
  const { setValue } = useParameterControl(path);
  const playTick = useHaptics();

  function handleChange(nextValue) {
    setValue(nextValue);
    playTick();
  }

  return (
    <SegmentedControl
      label={getParameter(path).name}
      options={options}
      value={value}
      onChange={handleChange}
      isStretched
    />
  );
}
