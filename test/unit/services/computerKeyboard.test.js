import { getComputerKeyNote, OCTAVE_DIRECTIONS_BY_CODE } from '../../../src/domain/computerKeys.js';
import { createComputerKeyboard, KEY_CODES } from '../../../src/services/computerKeyboard.js';
import { createDeclaredModules, createFakeAppState } from '../../support/native/declaredModules.js';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const HID_USAGE_OF_A = 4;
const FIRST_SCAN_CODES_BY_ROW = { QWERTYUIOP: 16, ASDFGHJKL: 30, ZXCVBNM: 44 };

function setUpKeyboard(platformName) {
  const module = createDeclaredModules(platformName).ComputerKeyboard;
  const appState = createFakeAppState();
  const events = [];
  createComputerKeyboard(module, { appState, platformName }).subscribe((event) =>
    events.push(event)
  );
  const sendKey = (code, isDown) =>
    module.emit('onKeyChange', { keyCode: KEY_CODES[code][platformName], isDown });
  return { module, appState, events, sendKey };
}

test('captures exactly the keys that play a note or change the octave', () => {
  const usedCodes = ALPHABET.map((letter) => `Key${letter}`).filter(
    (code) => getComputerKeyNote(code, 48) !== null || code in OCTAVE_DIRECTIONS_BY_CODE
  );

  expect(Object.keys(KEY_CODES).toSorted()).toEqual(usedCodes);
});

test.each(Object.keys(KEY_CODES))(
  '%s has the HID usage id and the scan code of its position',
  (code) => {
    const letter = code.at(-1);
    const [row, firstScanCode] = Object.entries(FIRST_SCAN_CODES_BY_ROW).find(([letters]) =>
      letters.includes(letter)
    );

    expect(KEY_CODES[code]).toEqual({
      ios: HID_USAGE_OF_A + ALPHABET.indexOf(letter),
      android: firstScanCode + row.indexOf(letter),
    });
  }
);

test.each(['ios', 'android'])('reports a press and its release on %s', (platformName) => {
  const { events, sendKey } = setUpKeyboard(platformName);

  sendKey('KeyA', true);
  sendKey('KeyA', false);

  expect(events).toEqual([
    { type: 'keyDown', code: 'KeyA' },
    { type: 'keyUp', code: 'KeyA' },
  ]);
});

test('ignores auto-repeat', () => {
  const { events, sendKey } = setUpKeyboard('android');

  sendKey('KeyA', true);
  sendKey('KeyA', true);

  expect(events).toHaveLength(1);
});

test('ignores the release of a key that a text field consumed', () => {
  const { events, sendKey } = setUpKeyboard('android');

  sendKey('KeyA', false);

  expect(events).toEqual([]);
});

test.each([
  ['the app becomes inactive', 'ios', ({ appState }) => appState.emit('change', 'inactive')],
  ['a text field starts editing', 'ios', ({ module }) => module.emit('onTextEditingStart')],
  ['the window loses focus', 'android', ({ appState }) => appState.emit('blur')],
])('reports lost focus when %s', (_description, platformName, loseFocus) => {
  const keyboard = setUpKeyboard(platformName);

  loseFocus(keyboard);

  expect(keyboard.events).toEqual([{ type: 'focusLost' }]);
});

test('plays a key again whose release was lost with the focus', () => {
  const { appState, events, sendKey } = setUpKeyboard('android');
  sendKey('KeyA', true);
  appState.emit('blur');

  sendKey('KeyA', true);

  expect(events.at(-1)).toEqual({ type: 'keyDown', code: 'KeyA' });
});
