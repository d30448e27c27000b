export const DRUMS_PRESETS = [
  {
    id: 'c23912e2-6dc6-4424-a082-5f3be0a9b632',
    name: 'Floorboard Kick',
    description: 'Tight thump with clear click',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: '92c00498-686e-48ef-a7c1-d21568fe66a8',
    name: 'Cavern Kick',
    description: 'Deep drop, long saturated tail',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: '57f7b6d0-5d4a-4d7d-b732-5fd9d46b1727',
    name: 'Gravel Snare',
    description: 'Crisp noise over short body',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: '6da9e1c7-5db1-4741-b304-65d079592455',
    name: 'Barrel Tom',
    description: 'Round tunable drum, falling pitch',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: '94dfce15-fec1-4c7c-a182-5db733f10925',
    name: 'Alley Clap',
    description: 'Several hands in a stairwell',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: 'fb4c6351-a0e6-4abe-bf5a-26be54596ee9',
    name: 'Pixel Snare',
    description: 'Crushed burst with stuttering repeats',
    patch: { model: 'Perc', keyboardLowNote: 48 },
  },
  {
    id: '9d2dbff4-6013-4782-920c-2a746d13d97a',
    name: 'Needle Hat',
    description: 'Closed, dry and very short',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
  {
    id: 'dffda68a-d2f0-4623-b82b-4ec824ae0c96',
    name: 'Steam Hat',
    description: 'Open sizzle that fades quickly',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
  {
    id: '5c424329-a6b6-4ebd-baaf-acdf37beafbe',
    name: 'Brass Rain',
    description: 'Wide crash cymbal, long wash',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
  {
    id: 'adac2f96-6c30-4650-b500-0cc0faf49771',
    name: 'Pasture Bell',
    description: 'Hollow two-tone drum machine cowbell',
    patch: { model: 'Metal', keyboardLowNote: 48 },
  },
  {
    id: '751051fd-bb49-49b0-992d-a0b44e34178b',
    name: 'Rice Shaker',
    description: 'Soft grains with quick swell',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
];
