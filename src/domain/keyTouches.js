import { findTouchedKey } from './keyGeometry.js';

/**
 * Turns touches (`{ id, x, y }`) on the rows given to `setRows` into presses. `startPress` is also
 * called for a touch that slides onto another key.
 */
export function createKeyTouchTracker({ startPress, endPress }) {
  // For each touch, the note under it and the rows on which that note was found.
  const positionsById = new Map();
  let rows = [];

  function trackTouch(touch) {
    const previous = positionsById.get(touch.id);
    const key = findTouchedKey(rows, touch);
    if (!key) {
      return;
    }
    positionsById.set(touch.id, { note: key.note, rows });
    // When the keys move under a resting finger (octave, preset or screen), its note continues.
    const hasSlid = previous?.rows === rows && previous.note !== key.note;
    if (!previous || hasSlid) {
      startPress(touch.id, key.note, key.velocity);
    }
  }

  function endTouch({ id }) {
    positionsById.delete(id);
    endPress(id);
  }

  return {
    setRows(nextRows) {
      rows = nextRows;
    },
    trackTouches: (touches) => touches.forEach(trackTouch),
    endTouches: (touches) => touches.forEach(endTouch),
    endAllTouches: () => [...positionsById.keys()].forEach((id) => endTouch({ id })),
  };
}
