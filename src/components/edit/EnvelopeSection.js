import { getEnvelopeKnobPaths } from '../../domain/editControls.js';
import EnvelopeGraph from '../graphs/EnvelopeGraph.js';
import EditSection from './EditSection.js';

/** `envelope` is a row of ENVELOPES. */
export default function EnvelopeSection({ envelope, selector }) {
  return (
    <EditSection
      selector={selector}
      graph={<EnvelopeGraph key={envelope.path} envelope={envelope} />}
      paths={getEnvelopeKnobPaths(envelope)}
      tone={envelope.tone}
    />
  );
}
