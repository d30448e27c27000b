import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getKnobParameter, isPatchPath } from '../domain/knob.js';
import { getParameter } from '../domain/parameterValue.js';
import { getNestedValue, getPatchValue } from '../domain/patch.js';
import { selectAudiblePatch } from '../stores/patchStore.js';
import { useAppStore } from './useAppStore.js';
import { useStores } from './useStores.js';

function createPatchControl(store, path) {
  return {
    path,
    getParameter: () => getKnobParameter(path, store.getState().patch.model),
    getValue: () => getPatchValue(store.getState().patch, path),
    setValue: (value) => store.getState().setParameter(path, value),
    resetValue: () => store.getState().resetParameter(path),
    beginGesture: () => store.getState().beginGesture(path),
    endGesture: () => store.getState().endGesture(path),
  };
}

function createPerformanceControl(store, path) {
  const setValue = (value) => store.getState().setParameter(path, value);
  return {
    path,
    getParameter: () => getParameter(path),
    getValue: () => getNestedValue(store.getState(), path),
    setValue,
    resetValue: () => setValue(getParameter(path).defaultValue),
    beginGesture: () => store.getState().beginGesture(path),
    endGesture: () => store.getState().endGesture(path),
  };
}

/** Returns `selector(patch)` for the patch that sounds, which is the saved one during Compare. */
export function useAudiblePatch(selector) {
  return useAppStore('patch', (state) => selector(selectAudiblePatch(state)));
}

/** Returns the top-level `fields` of the patch that sounds, and re-renders only when one changes. */
export function useAudiblePatchFields(fields) {
  return useAudiblePatch(
    useShallow((patch) => Object.fromEntries(fields.map((field) => [field, patch[field]])))
  );
}

/** Returns the value of any row of the parameter table, and re-renders only when it changes. */
export function useParameterValue(path) {
  const isInPatch = isPatchPath(path);
  return useAppStore(isInPatch ? 'patch' : 'performance', (state) =>
    isInPatch ? getPatchValue(selectAudiblePatch(state), path) : getNestedValue(state, path)
  );
}

/** Returns stable functions that read and change the row at `path` without a render. */
export function useParameterControl(path) {
  const { patch, performance } = useStores();
  return useMemo(
    () =>
      isPatchPath(path)
        ? createPatchControl(patch, path)
        : createPerformanceControl(performance, path),
    [patch, performance, path]
  );
}
