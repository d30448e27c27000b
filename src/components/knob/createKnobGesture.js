import { Gesture } from 'react-native-gesture-handler';
import { getKnobValue, hasReachedDetent, moveKnobDrag, startKnobDrag } from '../../domain/knob.js';
import { toNormalizedValue } from '../../domain/parameterValue.js';

// A touch that moves this many points is a drag, and no longer a long press or a tap.
const DRAG_THRESHOLD = 4;

// The translation of a pan omits the travel before activation; absolute coordinates include it.
const getTouchPoint = (event) => ({ x: event.absoluteX, y: event.absoluteY });

function createDragGesture({ control, playTick, setDragMode }) {
  let touchDownPoint;
  let drag;

  function handleMove(event) {
    const previousDrag = drag;
    drag = moveKnobDrag(drag, getTouchPoint(event));
    if (drag.position !== previousDrag.position) {
      const parameter = control.getParameter();
      const previousValue = control.getValue();
      const value = getKnobValue(parameter, drag.position);
      control.setValue(value);
      if (hasReachedDetent(parameter, previousValue, value)) {
        playTick();
      }
    }
    if (drag.isFine !== previousDrag.isFine) {
      playTick();
    }
    setDragMode(drag.isFine ? 'fine' : 'coarse');
  }

  return Gesture.Pan()
    .withTestId(`${control.path} drag`)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin((event) => {
      touchDownPoint = getTouchPoint(event);
    })
    .onStart((event) => {
      control.beginGesture?.();
      const position = toNormalizedValue(control.getParameter(), control.getValue());
      drag = startKnobDrag(position, touchDownPoint);
      handleMove(event);
    })
    .onUpdate(handleMove)
    .onEnd(() => {
      control.endGesture?.();
      setDragMode(null);
    });
}

/**
 * Returns the drag, long press and double tap of one knob. `control` comes from
 * `useParameterControl`. `setDragMode` receives 'coarse', 'fine', or null when the drag ends.
 */
export function createKnobGesture({ control, playTick, setDragMode, onLongPress }) {
  const longPress = Gesture.LongPress()
    .withTestId(`${control.path} long press`)
    .runOnJS(true)
    .onStart(() => {
      playTick();
      onLongPress();
    });
  const doubleTap = Gesture.Tap()
    .withTestId(`${control.path} double tap`)
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => {
      control.resetValue();
      playTick();
    });
  const drag = createDragGesture({ control, playTick, setDragMode });
  return Gesture.Race(drag, longPress, doubleTap);
}
