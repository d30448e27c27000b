import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeMidi } from 'midi-file';
import { WaveFile } from 'wavefile';

import { serializePresetFile } from '../../../src/domain/presetFile.js';
import { buildPreset } from '../../support/presetBuilders.js';
import { getOnsetSeconds, getPeak, sliceSeconds } from '../../support/signalAnalysis.js';
import { getPitchErrorCents, getSpectrum } from '../../support/spectrumAnalysis.js';

const SAMPLE_RATE = 22050;
const END_OF_TRACK = { deltaTime: 0, type: 'endOfTrack' };

// One beat at 120 BPM and one at 240 put the note at 0.75 s. It is never released, and the file
// ends at 1.25 s.
const MIDI_BYTES = Buffer.from(
  writeMidi({
    header: { format: 1, ticksPerBeat: 96 },
    tracks: [
      [{ deltaTime: 96, type: 'setTempo', microsecondsPerBeat: 250000 }, END_OF_TRACK],
      [
        { deltaTime: 192, type: 'noteOn', channel: 3, noteNumber: 69, velocity: 100 },
        { ...END_OF_TRACK, deltaTime: 192 },
      ],
    ],
  })
);

let directory;

function runRender(...commandArguments) {
  return spawnSync(process.execPath, ['scripts/render.js', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

function runWithOptions(options) {
  const defaults = {
    preset: 'init',
    midi: 'song.mid',
    output: 'out.wav',
    'sample-rate': SAMPLE_RATE,
  };
  return runRender(
    ...Object.entries({ ...defaults, ...options }).map(([name, value]) => `--${name}=${value}`)
  );
}

function renderWav(options) {
  expect(runWithOptions(options)).toMatchObject({ status: 0, stderr: '' });
  const wav = new WaveFile(readFileSync(join(directory, options.output)));
  return { wav, left: wav.getSamples(false, Float32Array)[0] };
}

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'siang-render-'));
  const files = {
    'song.mid': MIDI_BYTES,
    'truncated.mid': MIDI_BYTES.subarray(0, -5),
    'header.mid': MIDI_BYTES.subarray(0, 14),
    'broken.stpzmx': '{',
    'quiet.stpzmx': serializePresetFile([buildPreset(1, 'Quiet', { patch: { output: -40 } })]),
  };
  Object.entries(files).forEach(([name, content]) => writeFileSync(join(directory, name), content));
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('a factory preset', () => {
  let wav;
  let left;

  beforeAll(() => {
    ({ wav, left } = renderWav({ output: 'init.wav', 'tail-seconds': 0.75 }));
  });

  test('is written as 32-bit float stereo, with the tail', () => {
    expect(wav.bitDepth).toBe('32f');
    expect(wav.fmt).toMatchObject({ numChannels: 2, sampleRate: SAMPLE_RATE });
    expect(left).toHaveLength(2 * SAMPLE_RATE);
  });

  test('follows the tempo map, with the latency removed', () => {
    expect(getOnsetSeconds(left, SAMPLE_RATE)).toBeCloseTo(0.75, 3);
  });

  test('plays the pitch of the file', () => {
    const spectrum = getSpectrum(sliceSeconds(left, SAMPLE_RATE, 0.8, 1.2), SAMPLE_RATE);

    expect(getPitchErrorCents(spectrum, 440)).toBeCloseTo(0, 0);
  });

  test('ends in silence although the file leaves a key down', () => {
    expect(getPeak(sliceSeconds(left, SAMPLE_RATE, 1.75))).toBe(0);
  });
});

test('plays the patch of a preset file', () => {
  const { left } = renderWav({ preset: 'quiet.stpzmx', output: 'quiet.wav', 'tail-seconds': 0 });

  expect(getPeak(left)).toBeGreaterThan(0);
  expect(getPeak(left)).toBeLessThan(0.01);
});

test('lists Init and the 98 factory presets', () => {
  const names = runRender('--list').stdout.trim().split('\n');

  expect(names).toHaveLength(99);
  expect(names).toEqual(expect.arrayContaining(['Init', 'Khlui']));
});

test.each([
  [{ preset: 'Unknown' }, '“Unknown” is neither a factory preset nor a file.'],
  [{ preset: 'broken.stpzmx' }, '“broken.stpzmx” isn’t a preset file.'],
  [{ preset: '.' }, '--preset “.”: it is a directory.'],
  [{ midi: '' }, '--midi is required.'],
  [{ midi: 'missing.mid' }, '“missing.mid”: no such file or directory.'],
  [{ midi: 'broken.stpzmx' }, '“broken.stpzmx”: it is not a Standard MIDI File.'],
  [{ midi: 'truncated.mid' }, '“truncated.mid”: a track is incomplete.'],
  [{ midi: 'header.mid' }, '“header.mid”: it holds 0 of its 2 tracks.'],
  [{ 'sample-rate': 'fast' }, '--sample-rate must be a number in 8000..192000, received fast'],
  [{ output: 'song.mid' }, '--output “song.mid” would overwrite an input file.'],
  [{ output: 'missing/out.wav' }, '--output “missing/out.wav”: no such file or directory.'],
])('refuses %j with one line and writes nothing', (options, expectedMessage) => {
  const { status, stderr } = runWithOptions(options);

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
  expect(existsSync(join(directory, 'out.wav'))).toBe(false);
});
