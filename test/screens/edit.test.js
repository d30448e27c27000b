import { act, fireEvent, screen } from '@testing-library/react-native';
import { VIRTUAL_CONTROLLER } from '../../dev/simulatedMidiDevices.js';
import { EFFECT_SLOT_COUNT, EFFECTS } from '../../src/constants/effects.js';
import { PATCH_PARAMETERS } from '../../src/constants/parameters.js';
import { INIT_PRESET } from '../../src/domain/factoryPresets.js';
import { getKnobParameter } from '../../src/domain/knob.js';
import { toNormalizedValue } from '../../src/domain/parameterValue.js';
import { getPatchValue, INIT_PATCH } from '../../src/domain/patch.js';
import { doubleTapKnob, dragGraph, dragKnob, longPressKnob } from '../support/knobGestures.js';
import { getVisibleKnobPaths } from '../support/knobQueries.js';
import { fireLayout, PHONE_LANDSCAPE, renderApp, TABLET } from '../support/renderApp.js';
import { trackRenders } from '../support/trackRenders.js';

jest.useFakeTimers();

const pressByLabel = (label) => fireEvent.press(screen.getByLabelText(label));
const getValueText = (name) => screen.getByLabelText(name).props['aria-valuetext'];

/** Opens `panelName` with Init loaded. */
async function renderPanel(panelName, options) {
  const app = await renderApp(options);
  act(() => app.stores.patch.getState().loadPreset(INIT_PRESET));
  pressByLabel('Edit');
  pressByLabel(panelName);
  await act(async () => {});
  return { ...app, getPatch: () => app.stores.patch.getState().patch };
}

describe('the panels', () => {
  test('every control sends its change to the engine, and together they cover the patch', async () => {
    const { engine, getPatch } = await renderPanel('Source');
    const changedPaths = new Set();
    let enginePatch = getPatch();
    engine.loadPatch.mockImplementation((patch) => (enginePatch = patch));

    function expectChange(path, operateControl) {
      const previousValue = getPatchValue(getPatch(), path);
      operateControl();
      const value = getPatchValue(getPatch(), path);
      expect({ path, value }).not.toEqual({ path, value: previousValue });
      if (path.endsWith('.type')) {
        expect(enginePatch).toBe(getPatch());
      } else {
        expect(engine.setParam).toHaveBeenLastCalledWith(path, value);
      }
      changedPaths.add(path);
    }
    function turnNewKnobs() {
      for (const path of getVisibleKnobPaths().filter((each) => !changedPaths.has(each))) {
        const parameter = getKnobParameter(path, getPatch().model);
        const isHigh = toNormalizedValue(parameter, getPatchValue(getPatch(), path)) > 0.5;
        expectChange(path, () => dragKnob(path, [0, isHigh ? 60 : -60]));
      }
    }
    function chooseOption(path, ...labels) {
      expectChange(path, () => labels.forEach(pressByLabel));
      turnNewKnobs();
    }

    chooseOption('model', 'Model: Analog', 'Modal');
    pressByLabel('Filter');
    chooseOption('filterType', 'Morph');
    for (const label of ['Envelopes', 'Filter envelope', 'Pitch envelope', 'LFO']) {
      pressByLabel(label);
      turnNewKnobs();
    }
    chooseOption('lfoShape', 'Drift');
    chooseOption('lfoTarget', 'Material');
    chooseOption('lfoSync', 'LFO sync');
    pressByLabel('FX');
    for (let slotIndex = 0; slotIndex < EFFECT_SLOT_COUNT; slotIndex += 1) {
      const slotName = `Slot ${slotIndex + 1}`;
      pressByLabel(slotName);
      for (const { type, label, parameters } of EFFECTS.slice(1)) {
        chooseOption(`fx.${slotIndex}.type`, new RegExp(`^${slotName} effect:`), label);
        if (parameters.some(({ key }) => key === 'isTempoSynced')) {
          chooseOption(
            `fx.${slotIndex}.${type}.isTempoSynced`,
            `FX ${slotIndex + 1} · ${type} sync`
          );
        }
      }
    }

    expect(changedPaths).toEqual(new Set(PATCH_PARAMETERS.map(({ path }) => path)));
  });

  test('a phone in landscape shows the Source knobs on two pages', async () => {
    await renderPanel('Source', { size: PHONE_LANDSCAPE });
    expect(getVisibleKnobPaths()).toEqual(['edit1', 'edit2', 'subLevel', 'drive', 'width']);

    pressByLabel('Voice');

    expect(getVisibleKnobPaths()).toEqual(['glide', 'voices', 'keyboardLowNote', 'output']);
  });

  test('a tablet shows the three effect slots at once', async () => {
    await renderPanel('FX', { size: TABLET });

    expect(screen.getAllByLabelText(/^Add an effect to Slot/)).toHaveLength(3);
  });

  test('dragging the filter graph changes cutoff and resonance as one undo step', async () => {
    const { getPatch } = await renderPanel('Filter');
    fireLayout(screen.getByTestId('graph-canvas'), { width: 340, height: 200 });

    dragGraph('cutoff', { x: 300, y: 80 }, [-50, -10], [-100, -20]);
    expect(getPatch().cutoff).toBeLessThan(3000);
    expect(getPatch().resonance).toBeGreaterThan(0.3);

    pressByLabel('Undo');
    expect(getPatch()).toEqual(INIT_PATCH);
  });
});

