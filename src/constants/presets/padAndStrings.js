export const PAD_AND_STRINGS_PRESETS = [
  {
    id: '51d758d3-0fbb-43d8-834e-adccb0bd4fdd',
    name: 'Amber Field',
    description: 'Warm slow saws, wide stereo',
    patch: { model: 'Unison', keyboardLowNote: 48 },
  },
  {
    id: '8e9e8b3b-2c83-4349-8c91-0cea10546a50',
    name: 'Velvet Curtain',
    description: 'Vintage string machine in octaves',
    patch: { model: 'Dual', keyboardLowNote: 48 },
  },
  {
    id: 'aae1e28c-6f1d-4c86-bbee-8b9cf63996a9',
    name: 'Cedar Cello',
    description: 'Woody low strings, gentle vibrato',
    patch: { model: 'Bowed', keyboardLowNote: 48 },
  },
  {
    id: '9185ef6c-85b1-4aad-8675-1f156295a614',
    name: 'Winter Bows',
    description: 'Soft high section, slow swell',
    patch: { model: 'Bowed', keyboardLowNote: 48 },
  },
  {
    id: '0b6be422-b30b-4eb3-911b-0087ba39d92c',
    name: 'Stone Choir',
    description: 'Open vowels in a nave',
    patch: { model: 'Formant', keyboardLowNote: 48 },
  },
  {
    id: '49f70714-fc99-435e-a604-7a4f6a64f4cb',
    name: 'Frosted Pane',
    description: 'Glassy overtones fading in slowly',
    patch: { model: 'VPM', keyboardLowNote: 48 },
  },
  {
    id: 'b21bef40-52a6-4329-9165-7b3052ec2834',
    name: 'Slow Tide',
    description: 'Pulse width rolling beneath chords',
    patch: { model: 'Analog', keyboardLowNote: 48 },
  },
  {
    id: '74ae7d6a-888f-4051-aa9c-8e3081beed4a',
    name: 'Moon Ring',
    description: 'Pure partials blooming and receding',
    patch: { model: 'Additive', keyboardLowNote: 48 },
  },
  {
    id: 'deecc13f-94cc-49d0-9bad-b6d6a0484432',
    name: 'Faded Postcard',
    description: 'Worn tape strings with wow',
    patch: { model: 'Dual', keyboardLowNote: 48 },
  },
  {
    id: '87b12828-a282-46b6-b967-593e459da1b3',
    name: 'Dawn Brass',
    description: 'Mellow horns opening with velocity',
    patch: { model: 'FM FB', keyboardLowNote: 48 },
  },
  {
    id: 'e641dbb2-c53e-4ddb-81e6-f28533ee0f25',
    name: 'Solar Sail',
    description: 'Slow harmonic sweep, Morph filter',
    patch: { model: 'Sync', keyboardLowNote: 48 },
  },
];
