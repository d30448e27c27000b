import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { createStoredValue } from './storedValue.js';

const STATUS_BY_PURCHASE_RESULT = {
  unlocked: 'purchased',
  pending: 'pending',
  cancelled: 'idle',
  refused: 'refused',
};
const STATUS_BY_RESTORE_RESULT = {
  ...STATUS_BY_PURCHASE_RESULT,
  unlocked: 'restored',
  refused: 'nothingToRestore',
};

/**
 * Whether adding sounds is unlocked. The last known answer is stored, and only a definite answer
 * from the app store changes it, so nothing ever waits for the app store.
 *
 * `status` describes the last request: 'idle', 'purchasing', 'restoring', 'pending', 'purchased',
 * 'restored', 'refused', 'nothingToRestore' or 'unreachable'.
 */
export function createEntitlementStore({ entitlements, storage, host }, { notice }) {
  const storedEntitlement = createStoredValue({
    storage,
    notice,
    key: 'entitlement',
    schema: z.object({ isUnlocked: z.boolean() }),
    label: 'your purchase',
  });
  let answerCount = 0;
  let pendingAction = null;
  let unsubscribe;

  return createStore((set, get) => {
    function applyAnswer(isUnlocked) {
      answerCount += 1;
      if (isUnlocked === get().isUnlocked) {
        return;
      }
      set({ isUnlocked, status: 'idle' });
      if (storedEntitlement.isReadable()) {
        storedEntitlement.write({ isUnlocked });
      }
      if (isUnlocked && get().isSheetOpen) {
        const action = pendingAction;
        get().closeSheet();
        notice.getState().showNotice({ message: 'Siang is unlocked. Thank you!' });
        action?.();
      }
    }

    /** After a failed read, an answer from the app store is newer than the stored one. */
    async function loadEntitlement() {
      if (entitlements.isSoldUpFront || storedEntitlement.isReadable()) {
        return;
      }
      const lastAnswer = await storedEntitlement.read();
      if (answerCount === 0) {
        set({ ...lastAnswer });
      } else if (storedEntitlement.isReadable()) {
        await storedEntitlement.write({ isUnlocked: get().isUnlocked });
      }
    }

    async function refreshEntitlement() {
      const answerCountAtRequest = answerCount;
      const isUnlocked = await entitlements.isUnlocked().catch(() => null);
      // A slow answer must not undo a purchase that completed in the meantime.
      if (isUnlocked !== null && answerCount === answerCountAtRequest) {
        applyAnswer(isUnlocked);
      }
    }

    async function refreshPrice() {
      set({ price: await entitlements.getPrice().catch(() => get().price) });
    }

    async function sendRequest(request, busyStatus, statusByResult) {
      if (selectIsRequestInProgress(get())) {
        return;
      }
      set({ status: busyStatus });
      const result = await request().catch(() => null);
      if (result === 'unlocked') {
        applyAnswer(true);
      }
      set({ status: statusByResult[result] ?? 'unreachable' });
    }

    return {
      isUnlocked: Boolean(entitlements.isSoldUpFront),
      status: 'idle',
      price: null,
      isSheetOpen: false,

      async initialize() {
        if (entitlements.isSoldUpFront) {
          return;
        }
        await loadEntitlement();
        unsubscribe = entitlements.subscribe(applyAnswer);
        refreshEntitlement();
      },

      dispose: () => unsubscribe?.(),

      flush: storedEntitlement.flush,

      async handleForeground() {
        await loadEntitlement();
        refreshEntitlement();
      },

      /** Runs `action` now or, while locked, once the unlock sheet succeeds. */
      requireUnlock(action) {
        if (get().isUnlocked) {
          return action();
        }
        pendingAction = action;
        get().openSheet();
        return undefined;
      },

      openSheet() {
        const keepsStatus = selectIsRequestInProgress(get()) || get().status === 'pending';
        set({ isSheetOpen: true, status: keepsStatus ? get().status : 'idle' });
        refreshEntitlement();
        if (!host) {
          refreshPrice();
        }
      },

      closeSheet() {
        pendingAction = null;
        set({ isSheetOpen: false });
      },

      purchase: () =>
        sendRequest(() => entitlements.purchase(), 'purchasing', STATUS_BY_PURCHASE_RESULT),

      restorePurchase: () =>
        sendRequest(() => entitlements.restorePurchase(), 'restoring', STATUS_BY_RESTORE_RESULT),
    };
  });
}

export function selectIsRequestInProgress({ status }) {
  return status === 'purchasing' || status === 'restoring';
}
