export const AMBIENT_PRESETS = [
  {
    id: '2f4708cf-fa15-4bb4-a070-7e480024238b',
    name: 'Low Orbit',
    description: 'Slowly shifting drone of partials',
    patch: { model: 'Additive', keyboardLowNote: 48 },
  },
  {
    id: 'f4cdfb54-9954-4a7c-ad58-8fd4b25c58bf',
    name: 'Temple Mist',
    description: 'Large soft gong, beating slowly',
    patch: { model: 'Modal', keyboardLowNote: 48 },
  },
  {
    id: '610e0b72-9a15-40a6-8a95-d3dc4dbce63a',
    name: 'Sleeping Whale',
    description: 'Low vowels gliding through water',
    patch: { model: 'Formant', keyboardLowNote: 48 },
  },
  {
    id: '96c30402-7396-4ea7-8f56-b3b1ea52801a',
    name: 'Glacier',
    description: 'Distant bow in vast space',
    patch: { model: 'Bowed', keyboardLowNote: 48 },
  },
  {
    id: 'b431c03d-43ba-4cc1-b3a6-e9801346c18d',
    name: 'Lantern Lake',
    description: 'Soft chimes drifting across stereo',
    patch: { model: 'VPM', keyboardLowNote: 48 },
  },
  {
    id: '3514cb14-2c32-4113-8a78-d42e5e8f02d0',
    name: 'Damp Ferns',
    description: 'Quiet folds wandering at random',
    patch: { model: 'Wavefold', keyboardLowNote: 48 },
  },
  {
    id: 'c30e78d3-63b4-4007-8bac-b5f43276fac1',
    name: 'Last Embers',
    description: 'Open ninth swelling from silence',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: '0cea3991-092f-48cf-bbac-03cf21dc0551',
    name: 'Hollow Canyon',
    description: 'Pitched wind singing held notes',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
];
