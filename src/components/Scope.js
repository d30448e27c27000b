import GraphFrame from './graphs/GraphFrame.js';
import ScopeTrace from './ScopeTrace.js';

/** The engine's triggered waveform. Props go to GraphFrame. */
export default function Scope(frameProps) {
  return (
    <GraphFrame accessible accessibilityRole="image" accessibilityLabel="Waveform" {...frameProps}>
      {(size) => <ScopeTrace {...size} />}
    </GraphFrame>
  );
}
