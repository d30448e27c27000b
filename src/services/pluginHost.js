import { MAX_FILE_SIZE_BYTES } from '../constants/presetLimits.js';
import { parseHostState } from '../domain/hostMenu.js';
import { getParameter } from '../domain/parameterValue.js';
import { toReadableFile } from './incomingFiles.js';
import { subscribeToEvent } from './subscribeToEvent.js';

/** Returns the `host` service of the audio unit with `instanceId`. */
export function createPluginHost(hostModule, instanceId) {
  return {
    /** Returns `{ presetId, presetName, mappings }`; the engine has the parameter values. */
    getState: () => parseHostState(hostModule.copyState(instanceId)),

    /** Tells the host which preset the editor loaded or saved. Changes no parameter. */
    setCurrentPreset: ({ id, name }) => hostModule.setCurrentPreset(instanceId, id, name),

    /** Marks the start or the end of a gesture, for the host's automation recording. */
    setParameterTouched: (path, isTouched) =>
      hostModule.setParameterTouched(instanceId, getParameter(path).index, isTouched),

    /** An extension has no AppState. The editor is visible until `listener(false)` is called. */
    subscribeToVisibility: (listener) =>
      subscribeToEvent(hostModule, 'onVisibilityChange', (event) => {
        if (event.instanceId === instanceId) {
          listener(event.isVisible);
        }
      }),
  };
}

/** Returns the plug-in's `files` service. Other apps open files only in the containing app. */
export function createPluginFiles(hostModule, instanceId, { writeExportFile }) {
  return {
    pickFiles: async () =>
      (await hostModule.pickFiles(instanceId, MAX_FILE_SIZE_BYTES)).map(toReadableFile),
    shareFile: async (fileName, text) =>
      hostModule.shareFile(instanceId, writeExportFile(fileName, text)),
    takeIncomingFiles: async () => [],
    subscribeToIncomingFiles: () => () => {},
  };
}
