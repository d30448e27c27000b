import * as fc from 'fast-check';

import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { setNestedValue } from '../../../src/domain/patch.js';
import {
  getPresetFileName,
  parsePresetFile,
  readPresetFile,
  serializePresetFile,
} from '../../../src/domain/presetFile.js';
import { nameArbitrary } from '../../support/presetArbitraries.js';
import { buildPreset, buildPresets } from '../../support/presetBuilders.js';

const FILE_NAME = 'Pads.stpzmx';
const PRESET = buildPreset(1, 'My Pad', { patch: { cutoff: 777, fx: [{ type: 'Reverb' }] } });
const TEXT = serializePresetFile([PRESET]);
const NOT_A_PRESET_FILE = '“Pads.stpzmx” isn’t a preset file. Nothing was imported.';

function parseWithValue(path, value) {
  return parsePresetFile(FILE_NAME, JSON.stringify(setNestedValue(JSON.parse(TEXT), path, value)));
}

describe('writing', () => {
  test('writes the format version and each preset without isFactory', () => {
    const { isFactory, ...filePreset } = PRESET;

    expect(JSON.parse(TEXT)).toEqual({ formatVersion: 1, presets: [filePreset] });
  });

  test('round-trips the patch of every factory preset', () => {
    const presets = [INIT_PRESET, ...FACTORY_PRESETS];

    const parsedPresets = parsePresetFile(FILE_NAME, serializePresetFile(presets));

    expect(parsedPresets.map(({ patch }) => patch)).toEqual(presets.map(({ patch }) => patch));
  });
});

