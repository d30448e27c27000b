import { FIRST_MIDI_SOURCE_ID, TOUCH_SOURCE_ID } from '../constants/noteSources.js';
import { PARAMETERS, PARAMETERS_BY_PATH } from '../constants/parameters.js';
import { getParameter, toEngineValue } from '../domain/parameterValue.js';
import { toEngineValues } from '../domain/patch.js';
import { createEmitter } from './emitter.js';
import { METER_INDEX, METER_LENGTH, SCOPE_LENGTH, STATUS_LENGTH } from './engineLayout.js';
import { createBaselineStatus, getStatusChanges, getStatusValue } from './engineStatus.js';

/**
 * Returns the app's view of one engine instance. `binding` is the native module or the WebAssembly
 * build; each of its synchronous functions is the siang_engine.h function of the same name:
 *
 *   sendNote(sourceId, note, velocity)   sendMidi(sourceId, Uint8Array)
 *   releaseSource(sourceId)              releaseAllNotes()
 *   setParameter(index, value)           loadPatch(Float32Array)
 *   setMidiMappings(Int32Array)          setMidiLearnActive(isActive)
 *   readMeter(Float32Array)              readScope(Float32Array)
 *   readStatus(Float32Array)
 */
export function createSynthEngine(binding) {
  const emitter = createEmitter();
  const meter = new Float32Array(METER_LENGTH);
  const scope = new Float32Array(SCOPE_LENGTH);
  const status = new Float32Array(STATUS_LENGTH);
  const polledStatus = new Float32Array(STATUS_LENGTH);

  function setParam(path, value) {
    const parameter = getParameter(path);
    if (parameter.kind === 'enum' && !parameter.options.includes(value)) {
      throw new Error(`${path} must be one of ${parameter.options.join(', ')}, received ${value}`);
    }
    binding.setParameter(parameter.index, toEngineValue(parameter, value));
  }

  return {
    noteOn: (note, velocity, sourceId = TOUCH_SOURCE_ID) =>
      binding.sendNote(sourceId, note, Math.max(1, Math.round(velocity))),
    noteOff: (note, sourceId = TOUCH_SOURCE_ID) => binding.sendNote(sourceId, note, 0),
    sendMidi: (bytes, sourceId = FIRST_MIDI_SOURCE_ID) =>
      binding.sendMidi(sourceId, Uint8Array.from(bytes)),
    releaseSource: (sourceId) => binding.releaseSource(sourceId),
    releaseAllNotes: () => binding.releaseAllNotes(),

    setParam,
    setTempo: (bpm) => setParam('tempo', bpm),
    loadPatch: (patch) => binding.loadPatch(toEngineValues(patch)),

    /** Returns the engine's present value of every table row, keyed by path. */
    getParameterValues() {
      binding.readStatus(status);
      return Object.fromEntries(
        PARAMETERS.map((parameter) => [parameter.path, getStatusValue(status, parameter)])
      );
    },

    /** A stored mapping may name a path that this version lacks; it is skipped. */
    setMidiMappings(mappings) {
      const fields = mappings
        .filter(({ paramPath }) => PARAMETERS_BY_PATH.has(paramPath))
        .flatMap(({ paramPath, channel, cc }) => [getParameter(paramPath).index, channel, cc]);
      binding.setMidiMappings(Int32Array.from(fields));
    },
    setMidiLearnActive: (isActive) => binding.setMidiLearnActive(isActive),

    /** `left` and `right` are linear peaks before the soft clipper, with a meter's fall applied. */
    getMeter() {
      binding.readMeter(meter);
      return {
        left: meter[METER_INDEX.left],
        right: meter[METER_INDEX.right],
        isClipping: meter[METER_INDEX.isClipping] === 1,
        voiceCount: meter[METER_INDEX.voiceCount],
      };
    },

    /** Every call refills and returns the same array. */
    getScope() {
      binding.readScope(scope);
      return scope;
    },

    /** Calls the listeners once with what MIDI, a host, latch or the arpeggiator changed, if any. */
    pollChanges() {
      binding.readStatus(status);
      const changes = getStatusChanges(polledStatus, status);
      polledStatus.set(status);
      if (Object.keys(changes).length > 0) {
        emitter.emit(changes);
      }
    },

    /** The poll after the first listener subscribes reports the present state, but no past event. */
    subscribe(listener) {
      if (!emitter.hasListeners()) {
        binding.readStatus(status);
        polledStatus.set(createBaselineStatus(status));
      }
      return emitter.subscribe(listener);
    },
  };
}
