import {
  MAX_FILE_SIZE_BYTES,
  MAX_NAME_LENGTH,
  MAX_USER_PRESET_COUNT,
  PRESET_FILE_EXTENSION,
  PRESET_FORMAT_VERSION,
} from '../constants/presetLimits.js';
import { formatCount } from './formatCount.js';
import { normalizeName } from './presetName.js';
import { PRESET_SCHEMA } from './presetSchema.js';
import { splitIntoChunks } from './splitIntoChunks.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// A preset file nests 7 deep. The depth at which JSON.parse itself fails differs between engines.
const MAX_NESTING_DEPTH = 32;
const BYTE_ORDER_MARK = /^\uFEFF/;

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const OUTER_PUNCTUATION = /^[\s.-]+|[\s.-]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** `reason` is 'invalid', 'newerVersion', 'tooLarge' or 'unreadable'; `message` is user-facing. */
export class PresetFileError extends Error {
  constructor(reason, description, options) {
    super(`${description} Nothing was imported.`, options);
    this.name = 'PresetFileError';
    this.reason = reason;
  }
}

function createNotPresetFileError(fileName) {
  return new PresetFileError('invalid', `“${fileName}” isn’t a preset file.`);
}

function assertFileSize(fileName, sizeBytes) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    const limitMegabytes = MAX_FILE_SIZE_BYTES / BYTES_PER_MEGABYTE;
    throw new PresetFileError('tooLarge', `“${fileName}” is larger than ${limitMegabytes} MB.`);
  }
}

function assertVersionIsKnown(fileName, versionedValue) {
  const formatVersion = versionedValue?.formatVersion;
  if (Number.isInteger(formatVersion) && formatVersion > PRESET_FORMAT_VERSION) {
    throw new PresetFileError(
      'newerVersion',
      `Made by a newer version of Siang: update the app to open “${fileName}”.`
    );
  }
}

function exceedsDepth(value, remainingDepth) {
  if (value === null || typeof value !== 'object') {
    return false;
  }
  return (
    remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

function parseJson(fileName, text) {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (cause) {
    if (!text.includes('"formatVersion"')) {
      throw createNotPresetFileError(fileName);
    }
    const description = `“${fileName}” is damaged or incomplete: it isn’t valid JSON.`;
    throw new PresetFileError('invalid', description, { cause });
  }
}

function describePreset(rawPreset, presetIndex) {
  const name = typeof rawPreset?.name === 'string' ? normalizeName(rawPreset.name) : '';
  const shortName = [...name].slice(0, MAX_NAME_LENGTH).join('');
  return `preset ${presetIndex + 1}${shortName && ` (“${shortName}”)`}`;
}

function parsePreset(fileName, rawPreset, presetIndex) {
  assertVersionIsKnown(fileName, rawPreset);
  const result = PRESET_SCHEMA.safeParse(rawPreset);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  const location = `“${fileName}” has a problem in ${describePreset(rawPreset, presetIndex)}`;
  throw new PresetFileError(
    'invalid',
    `${location}: ${path.join('.') || 'it'} must be ${message}.`
  );
}

/** Returns the user presets in `text`, or throws a PresetFileError that names `fileName`. */
export function parsePresetFile(fileName, text) {
  assertFileSize(fileName, text.length);
  const content = parseJson(fileName, text);
  assertVersionIsKnown(fileName, content);
  if (!Array.isArray(content?.presets) || exceedsDepth(content, MAX_NESTING_DEPTH)) {
    throw createNotPresetFileError(fileName);
  }
  if (content.formatVersion !== PRESET_FORMAT_VERSION) {
    const rule = `formatVersion must be the number ${PRESET_FORMAT_VERSION}`;
    throw new PresetFileError('invalid', `“${fileName}” has a problem: ${rule}.`);
  }
  const presetCount = content.presets.length;
  if (presetCount === 0) {
    throw new PresetFileError('invalid', `“${fileName}” has no presets in it.`);
  }
  if (presetCount > MAX_USER_PRESET_COUNT) {
    const limit = formatCount(MAX_USER_PRESET_COUNT, 'saved sound');
    throw new PresetFileError(
      'tooLarge',
      `“${fileName}” has ${formatCount(presetCount, 'preset')}, and Siang holds ${limit}.`
    );
  }
  return content.presets.map((rawPreset, index) => parsePreset(fileName, rawPreset, index));
}

/** Like parsePresetFile, but refuses a file above the size limit before reading it. */
export async function readPresetFile(file) {
  assertFileSize(file.name, file.sizeBytes);
  let text;
  try {
    text = await file.readText();
  } catch (cause) {
    const description = `“${file.name}” couldn’t be opened. Check that it has finished downloading.`;
    throw new PresetFileError('unreadable', description, { cause });
  }
  return parsePresetFile(file.name, text);
}

export function serializePresetFile(presets) {
  const filePresets = presets.map(({ id, name, group, createdAt, updatedAt, patch }) => ({
    id,
    name,
    group,
    createdAt,
    updatedAt,
    formatVersion: PRESET_FORMAT_VERSION,
    patch,
  }));
  const content = { formatVersion: PRESET_FORMAT_VERSION, presets: filePresets };
  return `${JSON.stringify(content, null, 2)}\n`;
}

/** Returns a file name for `name` that is valid on iOS, Android, macOS and Windows. */
export function getPresetFileName(name) {
  const baseName = name
    .replace(UNSAFE_FILE_NAME_CHARACTERS, '-')
    .replace(OUTER_PUNCTUATION, '')
    .replace(WINDOWS_DEVICE_NAME, '$1 sound');
  return (baseName || 'Sound') + PRESET_FILE_EXTENSION;
}

/**
 * Returns the `{ fileName, text }` of each file that exports `presets` as `name`. A merge can leave
 * more presets in a library than one file may hold, and they then go into numbered files.
 */
export function createExportFiles(name, presets) {
  const packs = splitIntoChunks(presets, MAX_USER_PRESET_COUNT);
  return packs.map((pack, packIndex) => ({
    fileName: getPresetFileName(packs.length > 1 ? `${name} part ${packIndex + 1}` : name),
    text: serializePresetFile(pack),
  }));
}
