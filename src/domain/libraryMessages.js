/** User-facing text about the library, its storage and an import plan. */
import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import { formatCount } from './formatCount.js';
import { arePatchesEqual } from './patch.js';

const LIMIT_MESSAGE = `Siang holds ${formatCount(MAX_USER_PRESET_COUNT, 'saved sound')}.`;

/** Keyed by the `refusal` of a library store action. */
export const REFUSAL_MESSAGES = {
  invalidName: 'That name can’t be used. Choose another.',
  nameInUse: 'You already have a sound with this name.',
  notFound: 'That sound is no longer in your library.',
  libraryFull: `${LIMIT_MESSAGE} Delete one to make room.`,
};

/** `label` names what was not stored, such as "your settings". */
export function describeWriteFailure(label) {
  return `Siang couldn’t store ${label} on this device. Changes last until it closes.`;
}

export function summarizeImport({ entries, nameConflictCount }) {
  const knownIdCount = entries.filter(({ conflict }) => conflict === 'id').length;
  return [
    formatCount(entries.length, 'preset'),
    nameConflictCount > 0 && formatCount(nameConflictCount, 'name conflict'),
    knownIdCount > 0 && `${knownIdCount} saved under another name`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeImportEntry({ preset, conflict, localPreset, name }) {
  switch (conflict) {
    case 'name':
      return arePatchesEqual(preset.patch, localPreset.patch) ? 'Same as yours' : 'Name in use';
    case 'id':
      return `Saved as “${localPreset.name}”`;
    case 'factoryName':
      return `Factory name, added as “${name}”`;
    case 'packName':
      return `Repeated name, added as “${name}”`;
    default:
      return preset.patch.model;
  }
}

function describeRenames(entries) {
  return entries.length === 1
    ? `“${entries[0].preset.name}” will be added as “${entries[0].name}”.`
    : `${formatCount(entries.length, 'preset')} will get a number after the name.`;
}

function describeReplacements(entries) {
  return entries.length === 1
    ? `Your “${entries[0].localPreset.name}” will be replaced.`
    : `${formatCount(entries.length, 'saved sound')} will be replaced.`;
}

/** Returns what the import will rename or replace, or why it cannot run; null if neither applies. */
export function describeImportOutcome({ entries, excessCount }) {
  if (excessCount > 0) {
    return `${LIMIT_MESSAGE} Delete ${formatCount(excessCount, 'sound')} to make room for this file.`;
  }
  const renamedEntries = entries.filter(({ preset, name }) => name !== preset.name);
  const replacingEntries = entries.filter(({ isReplacing }) => isReplacing);
  const sentences = [
    renamedEntries.length > 0 && describeRenames(renamedEntries),
    replacingEntries.length > 0 && describeReplacements(replacingEntries),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
