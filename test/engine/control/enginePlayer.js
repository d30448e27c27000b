import { createOfflineRenderer } from '../../../scripts/offline/offlineRenderer.js';
import { createPatch } from '../../../src/domain/patch.js';
import { getNoteFrequencyHz } from '../../support/signalAnalysis.js';
import { getLevelDb, getPitchErrorCents, getSpectrum } from '../../support/spectrumAnalysis.js';

export const SAMPLE_RATE = 48000;

/** Without feedback, FM FB is a sine, so each component of the output is one note. */
export const SINE_PATCH = createPatch({ model: 'FM FB', edit1: 0, ampEnv: { release: 20 } });

const TRANSIENT_SECONDS = 0.1;
const ANALYSIS_SECONDS = 0.4;
const AUDIBLE_LEVEL_DB = -50;
const CANDIDATE_NOTES = Array.from({ length: 37 }, (_, index) => 60 + index);

/** Builders of MIDI messages. Channels are 1..16. */
export const midi = {
  noteOn: (note, channel = 1) => [0x90 + channel - 1, note, 100],
  noteOff: (note, channel = 1) => [0x80 + channel - 1, note, 0],
  controlChange: (cc, value, channel = 1) => [0xb0 + channel - 1, cc, value],
  pedalDown: (channel) => midi.controlChange(64, 127, channel),
  pedalUp: (channel) => midi.controlChange(64, 0, channel),
  fullBendUp: () => [0xe0, 0x7f, 0x7f],
};

/** Returns an offline renderer on the sine patch, with ways to observe what it plays. */
export function createPlayer(options) {
  const renderer = createOfflineRenderer({ patch: SINE_PATCH, ...options });
  const { engine, render } = renderer;
  const listener = jest.fn();
  engine.subscribe(listener);

  function measureSpectrum() {
    render(TRANSIENT_SECONDS);
    const { left, sampleRate } = render(ANALYSIS_SECONDS);
    return getSpectrum(left, sampleRate);
  }

  return {
    ...renderer,
    listener,
    measureSpectrum,
    measurePitchErrorCents: (note) =>
      getPitchErrorCents(measureSpectrum(), getNoteFrequencyHz(note)),
    sendMessages: (...messages) => messages.forEach((bytes) => engine.sendMidi(bytes)),

    tapKeys(...notes) {
      notes.forEach((note) => engine.noteOn(note, 100));
      notes.forEach((note) => engine.noteOff(note));
    },

    /** Returns the notes in 60..96 that are still audible once released notes have ended. */
    measureSoundingNotes() {
      const spectrum = measureSpectrum();
      return CANDIDATE_NOTES.filter(
        (note) => getLevelDb(spectrum, getNoteFrequencyHz(note)) > AUDIBLE_LEVEL_DB
      );
    },

    /** Renders briefly and returns what `pollChanges` reports, or an empty object. */
    pollChanges(durationSeconds = 0.002) {
      render(durationSeconds);
      listener.mockClear();
      engine.pollChanges();
      return listener.mock.calls[0]?.[0] ?? {};
    },
  };
}
