/** Plays a preset through the real engine and measures what the factory bank is balanced by. */
import {
  createNoteEvents,
  createOfflineRenderer,
  renderOffline,
} from '../../scripts/offline/offlineRenderer.js';
import { getMaxMomentaryLoudness } from './loudness.js';
import { getDcOffset, getPeakDb } from './signalAnalysis.js';

const STRUCK_MODELS = ['Comb', 'Modal'];
const CHORD_INTERVALS = [0, 4, 7, 12];
const SILENCE_DB = -90;
// Longer than the gap between two echoes of any factory preset.
const SILENCE_SECONDS = 1;
const MAX_TAIL_SECONDS = 40;

export function isPercussive(patch) {
  return patch.ampEnv.sustain === 0 || STRUCK_MODELS.includes(patch.model);
}

/** The first key of the keyboard's middle octave. */
function getTestNote(patch) {
  return patch.keyboardLowNote + 12;
}

/** Long enough for the slowest attack to finish and for reverb and echoes to build up. */
function getHeldSeconds({ ampEnv, filterEnv }) {
  return 2 + Math.max(ampEnv.attack, filterEnv.attack) / 1000;
}

function getStereoPeakDb({ left, right }) {
  return Math.max(getPeakDb(left), getPeakDb(right));
}

/** Renders one note at velocity 100. */
export function renderPresetNote(patch, heldSeconds = getHeldSeconds(patch), tailSeconds = 0) {
  const events = createNoteEvents(getTestNote(patch), { durationSeconds: heldSeconds });
  return renderOffline({ patch, events, durationSeconds: heldSeconds + tailSeconds });
}

export function measurePresetNote(patch) {
  const audio = renderPresetNote(patch);
  return {
    loudnessLufs: getMaxMomentaryLoudness(audio),
    peakDb: getStereoPeakDb(audio),
    dcOffset: Math.abs(getDcOffset(audio.left)),
  };
}

/** Plays a four-note chord at velocity 100. `tailSeconds` is Infinity if it never falls silent. */
export function measurePresetChord(patch) {
  const { render } = createOfflineRenderer({ patch });
  const durationSeconds = getHeldSeconds(patch);
  const events = CHORD_INTERVALS.flatMap((interval) =>
    createNoteEvents(getTestNote(patch) + interval, { durationSeconds })
  );
  let chordPeakDb = getStereoPeakDb(render(durationSeconds, events));
  for (let tailSeconds = 0; tailSeconds < MAX_TAIL_SECONDS; tailSeconds += SILENCE_SECONDS) {
    const peakDb = getStereoPeakDb(render(SILENCE_SECONDS));
    if (peakDb < SILENCE_DB) {
      return { chordPeakDb, tailSeconds };
    }
    chordPeakDb = Math.max(chordPeakDb, peakDb);
  }
  return { chordPeakDb, tailSeconds: Infinity };
}
