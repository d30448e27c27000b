import {
  createAppStoreEntitlements,
  createSharedEntitlements,
} from '../../../src/services/entitlements.js';
import { createSyncDirectory } from '../../../src/services/syncDirectory.js';
import { createDeclaredModules } from '../../support/native/declaredModules.js';

test('reports a refund that arrives from the App Store', () => {
  const module = createDeclaredModules('ios').Entitlements;
  const listener = jest.fn();
  createAppStoreEntitlements(module).subscribe(listener);

  module.emit('onEntitlementChange', { isUnlocked: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('unlocks an open plug-in when the app records a purchase, without starting StoreKit', () => {
  const { Entitlements: module, SharedDirectory, SyncDirectory } = createDeclaredModules('ios');
  const listener = jest.fn();
  createSharedEntitlements(module, createSyncDirectory(SyncDirectory, SharedDirectory)).subscribe(
    listener
  );

  module.results.readSharedIsUnlocked.mockReturnValue(true);
  SharedDirectory.emit('onSharedDirectoryChange');

  expect(listener).toHaveBeenCalledWith(true);
  expect(module.addListener).not.toHaveBeenCalled();
});
