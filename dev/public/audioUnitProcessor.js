import { CLIP_BEAT_COUNT, getBeatPosition, wrapToClip } from './transport.js';
import { instantiateEngineModule } from './wasmBinding.js';
import { createWasmHost, HOST_CHANGE } from './wasmHost.js';

const NOTE_ON_STATUS = 0x90;
const NOTE_VELOCITY = 96;

const toNoteBytes = (note, velocity) => [NOTE_ON_STATUS, note, velocity];

/** `values` are evenly spaced over the clip, from its start to its end. */
function interpolateLane(values, beat) {
  const position = (wrapToClip(beat) / CLIP_BEAT_COUNT) * (values.length - 1);
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/** One track of the simulated host and its audio unit. The page's side is workletAudioUnit.js. */
class AudioUnitProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions: { wasmBytes, snapshot, notes, transport } }) {
    super();
    this.unit = createWasmHost(instantiateEngineModule(new WebAssembly.Module(wasmBytes)));
    this.unit.prepare(sampleRate);
    this.snapshot = snapshot;
    this.transport = transport;
    this.clipEvents = notes.flatMap(({ note, beat, beatCount }) => [
      { beat, bytes: toNoteBytes(note, NOTE_VELOCITY) },
      { beat: beat + beatCount, bytes: toNoteBytes(note, 0) },
    ]);
    this.noteOffEvents = notes.map(({ note }) => ({ frameOffset: 0, bytes: toNoteBytes(note, 0) }));
    this.pendingEvents = [];
    this.lane = null;
    this.touchedAddresses = new Set();
    this.isActive = true;
    this.port.onmessage = ({ data: { name, args } }) => {
      // Both have a `setParameter`; the page sends the binding's, which takes an index.
      const targets = [this, this.unit.binding, this.unit];
      targets.find((target) => name in target)[name](...args);
    };
  }

  /** The position may jump past a note's end, so the clip's notes are released. */
  setTransport(transport) {
    this.transport = transport;
    this.pendingEvents = this.noteOffEvents;
  }

  /** `lane` is `{ address, values }`, or null for no automation. */
  setLane(lane) {
    this.lane = lane;
  }

  deactivate() {
    this.isActive = false;
  }

  /** Does the work of the audio unit's timer, and posts everything that the page reads. */
  postReport() {
    const { unit, snapshot } = this;
    const { changeBits, parameterEvents } = unit.pollChanges();
    for (const { address, type } of parameterEvents) {
      if (type === 'touch') {
        this.touchedAddresses.add(address);
      } else if (type === 'release') {
        this.touchedAddresses.delete(address);
      }
    }
    unit.binding.readMeter(snapshot.meter);
    unit.binding.readScope(snapshot.scope);
    unit.binding.readStatus(snapshot.status);
    this.port.postMessage({
      ...snapshot,
      parameterEvents,
      stateText: unit.getState(),
      currentPreset: unit.getCurrentPreset(),
      menuTitles: changeBits & HOST_CHANGE.menu ? unit.getMenuTitles() : null,
    });
  }

  getNoteEvents(startBeat, framesPerBeat, frameCount) {
    // Half a frame keeps an event on a buffer's boundary from falling in both buffers or neither.
    const firstBeat = startBeat - 0.5 / framesPerBeat;
    return this.clipEvents
      .map(({ beat, bytes }) => ({
        frameOffset: Math.floor(wrapToClip(beat - firstBeat) * framesPerBeat),
        bytes,
      }))
      .filter(({ frameOffset }) => frameOffset < frameCount)
      .sort((first, second) => first.frameOffset - second.frameOffset);
  }

  /** As in a host's touch mode, the lane yields while the user holds its control. */
  getLaneEvents(endBeat, frameCount) {
    if (!this.lane || this.touchedAddresses.has(this.lane.address)) {
      return [];
    }
    const value = interpolateLane(this.lane.values, endBeat);
    return [{ address: this.lane.address, value, rampFrameCount: frameCount }];
  }

  process(inputs, [[left, right]]) {
    const { tempo } = this.transport;
    const framesPerBeat = (60 * sampleRate) / tempo;
    const beatPosition = getBeatPosition(this.transport, currentTime);
    const endBeat = beatPosition + left.length / framesPerBeat;
    const isPlaying = this.transport.isPlaying && endBeat > 0;
    const events = isPlaying
      ? [
          ...this.pendingEvents,
          ...this.getLaneEvents(endBeat, left.length),
          ...this.getNoteEvents(beatPosition, framesPerBeat, left.length),
        ]
      : this.pendingEvents;
    this.pendingEvents = [];
    this.unit.render(left, right, { tempo, beatPosition, isPlaying, events });
    return this.isActive;
  }
}

registerProcessor('siang-audio-unit', AudioUnitProcessor);
