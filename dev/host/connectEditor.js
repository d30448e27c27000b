import { createEditorServices } from '../../audio-unit/createEditorServices.js';
import { createEmitter } from '../../src/services/emitter.js';
import { createPluginHost } from '../../src/services/pluginHost.js';
import { createSynthEngine } from '../../src/services/synthEngine.js';

const INSTANCE_ID = 1;

/**
 * Returns the services of an editor for `audioUnit`, which has the `binding`, `getState`,
 * `setCurrentPreset` and `setParameterTouched` of dev/public/wasmHost.js. `extension` holds what
 * the instances of one process share: `{ services, storageListeners }`.
 */
export function connectEditor(audioUnit, extension) {
  const visibilityEmitter = createEmitter();
  const hostModule = {
    copyState: () => audioUnit.getState(),
    setCurrentPreset: (_instanceId, id, name) => audioUnit.setCurrentPreset(id, name),
    setParameterTouched: (_instanceId, index, isTouched) =>
      audioUnit.setParameterTouched(index, isTouched),
    addListener: (_eventName, listener) => ({ remove: visibilityEmitter.subscribe(listener) }),
  };
  const audioUnitServices = {
    ...extension.services,
    engine: createSynthEngine(audioUnit.binding),
    host: createPluginHost(hostModule, INSTANCE_ID),
  };
  return {
    services: createEditorServices(audioUnitServices, extension.storageListeners),
    setVisible: (isVisible) => visibilityEmitter.emit({ instanceId: INSTANCE_ID, isVisible }),
  };
}
