import { INIT_PATCH } from '../../src/domain/patch.js';
import { createAudioOutput } from '../../src/services/audioOutput.js';
import { createBluetooth } from '../../src/services/bluetooth.js';
import { createComputerKeyboard } from '../../src/services/computerKeyboard.js';
import {
  createAppStoreEntitlements,
  createSharedEntitlements,
} from '../../src/services/entitlements.js';
import { createIncomingFiles } from '../../src/services/incomingFiles.js';
import { createMidiDevices } from '../../src/services/midiDevices.js';
import { createNativeBinding } from '../../src/services/nativeBinding.js';
import { createPluginFiles, createPluginHost } from '../../src/services/pluginHost.js';
import { createSyncDirectory } from '../../src/services/syncDirectory.js';
import { createSynthEngine } from '../../src/services/synthEngine.js';
import { createDeclaredModules, createFakeAppState } from '../support/native/declaredModules.js';
import { getModuleDeclarations } from '../support/native/moduleDeclarations.js';

const ignoreEvent = () => {};

/** For each native module, a function that uses every feature of its JavaScript adapter. */
const ADAPTER_DRIVERS = {
  async AudioOutput(module) {
    const appState = createFakeAppState();
    const output = createAudioOutput(module, { appState, isNeededInBackground: () => false });
    output.subscribe(ignoreEvent);
    await output.start();
    appState.emit('change', 'background');
  },

  async BluetoothMidi(module) {
    const bluetooth = createBluetooth(module, { midiDevices: { subscribe: ignoreEvent } });
    bluetooth.subscribe(ignoreEvent);
    await bluetooth.startScan();
    await bluetooth.stopScan();
    await bluetooth.connect('device');
    await bluetooth.disconnect('device');
  },

  ComputerKeyboard(module, platformName) {
    createComputerKeyboard(module, { appState: createFakeAppState(), platformName }).subscribe(
      ignoreEvent
    );
  },

  async Entitlements(module) {
    const entitlements = createAppStoreEntitlements(module);
    entitlements.subscribe(ignoreEvent);
    await entitlements.isUnlocked();
    await entitlements.getPrice();
    await entitlements.purchase();
    await entitlements.restorePurchase();
    await createSharedEntitlements(module).isUnlocked();
  },

  async IncomingFiles(module) {
    module.results.takeFiles.mockReturnValue([]);
    const files = createIncomingFiles(module);
    files.subscribeToIncomingFiles(ignoreEvent);
    await files.takeIncomingFiles();
  },

  MidiDevices(module) {
    createMidiDevices(module, { appState: createFakeAppState() });
  },

  async PluginHost(module) {
    module.results.copyState.mockReturnValue('');
    module.results.pickFiles.mockReturnValue([]);
    const host = createPluginHost(module, 1);
    host.subscribeToVisibility(ignoreEvent);
    host.getState();
    host.setCurrentPreset({ id: 'preset', name: 'Pad' });
    host.setParameterTouched('cutoff', true);
    const files = createPluginFiles(module, 1, { writeExportFile: () => 'file:///Pad.stpzmx' });
    await files.pickFiles();
    await files.shareFile('Pad.stpzmx', '{}');
  },

  async SharedDirectory(module) {
    const directory = createSyncDirectory(null, module);
    directory.subscribeToSharedDirectory(ignoreEvent);
    directory.getSharedDirectoryUri();
    directory.notifySharedDirectoryChanged();
    await directory.writeUserMenu('menu');
  },

  async SyncDirectory(module, platform) {
    const isICloud = platform === 'ios';
    const file = {
      uri: 'file',
      name: 'a.stpzmx',
      isDownloaded: !isICloud,
      hasConflictVersions: isICloud,
    };
    module.results.listFolder.mockReturnValue({ files: [file], isComplete: true });
    const directory = createSyncDirectory(module, null);
    await directory.pickDirectory();
    await directory.listFolder('directory');
    await directory.createFile('directory', 'a.stpzmx', '{}');
    await directory.readFile('file');
    await directory.writeFile('file', '{}');
    await directory.deleteFile('file');
    await directory.releaseDirectory('directory');
  },

  SynthEngine(module) {
    const engine = createSynthEngine(createNativeBinding(module, 0));
    engine.noteOn(60, 100);
    engine.sendMidi([0xb0, 64, 127]);
    engine.releaseSource(0);
    engine.releaseAllNotes();
    engine.setParam('resonance', 0.5);
    engine.loadPatch(INIT_PATCH);
    engine.setMidiMappings([{ paramPath: 'cutoff', channel: 1, cc: 74 }]);
    engine.setMidiLearnActive(true);
    engine.getMeter();
    engine.getScope();
    engine.pollChanges();
  },
};

const APPLE_ONLY_MODULE_NAMES = ['Entitlements', 'PluginHost', 'SharedDirectory'];

test('iOS has a module for every adapter', () => {
  expect(Object.keys(getModuleDeclarations('ios')).toSorted()).toEqual(
    Object.keys(ADAPTER_DRIVERS)
  );
});

test('Android has every module that is not for the App Store or the plug-in', () => {
  const expectedNames = Object.keys(ADAPTER_DRIVERS).filter(
    (name) => !APPLE_ONLY_MODULE_NAMES.includes(name)
  );

  expect(Object.keys(getModuleDeclarations('android')).toSorted()).toEqual(expectedNames);
});

// On iOS, sendEvent delivers an event to every module that declares its name.
test('no two iOS modules declare the same event name', () => {
  const eventNames = Object.values(getModuleDeclarations('ios')).flatMap(
    (declaration) => declaration.eventNames
  );

  expect(eventNames).toEqual([...new Set(eventNames)]);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  describe.each(Object.values(getModuleDeclarations(platform)))(
    'the module $name',
    (declaration) => {
      // The stand-in throws on an undeclared function or event, and on arguments of the wrong type.
      async function driveAdapter() {
        const module = createDeclaredModules(platform)[declaration.name];
        await ADAPTER_DRIVERS[declaration.name](module, platform);
        return module;
      }

      test('declares exactly the functions that its adapter calls', async () => {
        const module = await driveAdapter();

        const unusedNames = Object.keys(declaration.functions).filter(
          (name) => module.results[name].mock.calls.length === 0
        );

        expect(unusedNames).toEqual([]);
      });

      test('declares exactly the events that its adapter listens to', async () => {
        const module = await driveAdapter();

        const eventNames = module.addListener.mock.calls.map(([eventName]) => eventName);

        expect(new Set(eventNames)).toEqual(new Set(declaration.eventNames));
      });

      test('sends exactly the events that it declares', () => {
        expect(declaration.sentEventNames).toEqual(declaration.eventNames);
      });
    }
  );
});

test('every engine function is synchronous, so that a key press reaches the engine at once', () => {
  const engineFunctions = ['ios', 'android'].flatMap((platform) =>
    Object.values(getModuleDeclarations(platform).SynthEngine.functions)
  );

  expect(engineFunctions.filter(({ isAsync }) => isAsync)).toEqual([]);
});
