import { Gesture } from 'react-native-gesture-handler';
import { getKnobValue, hasReachedDetent, moveKnobDrag, startKnobDrag } from '../../domain/knob.js';
import { toNormalizedValue } from '../../domain/parameterValue.js';

// A touch that moves this many points is a drag, and no longer a long press or a tap.
const DRAG_THRESHOLD = 4;
// Longer than the system's long press, since players rest a finger on a knob before turning it.
const LONG_PRESS_DURATION_MS = 700;

// The translation of a pan omits the travel before activation; absolute coordinates include it.
const getTouchPoint = (event) => ({ x: event.absoluteX, y: event.absoluteY });

/**
 * These share mutable variables, so they must be defined apart from the gesture: Babel turns a
 * gesture's inline callbacks into worklets, which capture variables by value.
 */
function createKnobHandlers({ control, playTick, setDragMode, onLongPress }) {
  let touchDownPoint;
  let drag;

  function moveKnob(position) {
    const parameter = control.getParameter();
    const previousValue = control.getValue();
    const value = getKnobValue(parameter, position);
    control.setValue(value);
    if (hasReachedDetent(parameter, previousValue, value)) {
      playTick();
    }
  }

  function handleDragMove(event) {
    const previousDrag = drag;
    drag = moveKnobDrag(drag, getTouchPoint(event));
    if (drag.position !== previousDrag.position) {
      moveKnob(drag.position);
    }
    if (drag.isFine !== previousDrag.isFine) {
      playTick();
    }
    setDragMode(drag.isFine ? 'fine' : 'coarse');
  }

  return {
    handleTouchDown(event) {
      touchDownPoint = getTouchPoint(event);
    },
    handleDragStart(event) {
      control.beginGesture();
      const position = toNormalizedValue(control.getParameter(), control.getValue());
      drag = startKnobDrag(position, touchDownPoint);
      handleDragMove(event);
    },
    handleDragMove,
    handleDragEnd() {
      control.endGesture();
      setDragMode(null);
    },
    handleLongPress() {
      playTick();
      onLongPress();
    },
    handleDoubleTap() {
      control.resetValue();
      playTick();
    },
  };
}

/**
 * Returns the drag, long press and double tap of one knob. `options.control` comes from
 * `useParameterControl`. `options.setDragMode` receives 'coarse', 'fine', or null after a drag.
 */
export function createKnobGesture(options) {
  const { path } = options.control;
  const handlers = createKnobHandlers(options);
  return Gesture.Race(
    Gesture.Pan()
      .withTestId(`${path} drag`)
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .maxPointers(1)
      .onBegin(handlers.handleTouchDown)
      .onStart(handlers.handleDragStart)
      .onUpdate(handlers.handleDragMove)
      .onEnd(handlers.handleDragEnd),
    Gesture.LongPress()
      .withTestId(`${path} long press`)
      .runOnJS(true)
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(handlers.handleLongPress),
    Gesture.Tap()
      .withTestId(`${path} double tap`)
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(handlers.handleDoubleTap)
  );
}
