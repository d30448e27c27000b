import { subscribeToEvent } from './subscribeToEvent.js';

/** Returns the `entitlements` service for the App Store's one-time purchase. */
export function createAppStoreEntitlements(entitlementsModule) {
  return {
    isUnlocked: () => entitlementsModule.isUnlocked(),
    getPrice: () => entitlementsModule.getPrice(),
    purchase: () => entitlementsModule.purchase(),
    restorePurchase: () => entitlementsModule.restorePurchase(),
    subscribe: (listener) =>
      subscribeToEvent(entitlementsModule, 'onEntitlementChange', ({ isUnlocked }) =>
        listener(isUnlocked)
      ),
  };
}

/** Returns the `entitlements` service for Google Play, where buying the app is the purchase. */
export function createUpFrontEntitlements() {
  return { isSoldUpFront: true, isUnlocked: async () => true };
}

/** Returns the plug-in's `entitlements` service, which reads what the app recorded. */
export function createSharedEntitlements(entitlementsModule, syncDirectory) {
  return {
    isUnlocked: async () => entitlementsModule.readSharedIsUnlocked(),
    subscribe: (listener) =>
      syncDirectory.subscribeToSharedDirectory(() =>
        listener(entitlementsModule.readSharedIsUnlocked())
      ),
  };
}
