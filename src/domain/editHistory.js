import { arePatchesEqual } from './patch.js';

export const MAX_UNDO_STEP_COUNT = 100;

export const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

/** True for the step of a preset load that replaced an unsaved edit. */
function holdsUnsavedEdit({ preset, patch }) {
  return preset !== undefined && !arePatchesEqual(patch, preset.patch);
}

/** Unsaved edits outlast the other steps, up to half the limit, so that browsing loses none. */
function dropOldestStep(steps) {
  const olderSteps = steps.slice(0, MAX_UNDO_STEP_COUNT / 2);
  const droppedStep = olderSteps.find((step) => !holdsUnsavedEdit(step)) ?? steps[0];
  return steps.filter((step) => step !== droppedStep);
}

/** Adds a step that restores the state fields in `snapshot`. At the limit, an old step is dropped. */
export function recordStep({ undoSteps }, snapshot) {
  const steps = [...undoSteps, snapshot];
  return {
    undoSteps: steps.length > MAX_UNDO_STEP_COUNT ? dropOldestStep(steps) : steps,
    redoSteps: [],
  };
}

/** Adds the `{ preset, patch }` in `snapshot` as the step that undo reaches last. */
export function prependStep(history, snapshot) {
  return { ...history, undoSteps: [snapshot, ...history.undoSteps] };
}

/** Pops a snapshot from `sourceSteps` and pushes the same fields of `state` onto `targetSteps`. */
function transferStep(sourceSteps, targetSteps, state) {
  const snapshot = sourceSteps.at(-1);
  const inverseSnapshot = Object.fromEntries(Object.keys(snapshot).map((key) => [key, state[key]]));
  return [snapshot, sourceSteps.slice(0, -1), [...targetSteps, inverseSnapshot]];
}

/** Returns the snapshot to restore and the next history. `history.undoSteps` must not be empty. */
export function undoStep(history, state) {
  const [snapshot, undoSteps, redoSteps] = transferStep(
    history.undoSteps,
    history.redoSteps,
    state
  );
  return { snapshot, history: { undoSteps, redoSteps } };
}

/** Returns the snapshot to restore and the next history. `history.redoSteps` must not be empty. */
export function redoStep(history, state) {
  const [snapshot, redoSteps, undoSteps] = transferStep(
    history.redoSteps,
    history.undoSteps,
    state
  );
  return { snapshot, history: { undoSteps, redoSteps } };
}
