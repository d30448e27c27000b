// Plays ten minutes of audio with two preset changes a second, and fails if memory grows.
import { FIRST_MIDI_SOURCE_ID } from '../src/constants/noteSources.js';
import { getProgramPresets } from '../src/domain/presetLibrary.js';
import { createOfflineRenderer } from './offline/offlineRenderer.js';

const MINUTE_COUNT = 10;
const STEP_SECONDS = 0.5;
const STEPS_PER_MINUTE = 60 / STEP_SECONDS;
// The first minutes load every preset and compile the JavaScript.
const WARM_UP_MINUTE_COUNT = 2;
// The allocator's padding varies by a few dozen bytes. One leak per preset change would add 15 KB.
const MAX_ENGINE_HEAP_GROWTH_BYTES = 1000;
// The JavaScript heap also holds compiled code, so it is never exactly constant.
const MAX_SCRIPT_HEAP_GROWTH_BYTES = 1e6;

const presets = getProgramPresets([]);
const { engine, getHeapByteCount, prepare, render } = createOfflineRenderer();

function playStep(stepIndex) {
  engine.releaseSource(FIRST_MIDI_SOURCE_ID);
  const rootNote = 36 + ((7 * stepIndex) % 48);
  engine.sendMidi([0xb0, 64, 127, 74, stepIndex % 128]);
  [0, 4, 7, 11].forEach((interval) => engine.sendMidi([0x90, rootNote + interval, 100]));
  render(STEP_SECONDS / 2);

  engine.loadPatch(presets[stepIndex % presets.length].patch);
  engine.setParam('arpeggiator.isEnabled', stepIndex % 5 === 0);
  engine.setMidiMappings([{ paramPath: stepIndex % 2 ? 'edit1' : 'cutoff', channel: 1, cc: 74 }]);
  render(STEP_SECONDS / 2);

  engine.pollChanges();
  engine.getScope();
}

function playMinute(minuteIndex) {
  prepare(48000);
  for (let stepIndex = 0; stepIndex < STEPS_PER_MINUTE; stepIndex += 1) {
    playStep(minuteIndex * STEPS_PER_MINUTE + stepIndex);
  }
  globalThis.gc();
  return {
    minute: minuteIndex + 1,
    engineHeapBytes: getHeapByteCount(),
    scriptHeapBytes: process.memoryUsage().heapUsed,
  };
}

const measurements = Array.from({ length: MINUTE_COUNT }, (_, index) => playMinute(index));
console.table(measurements);

const getGrowth = (field) =>
  measurements.at(-1)[field] - measurements[WARM_UP_MINUTE_COUNT - 1][field];
const engineGrowth = getGrowth('engineHeapBytes');
const scriptGrowth = getGrowth('scriptHeapBytes');
console.log(
  `Growth after warm-up: engine ${engineGrowth} bytes, JavaScript ${scriptGrowth} bytes.`
);
process.exitCode =
  engineGrowth > MAX_ENGINE_HEAP_GROWTH_BYTES || scriptGrowth > MAX_SCRIPT_HEAP_GROWTH_BYTES
    ? 1
    : 0;
