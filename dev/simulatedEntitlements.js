import { createEmitter } from '../src/services/emitter.js';
import { simulateLatency } from './simulateLatency.js';

/**
 * 'locked' sells the unlock, 'pending' waits for an approval that a change to 'unlocked' gives,
 * and 'restorable' reports locked until the purchase is restored. 'slow' answers nothing until the
 * mode changes.
 */
export const ENTITLEMENT_MODES = [
  'unlocked',
  'locked',
  'pending',
  'restorable',
  'slow',
  'refusing',
  'unreachable',
];

const SIMULATED_PRICE = '$9.99';

/** Stands in for the app store's billing. */
export function createSimulatedEntitlements({ mode = 'unlocked', latencyMs = 0 } = {}) {
  const { subscribe, emit } = createEmitter();
  const blockedRequests = [];
  let currentMode = mode;

  async function reachStore() {
    while (currentMode === 'slow') {
      await new Promise((resolve) => blockedRequests.push(resolve));
    }
    if (currentMode === 'unreachable') {
      throw new Error('simulated failure to reach the app store');
    }
  }

  async function requestUnlock(succeedingModes) {
    await simulateLatency(latencyMs);
    await reachStore();
    if (!succeedingModes.includes(currentMode)) {
      return 'refused';
    }
    currentMode = 'unlocked';
    return 'unlocked';
  }

  return {
    subscribe,
    getMode: () => currentMode,

    setMode(nextMode) {
      currentMode = nextMode;
      blockedRequests.splice(0).forEach((resolve) => resolve());
      if (nextMode !== 'slow' && nextMode !== 'unreachable') {
        emit(nextMode === 'unlocked');
      }
    },

    async isUnlocked() {
      await reachStore();
      return currentMode === 'unlocked';
    },

    async getPrice() {
      await reachStore();
      return SIMULATED_PRICE;
    },

    async purchase() {
      const result = await requestUnlock(['unlocked', 'locked', 'restorable']);
      return currentMode === 'pending' ? 'pending' : result;
    },

    restorePurchase: () => requestUnlock(['unlocked', 'restorable']),
  };
}
