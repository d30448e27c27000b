import * as fc from 'fast-check';

import {
  createNoteEvents,
  createOfflineRenderer,
  renderOffline,
} from '../../../scripts/offline/offlineRenderer.js';
import { EFFECT_TYPES } from '../../../src/constants/effects.js';
import { MODEL_NAMES } from '../../../src/constants/models.js';
import { PARAMETERS } from '../../../src/constants/parameters.js';
import { fromNormalizedValue } from '../../../src/domain/parameterValue.js';
import { createPatch } from '../../../src/domain/patch.js';
import { patchArbitrary } from '../../support/presetArbitraries.js';
import { getLargestDifference, getPeak } from '../../support/signalAnalysis.js';
import { midi } from './enginePlayer.js';

const RUN_COUNT = Number(process.env.SIANG_RANDOM_RUN_COUNT ?? 40);

describe('block size', () => {
  const EVENTS = [
    ...createNoteEvents(48, { startSeconds: 0.0031, durationSeconds: 0.1 }),
    ...createNoteEvents(67, { startSeconds: 0.0217, durationSeconds: 0.05 }),
    { timeSeconds: 0.04, apply: (engine) => engine.setParam('edit1', 0.8) },
    { timeSeconds: 0.05, apply: (engine) => engine.sendMidi(midi.fullBendUp()) },
    { timeSeconds: 0.06, apply: (engine) => engine.setParam('arpeggiator.isEnabled', true) },
  ];

  // The effects rotate through the models, so each of both is covered.
  test.each(MODEL_NAMES.map((model, index) => [model, EFFECT_TYPES[index % EFFECT_TYPES.length]]))(
    'does not change the output of %s with effect %s',
    (model, type) => {
      const patch = createPatch({ model, lfoSync: true, lfoDepth: 0.3, fx: [{ type }] });
      const [expected, ...others] = [4096, 512, 37, 1].map(
        (blockSize) =>
          renderOffline({ patch, events: EVENTS, durationSeconds: 0.15, blockSize }).left
      );

      expect(getPeak(expected)).toBeGreaterThan(0.001);
      others.forEach((samples) =>
        expect(getLargestDifference(samples, expected)).toBeLessThan(1e-5)
      );
    }
  );
});

describe('latency', () => {
  test.each([0, 1, 31, 32, 500])('a note at frame %i starts one latency later', (frame) => {
    const { left, latencyFrameCount } = renderOffline({
      events: [{ frame, apply: (engine) => engine.noteOn(69, 100) }],
      durationSeconds: 0.02,
    });

    // A saw starts at zero, so its first sample may be silent.
    const onsetFrame = left.findIndex((sample) => sample !== 0);
    expect([0, 1]).toContain(onsetFrame - frame - latencyFrameCount);
  });
});

describe('random patches, events, sample rates and block sizes', () => {
  const DURATION_SECONDS = 0.4;
  const dataByte = fc.integer({ min: 0, max: 127 });
  const note = fc.oneof(dataByte, fc.integer({ min: 58, max: 62 }));
  const parameterChange = fc
    .tuple(fc.constantFrom(...PARAMETERS), fc.oneof(fc.constantFrom(0, 127), dataByte))
    .map(([parameter, step]) => [
      'setParam',
      parameter.path,
      fromNormalizedValue(parameter, step / 127),
    ]);
  const midiMessage = fc.oneof(
    fc.tuple(fc.constantFrom(0x80, 0x90, 0x91), note, dataByte),
    fc.tuple(fc.constant(0xb0), fc.constantFrom(1, 64, 121, 123), dataByte),
    fc.tuple(fc.constantFrom(0xd0, 0xe0), dataByte, dataByte)
  );
  const call = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(fc.constant('noteOn'), note, dataByte) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('noteOff'), note) },
    { weight: 4, arbitrary: fc.tuple(fc.constant('sendMidi'), midiMessage) },
    { weight: 5, arbitrary: parameterChange },
    { weight: 1, arbitrary: fc.tuple(fc.constant('loadPatch'), patchArbitrary) }
  );
  const scenarioArbitrary = fc.record({
    patch: patchArbitrary,
    sampleRate: fc.constantFrom(8000, 16000, 22050, 44100, 48000, 96000, 192000),
    blockSize: fc.integer({ min: 7, max: 4096 }),
    timedCalls: fc.array(fc.tuple(fc.nat(999), call), { minLength: 20, maxLength: 60 }),
  });

  function playScenario({ timedCalls, ...options }) {
    const renderer = createOfflineRenderer(options);
    const events = timedCalls.map(([position, [name, ...callArguments]]) => ({
      timeSeconds: (position / 1000) * DURATION_SECONDS,
      apply: (engine) => engine[name](...callArguments),
    }));
    return { ...renderer, ...renderer.render(DURATION_SECONDS, events) };
  }

  const assertProperty = (seed, predicate) =>
    fc.assert(fc.property(scenarioArbitrary, predicate), {
      seed,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });

  // The renderer throws on a non-finite sample.
  test('give finite output within ±1', () => {
    assertProperty(1, (scenario) => {
      const { left, right } = playScenario(scenario);

      expect(Math.max(getPeak(left), getPeak(right))).toBeLessThanOrEqual(1);
    });
  });

  test('leave no voice once every source has let go', () => {
    assertProperty(2, (scenario) => {
      const { engine, render } = playScenario(scenario);

      engine.setParam('ampEnv.release', 20);
      engine.setParam('isLatchEnabled', false);
      [0, 2].forEach((sourceId) => engine.releaseSource(sourceId));
      render(0.1);

      expect(engine.getMeter().voiceCount).toBe(0);
    });
  });
});
