// The browser preview's entry: the app with its WebAssembly engine and stand-ins for the device.
import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createPreviewServices } from './createPreviewServices.js';
import { installDevPanel } from './panel/installDevPanel.js';
import { suppressEmulatedMouseEvents } from './suppressEmulatedMouseEvents.js';
import { usePreviewFonts } from './usePreviewFonts.js';
import { connectWebMidi } from './webMidi.js';

const services = createPreviewServices();
connectWebMidi(services.midiDevices);
suppressEmulatedMouseEvents();
installDevPanel(services);

function Preview() {
  return usePreviewFonts() && <App services={services} />;
}

registerRootComponent(Preview);
