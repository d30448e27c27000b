import { createStores, initializeStores, runStoreAction } from '../../src/stores/createStores.js';
import { createTestServices } from './createTestServices.js';

const activeStores = [];

afterEach(async () => {
  for (const stores of activeStores.splice(0)) {
    await runStoreAction(stores, 'flush');
    await runStoreAction(stores, 'dispose');
  }
});

/** Returns initialized stores over test services. They are disposed of after the test. */
export async function createTestStores(serviceOverrides) {
  const services = createTestServices(serviceOverrides);
  const stores = createStores(services);
  await initializeStores(stores);
  activeStores.push(stores);
  return { services, stores, engine: services.engine };
}
