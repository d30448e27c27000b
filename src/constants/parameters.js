/**
 * The parameter table. The patch schema, the knobs, MIDI Learn, the host's parameter tree and the
 * generated C++ header all derive from it; run `npm run generate` after a change.
 *
 * `path` and `address` are stored in MIDI mappings and host projects and must never change.
 * `index` is the row's offset in the value arrays that JavaScript and the engine exchange.
 * `label` is the short text on a control; `name` identifies the parameter out of context.
 */
import { DIVISIONS } from './divisions.js';
import { EFFECT_SLOT_COUNT, EFFECT_TYPES, EFFECTS } from './effects.js';
import { MODEL_NAMES } from './models.js';
import {
  defineBoolean,
  defineEnum,
  defineInteger,
  defineLinear,
  defineLogarithmic,
  defineRatio,
} from './parameterKinds.js';
import { PITCH_CLASS_NAMES, TUNING_SYSTEMS } from './tunings.js';

export const FILTER_TYPES = ['LP', 'HP', 'BP', 'Notch', 'Morph'];
export const LFO_SHAPES = ['Sine', 'Triangle', 'Saw', 'Square', 'S&H', 'Drift'];
export const LFO_TARGETS = ['Pitch', 'Cutoff', 'Amp', 'Edit1', 'Edit2'];
export const ARPEGGIATOR_MODES = ['Up', 'Down', 'Up-down', 'As played', 'Random', 'Roll'];

const SLOT_ADDRESS_STRIDE = 1000;
const EFFECT_ADDRESS_STRIDE = 20;

function defineRow(address, path, label, valueDomain, name = label) {
  return { address, path, label, name, isAutomatable: true, ...valueDomain };
}

function defineSettingRow(...rowArguments) {
  return { ...defineRow(...rowArguments), isAutomatable: false };
}

function defineEnvelopeRows(address, path, name, { attack, decay, sustain, release }) {
  const defineTime = (defaultMs) => defineLogarithmic(0, 20000, defaultMs, 'ms', 10);
  return [
    defineRow(address, `${path}.attack`, 'Attack', defineTime(attack), `${name} attack`),
    defineRow(address + 1, `${path}.decay`, 'Decay', defineTime(decay), `${name} decay`),
    defineRow(address + 2, `${path}.sustain`, 'Sustain', defineRatio(sustain), `${name} sustain`),
    defineRow(address + 3, `${path}.release`, 'Release', defineTime(release), `${name} release`),
  ];
}

/** The path `fx.0.Delay.feedbackGain` is `patch.fx[0].params.feedbackGain` while Delay is active. */
function defineSlotRows(slotIndex) {
  const address = SLOT_ADDRESS_STRIDE * (slotIndex + 1);
  const path = `fx.${slotIndex}`;
  const name = `FX ${slotIndex + 1}`;
  const effectRows = EFFECTS.flatMap(({ type, parameters }, effectIndex) =>
    parameters.map(({ label, ...valueDomain }, parameterIndex) =>
      defineRow(
        address + EFFECT_ADDRESS_STRIDE * effectIndex + parameterIndex,
        `${path}.${type}.${valueDomain.key}`,
        label,
        { ...valueDomain, slotIndex, effectType: type },
        `${name} · ${type} ${label.toLowerCase()}`
      )
    )
  );
  return [
    defineRow(address, `${path}.type`, 'Effect', defineEnum(EFFECT_TYPES), `${name} · Effect`),
    defineRow(address + 1, `${path}.mix`, 'Mix', defineRatio(0), `${name} · Mix`),
    ...effectRows,
  ];
}

