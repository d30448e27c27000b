export const LEAD_PRESETS = [
  {
    id: '6d9321df-e65e-4010-a524-dd522e977278',
    name: 'Skywriter',
    description: 'Singing saw with smooth glide',
    patch: { model: 'Analog', keyboardLowNote: 48 },
  },
  {
    id: 'ecb5549e-5aca-4b5e-b655-725115d1f4bd',
    name: 'Torn Silk',
    description: 'Ripping sweep on each note',
    patch: { model: 'Sync', keyboardLowNote: 48 },
  },
  {
    id: 'ef7b573d-601e-4b99-b023-5a0084839f41',
    name: 'Wide Horizon',
    description: 'Huge bright stack for anthems',
    patch: { model: 'Unison', keyboardLowNote: 48 },
  },
  {
    id: 'bf56bdce-fdb5-4c95-afa1-1821562645ae',
    name: 'Twin Kites',
    description: 'Parallel fifths with gentle vibrato',
    patch: { model: 'Dual', keyboardLowNote: 48 },
  },
  {
    id: 'be38c06d-4986-422a-8a40-91f0ac01bfcf',
    name: 'Hot Filament',
    description: "Overdriven solo on feedback's edge",
    patch: { model: 'FM FB', keyboardLowNote: 48 },
  },
  {
    id: 'b670396c-5822-47ac-a5c3-f04eb323291f',
    name: 'Parrot Talk',
    description: 'Chattering vowels over sliding notes',
    patch: { model: 'Formant', keyboardLowNote: 48 },
  },
  {
    id: 'd5608326-5f4b-4f86-9e56-9dffdaa20152',
    name: 'Paper Crane',
    description: 'Soft sine creasing into brightness',
    patch: { model: 'Wavefold', keyboardLowNote: 48 },
  },
  {
    id: '276456ad-0f9a-4172-82a2-c63c7334239a',
    name: 'Night Whistler',
    description: 'Breathy whistle with slow portamento',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
  {
    id: '41a691b1-7714-4d42-a7c7-17815b3bad9d',
    name: 'Bonus Round',
    description: 'Square chirp with fast vibrato',
    patch: { model: 'Analog', keyboardLowNote: 48 },
  },
  {
    id: '4c1441e7-32d0-458d-9a67-e2fffd1d4247',
    name: 'Wasp Jar',
    description: 'Buzzing, unstable, nasal solo voice',
    patch: { model: 'Ring/Cross', keyboardLowNote: 48 },
  },
  {
    id: '408c439c-e2b4-4768-b375-c20b8a4a00c0',
    name: 'Rosin Dust',
    description: 'Close solo violin, firm bow',
    patch: { model: 'Bowed', keyboardLowNote: 48 },
  },
];
