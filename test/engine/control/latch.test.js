import { createPlayer, midi } from './enginePlayer.js';

let player;
let engine;

beforeEach(() => {
  player = createPlayer({ parameters: { isLatchEnabled: true } });
  engine = player.engine;
});

test('keeps a chord sounding after its keys are lifted', () => {
  player.tapKeys(60, 64, 67);

  expect(player.measureSoundingNotes()).toEqual([60, 64, 67]);
});

test('replaces the chord with the next one', () => {
  player.tapKeys(60, 64, 67);
  player.tapKeys(62, 67);

  expect(player.measureSoundingNotes()).toEqual([62, 67]);
});

test('adds to the chord while one of its keys is still down', () => {
  engine.noteOn(60, 100);
  player.tapKeys(64);
  player.tapKeys(67);
  engine.noteOff(60);

  expect(player.measureSoundingNotes()).toEqual([60, 64, 67]);
});

test('releases all but the keys that are down when switched off', () => {
  engine.noteOn(60, 100);
  player.tapKeys(64);
  player.render(0.01);

  engine.setParam('isLatchEnabled', false);

  expect(player.measureSoundingNotes()).toEqual([60]);
});

test('takes over the keys that are down when switched on', () => {
  engine.setParam('isLatchEnabled', false);
  engine.noteOn(60, 100);
  player.render(0.01);

  engine.setParam('isLatchEnabled', true);
  engine.noteOff(60);

  expect(player.measureSoundingNotes()).toEqual([60]);
});

test('ends on an all notes off message', () => {
  player.tapKeys(60);

  player.sendMessages(midi.controlChange(123, 0));

  expect(player.measureSoundingNotes()).toEqual([]);
});

test('reports its notes as held', () => {
  player.tapKeys(60, 64);

  expect(player.pollChanges().heldNotes).toEqual([60, 64]);
});
