import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import { MODEL_NAMES } from '../../../src/constants/models.js';
import { CLICK_STEP_RATIO, getStepRatio, getZipperLevelDb } from '../../support/clickAnalysis.js';
import {
  createParameterEvent,
  getLeftSpectrum,
  renderEvents,
  renderNote,
  SAMPLE_RATE,
  SINE_PARAMETERS,
  sliceLeft,
} from '../../support/noteRendering.js';
import {
  getEnvelope,
  getLargestDifference,
  getOnsetSeconds,
  getPeak,
  getRms,
  toDecibels,
} from '../../support/signalAnalysis.js';

const MAX_ZIPPER_DB = -55;
const KNOB_POSITIONS = [0, 0.25, 0.5, 0.75, 1];
const { abs } = Math;
const KNOBS = [
  ['edit1', 'Edit1'],
  ['edit2', 'Edit2'],
];

/** Returns 0 for equal amplitude spectra, and 1 for spectra with nothing in common. */
function getSpectralDistance(first, second) {
  let differenceSum = 0;
  let totalSum = 0;
  first.amplitudes.forEach((amplitude, bin) => {
    differenceSum += abs(amplitude - second.amplitudes[bin]);
    totalSum += amplitude + second.amplitudes[bin];
  });
  return differenceSum / totalSum;
}

function getLoudestLevelDb({ left }) {
  return toDecibels(Math.max(...getEnvelope(left, SAMPLE_RATE, 0.05)));
}

const INIT_LEVEL_DB = getLoudestLevelDb(renderNote({}));

test('the zipper measurement detects a tremolo that changes once per block', () => {
  const getGain = (frame) => 0.75 + 0.25 * Math.sin((2 * Math.PI * 8 * frame) / SAMPLE_RATE);

  const { left } = renderNote({}, { note: 40 });

  const stepped = left.map((sample, frame) => sample * getGain(frame - (frame % 32)));
  expect(getZipperLevelDb(stepped)).toBeGreaterThan(MAX_ZIPPER_DB);
});

describe.each(MODEL_NAMES)('%s', (model) => {
  const parameters = { model, edit1: 0.5, edit2: 0.5 };

  test.each(KNOBS)('changes in every quarter of the travel of %s', (path) => {
    const spectra = KNOB_POSITIONS.map((position) => {
      const audio = renderNote({ ...parameters, [path]: position }, { durationSeconds: 0.3 });
      // The silence before the note brings its attack under the analysis window.
      const left = new Float32Array(audio.left.length * 1.5);
      left.set(audio.left, audio.left.length / 2);
      return getLeftSpectrum({ ...audio, left }, 0);
    });

    const distances = spectra
      .slice(1)
      .map((next, index) => getSpectralDistance(spectra[index], next));
    expect(Math.min(...distances)).toBeGreaterThan(0.03);
  });

  test.each(KNOBS)('has no zipper noise while the LFO sweeps %s', (_, lfoTarget) => {
    const lfo = { lfoTarget, lfoDepth: 1, lfoRateHz: 8 };

    const audio = renderNote({ ...parameters, ...lfo }, { note: 40 });

    expect(getZipperLevelDb(audio.left)).toBeLessThan(MAX_ZIPPER_DB);
  });

  test("is within 7 dB of the level of Init's saw", () => {
    const differenceDb = getLoudestLevelDb(renderNote(parameters)) - INIT_LEVEL_DB;

    expect(Math.abs(differenceDb)).toBeLessThan(7);
  });

  test.each([7, 63])('starts a note on frame %i after the reported latency', (frame) => {
    const events = createNoteEvents(69, { startSeconds: frame / SAMPLE_RATE });

    const audio = renderEvents({ ...parameters, 'ampEnv.attack': 0 }, events, {
      durationSeconds: 0.02,
    });

    const onsetFrame = Math.round(getOnsetSeconds(audio.left, SAMPLE_RATE, 1e-6) * SAMPLE_RATE);
    expect([0, 1, 2]).toContain(onsetFrame - frame - audio.latencyFrameCount);
  });

  test('renders the same samples in blocks of 1, 37, 512 and 4096 frames', () => {
    const modulated = { ...parameters, width: 0.6, glide: 30, lfoDepth: 0.3, voices: 2 };
    const events = [
      ...[48, 55, 64].flatMap((note, index) =>
        createNoteEvents(note, { startSeconds: 0.0211 * index, durationSeconds: 0.06 })
      ),
      createParameterEvent(0.0333, 'edit1', 0.8),
    ];

    const [expected, ...others] = [4096, 512, 37, 1].map((blockSize) =>
      renderEvents(modulated, events, { blockSize, durationSeconds: 0.12 })
    );

    expect(getPeak(expected.left)).toBeGreaterThan(0.01);
    for (const audio of others) {
      expect(getLargestDifference(audio.left, expected.left)).toBeLessThan(1e-5);
      expect(getLargestDifference(audio.right, expected.right)).toBeLessThan(1e-5);
    }
  });

  describe('under a held note', () => {
    const SWITCH_SECONDS = 0.15;

    function renderSwitch(fromModel, toModel) {
      const events = [createParameterEvent(SWITCH_SECONDS, 'model', toModel)];
      const options = { note: 48, events, durationSeconds: 0.3 };
      return renderNote({ ...SINE_PARAMETERS, edit2: 0.5, model: fromModel }, options);
    }

    test('takes over from Analog without a click', () => {
      const audio = renderSwitch('Analog', model);

      expect(getStepRatio(audio, SWITCH_SECONDS)).toBeLessThan(CLICK_STEP_RATIO);
      expect(getRms(sliceLeft(audio, 0.2))).toBeGreaterThan(0.002);
    });

    test('hands over to Analog without a click', () => {
      const audio = renderSwitch(model, 'Analog');

      expect(getStepRatio(audio, SWITCH_SECONDS)).toBeLessThan(CLICK_STEP_RATIO);
    });
  });
});
