import { createFilterGraph } from '../../domain/graphs/filterGraph.js';
import { useAudiblePatchFields } from '../../hooks/useParameter.js';
import Graph from './Graph.js';

const FIELDS = ['filterType', 'cutoff', 'resonance', 'filterMorph', 'filterEnvAmt'];

export default function FilterGraph() {
  return <Graph graph={createFilterGraph(useAudiblePatchFields(FIELDS))} tone="signal" />;
}
