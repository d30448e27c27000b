import { createPatch } from '../../../src/domain/patch.js';
import { createPlayer, midi, SAMPLE_RATE } from './enginePlayer.js';

// Sixteenth notes at 120 BPM.
const STEP_SECONDS = 0.125;

const GATE_PATCH = createPatch({ ampEnv: { attack: 0, release: 0 } });

function createArpeggiator(settings = {}, options = {}) {
  const player = createPlayer(options);
  for (const [key, value] of Object.entries({ isEnabled: true, ...settings })) {
    player.engine.setParam(`arpeggiator.${key}`, value);
  }
  return player;
}

function holdKeys({ engine }, ...notes) {
  notes.forEach((note) => engine.noteOn(note, 100));
}

/** Returns the note that each step lights, besides `otherHeldNotes`. */
function recordSteps(player, stepCount, otherHeldNotes = []) {
  return Array.from({ length: stepCount }, () => {
    const { heldNotes = [] } = player.pollChanges(0.25 * STEP_SECONDS);
    player.pollChanges(0.75 * STEP_SECONDS);
    return heldNotes.find((note) => !otherHeldNotes.includes(note)) ?? null;
  });
}

/** Returns the first and last audible frame of each note, less the latency. */
function recordNoteSpans(player, durationSeconds) {
  const MIN_GAP_FRAME_COUNT = 100;
  const spans = [];
  let frame = -player.latencyFrameCount;
  let span = { endFrame: -Infinity };
  for (let second = 0; second < durationSeconds; second += 1) {
    const { left } = player.render(1);
    for (let index = 0; index < left.length; index += 1, frame += 1) {
      if (left[index] === 0) {
        continue;
      }
      if (frame - span.endFrame > MIN_GAP_FRAME_COUNT) {
        span = { startFrame: frame };
        spans.push(span);
      }
      span.endFrame = frame;
    }
  }
  return spans;
}

function expectOnsetsWithinOneFrame(spans, expectedFrames) {
  const errors = spans.map(({ startFrame }, index) => Math.abs(startFrame - expectedFrames[index]));
  expect(spans).toHaveLength(expectedFrames.length);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}

describe('patterns', () => {
  test.each([
    ['Up', 1, [60, 64, 67, 60, 64, 67]],
    ['Down', 1, [67, 64, 60, 67, 64, 60]],
    ['Up-down', 1, [60, 64, 67, 64, 60, 64]],
    ['As played', 1, [64, 60, 67, 64, 60, 67]],
    ['Roll', 1, [60, 67, 60, 67]],
    ['Up', 2, [60, 64, 67, 72, 76, 79, 60]],
    ['Down', 4, [103, 100, 96, 91]],
    ['Roll', 2, [60, 79, 60, 79]],
  ])('%s over %i octaves plays %j', (mode, octaveCount, expectedNotes) => {
    const player = createArpeggiator({ mode, octaveCount });

    holdKeys(player, 64, 60, 67);

    expect(recordSteps(player, expectedNotes.length)).toEqual(expectedNotes);
  });

  test('Roll alternates a single key with its octave', () => {
    const player = createArpeggiator({ mode: 'Roll' });

    holdKeys(player, 62);

    expect(recordSteps(player, 4)).toEqual([62, 74, 62, 74]);
  });

  test('Random plays every held note and none twice in a row', () => {
    const player = createArpeggiator({ mode: 'Random' });
    holdKeys(player, 60, 64, 67, 71);

    const notes = recordSteps(player, 40);

    expect(new Set(notes)).toEqual(new Set([60, 64, 67, 71]));
    expect(notes.filter((note, index) => note === notes[index - 1])).toEqual([]);
  });

  test('octaves stop at the top of the MIDI range', () => {
    const player = createArpeggiator({ octaveCount: 4 });

    holdKeys(player, 110);

    expect(recordSteps(player, 4)).toEqual([110, 122, 122, 122]);
  });
});

describe('held notes', () => {
  test('stops when the keys are lifted', () => {
    const player = createArpeggiator({ gateRatio: 1 });
    holdKeys(player, 60);
    player.render(0.2);

    player.engine.noteOff(60);

    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('continues while the pedal holds the notes', () => {
    const player = createArpeggiator();

    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.noteOn(64));
    player.sendMessages(midi.noteOff(60), midi.noteOff(64));

    expect(recordSteps(player, 4)).toEqual([60, 64, 60, 64]);
  });

  test('continues while the latch holds the notes', () => {
    const player = createArpeggiator({ octaveCount: 2 }, { parameters: { isLatchEnabled: true } });

    player.tapKeys(60);

    expect(recordSteps(player, 4, [60])).toEqual([null, 72, null, 72]);
  });

  test('hands them back as a chord when switched off', () => {
    const player = createArpeggiator({ octaveCount: 2 });
    holdKeys(player, 60, 64);
    player.render(0.3);

    player.engine.setParam('arpeggiator.isEnabled', false);

    expect(player.measureSoundingNotes()).toEqual([60, 64]);
  });

  test('takes over a sounding chord when switched on', () => {
    const player = createPlayer();
    holdKeys(player, 60, 64);
    player.render(0.3);

    player.engine.setParam('arpeggiator.isEnabled', true);

    expect(recordSteps(player, 3)).toEqual([60, 64, 60]);
  });
});

describe('timing', () => {
  test('onsets stay within one sample of the grid for ten minutes at 133.3 BPM', () => {
    const options = { patch: GATE_PATCH, parameters: { tempo: 133.3 }, blockSize: 4096 };
    const player = createArpeggiator({ gateRatio: 0.1 }, options);
    holdKeys(player, 60);

    // 5,332 sixteenths fill the 600 seconds exactly.
    const gridFrames = Array.from(
      { length: 5332 },
      (_, index) => (index * 600 * SAMPLE_RATE) / 5332
    );

    expectOnsetsWithinOneFrame(recordNoteSpans(player, 600), gridFrames);
  });

  test('a triplet division plays three steps in the time of two', () => {
    const player = createArpeggiator({ division: '1/8T' }, { patch: GATE_PATCH });
    holdKeys(player, 60);

    expectOnsetsWithinOneFrame(recordNoteSpans(player, 1), [0, 8000, 16000, 24000, 32000, 40000]);
  });

  test('the gate sets the length of a note', () => {
    const getNoteFrameCount = (gateRatio) => {
      const player = createArpeggiator({ gateRatio }, { patch: GATE_PATCH });
      holdKeys(player, 60);
      return recordNoteSpans(player, 1)[0].endFrame;
    };

    const differenceSeconds = (getNoteFrameCount(0.75) - getNoteFrameCount(0.25)) / SAMPLE_RATE;

    expect(differenceSeconds).toBeCloseTo(0.5 * STEP_SECONDS, 2);
  });

  test('a new latched chord keeps the grid', () => {
    const player = createArpeggiator(
      { gateRatio: 0.1 },
      { patch: GATE_PATCH, parameters: { isLatchEnabled: true } }
    );
    player.tapKeys(60);
    player.renderFrames(4000);

    player.tapKeys(65);

    expectOnsetsWithinOneFrame(recordNoteSpans(player, 1).slice(0, 2), [2000, 8000]);
  });

  test('a tempo change keeps the position within the step', () => {
    const player = createArpeggiator({ gateRatio: 0.1 }, { patch: GATE_PATCH });
    holdKeys(player, 60);
    player.renderFrames(3000);

    player.engine.setTempo(60);

    expectOnsetsWithinOneFrame(recordNoteSpans(player, 1).slice(0, 2), [6000, 18000]);
  });
});
