import { act } from '@testing-library/react-native';
import { getNoteName } from '../../../src/domain/noteNames.js';
import { createKeyboardFingers } from '../keyboardGestures.js';

const FINGER_IDS = [0, 1, 2, 3, 4, 5];
const COMPUTER_KEY_CODES = ['KeyA', 'KeyW', 'KeyD', 'KeyG', 'KeyK', 'KeyZ', 'KeyX'];

/** Random playing with fingers and computer keys. `releaseAll` lifts whatever is down. */
export function createKeyboardActions({ random, services }) {
  const fingers = createKeyboardFingers();
  const downFingerIds = new Set();
  const downKeyCodes = new Set();

  async function toggleOrSlideFinger({ keys }) {
    const id = random.pickItem(FINGER_IDS);
    const noteName = keys.length > 0 && getNoteName(random.pickItem(keys).props.note);
    if (!downFingerIds.has(id)) {
      if (noteName) {
        downFingerIds.add(id);
        await fingers.press(id, noteName);
      }
    } else if (noteName && random.hasOccurred(0.5)) {
      await fingers.slide(id, noteName);
    } else {
      await liftFinger(id);
    }
  }

  function liftFinger(id) {
    downFingerIds.delete(id);
    return fingers.lift(id);
  }

  function cancelTouches() {
    downFingerIds.clear();
    return fingers.cancelAll();
  }

  function toggleComputerKey(code) {
    const wasDown = downKeyCodes.delete(code);
    if (!wasDown) {
      downKeyCodes.add(code);
    }
    act(() => services.computerKeyboard.emit({ type: wasDown ? 'keyUp' : 'keyDown', code }));
  }

  function loseKeyboardFocus() {
    downKeyCodes.clear();
    act(() => services.computerKeyboard.emit({ type: 'focusLost' }));
  }

  return {
    actions: [
      { name: 'finger', weight: 22, run: toggleOrSlideFinger },
      { name: 'cancel touches', weight: 1, run: cancelTouches },
      {
        name: 'computer key',
        weight: 4,
        run: () => toggleComputerKey(random.pickItem(COMPUTER_KEY_CODES)),
      },
      { name: 'lose keyboard focus', weight: 0.5, run: loseKeyboardFocus },
    ],
    async releaseAll() {
      for (const id of [...downFingerIds]) {
        await liftFinger(id);
      }
      [...downKeyCodes].forEach(toggleComputerKey);
    },
  };
}
