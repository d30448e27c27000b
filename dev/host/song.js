import { fromNormalizedValue, getParameter } from '../../src/domain/parameterValue.js';

const LANE_SEGMENT_COUNT = 32;

const CHORDS = [
  [57, 60, 64],
  [53, 57, 60],
  [55, 60, 64],
  [55, 59, 62],
];
const BASS_NOTES = [33, 33, 45, 33, 29, 29, 41, 29, 36, 36, 48, 36, 31, 31, 43, 35];

/** Each track's clip. `beat` and `beatCount` are a note's start and length. */
export const TRACKS = [
  {
    name: 'Track 1',
    notes: CHORDS.flatMap((chord, index) =>
      chord.map((note) => ({ note, beat: 2 * index, beatCount: 1.75 }))
    ),
  },
  {
    name: 'Track 2',
    notes: BASS_NOTES.map((note, index) => ({ note, beat: index / 2, beatCount: 0.35 })),
  },
];

export const LANE_PATHS = ['cutoff', 'resonance', 'edit1', 'edit2'];

/** One sweep up and down over the clip, as knob positions in 0..1. */
export const LANE_POSITIONS = Array.from(
  { length: LANE_SEGMENT_COUNT + 1 },
  (_, index) => 0.6 - 0.3 * Math.cos((2 * Math.PI * index) / LANE_SEGMENT_COUNT)
);

export function createLane(path) {
  const parameter = getParameter(path);
  return {
    address: parameter.address,
    values: LANE_POSITIONS.map((position) => fromNormalizedValue(parameter, position)),
  };
}
