import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import PianoKey from '../../../src/components/keyboard/PianoKey.js';

function isHidden({ props, type }) {
  return (
    typeof type === 'string' &&
    (props['aria-hidden'] || StyleSheet.flatten(props.style)?.display === 'none')
  );
}

/**
 * Returns what a finger can reach inside `appFrame`: the gesture `detectors`, the piano's `keys`,
 * the `textFields`, and the `measuredViews` that wait for a layout. One pass costs far less than
 * four queries.
 */
export function findVisibleControls(appFrame) {
  const controls = { detectors: [], keys: [], textFields: [], measuredViews: [] };

  function visitElement(element) {
    if (typeof element === 'string' || isHidden(element)) {
      return;
    }
    const { type, props } = element;
    if (type === GestureDetector) {
      controls.detectors.push(element);
    } else if (type === PianoKey.type) {
      controls.keys.push(element);
      return;
    } else if (type === 'TextInput') {
      controls.textFields.push(element);
    } else if (type === 'View' && props.onLayout) {
      controls.measuredViews.push(element);
    }
    element.children.forEach(visitElement);
  }

  appFrame.children.forEach(visitElement);
  return controls;
}

/** Returns the enabled gesture of `detector` whose class is `handlerName`, if it has one. */
export function findGesture(detector, handlerName) {
  return detector.props.gesture
    .toGestureArray()
    .find((gesture) => gesture.handlerName === handlerName && gesture.config.enabled !== false);
}

export function getControlLabel({ props: { children } }) {
  return children.props.accessibilityLabel ?? children.props['aria-label'] ?? '';
}
