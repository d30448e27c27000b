import { useEffect, useReducer } from 'react';
import { BLUETOOTH_MODES } from '../simulatedBluetooth.js';
import { ENTITLEMENT_MODES } from '../simulatedEntitlements.js';
import { createDirectoryModeSwitch, DIRECTORY_MODES } from './directoryModes.js';
import MidiControls from './MidiControls.js';
import ModeSelect from './ModeSelect.js';
import SecondDeviceControls from './SecondDeviceControls.js';

// The app also changes a stand-in's mode, for example by a purchase.
const REFRESH_INTERVAL_MS = 500;

const STYLE_SHEET = `
  body { display: flex; }
  #root { min-width: 0; }
  aside { box-sizing: border-box; width: 300px; height: 100%; padding: 12px; overflow-y: auto;
    background: #26262b; color: #eee; color-scheme: dark; font: 13px system-ui, sans-serif; }
  aside fieldset { margin: 0 0 12px; border: 1px solid #555; border-radius: 6px; }
  aside label, aside li, aside p { display: flex; align-items: center; gap: 6px; min-height: 26px;
    justify-content: space-between; margin: 0; }
  aside li span { flex: 1; }
  aside ul { margin: 0; padding: 0; }
`;

export default function DevPanel({ services, secondDeviceStores }) {
  const { bluetooth, entitlements, midiDevices, syncDirectory } = services;
  const [, refresh] = useReducer((count) => count + 1, 0);

  useEffect(() => midiDevices.subscribe(refresh), [midiDevices]);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside aria-label="Stand-ins">
      <style>{STYLE_SHEET}</style>
      <fieldset>
        <legend>Stand-ins</legend>
        <ModeSelect
          label="App store"
          modes={ENTITLEMENT_MODES}
          standIn={entitlements}
          onChange={refresh}
        />
        <ModeSelect
          label="Bluetooth radio"
          modes={BLUETOOTH_MODES}
          standIn={bluetooth}
          onChange={refresh}
        />
        <ModeSelect
          label="Cloud directory"
          modes={DIRECTORY_MODES}
          standIn={createDirectoryModeSwitch(syncDirectory.cloudDirectory)}
          onChange={refresh}
        />
      </fieldset>
      <MidiControls midiDevices={midiDevices} />
      <SecondDeviceControls stores={secondDeviceStores} />
    </aside>
  );
}
