/** A category is ALL_CATEGORY, FAVORITES_CATEGORY or the name of a preset group. */
import { PRESET_GROUPS } from '../constants/presets/index.js';
import { getProgramPresets } from './presetLibrary.js';

export const ALL_CATEGORY = 'All';
export const FAVORITES_CATEGORY = 'Favourites';
export const USER_CATEGORY = 'User';

const GROUP_ORDER = [USER_CATEGORY, 'Init', ...PRESET_GROUPS];
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

// Presets are immutable, so each one's search text is computed once.
const searchTexts = new WeakMap();

function toSearchText(text) {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase();
}

function getSearchText(preset) {
  if (!searchTexts.has(preset)) {
    const { name, thaiName, group, description, patch } = preset;
    const fields = [name, thaiName, group, patch.model, description];
    searchTexts.set(preset, toSearchText(fields.join('\n')));
  }
  return searchTexts.get(preset);
}

/**
 * Returns the presets in which every word of `query` occurs in the name, Thai name, group, model or
 * description, regardless of case and Latin accents.
 */
export function searchPresets(presets, query) {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? presets
    : presets.filter((preset) => words.every((word) => getSearchText(preset).includes(word)));
}

/** Returns a Map from each category, in display order, to its presets that match `query`. */
export function getPresetsByCategory(userPresets, favoritePresetIds, query) {
  const presetsByGroup = new Map(GROUP_ORDER.map((group) => [group, []]));
  for (const preset of searchPresets(getProgramPresets(userPresets), query)) {
    presetsByGroup.get(preset.group).push(preset);
  }
  const allPresets = [...presetsByGroup.values()].flat();
  const favoriteIds = new Set(favoritePresetIds);
  return new Map([
    [ALL_CATEGORY, allPresets],
    [FAVORITES_CATEGORY, allPresets.filter(({ id }) => favoriteIds.has(id))],
    ...presetsByGroup,
  ]);
}

/**
 * Returns the list items of `category`, each with a `key` and a `type`: 'preset', or, in
 * ALL_CATEGORY, a 'heading' before each group and 'emptyUser' in place of an empty User group.
 */
export function getListItems(presetsByCategory, category, isSearching) {
  const toItems = (presets) =>
    presets.map((preset) => ({ type: 'preset', key: preset.id, preset }));
  if (category !== ALL_CATEGORY) {
    return toItems(presetsByCategory.get(category));
  }
  return GROUP_ORDER.flatMap((group) => {
    const presets = presetsByCategory.get(group);
    const heading = { type: 'heading', key: group, group, presetCount: presets.length };
    if (presets.length > 0) {
      return [heading, ...toItems(presets)];
    }
    return isSearching ? [] : [heading, { type: 'emptyUser', key: 'emptyUser' }];
  });
}
