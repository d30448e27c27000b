import { CLIP_BEAT_COUNT, wrapToClip } from '../public/transport.js';
import { LANE_POSITIONS } from './song.js';
import { useBeat } from './useBeat.js';

const WIDTH = 200;
const HEIGHT = 64;
const NOTE_HEIGHT = 3;
const MARGIN = 10;

const toX = (beat) => (beat / CLIP_BEAT_COUNT) * WIDTH;

const LANE_POINTS = LANE_POSITIONS.map(
  (position, index) => `${(index / (LANE_POSITIONS.length - 1)) * WIDTH},${(1 - position) * HEIGHT}`
).join(' ');

/** Draws a track's notes, its automation lane and the playhead. */
export default function Clip({ notes, hasLane, getBeat }) {
  const playheadX = toX(wrapToClip(useBeat(getBeat)));
  const pitches = notes.map(({ note }) => note);
  const highestNote = Math.max(...pitches);
  const semitoneHeight = (HEIGHT - 2 * MARGIN) / (highestNote - Math.min(...pitches));

  return (
    <svg className="host-clip" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      {notes.map(({ note, beat, beatCount }) => (
        <rect
          key={`${beat} ${note}`}
          x={toX(beat)}
          y={MARGIN + (highestNote - note) * semitoneHeight - NOTE_HEIGHT / 2}
          width={toX(beatCount)}
          height={NOTE_HEIGHT}
          rx={1}
        />
      ))}
      {hasLane && <polyline points={LANE_POINTS} />}
      <line x1={playheadX} x2={playheadX} y2={HEIGHT} />
    </svg>
  );
}
