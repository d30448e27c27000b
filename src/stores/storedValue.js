import debounce from 'lodash.debounce';

import { MAX_STORED_VALUE_BYTES } from '../constants/presetLimits.js';
import { describeWriteFailure } from '../domain/libraryMessages.js';
import { createOperationQueue } from './operationQueue.js';

const WRITE_DELAY_MS = 400;
const MAX_WRITE_DELAY_MS = 3000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function exceedsSizeLimit(text) {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_STORED_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_STORED_VALUE_BYTES
  );
}

function parseStoredText(text, schema) {
  try {
    return schema.safeParse(JSON.parse(text));
  } catch {
    return { success: false };
  }
}

/** Copies `text` to `<key>.unparsable.<n>`, never over an earlier copy of another text. */
async function keepUnparsableText(storage, key, text) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyKey = `${key}.unparsable.${copyNumber}`;
    const keptText = await storage.getItem(copyKey);
    if (keptText === null || keptText === text) {
      return storage.setItem(copyKey, text);
    }
  }
}

/**
 * One JSON value under `key`, validated by the zod `schema`. Operations run in call order and never
 * reject: a failure shows a notice about `label` (such as "your settings"). Until a read has
 * succeeded, writes are refused, so content that was never seen is never overwritten.
 */
export function createStoredValue({ storage, notice, key, schema, label }) {
  const enqueueOperation = createOperationQueue();
  let hasBeenRead = false;
  let hasReportedReadFailure = false;
  // `{ value }` while the latest write has failed.
  let failedWrite = null;

  function showError(message) {
    notice.getState().showNotice({ message, tone: 'error' });
  }

  async function getParsedItem() {
    const text = await storage.getItem(key);
    if (text === null) {
      return undefined;
    }
    const result = parseStoredText(text, schema);
    if (!result.success) {
      await keepUnparsableText(storage, key, text);
      await storage.removeItem(key);
      showError(`Siang couldn’t open ${label}. The damaged data has been kept on this device.`);
    }
    return result.data;
  }

  /** Resolves to the value, or to undefined if it is missing, unparsable or unreadable. */
  function readValue() {
    return enqueueOperation(async () => {
      try {
        const value = await getParsedItem();
        hasBeenRead = true;
        // A value from before this read would overwrite what the read has found.
        failedWrite = null;
        return value;
      } catch {
        hasBeenRead = false;
        if (!hasReportedReadFailure) {
          hasReportedReadFailure = true;
          showError(`Siang couldn’t read ${label}. Nothing has been erased.`);
        }
        return undefined;
      }
    });
  }

  async function setSerializedItem(value) {
    if (!hasBeenRead) {
      throw new Error(`key ${key} must be read before it is written`);
    }
    const text = JSON.stringify(value);
    if (exceedsSizeLimit(text)) {
      throw new Error(`value of key ${key} must be at most ${MAX_STORED_VALUE_BYTES} bytes`);
    }
    await storage.setItem(key, text);
  }

  async function attemptWrite(value) {
    try {
      await setSerializedItem(value);
      failedWrite = null;
      return true;
    } catch {
      failedWrite = { value };
      showError(describeWriteFailure(label));
      return false;
    }
  }

  /** Resolves to whether `value` was stored. It supersedes a debounced value. */
  function writeValue(value) {
    writeDebounced.cancel();
    return enqueueOperation(() => attemptWrite(value));
  }

  const writeDebounced = debounce(writeValue, WRITE_DELAY_MS, { maxWait: MAX_WRITE_DELAY_MS });

  /** Writes a debounced or failed value now, and resolves when every operation has finished. */
  async function flushWrites() {
    writeDebounced.flush();
    await enqueueOperation(() => failedWrite && attemptWrite(failedWrite.value));
  }

  return {
    read: readValue,
    write: writeValue,
    writeDebounced,
    flush: flushWrites,
    isReadable: () => hasBeenRead,
  };
}
