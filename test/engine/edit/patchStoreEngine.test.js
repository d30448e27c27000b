import * as fc from 'fast-check';
import { VIRTUAL_CONTROLLER } from '../../../dev/simulatedMidiDevices.js';
import { createOfflineRenderer } from '../../../scripts/offline/offlineRenderer.js';
import { EFFECT_TYPES } from '../../../src/constants/effects.js';
import { PATCH_PARAMETERS } from '../../../src/constants/parameters.js';
import { FACTORY_PRESETS } from '../../../src/domain/factoryPresets.js';
import { fromNormalizedValue } from '../../../src/domain/parameterValue.js';
import { getPatchValue } from '../../../src/domain/patch.js';
import { selectAudiblePatch } from '../../../src/stores/patchStore.js';
import { createTestStores } from '../../support/createTestStores.js';

const CONTROL_CHANGE_STATUS = 0xb0;
const MAPPINGS = [
  { paramPath: 'cutoff', channel: 1, cc: 74 },
  { paramPath: 'fx.0.Delay.feedbackGain', channel: 1, cc: 75 },
];

const toAction = (name, ...args) => ({ name, args });

const actionArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom(...PATCH_PARAMETERS), fc.nat(100))
    .map(([row, percent]) =>
      toAction('setParameter', row.path, fromNormalizedValue(row, percent / 100))
    ),
  fc.constantFrom(...EFFECT_TYPES, 'Delay').map((type) => toAction('selectEffect', 0, type)),
  fc.constantFrom(...FACTORY_PRESETS).map((preset) => toAction('loadPreset', preset)),
  fc.nat(99).map((percent) => toAction('randomizePatch', () => percent / 100)),
  fc.constantFrom('beginGesture', 'endGesture').map((name) => toAction(name, 'cutoff')),
  fc.constantFrom('undo', 'redo', 'toggleCompare').map((name) => toAction(name)),
  fc.record({ cc: fc.constantFrom(74, 75), ccValue: fc.nat(127) })
);

function getActivePaths(patch) {
  return PATCH_PARAMETERS.filter(
    ({ effectType, slotIndex }) => !effectType || patch.fx[slotIndex].type === effectType
  ).map(({ path }) => path);
}

test('the engine equals the store after every action and every controller message', async () => {
  const { engine, renderFrames } = createOfflineRenderer();
  const { stores, services } = await createTestStores({ engine });
  services.midiDevices.connectDevice(VIRTUAL_CONTROLLER);
  engine.setMidiMappings(MAPPINGS);
  const actions = fc.sample(actionArbitrary, { seed: 20270110, numRuns: 1500 });

  for (const { name, args, cc, ccValue } of actions) {
    if (name) {
      stores.patch.getState()[name](...args);
    } else {
      services.midiDevices.sendBytes(VIRTUAL_CONTROLLER.id, [CONTROL_CHANGE_STATUS, cc, ccValue]);
    }
    // The second block applies what the store sent in response to the first.
    renderFrames(64);
    engine.pollChanges();
    renderFrames(64);

    const patch = selectAudiblePatch(stores.patch.getState());
    const engineValues = engine.getParameterValues();
    const differingPaths = getActivePaths(patch).filter(
      (path) => engineValues[path] !== getPatchValue(patch, path)
    );
    expect(differingPaths).toEqual([]);
  }
});
