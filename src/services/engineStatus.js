import { PARAMETERS } from '../constants/parameters.js';
import { fromEngineValue } from '../domain/parameterValue.js';
import { NOTE_COUNT, STATUS_INDEX } from './engineLayout.js';

const NOTES = Array.from({ length: NOTE_COUNT }, (_, note) => note);

/** Returns the value of a table row in a status snapshot, as a patch would store it. */
export function getStatusValue(status, parameter) {
  return fromEngineValue(parameter, status[STATUS_INDEX.parameterValues + parameter.index]);
}

function hasRangeChanged(previous, status, startIndex, length) {
  for (let index = startIndex; index < startIndex + length; index += 1) {
    if (previous[index] !== status[index]) {
      return true;
    }
  }
  return false;
}

/**
 * A patch forgets the parameters of inactive effects while the engine keeps them, so a changed
 * effect type is followed by the engine's values for that effect.
 */
function getParameterChanges(previous, status) {
  const changedValues = new Map();
  for (const parameter of PARAMETERS) {
    const { index, path, effectType, slotIndex } = parameter;
    const countIndex = STATUS_INDEX.parameterChangeCounts + index;
    const isActivated = effectType && changedValues.get(`fx.${slotIndex}.type`) === effectType;
    if (isActivated || previous[countIndex] !== status[countIndex]) {
      changedValues.set(path, getStatusValue(status, parameter));
    }
  }
  return Array.from(changedValues, ([path, value]) => ({ path, value }));
}

/** Returns an object that holds only what differs between two status snapshots. */
export function getStatusChanges(previous, status) {
  const hasChanged = (field, length = 1) =>
    hasRangeChanged(previous, status, STATUS_INDEX[field], length);
  const changes = {};
  if (hasChanged('midiMessageCount')) {
    changes.hasMidiActivity = true;
  }
  if (hasChanged('controlChangeCount')) {
    changes.controlChange = {
      channel: status[STATUS_INDEX.controlChannel],
      cc: status[STATUS_INDEX.controlNumber],
      value: status[STATUS_INDEX.controlValue],
    };
  }
  if (hasChanged('programChangeCount')) {
    changes.programNumber = status[STATUS_INDEX.programNumber];
  }
  if (hasChanged('hostStateCount')) {
    changes.hasHostStateChanged = true;
  }
  if (hasChanged('hostTempo')) {
    changes.hostTempo = Number(status[STATUS_INDEX.hostTempo].toFixed(2)) || null;
  }
  if (hasChanged('heldNoteFlags', NOTE_COUNT)) {
    changes.heldNotes = NOTES.filter((note) => status[STATUS_INDEX.heldNoteFlags + note]);
  }
  if (hasChanged('parameterChangeCounts', PARAMETERS.length)) {
    changes.parameterChanges = getParameterChanges(previous, status);
  }
  if (hasChanged('softTakeoverFlags', PARAMETERS.length)) {
    changes.softTakeoverPaths = PARAMETERS.filter(
      ({ index }) => status[STATUS_INDEX.softTakeoverFlags + index]
    ).map(({ path }) => path);
  }
  return changes;
}

/** Returns a snapshot against which `status` shows its present state but none of its past events. */
export function createBaselineStatus(status) {
  const baseline = status.slice();
  baseline[STATUS_INDEX.hostTempo] = 0;
  baseline.fill(0, STATUS_INDEX.heldNoteFlags, STATUS_INDEX.heldNoteFlags + NOTE_COUNT);
  baseline.fill(0, STATUS_INDEX.softTakeoverFlags);
  return baseline;
}
