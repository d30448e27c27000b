// The extension's entry. Each audio unit instance mounts one root on the process's one runtime.
import { registerRootComponent } from 'expo';
import { useState } from 'react';

import { createAudioUnitServices } from '../src/services/createAudioUnitServices.js';
import { createEditorServices } from './createEditorServices.js';
import ScaledEditor from './ScaledEditor.js';

// One for all editors, since they share the extension's storage.
const storageListeners = new Set();

function Editor({ instanceId }) {
  const [services] = useState(() =>
    createEditorServices(createAudioUnitServices(instanceId), storageListeners)
  );
  return <ScaledEditor services={services} />;
}

registerRootComponent(Editor);
