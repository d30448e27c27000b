import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TOUCH_DOWN_POINT = { x: 200, y: 400 };

function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Touches down at `start`, moves through `offsets` (`[x, y]` from `start`, y downwards) and lifts. */
function firePan(testId, start, offsets) {
  const toEvent = (state, [offsetX, offsetY]) => {
    const [x, y] = [start.x + offsetX, start.y + offsetY];
    return { state, x, y, absoluteX: x, absoluteY: y };
  };
  fireGesture(testId, [
    toEvent(State.BEGAN, [0, 0]),
    ...offsets.map((offset) => toEvent(State.ACTIVE, offset)),
    toEvent(State.END, offsets.at(-1)),
  ]);
}

export function dragKnob(path, ...offsets) {
  firePan(`${path} drag`, TOUCH_DOWN_POINT, offsets);
}

/** `path` is the horizontal parameter of the graph's first handle. */
export function dragGraph(path, start, ...offsets) {
  firePan(`${path} graph`, start, offsets);
}

export function longPressKnob(path) {
  fireGesture(`${path} long press`);
}

export function doubleTapKnob(path) {
  fireGesture(`${path} double tap`);
}
