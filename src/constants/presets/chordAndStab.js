export const CHORD_AND_STAB_PRESETS = [
  {
    id: 'c9483bed-e8df-405e-af5f-6a6663cf98ed',
    name: 'Warehouse',
    description: 'Punchy minor seventh house stab',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: '1c96bf61-d409-4ef0-abeb-5c4f54bc6e22',
    name: 'Dub Fog',
    description: 'Dark minor chord, endless echoes',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: '0172027d-1b9d-4ba0-8c8d-5f257e53d60a',
    name: 'Rooftop',
    description: 'Sunny major seventh, softly filtered',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: 'a4563113-7e3c-4b7a-aee8-07387bde32d3',
    name: 'Dusty Sleeve',
    description: 'Jazz voicing with sampler grit',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: '7fddbabd-ea56-4353-8516-caa045ebc441',
    name: 'Flicker Room',
    description: 'Suspended chord chopped in sixteenths',
    patch: { model: 'Chord', keyboardLowNote: 48 },
  },
  {
    id: 'df5b6fb2-0c0a-4d1b-a1db-c05a16e839c2',
    name: 'Front Page',
    description: 'Brassy hit with pitch scoop',
    patch: { model: 'Dual', keyboardLowNote: 48 },
  },
  {
    id: '1e2225fe-c97c-429b-b0fe-7da4f0b96910',
    name: 'Laser Hands',
    description: 'Bright rave stab, falling pitch',
    patch: { model: 'Unison', keyboardLowNote: 48 },
  },
  {
    id: 'a1186233-dc12-49f2-b0df-7d1a7d992e31',
    name: 'Anvil Choir',
    description: 'Hard clipped industrial power stab',
    patch: { model: 'Sync', keyboardLowNote: 48 },
  },
];
