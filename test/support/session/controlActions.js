import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { findGesture, getControlLabel } from './visibleControls.js';

const TAP = 'TapGestureHandler';
const PAN = 'PanGestureHandler';
const LONG_PRESS = 'LongPressGestureHandler';

const TEXTS = ['', ' ', 'Bass', 'ระนาด/เอก', 'Init', '0', '-7', '133,3', '1e9', 'x'.repeat(60)];
const MAX_DRAG_DISTANCE = 300;

// A tap on any control would seldom reach these among the many rows and knobs.
const FREQUENT_TAPS = [
  { name: 'screen', weight: 3, pattern: /^(Play|Edit|Presets|Settings)$/ },
  { name: 'instrument screen', weight: 2, pattern: /^(Play|Edit)$/ },
  { name: 'panel', weight: 2, pattern: /^(Source|Filter|Envelopes|LFO|FX)$/ },
  { name: 'Hold or Arp', weight: 2, pattern: /^(Hold|Arp)/ },
  { name: 'step preset', weight: 2, pattern: /^(Next|Previous) preset$/ },
  { name: 'history', weight: 2, pattern: /^(Undo|Redo|Compare|Vary)$/ },
  { name: 'save', weight: 4, pattern: /^(Save|Options for)/ },
  { name: 'confirm', weight: 8, pattern: /^(Overwrite|Set$|Import \d|Rename|Duplicate|Delete)/ },
  { name: 'tuning', weight: 1, pattern: /tuning|Thai 7|^Custom/i },
  { name: 'close', weight: 10, pattern: /^(Close|Cancel|Done)$/ },
];

/** Calls the callbacks `names` in order, each with the props of the latest render. */
async function fireCallbacks(detector, handlerName, names, event) {
  const gesture = findGesture(detector, handlerName);
  await act(async () => names.forEach((name) => gesture?.handlers[name]?.(event)));
}

/**
 * Random use of every visible control, through its gesture's callbacks. A drag or a long touch
 * stays down while other actions run; `releaseAll` ends it.
 */
export function createControlActions({ random }) {
  let touch = null;

  function pickDetector({ detectors }, handlerName, pattern = /^/) {
    return random.pickItem(
      detectors.filter(
        (detector) => findGesture(detector, handlerName) && pattern.test(getControlLabel(detector))
      )
    );
  }

  function createCompleteGesture(handlerName, pattern) {
    return async (controls) => {
      const detector = pickDetector(controls, handlerName, pattern);
      if (detector && detector !== touch?.detector) {
        await fireCallbacks(detector, handlerName, ['onBegin', 'onStart', 'onEnd', 'onFinalize']);
      }
    };
  }

  function createDragEvent() {
    const [x, y] = [0, 1].map(() => (1.5 * random.getFraction() - 0.5) * MAX_DRAG_DISTANCE);
    return { x, y, absoluteX: x, absoluteY: y, translationX: x, translationY: y };
  }

  /** A control that unmounts under a finger receives no further event. */
  async function continueTouch(names) {
    if (screen.UNSAFE_getAllByType(GestureDetector).includes(touch.detector)) {
      await fireCallbacks(touch.detector, touch.handlerName, names, createDragEvent());
    }
  }

  async function releaseAll() {
    if (touch) {
      await continueTouch(['onEnd', 'onFinalize']);
      touch = null;
    }
  }

  async function advanceTouch(controls) {
    if (touch) {
      const isMoving = controls.detectors.includes(touch.detector) && random.hasOccurred(0.6);
      await (isMoving ? continueTouch(['onUpdate']) : releaseAll());
      return;
    }
    const handlerName = random.hasOccurred(0.85) ? PAN : TAP;
    const detector = pickDetector(controls, handlerName);
    if (detector) {
      touch = { detector, handlerName };
      await continueTouch(['onBegin']);
      await continueTouch(handlerName === PAN ? ['onStart'] : []);
    }
  }

  async function typeText({ textFields }) {
    const field = random.pickItem(textFields);
    if (field) {
      fireEvent.changeText(field, random.pickItem(TEXTS));
      if (random.hasOccurred(0.8)) {
        await act(async () => fireEvent(field, 'submitEditing'));
      }
    }
  }

  return {
    actions: [
      { name: 'tap', weight: 14, run: createCompleteGesture(TAP) },
      { name: 'drag', weight: 22, run: advanceTouch },
      { name: 'MIDI Learn', weight: 1, run: createCompleteGesture(LONG_PRESS) },
      { name: 'type', weight: 10, run: typeText },
      ...FREQUENT_TAPS.map(({ name, weight, pattern }) => ({
        name,
        weight,
        run: createCompleteGesture(TAP, pattern),
      })),
    ],
    releaseAll,
  };
}
