import { createPatch } from '../../../src/domain/patch.js';
import {
  getLargestDifference,
  getLargestStep,
  getPeak,
  getPeakDb,
} from '../../support/signalAnalysis.js';
import { createPlayer, SINE_PATCH } from './enginePlayer.js';

function playLoudChord() {
  const player = createPlayer({ patch: createPatch({ output: 6, subLevel: 1 }) });
  [36, 43, 48, 55, 60, 64, 67, 72].forEach((note) => player.engine.noteOn(note, 127));
  return player;
}

function playSteadyNote(note, patch = SINE_PATCH) {
  const player = createPlayer({ patch });
  player.engine.noteOn(note, 100);
  player.render(0.4);
  return player;
}

describe('output gain', () => {
  test('sets the level in decibels from the first sample', () => {
    const measurePeakDb = (output) => {
      const player = createPlayer({ parameters: { output } });
      player.engine.noteOn(69, 100);
      return getPeakDb(player.render(0.02).left);
    };

    expect(measurePeakDb(-24) - measurePeakDb(0)).toBeCloseTo(-24, 2);
  });

  test('changes without a click', () => {
    const { engine, render } = playSteadyNote(48);
    const steadyStep = getLargestStep(render(0.1).left);

    const { left } = render(0.2, [
      { timeSeconds: 0.01, apply: () => engine.setParam('output', -60) },
      { timeSeconds: 0.1, apply: () => engine.setParam('output', 0) },
    ]);

    expect(getLargestStep(left)).toBeLessThan(2 * steadyStep);
  });
});

describe('soft clipper', () => {
  test('keeps an overload within ±1', () => {
    const peak = getPeak(playLoudChord().render(0.3).left);

    expect(peak).toBeGreaterThan(0.95);
    expect(peak).toBeLessThanOrEqual(1);
  });
});

describe('meter', () => {
  test('shows the peak of a steady note', () => {
    const { engine, render } = playSteadyNote(69);

    const peak = getPeak(render(0.1).left);

    expect(engine.getMeter()).toEqual({
      left: expect.closeTo(peak, 2),
      right: expect.closeTo(peak, 2),
      isClipping: false,
      voiceCount: 1,
    });
  });

  test('shows the level before clipping', () => {
    const { engine, render } = playLoudChord();

    render(0.3);

    expect(engine.getMeter().left).toBeGreaterThan(1);
  });

  test('holds the clip indicator for a second', () => {
    const { engine, render } = playLoudChord();
    render(0.3);
    engine.releaseAllNotes();

    render(0.8);
    expect(engine.getMeter().isClipping).toBe(true);

    render(0.3);
    expect(engine.getMeter().isClipping).toBe(false);
  });

  test('falls to zero in silence', () => {
    const { engine, render } = playSteadyNote(69);
    engine.noteOff(69);

    render(2);

    expect(engine.getMeter()).toEqual({ left: 0, right: 0, isClipping: false, voiceCount: 0 });
  });
});

describe('scope', () => {
  test.each([24, 60, 84])('shows three periods of note %i from a rising zero crossing', (note) => {
    const { engine } = playSteadyNote(note);

    const scope = engine.getScope();

    const peak = getPeak(scope);
    const expectedScope = scope.map(
      (_, index) => peak * Math.sin((6 * Math.PI * index) / (scope.length - 1))
    );
    expect(peak).toBeGreaterThan(0.05);
    expect(getLargestDifference(scope, expectedScope)).toBeLessThan(0.03 * peak);
  });

  test.each([
    ['a resonant filter', { cutoff: 900, resonance: 0.8 }],
    ['a sub-oscillator', { cutoff: 900, subLevel: 1 }],
  ])('stands still on a saw with %s', (_, differences) => {
    const { engine, render } = playSteadyNote(50, createPatch(differences));
    const firstScope = engine.getScope().slice();

    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      render(1 / 60);
      expect(getLargestDifference(engine.getScope(), firstScope)).toBeLessThan(
        0.05 * getPeak(firstScope)
      );
    }
  });

  test('is flat in silence', () => {
    const { engine, render } = playSteadyNote(60);
    engine.noteOff(60);

    render(0.2);

    expect(getPeak(engine.getScope())).toBe(0);
  });
});