describe('reading', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${TEXT}`],
    ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(JSON.parse(TEXT))],
  ])('accepts %s', (_, text) => {
    expect(parsePresetFile(FILE_NAME, text)).toEqual([PRESET]);
  });

  test.each(['PADS.STPZMX', 'Pads.stpzmx.json', 'Pads'])('accepts the file name %s', (fileName) => {
    expect(parsePresetFile(fileName, TEXT)).toEqual([PRESET]);
  });

  test.each([
    ['an unknown file field', 'author', 'Noi'],
    ['an unknown preset field', 'presets.0.isFactory', true],
    ['an unknown patch field', 'presets.0.patch.sparkle', 1],
    ['a parameter of another effect', 'presets.0.patch.fx.0.params.bitDepth', 4],
    ['a factory group', 'presets.0.group', 'Pad & Strings'],
    ['a missing effect parameter', 'presets.0.patch.fx.0.params.roomSize', undefined],
    ['a missing filterMorph', 'presets.0.patch.filterMorph', undefined],
    ['a time in another zone', 'presets.0.createdAt', '2027-01-10T15:00:00+07:00'],
    ['whitespace around the name', 'presets.0.name', ' My Pad '],
    ['more digits than a knob sets', 'presets.0.patch.cutoff', 777.0000001],
  ])('reads the same user preset from a file with %s', (_, path, value) => {
    expect(parseWithValue(path, value)).toEqual([PRESET]);
  });

  test('reads an upper-case id as lower case', () => {
    const id = '6f1c2d0e-8a4b-4c57-9e21-3b7d5a90c4f8';

    expect(parseWithValue('presets.0.id', id.toUpperCase())[0].id).toBe(id);
  });
});

describe('refusing', () => {
  test.each([
    ['plain text', 'Set list'],
    ['an empty file', ''],
    ['null', 'null'],
    ['a list', '[]'],
    ['other JSON', '{"name": "siang"}'],
    ['deep nesting', `${'['.repeat(100000)}${']'.repeat(100000)}`],
    ['deep nesting in a field', TEXT.replace('{', `{"x": ${'['.repeat(99)}${']'.repeat(99)},`)],
  ])('names the file for %s', (_, text) => {
    expect(() => parsePresetFile(FILE_NAME, text)).toThrow(NOT_A_PRESET_FILE);
  });

  test.each([
    ['patch.cutoff', 25000, 'a number from 20 to 20000'],
    ['patch.cutoff', '777', 'a number from 20 to 20000'],
    ['patch.voices', 2.5, 'a whole number from 1 to 16'],
    ['patch.ampEnv.attack', undefined, 'a number from 0 to 20000'],
    ['patch.filterType', 'lp', 'one of LP, HP, BP, Notch, Morph'],
    ['patch.lfoSync', 1, 'true or false'],
    ['patch.fx', [], 'a list of 3 effect slots'],
    ['patch.fx.0.type', 'Flanger', 'an effect: None, Delay'],
    ['patch.fx.0.params.roomSize', 2, 'a number from 0 to 1'],
    ['patch', null, 'a group of values'],
    ['id', '../x', 'a UUID'],
    ['updatedAt', 'yesterday', 'a date and time'],
  ])('names the preset and the field when %s is %p', (path, value, expectedRule) => {
    expect(() => parseWithValue(`presets.0.${path}`, value)).toThrow(
      `“Pads.stpzmx” has a problem in preset 1 (“My Pad”): ${path} must be ${expectedRule}`
    );
  });

  test('says that a truncated file is damaged', () => {
    expect(() => parsePresetFile(FILE_NAME, TEXT.slice(0, 100))).toThrow(
      '“Pads.stpzmx” is damaged or incomplete: it isn’t valid JSON. Nothing was imported.'
    );
  });

  test('names a formatVersion that is not a number', () => {
    expect(() => parseWithValue('formatVersion', '1')).toThrow(
      '“Pads.stpzmx” has a problem: formatVersion must be the number 1.'
    );
  });

  test('refuses the whole pack for one invalid preset', () => {
    const text = serializePresetFile([PRESET, buildPreset(2, ' ')]);

    expect(() => parsePresetFile(FILE_NAME, text)).toThrow(
      'preset 2: name must be text of 1 to 40 characters. Nothing was imported.'
    );
  });

  test('checks the version before the content', () => {
    expect(() => parsePresetFile(FILE_NAME, '{"formatVersion": 2, "sounds": {}}')).toThrow(
      /^Made by a newer version.*“Pads.stpzmx”/
    );
  });

  test('refuses a newer preset inside a current file', () => {
    expect(() => parseWithValue('presets.0.formatVersion', 2)).toThrow('Made by a newer version');
  });

  test('refuses a file without presets', () => {
    expect(() => parseWithValue('presets', [])).toThrow('“Pads.stpzmx” has no presets in it.');
  });

  test('refuses 1,001 presets', () => {
    expect(() => parsePresetFile(FILE_NAME, serializePresetFile(buildPresets(1001)))).toThrow(
      '“Pads.stpzmx” has 1,001 presets, and Siang holds 1,000 saved sounds.'
    );
  });

  test('refuses a 6 MB file without reading it', async () => {
    const file = { name: FILE_NAME, sizeBytes: 6000000, readText: jest.fn() };

    await expect(readPresetFile(file)).rejects.toThrow('“Pads.stpzmx” is larger than 5 MB.');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('refuses a 6 MB file whose provider reports no size', async () => {
    const file = { name: FILE_NAME, readText: async () => TEXT.padEnd(6000000) };

    await expect(readPresetFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('names a file that cannot be read', async () => {
    const file = { name: FILE_NAME, sizeBytes: 1, readText: () => Promise.reject(new Error()) };

    await expect(readPresetFile(file)).rejects.toThrow('“Pads.stpzmx” couldn’t be opened.');
  });
});

describe('getPresetFileName', () => {
  test.each([
    ['My Pad', 'My Pad.stpzmx'],
    ['ระนาด/เอก', 'ระนาด-เอก.stpzmx'],
    ['../x', 'x.stpzmx'],
    ['a:b*c?', 'a-b-c.stpzmx'],
    ['...', 'Sound.stpzmx'],
    ['CON', 'CON sound.stpzmx'],
  ])('names the file for %s', (name, expectedFileName) => {
    expect(getPresetFileName(name)).toBe(expectedFileName);
  });

  test('returns one visible path segment of at most 255 bytes for any name', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        const fileName = getPresetFileName(name);

        expect(fileName).toMatch(/^[^.\\/:*?"<>|][^\\/:*?"<>|]*\.stpzmx$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 }
    );
  });
});
