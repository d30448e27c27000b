/** The app's own engine. In the extension, each audio unit has an id above it. */
export const STANDALONE_INSTANCE_ID = 0;

/** Returns the `createSynthEngine` binding for one engine of the SynthEngine native module. */
export function createNativeBinding(engineModule, instanceId) {
  return {
    sendNote: (sourceId, note, velocity) =>
      engineModule.sendNote(instanceId, sourceId, note, velocity),
    sendMidi: (sourceId, bytes) => engineModule.sendMidi(instanceId, sourceId, bytes),
    releaseSource: (sourceId) => engineModule.releaseSource(instanceId, sourceId),
    releaseAllNotes: () => engineModule.releaseAllNotes(instanceId),
    setParameter: (index, value) => engineModule.setParameter(instanceId, index, value),
    loadPatch: (values) => engineModule.loadPatch(instanceId, values),
    setMidiMappings: (fields) => engineModule.setMidiMappings(instanceId, fields),
    setMidiLearnActive: (isActive) => engineModule.setMidiLearnActive(instanceId, isActive),
    readMeter: (values) => engineModule.readMeter(instanceId, values),
    readScope: (values) => engineModule.readScope(instanceId, values),
    readStatus: (values) => engineModule.readStatus(instanceId, values),
  };
}
