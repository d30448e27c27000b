/** The JavaScript side of the host layer. test/native drives the same layer without JavaScript. */
import { createWasmHost, HOST_CHANGE } from '../../../dev/public/wasmHost.js';
import { instantiateEngine } from '../../../scripts/offline/offlineRenderer.js';
import { PATCH_PARAMETERS } from '../../../src/constants/parameters.js';
import { formatFactoryMenu, formatUserMenu, parseHostState } from '../../../src/domain/hostMenu.js';
import { getParameter } from '../../../src/domain/parameterValue.js';
import { toEngineValues } from '../../../src/domain/patch.js';
import { getProgramPresets } from '../../../src/domain/presetLibrary.js';
import { createSynthEngine } from '../../../src/services/synthEngine.js';
import { buildPreset } from '../../support/presetBuilders.js';

const CUTOFF = getParameter('cutoff');
const FIRST_USER_NUMBER = 99;
const USER_PRESETS = [
  buildPreset(1, 'My Pad', {
    patch: { cutoff: 777, fx: [{ type: 'Delay', params: { feedbackGain: 0.8 } }] },
  }),
  buildPreset(2, 'ระนาด/เอก'),
];
const FACTORY_MENU = formatFactoryMenu();

let host;
let engine;
let listener;

beforeEach(() => {
  host = createWasmHost(instantiateEngine());
  host.setMenu(FACTORY_MENU, formatUserMenu(USER_PRESETS));
  host.prepare(48000);
  host.pollChanges();
  engine = createSynthEngine(host.binding);
  listener = jest.fn();
  engine.subscribe(listener);
});

function renderCycle(options) {
  host.render(new Float32Array(128), new Float32Array(128), options);
  engine.pollChanges();
}

describe('preset menu', () => {
  test('acceptance check 2: lists "User: My Pad" after the factory presets', () => {
    const factoryNames = getProgramPresets([]).map(({ name }) => name);

    expect(host.getMenuTitles()).toEqual([...factoryNames, 'User: My Pad', 'User: ระนาด/เอก']);
  });

  test('loads the same values as the app, for every preset', () => {
    const automatableParameters = PATCH_PARAMETERS.filter(({ isAutomatable }) => isAutomatable);
    getProgramPresets(USER_PRESETS).forEach(({ patch }, number) => {
      const expectedValues = toEngineValues(patch);

      host.selectPreset(number);

      expect(automatableParameters.map(({ address }) => host.getParameter(address))).toEqual(
        automatableParameters.map(({ index }) => expectedValues[index])
      );
    });
  });

  test('keeps a name with a line break on one line', () => {
    const preset = { ...USER_PRESETS[1], name: 'Pad\npreset x' };

    host.setMenu('', formatUserMenu([preset]));

    expect(host.getMenuTitles()).toEqual(['User: Pad preset x']);
  });
});

describe('the editor', () => {
  test('is told of automation', () => {
    renderCycle({ events: [{ address: CUTOFF.address, value: 500 }] });

    expect(listener).toHaveBeenCalledWith({ parameterChanges: [{ path: 'cutoff', value: 500 }] });
  });

  test('is told the host tempo, even beyond the local range', () => {
    renderCycle({ tempo: 333.3 });

    expect(listener).toHaveBeenCalledWith({ hostTempo: 333.3 });
  });

  test('is told when the host loads a preset, and can read it', () => {
    host.selectPreset(FIRST_USER_NUMBER);
    engine.pollChanges();

    expect(listener).toHaveBeenCalledWith({ hasHostStateChanged: true });
    expect(engine.getParameterValues().cutoff).toBe(777);
  });

  test('is not asked to resolve a program change', () => {
    renderCycle({ events: [{ bytes: [0xc0, 3] }] });

    expect(listener).toHaveBeenCalledWith({ hasMidiActivity: true });
  });

  test('learns the present state but no past event when it opens late', () => {
    renderCycle({ tempo: 90, events: [{ bytes: [0x90, 60, 100, 0xb0, 74, 1] }] });
    const lateEngine = createSynthEngine(host.binding);
    const lateListener = jest.fn();
    lateEngine.subscribe(lateListener);

    lateEngine.pollChanges();

    expect(lateListener).toHaveBeenCalledWith({ hostTempo: 90, heldNotes: [60] });
  });

  test('is told the host tempo again after a restart on the same engine', () => {
    const restartedEngine = createSynthEngine(host.binding);
    const unsubscribe = restartedEngine.subscribe(jest.fn());
    renderCycle({ tempo: 90 });
    restartedEngine.pollChanges();
    unsubscribe();
    const restartedListener = jest.fn();
    restartedEngine.subscribe(restartedListener);

    restartedEngine.pollChanges();

    expect(restartedListener).toHaveBeenCalledWith({ hostTempo: 90 });
  });

  test('reads the preset and the mappings from a restored state', () => {
    const mappings = [{ paramPath: 'fx.1.mix', channel: 10, cc: 21 }];
    host.selectPreset(FIRST_USER_NUMBER + 1);
    engine.setMidiMappings(mappings);
    const restoredHost = createWasmHost(instantiateEngine());

    restoredHost.setState(host.getState());

    expect(parseHostState(restoredHost.getState())).toEqual({
      presetId: USER_PRESETS[1].id,
      presetName: 'ระนาด/เอก',
      mappings,
    });
  });

  test('reports a gesture to the host', () => {
    host.setParameterTouched(CUTOFF.index, true);
    engine.setParam('cutoff', 640);

    expect(host.pollChanges().parameterEvents).toEqual([
      { address: CUTOFF.address, value: 640, type: 'touch' },
      { address: CUTOFF.address, value: 640, type: 'value' },
    ]);
  });

  test('reports the preset that it loads to the host', () => {
    const [{ id, name, patch }] = USER_PRESETS;

    engine.loadPatch(patch);
    host.setCurrentPreset(id, name);

    expect(host.pollChanges().changeBits).toBe(
      HOST_CHANGE.currentPreset | HOST_CHANGE.allParameters
    );
    expect(host.getCurrentPreset()).toEqual({ number: FIRST_USER_NUMBER, title: 'User: My Pad' });
  });
});
