export const FX_AND_TEXTURE_PRESETS = [
  {
    id: 'b59a516a-08a4-4c04-9ec7-849b68cb3467',
    name: 'Liftoff',
    description: 'Long rising sweep before drops',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
  {
    id: 'abd02afc-3144-4a34-8bf0-ba4a9fb251c9',
    name: 'Shoreline',
    description: 'Slow waves crossing the speakers',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
  {
    id: '485b82e8-0df4-482a-90b8-18a07e1b2cba',
    name: 'Lost Signal',
    description: 'Shortwave whistles breaking into static',
    patch: { model: 'Ring/Cross', keyboardLowNote: 48 },
  },
  {
    id: '7884c448-2fbd-47a7-a624-7adcc9f5daf3',
    name: 'Robot Gossip',
    description: 'Random vowels in stuttering bursts',
    patch: { model: 'Formant', keyboardLowNote: 48 },
  },
  {
    id: 'fb1c3ca1-6b36-48c1-9f1a-60904ec67da6',
    name: 'Scrapyard',
    description: 'Grinding sheets of rusty steel',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
  {
    id: '98eed1f2-7b82-4088-98ce-216bdc838ec3',
    name: 'Power Cut',
    description: 'Machine hum diving into noise',
    patch: { model: 'FM FB', keyboardLowNote: 48 },
  },
  {
    id: 'c6511365-291c-45b6-9dd5-b9e74177c25d',
    name: 'Saucer',
    description: 'Warbling tone hovering, then climbing',
    patch: { model: 'Ring/Cross', keyboardLowNote: 48 },
  },
  {
    id: 'd4d60974-20f4-4571-a6e1-8459ca03a0c5',
    name: 'Broken Clock',
    description: 'Ticking fragments looping to tempo',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
];
