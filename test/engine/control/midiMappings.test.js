import { PARAMETERS } from '../../../src/constants/parameters.js';
import { fromNormalizedValue, toEngineValue } from '../../../src/domain/parameterValue.js';
import { createPatch } from '../../../src/domain/patch.js';
import { createPlayer, midi } from './enginePlayer.js';

const CUTOFF_MAPPING = { paramPath: 'cutoff', channel: 1, cc: 74 };

let player;
let engine;

beforeEach(() => {
  player = createPlayer();
  engine = player.engine;
  engine.setMidiMappings([CUTOFF_MAPPING]);
});

function moveController(value, cc = 74, channel = 1) {
  player.sendMessages(midi.controlChange(cc, value, channel));
  return player.pollChanges();
}

const getCutoff = () => engine.getParameterValues().cutoff;

describe('a mapped controller', () => {
  test('moves its parameter with the first message', () => {
    expect(moveController(0).parameterChanges).toEqual([{ path: 'cutoff', value: 20 }]);
  });

  test('answers only on its own channel', () => {
    expect(moveController(0, 74, 2).parameterChanges).toBeUndefined();
  });

  test('stops once the mapping is deleted', () => {
    engine.setMidiMappings([]);

    expect(moveController(0).parameterChanges).toBeUndefined();
  });

  test('loses its default job', () => {
    engine.setMidiMappings([{ paramPath: 'glide', channel: 1, cc: 1 }]);
    engine.noteOn(81, 100);

    moveController(127, 1);

    expect(player.measureSoundingNotes()).toEqual([81]);
  });

  test('is skipped when its path is unknown', () => {
    engine.setMidiMappings([{ paramPath: 'futureParameter', channel: 1, cc: 20 }, CUTOFF_MAPPING]);

    moveController(0);

    expect(getCutoff()).toBe(20);
  });

  test('reports the values of an effect that it selects', () => {
    engine.setParam('fx.0.Tremolo.rateHz', 9);
    engine.setMidiMappings([{ paramPath: 'fx.0.type', channel: 1, cc: 74 }]);

    const { parameterChanges } = moveController(127);

    expect(parameterChanges[0]).toEqual({ path: 'fx.0.type', value: 'Tremolo' });
    expect(parameterChanges).toContainEqual({ path: 'fx.0.Tremolo.rateHz', value: 9 });
  });

  test('follows the same curve as the on-screen knob, for every parameter', () => {
    const mappableParameters = PARAMETERS.filter(({ path }) => path !== 'midiChannel');
    for (const parameter of mappableParameters) {
      engine.setMidiMappings([{ ...CUTOFF_MAPPING, paramPath: parameter.path }]);
      for (const controlValue of [0, 1, 17, 63, 64, 100, 126, 127]) {
        player.sendMessages(midi.controlChange(74, controlValue));
        player.renderFrames(1);

        const actual = toEngineValue(parameter, engine.getParameterValues()[parameter.path]);
        const expected = toEngineValue(
          parameter,
          fromNormalizedValue(parameter, controlValue / 127)
        );
        // Both are rounded to five digits, which may differ in the last.
        expect(Math.abs(actual - expected)).toBeLessThanOrEqual(
          1e-4 * Math.max(1, Math.abs(expected))
        );
      }
    }
  });
});

describe('soft takeover', () => {
  beforeEach(() => {
    moveController(10);
  });

  test('keeps a loaded value while the controller is far from it', () => {
    engine.loadPatch(createPatch({ cutoff: 20000 }));

    moveController(11);

    expect(getCutoff()).toBe(20000);
  });

  test('reports which parameters are waiting', () => {
    engine.loadPatch(createPatch({ cutoff: 20000 }));

    expect(player.pollChanges().softTakeoverPaths).toEqual(['cutoff']);
  });

  test('ends when a fast move jumps across the value', () => {
    engine.loadPatch(createPatch({ cutoff: 1000 }));
    player.pollChanges();

    const changes = moveController(127);

    expect(changes.softTakeoverPaths).toEqual([]);
    expect(getCutoff()).toBe(20000);
  });

  test('ends when the controller reaches the end of the range that the value is at', () => {
    engine.loadPatch(createPatch({ cutoff: 20000 }));

    moveController(127);
    moveController(0);

    expect(getCutoff()).toBe(20);
  });

  test('does not begin when the loaded value is where the controller already is', () => {
    engine.loadPatch(createPatch({ cutoff: getCutoff() }));

    expect(player.pollChanges().softTakeoverPaths).toBeUndefined();
  });

  test('continues when another mapping is added', () => {
    engine.loadPatch(createPatch({ cutoff: 20000 }));
    engine.setMidiMappings([CUTOFF_MAPPING, { paramPath: 'drive', channel: 1, cc: 20 }]);

    moveController(11);

    expect(getCutoff()).toBe(20000);
  });
});

describe('MIDI Learn', () => {
  beforeEach(() => {
    engine.setMidiLearnActive(true);
  });

  test('reports the controller that moved', () => {
    expect(moveController(33, 21, 16).controlChange).toEqual({ channel: 16, cc: 21, value: 33 });
  });

  test('does not move the parameter that the controller is already mapped to', () => {
    moveController(0);

    expect(getCutoff()).toBe(20000);
  });

  test.each([0, 32, 64, 120, 127])('ignores CC %i', (cc) => {
    expect(moveController(1, cc).controlChange).toBeUndefined();
  });
});

describe('a flood of 3,000 control changes a second', () => {
  const NOTES = [60, 62, 64, 65, 67, 69, 71, 72];

  /** Sends one display frame's worth of messages, with `message` in the middle of them. */
  function sendFrame(message) {
    const controlChanges = Array.from({ length: 25 }, (_, index) =>
      midi.controlChange(74, 100 + index)
    );
    player.sendMessages(...controlChanges, message, ...controlChanges);
    player.render(1 / 60);
    engine.pollChanges();
  }

  test('loses no note-on and no note-off', () => {
    for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
      NOTES.forEach((note) => sendFrame(midi.noteOn(note)));
      expect(player.measureSoundingNotes()).toEqual(NOTES);

      NOTES.forEach((note) => sendFrame(midi.noteOff(note)));
      expect(player.measureSoundingNotes()).toEqual([]);
    }
  });

  test('notifies once per poll, with one change for the parameter', () => {
    sendFrame(midi.noteOn(60));

    expect(player.listener).toHaveBeenCalledTimes(1);
    expect(player.listener.mock.calls[0][0].parameterChanges).toHaveLength(1);
  });
});
