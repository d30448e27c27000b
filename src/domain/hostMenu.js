/**
 * The text that the plug-in's native code reads: the two parts of a host's preset menu, and the
 * full state. docs/engine-api.md describes the format.
 */
import { PATCH_PARAMETERS } from '../constants/parameters.js';
import { memoizeByObject } from './memoizeByObject.js';
import { toEngineValue } from './parameterValue.js';
import { getPatchValue } from './patch.js';
import { getProgramPresets } from './presetLibrary.js';

const USER_TITLE_PREFIX = 'User: ';

function formatPresetLines({ id, name, isFactory, patch }) {
  const singleLineName = name.replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  const valueLines = PATCH_PARAMETERS.flatMap((parameter) => {
    const value = getPatchValue(patch, parameter.path);
    const isDefault = value === parameter.defaultValue;
    return isDefault ? [] : [`value ${parameter.path} ${toEngineValue(parameter, value)}`];
  });
  return [
    `preset ${id}`,
    `name ${singleLineName}`,
    `title ${isFactory ? '' : USER_TITLE_PREFIX}${singleLineName}`,
    ...valueLines,
  ];
}

export const formatMenuEntry = memoizeByObject((preset) => formatPresetLines(preset).join('\n'));

function formatMenu(presets) {
  return ['siang-menu 1', ...presets.map(formatMenuEntry), ''].join('\n');
}

export function formatFactoryMenu() {
  return formatMenu(getProgramPresets([]));
}

/** `userPresets` is in the library's order, which is by name. */
export function formatUserMenu(userPresets) {
  return formatMenu(userPresets);
}

/** Returns what an editor needs from a full state besides the parameter values. */
export function parseHostState(text) {
  const getFields = (keyword) =>
    text
      .split('\n')
      .filter((line) => line.startsWith(`${keyword} `))
      .map((line) => line.slice(keyword.length + 1));
  const mappings = getFields('mapping').map((field) => {
    const [paramPath, channel, cc] = field.split(' ');
    return { paramPath, channel: Number(channel), cc: Number(cc) };
  });
  return { presetId: getFields('preset')[0], presetName: getFields('name')[0], mappings };
}
