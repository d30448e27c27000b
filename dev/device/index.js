// The entry for a debug build on a device: every real service except the app store.
import { registerRootComponent } from 'expo';
import App from '../../App.js';
import { createDeviceServices } from '../../src/services/createDeviceServices.js';
import { createSimulatedEntitlements } from '../simulatedEntitlements.js';

const services = {
  ...createDeviceServices(),
  entitlements: createSimulatedEntitlements({ mode: 'locked' }),
};

function DevicePreview() {
  return <App services={services} />;
}

registerRootComponent(DevicePreview);
