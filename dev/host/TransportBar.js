import { useStore } from 'zustand';
import { useBeat } from './useBeat.js';

const BEATS_PER_BAR = 4;
// Wider than the app's own range, which a host's tempo may leave.
const MIN_TEMPO = 10;
const MAX_TEMPO = 400;

function formatPosition(beat) {
  return `${Math.floor(beat / BEATS_PER_BAR) + 1}.${Math.floor(beat % BEATS_PER_BAR) + 1}`;
}

export default function TransportBar({ projectStore, children }) {
  const project = useStore(projectStore);
  const { tempo, isPlaying, isLooping } = project.transport;
  const beat = useBeat(project.getBeat);

  return (
    <header className="host-bar host-controls">
      <h1>Simulated host</h1>
      <fieldset disabled={project.trackStores.length === 0}>
        <button aria-pressed={isPlaying} onClick={project.togglePlayback}>
          Playback
        </button>
        <button aria-pressed={isLooping} onClick={project.toggleLoop}>
          Loop
        </button>
        <span className="host-readout">{formatPosition(beat)}</span>
        <input
          type="range"
          aria-label="Host tempo"
          min={MIN_TEMPO}
          max={MAX_TEMPO}
          value={tempo}
          onChange={(event) => project.setTempo(event.target.valueAsNumber)}
        />
        <span className="host-readout host-tempo">{tempo} BPM</span>
        {children}
        <button onClick={project.saveProject}>Save project</button>
        <button disabled={!project.savedProject} onClick={project.openProject}>
          Reopen project
        </button>
      </fieldset>
    </header>
  );
}
