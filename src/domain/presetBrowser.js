/** A category is ALL_CATEGORY, FAVORITES_CATEGORY or the name of a preset group. */
import { PRESET_GROUPS } from '../constants/presets/index.js';
import { memoizeByObject } from './memoizeByObject.js';
import { getProgramPresets } from './presetLibrary.js';
import { splitIntoChunks } from './splitIntoChunks.js';

export const ALL_CATEGORY = 'All';
export const FAVORITES_CATEGORY = 'Favourites';

export const EMPTY_USER_GROUP_TEXT = 'No saved sounds yet — tap Save';

/** Init is near the top of the list but last here, so that a phone has room for a factory group. */
export const PICKER_CATEGORIES = [
  ALL_CATEGORY,
  FAVORITES_CATEGORY,
  'User',
  ...PRESET_GROUPS,
  'Init',
];

const GROUP_ORDER = ['User', 'Init', ...PRESET_GROUPS];
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

function toSearchText(text) {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase();
}

const getSearchText = memoizeByObject(({ name, thaiName, group, description, patch }) =>
  toSearchText([name, thaiName, group, patch.model, description].join('\n'))
);

/**
 * Returns the presets in which every word of `query` occurs in the name, Thai name, group, model or
 * description, regardless of case and Latin accents.
 */
function searchPresets(presets, query) {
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

function splitIntoRows(presets, columnCount) {
  return splitIntoChunks(presets, columnCount).map((chunk) => ({
    type: 'presets',
    presets: chunk,
  }));
}

/**
 * Returns the list rows of `category`, each with a `type`: 'presets' for up to
 * `columnCount` presets and, in ALL_CATEGORY, a 'heading' before each group and 'emptyUser' in place
 * of an empty User group.
 */
export function getListRows(presetsByCategory, { category, isSearching, columnCount }) {
  if (category !== ALL_CATEGORY) {
    return splitIntoRows(presetsByCategory.get(category), columnCount);
  }
  return GROUP_ORDER.flatMap((group) => {
    const presets = presetsByCategory.get(group);
    const heading = { type: 'heading', group, presetCount: presets.length };
    if (presets.length > 0) {
      return [heading, ...splitIntoRows(presets, columnCount)];
    }
    return isSearching ? [] : [heading, { type: 'emptyUser' }];
  });
}

/** Returns the model, followed by a factory preset's description or a user preset's effects. */
export function getPresetSubtitle({ description, patch }) {
  const effectTypes = patch.fx.map(({ type }) => type).filter((type) => type !== 'None');
  return [patch.model, description ?? effectTypes.join(', ')].filter(Boolean).join(' · ');
}
