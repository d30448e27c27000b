// Plays a MIDI file through a preset with the real engine, into a 32-bit float stereo WAV file.
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { FIRST_MIDI_SOURCE_ID } from '../src/constants/noteSources.js';
import { readPresetFile } from '../src/domain/presetFile.js';
import { getProgramPresets } from '../src/domain/presetLibrary.js';
import { getNameKey } from '../src/domain/presetName.js';
import { readMidiEvents } from './offline/midiFile.js';
import { createOfflineRenderer } from './offline/offlineRenderer.js';
import { encodeWav } from './offline/wavFile.js';

const USAGE = `Usage: npm run render -- --preset <factory name or .stpzmx file> --midi <file.mid>
         --output <file.wav> [--sample-rate 48000] [--tail-seconds 2]
       npm run render -- --list`;

const OPTIONS = {
  preset: { type: 'string' },
  midi: { type: 'string' },
  output: { type: 'string' },
  'sample-rate': { type: 'string', default: '48000' },
  'tail-seconds': { type: 'string', default: '2' },
  list: { type: 'boolean' },
  help: { type: 'boolean' },
};

// The whole rendering is held in memory: this is one hour at 48 kHz.
const MAX_FRAME_COUNT = 3600 * 48000;

const BUILT_IN_PRESETS = getProgramPresets([]);

/** npm runs a script from the project root, and passes the caller's directory in INIT_CWD. */
function resolveArgumentPath(path) {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function getNumberOption(options, name, min, max) {
  const value = options[name].trim() === '' ? NaN : Number(options[name]);
  if (!(value >= min && value <= max)) {
    throw new Error(`--${name} must be a number in ${min}..${max}, received ${options[name]}`);
  }
  return value;
}

function describeFailure(error) {
  const descriptions = {
    ENOENT: 'no such file or directory',
    EISDIR: 'it is a directory',
    EACCES: 'permission denied',
  };
  return descriptions[error.code] ?? error.message;
}

async function loadPreset(nameOrPath) {
  const nameKey = getNameKey(nameOrPath);
  const builtInPreset = BUILT_IN_PRESETS.find(({ name }) => getNameKey(name) === nameKey);
  if (builtInPreset) {
    return builtInPreset;
  }
  const path = resolveArgumentPath(nameOrPath);
  if (!existsSync(path)) {
    throw new Error(
      `“${nameOrPath}” is neither a factory preset nor a file. --list shows the names.`
    );
  }
  if (statSync(path).isDirectory()) {
    throw new Error(`Cannot read --preset “${nameOrPath}”: it is a directory.`);
  }
  const presets = await readPresetFile({
    name: basename(path),
    sizeBytes: statSync(path).size,
    readText: () => readFileSync(path, 'utf8'),
  });
  if (presets.length > 1) {
    console.error(`“${basename(path)}” holds ${presets.length} presets. Rendering the first.`);
  }
  return presets[0];
}

function loadMidi(path) {
  try {
    return readMidiEvents(readFileSync(resolveArgumentPath(path)));
  } catch (cause) {
    throw new Error(`Cannot read --midi “${path}”: ${describeFailure(cause)}.`, { cause });
  }
}

function writeOutput(path, bytes) {
  try {
    writeFileSync(resolveArgumentPath(path), bytes);
  } catch (cause) {
    throw new Error(`Cannot write --output “${path}”: ${describeFailure(cause)}.`, { cause });
  }
}

function validatePaths(options) {
  const missingName = ['preset', 'midi', 'output'].find((name) => !options[name]);
  if (missingName) {
    throw new Error(`--${missingName} is required. --help shows the usage.`);
  }
  const inputPaths = [options.preset, options.midi].map(resolveArgumentPath);
  if (inputPaths.includes(resolveArgumentPath(options.output))) {
    throw new Error(`--output “${options.output}” would overwrite an input file.`);
  }
}

async function renderFile(options) {
  validatePaths(options);
  const sampleRate = Math.round(getNumberOption(options, 'sample-rate', 8000, 192000));
  const tailSeconds = getNumberOption(options, 'tail-seconds', 0, 600);
  const preset = await loadPreset(options.preset);
  const { events, endSeconds } = loadMidi(options.midi);

  const durationSeconds = endSeconds + tailSeconds;
  const frameCount = Math.round(durationSeconds * sampleRate);
  if (frameCount > MAX_FRAME_COUNT) {
    const maxSeconds = Math.floor(MAX_FRAME_COUNT / sampleRate);
    throw new Error(
      `The output would last ${Math.round(durationSeconds)} s; the limit at ${sampleRate} Hz is ${maxSeconds} s.`
    );
  }

  const { renderFrames, latencyFrameCount } = createOfflineRenderer({
    patch: preset.patch,
    sampleRate,
  });
  // A file may end with keys or the pedal down.
  const releaseEvent = {
    timeSeconds: endSeconds,
    apply: (engine) => engine.releaseSource(FIRST_MIDI_SOURCE_ID),
  };
  const { left, right } = renderFrames(frameCount + latencyFrameCount, [...events, releaseEvent]);
  const channels = [left, right].map((samples) => samples.subarray(latencyFrameCount));
  writeOutput(options.output, encodeWav(...channels, sampleRate));
  console.log(`Rendered ${durationSeconds.toFixed(1)} s of “${preset.name}” to ${options.output}`);
}

try {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (options.help) {
    console.log(USAGE);
  } else if (options.list) {
    console.log(BUILT_IN_PRESETS.map(({ name }) => name).join('\n'));
  } else {
    await renderFile(options);
  }
} catch (error) {
  // Some messages of parseArgs have several lines.
  console.error(error.message.replaceAll('\n', ' '));
  process.exitCode = 1;
}
