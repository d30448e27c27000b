export const BASS_PRESETS = [
  {
    id: '8eb5a81b-34f8-43bc-b5de-4b260c48451a',
    name: 'Cellar Door',
    description: 'Round square with deep sub',
    patch: { model: 'Analog', keyboardLowNote: 24 },
  },
  {
    id: '46d6a199-2305-4a74-9199-8b1146516bd5',
    name: 'Rubber Boots',
    description: 'Bouncy, short, velocity-sensitive funk bass',
    patch: { model: 'FM FB', keyboardLowNote: 24 },
  },
  {
    id: 'da85d0d2-1443-4d5c-ba6e-e12d33560aeb',
    name: 'Sour Worm',
    description: 'Resonant sliding saw that squelches',
    patch: { model: 'Analog', keyboardLowNote: 24 },
  },
  {
    id: '5d02f3a1-8621-4c59-92b0-c3f19c4e5063',
    name: 'Undertow',
    description: 'Two saws beating slowly, darkly',
    patch: { model: 'Dual', keyboardLowNote: 24 },
  },
  {
    id: 'c565206d-fabd-49cc-9408-93d8768bc023',
    name: 'Tar Pit',
    description: 'Thick detuned growl, filter closed',
    patch: { model: 'Unison', keyboardLowNote: 24 },
  },
  {
    id: 'd97a5a9f-6d62-4279-84e0-ff188c733e93',
    name: 'Knuckle',
    description: 'Hard slap over solid fundamental',
    patch: { model: 'VPM', keyboardLowNote: 24 },
  },
  {
    id: '37cd0129-56b8-49e0-a45a-39b2373c1fb9',
    name: 'Bent Copper',
    description: 'Folds open on every attack',
    patch: { model: 'Wavefold', keyboardLowNote: 24 },
  },
  {
    id: '504bca2e-9646-40c7-97cb-b1a6f5c61cc0',
    name: 'Thumb Wire',
    description: 'Muted fingered string, warm body',
    patch: { model: 'Comb', keyboardLowNote: 24 },
  },
  {
    id: '559b9f91-c199-4257-90aa-7ab47f78e595',
    name: 'Bullfrog',
    description: 'Croaking vowel sweep down low',
    patch: { model: 'Formant', keyboardLowNote: 24 },
  },
  {
    id: 'ff251a6d-d389-42ae-8f0a-144b0a61c205',
    name: 'Fault Line',
    description: 'Long tuned boom with click',
    patch: { model: 'Perc', keyboardLowNote: 24 },
  },
  {
    id: '76da0c6d-b6c5-4e64-b2e6-f4f1c8443384',
    name: 'Coin Slot',
    description: 'Narrow pulse, crunchy arcade edge',
    patch: { model: 'Analog', keyboardLowNote: 24 },
  },
  {
    id: 'e208161b-711d-4b36-94de-31b94a1b01f8',
    name: 'Tow Chain',
    description: 'Snarling sweep with heavy sub',
    patch: { model: 'Sync', keyboardLowNote: 24 },
  },
];
