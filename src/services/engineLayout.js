/**
 * Layouts of the engine's snapshots, which control/engine_status.cpp and output/output_stage.cpp
 * write. Events appear as counters, so a reader finds them by comparing two snapshots and reading
 * consumes nothing.
 */
import { PARAMETERS } from '../constants/parameters.js';

export const NOTE_COUNT = 128;

export const SCOPE_LENGTH = 256;

export const METER_INDEX = { left: 0, right: 1, isClipping: 2, voiceCount: 3, faultCount: 4 };
export const METER_LENGTH = 5;

const FIRST_NOTE_INDEX = 9;
const FIRST_PARAMETER_INDEX = FIRST_NOTE_INDEX + NOTE_COUNT;

export const STATUS_INDEX = {
  midiMessageCount: 0,
  controlChangeCount: 1,
  controlChannel: 2,
  controlNumber: 3,
  controlValue: 4,
  programChangeCount: 5,
  programNumber: 6,
  hostStateCount: 7,
  hostTempo: 8,
  heldNoteFlags: FIRST_NOTE_INDEX,
  parameterValues: FIRST_PARAMETER_INDEX,
  parameterChangeCounts: FIRST_PARAMETER_INDEX + PARAMETERS.length,
  softTakeoverFlags: FIRST_PARAMETER_INDEX + 2 * PARAMETERS.length,
};
export const STATUS_LENGTH = FIRST_PARAMETER_INDEX + 3 * PARAMETERS.length;
