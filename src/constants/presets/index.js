import { AMBIENT_PRESETS } from './ambient.js';
import { BASS_PRESETS } from './bass.js';
import { CHORD_AND_STAB_PRESETS } from './chordAndStab.js';
import { DRUMS_PRESETS } from './drums.js';
import { FX_AND_TEXTURE_PRESETS } from './fxAndTexture.js';
import { KEYS_PRESETS } from './keys.js';
import { LEAD_PRESETS } from './lead.js';
import { PAD_AND_STRINGS_PRESETS } from './padAndStrings.js';
import { PLUCK_AND_MALLET_PRESETS } from './pluckAndMallet.js';
import { THAI_PRESETS } from './thai.js';

const DEFINITIONS_BY_GROUP = {
  Bass: BASS_PRESETS,
  Lead: LEAD_PRESETS,
  Drums: DRUMS_PRESETS,
  'Pad & Strings': PAD_AND_STRINGS_PRESETS,
  Keys: KEYS_PRESETS,
  'Pluck & Mallet': PLUCK_AND_MALLET_PRESETS,
  Thai: THAI_PRESETS,
  'Chord & Stab': CHORD_AND_STAB_PRESETS,
  Ambient: AMBIENT_PRESETS,
  'FX & Texture': FX_AND_TEXTURE_PRESETS,
};

export const PRESET_GROUPS = Object.keys(DEFINITIONS_BY_GROUP);

/** Each `patch` holds only its differences from Init. Favourites store the ids: never change one. */
export const FACTORY_PRESET_DEFINITIONS = PRESET_GROUPS.flatMap((group) =>
  DEFINITIONS_BY_GROUP[group].map((definition) => ({ ...definition, group }))
);