describe('a knob', () => {
  test('covers its range in 200 points, counted from touch-down', async () => {
    const { engine } = await renderPanel('Filter');

    dragKnob('resonance', [0, -10], [0, -150]);

    expect(engine.setParam).toHaveBeenLastCalledWith('resonance', 0.75);
    expect(getValueText('Resonance')).toBe('75%');
  });

  test('is ten times finer 60 points to the side', async () => {
    const { engine } = await renderPanel('Filter');

    dragKnob('resonance', [0, -100], [60, -100], [60, -200]);

    expect(engine.setParam).toHaveBeenLastCalledWith('resonance', 0.55);
  });

  test('re-renders only its dial, its value and its graph while dragged', async () => {
    await renderPanel('Filter');
    fireLayout(screen.getByTestId('graph-canvas'), { width: 340, height: 200 });
    // The first change also shows the unsaved dot and enables Undo and Compare.
    dragKnob('resonance', [0, -20]);
    const getRenderedNames = trackRenders();

    dragKnob('resonance', [0, -20], [0, -40], [0, -60]);

    expect(getRenderedNames()).toEqual(['Graph', 'Resonance', 'AppText']);
  });

  test('returns to the value of the preset on a double tap, which clears the dot', async () => {
    await renderPanel('Filter');
    dragKnob('cutoff', [0, 80]);
    expect(screen.getByTestId('unsaved-dot')).toBeOnTheScreen();

    doubleTapKnob('cutoff');

    expect(getValueText('Cutoff')).toBe('20.0 kHz');
    expect(screen.queryByTestId('unsaved-dot')).toBeNull();
  });

  test('takes a typed value after refusing text that is no value', async () => {
    const { engine } = await renderPanel('Filter');
    pressByLabel('Enter Cutoff');
    fireEvent.changeText(screen.getByLabelText('Value'), 'dark');
    pressByLabel('Set');
    expect(screen.getByText('Enter a value from 20.0 Hz to 20.0 kHz.')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Value'), '1,5k');
    pressByLabel('Set');

    expect(engine.setParam).toHaveBeenLastCalledWith('cutoff', 1500);
    expect(screen.queryByLabelText('Value')).toBeNull();
  });

  test('lists its steps by name when it has named steps', async () => {
    const { stores } = await renderPanel('Source');
    act(() => stores.patch.getState().setParameter('model', 'Chord'));

    pressByLabel('Enter Edit 1 · Chord');
    pressByLabel('Min 7');

    expect(getValueText('Edit 1 · Chord')).toBe('Min 7');
  });

  test('is adjustable by a screen reader', async () => {
    const { engine } = await renderPanel('Source');

    fireEvent(screen.getByRole('adjustable', { name: 'Voices' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(engine.setParam).toHaveBeenLastCalledWith('voices', 15);
  });

  test('ticks once for each step that it reaches', async () => {
    const { services } = await renderPanel('Source');

    dragKnob('voices', [0, 13], [0, 14], [0, 27]);

    expect(services.haptics.playTick).toHaveBeenCalledTimes(2);
  });
});

describe('the actions', () => {
  test('Undo removes a variation and Redo restores it', async () => {
    const { getPatch } = await renderPanel('Source');
    pressByLabel('Vary');
    const variation = getPatch();

    pressByLabel('Undo');
    expect(getPatch()).toEqual(INIT_PATCH);

    pressByLabel('Redo');
    expect(getPatch()).toBe(variation);
  });

  test('Compare shows the saved values until the screen is left', async () => {
    const { engine } = await renderPanel('Filter');
    dragKnob('resonance', [0, -100]);

    pressByLabel('Compare');
    expect(getValueText('Resonance')).toBe('0%');

    pressByLabel('Play');
    expect(engine.loadPatch).toHaveBeenLastCalledWith({ ...INIT_PATCH, resonance: 0.5 });
  });
});

describe('MIDI Learn', () => {
  /** Opens the Filter panel with a controller connected; `learnMapping` binds a CC to a knob. */
  async function renderWithController() {
    const app = await renderPanel('Filter');
    act(() => app.services.midiDevices.connectDevice(VIRTUAL_CONTROLLER));
    async function learnMapping(path, cc) {
      longPressKnob(path);
      await act(async () =>
        app.engine.emitChanges({ controlChange: { channel: 1, cc, value: 0 } })
      );
    }
    return { ...app, learnMapping, getMappings: () => app.stores.midi.getState().mappings };
  }

  test('says so when no controller is connected', async () => {
    await renderPanel('Filter');

    longPressKnob('cutoff');

    expect(screen.getByText('No controller connected')).toBeOnTheScreen();
  });

  test('waits for a controller message until it is cancelled', async () => {
    const { engine } = await renderWithController();
    longPressKnob('cutoff');
    expect(screen.getByText('Move a knob or fader')).toBeOnTheScreen();

    pressByLabel('Cancel');

    expect(engine.setMidiLearnActive).toHaveBeenLastCalledWith(false);
    expect(screen.queryByText('Move a knob or fader')).toBeNull();
  });

  test('names the controller and the knob that it moved from', async () => {
    const { learnMapping } = await renderWithController();
    await learnMapping('resonance', 74);
    pressByLabel('Done');

    await learnMapping('cutoff', 74);

    expect(screen.getByText('Mapped to CC 74 on channel 1')).toBeOnTheScreen();
    expect(screen.getByText(/^Moved here from Resonance/)).toBeOnTheScreen();
  });

  test('removes the mapping of a mapped knob', async () => {
    const { learnMapping, getMappings } = await renderWithController();
    await learnMapping('cutoff', 74);
    pressByLabel('Done');
    longPressKnob('cutoff');

    await act(async () => pressByLabel('Remove mapping'));

    expect(getMappings()).toEqual([]);
  });

  test('a mapped knob says when it waits for its controller', async () => {
    const { learnMapping, engine } = await renderWithController();
    await learnMapping('cutoff', 74);
    pressByLabel('Done');

    act(() => engine.emitChanges({ softTakeoverPaths: ['cutoff'] }));

    expect(screen.getByLabelText('Cutoff').props.accessibilityHint).toMatch(/^Waiting/);
  });
});
