import { INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import {
  getListRows,
  getPresetsByCategory,
  getPresetSubtitle,
} from '../../../src/domain/presetBrowser.js';
import { buildPreset, buildPresets, getNames } from '../../support/presetBuilders.js';

const USER_PRESETS = [buildPreset(1, 'Café (50%)', { patch: { model: 'Wavefold' } })];

function searchNames(query) {
  return getNames(getPresetsByCategory(USER_PRESETS, [], query).get('All'));
}

describe('search', () => {
  test.each([
    ['part of a name in any case', 'KHLU', 'Khlui'],
    ['a Thai name', 'ขลุ่ย', 'Khlui'],
    ['a group', 'thai', 'Khlui'],
    ['a model', 'wavefold', 'Café (50%)'],
    ['a name without its accent', 'cafe', 'Café (50%)'],
    ['punctuation', '(50%', 'Café (50%)'],
  ])('finds a preset by %s', (_, query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });

  test('needs every word, in any order', () => {
    expect(searchNames('thum ranat')).toEqual(['Ranat Thum']);
  });

  test('does not treat the query as a pattern', () => {
    expect(searchNames('.*')).toEqual([]);
  });
});

test('Favourites skips the id of a deleted preset', () => {
  const presetsByCategory = getPresetsByCategory([], ['deleted', INIT_PRESET.id], '');

  expect(presetsByCategory.get('Favourites')).toEqual([INIT_PRESET]);
});

test('a category is split into rows of columnCount presets', () => {
  const presetsByCategory = getPresetsByCategory(buildPresets(5), [], '');

  const rows = getListRows(presetsByCategory, { category: 'User', columnCount: 2 });

  expect(rows.map(({ presets }) => presets.length)).toEqual([2, 2, 1]);
});

test('a search lists only the groups that have a match', () => {
  const presetsByCategory = getPresetsByCategory([], [], 'ขลุ่ย');

  const rows = getListRows(presetsByCategory, {
    category: 'All',
    isSearching: true,
    columnCount: 1,
  });

  expect(rows).toMatchObject([{ type: 'heading', group: 'Thai' }, { type: 'presets' }]);
});

test('the subtitle of a user preset names its model and effects', () => {
  const patch = { model: 'Bowed', fx: [{ type: 'Chorus' }, { type: 'None' }, { type: 'Reverb' }] };

  expect(getPresetSubtitle(buildPreset(1, 'Tide', { patch }))).toBe('Bowed · Chorus, Reverb');
});
