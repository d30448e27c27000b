// The extension's entry. Each audio unit instance mounts one root on the process's one runtime.
import { registerRootComponent } from 'expo';
import { useState } from 'react';

import App from '../App.js';
import { createAudioUnitServices } from '../src/services/createAudioUnitServices.js';
import { createEditorServices } from './createEditorServices.js';

// One for all editors, since they share the extension's storage.
const storageListeners = new Set();

function Editor({ instanceId }) {
  const [services] = useState(() =>
    createEditorServices(createAudioUnitServices(instanceId), storageListeners)
  );
  return <App services={services} />;
}

registerRootComponent(Editor);
