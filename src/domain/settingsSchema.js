import * as z from 'zod';

import { THEME_NAMES } from '../constants/theme.js';
import { PITCH_CLASS_NAMES } from '../constants/tunings.js';
import { KEYBOARD_SIZES } from './keyboardRange.js';
import { getParameter } from './parameterValue.js';
import { createValueSchema, TIMESTAMP_SCHEMA } from './presetSchema.js';

function createSettingSchema(path) {
  const parameter = getParameter(path);
  return createValueSchema(parameter).catch(parameter.defaultValue);
}

/** Returns `schema` with the output for `emptyInput` as the fallback for an invalid input. */
function addFallback(schema, emptyInput) {
  return schema.catch(schema.parse(emptyInput));
}

const TUNING_OFFSETS_SCHEMA = z.tuple(
  PITCH_CLASS_NAMES.map((_, pitchClass) => createSettingSchema(`tuning.offsetsCents.${pitchClass}`))
);

/** A missing or invalid field takes its default and leaves the others unchanged. */
export const SETTINGS_SCHEMA = z.object({
  // null follows the system's light or dark setting.
  theme: z.enum(THEME_NAMES).nullable().catch(null),
  keyboardSize: z.literal(KEYBOARD_SIZES).catch(37),
  tempo: createSettingSchema('tempo'),
  midiChannel: createSettingSchema('midiChannel'),
  arpeggiator: addFallback(
    z.object({
      isEnabled: createSettingSchema('arpeggiator.isEnabled'),
      mode: createSettingSchema('arpeggiator.mode'),
      division: createSettingSchema('arpeggiator.division'),
      octaveCount: createSettingSchema('arpeggiator.octaveCount'),
      gateRatio: createSettingSchema('arpeggiator.gateRatio'),
    }),
    {}
  ),
  tuning: addFallback(
    z.object({
      system: createSettingSchema('tuning.system'),
      referenceHz: createSettingSchema('tuning.referenceHz'),
      offsetsCents: TUNING_OFFSETS_SCHEMA.catch(PITCH_CLASS_NAMES.map(() => 0)),
    }),
    {}
  ),
  syncFolderUri: z.string().nullable().catch(null),
  syncFolderName: z.string().nullable().catch(null),
  lastSyncAt: TIMESTAMP_SCHEMA.nullable().catch(null),
  isHapticsEnabled: z.boolean().catch(true),
  isKeepAwakeEnabled: z.boolean().catch(true),
  favoritePresetIds: z.array(z.string()).catch([]),
});

export const DEFAULT_SETTINGS = SETTINGS_SCHEMA.parse({});
