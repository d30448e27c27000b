import { DIVISION_DENOMINATORS } from './divisions.js';
import {
  defineInteger,
  defineLinear,
  defineLogarithmic,
  defineRatio,
  defineStepped,
} from './parameterKinds.js';

export const EFFECT_SLOT_COUNT = 3;

function defineDivision(min, defaultValue) {
  const steps = Object.values(DIVISION_DENOMINATORS).filter((step) => step >= min && step <= 32);
  return defineStepped(steps, defaultValue, 'division');
}

/** Effect parameters are numbers in preset files, so a switch is the integer 0 or 1. */
function defineSwitch(defaultValue) {
  return defineInteger(0, 1, defaultValue, 'switch');
}

/**
 * Host addresses derive from the order of the effects and of their parameters: only append.
 * `defaultMix` applies when the user selects the effect for a slot.
 */
export const EFFECTS = [
  { type: 'None', label: 'Empty', description: 'No effect', defaultMix: 0, parameters: [] },
  {
    type: 'Delay',
    label: 'Delay',
    description: 'Echoes that darken as they fade',
    defaultMix: 0.25,
    parameters: [
      { key: 'isTempoSynced', label: 'Sync', ...defineSwitch(1) },
      { key: 'divisionDenominator', label: 'Division', ...defineDivision(2, 8) },
      { key: 'delayTimeMs', label: 'Time', ...defineLogarithmic(10, 2000, 375, 'ms') },
      { key: 'feedbackGain', label: 'Feedback', ...defineRatio(0.35, 0, 0.95) },
      { key: 'lowpassCutoffHz', label: 'Tone', ...defineLogarithmic(500, 16000, 5000, 'Hz') },
      { key: 'crossfeedAmount', label: 'Cross', ...defineRatio(0.5) },
    ],
  },
  {
    type: 'Repeat',
    label: 'Repeat',
    description: 'Stutters a slice in time with the tempo',
    defaultMix: 1,
    parameters: [
      { key: 'divisionDenominator', label: 'Division', ...defineDivision(4, 16) },
      { key: 'repeatCount', label: 'Repeats', ...defineInteger(1, 15, 3) },
      { key: 'gateRatio', label: 'Gate', ...defineRatio(0.9, 0.1, 1) },
      { key: 'attenuationDb', label: 'Fade', ...defineLinear(0, 12, 0, 'dB') },
    ],
  },
  {
    type: 'Distortion',
    label: 'Distortion',
    description: 'From warm saturation to fuzz',
    defaultMix: 0.6,
    parameters: [
      { key: 'inputGainDb', label: 'Gain', ...defineLinear(0, 40, 18, 'dB') },
      { key: 'biasAmount', label: 'Bias', ...defineRatio(0.1) },
      { key: 'lowpassCutoffHz', label: 'Tone', ...defineLogarithmic(500, 16000, 6000, 'Hz') },
    ],
  },
  {
    type: 'Decimator',
    label: 'Decimator',
    description: 'Fewer bits and a lower sample rate',
    defaultMix: 0.6,
    parameters: [
      { key: 'sampleRateHz', label: 'Rate', ...defineLogarithmic(500, 44100, 8000, 'Hz') },
      { key: 'bitDepth', label: 'Bits', ...defineInteger(2, 16, 8) },
    ],
  },
  {
    type: 'Chorus',
    label: 'Chorus',
    description: 'Three drifting copies for width',
    defaultMix: 0.5,
    parameters: [
      { key: 'rateHz', label: 'Rate', ...defineLogarithmic(0.05, 8, 0.6, 'Hz') },
      { key: 'depthMs', label: 'Depth', ...defineLinear(0, 5, 2, 'ms') },
      { key: 'delayTimeMs', label: 'Delay', ...defineLogarithmic(7, 30, 12, 'ms') },
    ],
  },
  {
    type: 'Reverb',
    label: 'Reverb',
    description: 'From a small room to an endless hall',
    defaultMix: 0.25,
    parameters: [
      { key: 'decayTimeSeconds', label: 'Decay', ...defineLogarithmic(0.2, 20, 2.2, 's') },
      { key: 'roomSize', label: 'Size', ...defineRatio(0.6) },
      { key: 'dampingCutoffHz', label: 'Damping', ...defineLogarithmic(1000, 16000, 6000, 'Hz') },
      { key: 'preDelayMs', label: 'Pre-delay', ...defineLogarithmic(0, 200, 15, 'ms', 10) },
    ],
  },
  {
    type: 'Phaser',
    label: 'Phaser',
    description: 'Notches that sweep through the sound',
    defaultMix: 0.5,
    parameters: [
      { key: 'rateHz', label: 'Rate', ...defineLogarithmic(0.02, 8, 0.3, 'Hz') },
      { key: 'depthOctaves', label: 'Depth', ...defineLinear(0, 4, 2, 'octaves') },
      { key: 'centerFrequencyHz', label: 'Center', ...defineLogarithmic(200, 4000, 800, 'Hz') },
      { key: 'feedbackGain', label: 'Feedback', ...defineRatio(0.4, 0, 0.9) },
    ],
  },
  {
    type: 'Tremolo',
    label: 'Tremolo/Auto-pan',
    description: 'Pulses the level or sweeps it left and right',
    defaultMix: 1,
    parameters: [
      { key: 'isTempoSynced', label: 'Sync', ...defineSwitch(0) },
      { key: 'divisionDenominator', label: 'Division', ...defineDivision(1, 8) },
      { key: 'rateHz', label: 'Rate', ...defineLogarithmic(0.1, 20, 5, 'Hz') },
      { key: 'modulationDepth', label: 'Depth', ...defineRatio(0.6) },
      { key: 'waveShape', label: 'Shape', ...defineRatio(0) },
      { key: 'stereoPhaseDegrees', label: 'Stereo', ...defineLinear(0, 180, 0, 'degrees') },
    ],
  },
];

export const EFFECT_TYPES = EFFECTS.map((effect) => effect.type);

export const EFFECTS_BY_TYPE = Object.fromEntries(EFFECTS.map((effect) => [effect.type, effect]));
