import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../src/constants/theme.js';
import { INIT_PRESET } from '../../src/domain/factoryPresets.js';
import { serializePresetFile } from '../../src/domain/presetFile.js';
import { openTab, pressButton, renderApp } from '../support/renderApp.js';

jest.useFakeTimers();

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
const CONTROL_ROLES = ['adjustable', 'button', 'tab', ...CHECKABLE_ROLES];
const PIANO_KEY_LABEL = /^[A-G]\S?-?\d$/;

function getControls() {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.accessible && props.accessibilityActions
  );
}

/** Returns the touch target's `[width, height]`, with NaN for a side that only layout decides. */
function getTargetSize({ style, hitSlop = 0 }) {
  const { width, height, minHeight } = StyleSheet.flatten(style);
  const getSlop = (side) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0));
  return [
    Number(width) + getSlop('left') + getSlop('right'),
    Number(height ?? minHeight) + getSlop('top') + getSlop('bottom'),
  ];
}

function getViolations({ props }) {
  const role = props.accessibilityRole;
  const label = props.accessibilityLabel ?? props['aria-label'];
  const isSmall = getTargetSize(props).some((length) => length < MIN_TOUCH_SIZE);
  const violations = [
    !CONTROL_ROLES.includes(role) && 'has no control role',
    !label && 'has no label',
    role === 'adjustable' && !props['aria-valuetext'] && 'has no value',
    CHECKABLE_ROLES.includes(role) && props['aria-checked'] === undefined && 'has no state',
    isSmall && !PIANO_KEY_LABEL.test(label) && `is smaller than ${MIN_TOUCH_SIZE} points`,
  ];
  return violations.filter(Boolean).map((violation) => `${role} "${label}" ${violation}`);
}

/** Runs each of `steps`, and returns the violations of all controls that were mounted after one. */
async function collectViolations(steps) {
  const violations = new Set();
  for (const runStep of steps) {
    await runStep();
    await act(async () => {});
    const controls = getControls().filter(({ props }) => props.accessibilityRole !== 'none');
    expect(controls.length).toBeGreaterThan(0);
    controls.flatMap(getViolations).forEach((violation) => violations.add(violation));
  }
  return [...violations];
}

describe('every control has a role, a label, its value or state, and a 44-point target', () => {
  test('on each screen', async () => {
    await renderApp();
    const tabNames = ['Play', 'Edit', 'Filter', 'Envelopes', 'LFO', 'FX', 'Presets', 'Settings'];

    const violations = await collectViolations(tabNames.map((name) => () => openTab(name)));

    expect(violations).toEqual([]);
  });

  test('in each sheet', async () => {
    const { stores, services } = await renderApp();
    const { presetActions, midi, entitlement, performance } = stores;
    act(() => performance.getState().setParameter('tuning.system', 'Custom'));
    const text = serializePresetFile([INIT_PRESET]);
    const file = { name: 'Init.stpzmx', sizeBytes: text.length, readText: async () => text };
    jest.spyOn(services.files, 'pickFiles').mockResolvedValue([file]);
    const openers = [
      () => pressButton('Tempo'),
      () => pressButton('Arpeggiator settings'),
      () => pressButton('Custom tuning'),
      () => act(() => midi.getState().startLearn('cutoff')),
      () => act(() => entitlement.getState().openSheet()),
      () => act(async () => presetActions.getState().openSaveDialog()),
      () => act(() => presetActions.getState().openPresetMenu(INIT_PRESET)),
      () => act(async () => presetActions.getState().importPickedFiles()),
    ];

    const violations = await collectViolations(
      openers.flatMap((openSheet) => [openSheet, () => pressButton('Close')])
    );

    expect(violations).toEqual([]);
  });
});

test('a click without a pointer activates a button only on Android, where Enter sends it', async () => {
  const { stores } = await renderApp();

  fireEvent(screen.getByLabelText('Hold'), 'click', { nativeEvent: {} });

  expect(stores.performance.getState().isLatchEnabled).toBe(Platform.OS === 'android');
});
