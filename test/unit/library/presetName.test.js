import {
  createNameAllocator,
  getNameError,
  getNameKey,
  normalizeName,
} from '../../../src/domain/presetName.js';

describe('normalizeName', () => {
  test.each([
    ['trims whitespace', '  My Pad\u00a0', 'My Pad'],
    ['composes accents', 'Cafe\u0301', 'Café'],
    ['turns a pasted line break into a space', 'My\r\nPad', 'My Pad'],
    ['leaves markup and punctuation as text', '<b>50%</b> "x"', '<b>50%</b> "x"'],
  ])('%s', (_, text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });
});

describe('getNameError', () => {
  test.each(['A', 'ระนาด/เอก', 'x'.repeat(40), '🎹'.repeat(40), '__proto__'])(
    'accepts %s',
    (name) => {
      expect(getNameError(name)).toBeNull();
    }
  );

  test.each([
    ['an empty name', '', 'Enter a name.'],
    ['a name of zero-width spaces', '\u200b\u200b', 'Enter a name.'],
    ['41 code points', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['a factory name in any case', 'KHLUI', '“KHLUI” is a factory sound. Choose a new name.'],
    ['Init', 'init', '“init” is a factory sound. Choose a new name.'],
  ])('rejects %s', (_, name, expectedError) => {
    expect(getNameError(name)).toBe(expectedError);
  });
});

test.each([
  ['My Pad', 'my pad'],
  ['My\u00a0Pad', 'My Pad'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδοσ'],
])('treats %s and %s as one name', (firstName, secondName) => {
  expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

describe('createNameAllocator', () => {
  test('returns a free name unchanged', () => {
    expect(createNameAllocator(['Lead'])('Pad')).toBe('Pad');
  });

  test('takes the next free suffix each time', () => {
    const allocateName = createNameAllocator(['Pad', 'pad 3']);

    expect([allocateName('Pad'), allocateName('Pad')]).toEqual(['Pad 2', 'Pad 4']);
  });

  test('shortens a name to keep the suffix within 40 code points', () => {
    const name = '🎹'.repeat(40);

    expect(createNameAllocator([name])(name)).toBe(`${'🎹'.repeat(38)} 2`);
  });

  test('never returns a factory name', () => {
    expect(createNameAllocator([])('Khlui')).toBe('Khlui 2');
  });
});
