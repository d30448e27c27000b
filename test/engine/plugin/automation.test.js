import { getParameter, toEngineValue } from '../../../src/domain/parameterValue.js';
import { openInstance } from './openEditor.js';

jest.useFakeTimers();

let audioUnit;
let stores;
let getPatchState;

beforeEach(async () => {
  ({ audioUnit, stores, getPatchState } = await openInstance());
});

function automateParameter(path, value) {
  const parameter = getParameter(path);
  audioUnit.advanceFrame({
    events: [{ address: parameter.address, value: toEngineValue(parameter, value) }],
  });
}

const takeEventTypes = () => audioUnit.pollChanges().parameterEvents.map(({ type }) => type);

describe('automation from the host', () => {
  test('changes the patch in the editor', () => {
    automateParameter('cutoff', 500);

    expect(getPatchState().patch.cutoff).toBe(500);
  });

  test('switches the arpeggiator in the editor', () => {
    automateParameter('arpeggiator.isEnabled', true);

    expect(stores.performance.getState().arpeggiator.isEnabled).toBe(true);
  });

  test('adds no undo step', () => {
    automateParameter('cutoff', 500);

    expect(getPatchState().canUndo).toBe(false);
  });

  test('is not sent back to the host, even when it changes an effect', () => {
    automateParameter('fx.0.type', 'Delay');

    expect(getPatchState().patch.fx[0].type).toBe('Delay');
    expect(audioUnit.pollChanges()).toEqual({ changeBits: 0, parameterEvents: [] });
  });
});

describe('recording in the host', () => {
  test.each([
    ['patch', 'cutoff', [500, 600]],
    ['performance', 'arpeggiator.gateRatio', [0.2, 0.3]],
  ])('gets a drag of a %s knob as one gesture', (storeName, path, [firstValue, secondValue]) => {
    const { beginGesture, setParameter, endGesture } = stores[storeName].getState();

    beginGesture(path);
    setParameter(path, firstValue);
    const startEventTypes = takeEventTypes();
    setParameter(path, secondValue);
    endGesture(path);

    expect([startEventTypes, takeEventTypes()]).toEqual([
      ['touch', 'value'],
      ['value', 'release'],
    ]);
  });

  test('gets a tap on an option as a whole gesture', () => {
    getPatchState().setParameter('filterType', 'HP');

    expect(takeEventTypes()).toEqual(['touch', 'value', 'release']);
  });
});
