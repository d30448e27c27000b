export const PLUCK_AND_MALLET_PRESETS = [
  {
    id: 'dc74fe7e-5f4e-4d9e-a244-46eff0c53ddb',
    name: 'Rosewood',
    description: 'Warm marimba under yarn mallets',
    patch: { model: 'Modal', keyboardLowNote: 48 },
  },
  {
    id: 'fcdaffb6-9681-4ab3-8b5b-4738ab790c47',
    name: 'Blue Hour',
    description: 'Metal bars with motor pulse',
    patch: { model: 'Modal', keyboardLowNote: 48 },
  },
  {
    id: '714f8436-772d-4f50-85fb-8941bd1c5b94',
    name: 'Tin Lullaby',
    description: 'Tiny music box, slightly wavering',
    patch: { model: 'VPM', keyboardLowNote: 48 },
  },
  {
    id: '36a794c9-fc81-40ec-ae83-b7973c602577',
    name: 'Porch Swing',
    description: 'Mellow fingerpicked nylon guitar strings',
    patch: { model: 'Comb', keyboardLowNote: 48 },
  },
  {
    id: '15de3a6d-9745-4056-9d04-355539c203f2',
    name: 'Willow Harp',
    description: 'Long ringing strings for arpeggios',
    patch: { model: 'Comb', keyboardLowNote: 48 },
  },
  {
    id: '9fcad36f-3ab0-47a6-af9e-b34b5f535700',
    name: 'Dew Drop',
    description: 'Woody plonk that darkens quickly',
    patch: { model: 'Wavefold', keyboardLowNote: 48 },
  },
  {
    id: 'b8f1e4b0-8e20-4aaf-a31b-b51349ac62fe',
    name: 'Marsh Sparks',
    description: 'Short sparkling pluck with echoes',
    patch: { model: 'Unison', keyboardLowNote: 48 },
  },
  {
    id: '2d5305b0-b0af-4c20-b5bb-7df4a095672e',
    name: 'Clock Tower',
    description: 'Clangorous bell with long decay',
    patch: { model: 'Ring/Cross', keyboardLowNote: 48 },
  },
  {
    id: '950c92c5-b796-4c50-8684-f30ef2c964d6',
    name: 'Bottle Tops',
    description: 'Tuned puffs of blown glass',
    patch: { model: 'Noise', keyboardLowNote: 48 },
  },
  {
    id: '7796f9d9-e6b3-4311-aaa9-15b91616496a',
    name: 'Icicle',
    description: 'Stretched partials, brittle struck chime',
    patch: { model: 'Additive', keyboardLowNote: 48 },
  },
];
