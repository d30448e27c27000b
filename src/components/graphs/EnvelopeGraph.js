import { createEnvelopeGraph } from '../../domain/graphs/envelopeGraph.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import Graph from './Graph.js';

/** `envelope` is a row of ENVELOPES. */
export default function EnvelopeGraph({ envelope }) {
  const values = useAudiblePatch((patch) => patch[envelope.path]);
  const amount = useAudiblePatch((patch) => patch[envelope.amountPath]);
  const modelName = useAudiblePatch((patch) => patch.model);
  const graph = createEnvelopeGraph(envelope, values, amount, modelName);
  return <Graph graph={graph} tone={envelope.tone} />;
}
