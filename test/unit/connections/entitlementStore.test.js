import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createSimulatedEntitlements } from '../../../dev/simulatedEntitlements.js';
import { createTestStores } from '../../support/createTestStores.js';
import { waitForPendingPromises } from '../../support/waitForPendingPromises.js';

async function launchApp(mode, serviceOverrides) {
  const entitlements = createSimulatedEntitlements({ mode });
  const app = await createTestStores({ entitlements, ...serviceOverrides });
  await waitForPendingPromises();
  return { ...app, entitlements, getEntitlement: app.stores.entitlement.getState };
}

/** Returns an app whose previous launch heard `previousMode` from the app store. */
async function relaunchApp(previousMode, mode) {
  const { services } = await launchApp(previousMode);
  return launchApp(mode, { storage: services.storage });
}

describe('at launch', () => {
  test.each([
    ['unlocked', 'slow', true],
    ['unlocked', 'unreachable', true],
    ['locked', 'slow', false],
    ['locked', 'unreachable', false],
  ])('an app that was %s stays so when the store is %s', async (previousMode, mode, isUnlocked) => {
    const { getEntitlement } = await relaunchApp(previousMode, mode);

    expect(getEntitlement().isUnlocked).toBe(isUnlocked);
  });

  test.each(['slow', 'unreachable', 'refusing'])(
    'notes play when the store is %s',
    async (mode) => {
      const { stores, engine } = await launchApp(mode);

      stores.keyboard.getState().startPress('finger', 60, 100);

      expect(engine.noteOn).toHaveBeenCalledWith(60, 100, expect.anything());
    }
  );

  test('a refunded purchase locks the app', async () => {
    const { getEntitlement } = await relaunchApp('unlocked', 'locked');

    expect(getEntitlement().isUnlocked).toBe(false);
  });

  test('the answer of the store applies when storage is unreadable', async () => {
    const storage = createMemoryStorage();
    storage.failReads('entitlement');

    const { getEntitlement } = await launchApp('unlocked', { storage });

    expect(getEntitlement().isUnlocked).toBe(true);
  });

  test('a purchase that could not be read is read again in the foreground', async () => {
    const { storage } = (await launchApp('unlocked')).services;
    storage.failReads('entitlement');
    const { getEntitlement } = await launchApp('unreachable', { storage });
    storage.restore();

    await getEntitlement().handleForeground();

    expect(getEntitlement().isUnlocked).toBe(true);
  });

  test('an app that is sold up front is unlocked before any answer', async () => {
    const entitlements = { isSoldUpFront: true, isUnlocked: () => new Promise(() => {}) };

    const { stores } = await createTestStores({ entitlements });

    expect(stores.entitlement.getState().isUnlocked).toBe(true);
  });
});

describe('an action that needs the unlock', () => {
  async function requestAction(mode) {
    const app = await launchApp(mode);
    const action = jest.fn();
    app.getEntitlement().requireUnlock(action);
    return { ...app, action };
  }

  test('runs at once when unlocked', async () => {
    const { action } = await requestAction('unlocked');

    expect(action).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['locked', 'purchase', 'purchased'],
    ['restorable', 'restorePurchase', 'restored'],
  ])('waits while the store is %s, and continues after %s', async (mode, request, status) => {
    const { action, getEntitlement } = await requestAction(mode);
    expect(action).not.toHaveBeenCalled();

    await getEntitlement()[request]();

    expect(action).toHaveBeenCalledTimes(1);
    expect(getEntitlement()).toMatchObject({ status, isUnlocked: true, isSheetOpen: false });
  });

  test.each([
    ['refusing', 'purchase', 'refused'],
    ['unreachable', 'purchase', 'unreachable'],
    ['pending', 'purchase', 'pending'],
    ['locked', 'restorePurchase', 'nothingToRestore'],
    ['unreachable', 'restorePurchase', 'unreachable'],
  ])('stays locked when a %s store answers %s as %s', async (mode, request, status) => {
    const { action, getEntitlement } = await requestAction(mode);

    await getEntitlement()[request]();

    expect(action).not.toHaveBeenCalled();
    expect(getEntitlement()).toMatchObject({ status, isUnlocked: false, isSheetOpen: true });
  });

  test('continues when a pending purchase is approved', async () => {
    const { action, entitlements, getEntitlement } = await requestAction('pending');
    await getEntitlement().purchase();

    entitlements.setMode('unlocked');

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('is dropped when the sheet closes, although a late purchase still unlocks', async () => {
    const { action, entitlements, getEntitlement } = await requestAction('slow');
    const purchase = getEntitlement().purchase();

    getEntitlement().closeSheet();
    entitlements.setMode('locked');
    await purchase;

    expect(action).not.toHaveBeenCalled();
    expect(getEntitlement().isUnlocked).toBe(true);
  });
});

test('a failed restore leaves an unlocked app unlocked', async () => {
  const { getEntitlement } = await relaunchApp('unlocked', 'unreachable');

  await getEntitlement().restorePurchase();

  expect(getEntitlement()).toMatchObject({ status: 'unreachable', isUnlocked: true });
});

test('a slow "locked" answer does not undo a purchase made meanwhile', async () => {
  const { entitlements, getEntitlement } = await launchApp('locked');
  let answerQuery;
  entitlements.isUnlocked = () => new Promise((resolve) => (answerQuery = resolve));
  getEntitlement().handleForeground();

  await getEntitlement().purchase();
  answerQuery(false);
  await waitForPendingPromises();

  expect(getEntitlement().isUnlocked).toBe(true);
});

test('a second tap during a purchase starts no second purchase', async () => {
  const { entitlements, getEntitlement } = await launchApp('slow');
  const purchase = jest.spyOn(entitlements, 'purchase');

  getEntitlement().purchase();
  getEntitlement().purchase();

  expect(purchase).toHaveBeenCalledTimes(1);
});
