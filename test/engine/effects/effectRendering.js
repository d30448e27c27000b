/** Test signals, played by the engine's own voices, and renders of them through effects. */
import { EFFECT_TYPES } from '../../../src/constants/effects.js';
import { createEffectSlot, createPatch } from '../../../src/domain/patch.js';
import { renderNote, sliceLeft } from '../../support/noteRendering.js';
import { getEnvelope, getRmsDb } from '../../support/signalAnalysis.js';

export const ACTIVE_EFFECT_TYPES = EFFECT_TYPES.filter((type) => type !== 'None');

export const SAW = {};
export const SINE = { model: 'VPM', edit1: 0 };
const NOISE = { model: 'Perc', edit1: 0.8, edit2: 0 };
/** A sine that is over after 10 ms. */
export const TONE_BURST = { ...SINE, ampEnv: { attack: 1, decay: 9, sustain: 0, release: 0 } };
/** Noise that is over after 1 ms. */
export const IMPULSE = { ...NOISE, ampEnv: { attack: 0, decay: 1, sustain: 0, release: 0 } };

/** Plays `source` through the slots `fx`. The options are those of `renderNote`. */
export function renderChain(source, fx, options) {
  return renderNote({}, { patch: createPatch({ ...source, fx }), ...options });
}

/** Plays `source` through one effect, fully wet unless `mix` is given. */
export function renderEffect(source, type, { mix = 1, ...params } = {}, options = undefined) {
  return renderChain(source, [createEffectSlot(type, mix, params)], options);
}

/** Returns the level of the left channel between two times. */
export function getSpanLevelDb(audio, startSeconds, endSeconds) {
  return getRmsDb(sliceLeft(audio, startSeconds, endSeconds));
}

export function swapChannels(audio) {
  return { ...audio, left: audio.right, right: audio.left };
}

/**
 * Returns the times, in milliseconds since the note started, at which the left channel's envelope
 * rises above `thresholdRatio` of its maximum. It must fall to half of that between rises.
 */
export function findRiseTimesMs(audio, thresholdRatio = 0.02, windowMs = 1) {
  const samples = audio.left.subarray(audio.latencyFrameCount);
  const envelope = getEnvelope(samples, audio.sampleRate, windowMs / 1000);
  const threshold = thresholdRatio * Math.max(...envelope);
  const riseTimesMs = [];
  let isAboveThreshold = false;
  envelope.forEach((level, index) => {
    if (!isAboveThreshold && level > threshold) {
      riseTimesMs.push(index * windowMs);
    }
    isAboveThreshold = level > (isAboveThreshold ? threshold / 2 : threshold);
  });
  return riseTimesMs;
}