const PATCH_ROWS = [
  defineRow(0, 'model', 'Model', defineEnum(MODEL_NAMES)),
  defineRow(1, 'edit1', 'Edit 1', defineRatio(0.5)),
  defineRow(2, 'edit2', 'Edit 2', defineRatio(0)),
  defineRow(3, 'subLevel', 'Sub', defineRatio(0), 'Sub level'),
  defineRow(4, 'glide', 'Glide', defineLogarithmic(0, 2000, 0, 'ms', 20)),
  defineRow(5, 'width', 'Width', defineRatio(0)),
  defineRow(6, 'drive', 'Drive', defineRatio(0)),
  defineRow(7, 'voices', 'Voices', defineInteger(1, 16, 16)),
  defineRow(8, 'output', 'Output', defineLinear(-60, 6, 0, 'dB')),
  defineSettingRow(9, 'keyboardLowNote', 'Lowest key', defineInteger(0, 127, 48, 'note')),

  defineRow(100, 'filterType', 'Type', defineEnum(FILTER_TYPES), 'Filter type'),
  defineRow(101, 'cutoff', 'Cutoff', defineLogarithmic(20, 20000, 20000, 'Hz')),
  defineRow(102, 'resonance', 'Reso', defineRatio(0), 'Resonance'),
  defineRow(103, 'filterEnvAmt', 'Env', defineRatio(0, -1, 1), 'Filter envelope amount'),
  defineRow(104, 'filterVelAmt', 'Velocity', defineRatio(0), 'Filter velocity amount'),
  defineRow(105, 'filterMorph', 'Morph', defineRatio(0.5), 'Filter morph'),

  ...defineEnvelopeRows(200, 'ampEnv', 'Amp', { attack: 3, decay: 300, sustain: 1, release: 150 }),
  ...defineEnvelopeRows(210, 'filterEnv', 'Filter', {
    attack: 0,
    decay: 600,
    sustain: 0.5,
    release: 300,
  }),
  ...defineEnvelopeRows(220, 'pitchEnv', 'Pitch', {
    attack: 0,
    decay: 100,
    sustain: 0,
    release: 100,
  }),
  defineRow(230, 'pitchEnvAmt', 'Amount', defineLinear(-24, 24, 0, 'semitones'), 'Pitch amount'),

  defineRow(300, 'lfoShape', 'Shape', defineEnum(LFO_SHAPES), 'LFO shape'),
  defineRow(301, 'lfoSync', 'Sync', defineBoolean(false), 'LFO sync'),
  defineRow(302, 'lfoRateHz', 'Rate', defineLogarithmic(0.01, 50, 5, 'Hz'), 'LFO rate'),
  defineRow(303, 'lfoDivision', 'Division', defineEnum(DIVISIONS, '1/4'), 'LFO division'),
  defineRow(304, 'lfoDepth', 'Depth', defineRatio(0), 'LFO depth'),
  defineRow(305, 'lfoTarget', 'Target', defineEnum(LFO_TARGETS), 'LFO target'),

  ...Array.from({ length: EFFECT_SLOT_COUNT }, (_, slotIndex) => defineSlotRows(slotIndex)).flat(),
];

/** These rows are not part of a patch, so loading a preset leaves them unchanged. */
const PERFORMANCE_ROWS = [
  defineSettingRow(5000, 'tempo', 'Tempo', defineLinear(20, 300, 120, 'BPM')),
  // 0 accepts every channel.
  defineSettingRow(5001, 'midiChannel', 'MIDI channel', defineInteger(0, 16, 0)),
  defineRow(5002, 'isLatchEnabled', 'Hold', defineBoolean(false)),

  defineRow(5100, 'arpeggiator.isEnabled', 'Arp', defineBoolean(false), 'Arpeggiator'),
  defineRow(5101, 'arpeggiator.mode', 'Pattern', defineEnum(ARPEGGIATOR_MODES), 'Arp pattern'),
  defineRow(5102, 'arpeggiator.division', 'Speed', defineEnum(DIVISIONS, '1/16'), 'Arp speed'),
  defineRow(5103, 'arpeggiator.octaveCount', 'Octaves', defineInteger(1, 4, 1), 'Arp octaves'),
  defineRow(5104, 'arpeggiator.gateRatio', 'Gate', defineRatio(0.6, 0.05, 1), 'Arp gate'),

  defineSettingRow(5200, 'tuning.system', 'Tuning', defineEnum(TUNING_SYSTEMS)),
  defineSettingRow(5201, 'tuning.referenceHz', 'Reference', defineLinear(400, 480, 440, 'Hz')),
  ...PITCH_CLASS_NAMES.map((noteName, pitchClass) =>
    defineSettingRow(
      5210 + pitchClass,
      `tuning.offsetsCents.${pitchClass}`,
      noteName,
      defineLinear(-100, 100, 0, 'cents'),
      `${noteName} tuning`
    )
  ),
];

export const PARAMETERS = [...PATCH_ROWS, ...PERFORMANCE_ROWS].map((row, index) => ({
  ...row,
  index,
}));

export const PATCH_PARAMETERS = PARAMETERS.slice(0, PATCH_ROWS.length);

export const PERFORMANCE_PARAMETERS = PARAMETERS.slice(PATCH_ROWS.length);

export const PARAMETERS_BY_PATH = new Map(
  PARAMETERS.map((parameter) => [parameter.path, parameter])
);
