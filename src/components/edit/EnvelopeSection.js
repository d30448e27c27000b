import { getEnvelopeKnobPaths } from '../../domain/editControls.js';
import EnvelopeGraph from '../graphs/EnvelopeGraph.js';
import EditSection from './EditSection.js';

const LABELS_BY_PATH = { filterEnvAmt: 'Amount' };

/** `envelope` is a row of ENVELOPES. */
export default function EnvelopeSection({ envelope, selector }) {
  return (
    <EditSection
      selector={selector}
      graph={<EnvelopeGraph key={envelope.path} envelope={envelope} />}
      paths={getEnvelopeKnobPaths(envelope)}
      labelsByPath={LABELS_BY_PATH}
      tone={envelope.tone}
    />
  );
}
