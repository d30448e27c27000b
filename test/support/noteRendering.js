/** Renders single notes and chords through the real engine, starting from the Init patch. */
import { createNoteEvents, renderOffline } from '../../scripts/offline/offlineRenderer.js';
import { TOUCH_SOURCE_ID } from '../../src/constants/noteSources.js';
import { getNoteFrequencyHz, sliceSeconds } from './signalAnalysis.js';
import { getSpectrum } from './spectrumAnalysis.js';

export const SAMPLE_RATE = 48000;
export const TEST_NOTE = 57;
export const TEST_NOTE_HZ = getNoteFrequencyHz(TEST_NOTE);

/** A triangle through a low pass, which leaves nearly a sine up to about note 60. */
export const SINE_PARAMETERS = { edit1: 0, cutoff: 400 };

export function createEvent(timeSeconds, apply) {
  return { timeSeconds, apply };
}

export function createParameterEvent(timeSeconds, path, value) {
  return createEvent(timeSeconds, (engine) => engine.setParam(path, value));
}

/** Sends from the source that plays the notes, because a pedal holds only its own source's keys. */
export function createMidiEvent(timeSeconds, bytes) {
  return createEvent(timeSeconds, (engine) => engine.sendMidi(bytes, TOUCH_SOURCE_ID));
}

/** `parameters` maps table paths to values. The other options are those of `renderOffline`. */
export function renderEvents(parameters, events, options) {
  return renderOffline({ parameters, events, durationSeconds: 0.6, ...options });
}

/** Plays one note from the first frame, and releases it after `heldSeconds` if that is given. */
export function renderNote(parameters, options = {}) {
  const { note = TEST_NOTE, velocity, heldSeconds, events = [], ...renderOptions } = options;
  const noteEvents = createNoteEvents(note, { velocity, durationSeconds: heldSeconds });
  return renderEvents(parameters, [...events, ...noteEvents], renderOptions);
}

/** Returns part of the left channel of a render. */
export function sliceLeft({ left, sampleRate }, startSeconds, endSeconds) {
  return sliceSeconds(left, sampleRate, startSeconds, endSeconds);
}

/** Returns the spectrum of part of the left channel, by default all that follows the attack. */
export function getLeftSpectrum(audio, startSeconds = 0.1, endSeconds = undefined) {
  return getSpectrum(sliceLeft(audio, startSeconds, endSeconds), audio.sampleRate);
}

export function getNoteSpectrum(parameters, options) {
  return getLeftSpectrum(renderNote(parameters, options));
}

/**
 * Returns the pitch of a saw, triangle or sine as a fractional note number, from the rising zero
 * crossings within 5 ms of `timeSeconds`. The pitch must be above 200 Hz.
 */
export function getPitchAt(audio, timeSeconds) {
  const samples = sliceLeft(audio, timeSeconds - 0.005, timeSeconds + 0.005);
  const crossings = [];
  for (let index = 1; index < samples.length; index += 1) {
    const [previous, current] = [samples[index - 1], samples[index]];
    if (previous < 0 && current >= 0) {
      crossings.push(index - current / (current - previous));
    }
  }
  const periodFrameCount = (crossings.at(-1) - crossings[0]) / (crossings.length - 1);
  return 69 + 12 * Math.log2(audio.sampleRate / periodFrameCount / 440);
}
