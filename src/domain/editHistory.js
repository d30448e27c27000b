export const MAX_UNDO_STEP_COUNT = 100;

export const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

/** Adds a step that restores the state fields in `snapshot`. The oldest step is dropped at the limit. */
export function recordStep({ undoSteps }, snapshot) {
  return { undoSteps: [...undoSteps, snapshot].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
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
