import { createLfoGraph } from '../../domain/graphs/lfoGraph.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAudiblePatchFields } from '../../hooks/useParameter.js';
import { selectActiveTempo } from '../../stores/performanceStore.js';
import Graph from './Graph.js';

const FIELDS = ['lfoShape', 'lfoSync', 'lfoRateHz', 'lfoDivision', 'lfoDepth', 'lfoTarget'];

export default function LfoGraph() {
  const lfo = useAudiblePatchFields(FIELDS);
  const tempo = useAppStore('performance', selectActiveTempo);
  return <Graph graph={createLfoGraph(lfo, tempo)} tone="modulation" />;
}
