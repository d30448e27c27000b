import { act } from '@testing-library/react-native';
import { serializePresetFile } from '../../../src/domain/presetFile.js';
import { createTextFile } from '../fakeFiles.js';
import { buildPresets } from '../presetBuilders.js';
import { PHONE_LANDSCAPE, PHONE_PORTRAIT, resizeApp, setAppState, TABLET } from '../renderApp.js';

const SIZES = [PHONE_PORTRAIT, PHONE_PORTRAIT, PHONE_LANDSCAPE, TABLET];
const FILES = [
  createTextFile('Pack.stpzmx', serializePresetFile(buildPresets(3))),
  createTextFile('Damaged.stpzmx', '{"formatVersion":'),
];

/** Random events that come from the operating system. */
export function createSystemActions({ random, services, advanceFrames }) {
  async function visitBackground() {
    await setAppState('background');
    await advanceFrames(5);
    await setAppState('active');
  }

  async function interruptAudio() {
    act(() => services.audioOutput.emit({ status: 'interrupted' }));
    await advanceFrames(2);
    act(() => services.audioOutput.emit({ status: 'running' }));
  }

  const openFile = () => act(async () => services.files.receiveFiles([random.pickItem(FILES)]));

  return [
    { name: 'rotate', weight: 1, run: () => resizeApp(random.pickItem(SIZES)) },
    { name: 'background', weight: 0.7, run: visitBackground },
    { name: 'interrupt audio', weight: 0.3, run: interruptAudio },
    { name: 'open file', weight: 0.3, run: openFile },
  ];
}
