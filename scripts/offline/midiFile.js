import { parseMidi } from 'midi-file';

const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;
const MICROSECONDS_PER_SECOND = 1e6;
const PITCH_BEND_CENTER = 8192;

/** The status byte for channel 1, and the data bytes, of each event type that the engine plays. */
const MESSAGE_ENCODERS = {
  noteOff: ({ noteNumber }) => [0x80, noteNumber, 0],
  noteOn: ({ noteNumber, velocity }) => [0x90, noteNumber, velocity],
  controller: ({ controllerType, value }) => [0xb0, controllerType, value],
  channelAftertouch: ({ amount }) => [0xd0, amount],
  pitchBend: ({ value }) => [0xe0, value & 0x7f, (value + PITCH_BEND_CENTER) >> 7],
};

function parseCompleteMidi(fileBytes) {
  let midi;
  try {
    midi = parseMidi(fileBytes);
  } catch (cause) {
    throw new Error('it is not a Standard MIDI File', { cause });
  }
  const { header, tracks } = midi;
  if (tracks.length < header.numTracks) {
    throw new Error(`it holds ${tracks.length} of its ${header.numTracks} tracks`);
  }
  if (tracks.some((track) => track.at(-1)?.type !== 'endOfTrack')) {
    throw new Error('a track is incomplete');
  }
  if (header.format === 2) {
    throw new Error('format 2, with independent sequences, is not supported');
  }
  if (!header.ticksPerBeat && !header.ticksPerFrame) {
    throw new Error('its time division is 0');
  }
  return midi;
}

function mergeTracks(tracks) {
  const addTicks = (track) => {
    let tick = 0;
    return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
  };
  return tracks.flatMap(addTicks).sort((first, second) => first.tick - second.tick);
}

function getSecondsPerTick({ ticksPerBeat, ticksPerFrame, framesPerSecond }, microsecondsPerBeat) {
  if (ticksPerBeat) {
    return microsecondsPerBeat / MICROSECONDS_PER_SECOND / ticksPerBeat;
  }
  // The header writes drop-frame time code as 29.
  return 1 / (ticksPerFrame * (framesPerSecond === 29 ? 29.97 : framesPerSecond));
}

/** Returns the offline renderer's events for a Standard MIDI File, and the time of its end. */
export function readMidiEvents(fileBytes) {
  const { header, tracks } = parseCompleteMidi(fileBytes);
  const events = [];
  let secondsPerTick = getSecondsPerTick(header, DEFAULT_MICROSECONDS_PER_BEAT);
  let timeSeconds = 0;
  let previousTick = 0;
  for (const event of mergeTracks(tracks)) {
    timeSeconds += (event.tick - previousTick) * secondsPerTick;
    previousTick = event.tick;
    if (event.type === 'setTempo') {
      secondsPerTick = getSecondsPerTick(header, event.microsecondsPerBeat);
      const tempo = (60 * MICROSECONDS_PER_SECOND) / event.microsecondsPerBeat;
      events.push({ timeSeconds, apply: (engine) => engine.setTempo(tempo) });
    } else if (event.type in MESSAGE_ENCODERS) {
      const [status, ...data] = MESSAGE_ENCODERS[event.type](event);
      const bytes = [status + event.channel, ...data];
      events.push({ timeSeconds, apply: (engine) => engine.sendMidi(bytes) });
    }
  }
  return { events, endSeconds: timeSeconds };
}
