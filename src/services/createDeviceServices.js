import { AppState, Linking, Platform } from 'react-native';

import { EntitlementsModule } from '../../modules/entitlements/index.js';
import { IncomingFilesModule } from '../../modules/preset-files/index.js';
import {
  AudioOutputModule,
  BluetoothMidiModule,
  ComputerKeyboardModule,
  MidiDevicesModule,
} from '../../modules/synth-engine/index.js';
import { createAudioOutput, isInstrumentInUse } from './audioOutput.js';
import { createBluetooth } from './bluetooth.js';
import { createComputerKeyboard } from './computerKeyboard.js';
import { createCommonServices } from './createCommonServices.js';
import { createAppStoreEntitlements, createUpFrontEntitlements } from './entitlements.js';
import { createFiles } from './files.js';
import { createKeepAwake } from './keepAwake.js';
import { createMidiDevices } from './midiDevices.js';
import { STANDALONE_INSTANCE_ID } from './nativeBinding.js';
import { createSplashScreen } from './splashScreen.js';

/** Returns the services of the standalone app. Call it once. */
export function createDeviceServices() {
  const isIos = Platform.OS === 'ios';
  const commonServices = createCommonServices(STANDALONE_INSTANCE_ID);
  const midiDevices = createMidiDevices(MidiDevicesModule, { appState: AppState });

  return {
    ...commonServices,
    audioOutput: createAudioOutput(AudioOutputModule, {
      engine: commonServices.engine,
      appState: AppState,
      // Android allows background audio only with a foreground service, which the app does not run.
      isNeededInBackground: () => isIos && isInstrumentInUse(commonServices.engine, midiDevices),
    }),
    midiDevices,
    bluetooth: createBluetooth(BluetoothMidiModule, {
      midiDevices,
      openSystemSettings: () => Linking.openSettings(),
    }),
    computerKeyboard: createComputerKeyboard(ComputerKeyboardModule, {
      appState: AppState,
      platformName: Platform.OS,
    }),
    entitlements: isIos
      ? createAppStoreEntitlements(EntitlementsModule)
      : createUpFrontEntitlements(),
    files: createFiles(IncomingFilesModule),
    keepAwake: createKeepAwake(),
    splashScreen: createSplashScreen(),
    host: null,
  };
}
