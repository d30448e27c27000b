import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { getAdjacentValue, getKnobParameter, MODEL_DEPENDENT_PATHS } from '../../domain/knob.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useAudiblePatch, useParameterControl } from '../../hooks/useParameter.js';
import { createKnobGesture } from './createKnobGesture.js';
import Knob from './Knob.js';
import ValueEntrySheet from './ValueEntrySheet.js';

function getMidiStatus({ mappings, softTakeoverPaths }, path) {
  if (!mappings.some((mapping) => mapping.paramPath === path)) {
    return null;
  }
  return softTakeoverPaths.includes(path) ? 'softTakeover' : 'mapped';
}

/**
 * The knob of one row of the parameter table. `tone` is a colour token, `size` is the dial's
 * diameter, `label` replaces the row's own, and `isNarrow` selects smaller text.
 */
function ParameterKnob({ path, label, tone = 'accent', size = 52, isNarrow = false }) {
  const modelName = useAudiblePatch((patch) =>
    MODEL_DEPENDENT_PATHS.includes(path) ? patch.model : null
  );
  const parameter = getKnobParameter(path, modelName);
  const control = useParameterControl(path);
  const midiStatus = useAppStore('midi', (state) => getMidiStatus(state, path));
  const startLearn = useAppStore('midi', (state) => state.startLearn);
  const playTick = useHaptics();
  const [dragMode, setDragMode] = useState(null);
  const [isEnteringValue, setIsEnteringValue] = useState(false);
  const openValueEntry = useCallback(() => setIsEnteringValue(true), [setIsEnteringValue]);

  const gesture = useMemo(
    () =>
      createKnobGesture({
        control,
        playTick,
        setDragMode,
        onLongPress: () => startLearn(control.path),
      }),
    [control, playTick, startLearn]
  );

  // A knob that disappears during a drag never receives the end of its gesture.
  useEffect(() => control.endGesture, [control]);

  const accessibilityActions = {
    increment: () => control.setValue(getAdjacentValue(parameter, control.getValue(), 1)),
    decrement: () => control.setValue(getAdjacentValue(parameter, control.getValue(), -1)),
    reset: control.resetValue,
    longpress: () => startLearn(path),
  };

  return (
    <>
      <Knob
        label={label ?? parameter.label}
        parameter={parameter}
        tone={tone}
        size={size}
        isNarrow={isNarrow}
        dragMode={dragMode}
        midiStatus={midiStatus}
        gesture={gesture}
        onAccessibilityAction={(actionName) => accessibilityActions[actionName]()}
        onPressValue={openValueEntry}
      />
      {isEnteringValue && (
        <ValueEntrySheet
          parameter={parameter}
          onSubmit={control.setValue}
          onClose={() => setIsEnteringValue(false)}
        />
      )}
    </>
  );
}

export default memo(ParameterKnob);
