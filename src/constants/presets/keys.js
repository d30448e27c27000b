export const KEYS_PRESETS = [
  {
    id: '856cc6c0-4069-4d32-8625-c7f8d87bfd2e',
    name: 'Rainy Window',
    description: 'Tine piano drifting between speakers',
    patch: { model: 'VPM', keyboardLowNote: 48 },
  },
  {
    id: 'f4c1c2c4-bfc4-424a-a069-d6751a646a15',
    name: 'Diner Booth',
    description: 'Reed piano, barking when struck',
    patch: { model: 'Wavefold', keyboardLowNote: 48 },
  },
  {
    id: 'bcabf2db-a441-46be-8533-3b53d92c743b',
    name: 'Attic Felt',
    description: 'Soft hammers on close strings',
    patch: { model: 'Comb', keyboardLowNote: 48 },
  },
  {
    id: '6ca9e901-4b96-4967-b34c-a37640a9f939',
    name: 'Sunday Smoke',
    description: 'Tonewheel organ with spinning shimmer',
    patch: { model: 'Additive', keyboardLowNote: 48 },
  },
  {
    id: '90cafcfb-b2b9-4860-b495-184801dcfbef',
    name: 'Nave Pipes',
    description: 'Full organ in large hall',
    patch: { model: 'Additive', keyboardLowNote: 48 },
  },
  {
    id: 'a66c3935-1410-4781-802f-707ea37a9100',
    name: 'Hot Pavement',
    description: 'Snappy, clipped funk keyboard strings',
    patch: { model: 'Comb', keyboardLowNote: 48 },
  },
  {
    id: '801718e2-8376-46d2-9d76-09751312f943',
    name: 'Powdered Wig',
    description: 'Bright quills, even harpsichord touch',
    patch: { model: 'Comb', keyboardLowNote: 48 },
  },
  {
    id: '791ee080-a831-482a-b84b-09c3518e64b8',
    name: 'Harbor Bellows',
    description: 'Beating reeds like an accordion',
    patch: { model: 'Dual', keyboardLowNote: 48 },
  },
  {
    id: '640f0d38-93a1-4d66-8ecd-1c4e1fd3e86a',
    name: 'Sugar Frost',
    description: 'Delicate celesta with soft hammers',
    patch: { model: 'Modal', keyboardLowNote: 48 },
  },
  {
    id: '38830177-b24f-46e0-860c-d51d005029b1',
    name: 'Garage Combo',
    description: 'Hollow transistor organ, quick vibrato',
    patch: { model: 'FM FB', keyboardLowNote: 48 },
  },
];
