/** Which parameters each Edit panel shows as knobs. */
import { EFFECTS_BY_TYPE } from '../constants/effects.js';

export const MODEL_KNOB_PATHS = ['edit1', 'edit2'];
export const TONE_KNOB_PATHS = ['subLevel', 'drive', 'width'];
export const VOICE_KNOB_PATHS = ['glide', 'voices', 'keyboardLowNote', 'output'];

const SYNC_KEY = 'isTempoSynced';
const SYNCED_KEYS = ['divisionDenominator'];
const UNSYNCED_KEYS = ['delayTimeMs', 'rateHz'];

export function getFilterKnobPaths(filterType) {
  const morphPaths = filterType === 'Morph' ? ['filterMorph'] : [];
  return ['cutoff', 'resonance', ...morphPaths, 'filterEnvAmt', 'filterVelAmt'];
}

export function getEnvelopeKnobPaths({ path, amountPath }) {
  const stagePaths = ['attack', 'decay', 'sustain', 'release'].map((stage) => `${path}.${stage}`);
  return amountPath ? [...stagePaths, amountPath] : stagePaths;
}

/**
 * An effect that can follow the tempo has a `syncPath`, and shows either its division or its free
 * time or rate.
 */
export function getEffectControlPaths(slotIndex, type, isSynced) {
  const toPath = (key) => `fx.${slotIndex}.${type}.${key}`;
  const keys = EFFECTS_BY_TYPE[type].parameters.map(({ key }) => key);
  const canSync = keys.includes(SYNC_KEY);
  const hiddenKeys = canSync ? [SYNC_KEY, ...(isSynced ? UNSYNCED_KEYS : SYNCED_KEYS)] : [];
  const visibleKeys = keys.filter((key) => !hiddenKeys.includes(key));
  return {
    knobPaths: [...visibleKeys.map(toPath), `fx.${slotIndex}.mix`],
    syncPath: canSync ? toPath(SYNC_KEY) : null,
  };
}
