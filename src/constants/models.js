const INTERVAL_NAMES = Array.from({ length: 25 }, (_, semitones) => `${semitones} st`);

const CHORD_NAMES = [
  'Fifth',
  'Major',
  'Minor',
  'Sus 2',
  'Sus 4',
  'Sixth',
  'Maj 7',
  'Min 7',
  'Dom 7',
  'Dim 7',
  'Add 9',
  'Min 9',
];

const VOICING_NAMES = ['Close', 'Inverted', 'Lifted', 'Open', 'Bass', 'Deep', 'Spread', 'Wide'];

const VPM_RATIO_NAMES = [0.5, 1, 1.5, 2, 3, 3.5, 4, 5, 6, 7, 9, 11, 14].map((ratio) => `×${ratio}`);

/**
 * The order is stored in host projects: only append. An EDIT knob with `stepNames` selects the step
 * at index `round(value * (stepNames.length - 1))`; any other is continuous. With
 * `followsFilterEnvelope`, that envelope moves EDIT 1 whatever the filter's envelope amount.
 */
export const MODELS = [
  {
    name: 'Analog',
    description: 'One classic oscillator, from triangle through saw to pulse.',
    edit1: { label: 'Shape' },
    edit2: { label: 'Pulse' },
  },
  {
    name: 'Dual',
    description: 'Two saws, an interval apart and beating against each other.',
    edit1: { label: 'Interval', stepNames: INTERVAL_NAMES },
    edit2: { label: 'Detune' },
  },
  {
    name: 'Ring/Cross',
    description: 'Two sines that multiply or bend each other into bells and clangs.',
    edit1: { label: 'Ratio' },
    edit2: { label: 'Cross' },
  },
  {
    name: 'Noise',
    description: 'Wind and breath that focus into a flute.',
    edit1: { label: 'Color' },
    edit2: { label: 'Focus' },
  },
  {
    name: 'Sync',
    description: 'A hard-synced saw that the filter envelope tears open.',
    edit1: { label: 'Ratio' },
    edit2: { label: 'Sweep' },
    followsFilterEnvelope: true,
  },
  {
    name: 'Unison',
    description: 'Seven detuned saws spread across the stereo field.',
    edit1: { label: 'Detune' },
    edit2: { label: 'Blend' },
  },
  {
    name: 'Chord',
    description: 'A four-note chord under every key.',
    edit1: { label: 'Chord', stepNames: CHORD_NAMES },
    edit2: { label: 'Voicing', stepNames: VOICING_NAMES },
  },
  {
    name: 'Comb',
    description: 'A string played with a finger, a pick, a hammer or felt.',
    edit1: { label: 'Exciter' },
    edit2: { label: 'Decay' },
  },
  {
    name: 'VPM',
    description: 'Phase modulation for tines, glass and bells.',
    edit1: { label: 'Index' },
    edit2: { label: 'Ratio', stepNames: VPM_RATIO_NAMES },
    followsFilterEnvelope: true,
  },
  {
    name: 'Additive',
    description: 'Up to 32 pure partials, from reeds to organs to chimes.',
    edit1: { label: 'Partials' },
    edit2: { label: 'Spectrum' },
  },
  {
    name: 'Formant',
    description: 'A voice that sings A, E, I, O and U.',
    edit1: { label: 'Vowel' },
    edit2: { label: 'Size' },
  },
  {
    name: 'Perc',
    description: 'Kicks, toms, snares and claps.',
    edit1: { label: 'Noise' },
    edit2: { label: 'Punch' },
  },
  {
    name: 'Metal',
    description: 'Clashing squares for cowbells, hats and cymbals.',
    edit1: { label: 'Density' },
    edit2: { label: 'Tone' },
  },
  {
    name: 'Wavefold',
    description: 'A sine folded over itself until it sparkles.',
    edit1: { label: 'Fold' },
    edit2: { label: 'Bias' },
    followsFilterEnvelope: true,
  },
  {
    name: 'FM FB',
    description: 'A sine fed back into itself, from mellow to raw noise.',
    edit1: { label: 'Feedback' },
    edit2: { label: 'Hollow' },
    followsFilterEnvelope: true,
  },
  {
    name: 'Modal',
    description: 'Struck wooden bars, metal bars and gongs.',
    edit1: { label: 'Material' },
    edit2: { label: 'Mallet' },
  },
  {
    name: 'Bowed',
    description: 'A bowed string on a coconut, wood or snakeskin body.',
    edit1: { label: 'Bow' },
    edit2: { label: 'Body' },
  },
];

export const MODEL_NAMES = MODELS.map((model) => model.name);

export const MODELS_BY_NAME = Object.fromEntries(MODELS.map((model) => [model.name, model]));
