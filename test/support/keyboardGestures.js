import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export function getKey(noteName) {
  return screen.getByLabelText(noteName);
}

/** Returns the point near the front of a key, in the coordinates of the whole keyboard. */
function getKeyPoint(noteName) {
  const key = getKey(noteName);
  const { left, width, height } = StyleSheet.flatten(key.props.style);
  let row = key.parent;
  while (typeof row.type !== 'string') {
    row = row.parent;
  }
  return { x: left + width / 2, y: StyleSheet.flatten(row.props.style).top + 0.9 * height };
}

/** Fingers on the rendered keyboard. Each is named by an id, as the system names its pointers. */
export function createKeyboardFingers() {
  const touchesById = new Map();

  function sendTouches(callbackName, changedTouches) {
    const event = { changedTouches, numberOfTouches: touchesById.size };
    return act(async () => {
      getByGestureTestId('keys').handlers[callbackName](event, { end: () => {} });
      // Worklets hand their results to the JavaScript thread in a microtask, which Jest may fake.
      jest.runAllTicks();
    });
  }

  function setTouchPoint(callbackName, id, noteName) {
    touchesById.set(id, { id, ...getKeyPoint(noteName) });
    return sendTouches(callbackName, [touchesById.get(id)]);
  }

  function removeTouches(callbackName, ids) {
    const touches = ids.map((id) => touchesById.get(id));
    ids.forEach((id) => touchesById.delete(id));
    return sendTouches(callbackName, touches);
  }

  return {
    press: (id, noteName) => setTouchPoint('onTouchesDown', id, noteName),
    slide: (id, noteName) => setTouchPoint('onTouchesMove', id, noteName),
    lift: (id) => removeTouches('onTouchesUp', [id]),
    cancelAll: () => removeTouches('onTouchesCancelled', [...touchesById.keys()]),
  };
}
