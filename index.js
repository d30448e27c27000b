import { registerRootComponent } from 'expo';

import App from './App.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
