// The browser preview's entry: the app with its WebAssembly engine and stand-ins for the device.
import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createCommonPreviewServices, createPreviewServices } from './createPreviewServices.js';
import { launchSimulatedHost } from './host/launchSimulatedHost.js';
import { installDevPanel } from './panel/installDevPanel.js';
import { ENTITLEMENT_MODES } from './simulatedEntitlements.js';
import { suppressEmulatedMouseEvents } from './suppressEmulatedMouseEvents.js';
import { usePreviewFonts } from './usePreviewFonts.js';
import { connectWebMidi } from './webMidi.js';

const searchParameters = new URLSearchParams(location.search);

/** `?store=locked` starts the simulated app store in that mode. */
function applyStoreMode(entitlements) {
  const mode = searchParameters.get('store') ?? entitlements.getMode();
  if (!ENTITLEMENT_MODES.includes(mode)) {
    throw new Error(`store must be one of ${ENTITLEMENT_MODES.join(', ')}, received ${mode}`);
  }
  entitlements.setMode(mode);
}

function launchApp() {
  const services = createPreviewServices();
  applyStoreMode(services.entitlements);
  connectWebMidi(services.midiDevices);
  installDevPanel(services);
  return <App services={services} />;
}

/** `?host` opens the plug-in in a simulated host, and `?host=600x300` sets the editor's size. */
function launchHost() {
  const services = createCommonPreviewServices();
  applyStoreMode(services.entitlements);
  return launchSimulatedHost(services, searchParameters.get('host'));
}

suppressEmulatedMouseEvents();
const rootElement = searchParameters.has('host') ? launchHost() : launchApp();

function Preview() {
  return usePreviewFonts() && rootElement;
}

registerRootComponent(Preview);
