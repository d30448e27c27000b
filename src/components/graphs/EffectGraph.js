import { createEffectGraph } from '../../domain/graphs/effectGraphs.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import { selectActiveTempo } from '../../stores/performanceStore.js';
import Graph from './Graph.js';

export default function EffectGraph({ slotIndex }) {
  const slot = useAudiblePatch((patch) => patch.fx[slotIndex]);
  const tempo = useAppStore('performance', selectActiveTempo);
  return <Graph graph={createEffectGraph(slot, tempo)} tone="modulation" />;
}
