/**
 * The physical keys that the instrument uses: a USB HID usage id on iOS and a Linux scan code on
 * Android. Every other key keeps its system behaviour.
 */
export const KEY_CODES = {
  KeyA: { ios: 4, android: 30 },
  KeyW: { ios: 26, android: 17 },
  KeyS: { ios: 22, android: 31 },
  KeyE: { ios: 8, android: 18 },
  KeyD: { ios: 7, android: 32 },
  KeyF: { ios: 9, android: 33 },
  KeyT: { ios: 23, android: 20 },
  KeyG: { ios: 10, android: 34 },
  KeyY: { ios: 28, android: 21 },
  KeyH: { ios: 11, android: 35 },
  KeyU: { ios: 24, android: 22 },
  KeyJ: { ios: 13, android: 36 },
  KeyK: { ios: 14, android: 37 },
  KeyZ: { ios: 29, android: 44 },
  KeyX: { ios: 27, android: 45 },
};

/** Returns the `computerKeyboard` service. `platformName` is 'ios' or 'android'. */
export function createComputerKeyboard(keyboardModule, { appState, platformName }) {
  const codesByKeyCode = new Map(
    Object.entries(KEY_CODES).map(([code, keyCodes]) => [keyCodes[platformName], code])
  );

  return {
    subscribe(listener) {
      const pressedCodes = new Set();

      // Android repeats a held key, and reports the release of a key that a text field consumed.
      function handleKeyChange({ keyCode, isDown }) {
        const code = codesByKeyCode.get(keyCode);
        if (isDown && !pressedCodes.has(code)) {
          pressedCodes.add(code);
          listener({ type: 'keyDown', code });
        } else if (!isDown && pressedCodes.delete(code)) {
          listener({ type: 'keyUp', code });
        }
      }

      function handleFocusLoss() {
        pressedCodes.clear();
        listener({ type: 'focusLost' });
      }

      const subscriptions = [
        keyboardModule.addListener('onKeyChange', handleKeyChange),
        appState.addEventListener('change', (state) => {
          if (state !== 'active') {
            handleFocusLoss();
          }
        }),
        // These are the two cases in which a platform stops delivering key releases while active.
        platformName === 'ios'
          ? keyboardModule.addListener('onTextEditingStart', handleFocusLoss)
          : appState.addEventListener('blur', handleFocusLoss),
      ];
      keyboardModule.captureKeys([...codesByKeyCode.keys()]);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
