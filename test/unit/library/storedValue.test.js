import * as z from 'zod';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createStoredValue } from '../../../src/stores/storedValue.js';
import { createNoticeSpy } from './createTestLibrary.js';

function createStoredText(initialItems) {
  const storage = createMemoryStorage(initialItems);
  const { notice, showNotice } = createNoticeSpy();
  const options = { storage, notice, key: 'note', schema: z.string(), label: 'your note' };
  return { storedText: createStoredValue(options), storage, showNotice };
}

test('refuses a write before the first read', async () => {
  const { storedText, storage } = createStoredText({ note: '"old"' });

  expect(await storedText.write('new')).toBe(false);
  expect(storage.items.get('note')).toBe('"old"');
});

test('stores the last of two writes although the first is slower', async () => {
  const { storedText, storage } = createStoredText();
  await storedText.read();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise(setImmediate);
    storage.items.set(key, text);
  });

  await Promise.all([storedText.write('first'), storedText.write('second')]);

  expect(storage.items.get('note')).toBe('"second"');
});

test('refuses a value above 2 MB, counted in UTF-8 bytes', async () => {
  const { storedText, storage } = createStoredText({ note: '"old"' });
  await storedText.read();

  expect(await storedText.write('ก'.repeat(700000))).toBe(false);
  expect(storage.items.get('note')).toBe('"old"');
});

test('reports repeated read failures once', async () => {
  const { storedText, storage, showNotice } = createStoredText();
  storage.failReads();

  await Promise.all([storedText.read(), storedText.read()]);

  expect(showNotice.mock.calls).toEqual([
    [{ message: 'Siang couldn’t read your note. Nothing has been erased.', tone: 'error' }],
  ]);
});

test('keeps a value that fails the schema beside an earlier unparsable text', async () => {
  const { storedText, storage } = createStoredText({ note: '42', 'note.unparsable.1': '{' });

  expect(await storedText.read()).toBeUndefined();
  expect(Object.fromEntries(storage.items)).toEqual({
    'note.unparsable.1': '{',
    'note.unparsable.2': '42',
  });
});

test('never overwrites unparsable text that could not be copied', async () => {
  const { storedText, storage } = createStoredText({ note: '{' });
  storage.failWrites('note.unparsable.1');
  await storedText.read();

  await storedText.write('new');

  expect(storage.items.get('note')).toBe('{');
});

test('writes only the last of several debounced values', async () => {
  const { storedText, storage } = createStoredText();
  await storedText.read();
  const setItem = jest.spyOn(storage, 'setItem');

  storedText.writeDebounced('first');
  storedText.writeDebounced('second');
  await storedText.flush();

  expect(setItem.mock.calls).toEqual([['note', '"second"']]);
});

test('a flush repeats a write that failed', async () => {
  const { storedText, storage } = createStoredText();
  await storedText.read();
  storage.failWrites();
  await storedText.write('new');
  storage.restore();

  await storedText.flush();

  expect(storage.items.get('note')).toBe('"new"');
});

test('a flush does not repeat a failed write that a later one superseded', async () => {
  const { storedText, storage } = createStoredText();
  await storedText.read();
  storage.failWrites();
  await storedText.write('first');
  storage.restore();
  storedText.writeDebounced('second');

  await storedText.flush();

  expect(storage.items.get('note')).toBe('"second"');
});
