import { FACTORY_PRESET_DEFINITIONS } from '../constants/presets/index.js';
import { createPatch } from './patch.js';

const RELEASE_TIME = '2027-01-10T00:00:00.000Z';

function createFactoryPreset(definition) {
  return {
    ...definition,
    patch: createPatch(definition.patch),
    isFactory: true,
    createdAt: RELEASE_TIME,
    updatedAt: RELEASE_TIME,
    formatVersion: 1,
  };
}

export const INIT_PRESET = createFactoryPreset({
  id: '9593766a-3be2-4a64-8bff-20c48849964a',
  name: 'Init',
  description: 'A plain saw to start from',
  group: 'Init',
  patch: {},
});

export const FACTORY_PRESETS = FACTORY_PRESET_DEFINITIONS.map(createFactoryPreset);
