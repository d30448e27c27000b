import { useStore } from 'zustand';
import { FACTORY_PRESETS } from '../../src/domain/factoryPresets.js';
import { getUniqueName } from '../../src/domain/presetName.js';

function pickFactoryPatch() {
  return FACTORY_PRESETS[Math.floor(Math.random() * FACTORY_PRESETS.length)].patch;
}

/** The library of a second device, whose real `stores` sync with the same cloud directory. */
export default function SecondDeviceControls({ stores }) {
  const { userPresets, savePreset, deletePreset } = useStore(stores.library);
  const syncNow = useStore(stores.sync, (state) => state.syncNow);
  const addPreset = () => savePreset(getUniqueName('From B', userPresets), pickFactoryPatch());

  return (
    <fieldset>
      <legend>Device B</legend>
      <p>
        <button onClick={syncNow}>Sync B</button>
        <button onClick={addPreset}>Add a sound on B</button>
      </p>
      <ul aria-label="Sounds on B">
        {userPresets.map(({ id, name }) => (
          <li key={id}>
            <span>{name}</span>
            <button
              aria-label={`Edit ${name} on B`}
              onClick={() => savePreset(name, pickFactoryPatch())}
            >
              Edit
            </button>
            <button aria-label={`Delete ${name} on B`} onClick={() => deletePreset(id)}>
              Delete
            </button>
          </li>
        ))}
      </ul>
    </fieldset>
  );
}
