import { createPatch } from '../../../src/domain/patch.js';
import { getChangedRecords, getRecords, indexById } from '../../../src/domain/presetLibrary.js';
import { selectLibrary } from '../../../src/stores/libraryStore.js';

// Few names, so that they collide. The longest leaves no room for a suffix.
const NAMES = [
  'Pad',
  'pad',
  'Pad 2',
  'Bell',
  'ระนาด/เอก',
  'A name of exactly forty code points 1234',
];
const ACTION_NAMES = ['save', 'edit', 'edit', 'edit', 'rename', 'delete', 'import'];

/**
 * Makes random changes to library stores. `history` lists each as `{ record, parent, isStored }`,
 * where `parent` is the record that the user changed, as that library held it.
 */
export function createSimulatedUser(random) {
  const history = [];
  let editCount = 0;

  function createUniquePatch() {
    editCount += 1;
    return createPatch({ cutoff: 100 + editCount });
  }

  function startAction(library) {
    const preset = random.pickItem(library.userPresets);
    const exportedPreset = random.pickItem(history.filter(({ record }) => record.patch))?.record;
    switch (preset && exportedPreset ? random.pickItem(ACTION_NAMES) : 'save') {
      case 'edit':
        return library.savePreset(preset.name, createUniquePatch());
      case 'rename':
        return library.renamePreset(preset.id, random.pickItem(NAMES));
      case 'delete':
        return library.deletePreset(preset.id);
      case 'import':
        return library.importPresets([exportedPreset], new Set(random.hasOccurred(0.5) ? [0] : []));
      default:
        return library.savePreset(random.pickItem(NAMES), createUniquePatch());
    }
  }

  async function changeLibrary(store) {
    const previousLibrary = selectLibrary(store.getState());
    const completion = startAction(store.getState());
    // A change reaches the state at once, before it is stored.
    const changedRecords = getRecords(
      getChangedRecords(previousLibrary, selectLibrary(store.getState()))
    );
    const parents = indexById(getRecords(previousLibrary));
    const { isStored } = await completion;
    changedRecords.forEach((record) =>
      history.push({ record, parent: parents.get(record.id), isStored })
    );
  }

  return { history, changeLibrary };
}
