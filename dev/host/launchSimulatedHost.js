import { createProjectStore } from './projectStore.js';
import { createSimulatedExtension } from './simulatedExtension.js';
import SimulatedHost from './SimulatedHost.js';

/** Opens a new project and returns the host's element. Its editors use `deviceServices`. */
export function launchSimulatedHost(deviceServices, editorSize) {
  const projectStore = createProjectStore(createSimulatedExtension(deviceServices));
  projectStore.getState().openProject();
  return <SimulatedHost projectStore={projectStore} initialEditorSize={editorSize} />;
}
