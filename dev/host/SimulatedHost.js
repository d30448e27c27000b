import { useState } from 'react';
import { useStore } from 'zustand';
import { STYLE_SHEET } from './styleSheet.js';
import Track from './Track.js';
import TransportBar from './TransportBar.js';

const EDITOR_SIZES = ['1024x335', '600x300', '1180x700'];

/** A host's window. `initialEditorSize` is `<width>x<height>`, or empty for the first listed size. */
export default function SimulatedHost({ projectStore, initialEditorSize }) {
  const { trackStores, getBeat } = useStore(projectStore);
  const [editorSize, setEditorSize] = useState(initialEditorSize || EDITOR_SIZES[0]);
  const [width, height] = editorSize.split('x').map(Number);

  return (
    <div className="host">
      <style>{STYLE_SHEET}</style>
      <TransportBar projectStore={projectStore}>
        <label>
          Editor
          <select
            aria-label="Editor size"
            value={editorSize}
            onChange={(event) => setEditorSize(event.target.value)}
          >
            {[...new Set([...EDITOR_SIZES, editorSize])].map((size) => (
              <option key={size} value={size}>
                {size.replace('x', ' × ')}
              </option>
            ))}
          </select>
        </label>
      </TransportBar>
      <main className="host-tracks">
        {trackStores.map((store) => (
          <Track
            key={store.getState().name}
            store={store}
            editorSize={{ width, height }}
            getBeat={getBeat}
          />
        ))}
      </main>
    </div>
  );
}
