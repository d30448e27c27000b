/**
 * Schemas for everything that a file or the storage holds about a preset. They ignore unknown
 * fields, and each issue's message completes the user-facing sentence "<field> must be ...".
 */
import * as z from 'zod';

import { EFFECT_SLOT_COUNT, EFFECT_TYPES } from '../constants/effects.js';
import { PATCH_PARAMETERS } from '../constants/parameters.js';
import { MAX_NAME_LENGTH, PRESET_FORMAT_VERSION } from '../constants/presetLimits.js';
import { PRESET_GROUPS } from '../constants/presets/index.js';
import { fromEngineValue, getParameter } from './parameterValue.js';
import { INIT_PATCH } from './patch.js';
import { getNameLength, isBlankName, normalizeName } from './presetName.js';

/** The last time that ISO 8601 writes with a four-digit year. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

const OPTIONAL_PATCH_PATHS = ['filterMorph'];
const GROUP_OF_VALUES = 'a group of values';

function createEnumSchema(options) {
  return z.enum(options, `one of ${options.join(', ')}`);
}

/** Returns the schema for the value of a parameter table row. Numbers are rounded as on a knob. */
export function createValueSchema(parameter) {
  const { kind, min, max, options } = parameter;
  if (kind === 'enum') {
    return createEnumSchema(options);
  }
  if (kind === 'boolean') {
    return z.boolean('true or false');
  }
  const isInteger = kind === 'integer';
  const message = `a ${isInteger ? 'whole number' : 'number'} from ${min} to ${max}`;
  // One check in place of int, min, max and overwrite: a full pack holds about 50,000 numbers.
  return z.number(message).check((context) => {
    const { value } = context;
    if (value < min || value > max || (isInteger && !Number.isInteger(value))) {
      context.issues.push({ code: 'custom', message, input: value });
    } else {
      context.value = fromEngineValue(parameter, value);
    }
  });
}

function createSlotSchema(slotIndex) {
  const mixSchema = createValueSchema(getParameter(`fx.${slotIndex}.mix`));
  const effectSchemas = EFFECT_TYPES.map((type) => {
    const parameterEntries = PATCH_PARAMETERS.filter(
      (parameter) => parameter.slotIndex === slotIndex && parameter.effectType === type
    ).map((parameter) => [
      parameter.key,
      createValueSchema(parameter).default(parameter.defaultValue),
    ]);
    return z.object({
      type: z.literal(type),
      mix: mixSchema,
      params: z.object(Object.fromEntries(parameterEntries), GROUP_OF_VALUES).prefault({}),
    });
  });
  return z.discriminatedUnion('type', effectSchemas, `an effect: ${EFFECT_TYPES.join(', ')}`);
}

/** Returns the schema for the patch field at `path`, whose structure is that of `initValue`. */
function createFieldSchema(path, initValue) {
  if (path === 'fx') {
    const slotSchemas = initValue.map((_, slotIndex) => createSlotSchema(slotIndex));
    return z.tuple(slotSchemas, `a list of ${EFFECT_SLOT_COUNT} effect slots`);
  }
  if (typeof initValue === 'object') {
    return createObjectSchema(`${path}.`, initValue);
  }
  const schema = createValueSchema(getParameter(path));
  return OPTIONAL_PATCH_PATHS.includes(path) ? schema.default(initValue) : schema;
}

function createObjectSchema(pathPrefix, initValues) {
  const entries = Object.entries(initValues).map(([key, initValue]) => [
    key,
    createFieldSchema(pathPrefix + key, initValue),
  ]);
  return z.object(Object.fromEntries(entries), GROUP_OF_VALUES);
}

export const PATCH_SCHEMA = createObjectSchema('', INIT_PATCH);

const ID_SCHEMA = z.guid('a UUID').toLowerCase();

const NAME_MESSAGE = `text of 1 to ${MAX_NAME_LENGTH} characters`;
const NAME_SCHEMA = z
  .string(NAME_MESSAGE)
  .overwrite(normalizeName)
  .refine((name) => !isBlankName(name) && getNameLength(name) <= MAX_NAME_LENGTH, NAME_MESSAGE);

/** Outputs UTC with milliseconds, so timestamps compare as strings. */
export const TIMESTAMP_SCHEMA = z.iso
  .datetime({ offset: true, error: 'a date and time such as 2027-01-10T08:00:00Z' })
  .transform((text) => toTimestamp(Date.parse(text)));

export function toTimestamp(timeMs) {
  return new Date(Math.min(Math.max(timeMs, 0), MAX_TIMESTAMP_MS)).toISOString();
}

export function createUserPreset({ id, name, patch, createdAt, updatedAt }) {
  return {
    id,
    name,
    group: 'User',
    isFactory: false,
    createdAt,
    updatedAt,
    formatVersion: PRESET_FORMAT_VERSION,
    patch,
  };
}

/** Outputs a user preset, whichever group the input names. */
export const PRESET_SCHEMA = z
  .object(
    {
      formatVersion: z.literal(PRESET_FORMAT_VERSION, String(PRESET_FORMAT_VERSION)),
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      group: createEnumSchema([...PRESET_GROUPS, 'Init', 'User']),
      createdAt: TIMESTAMP_SCHEMA,
      updatedAt: TIMESTAMP_SCHEMA,
      patch: PATCH_SCHEMA,
    },
    GROUP_OF_VALUES
  )
  .transform(createUserPreset);

export const TOMBSTONE_SCHEMA = z.object({ id: ID_SCHEMA, deletedAt: TIMESTAMP_SCHEMA });
